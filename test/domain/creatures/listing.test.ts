import { planBulk } from '@sparedex/domain/creatures/bulk';
import {
  activeRefinements,
  EVERYTHING,
  listEntries,
  wishMatchesText,
} from '@sparedex/domain/creatures/listing';

import { entryOf, wishOf } from '../../../dev/demo/fields';

const entry = (id, fields) => ({ id, lockedInNegotiationId: null, ...entryOf(fields) });

const STORAGE = [
  entry('dragonite', {
    speciesId: 149,
    cp: 3000,
    level: 30,
    shiny: true,
    fastMoveId: 204,
    chargedMoveIds: [277],
  }),
  entry('alolan', { speciesId: 10037, cp: 400, level: 20.5, lockedInNegotiationId: 'trade' }),
  entry('pikachu', { speciesId: 25, cp: 400, level: 18, tradeable: false }),
  entry('vulpix', { speciesId: 37, cp: 90, level: 4 }),
  entry('lucky', {
    speciesId: 25,
    cp: 900,
    level: 38,
    tradeable: false,
    traits: ['lucky'],
    chargedMoveIds: [284],
  }),
];

test.each([
  ['nothing asked', {}, 'dragonite alolan pikachu vulpix lucky'],
  ['a name finds every form', { text: 'vulpix' }, 'alolan vulpix'],
  ['a form, in any word order', { text: 'vulpix alola' }, 'alolan'],
  ['a number', { text: '#025' }, 'pikachu lucky'],
  ['a fast move', { text: 'dragon breath' }, 'dragonite'],
  ['a charged move', { text: 'surf' }, 'lucky'],
  ['a typo', { text: 'pikchu' }, 'pikachu lucky'],
  ['nonsense', { text: 'zzzzqq' }, ''],
  ['shiny', { shiny: true }, 'dragonite'],
  ['tradeable', { tradeable: true }, 'dragonite alolan vulpix'],
  ['either of two types', { types: ['ice', 'flying'] }, 'dragonite alolan'],
  ['CP, ends included', { cp: { from: 400, to: 900 } }, 'alolan pikachu lucky'],
  ['level, open above', { level: { from: 20.5, to: null } }, 'dragonite alolan lucky'],
  ['a chosen move', { moveId: 277 }, 'dragonite'],
  ['duplicates, which forms are not', { duplicates: true }, 'pikachu lucky'],
  [
    'duplicates count rows that other filters hide',
    { duplicates: true, cp: { from: 500, to: null } },
    'lucky',
  ],
  ['by name', { sort: 'name' }, 'alolan dragonite pikachu lucky vulpix'],
  ['by number, the plain form first', { sort: 'number' }, 'pikachu lucky vulpix alolan dragonite'],
  ['by CP, ties newest first', { sort: 'cp' }, 'dragonite lucky alolan pikachu vulpix'],
  ['by level', { sort: 'level' }, 'lucky dragonite alolan pikachu vulpix'],
])('%s', (_name, asked, expected) => {
  expect(
    listEntries(STORAGE, { ...EVERYTHING, ...asked })
      .map(({ id }) => id)
      .join(' '),
  ).toBe(expected);
});

test('each filter that is on has a label', () => {
  const chosen = {
    types: ['fire', 'ice'],
    cp: { from: null, to: 1500 },
    level: { from: 20, to: 30 },
    moveId: 204,
    duplicates: true,
  };
  expect(activeRefinements(chosen).map(({ label }) => label)).toEqual([
    'Fire or Ice',
    'CP up to 1500',
    'Level 20–30',
    'Dragon Breath',
    'Duplicates',
  ]);
  expect(activeRefinements(EVERYTHING)).toEqual([]);
});

test('wishes are found by name or wanted move', () => {
  const wish = wishOf({ wantedMoveIds: [277] });
  expect(['', 'dragonite', 'outrage', 'pikachu'].map((text) => wishMatchesText(text)(wish))).toEqual([
    true,
    true,
    true,
    false,
  ]);
});

test.each([
  [
    'list',
    3,
    "3 creatures listed. 1 can't be traded in the game. 1 creature is reserved for a trade and can't be listed.",
  ],
  ['delete', 4, "4 creatures deleted. 1 creature is reserved for a trade and can't be deleted."],
])('to %s everything passes over what it must, and says so', (action, count, expected) => {
  const { affected, report } = planBulk(STORAGE, action);
  expect([affected.length, report]).toEqual([count, expected]);
});
