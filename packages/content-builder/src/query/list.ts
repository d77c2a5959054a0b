import { readFile, stat } from 'node:fs/promises';
import type { ContentPack } from '@mandarin/content/pack';
import { readWordList, type WithDatabase } from '@mandarin/content/word-lists';
import { z } from 'zod';
import { readDatabase } from '../sqlite';

export const withDatabase: WithDatabase = async (bytes, read) => read(await readDatabase(bytes));

export async function answerList(pack: ContentPack, value: unknown): Promise<object> {
  const path = z.string().parse(value);
  const file = { bytes: (await stat(path)).size, data: () => readFile(path) };
  const { words, unread } = await readWordList(pack, file, { withDatabase });
  return {
    words: words.map(({ simplified }) => simplified),
    subjects: words.map(({ subjectId }) => subjectId),
    unread,
  };
}
