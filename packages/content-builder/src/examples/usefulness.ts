import type { Entry } from '@mandarin/content/dictionary';
import type { SentenceOrigin } from '@mandarin/content/sentences';
import { hanGlyphs, type Token } from '@mandarin/content/text';
import { sum } from '../collections';
import type { WeighedSentence } from './collect';

// Each cost is in characters of extra length that a learner would rather read instead.

const CORPUS_COST: Partial<Record<SentenceOrigin, number>> = {
  'tatoeba-manythings': 0,
  'tatoeba-challenge': 1,
  'tatoeba-2025': 2,
  written: 2,
  xcopa: 3,
  xstorycloze: 4,
  jec: 5,
  // It quotes the classics and other Chinese languages too.
  'wiktionary-examples': 8,
  covost: 14,
};
const OTHER_CORPUS_COST = 5;
/** Shorter than this says too little to show how a word is used. */
const BEST_LENGTH = 7;
const NAME_COST = 3;
const FOREIGN_TEXT_COST = 4;
const UNLISTED_WORD_COST = 1.5;
/** For each word that the annotator expects to have got wrong, and besides when that word is the one to be shown. */
const [MISREADING_COST, WRONG_SUBJECT_COST] = [10, 30];
const GRIM_COST = 10;
/** Allowed, but no first example of a word that needn't be about it. */
const GRIM = /死|杀|尸|枪|恨|蠢|笨|傻|胖|丑|闭嘴|滚/;

/** How much less useful a sentence is than a short, plain one made of listed words. */
export function sentenceCost(sentence: WeighedSentence, entries: ReadonlyMap<string, Entry>): number {
  const length = hanGlyphs(sentence.id).length;
  const tokenCost = ({ simplified, pinyin, entryId }: Token) => {
    if (!pinyin) return /[A-Za-z\d]/.test(simplified) ? FOREIGN_TEXT_COST : 0;
    if (entryId && entries.get(entryId)?.hskLevel) return 0;
    return /^[A-Z]/.test(pinyin) ? NAME_COST : UNLISTED_WORD_COST;
  };
  return (
    (length < BEST_LENGTH ? 1.5 * (BEST_LENGTH - length) : length - BEST_LENGTH) +
    sum(sentence.tokens.map(tokenCost)) +
    MISREADING_COST * sum(sentence.sureness.map((sureness) => 1 - sureness)) +
    (CORPUS_COST[sentence.corpus] ?? OTHER_CORPUS_COST) +
    (GRIM.test(sentence.id) ? GRIM_COST : 0)
  );
}

/** What it costs that the word may not be in the sentence at all, as 你好 isn't in 我给你好东西. */
export const doubtCost = (sureness: number): number => WRONG_SUBJECT_COST * (1 - sureness);

/** What it costs to meet a character inside this word, rather than alone or in a listed word. */
export function hostCost({ simplified, pinyin, entryId }: Token, entries: ReadonlyMap<string, Entry>): number {
  const entry = entryId ? entries.get(entryId) : undefined;
  if (entry?.hskLevel) return simplified.length === 1 ? 0 : 2;
  // A character that only spells a name teaches nothing of its meaning.
  return /^[A-Z]/.test(pinyin ?? '') ? 25 : 5;
}

export interface ExampleCandidate {
  rank: number;
  cost: number;
  /** The word that holds the subject, with its neighbours. */
  setting: string;
  host: string;
  translation: string;
}

const SAME_SETTING_COST = 4;
const SAME_HOST_COST = 1;
const SAME_TRANSLATION_COST = 30;
const MOST_REPEATS_PAID = 3;

const cheapestFirst = (a: ExampleCandidate, b: ExampleCandidate) => a.cost - b.cost || a.rank - b.rank;

/** Notes one more sighting, and tells how many earlier ones it pays for. */
function countRepeat(seen: Map<string, number>, text: string): number {
  const times = seen.get(text) ?? 0;
  seen.set(text, times + 1);
  return Math.min(times, MOST_REPEATS_PAID);
}

/** The cheapest first, each paying for the earlier ones that it repeats, so that the first few differ. */
export function inVariedOrder(candidates: readonly ExampleCandidate[]): ExampleCandidate[] {
  const [settings, hosts, translations] = [
    new Map<string, number>(),
    new Map<string, number>(),
    new Map<string, number>(),
  ];
  return candidates
    .toSorted(cheapestFirst)
    .map((candidate) => ({
      ...candidate,
      cost:
        candidate.cost +
        SAME_SETTING_COST * countRepeat(settings, candidate.setting) +
        SAME_HOST_COST * countRepeat(hosts, candidate.host) +
        SAME_TRANSLATION_COST * countRepeat(translations, candidate.translation),
    }))
    .sort(cheapestFirst);
}
