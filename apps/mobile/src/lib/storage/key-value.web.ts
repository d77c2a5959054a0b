import type { KeyValue } from '@mandarin/study/store';
import { createStore, delMany, get, getMany, keys, setMany } from 'idb-keyval';

// On the web AsyncStorage is localStorage, which holds only 5 MB.
const database = createStore('mandarin-reading-study', 'values');

export const keyValue: KeyValue = {
  get: async (key) => (await get<string>(key, database)) ?? null,
  getMany: async (wanted) => (await getMany<string | undefined>([...wanted], database)).map((value) => value ?? null),
  setMany: (entries) => setMany([...entries], database),
  removeMany: (unwanted) => delMany([...unwanted], database),
  keys: () => keys<string>(database),
};
