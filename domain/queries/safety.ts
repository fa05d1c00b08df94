import type { QuerySpec } from './spec';

/** Whom a trainer has blocked, latest first. */
export function blockedTrainersQuery(uid: string, limit: number): QuerySpec {
  return { collection: 'blocks', where: [['blockerId', '==', uid]], orderBy: [['createdAt', 'desc']], limit };
}
