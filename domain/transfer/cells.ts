import type { Gender } from '../creatures/types';

const YES = /^(y|yes|t|true|1([.,]0+)?|x|oui|vrai|ja|wahr|s[ií]|sim|verdadero|[✓✔☑✅★⭐✨*]\ufe0f?)$/i;
const NO = /^(n|no|f|false|0([.,]0+)?|non|faux|nein|falsch|não|falso|normal|regular|[☐✗❌])?$/i;
const MAX_QUOTED_LENGTH = 30;

/** Scanners write a dash or a question mark for what they did not see. */
export function withoutPlaceholder(cell: string): string {
  return /^([-–—?]+|#?n\/?a|none|null)$/i.test(cell) ? '' : cell;
}

/** At most that many UTF-16 units, never ending in half an emoji. */
export function shorten(text: string, length: number): string {
  return text
    .slice(0, length)
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd();
}

/** A cell as a message shows it. */
export function quote(cell: string): string {
  return `“${cell.length > MAX_QUOTED_LENGTH ? `${shorten(cell, MAX_QUOTED_LENGTH)}…` : cell}”`;
}

/** Null when the cell is neither. A column's own name, such as "Shiny" under Shiny, is a yes. */
export function yesOrNo(cell: string, column: string): boolean | null {
  if (NO.test(cell)) return false;
  return YES.test(cell) || cell.toLowerCase() === column ? true : null;
}

/**
 * NaN when the cell is no number. Nothing that is imported has three decimals, so a mark before exactly three
 * digits groups thousands in every locale.
 */
export function numberIn(cell: string): number {
  if (/^\d+(\.\d\d?)?$/.test(cell)) return Number(cell);
  const plain = cell
    .normalize('NFKC')
    .replace(/^(['#+]|(cp|level|lvl?|l)[.:]?)\s*|\s*cp$/gi, '')
    .replace(/(\d)[.,'’ ](?=\d{3}(\D|$))/g, '$1')
    .replace(',', '.');
  return /^-?\d+(\.\d+)?(e\+\d+)?$/i.test(plain) ? Number(plain) : NaN;
}

export function genderIn(cell: string): Gender | null {
  if (/^(♀\ufe0f?|f|female)$/i.test(cell)) return 'female';
  return /^(♂\ufe0f?|m|male)$/i.test(cell) ? 'male' : null;
}
