import type { ListName } from '../documents';
import { DOCUMENT_ID, type QuerySpec } from './spec';

/** A trainer's own documents, tombstones included, in the order they reached the server. */
export function changesQuery(
  list: ListName,
  ownerId: string,
  limit: number,
  after?: readonly [updatedAt: unknown, id: string],
): QuerySpec {
  return {
    collection: list,
    where: [['ownerId', '==', ownerId]],
    orderBy: [
      ['updatedAt', 'asc'],
      [DOCUMENT_ID, 'asc'],
    ],
    startAfter: after,
    limit,
  };
}
