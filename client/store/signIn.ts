import type { Link } from '@sparedex/domain/links';
import { object, string } from 'yup';
import { createStore, type StoreApi } from 'zustand';

import type { Services } from '@/lib/services';

import { createSavedStore, type SavedStore } from './savedStore';

interface Requested {
  /** The address this device last asked a link for. A link never carries it. */
  email: string | null;
}

interface Pending {
  /** An emailed link that was opened and has not done its job yet. */
  link: Extract<Link, { kind: 'signIn' }> | null;
  /** Whether a visitor is signing in with that link. */
  inUse: boolean;
  /** The trainer whose profile to show after signing in. */
  profile: string | null;
}

export interface SignInStores {
  requested: SavedStore<Requested>;
  pending: StoreApi<Pending>;
}

export function createSignInStores({ storage }: Services): SignInStores {
  return {
    requested: createSavedStore<Requested>(storage, {
      name: 'signIn',
      version: 1,
      schema: object({ email: string().nullable().defined() }),
      initial: { email: null },
    }),
    pending: createStore<Pending>(() => ({ link: null, inUse: false, profile: null })),
  };
}
