import type { Schema } from 'yup';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStore } from '@/lib/device/keyValueStore';

interface SavedFormat<State> {
  name: string;
  version: number;
  schema: Pick<Schema, 'isValidSync'>;
  initial: State;
}

export interface SavedStore<State> extends StoreApi<State> {
  /** Settles once what was saved has been read, or found missing or damaged. */
  loaded: Promise<void>;
}

/**
 * A store of plain data that the device remembers. It suits what can be fetched or chosen again, such as a cache or a
 * filter: damaged data gives way to the initial state, and a failed write costs only the memory of it.
 */
export function createSavedStore<State extends object>(
  storage: KeyValueStore,
  { name, version, schema, initial }: SavedFormat<State>,
): SavedStore<State> {
  let settle: () => void;
  const loaded = new Promise<void>((resolve) => (settle = resolve));
  const store = createStore<State>()(
    persist(() => initial, {
      name,
      version,
      storage: createJSONStorage(() => ({
        getItem: async (key) => (await storage.read([key]))[0] ?? null,
        setItem: (key, value) => storage.write([[key, value]]).catch(() => undefined),
        removeItem: (key) => storage.remove([key]),
      })),
      // What was set while the read was under way is newer than what it brings.
      merge: (saved, current) =>
        current === initial && saved !== undefined && schema.isValidSync(saved, { strict: true })
          ? (saved as State)
          : current,
      onRehydrateStorage: () => () => settle(),
    }),
  );
  return { ...store, loaded };
}
