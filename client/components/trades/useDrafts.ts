import { emptyDraft, type Party } from '@sparedex/domain/trades/negotiation';
import type { Negotiation, TradeItem } from '@sparedex/domain/trades/types';
import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';

import { useAccountStore, useTrainer } from '@/context/account';
import { createDrafts } from '@/store/drafts';

/** The device's drafts, as negotiations that have not been proposed. */
export function useDrafts(): Negotiation[] {
  const trainer = useTrainer();
  const { drafts } = useStore(useAccountStore(createDrafts).state);
  return drafts.map(({ id, counterpart, items, updatedAt }) => ({
    ...emptyDraft(id, trainer, counterpart, updatedAt),
    items: items.map((item) => ({ ...item, addedBy: trainer.id })),
  }));
}

/** Each edit takes a new id, so that the server never mistakes it for a repeat of an earlier proposal. */
export function useSaveDraft({ id, trainerName }: Party): (items: TradeItem[]) => Promise<void> {
  const { save } = useAccountStore(createDrafts);
  return (items) =>
    save({ id: randomUUID(), counterpart: { id, trainerName }, items, updatedAt: Date.now() });
}
