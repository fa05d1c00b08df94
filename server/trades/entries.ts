import { entryFromDocument } from '@sparedex/domain/creatures/documents';
import { paths } from '@sparedex/domain/documents';
import { TOMBSTONE_DAYS } from '@sparedex/domain/limits';
import { canBeOffered, isSameItem, toItem } from '@sparedex/domain/trades/items';
import type { Negotiation, TradeItem } from '@sparedex/domain/trades/types';
import { addDays } from 'date-fns/addDays';
import {
  FieldValue,
  type DocumentSnapshot,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';

/** What an entry's document puts on offer: nothing if it is missing, deleted, unlisted or locked. */
export function offeredItem(document: DocumentSnapshot): TradeItem | null {
  const data = document.data();
  if (!data || data.deleted) return null;
  const entry = entryFromDocument(document.id, data);
  return canBeOffered(entry) ? toItem(entry, data.ownerId) : null;
}

export function stillOffers(document: DocumentSnapshot, item: TradeItem): boolean {
  const offered = offeredItem(document);
  return offered !== null && isSameItem(offered, item);
}

/** Those of the items that their entries no longer offer as they were picked. */
export async function readLapsedItems(
  db: Firestore,
  transaction: Transaction,
  items: readonly TradeItem[],
): Promise<TradeItem[]> {
  if (items.length === 0) return [];
  const entries = await transaction.getAll(
    ...items.map(({ entryId }) => db.doc(paths.item('entries', entryId))),
  );
  return items.filter((item, index) => !stillOffers(entries[index]!, item));
}

/** Locks, unlocks or removes the entries, as the negotiation's change of status asks. */
export function settleEntries(
  db: Firestore,
  transaction: Transaction,
  before: Negotiation,
  { id, status, items, updatedAt: now }: Negotiation,
): void {
  if ((before.status === 'accepted') === (status === 'accepted')) return;
  const updatedAt = FieldValue.serverTimestamp();
  for (const { entryId, ownerId } of items) {
    const entry = db.doc(paths.item('entries', entryId));
    if (status === 'completed') {
      const expiresAt = addDays(now, TOMBSTONE_DAYS + 1);
      transaction.set(entry, {
        ownerId,
        deleted: true,
        tradedAway: true,
        editedAt: now,
        updatedAt,
        expiresAt,
      });
    } else {
      transaction.update(entry, { lockedInNegotiationId: status === 'accepted' ? id : null, updatedAt });
    }
  }
}
