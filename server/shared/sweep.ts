import type { QuerySpec } from '@sparedex/domain/queries/spec';
import {
  FieldPath,
  type Firestore,
  type QueryDocumentSnapshot,
  type WriteBatch,
} from 'firebase-admin/firestore';

import { toQuery } from './database';

const WRITES_PER_COMMIT = 400;

/** Goes through all that a query finds, however much, a commit at a time. It fetches only the `fields` named. */
async function sweep(
  db: Firestore,
  spec: QuerySpec,
  fields: FieldPath[],
  write: (batch: WriteBatch, found: QueryDocumentSnapshot) => void,
): Promise<void> {
  const query = toQuery(db, spec)
    .select(...fields)
    .limit(WRITES_PER_COMMIT);
  let page = await query.get();
  while (!page.empty) {
    const batch = db.batch();
    for (const found of page.docs) write(batch, found);
    await batch.commit();
    if (page.size < WRITES_PER_COMMIT) return;
    page = await query.startAfter(page.docs.at(-1)).get();
  }
}

export function deleteAll(db: Firestore, spec: QuerySpec): Promise<void> {
  return sweep(db, spec, [], (batch, { ref }) => batch.delete(ref));
}

/** Sets a trainer's entry in the `names` of each document that the query finds, where it differs. */
export function renameInAll(db: Firestore, spec: QuerySpec, uid: string, name: string): Promise<void> {
  const field = new FieldPath('names', uid);
  return sweep(db, spec, [field], (batch, found) => {
    if (found.get(field) !== name) batch.update(found.ref, field, name);
  });
}
