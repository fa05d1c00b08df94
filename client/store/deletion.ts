import { accountStorage, type KeyValueStore } from '@/lib/device/keyValueStore';
import { isRefusal } from '@/lib/serviceError';

import type { AccountScope } from './accountScope';

const NOTE_PREFIX = 'deleting/';

/**
 * The session wipes the device when it sees the profile go. If the connection drops first, Firebase later signs the
 * device out without saying why, so the device notes beforehand that it asked.
 */
export function createDeletion({ uid, services, signal }: AccountScope): {
  request: () => Promise<void>;
} {
  const { account, auth, storage } = services;
  const note = NOTE_PREFIX + uid;
  return {
    async request() {
      // A full device must not stand in the way.
      await storage.write([[note, '1']]).catch(() => undefined);
      try {
        await account.remove();
      } catch (error) {
        if (isRefusal(error)) await storage.remove([note]);
        throw error;
      }
      if (!signal.aborted) await auth.signOut();
      await wipeAccount(storage, uid);
    },
  };
}

export async function wipeAccount(storage: KeyValueStore, uid: string): Promise<void> {
  const own = accountStorage(storage, uid);
  await own.remove(await own.keys());
  await storage.remove([NOTE_PREFIX + uid]);
}

/** Removes what is left of accounts that this device asked to delete. For when nobody is signed in. */
export async function wipeDeletedAccounts(storage: KeyValueStore): Promise<void> {
  const notes = (await storage.keys()).filter((key) => key.startsWith(NOTE_PREFIX));
  for (const note of notes) await wipeAccount(storage, note.slice(NOTE_PREFIX.length));
}

/** An account that is still there at a later start was not deleted, so signing out must keep its unsynced edits. */
export async function forgetLostDeletion({ uid, services }: AccountScope): Promise<void> {
  const note = NOTE_PREFIX + uid;
  const [asked] = await services.storage.read([note]);
  if (asked && (await services.profiles.byId(uid))) await services.storage.remove([note]);
}
