import { oncePerPack } from '../pack';
import type { TaughtCharacter } from './types';

// Plain lines rather than SQLite: Home needs this list before any database has opened.

export const packCharacters = (characters: readonly TaughtCharacter[]): Uint8Array =>
  new TextEncoder().encode(
    characters
      .map(({ id, traditional, pinyin, level, meaning }) => [id, traditional, pinyin, level, meaning].join('\t'))
      .join('\n'),
  );

/** The taught characters in teaching order: by level, then by frequency. */
export const taughtCharacters = oncePerPack(async (pack): Promise<TaughtCharacter[]> => {
  const lines = new TextDecoder().decode(await pack.bytes('characters')).split('\n');
  return lines.map((line) => {
    const [id, traditional, pinyin, level, meaning] = line.split('\t');
    return { id, simplified: id, traditional, pinyin, meaning, level: Number(level) };
  });
});
