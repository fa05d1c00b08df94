import { entryFromDocument, wishFromDocument } from '@sparedex/domain/creatures/documents';
import type { ListName } from '@sparedex/domain/documents';
import { listingQueries, type ListingPosition } from '@sparedex/domain/queries/search';
import type { Listing, Search } from '@sparedex/domain/search/types';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { Call } from '../shared/callable';
import { toQuery } from '../shared/database';

export interface Row {
  ownerId: string;
  listing: Listing;
}

function toRow(list: ListName, document: QueryDocumentSnapshot): Row {
  const data = document.data();
  return {
    ownerId: data.ownerId,
    listing:
      list === 'entries'
        ? { list, item: entryFromDocument(document.id, data) }
        : { list, item: wishFromDocument(document.id, data) },
  };
}

export function positionOf({ ownerId, listing: { item } }: Row): ListingPosition {
  return [item.createdAt, ownerId, item.id];
}

function inQueryOrder(one: Row, other: Row): number {
  const theirs = positionOf(other);
  for (const [part, value] of positionOf(one).entries()) {
    if (value !== theirs[part]) return value > theirs[part]! ? -1 : 1;
  }
  return 0;
}

/** The next rows that the index offers. Their owners and most filters are still to be checked. */
export async function readRows(
  { db, uid }: Call,
  search: Search,
  count: number,
  after?: ListingPosition,
): Promise<Row[]> {
  const answers = await Promise.all(
    listingQueries(uid, search, count, after).map((spec) => toQuery(db, spec).get()),
  );
  return answers
    .flatMap(({ docs }) => docs.map((document) => toRow(search.filters.list, document)))
    .sort(inQueryOrder)
    .slice(0, count);
}
