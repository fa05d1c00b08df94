import { everyNegotiationQuery } from '@sparedex/domain/queries/trades';
import { FieldPath, type Firestore } from 'firebase-admin/firestore';

import { toQuery } from '../shared/database';

/** Shows the trainer under this name in all their negotiations, past ones too. Safe to repeat. */
export async function renameInNegotiations(db: Firestore, uid: string, name: string): Promise<void> {
  const field = new FieldPath('names', uid);
  let afterId: string | undefined;
  do {
    const { docs } = await toQuery(db, everyNegotiationQuery(uid, afterId)).select(field).get();
    const outdated = docs.filter((negotiation) => negotiation.get(field) !== name);
    const batch = db.batch();
    for (const { ref } of outdated) batch.update(ref, field, name);
    if (outdated.length > 0) await batch.commit();
    afterId = docs.at(-1)?.id;
  } while (afterId !== undefined);
}
