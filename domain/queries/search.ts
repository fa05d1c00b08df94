import { moveById } from '../catalog';
import { soughtSpeciesIds } from '../search/filters';
import type { Search, SearchFilters } from '../search/types';
import { DOCUMENT_ID, type Condition, type QuerySpec } from './spec';

/** Firestore allows a query 100 filters and orderings, and counts every filter again for each value of an `in`. */
const FORMS_PER_QUERY = 19;

export type ListingPosition = readonly [createdAt: number, ownerId: string, id: string];

/** The index narrows by the most telling filter alone, since each combination would need an index of its own. */
function narrowings(filters: SearchFilters): Condition[][] {
  const { list, moveId, shinyOnly } = filters;
  const forms = soughtSpeciesIds(filters);
  if (forms.length > 0) {
    return Array.from({ length: Math.ceil(forms.length / FORMS_PER_QUERY) }, (_, part) => [
      ['speciesId', 'in', forms.slice(part * FORMS_PER_QUERY, (part + 1) * FORMS_PER_QUERY)],
    ]);
  }
  if (moveId !== null) {
    if (list === 'wishlist') return [[['wantedMoveIds', 'array-contains', moveId]]];
    if (moveById(moveId).kind === 'fast') return [[['fastMoveId', '==', moveId]]];
    return [[['chargedMoveIds', 'array-contains', moveId]]];
  }
  return shinyOnly ? [[[list === 'entries' ? 'shiny' : 'shinyRequired', '==', true]]] : [[]];
}

/** Together these find what others list in a city, newest first. Only a species of very many forms needs two. */
export function listingQueries(
  searcherId: string,
  { cityId, filters }: Search,
  limit: number,
  after?: ListingPosition,
): QuerySpec[] {
  const listed: Condition[] = filters.list === 'entries' ? [['tradeable', '==', true]] : [];
  return narrowings(filters).map((narrowing) => ({
    collection: filters.list,
    where: [
      ['cityId', '==', cityId],
      ['ownerPublic', '==', true],
      ...listed,
      ...narrowing,
      ['ownerId', '!=', searcherId],
    ],
    orderBy: [
      ['createdAt', 'desc'],
      ['ownerId', 'desc'],
      [DOCUMENT_ID, 'desc'],
    ],
    startAfter: after,
    limit,
  }));
}

/** The blocks that a trainer made, or those made against them. */
export function blocksQuery(side: 'blockerId' | 'blockedId', uid: string): QuerySpec {
  return { collection: 'blocks', where: [[side, '==', uid]] };
}
