import { TRAIT_LABELS } from '../creatures/describe';
import { TRAITS, type Trait } from '../creatures/types';
import { fold } from '../text';
import { numberIn } from './cells';
import { splitName } from './speciesName';
import type { FileSource } from './types';

/** The headers that each column goes by, in order of preference. Our export writes the first. */
export const HEADERS = {
  species: ['Species', 'Species name', 'Pokemon name', 'Creature'],
  /** A name in players' spreadsheets, and a dex number in Poke Genie's older exports. */
  pokemon: ['Pokemon'],
  name: ['Name'],
  /** A plain "No." or "#" is not here, because it as often counts the rows. */
  dex: ['Dex number', 'Dex', 'Dex no', 'Pokedex', 'Pokedex number', 'Pokedex no', 'Pokemon number'],
  form: ['Form', 'Forme'],
  cp: ['CP', 'Combat power'],
  level: ['Level', 'Level min', 'Min level', 'Lvl', 'Lv', 'Pokemon level'],
  levelMax: ['Level max'],
  shiny: ['Shiny', 'Is shiny'],
  fastMove: ['Fast move', 'Quick move', 'Fast attack', 'Fast', 'Move 1'],
  chargedMove: [
    'Charged move',
    'Charged move 1',
    'Charged moves',
    'Charge move',
    'Charge move 1',
    'Special move',
    'Charged attack',
    'Charged attack 1',
    'Charged',
    'Charged 1',
    'Move 2',
  ],
  chargedMove2: [
    'Charged move 2',
    'Charge move 2',
    'Special move 2',
    'Charged attack 2',
    'Second charged move',
    '2nd charged move',
    'Charged 2',
    'Move 3',
  ],
  moves: ['Moves', 'Moveset'],
  gender: ['Gender', 'Sex'],
  catchDate: ['Catch year', 'Catch date', 'Caught', 'Date caught', 'Year caught', 'Year'],
  note: ['Note', 'Notes', 'Comment', 'Comments'],
  tradeable: ['Tradeable'],
  key: ['Sparedex key'],
  hp: ['HP'],
  hiddenAttack: ['Atk IV', 'ØATT IV'],
  hiddenDefense: ['Def IV', 'ØDEF IV'],
  hiddenStamina: ['Sta IV', 'ØHP IV'],
  genieShadow: ['Shadow/Purified', 'Obscur/Purifié'],
  calcyShadow: ['ShadowForm'],
  calcyDex: ['Nr'],
  calcyMega: ['Temp Evo'],
  ancestor: ['Ancestor?'],
} as const;

export type Column = keyof typeof HEADERS | Trait;
type Positions = Partial<Record<Column, number>>;

export interface Layout {
  source: FileSource;
  positions: Positions;
}

/** Poke Genie translates its headers, and keeps its first 16 columns in place. */
const GENIE_POSITIONS = {
  name: 1,
  form: 2,
  dex: 3,
  gender: 4,
  cp: 5,
  hp: 6,
  hiddenAttack: 7,
  hiddenDefense: 8,
  hiddenStamina: 9,
  level: 11,
  levelMax: 12,
  fastMove: 13,
  chargedMove: 14,
  chargedMove2: 15,
} satisfies Positions;

function headerKey(header: string): string {
  return fold(header).replace(/ /g, '');
}

const HEADER_KEYS = [
  ...Object.entries(HEADERS),
  ...TRAITS.map((trait) => [trait, [TRAIT_LABELS[trait], trait]] as const),
].map(([column, headers]) => ({ column: column as Column, keys: headers.map(headerKey) }));

function positionsByName(header: string[]): Positions {
  const found = header.map(headerKey);
  const positions: Positions = {};
  for (const { column, keys } of HEADER_KEYS) {
    const key = keys.find((candidate) => found.includes(candidate));
    if (key) positions[column] = found.indexOf(key);
  }
  return positions;
}

function isGenieRow(cells: string[]): boolean {
  return (
    cells.length > GENIE_POSITIONS.chargedMove2 &&
    splitName(cells[GENIE_POSITIONS.name] ?? '').dexes.includes(numberIn(cells[GENIE_POSITIONS.dex] ?? ''))
  );
}

/** The later columns move between versions, but keep their places around "Shadow/Purified … Rank %". */
function laterGeniePositions(header: string[]): Positions {
  const shadow = header.findIndex((cell, at) => cell.includes('/') && header[at + 3]?.includes('%'));
  return shadow - 4 > GENIE_POSITIONS.chargedMove2
    ? { catchDate: shadow - 4, lucky: shadow - 1, genieShadow: shadow }
    : {};
}

/** What a row says about the file if it is the header. A translated header is known by the rows below it. */
export function layoutOf(header: string[], below: string[][]): Layout {
  const positions = positionsByName(header);
  const has = (column: Column): boolean => positions[column] !== undefined;

  if (has('key')) return { source: 'sparedex', positions };
  if (has('ancestor') || has('calcyShadow')) {
    // Calcy IV's Form is a number of its own; the form's words end the name.
    return { source: 'calcy', positions: { ...positions, dex: positions.calcyDex, form: undefined } };
  }
  if (has('levelMax') && has('cp')) return { source: 'genie', positions };

  const titled = Object.values(GENIE_POSITIONS).every((at) => /^\D/.test(header[at] ?? ''));
  if (!(has('level') && has('cp')) && titled && below.some(isGenieRow)) {
    return {
      source: 'genie',
      positions: { ...laterGeniePositions(header), ...positions, ...GENIE_POSITIONS },
    };
  }
  // Beside a Species column, Name holds nicknames.
  return { source: 'spreadsheet', positions: has('species') ? { ...positions, name: undefined } : positions };
}

/** The columns that a file must have and this one lacks, as a message names them. */
export function missingColumns({ positions }: Layout): string[] {
  const { species, pokemon, name, dex, cp } = positions;
  return [
    ...((species ?? pokemon ?? name ?? dex) === undefined ? ['Name or Species'] : []),
    ...(cp === undefined ? ['CP'] : []),
  ];
}
