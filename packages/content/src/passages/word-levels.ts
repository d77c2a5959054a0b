import { isName } from '../senses';
import { hanGlyphs, type Token } from '../text';

export interface ListedWord {
  /** 1 to 6, or 7 for the band 7-9. */
  level: number;
  /** As in `Entry.wordClasses`. */
  wordClasses: string;
}

/** The HSK words by simplified spelling, in their easiest reading, and by `readingKey`. */
export type HskWordList = ReadonlyMap<string, ListedWord>;

type Word = Pick<Token, 'simplified' | 'pinyin'>;
export type HskRow = readonly [simplified: string, pinyin: string, level: number, wordClasses: string];

/** The level of a word that is on no list. */
export const UNLISTED = 8;

const readingKey = ({ simplified, pinyin }: Word) => `${simplified} ${pinyin?.toLowerCase()}`;

export function wordListOf(rows: readonly HskRow[]): HskWordList {
  const list = new Map<string, ListedWord>();
  for (const [simplified, pinyin, level, wordClasses] of rows) {
    const word = { level, wordClasses };
    for (const key of [simplified, readingKey({ simplified, pinyin })]) {
      if (level < (list.get(key)?.level ?? UNLISTED)) list.set(key, word);
    }
  }
  return list;
}

const NUMERAL = '[〇零一二两三四五六七八九十百千万亿几]';
const NUMBER = new RegExp(`^(?:第|百分之)?${NUMERAL}+(?:(?:点|分之)${NUMERAL}+)?多?$`);
const setOf = (words: string) => new Set(words.split(' '));
const POINTERS = setOf('这 那 哪 每 各 半 多 上 下 前 后');
const MODIFIERS = setOf('不 没 很 太 最 更 都 也 还 就 真 才 只 又 再 别 想 要 好 大 小 男 女 新');
const COMPLEMENTS = setOf('到 完 见 好 懂 会 错 上 下 来 去 进 出 回 起 在 给 成 住 开 走 过 着 了 得 掉 满');
const ENDINGS = setOf('们 的 里 上 下 中 前 后 边 外 内 时');

/** Whether two listed words, side by side, mean no more than they say. 中子 (neutron) is not 中 and 子. */
function isPlainPair(first: string, second: string, list: HskWordList): boolean {
  const [firstClasses, secondClasses] = [first, second].map((part) => list.get(part)?.wordClasses ?? '');
  return (
    first === second ||
    first.length + second.length > 2 ||
    MODIFIERS.has(first) ||
    ENDINGS.has(second) ||
    ((POINTERS.has(first) || NUMBER.test(first)) && /[qn]/.test(secondClasses)) ||
    (firstClasses.includes('v') && (COMPLEMENTS.has(second) || secondClasses.startsWith('n')))
  );
}

const levelOfParts = (parts: readonly string[], list: HskWordList) =>
  Math.max(...parts.map((part) => (NUMBER.test(part) ? 1 : (list.get(part)?.level ?? UNLISTED))));

/** The easiest way to read an unlisted word as the plain sum of listed ones: 这个, 看到, 中国人, 听不懂, 高高兴兴. */
function plainParts(word: string, list: HskWordList): string[] | undefined {
  const splits = Array.from({ length: word.length - 1 }, (_, at) => [word.slice(0, at + 1), word.slice(at + 1)]);
  return [
    ...splits.filter(([first, second]) => isPlainPair(first, second, list)),
    ...(/^.[不得一了].$/.test(word) ? [[...word]] : []),
    ...(/.儿$/.test(word) ? [[word.slice(0, -1)]] : []),
    ...(/^(.)\1(.)\2$/.test(word) ? [[word.slice(1, 3)]] : []),
  ]
    .filter((parts) => levelOfParts(parts, list) < UNLISTED)
    .sort((a, b) => levelOfParts(a, list) - levelOfParts(b, list))
    .at(0);
}

export interface RunningWord {
  simplified: string;
  level: number;
  /** The listed words of which it is the plain sum, without numbers. Otherwise only itself. */
  parts: string[];
}

/** A token with its level. Null for punctuation, letters, a number and a name, which take no learning. */
export function runningWord(token: Token, list: HskWordList): RunningWord | null {
  const { simplified } = token;
  if (token.name || hanGlyphs(simplified).length === 0 || NUMBER.test(simplified)) return null;
  const listed = list.get(readingKey(token));
  if (listed) return { simplified, level: listed.level, parts: [simplified] };
  if (isName(token)) return null;
  // The lists have 不是 only as bùshi, a fault, so its parts go before another reading.
  const parts = plainParts(simplified, list) ?? [simplified];
  return { simplified, level: levelOfParts(parts, list), parts: parts.filter((part) => !NUMBER.test(part)) };
}
