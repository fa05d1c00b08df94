import { PAGE_SIZE } from '@sparedex/domain/limits';
import { passesFilters } from '@sparedex/domain/search/filters';
import { searchRequestSchema } from '@sparedex/domain/search/schema';
import type { SearchPage, SearchResult } from '@sparedex/domain/search/types';

import { readInput, type Call } from '../shared/callable';
import { openCursor, sealCursor } from './cursor';
import { positionOf, readRows } from './listings';
import { openNameFinder } from './owners';

export const ROWS_PER_CALL = 400;

/** As many rows as should fill the page, if they go on matching as often as they have. */
function nextCount(scanned: number, found: number): number {
  return Math.min(ROWS_PER_CALL - scanned, Math.ceil(((PAGE_SIZE - found) * scanned) / found), scanned * 4);
}

/** Reads on until the page is full, the rows end, or the call has read its share. */
export async function searchPage(call: Call, data: unknown): Promise<SearchPage> {
  const { cursor, ...search } = readInput(searchRequestSchema, data);
  const start = cursor === null ? undefined : await openCursor(call, cursor);
  const [findNames, firstRows] = await Promise.all([
    openNameFinder(call, search.cityId),
    readRows(call, search, PAGE_SIZE, start),
  ]);

  const results: SearchResult[] = [];
  let rows = firstRows;
  let count = PAGE_SIZE;
  for (let scanned = count; ; scanned += count) {
    const matches = rows.filter(({ listing }) => passesFilters(listing, search.filters));
    const names = await findNames(matches.map(({ ownerId }) => ownerId));
    for (const row of matches) {
      const trainerName = names.get(row.ownerId);
      if (trainerName) results.push({ ...row.listing, trainerName });
      if (results.length === PAGE_SIZE) return { results, cursor: await sealCursor(call, positionOf(row)) };
    }

    const last = rows[count - 1];
    if (!last) return { results, cursor: null };
    if (scanned === ROWS_PER_CALL) return { results, cursor: await sealCursor(call, positionOf(last)) };
    count = nextCount(scanned, results.length);
    rows = await readRows(call, search, count, positionOf(last));
  }
}
