import type { Trainer } from '@sparedex/domain/profile/types';
import { object, string } from 'yup';
import { createStore, type StoreApi } from 'zustand';

import { accountStorage, type KeyValueStore } from '@/lib/device/keyValueStore';
import type { Services } from '@/lib/services';
import type { Account } from '@/lib/services/auth';

import type { AccountScope } from './accountScope';
import { wipeAccount, wipeDeletedAccounts } from './deletion';
import { followOwnProfile } from './ownProfile';
import { createSavedStore } from './savedStore';

export type Session =
  | { phase: 'starting' }
  | { phase: 'visitor' }
  | { phase: 'loadingProfile' | 'needsProfile'; account: Account }
  | { phase: 'trainer'; account: Account; trainer: Trainer; scope: AccountScope };

const lastAccountSchema = object({
  account: object({ uid: string().required(), email: string().defined() }).nullable().defined(),
});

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

  function switchAccount(account: Account | null): void {
    const state = session.getState();
    if ('account' in state && state.account.uid === account?.uid) return;
    current?.abort();
    current = new AbortController();
    if (account) return open(account, current.signal);
    enter({ phase: 'visitor' });
    // If this fails, the next start tries again.
    wipeDeletedAccounts(services.storage).catch(() => undefined);
  }

  // Firebase Auth reports a restored user only after a network request, which takes up to 60 seconds to time out
  // on a stalled connection. The last account opens from the device in the meantime.
  const lastAccount = createSavedStore<{ account: Account | null }>(services.storage, {
    name: 'lastAccount',
    version: 1,
    schema: lastAccountSchema,
    initial: { account: null },
  });
  void lastAccount.loaded.then(() => {
    const { account } = lastAccount.getState();
    if (account && session.getState().phase === 'starting') switchAccount(account);
  });

  services.auth.watch((account) => {
    lastAccount.setState({ account });
    switchAccount(account);
  });
  return session;
}
