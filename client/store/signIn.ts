import { object, string } from 'yup';
import { createStore, type StoreApi } from 'zustand';

import type { Services } from '@/lib/services';

import { createSavedStore, type SavedStore } from './savedStore';

export interface SignInStores {
  /** The address this device last asked a link for. A link never carries it. */
  requested: SavedStore<{ email: string | null }>;
  pending: StoreApi<{
    /** An emailed link that was opened and not yet used. */
    link: string | null;
    /** The trainer whose profile the visitor was reading. */
    profile: string | null;
  }>;
}

export function createSignInStores({ storage }: Services): SignInStores {
  return {
    requested: createSavedStore<{ email: string | null }>(storage, {
      name: 'signIn',
      version: 1,
      schema: object({ email: string().nullable().defined() }),
      initial: { email: null },
    }),
    pending: createStore<{ link: string | null; profile: string | null }>(() => ({
      link: null,
      profile: null,
    })),
  };
}
