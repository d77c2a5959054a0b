import { expect, test } from 'vitest';
import { readBackup, writeBackup } from '../backup';
import { memoryKeyValue, openStudyStore } from '../store';
import type { OwnText } from './own-text';
import { textShelf } from './shelf';

const TEXT: OwnText = {
  type: 'ownText',
  id: 'own-1',
  title: '新闻',
  tier: 3,
  characterCount: 160_000,
  addedAt: 5,
  updatedAt: 5,
  body: '好好好好好},\n{"'.repeat(32_000),
};
const fileOf = (text: string) => ({ bytes: text.length, text: async () => text });

test('texts travel in an export apart from its records, and a damaged one refuses the file', async () => {
  const texts = [TEXT, { ...TEXT, id: 'own-2' }];
  let found: OwnText[] = [];
  expect(await readBackup(fileOf(await writeBackup([], 0, texts)), (read) => (found = read))).toEqual([]);
  expect(found).toEqual(texts);
  await expect(readBackup(fileOf(await writeBackup([], 0, [{ ...TEXT, body: '' }])))).rejects.toThrow('damaged');
});

test('a later name outlives an import, the records never hold a text, and a reset removes it', async () => {
  const storage = memoryKeyValue();
  const [store, shelf] = [await openStudyStore(storage), textShelf(storage)];
  expect(await shelf.add([TEXT])).toBe(1);
  await shelf.rename(TEXT.id, 'News', 0);
  expect(await shelf.add([TEXT])).toBe(0);
  expect(await shelf.readAll()).toEqual([{ ...TEXT, title: 'News', updatedAt: 6 }]);
  await store.markAllUnsent();
  expect(await store.unsent(10)).toEqual([]);
  await store.reset();
  expect(await shelf.list()).toEqual([]);
});
