import { TRAIT_LABELS } from '../creatures/describe';
import { TRAITS, type Trait } from '../creatures/types';
import { MAX_NOTE_LENGTH } from '../limits';
import { numberIn, quote, shorten, yesOrNo } from './cells';
import { HEADERS, type Column } from './columns';
import type { CellReader } from './table';

/** A spreadsheet runs a cell that starts with one of these signs, unless an apostrophe is put before it. */
export const FORMULA_START = /^'*[=+\-@\t\r]/;

const MARK_LABELS = { ...TRAIT_LABELS, shiny: HEADERS.shiny[0], tradeable: HEADERS.tradeable[0] };

/** The codes that scanners write for a trait. */
const TRAIT_CODES: [column: Column, code: number | string, trait: Trait][] = [
  ['genieShadow', 1, 'shadow'],
  ['genieShadow', 2, 'purified'],
  ['calcyShadow', 2, 'shadow'],
  ['calcyShadow', 4, 'purified'],
  ['dynamax', 'd', 'dynamax'],
  ['dynamax', 'g', 'gigantamax'],
];

export function readMark(cell: CellReader, column: keyof typeof MARK_LABELS, adjustments: string[]): boolean {
  const text = cell(column);
  const marked = text !== '' && yesOrNo(text, column);
  if (marked === null)
    adjustments.push(`${MARK_LABELS[column]} ${quote(text)} is not yes or no: saved as no`);
  return marked ?? false;
}

/** `named` are the traits that the row's name already gave. */
export function readTraits(cell: CellReader, named: Trait[], adjustments: string[]): Trait[] {
  const coded = TRAIT_CODES.filter(([column, code, trait]) => {
    const text = cell(column).toLowerCase();
    return text !== '' && (text === code || text === trait || numberIn(text) === code);
  });
  const traits = TRAITS.filter(
    (trait) =>
      named.includes(trait) ||
      coded.some(([, , meaning]) => meaning === trait) ||
      (!coded.some(([column]) => column === trait) && readMark(cell, trait, adjustments)),
  );
  if (!traits.includes('shadow') || !traits.includes('purified')) return traits;
  adjustments.push('Marked both shadow and purified: saved as purified');
  return traits.filter((trait) => trait !== 'shadow');
}

export function readNote(cell: CellReader, adjustments: string[]): string {
  const text = cell('note');
  const note = text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
  if (note.length <= MAX_NOTE_LENGTH) return note;
  adjustments.push(`Note shortened to ${MAX_NOTE_LENGTH} characters`);
  return shorten(note, MAX_NOTE_LENGTH);
}
