import { levelAdvice } from '@sparedex/domain/creatures/levelAdvice';
import { fillsWish } from '@sparedex/domain/creatures/matching';
import { toggleMove } from '@sparedex/domain/creatures/moves';
import { entrySchema, toggleTrait, wishSchema } from '@sparedex/domain/creatures/schema';
import { tradeBan } from '@sparedex/domain/creatures/trading';

import { entryOf, wishOf } from '../../../dev/demo/fields';

const [BREATH, TAIL, CLAW, OUTRAGE, HYPER_BEAM, EMBER] = [204, 253, 83, 277, 14, 209];

describe('the editor', () => {
  const typed = {
    speciesId: 149,
    cp: '1500',
    level: '30',
    shiny: false,
    moveIds: [],
    traits: [],
    gender: null,
    catchYear: '',
    note: '',
    tradeable: true,
  };

  test.each([
    [
      { cp: '10', level: '1' },
      { cp: 10, level: 1, catchYear: null },
    ],
    [
      { cp: ' 9999 ', level: '50' },
      { cp: 9999, level: 50 },
    ],
    [{ level: '30,5' }, { level: 30.5 }],
    [{ note: ` ${'n'.repeat(140)} ` }, { note: 'n'.repeat(140) }],
    [
      { moveIds: [BREATH, CLAW, OUTRAGE], catchYear: '2016' },
      { moveIds: [BREATH, CLAW, OUTRAGE], catchYear: 2016 },
    ],
  ])('accepts %j', (change, expected) => {
    expect(entrySchema.validateSync({ ...typed, ...change })).toMatchObject(expected);
  });

  test.each([
    [{ speciesId: null }, 'Choose a species'],
    [{ cp: '' }, 'Enter its CP'],
    ...['9', '10000', '15.5', '1e3', '0x20', '12,000', 'many'].map((cp) => [
      { cp },
      'CP must be a whole number from 10 to 9999',
    ]),
    ...['0.5', '50.5', '30.25'].map((level) => [{ level }, 'Level must be from 1 to 50, in steps of 0.5']),
    [{ moveIds: [EMBER] }, "can't know"],
    [{ moveIds: [BREATH, TAIL] }, 'at most 1 fast move'],
    [{ moveIds: [CLAW, OUTRAGE, HYPER_BEAM] }, '2 charged moves'],
    [{ note: 'n'.repeat(141) }, 'at most 140'],
    [{ catchYear: '2015' }, 'Catch year must be'],
    [{ catchYear: '2098' }, 'in the future'],
  ])('refuses %j', (change, message) => {
    expect(() => entrySchema.validateSync({ ...typed, ...change })).toThrow(message);
  });

  test("a wish's minimums may be left empty", () => {
    expect(wishSchema.validateSync({ ...typed, cp: '', level: ' ' })).toMatchObject({
      cp: null,
      level: null,
    });
  });

  test.each([
    ['a second fast move replaces the first', [BREATH, CLAW], TAIL, [TAIL, CLAW]],
    ['a third charged move replaces the earliest', [CLAW, OUTRAGE], HYPER_BEAM, [OUTRAGE, HYPER_BEAM]],
    ['a chosen move is dropped', [BREATH, CLAW], CLAW, [BREATH]],
  ])('%s', (_name, chosen, tapped, expected) => {
    expect(toggleMove(chosen, tapped)).toEqual(expected);
  });

  test('shadow and purified exclude each other', () => {
    expect(toggleTrait(['shadow', 'costume'], 'purified')).toEqual(['purified', 'costume']);
    expect(toggleTrait(['purified'], 'purified')).toEqual([]);
  });

  test.each([
    [3000, null, { message: 'CP 3000 fits levels 28 to 32', doubtful: false, offer: 30 }],
    [3000, 29, { doubtful: false, offer: null }],
    [3000, 10, { doubtful: true, offer: 30 }],
    [9000, 30, { message: 'No level gives Dragonite CP 9000. You can still save it.', offer: null }],
  ])('advises on a Dragonite of CP %d at level %s', (cp, level, expected) => {
    expect(levelAdvice(149, cp, level)).toMatchObject(expected);
  });
});

test.each([
  [{}, true],
  [{ speciesId: 148 }, false],
  [{ minCp: 3000, minLevel: 30 }, true],
  [{ minCp: 3001 }, false],
  [{ minLevel: 30.5 }, false],
  [{ shinyRequired: true }, false],
  [{ wantedMoveIds: [BREATH, CLAW] }, true],
  [{ wantedMoveIds: [BREATH, OUTRAGE] }, false],
])('a wish for %j is filled: %s', (wish, expected) => {
  expect(fillsWish(entryOf({ fastMoveId: BREATH, chargedMoveIds: [CLAW] }), wishOf(wish))).toBe(expected);
});

test('a shiny fills a wish whether or not it asks for one, and a form only its own', () => {
  const shiny = entryOf({ speciesId: 37, shiny: true });
  const wishes = [{ speciesId: 37, shinyRequired: true }, { speciesId: 37 }, { speciesId: 10037 }];
  expect(wishes.map((wish) => fillsWish(shiny, wishOf(wish)))).toEqual([true, true, false]);
});

test.each([
  ['Mew', 151, [], false],
  ['Meltan', 808, [], true],
  ['a shadow', 149, ['shadow'], false],
  ['a purified one', 149, ['purified'], true],
  ['a lucky', 149, ['costume', 'lucky'], false],
  ['one already traded', 149, ['traded'], false],
])('whether the game trades %s', (_name, speciesId, traits, expected) => {
  expect(tradeBan({ speciesId, traits }) === null).toBe(expected);
});
