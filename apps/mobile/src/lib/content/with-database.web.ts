import type { WithDatabase } from '@mandarin/content/word-lists';
import { openBlob } from './web-sqlite/open-blob';

/** For a SQLite file that the learner brings. It is never stored. */
export const withDatabase: WithDatabase = async (bytes, read) => {
  const database = await openBlob(new Blob([bytes as Uint8Array<ArrayBuffer>]));
  try {
    return await read(database);
  } finally {
    await database.close();
  }
};
