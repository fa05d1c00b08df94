import { allMoves, allSpecies, formsOf, moveById, speciesById } from '@sparedex/domain/catalog';
import { moveNames } from '@sparedex/domain/creatures/describe';

const named = (name: string) => allSpecies().find((species) => species.name === name)!;

test('species are in dex order with distinct ids and names, and a default form has its dex number as id', () => {
  const species = allSpecies();
  const dexes = species.map(({ dex }) => dex);
  expect(dexes).toEqual([...dexes].sort((one, other) => one - other));
  expect(new Set(dexes).size).toBeGreaterThanOrEqual(1024);
  expect(new Set(species.map(({ id }) => id)).size).toBe(species.length);
  expect(new Set(species.map(({ name }) => name)).size).toBe(species.length);
  expect(dexes.filter((dex) => formsOf(dex)[0]?.id !== dex)).toEqual([]);
});

test('every species has a fast and a charged move, all of them in the catalog', () => {
  const known = new Set(allMoves().map(({ id }) => id));
  const faulty = allSpecies().filter(({ fastMoveIds, chargedMoveIds }) =>
    [fastMoveIds, chargedMoveIds].some((ids) => ids.length === 0 || ids.some((id) => !known.has(id))),
  );
  expect(faulty.map(({ name }) => name)).toEqual([]);
});

test.each([
  ['a bare template and its normal form are one', 149, ['Dragonite']],
  ['Megas and costumes are not forms', 6, ['Charizard']],
  ['a region stands before the name', 52, ['Meowth', 'Alolan Meowth', 'Galarian Meowth']],
  ['other forms follow it', 487, ['Giratina (Altered)', 'Giratina (Origin)']],
  ['a costume with stats of its own is a form', 150, ['Mewtwo', 'Armored Mewtwo']],
  ['a form that lasts one battle is not', 877, ['Morpeko']],
  ['internal doubles are one', 718, ['Zygarde (50%)', 'Zygarde (10%)', 'Zygarde (Complete)']],
  [
    'forms that differ only in looks come with a plain one',
    422,
    ['Shellos', 'Shellos (West Sea)', 'Shellos (East Sea)'],
  ],
  ['signs are kept', 29, ['Nidoran♀']],
])('forms: %s', (_, dex, names) => {
  expect(formsOf(dex).map(({ name }) => name)).toEqual(names);
});

test('Unown has its whole alphabet', () => {
  expect(
    formsOf(201)
      .map(({ name }) => name.slice('Unown ('.length, -1))
      .join(''),
  ).toBe('ABCDEFGHIJKLMNOPQRSTUVWXYZ!?');
});

test.each([
  ['Swampert', 'Hydro Cannon'],
  ['Dragonite', 'Return'],
  ['Dragonite', 'Frustration'],
  ['Rayquaza', 'Dragon Ascent'],
  ['Zacian (Crowned Sword)', 'Behemoth Blade'],
  ['Kyurem (White)', 'Ice Burn'],
  ['Dialga (Origin)', 'Roar of Time'],
  ['Pikachu', 'Flying Press'],
  ['Lugia', 'Aeroblast++'],
])('%s has the elite move %s', (name, move) => {
  expect(moveNames(named(name).chargedMoveIds)).toContain(move);
  expect(moveNames(named(name).eliteMoveIds)).toContain(move);
});

test('Smeargle may know any move', () => {
  const { fastMoveIds, chargedMoveIds } = named('Smeargle');
  expect(fastMoveIds.length + chargedMoveIds.length).toBe(allMoves().length);
});

test.each([
  [20, 'Vise Grip', 'charged'],
  [100, 'X-Scissor', 'charged'],
  [204, 'Dragon Breath', 'fast'],
  [233, 'Mud-Slap', 'fast'],
  [275, 'Future Sight', 'charged'],
  [292, 'Weather Ball', 'charged'],
  [310, 'Superpower', 'charged'],
])('move %i is %s', (id, name, kind) => {
  expect(moveById(id)).toMatchObject({ name, kind });
});

test.each([
  ['Dragonite', true, 'ordinary'],
  ['Mewtwo', true, 'legendary'],
  ['Kyurem (Black)', false, 'legendary'],
  ['Mew', false, 'mythical'],
  ['Meltan', true, 'mythical'],
  ['Kartana', true, 'ultraBeast'],
])('%s: tradable %s, %s', (name, tradable, rarity) => {
  expect(named(name)).toMatchObject({ tradable, rarity });
});

test('ids from a newer release get placeholders', () => {
  expect(speciesById(9999)).toMatchObject({ id: 9999, name: 'Unknown species', fastMoveIds: [] });
  expect(moveById(9999)).toMatchObject({ id: 9999, name: 'Unknown move' });
});
