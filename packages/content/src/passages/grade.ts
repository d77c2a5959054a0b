import type { Token } from '../text';
import type { Tier } from './passage';
import { runningWord, type RunningWord, type HskWordList } from './word-levels';

/** That `percent` of the running words are taught by `topLevel`. */
export interface WordRule {
  topLevel: number;
  percent: number;
}

/** A text's tier is the first whose rule it meets. The rest are tier 5. */
export const TIER_RULES = [
  { tier: 1, topLevel: 2, percent: 85 },
  { tier: 2, topLevel: 3, percent: 85 },
  { tier: 3, topLevel: 4, percent: 85 },
  { tier: 4, topLevel: 6, percent: 80 },
] as const;

/** For the passages of tier 1 that are meant for true beginners. */
export const STARTER_RULE: WordRule = { topLevel: 1, percent: 95 };

/** The tier that suits a learner at this HSK level. */
export const tierForLevel = (level: number): Tier => TIER_RULES.find(({ topLevel }) => level <= topLevel)?.tier ?? 5;

/** The words that a text is graded by, with repeats. Those of its title are what it teaches, so they don't count. */
export function gradedWords(tokens: readonly Token[], title: readonly Token[], list: HskWordList): RunningWord[] {
  const inTitle = new Set(title.map(({ simplified }) => simplified));
  return tokens.flatMap((token) => (inTitle.has(token.simplified) ? null : runningWord(token, list)) ?? []);
}

export const percentWithin = (words: readonly RunningWord[], topLevel: number): number =>
  words.length === 0 ? 100 : (100 * words.filter(({ level }) => level <= topLevel).length) / words.length;

export const meetsRule = (words: readonly RunningWord[], { topLevel, percent }: WordRule): boolean =>
  percentWithin(words, topLevel) >= percent;

export const tierOf = (words: readonly RunningWord[]): Tier =>
  TIER_RULES.find((rule) => meetsRule(words, rule))?.tier ?? 5;
