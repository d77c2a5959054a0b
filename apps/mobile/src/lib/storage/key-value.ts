import type { KeyValue } from '@mandarin/study/store';
import AsyncStorage from '@react-native-async-storage/async-storage';

export const keyValue: KeyValue = {
  get: (key) => AsyncStorage.getItem(key),
  getMany: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, value]) => value ?? null),
  // AsyncStorage throws on an empty list.
  setMany: async (entries) => (entries.length > 0 ? AsyncStorage.multiSet(entries) : undefined),
  removeMany: async (keys) => (keys.length > 0 ? AsyncStorage.multiRemove(keys) : undefined),
  keys: () => AsyncStorage.getAllKeys(),
};
