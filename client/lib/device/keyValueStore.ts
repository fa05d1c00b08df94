/** Text that stays on the device. A full or broken store rejects. */
export interface KeyValueStore {
  keys(): Promise<string[]>;
  /** One value for each key, null where there is none. */
  read(keys: string[]): Promise<(string | null)[]>;
  /** All or nothing on Android and in a browser. iOS writes each value whole, one after another. */
  write(pairs: [key: string, value: string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

/** The part of a store that belongs to one account. */
export function accountStorage(store: KeyValueStore, uid: string): KeyValueStore {
  const prefix = `account/${uid}/`;
  const inAccount = (key: string): string => prefix + key;
  return {
    keys: async () =>
      (await store.keys()).filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length)),
    read: (keys) => store.read(keys.map(inAccount)),
    write: (pairs) => store.write(pairs.map(([key, value]) => [inAccount(key), value])),
    remove: (keys) => store.remove(keys.map(inAccount)),
  };
}
