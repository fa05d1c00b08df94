import type { QuerySpec } from '@sparedex/domain/queries/spec';
import type { Firestore, Query } from 'firebase-admin/firestore';

export function toQuery(db: Firestore, spec: QuerySpec): Query {
  let query: Query = db.collection(spec.collection);
  for (const condition of spec.where) query = query.where(...condition);
  for (const ordering of spec.orderBy ?? []) query = query.orderBy(...ordering);
  if (spec.startAfter) query = query.startAfter(...spec.startAfter);
  return spec.limit === undefined ? query : query.limit(spec.limit);
}
