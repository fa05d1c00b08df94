import type { Entry } from '@sparedex/domain/creatures/types';
import { NO_CHOICES, planImport, withChoices } from '@sparedex/domain/transfer/plan';

import { csvOf, GENIE_HEADER, type Cells } from '../../support/collectionFiles';
import { fieldsIn, read, stored } from './reading';

const scan = {
  Index: 1,
  Name: 'Machop',
  'Pokemon Number': 66,
  CP: 600,
  HP: 90,
  'Atk IV': 3,
  'Level Min': '20.0',
  'Level Max': '20.0',
  'Catch Date': '3/4/2022',
};
const genie = (...rows: Cells[]) =>
  csvOf(
    GENIE_HEADER,
    rows.map((cells) => ({ ...scan, ...cells })),
  );
const newRows = (text: string, storage: Entry[]) =>
  planImport(read(text), storage).newRows.map(({ row }) => row);

test('fingerprints never change, because stored entries hold them', () => {
  const keys = [genie({}, {}), 'Name,CP,Level,Shiny,Moves\nAlolan Vulpix,500,20,yes,Ice Beam']
    .flatMap(fieldsIn)
    .map(({ importKey }) => importKey);
  expect(keys).toEqual(['k52d114e3aa169be7', 'k52d114e3aa169be7-2', 'k43c62354e629a0b1']);
});

test.each<[string, Cells[], number[]]>([
  ['the same file', [{}], []],
  [
    'a later export, renumbered and ranked anew',
    [{ CP: 610 }, { Index: 2, 'Rank # (G)': 7, Favorite: 1 }],
    [2],
  ],
  ['the scan with its moves filled in', [{ 'Quick Move': 'Karate Chop', 'Scan Date': '2025-01-01' }], []],
  ['the file saved again by a spreadsheet', [{ 'Level Min': 20, 'Catch Date': '04.03.2022' }], []],
  ['an equal row more', [{}, {}], [3]],
  ['other hidden values', [{ 'Atk IV': 4 }], [2]],
  ['another catch date', [{ 'Catch Date': '3/5/2022' }], [2]],
])('after one import, %s adds only what is new', (_, rows, expected) => {
  expect(newRows(genie(...rows), stored(fieldsIn(genie({}))))).toEqual(expected);
});

test('entries edited since their import are still recognised', () => {
  const file = genie({}, {}, { CP: 610 });
  const edited = stored(fieldsIn(file)).map((entry) => ({ ...entry, shiny: true, cp: 999, speciesId: 67 }));
  expect(planImport(read(file), edited)).toMatchObject({ newRows: [], alreadyInCount: 3 });
});

test('an import that stopped midway adds the rest', () => {
  const file = genie({}, {}, {}, { CP: 610 });
  expect(newRows(file, stored(fieldsIn(file).slice(0, 2)))).toEqual([4, 5]);
});

test("in a player's sheet, a shiny is not its plain twin, and a new note is not a new creature", () => {
  const storage = stored(fieldsIn('Name,CP,Level\nMachop,600,20'));
  expect(newRows('Name,CP,Level,Shiny,Note\nMachop,600,20,yes,\nMachop,600,20,no,mine', storage)).toEqual([
    2,
  ]);
});

test('only new rows count as adjusted', () => {
  const unsure = { 'Level Max': 21 };
  const { adjusted } = planImport(read(genie(unsure, unsure)), stored(fieldsIn(genie(unsure))));
  expect(adjusted).toEqual([{ row: 3, reason: 'Level is between 20 and 21: saved as 20' }]);
});

test('an import may fill storage, and is refused if it would pass 15,000', () => {
  const storage = stored(Array(14_999).fill(fieldsIn(genie({}))[0]));
  expect(newRows(genie({}, { CP: 610 }), storage)).toEqual([3]);
  expect(() => newRows(genie({ CP: 610 }, { CP: 620 }), storage)).toThrow(
    '2 new creatures, and storage has room for 1 more',
  );
});

test.each([
  ['nothing', {}, [false, false, false, false]],
  ['all that the game will trade', { listAll: true }, [true, true, false, false]],
  ['all but one', { listAll: true, listedByRow: { 2: false } }, [false, true, false, false]],
  ['single rows', { listedByRow: { 2: true, 4: true } }, [true, false, false, false]],
])('the player may list %s', (_, choices, listed) => {
  const { rows } = read(
    'Name,CP,Level\nMachop,600,20\nPurified Machop,600,20\nShadow Machop,600,20\nMew,600,20',
  );
  expect(rows.map((row) => withChoices(row, { ...NO_CHOICES, ...choices }).tradeable)).toEqual(listed);
});
