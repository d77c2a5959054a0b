import type { Dictionary } from '../dictionary';
import { numberedPinyin } from '../pinyin';
import { byEnglish } from './by-english';
import { byPinyin } from './by-pinyin';
import { englishPhrase } from './english-words';
import type { Found } from './found';
import { parsePinyin } from './query';

const MOST_WORDS = 4;
/** Of each half's results. */
const COMPARED_ROWS = 60;

async function wordsThatFit(dictionary: Dictionary, sound: string[], meaning: string[]): Promise<Found | null> {
  const [pinyin, english] = [parsePinyin(sound.join(' ')), englishPhrase(meaning.join(' '))];
  if (!pinyin || !english.words.length || !numberedPinyin(pinyin.letters)) return null;
  const read = await byPinyin(dictionary, pinyin, COMPARED_ROWS);
  const spelled = new Set(read.ranks.slice(0, COMPARED_ROWS));
  if (!read.exactCount) return null;
  const { found } = await byEnglish(dictionary, english, COMPARED_ROWS);
  const ranks = found.ranks.slice(0, found.exactCount).filter((rank) => spelled.has(rank));
  return ranks.length ? { kind: 'pinyin', ranks, exactCount: ranks.length, highlight: found.highlight } : null;
}

/** A sound with a meaning before or after it, which picks one of its homophones: "ma horse", "ten shi". */
export async function byPinyinAndEnglish(dictionary: Dictionary, text: string): Promise<Found | null> {
  const words = text.split(' ');
  for (let cut = 1; cut < words.length && words.length <= MOST_WORDS; cut++) {
    const [first, second] = [words.slice(0, cut), words.slice(cut)];
    const found = (await wordsThatFit(dictionary, first, second)) ?? (await wordsThatFit(dictionary, second, first));
    if (found) return found;
  }
  return null;
}
