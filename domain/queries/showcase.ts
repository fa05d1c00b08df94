import { moveById } from '../catalog';
import type { Move } from '../catalog/types';
import type { ListName } from '../documents';
import type { Cursor, SearchTerms } from '../showcase/types';
import { DOCUMENT_ID, type Condition, type Operator, type QuerySpec } from './spec';

/** Fills rows of two, three or four. */
export const TILES_PER_PAGE = 24;

/** Firestore allows a query 100 filters and orderings, and counts its four filters again for each value. */
const MAX_VALUES_PER_CONDITION = 24;
const BEST_OFFER_CANDIDATES = 40;

const LISTED: Record<ListName, Condition> = {
  entries: ['tradeable', '==', true],
  wishlist: ['deleted', '==', false],
};
const SHINY: Record<ListName, Condition> = {
  entries: ['shiny', '==', true],
  wishlist: ['shinyRequired', '==', true],
};

/** All that others may see of a list. It has no limit, and so is only ever counted. */
export function listedQuery(list: ListName, ownerId: string, shinyOnly: boolean = false): QuerySpec {
  return {
    collection: list,
    where: [['ownerId', '==', ownerId], LISTED[list], ...(shinyOnly ? [SHINY[list]] : [])],
  };
}

export function lastEditQuery(list: ListName, ownerId: string): QuerySpec {
  return { ...listedQuery(list, ownerId), orderBy: [['editedAt', 'desc']], limit: 1 };
}

export function bestOffersQuery(ownerId: string): QuerySpec {
  return {
    ...listedQuery('entries', ownerId),
    orderBy: [
      ['shiny', 'desc'],
      ['cp', 'desc'],
    ],
    limit: BEST_OFFER_CANDIDATES,
  };
}

function anyOf(field: string, operator: Operator, values: number[]): Condition[] {
  const conditions: Condition[] = [];
  for (let start = 0; start < values.length; start += MAX_VALUES_PER_CONDITION)
    conditions.push([field, operator, values.slice(start, start + MAX_VALUES_PER_CONDITION)]);
  return conditions;
}

function waysToMatch(list: ListName, { speciesIds, moveIds }: SearchTerms): Condition[] {
  const bySpecies = anyOf('speciesId', 'in', speciesIds);
  if (list === 'wishlist') return [...bySpecies, ...anyOf('wantedMoveIds', 'array-contains-any', moveIds)];
  const ofKind = (kind: Move['kind']): number[] => moveIds.filter((id) => moveById(id).kind === kind);
  return [
    ...bySpecies,
    ...anyOf('fastMoveId', 'in', ofKind('fast')),
    ...anyOf('chargedMoveIds', 'array-contains-any', ofKind('charged')),
  ];
}

/** Merged, these hold a page, newest first, and one more listing if a next page exists. */
export function pageQueries(
  list: ListName,
  ownerId: string,
  { shinyOnly, terms }: { shinyOnly: boolean; terms: SearchTerms | null },
  after?: Cursor,
): QuerySpec[] {
  const page: QuerySpec = {
    ...listedQuery(list, ownerId, shinyOnly),
    orderBy: [
      ['createdAt', 'desc'],
      [DOCUMENT_ID, 'desc'],
    ],
    startAfter: after,
    limit: TILES_PER_PAGE + 1,
  };
  if (!terms) return [page];
  return waysToMatch(list, terms).map((condition) => ({ ...page, where: [...page.where, condition] }));
}
