import Papa from 'papaparse';

import { formatCount } from '../wording';
import { withoutPlaceholder } from './cells';
import { layoutOf, missingColumns, type Column, type Layout } from './columns';
import { ImportRefusal } from './refusal';

const DELIMITERS = [',', ';', '\t', '|'];
/** How far down a title and blank rows may push the header. */
const HEADER_SEARCH_ROWS = 50;
/** Far beyond any real file. They keep one enormous line as quick to refuse as any other. */
const MAX_COLUMNS = 200;
const MAX_CELL_LENGTH = 300;

interface Table extends Layout {
  text: string;
  delimiter: string;
  header: string[];
  headerRow: number;
}

/** Gives a row's trimmed cell, which is empty where the file has no such column or no value. */
export type CellReader = (column: Column) => string;

export interface TableRow {
  row: number;
  cell: CellReader;
  /** It has more cells than the header, so its values may stand under the wrong headers. */
  overflows: boolean;
}

function tidy(cell: string): string {
  return cell.trim().slice(0, MAX_CELL_LENGTH);
}

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportRefusal(
      "This file isn't CSV text in the UTF-8 encoding. If it is a workbook or comes from a spreadsheet app, save it as “CSV UTF-8” and choose that.",
    );
  }
}

/** Finds the delimiter and the header together: the right pair is the one that yields the columns we need. */
export function openTable(bytes: Uint8Array): Table {
  const text = decode(bytes).replace(/\r+\n|\r/g, '\n');
  if (!/\S/.test(text)) throw new ImportRefusal('This file is empty.');

  let fewestMissing = missingColumns(layoutOf([], []));
  for (const delimiter of DELIMITERS) {
    const rows = Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROWS,
      fastMode: false,
    }).data.map((cells) => cells.slice(0, MAX_COLUMNS).map(tidy));
    for (const [index, header] of rows.entries()) {
      const layout = layoutOf(header, rows.slice(index + 1));
      const missing = missingColumns(layout);
      if (missing.length === 0) return { ...layout, text, delimiter, header, headerRow: index + 1 };
      if (missing.length < fewestMissing.length) fewestMissing = missing;
    }
  }
  throw new ImportRefusal(
    `This file has no column headed ${fewestMissing.join(', and none headed ')}. Choose a scanner's CSV export, or a CSV file with headers such as Name, CP and Level.`,
  );
}

function hasText(cell: string): boolean {
  return cell.trim() !== '';
}

/** Visits each row below the header, except blank ones and repeats of the header. */
export function forEachRow(table: Table, visit: (row: TableRow) => void): void {
  const { text, delimiter, header, headerRow, positions } = table;
  let row = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data: cells, errors }) {
      row++;
      if (errors.length > 0) {
        throw new ImportRefusal(
          `Row ${formatCount(row)} has a quotation mark that isn't closed, so the rows after it can't be told apart. Fix that row, or export the file again.`,
        );
      }
      if (
        row <= headerRow ||
        !cells.some(hasText) ||
        cells.every((cell, at) => cell.trim() === header[at]?.trim())
      )
        return;
      visit({
        row,
        overflows: cells.slice(header.length).some(hasText),
        cell(column) {
          const position = positions[column];
          const cell = position === undefined ? '' : tidy(cells[position] ?? '');
          return cell === '' || column === 'note' || column === 'form' ? cell : withoutPlaceholder(cell);
        },
      });
    },
  });
}
