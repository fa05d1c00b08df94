import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from './keyValueStore';

// AsyncStorage refuses an empty list of things to change.
export const deviceStorage: KeyValueStore = {
  keys: async () => [...(await AsyncStorage.getAllKeys())],
  read: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, value]) => value),
  write: async (pairs) => (pairs.length > 0 ? AsyncStorage.multiSet(pairs) : undefined),
  remove: async (keys) => (keys.length > 0 ? AsyncStorage.multiRemove(keys) : undefined),
};
