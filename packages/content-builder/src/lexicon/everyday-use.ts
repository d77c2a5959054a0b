import type { Entry } from '@mandarin/content/dictionary';
import { isEverydayCorpus } from '@mandarin/content/sentences';
import { createAnnotator } from '../text/annotator';
import { trainModel } from '../annotator-training/train';
import { uniqueBy } from '../collections';
import type { CorpusPair } from '../sentences/pairs-step';
import { leastFrequency } from './frequency';

const EVERYDAY_SHARE = 0.5;
/** Taken off each count, since one sighting in a small corpus overstates a rare word. */
const DISCOUNT = 0.75;
/** The same few names fill these corpora (汤姆 is in one sentence in twenty). */
const MOST_NAME_GAIN = 3;

interface EverydayUse {
  /** By entry id, the translations of the sentences that use it, once for each use. */
  translations: Map<string, string[]>;
  wordCount: number;
}

/** Counts words in conversation and daily life, which make up for jieba's newspapers. */
export function observeEverydayUse(entries: readonly Entry[], pairs: readonly CorpusPair[]): EverydayUse {
  if (pairs.length === 0) return { translations: new Map(), wordCount: 0 };
  // The full model is trained on these frequencies, so the counting is done by one that has seen no corpus.
  const annotate = createAnnotator(entries, trainModel(entries, new Map()));
  const use: EverydayUse = { translations: new Map(), wordCount: 0 };
  const sentences = uniqueBy(
    pairs.filter(({ corpus }) => isEverydayCorpus(corpus)),
    ({ chinese }) => chinese,
  ).map((pair) => ({ ...pair, tokens: annotate(pair.chinese) }));

  const simplifiedText = ({ tokens }: (typeof sentences)[number]) => tokens.map((token) => token.simplified).join('');
  for (const sentence of uniqueBy(sentences, simplifiedText)) {
    for (const { entryId } of sentence.tokens) {
      if (!entryId) continue;
      use.wordCount++;
      const translations = use.translations.get(entryId);
      if (translations) translations.push(sentence.english);
      else use.translations.set(entryId, [sentence.english]);
    }
  }
  return use;
}

/** Makes each frequency the mean of the written one and the everyday one. */
export function blendFrequencies(entries: readonly Entry[], { translations, wordCount }: EverydayUse): void {
  if (wordCount === 0) return;
  for (const entry of entries) {
    const count = Math.max(0, (translations.get(entry.id)?.length ?? 0) - DISCOUNT);
    const seen = (count / wordCount) * 1e9;
    const isCapped = entry.wordClasses === 'N' && entry.hskLevel === null;
    const everyday = isCapped ? Math.min(seen, MOST_NAME_GAIN * entry.frequency + 2000) : seen;
    const blended = Math.ceil(EVERYDAY_SHARE * everyday + (1 - EVERYDAY_SHARE) * entry.frequency);
    entry.frequency = Math.max(blended, leastFrequency(entry));
  }
}
