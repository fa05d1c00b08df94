import type { Trainer } from '@sparedex/domain/profile/types';
import { createStore, type StoreApi } from 'zustand';

import { accountStorage, type KeyValueStore } from '@/lib/device/keyValueStore';
import type { Services } from '@/lib/services';
import type { Account } from '@/lib/services/auth';

import type { AccountScope } from './accountScope';
import { wipeAccount, wipeDeletedAccounts } from './deletion';
import { followOwnProfile } from './ownProfile';

export type Session =
  | { phase: 'starting' }
  | { phase: 'visitor' }
  | { phase: 'loadingProfile' | 'needsProfile'; account: Account }
  | { phase: 'trainer'; account: Account; trainer: Trainer; scope: AccountScope };

/** Keeps work that outlives a sign-out, or an account's deletion, from writing its data back. */
function untilAborted(storage: KeyValueStore, signal: AbortSignal): KeyValueStore {
  return {
    ...storage,
    write: (pairs) => (signal.aborted ? Promise.reject(new Error('Signed out')) : storage.write(pairs)),
  };
}

export function createSession(services: Services): StoreApi<Session> {
  const session = createStore<Session>(() => ({ phase: 'starting' }));
  const enter = (next: Session): void => session.setState(next, true);
  let current: AbortController | undefined;

  function open(account: Account, signal: AbortSignal): void {
    let latest: Trainer;
    const storage = untilAborted(accountStorage(services.storage, account.uid), signal);
    const scope: AccountScope = { uid: account.uid, services, storage, signal, trainer: () => latest };
    enter({ phase: 'loadingProfile', account });
    void followOwnProfile(scope, (trainer) => {
      if (trainer) {
        latest = trainer;
        enter({ phase: 'trainer', account, trainer, scope });
      } else if (session.getState().phase === 'trainer') {
        void forget(account);
      } else {
        enter({ phase: 'needsProfile', account });
      }
    });
  }

  /** Only deleting the account removes a profile, whether this device asked for it or another. */
  async function forget({ uid }: Account): Promise<void> {
    current?.abort();
    try {
      await wipeAccount(services.storage, uid);
    } finally {
      await services.auth.signOut();
    }
  }

  services.auth.watch((account) => {
    current?.abort();
    current = new AbortController();
    if (account) return open(account, current.signal);
    enter({ phase: 'visitor' });
    // If this fails, the next start tries again.
    wipeDeletedAccounts(services.storage).catch(() => undefined);
  });
  return session;
}
