import { everyNegotiationQuery } from '@sparedex/domain/queries/trades';
import type { Firestore } from 'firebase-admin/firestore';

import { renameInAll } from '../shared/sweep';

/** Shows the trainer under this name in all their negotiations, past ones too. Safe to repeat. */
export function renameInNegotiations(db: Firestore, uid: string, name: string): Promise<void> {
  return renameInAll(db, everyNegotiationQuery(uid), uid, name);
}
