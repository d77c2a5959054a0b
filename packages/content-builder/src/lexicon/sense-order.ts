import type { Entry } from '@mandarin/content/dictionary';
import { addTo, groupBy, maxBy } from '../collections';
import { isSingleGlyph } from '../entries/draft';
import { everydayFirst, phrasesOf, stemsOf } from '../entries/senses';

const LEAST_SENTENCES = 6;
const MOST_SENTENCES = 300;
/** A sense is in use when it shows in this share of a word's translations, beyond its share in all translations. */
const IN_USE = 0.12;
/** The dictionary's first sense keeps its place unless another is used this many times more. */
const LEAD_TO_OVERTAKE = 2;
/** The same for the first of two entries with one spelling, which takes more to overturn. */
const RIVAL_IN_USE = 0.4;

/** For a word with enough sentences, tells the share of their translations that show a sense. */
type SenseMeter = (entry: Entry) => ((sense: string) => number) | null;

/** `translations` are by entry id. */
export function senseMeter(translations: ReadonlyMap<string, string[]>): SenseMeter {
  const sentences = new Map(
    [...new Set([...translations.values()].flat())].map((text) => [text, new Set(stemsOf(text))]),
  );
  const background = new Map<string, number>();
  for (const stems of sentences.values()) for (const stem of stems) addTo(background, stem, 1 / sentences.size);

  return (entry) => {
    const sample = (translations.get(entry.id) ?? []).slice(0, MOST_SENTENCES).map((text) => sentences.get(text));
    if (sample.length < LEAST_SENTENCES) return null;
    const useOf = (phrase: string) => {
      const stems = stemsOf(phrase);
      if (stems.length === 0) return 0;
      const hits = sample.filter((sentence) => stems.every((stem) => sentence?.has(stem))).length;
      return hits / sample.length - 2 * Math.min(...stems.map((stem) => background.get(stem) ?? 0));
    };
    return (sense) => Math.max(0, ...phrasesOf(sense).map((phrase) => useOf(phrase.split(', ')[0])));
  };
}

/** Moves to the front the senses that translators really use: CC-CEDICT starts 楼 with "storied building". */
export function orderSensesByUse(entries: readonly Entry[], meter: SenseMeter): void {
  for (const entry of entries) {
    // A particle is never translated by a word of its own.
    const useOf = entry.senses.length > 1 && !entry.wordClasses.startsWith('u') && meter(entry);
    if (!useOf) continue;
    const weighed = entry.senses.map((sense, at) => {
      const use = useOf(sense);
      return { sense, weight: at === 0 ? use * LEAD_TO_OVERTAKE + IN_USE / 2 : use >= IN_USE ? use : 0 };
    });
    entry.senses = everydayFirst(weighed.sort((a, b) => b.weight - a.weight).map(({ sense }) => sense));
  }
}

/** Where translators mean another entry of the same spelling (火星 is Mars, not a spark), that one takes the frequency. */
export function preferTranslatedEntries(entries: readonly Entry[], meter: SenseMeter): void {
  const words = entries.filter((entry) => !isSingleGlyph(entry));
  for (const rivals of groupBy(words, (entry) => entry.simplified).values()) {
    const leader = rivals.length > 1 && maxBy(rivals, (entry) => entry.frequency);
    const useOf = leader && leader.hskLevel === null && meter(leader);
    if (!leader || !useOf) continue;
    const bestUse = (entry: Entry) => Math.max(...entry.senses.map(useOf));
    const meant = maxBy(rivals, bestUse);
    if (meant && bestUse(meant) >= RIVAL_IN_USE && bestUse(leader) < IN_USE) {
      [leader.frequency, meant.frequency] = [meant.frequency, leader.frequency];
    }
  }
}
