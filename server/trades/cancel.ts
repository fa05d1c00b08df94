import { openBetweenQuery, openNegotiationsQuery } from '@sparedex/domain/queries/trades';
import { transition } from '@sparedex/domain/trades/transition';
import type { Firestore } from 'firebase-admin/firestore';

import { reviseEach } from './negotiations';

/** Cancels and unlocks a trainer's open negotiations: all of them, or those with one other. Safe to repeat. */
export function cancelOpenNegotiations(db: Firestore, uid: string, otherId?: string): Promise<void> {
  return reviseEach(
    db,
    otherId === undefined ? openNegotiationsQuery(uid) : openBetweenQuery(uid, otherId),
    async (negotiation) => transition(negotiation, uid, { action: 'cancel' }, Date.now()).next,
  );
}
