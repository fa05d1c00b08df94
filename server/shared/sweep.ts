import type { QuerySpec } from '@sparedex/domain/queries/spec';
import type { Firestore, QueryDocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';

import { toQuery, tryCommit } from './database';

const WRITES_PER_COMMIT = 400;

/**
 * Pages through the results of `spec`, fetching only `fields`, and commits one batch of `write` calls per page.
 * A page whose commit has a write conflict is read again.
 */
export async function writeInBatches(
  db: Firestore,
  spec: QuerySpec,
  fields: string[],
  write: (batch: WriteBatch, document: QueryDocumentSnapshot) => void,
): Promise<void> {
  let query = toQuery(db, spec)
    .select(...fields)
    .limit(WRITES_PER_COMMIT);
  for (;;) {
    const { docs } = await query.get();
    if (docs.length === 0) return;
    const batch = db.batch();
    for (const document of docs) write(batch, document);
    if (!(await tryCommit(batch))) continue;
    if (docs.length < WRITES_PER_COMMIT) return;
    query = query.startAfter(docs.at(-1));
  }
}

/** The precondition protects a document that changed owner after the query, such as a name that was claimed again. */
export function deleteAll(db: Firestore, spec: QuerySpec): Promise<void> {
  return writeInBatches(db, spec, [], (batch, { ref, updateTime }) =>
    batch.delete(ref, { lastUpdateTime: updateTime }),
  );
}
