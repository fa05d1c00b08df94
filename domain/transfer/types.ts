import type { EntryFields } from '../creatures/types';

export type FileSource = 'genie' | 'calcy' | 'sparedex' | 'spreadsheet';

export interface RowNote {
  /** As a spreadsheet numbers it: from 1, counting the header and blank rows. */
  row: number;
  reason: string;
}

export interface ImportRow {
  row: number;
  fields: EntryFields & { importKey: string };
  /** Each way in which the entry differs from what the row says. */
  adjustments: string[];
}

export interface CollectionFile {
  source: FileSource;
  rows: ImportRow[];
  leftOut: RowNote[];
}

/** Why a row cannot be imported. */
export interface Unreadable {
  reason: string;
}
