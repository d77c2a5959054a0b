import { entriesByRank, type Dictionary } from '../dictionary';
import { ranksSpelled } from './by-characters';
import type { Found } from './found';
import { parsePinyin } from './query';
import { readingKey } from './reading-key';

/** A word as a word list gives it, with its pinyin or English beside it: "好 hǎo", "银行 (bank)". */
const GLOSSED = /^(?:(\p{Script=Han}+) ?[ ([:=-](\P{Script=Han}+)|(\P{Script=Han}+) (\p{Script=Han}+))$/u;

/** The word in a text that also glosses it, in the reading that it gives. */
export async function glossedWord(dictionary: Dictionary, text: string) {
  const [, first, glossAfter, glossBefore, last] = GLOSSED.exec(text) ?? [];
  const [word, gloss] = [first ?? last, glossAfter ?? glossBefore];
  if (!word || !/\p{L}/u.test(gloss)) return null;
  const entries = [...(await entriesByRank(dictionary, await ranksSpelled(dictionary, word)))];
  const letters = parsePinyin(gloss)?.letters;
  const readSo = entries.filter(([, { pinyin }]) => readingKey(pinyin).letters === letters);
  const ranks = [...new Set([...readSo, ...entries].map(([rank]) => rank))];
  const found: Found = { kind: 'characters', ranks, exactCount: ranks.length };
  return ranks.length ? { found, isItsPinyin: readSo.length > 0 } : null;
}
