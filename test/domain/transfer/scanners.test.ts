import { CALCY_HEADER, csvOf, GENIE_HEADER, type Cells } from '../../support/collectionFiles';
import { creaturesIn, read } from './reading';

type Case = [name: string, cells: Cells, expected: object];

describe('Poke Genie', () => {
  const vulpix = {
    Index: 1,
    Name: 'Vulpix',
    'Pokemon Number': 37,
    CP: 500,
    'Level Min': '20.0',
    'Level Max': '20.0',
    'Name (G)': 'Ninetales',
    'Form (G)': 'Alola',
  };
  const file = (cells: Cells) => csvOf(GENIE_HEADER, [{ ...vulpix, ...cells }]);
  const creature = (Name: string, dex: number, Form = '') => ({ Name, 'Pokemon Number': dex, Form });

  test.each<Case>([
    [
      'a plain row, unlisted',
      {},
      { name: 'Vulpix', cp: 500, level: 20, shiny: false, tradeable: false, moves: [], adjustments: [] },
    ],
    ['a region', { Form: 'Alola' }, { name: 'Alolan Vulpix', adjustments: [] }],
    ['Galar', creature('Meowth', 52, 'Galar'), { name: 'Galarian Meowth' }],
    ['Galarian', creature('Darmanitan', 555, 'Galarian'), { name: 'Galarian Darmanitan' }],
    [
      'a stated form, whatever the gender',
      { ...creature('Indeedee', 876, 'Male'), Gender: '♀' },
      { name: 'Indeedee (Male)' },
    ],
    ['a percentage', creature('Zygarde', 718, '10%'), { name: 'Zygarde (10%)' }],
    [
      'a form that is a gender',
      { ...creature('Frillish', 592, 'Normal'), Gender: '♀' },
      { name: 'Frillish (Female)', gender: 'female' },
    ],
    ['no form, where only looks differ', creature('Vivillon', 666), { name: 'Vivillon', adjustments: [] }],
    [
      'no form, where it matters',
      creature('Giratina', 487),
      { adjustments: ['Form not given: saved as Giratina (Altered)'] },
    ],
    [
      'no form, where the CP tells',
      { ...creature('Giratina', 487), CP: 2105, 'Atk IV': 15, 'Def IV': 15, 'Sta IV': 15 },
      { name: 'Giratina (Origin)' },
    ],
    [
      'no form, where a move tells',
      { 'Quick Move': 'Powder Snow' },
      { name: 'Alolan Vulpix', moves: ['Powder Snow'] },
    ],
    [
      'a stated form, whatever the move',
      { Form: 'Normal', 'Quick Move': 'Powder Snow' },
      { name: 'Vulpix', moves: [] },
    ],
    [
      'a Mega',
      creature('Charizard', 6, 'Mega X'),
      { name: 'Charizard', cp: 500, adjustments: ['A Mega is temporary: saved as Charizard'] },
    ],
    [
      'a move that shares its name',
      { Form: 'Alola', 'Charge Move': 'Weather Ball' },
      { chargedMoveIds: [293] },
    ],
    [
      'an unknown move',
      { 'Quick Move': 'Ember', 'Charge Move': 'Tail Whip' },
      { moves: ['Ember'], adjustments: ['Move dropped: Vulpix has none called “Tail Whip”'] },
    ],
    [
      'an unsure level',
      { 'Level Max': '21.5' },
      { level: 20, adjustments: ['Level is between 20 and 21.5: saved as 20'] },
    ],
    [
      'a boosted level',
      { 'Level Min': 51, 'Level Max': 51 },
      { level: 50, adjustments: ['Level 51 is a temporary boost: saved as 50'] },
    ],
    ['a shadow', { 'Shadow/Purified': 1 }, { traits: ['shadow'] }],
    ['a lucky purified one', { 'Shadow/Purified': 2, Lucky: 1 }, { traits: ['purified', 'lucky'] }],
    ['a catch date', { 'Catch Date': '18/12/2021' }, { catchYear: 2021 }],
    [
      'a misread year',
      { 'Catch Date': '5/1/7073' },
      { catchYear: null, adjustments: ['Catch date dropped: “5/1/7073” has no possible year'] },
    ],
  ])('reads %s', (_, cells, expected) => {
    expect(creaturesIn(file(cells))).toMatchObject([expected]);
  });

  test('reads the older header alike', () => {
    expect(read(file({}).replace('Pokemon Number', 'Pokemon'))).toEqual({
      ...read(file({})),
      source: 'genie',
    });
  });

  test.each([
    ['French', 'Index,Nom,Forme,Pokemon,Sexe,PC,PV', 'Goupix'],
    ['Japanese', '番号,名前,すがた,Pokemon,性別,CP,HP', 'ロコン'],
  ])('reads a %s file by the order of its columns', (_, start, Name) => {
    const rest = GENIE_HEADER.split(',').slice(7).join(',').replace(/[a-z]/gi, 'z');
    const text = file({
      Name,
      Form: 'Alola',
      Lucky: 1,
      'Shadow/Purified': 2,
      'Catch Date': '18/12/2021',
    }).replace(GENIE_HEADER, `${start},${rest}`);
    expect(read(text).source).toBe('genie');
    expect(creaturesIn(text)).toMatchObject([
      { name: 'Alolan Vulpix', cp: 500, level: 20, traits: ['purified', 'lucky'], catchYear: 2021 },
    ]);
  });
});

