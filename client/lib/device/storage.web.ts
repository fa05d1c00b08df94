import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

import type { KeyValueStore } from './keyValueStore';

// In a browser AsyncStorage is localStorage, whose 5 MB would not hold a full collection.
const database = createStore('sparedex', 'values');

export const deviceStorage: KeyValueStore = {
  keys: () => keys<string>(database),
  read: async (wanted) => (await getMany<string | undefined>(wanted, database)).map((value) => value ?? null),
  write: (pairs) => setMany(pairs, database),
  remove: (unwanted) => delMany(unwanted, database),
};
