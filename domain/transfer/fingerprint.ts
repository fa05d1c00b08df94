import fnv from 'fnv-plus';

import type { Entry } from '../creatures/types';
import { MAX_IMPORT_KEY_LENGTH } from '../limits';

/** Keys are stored with entries: changing how one is made would import every row a second time. */
function hashOf(facts: unknown[]): string {
  // The letter keeps a spreadsheet from taking the key for a number.
  return `k${fnv.fast1a64utf(facts.join('|'))}`;
}

/** Gives the keys for one file. Equal rows are numbered, so that they stay separate creatures. */
export function createFingerprinter(): (facts: unknown[]) => string {
  const counts = new Map<string, number>();
  return (facts) => {
    const hash = hashOf(facts);
    const count = (counts.get(hash) ?? 0) + 1;
    counts.set(hash, count);
    return count === 1 ? hash : `${hash}-${count}`;
  };
}

/** What an entry is known by in a file. One that was typed in has no fingerprint, so its id stands in. */
export function keyOf({ id, importKey }: Entry): string {
  return importKey ?? hashOf([id]);
}

export function keyIn(cell: string): string | null {
  return /^\w[\w-]*$/.test(cell) && cell.length <= MAX_IMPORT_KEY_LENGTH ? cell.toLowerCase() : null;
}
