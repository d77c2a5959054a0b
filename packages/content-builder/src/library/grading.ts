import type { Entry } from '@mandarin/content/dictionary';
import {
  gradedWords,
  meetsRule,
  STARTER_RULE,
  tierOf,
  type HskRow,
  type StoredPassage,
  type HskWordList,
} from '@mandarin/content/passages';
import { CorpusError } from '../corpora/corpus-error';
import type { WrittenDraft } from '../passages/written';

export const listedRows = (entries: readonly Entry[]): HskRow[] =>
  entries.flatMap(({ simplified, pinyin, hskLevel, wordClasses }) =>
    hskLevel === null ? [] : [[simplified, pinyin, hskLevel, wordClasses] as const],
  );

/** How a passage's words belie what it declares, or null when they bear it out. */
export function gradeFault(
  { tokens, titleTokens, tier, isStarter }: Omit<StoredPassage, 'fixedMeanings'>,
  list: HskWordList,
): string | null {
  const words = gradedWords(tokens, titleTokens, list);
  if (tierOf(words) !== tier) return `its words make it tier ${tierOf(words)}, not tier ${tier}`;
  return isStarter && !meetsRule(words, STARTER_RULE) ? `a starter needs ${STARTER_RULE.percent}% HSK 1 words` : null;
}

/** Stops at the first written passage that breaks its rule. `passages` are those of the drafts, in their order. */
export function checkGrades(
  drafts: readonly WrittenDraft[],
  passages: readonly StoredPassage[],
  list: HskWordList,
): void {
  drafts.forEach(({ file, line }, at) => {
    const fault = gradeFault(passages[at], list);
    if (fault) throw new CorpusError(file, line, fault);
  });
}
