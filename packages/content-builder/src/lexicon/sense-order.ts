import type { Entry } from '@mandarin/content/dictionary';
import { addTo } from '../collections';
import { everydayFirst, phrasesOf, stemsOf } from './senses';

const LEAST_SENTENCES = 8;
const MOST_SENTENCES = 300;
/** A sense is in use when it shows in this share of a word's translations, beyond its share in all translations. */
const IN_USE = 0.12;
/** The dictionary's first sense keeps its place unless another is used this many times more. */
const LEAD_TO_OVERTAKE = 2;

/**
 * Moves to the front the senses that translators really use: CC-CEDICT starts 里 with "lining" and 就 with a page
 * of grammar. `translations` are by entry id.
 */
export function orderSensesByUse(entries: readonly Entry[], translations: ReadonlyMap<string, string[]>): void {
  const sentences = new Map(
    [...new Set([...translations.values()].flat())].map((text) => [text, new Set(stemsOf(text))]),
  );
  const background = new Map<string, number>();
  for (const stems of sentences.values()) for (const stem of stems) addTo(background, stem, 1 / sentences.size);

  for (const entry of entries) {
    const sample = (translations.get(entry.id) ?? []).slice(0, MOST_SENTENCES).map((text) => sentences.get(text));
    // A particle is never translated by a word of its own.
    if (sample.length < LEAST_SENTENCES || entry.senses.length < 2 || entry.wordClasses.startsWith('u')) continue;

    const useOf = (phrase: string) => {
      const stems = stemsOf(phrase);
      if (stems.length === 0) return 0;
      const hits = sample.filter((sentence) => stems.every((stem) => sentence?.has(stem))).length;
      return hits / sample.length - 2 * Math.min(...stems.map((stem) => background.get(stem) ?? 0));
    };
    const weighed = entry.senses.map((sense, at) => {
      const use = Math.max(0, ...phrasesOf(sense).map(useOf));
      return { sense, weight: at === 0 ? use * LEAD_TO_OVERTAKE + IN_USE / 2 : use >= IN_USE ? use : 0 };
    });
    entry.senses = everydayFirst(weighed.sort((a, b) => b.weight - a.weight).map(({ sense }) => sense));
  }
}
