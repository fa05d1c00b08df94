import type { ListName } from '../documents';
import { DOCUMENT_ID, type Condition, type QuerySpec } from './spec';

/** A trainer's own documents, tombstones included, in the order they reached the server. */
export function changesQuery(
  list: ListName,
  ownerId: string,
  limit: number,
  after?: readonly [updatedAt: unknown, id: string],
  until?: unknown,
): QuerySpec {
  const own: Condition = ['ownerId', '==', ownerId];
  return {
    collection: list,
    where: until === undefined ? [own] : [own, ['updatedAt', '<=', until]],
    orderBy: [
      ['updatedAt', 'asc'],
      [DOCUMENT_ID, 'asc'],
    ],
    startAfter: after,
    limit,
  };
}
