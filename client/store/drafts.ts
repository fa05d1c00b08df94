import { idSchema } from '@sparedex/domain/ids';
import type { Party } from '@sparedex/domain/trades/negotiation';
import { itemsSchema } from '@sparedex/domain/trades/schema';
import type { TradeItem } from '@sparedex/domain/trades/types';
import { array, number, object, string } from 'yup';

import type { AccountScope } from './accountScope';
import { createSavedStore, type SavedStore } from './savedStore';

/** A proposal that has not been sent. */
export interface Draft {
  /** The id that its negotiation will have. */
  id: string;
  counterpart: Party;
  items: TradeItem[];
  updatedAt: number;
}

interface Drafts {
  /** The latest first. */
  state: SavedStore<{ drafts: Draft[] }>;
  /** Replaces the counterpart's draft. One without items is not kept. */
  save: (draft: Draft) => Promise<void>;
}

const savedSchema = object({
  drafts: array(
    object({
      id: idSchema,
      counterpart: object({ id: idSchema, trainerName: string().required() }).required(),
      items: itemsSchema,
      updatedAt: number().required(),
    }),
  ).required(),
});

export function createDrafts({ storage }: Pick<AccountScope, 'storage'>): Drafts {
  const state = createSavedStore<{ drafts: Draft[] }>(storage, {
    name: 'drafts',
    version: 1,
    schema: savedSchema,
    initial: { drafts: [] },
  });

  async function save(draft: Draft): Promise<void> {
    await state.loaded;
    const others = state
      .getState()
      .drafts.filter(({ counterpart }) => counterpart.id !== draft.counterpart.id);
    state.setState({ drafts: draft.items.length > 0 ? [draft, ...others] : others });
  }

  return { state, save };
}