describe('Calcy IV', () => {
  const sandshrew = {
    'Ancestor?': 0,
    Nr: 27,
    Name: 'Sandshrew',
    'Temp Evo': '-',
    Nickname: 'Pikachu',
    Level: '8.0',
    CP: 250,
    'Fast move': ' - ',
    'Special move': '?',
    Form: 61,
    ShadowForm: 1,
    Dynamax: '?',
    'Catch Date': '?',
  };

  test.each<Case>([
    [
      'a plain row',
      {},
      { name: 'Sandshrew', cp: 250, level: 8, moves: [], traits: [], catchYear: null, adjustments: [] },
    ],
    [
      'words after the name',
      { Name: 'Sandshrew Alolan Shadow', ShadowForm: 2 },
      { name: 'Alolan Sandshrew', traits: ['shadow'], adjustments: [] },
    ],
    [
      'a purified one',
      { ShadowForm: 4, 'Special move': 'Return' },
      { traits: ['purified'], moves: ['Return'] },
    ],
    [
      'a form that has Shadow in its name',
      { Nr: 898, Name: 'Calyrex Shadow Rider' },
      { name: 'Calyrex (Shadow Rider)', traits: [] },
    ],
    ['a costume', { Nr: 25, Name: 'Pikachu Libre' }, { name: 'Pikachu', traits: ['costume'] }],
    [
      'moves by name, not by its ids',
      { 'Fast move': 'Scratch', 'Fast move (ID)': 216 },
      { moves: ['Scratch'] },
    ],
    ['a Dynamax mark', { Dynamax: 'D' }, { traits: ['dynamax'], adjustments: [] }],
    ['a year alone', { 'Catch Date': '2019-?-?', 'Lucky?': 1 }, { catchYear: 2019, traits: ['lucky'] }],
  ])('reads %s', (_, cells, expected) => {
    expect(creaturesIn(csvOf(CALCY_HEADER, [{ ...sandshrew, ...cells }]))).toMatchObject([expected]);
  });

  test('leaves out an earlier state of another row', () => {
    expect(read(csvOf(CALCY_HEADER, [sandshrew, { ...sandshrew, 'Ancestor?': 1 }]))).toMatchObject({
      source: 'calcy',
      rows: [{ row: 2 }],
      leftOut: [{ row: 3, reason: 'An earlier scan of a creature in another row' }],
    });
  });
});
