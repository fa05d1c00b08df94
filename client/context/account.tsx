import type { Trainer } from '@sparedex/domain/profile/types';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import type { Account } from '@/lib/services/auth';
import type { AccountScope } from '@/store/accountScope';
import type { Session } from '@/store/session';

import { useSession } from './app';

function createQueryClient(): QueryClient {
  // Services fail fast when offline and screens offer a retry, so nothing is paused or silently repeated.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** A query cache of its own. Key it by account, so that nothing one account read is shown to the next. */
export function QueryCache({ children }: { children: ReactNode }): ReactNode {
  const [client] = useState(createQueryClient);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

function useTrainerSession(): Extract<Session, { phase: 'trainer' }> {
  const session = useSession();
  if (session.phase !== 'trainer') throw new Error('This component is only for a signed-in trainer');
  return session;
}

export function useAccount(): Account {
  const session = useSession();
  if (!('account' in session)) throw new Error('This component is only for a signed-in account');
  return session.account;
}

export function useTrainer(): Trainer {
  return useTrainerSession().trainer;
}

const storesByScope = new WeakMap<AccountScope, Map<unknown, unknown>>();

function storeOf<Store>(scope: AccountScope, create: (scope: AccountScope) => Store): Store {
  const stores = storesByScope.get(scope) ?? new Map<unknown, unknown>();
  storesByScope.set(scope, stores);
  if (!stores.has(create)) stores.set(create, create(scope));
  return stores.get(create) as Store;
}

/** The signed-in account's one instance of a store, made on first use. `create` must be a module's own function. */
export function useAccountStore<Store>(create: (scope: AccountScope) => Store): Store {
  return storeOf(useTrainerSession().scope, create);
}
