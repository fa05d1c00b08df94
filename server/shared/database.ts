import type { QuerySpec } from '@sparedex/domain/queries/spec';
import { GrpcStatus, type Firestore, type Query, type WriteBatch } from 'firebase-admin/firestore';

const CONFLICT_CODES: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ALREADY_EXISTS,
];

export function toQuery(db: Firestore, spec: QuerySpec): Query {
  let query: Query = db.collection(spec.collection);
  for (const condition of spec.where) query = query.where(...condition);
  for (const ordering of spec.orderBy ?? []) query = query.orderBy(...ordering);
  if (spec.startAfter) query = query.startAfter(...spec.startAfter);
  return spec.limit === undefined ? query : query.limit(spec.limit);
}

/** Whether a commit failed its precondition: another writer changed, deleted or created a document first. */
export function isWriteConflict(error: unknown): boolean {
  return CONFLICT_CODES.includes((error as { code?: unknown }).code);
}

/** Commits `batch`. Returns false after a write conflict, in which case nothing was written. */
export async function tryCommit(batch: WriteBatch): Promise<boolean> {
  try {
    await batch.commit();
    return true;
  } catch (error) {
    if (isWriteConflict(error)) return false;
    throw error;
  }
}
