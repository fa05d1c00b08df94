import { csvOf, type Cells } from '../../support/collectionFiles';
import { creaturesIn, read } from './reading';

function sheet(cells: Cells) {
  const row = { Name: 'Dragonite', CP: 3000, Level: 30, ...cells };
  return csvOf(Object.keys(row).join(','), [row]);
}

const CLEAN =
  'Name,CP,Level,Shiny,Fast move,Charged move\nDragonite,3000,30.5,yes,Dragon Breath,Outrage\nFlabébé,340,12,no,,\n';

test('reads a clean sheet', () => {
  expect(creaturesIn(CLEAN)).toMatchObject([
    {
      name: 'Dragonite',
      cp: 3000,
      level: 30.5,
      shiny: true,
      moves: ['Dragon Breath', 'Outrage'],
      adjustments: [],
    },
    { name: 'Flabébé', cp: 340, level: 12, shiny: false, moves: [], adjustments: [] },
  ]);
});

test.each([
  ['semicolons and decimal commas', CLEAN.replaceAll(',', ';').replace('30.5', '30,5')],
  ['a quoted decimal comma', CLEAN.replace('30.5', '"30,5"')],
  ['tabs', CLEAN.replaceAll(',', '\t')],
  ['spaces around cells', CLEAN.replaceAll(',', ' , ')],
  ['a byte-order mark', `\ufeff${CLEAN}`],
  ['capitals', CLEAN.toUpperCase()],
  ['decomposed accents', CLEAN.normalize('NFD')],
  ['mixed line ends', CLEAN.replace('\n', '\r\n').replace('Outrage\n', 'Outrage\r')],
  ['blank rows', CLEAN.replaceAll('\n', '\n\n,,,,,\n')],
  ['a title in another delimiter', `My box, by name, CP and level\n\n${CLEAN.replaceAll(',', ';')}`],
  ["Excel's sep line", `sep=,\n${CLEAN}`],
  ['a repeated header', CLEAN.replace('Flab', `${CLEAN.split('\n')[0]}\nFlab`)],
  ['other headers', CLEAN.replace(/.*/, 'Pokémon,combat_power,Lvl,Shiny?,QuickMove,Charged Attack')],
])('%s change nothing', (_, text) => {
  expect(creaturesIn(text)).toEqual(creaturesIn(CLEAN));
  expect(read(text).leftOut).toEqual([]);
});

test.each([
  '"3,000"',
  '3.000',
  '3\u202f000',
  "3'000",
  '3000.0',
  '"3.000,00"',
  'CP 3000',
  '3.0E+03',
  '３０００',
])('the CP %s is 3000', (CP) => {
  expect(creaturesIn(sheet({ CP }))).toEqual(creaturesIn(sheet({})));
});

test.each([
  '5/21/2019',
  '21.05.19',
  '21-May-19',
  '"May 21, 2019"',
  '2019-05-21T23:59:00Z',
  '20190521',
  '43606',
])('the date %s is 2019-05-21', (Caught) => {
  expect(creaturesIn(sheet({ Caught }))).toEqual([
    { ...creaturesIn(sheet({ Caught: '2019-05-21' }))[0], catchYear: 2019 },
  ]);
});

test.each<[string, Cells, object]>([
  ['Species before a nickname', { Name: 'Pikachu', Species: 'Gyarados' }, { name: 'Gyarados' }],
  ['a dex number for a name', { Name: '#149' }, { name: 'Dragonite' }],
  [
    'a name before a number that disagrees',
    { Dex: 1 },
    { name: 'Dragonite', adjustments: ['“Dragonite #1” saved as Dragonite'] },
  ],
  ['a name in another language', { Name: 'Glurak' }, { name: 'Charizard' }],
  [
    'a described name',
    { Name: 'Shiny lucky Marowak (Alola)' },
    { name: 'Alolan Marowak', shiny: true, traits: ['lucky'] },
  ],
  ['Nidoran by a letter', { Name: 'Nidoran M' }, { name: 'Nidoran♂' }],
  ['Nidoran by its gender', { Name: 'Nidoran', Gender: 'female' }, { name: 'Nidoran♀' }],
  ['a tick', { Shiny: '✓' }, { shiny: true }],
  [
    'an unclear mark',
    { Shiny: 'maybe' },
    { shiny: false, adjustments: ['Shiny “maybe” is not yes or no: saved as no'] },
  ],
  [
    'no level',
    { Level: '' },
    { level: 28, adjustments: ['No level given: saved as 28, the lowest that fits CP 3000'] },
  ],
  ['a range of levels', { Level: '29.5-31' }, { level: 29.5 }],
  [
    'moves in one cell',
    { Moveset: 'Outrage / dragonbreath / Draco Meteor (Elite)' },
    { moves: ['Dragon Breath', 'Outrage', 'Draco Meteor'] },
  ],
  ['a move twice', { Moves: 'Outrage / Outrage' }, { moves: ['Outrage'], adjustments: [] }],
  [
    'a third charged move',
    { Moves: 'Outrage/Hurricane/Return' },
    { adjustments: ['Move dropped: “Return” is one charged move too many'] },
  ],
  [
    'Hidden Power with its type',
    { Name: 'Togekiss', 'Fast move': 'Hidden Power (Ice)' },
    { moves: ['Hidden Power'] },
  ],
  ['shadow and purified at once', { Shadow: 'x', Purified: 'x' }, { traits: ['purified'] }],
  [
    'a long note, never to half an emoji',
    { Notes: `${'a'.repeat(139)}🐉` },
    { note: 'a'.repeat(139), adjustments: ['Note shortened to 140 characters'] },
  ],
  ['as unlisted, whatever it says', { Tradeable: 'yes' }, { tradeable: false }],
])('reads %s', (_, cells, expected) => {
  expect(creaturesIn(sheet(cells))).toMatchObject([expected]);
});

test.each<[Cells, string]>([
  [{ CP: '' }, 'CP is empty'],
  [{ CP: 9 }, 'CP 9 is below 10'],
  [{ CP: 12000 }, 'CP 12000 is above 9999'],
  [{ CP: 300.5 }, 'CP 300.5 is not a whole number'],
  [{ CP: 'lots' }, 'CP “lots” is not a number'],
  [{ CP: '3,000' }, 'More cells than the header has'],
  [{ CP: 9000, Level: '' }, 'Level is empty, and no Dragonite has CP 9000'],
  [{ Level: 0 }, 'Level 0 is below 1'],
  [{ Level: 52 }, 'Level 52 is above 50'],
  [{ Level: 30.3 }, 'Level 30.3 is not a whole or half number'],
  [{ Name: '' }, 'Species is empty'],
  [{ Name: 100, Species: 'Dragonfly' }, 'No species is called “Dragonfly”'],
  [{ Name: 2050 }, 'No species has number 2050'],
  [{ Name: 'Dragonfly', '#': 1 }, 'No species is called “Dragonfly”'],
  [{ Name: 'Nidoran' }, '“Nidoran” needs ♀ or ♂ after it'],
])('leaves out %j, counting rows as a spreadsheet does', (cells, reason) => {
  expect(read(`My box\n\n${sheet(cells)}`)).toMatchObject({ rows: [], leftOut: [{ row: 4, reason }] });
});
