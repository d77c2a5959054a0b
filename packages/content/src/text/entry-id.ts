import type { Spelling } from './types';

/** An entry's id outlives a rebuild, so routes and records may hold it. */
export const entryId = (word: Spelling & { pinyin: string }): string =>
  `${word.simplified}|${word.traditional}|${word.pinyin}`;

export function parseEntryId(id: string): (Spelling & { pinyin: string }) | null {
  const [simplified, traditional, pinyin, extra] = id.split('|');
  return pinyin && extra === undefined ? { simplified, traditional, pinyin } : null;
}
