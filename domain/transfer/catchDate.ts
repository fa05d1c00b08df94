import { CATCH_YEAR } from '../limits';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

interface CatchDate {
  year: number;
  /** Ascending, because files do not say which is which. */
  dayAndMonth: number[];
}

function numbersIn(cell: string): number[] {
  // A date that lost its format in a spreadsheet is a count of days.
  if (/^\d{5}([.,]\d+)?$/.test(cell))
    return numbersIn(new Date(Date.UTC(1899, 11, 30 + parseInt(cell))).toISOString());
  const date = cell
    .toLowerCase()
    .replace(/[\st]\d{1,2}:\d\d.*/, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(
      /^(\d{1,2}[/.]\d{1,2}[/.]|\d{1,2}[- ][a-z]+[- ])(\d\d)$/,
      (_, start, year) => `${start}20${year}`,
    );
  const month = MONTHS.findIndex((name) => date.includes(name)) + 1;
  return [...(date.match(/\d+/g) ?? []).map(Number), ...(month > 0 ? [month] : [])];
}

/** Null unless the cell holds a year in which the game could be played. */
export function catchDateIn(cell: string): CatchDate | null {
  const numbers = numbersIn(cell).sort((one, other) => one - other);
  const year = numbers.pop() ?? 0;
  const latest = Math.min(new Date().getFullYear(), CATCH_YEAR.max);
  return year >= CATCH_YEAR.min && year <= latest ? { year, dayAndMonth: numbers } : null;
}
