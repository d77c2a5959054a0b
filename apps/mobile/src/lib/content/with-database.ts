import type { WithDatabase } from '@mandarin/content/word-lists';
import { deserializeDatabaseAsync } from 'expo-sqlite';

/** For a SQLite file that the learner brings. It is only ever in memory. */
export const withDatabase: WithDatabase = async (bytes, read) => {
  const database = await deserializeDatabaseAsync(bytes);
  try {
    return await read({ all: (sql, params = []) => database.getAllAsync(sql, [...params]) });
  } finally {
    await database.closeAsync();
  }
};
