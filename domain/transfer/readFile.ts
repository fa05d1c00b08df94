import { MAX_ENTRIES } from '../limits';
import { formatCount } from '../wording';
import { createRowReader } from './readRow';
import { ImportRefusal, refuseIfTooLarge } from './refusal';
import { forEachRow, openTable } from './table';
import type { CollectionFile } from './types';

/** Reads a scanner's export, ours, or a player's spreadsheet. Throws an `ImportRefusal` for any other file. */
export function readCollectionFile(bytes: Uint8Array): CollectionFile {
  refuseIfTooLarge(bytes.length);
  const table = openTable(bytes);
  const readRow = createRowReader(table.source);
  const file: CollectionFile = { source: table.source, rows: [], leftOut: [] };
  const limit = formatCount(MAX_ENTRIES);

  forEachRow(table, (tableRow) => {
    const read = readRow(tableRow);
    if ('reason' in read) file.leftOut.push({ row: tableRow.row, reason: read.reason });
    else file.rows.push(read);

    if (file.rows.length > MAX_ENTRIES) {
      throw new ImportRefusal(
        `This file has more than ${limit} creatures, the most that storage holds. Export a part of it.`,
      );
    }
    if (file.leftOut.length > MAX_ENTRIES) {
      throw new ImportRefusal(
        `This file has more than ${limit} rows that aren't creatures. Check that it is your CSV export.`,
      );
    }
  });

  if (file.rows.length + file.leftOut.length === 0)
    throw new ImportRefusal('This file has no rows below its header.');
  return file;
}
