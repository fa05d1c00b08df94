import { entryFromDocument, wishFromDocument } from '../creatures/documents';
import type { ListName } from '../documents';
import {
  bestOffersQuery,
  lastEditQuery,
  listedQuery,
  pageQueries,
  TILES_PER_PAGE,
} from '../queries/showcase';
import type { QuerySpec } from '../queries/spec';
import { newestFirst } from './listing';
import { searchTerms } from './search';
import type { Cursor, Listing, ListingFilter, ListingPage, Summary } from './types';

/** Bounds what one page can read. The first three letters of any name fit. */
const MAX_QUERIES_PER_PAGE = 6;

/** Firestore, through whichever SDK the caller has. */
export interface Reader {
  read(spec: QuerySpec): Promise<{ id: string; data(): Record<string, unknown> }[]>;
  count(spec: QuerySpec): Promise<number>;
}

async function readListings(reader: Reader, spec: QuerySpec): Promise<Listing[]> {
  const fromDocument = spec.collection === 'entries' ? entryFromDocument : wishFromDocument;
  return (await reader.read(spec)).map((document) => fromDocument(document.id, document.data()));
}

export async function readPage(
  reader: Reader,
  ownerId: string,
  { list, text, shinyOnly }: ListingFilter,
  after?: Cursor,
): Promise<ListingPage> {
  const queries = pageQueries(list, ownerId, { shinyOnly, terms: searchTerms(text) }, after);
  if (queries.length > MAX_QUERIES_PER_PAGE) return { items: [], next: null, tooBroad: true };

  const answers = await Promise.all(queries.map((spec) => readListings(reader, spec)));
  const found = [...new Map(answers.flat().map((listing) => [listing.id, listing])).values()];
  const items = found.sort(newestFirst).slice(0, TILES_PER_PAGE);
  const last = items[TILES_PER_PAGE - 1];
  return {
    items,
    next: last && found.length > items.length ? [last.createdAt, last.id] : null,
    tooBroad: false,
  };
}

export async function readSummary(reader: Reader, ownerId: string): Promise<Summary> {
  async function lastEdit(list: ListName): Promise<number> {
    const [latest] = await reader.read(lastEditQuery(list, ownerId));
    return Number(latest?.data().editedAt ?? 0);
  }
  const [forTrade, shiny, wanted, ...edits] = await Promise.all([
    reader.count(listedQuery('entries', ownerId)),
    reader.count(listedQuery('entries', ownerId, true)),
    reader.count(listedQuery('wishlist', ownerId)),
    lastEdit('entries'),
    lastEdit('wishlist'),
  ]);
  return { forTrade, shiny, wanted, updatedAt: Math.max(...edits) || null };
}

/** The strongest shinies, then the strongest of the rest. */
export function readBestOffers(reader: Reader, ownerId: string): Promise<Listing[]> {
  return readListings(reader, bestOffersQuery(ownerId));
}
