import { allSpecies, speciesById } from '@sparedex/domain/catalog';
import { combatPower, levelsFitting, likelyLevel, lowestLevelFor } from '@sparedex/domain/catalog/power';
import fc from 'fast-check';

const dragonite = speciesById(149);

test.each([
  ['a perfect Mewtwo from a raid', 150, 20, 15, 2387],
  ['a perfect Dragonite at 40', 149, 40, 15, 3792],
  ['a perfect Dragonite at 50', 149, 50, 15, 4287],
  ['the weakest Magikarp', 129, 1, 0, 10],
])('the CP of %s', (_, id, level, hidden, cp) => {
  expect(combatPower(speciesById(id), level, [hidden, hidden, hidden])).toBe(cp);
});

test('a Dragonite of CP 3000 is level 28 to 32, most likely 30', () => {
  expect(levelsFitting(dragonite, 3000)).toEqual([28, 28.5, 29, 29.5, 30, 30.5, 31, 31.5, 32]);
  expect(likelyLevel(dragonite, 3000)).toBe(30);
  expect(lowestLevelFor(dragonite, 3000)).toBe(28);
});

test('an impossible CP fits no level', () => {
  expect([
    levelsFitting(dragonite, 4288),
    likelyLevel(dragonite, 4288),
    lowestLevelFor(dragonite, 4288),
  ]).toEqual([[], null, null]);
});

test("a real creature's level is always among those that fit", () => {
  const hidden = fc.integer({ min: 0, max: 15 });
  fc.assert(
    fc.property(
      fc.constantFrom(...allSpecies()),
      fc.integer({ min: 2, max: 100 }),
      fc.tuple(hidden, hidden, hidden),
      (species, halves, values) => {
        const cp = combatPower(species, halves / 2, values);
        expect(levelsFitting(species, cp)).toEqual(
          expect.arrayContaining([halves / 2, likelyLevel(species, cp)]),
        );
      },
    ),
  );
});
