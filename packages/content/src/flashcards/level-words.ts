import { oncePerPack, type ContentPack } from '../pack';

export const LEVEL_WORDS_PART = 'level-words';
/** A line for each line of the list. Apart from it, since Home needs the list at launch and only a quiz needs these. */
export const LEVEL_MEANINGS_PART = 'level-meanings';

export interface LevelWord {
  /** Its subject's. */
  id: string;
  /** 1 to 9. */
  level: number;
}

export const packLines = (lines: readonly string[]): Uint8Array => new TextEncoder().encode(lines.join('\n'));

export const levelWordLine = ({ id, level }: LevelWord): string => `${level}${id}`;

const linesOf = async (pack: ContentPack, part: string) => new TextDecoder().decode(await pack.bytes(part)).split('\n');

/** The words of the HSK lists in teaching order: by level, then by frequency. */
export const levelWords = oncePerPack(async (pack): Promise<LevelWord[]> =>
  (await linesOf(pack, LEVEL_WORDS_PART)).map((line) => ({ id: line.slice(1), level: Number(line[0]) })),
);

/** The meaning of each of `levelWords`, in their order. */
export const levelMeanings = (pack: ContentPack): Promise<string[]> => linesOf(pack, LEVEL_MEANINGS_PART);
