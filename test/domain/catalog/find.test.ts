import { allMoves, allSpecies } from '@sparedex/domain/catalog';
import { findMoves, findSpecies, meaningsOf } from '@sparedex/domain/catalog/find';
import fc from 'fast-check';

const names = (found: { name: string }[]) => found.map(({ name }) => name);
const speciesMatching = (text: string) => meaningsOf(text).species;

test.each([
  ['flabebe', 'Flabébé'],
  ['mr mime', 'Mr. Mime'],
  ['MRMIME', 'Mr. Mime'],
  ['mime jr', 'Mime Jr.'],
  ['farfetch’d', "Farfetch'd"],
  ['hooh', 'Ho-Oh'],
  ['porygon z', 'Porygon-Z'],
  ['porygon 2', 'Porygon2'],
  ['vulpix', 'Vulpix'],
  ['vulpix alola', 'Alolan Vulpix'],
  ['a vulpix', 'Alolan Vulpix'],
  ['origin gira', 'Giratina (Origin)'],
  ['giratina origin forme', 'Giratina (Origin)'],
  ['mew', 'Mew'],
  ['abra', 'Abra'],
  ['pidgeot', 'Pidgeot'],
  ['nidoran♂', 'Nidoran♂'],
  ['nidoran m', 'Nidoran♂'],
  ['nidoran f', 'Nidoran♀'],
  ['unown ?', 'Unown (?)'],
  ['unown u', 'Unown (U)'],
  ['zygarde 10', 'Zygarde (10%)'],
  ['Glurak', 'Charizard'],
  ['dracaufeu', 'Charizard'],
  ['goupix alola', 'Alolan Vulpix'],
  ['リザードン', 'Charizard'],
  ['りざーどん', 'Charizard'],
  ['망나뇽', 'Dragonite'],
  ['快龙', 'Dragonite'],
  ['пикачу', 'Pikachu'],
  ['#149', 'Dragonite'],
  ['025', 'Pikachu'],
  ['#37 alola', 'Alolan Vulpix'],
  ['charzard', 'Charizard'],
  ['pikahcu', 'Pikachu'],
  ['garados', 'Gyarados'],
  ['ninetails', 'Ninetales'],
  ['ninetails alolan', 'Alolan Ninetales'],
  ['tyrann', 'Tyranitar'],
  ['zard', 'Charizard'],
])('the picker puts first, for "%s", %s', (text, name) => {
  expect(findSpecies(text)[0]?.name).toBe(name);
});

test('every form is first for its own name', () => {
  const forms = allSpecies().filter(({ id, dex }) => id !== dex);
  expect(names(forms.filter((species) => findSpecies(species.name)[0] !== species))).toEqual([]);
});

test('no text gives everything, and nonsense nothing', () => {
  expect(findSpecies(' ')).toEqual(allSpecies());
  expect(speciesMatching('')).toEqual(allSpecies());
  expect(findMoves('')).toHaveLength(allMoves().length);
  expect([findSpecies('qqqqxx'), speciesMatching('qqqqxx'), findMoves('qqqqxx')]).toEqual([[], [], []]);
});

test.each([
  ['a number is that creature alone', '14', ['Kakuna']],
  ['a name is all its forms', 'vulpix', ['Vulpix', 'Alolan Vulpix']],
  ['a proper match hides near ones', 'latias', ['Latias']],
  ['other languages stay out of an English match', 'drac', ['Dracozolt', 'Dracovish']],
  ['another language works alone', 'glura', ['Charizard']],
  ['a typo works when nothing else does', 'dragonitr', ['Dragonite']],
])('filtering: %s', (_, text, expected) => {
  expect(names(speciesMatching(text))).toEqual(expected);
});

test.each([
  ['hydro can', 'Hydro Cannon'],
  ['cannon hydro', 'Hydro Cannon'],
  ['xscissor', 'X-Scissor'],
  ['thunder', 'Thunder'],
  ['outrgae', 'Outrage'],
])('the move for "%s" is %s', (text, name) => {
  expect(findMoves(text)[0]?.name).toBe(name);
});

test.each([
  ['surf', [], ['Surf']],
  ['dragonite', ['Dragonite'], []],
  ['149', ['Dragonite'], []],
  ['9999', [], []],
  ['glura', ['Charizard'], []],
  ['charm', ['Charmander', 'Charmeleon'], ['Charm']],
  ['outrgae', [], ['Outrage']],
])('in a box for names and moves, "%s" means %j and %j', (text, species, moves) => {
  const meanings = meaningsOf(text);
  expect([names(meanings.species), names(meanings.moves)]).toEqual([species, moves]);
});

test('whatever is typed, the filter finds nothing that the picker does not', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[a-z #1]{1,6}$/)), (text) => {
      const offered = new Set(findSpecies(text));
      return speciesMatching(text).every((species) => offered.has(species));
    }),
  );
});
