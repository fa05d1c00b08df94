import type { QuerySpec } from '@sparedex/domain/queries/spec';
import {
  collection,
  getCountFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  where,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

import type { Unsubscribe, Watcher } from '@/lib/services/watch';

import { request, toServiceError } from './request';

export function toQuery(db: Firestore, spec: QuerySpec): Query {
  return query(
    collection(db, spec.collection),
    ...spec.where.map((condition) => where(...condition)),
    ...(spec.orderBy ?? []).map((ordering) => orderBy(...ordering)),
    ...(spec.startAfter ? [startAfter(...spec.startAfter)] : []),
    ...(spec.limit === undefined ? [] : [limit(spec.limit)]),
  );
}

/** Asks the server: offline, the SDK's cache would answer that there is nothing. */
export async function readQuery(db: Firestore, spec: QuerySpec): Promise<QueryDocumentSnapshot[]> {
  return (await request(() => getDocsFromServer(toQuery(db, spec)))).docs;
}

export async function countQuery(db: Firestore, spec: QuerySpec): Promise<number> {
  return (await request(() => getCountFromServer(toQuery(db, spec)))).data().count;
}

/** Reports only what the server confirms, and so stays silent while offline. */
export function watchQuery(
  db: Firestore,
  spec: QuerySpec,
  watcher: Watcher<QueryDocumentSnapshot[]>,
): Unsubscribe {
  return onSnapshot(
    toQuery(db, spec),
    { includeMetadataChanges: true },
    (snapshot) => {
      if (!snapshot.metadata.fromCache) watcher.next(snapshot.docs);
    },
    (error) => watcher.error(toServiceError(error)),
  );
}
