import { tradeBan } from '../creatures/trading';
import type { Entry, EntryFields } from '../creatures/types';
import { MAX_ENTRIES } from '../limits';
import { countOf, formatCount } from '../wording';
import { keyOf } from './fingerprint';
import { ImportRefusal } from './refusal';
import type { CollectionFile, FileSource, ImportRow, RowNote } from './types';

export interface ImportPlan {
  source: FileSource;
  newRows: ImportRow[];
  alreadyInCount: number;
  /** One note for each new row that is saved differently from how the file has it. */
  adjusted: RowNote[];
  leftOut: RowNote[];
}

/** What importing the file would add to this storage. It never changes an entry that is there. */
export function planImport({ source, rows, leftOut }: CollectionFile, storage: readonly Entry[]): ImportPlan {
  // Counted, because a row copied within our export shares its key and is a creature of its own.
  const unclaimed = new Map<string, number>();
  for (const key of storage.map(keyOf)) unclaimed.set(key, (unclaimed.get(key) ?? 0) + 1);

  const newRows = rows.filter(({ fields: { importKey } }) => {
    const stored = unclaimed.get(importKey) ?? 0;
    if (stored > 0) unclaimed.set(importKey, stored - 1);
    return stored === 0;
  });

  const room = Math.max(0, MAX_ENTRIES - storage.length);
  if (newRows.length > room) {
    throw new ImportRefusal(
      `This file has ${countOf(newRows.length, 'new creature')}, and storage has room for ${formatCount(room)} more: it holds ${formatCount(MAX_ENTRIES)}. Delete some, or export a part of the file.`,
    );
  }

  return {
    source,
    newRows,
    alreadyInCount: rows.length - newRows.length,
    adjusted: newRows
      .filter(({ adjustments }) => adjustments.length > 0)
      .map(({ row, adjustments }) => ({ row, reason: adjustments.join('. ') })),
    leftOut,
  };
}

export interface ImportChoices {
  markShiny: boolean;
  listAll: boolean;
  /** Rows that the player listed or unlisted one by one. */
  listedByRow: Readonly<Record<number, boolean>>;
}

export const NO_CHOICES: ImportChoices = { markShiny: false, listAll: false, listedByRow: {} };

export function withChoices(
  { row, fields }: ImportRow,
  { markShiny, listAll, listedByRow }: ImportChoices,
): EntryFields {
  const listed = listedByRow[row] ?? (fields.tradeable || listAll);
  return { ...fields, shiny: fields.shiny || markShiny, tradeable: listed && !tradeBan(fields) };
}
