import type { Entry } from '@mandarin/content/dictionary';
import { recordingKey } from '@mandarin/content/speech';
import { groupBy } from '../collections';
import type { Clips } from './encode-clips';

type Word = Pick<Entry, 'simplified' | 'pinyin' | 'otherPinyin'>;

/** The syllables of a dictionary, and those that sandhi and the neutral tone after a third tone make of them. */
export function syllablesInUse(words: readonly Word[]): Set<string> {
  const listed = new Set(words.flatMap(({ pinyin }) => pinyin.toLowerCase().split(' ')));
  const changed = [...listed].map((syllable) => syllable.replace(/3$/, '2').replace(/5$/, '6'));
  return new Set([...listed, ...changed, 'yi2', 'yi4', 'bu2'].sort());
}

/** Renames clips from their spelling to their sound. Nothing says which reading of 长 was recorded, so it is dropped. */
export function keyedBySound(bySpelling: Clips, words: readonly Word[]): Clips {
  const recorded = words.filter(({ simplified }) => bySpelling.has(simplified));
  const clips: Clips = new Map();
  for (const [simplified, entries] of groupBy(recorded, (word) => word.simplified)) {
    const readings = entries.flatMap(({ pinyin, otherPinyin }) => [pinyin, ...otherPinyin]);
    const [key, another] = new Set(readings.map((pinyin) => recordingKey({ simplified, pinyin })));
    const clip = bySpelling.get(simplified);
    // A particle that is read out alone gets a full tone.
    const isParticle = /^\S+5$/.test(key);
    if (clip && !another && !isParticle && !clips.has(key)) clips.set(key, clip);
  }
  return clips;
}
