import { offersOfEntryQuery } from '@sparedex/domain/queries/trades';
import { awaitsAnswer } from '@sparedex/domain/trades/negotiation';
import { withdraw } from '@sparedex/domain/trades/transition';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import { offeredItem, readLapsedItems, stillOffers } from './entries';
import { reviseEach } from './negotiations';

/**
 * Takes a changed entry out of the offers that hold it. The change only says whether to look: what is withdrawn
 * depends on the live entries, so a delivery that is late or repeated does no harm.
 */
export async function withdrawChangedEntry(
  db: Firestore,
  before: DocumentSnapshot,
  after: DocumentSnapshot,
): Promise<void> {
  const offered = offeredItem(before);
  if (!offered || stillOffers(after, offered)) return;

  await reviseEach(db, offersOfEntryQuery(offered.entryId), async (negotiation, transaction) => {
    const lapsed = awaitsAnswer(negotiation) ? await readLapsedItems(db, transaction, negotiation.items) : [];
    if (lapsed.length === 0) return undefined;
    return lapsed.reduce((rest, item) => withdraw(rest, item, Date.now()), negotiation);
  });
}
