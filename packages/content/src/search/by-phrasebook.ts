import { unpackRanks, type Dictionary } from '../dictionary';
import type { Found } from './found';
import type { LatinQuery } from './query';

/** The words of an everyday sentence, by its English or by its pinyin: "duoshaoqian" is 多少 and 钱, not 前. */
export function byPhrasebook(dictionary: Dictionary, { english, pinyin }: LatinQuery): Found | null {
  const translated = english && dictionary.phrasesByEnglish.get(english.words.join(' '));
  const ranks = unpackRanks(translated ?? dictionary.phrasesByPinyin.get(pinyin?.letters ?? '') ?? '');
  if (!ranks.length) return null;
  return { kind: translated ? 'english-sentence' : 'pinyin-sentence', ranks, exactCount: ranks.length };
}
