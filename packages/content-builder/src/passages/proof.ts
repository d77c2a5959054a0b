import {
  gradedWords,
  percentWithin,
  STARTER_RULE,
  TIER_RULES,
  UNLISTED,
  type Passage,
  type HskWordList,
} from '@mandarin/content/passages';
import { charactersOf, wordingsOf, type GlossedToken } from '@mandarin/content/senses';
import type { Sentence } from '@mandarin/content/sentences';
import { exampleHash } from '../sentences/dropped-examples';

/** `word(traditional) pinyin [meaning]`, with the first two wordings of the meaning. */
function printToken(token: GlossedToken): string {
  const { simplified, traditional, pinyin, meaning } = token;
  if (!pinyin) return simplified;
  const form = traditional === simplified ? '' : `(${traditional})`;
  const reading = charactersOf(token)
    .map((character) => character.pinyin)
    .join('');
  return ` ${simplified}${form} ${reading} [${wordingsOf(meaning ?? '')
    .slice(0, 2)
    .join('; ')}]`;
}

/** A passage as its taps show it, a sentence on each line, for a reader to check. */
export const printPassage = ({ id, titleTokens, tokens }: Passage): string =>
  [
    `@ ${id}`,
    titleTokens.map(printToken).join(''),
    tokens
      .map(printToken)
      .join('')
      .replace(/[。！？]”?/g, '$&\n'),
  ].join('\n');

/** The share of a passage's words within its tier, and the words above that with their levels. */
export function printGrade({ id, tier, isStarter, tokens, titleTokens }: Passage, list: HskWordList): string {
  const words = gradedWords(tokens, titleTokens, list);
  const { topLevel } = isStarter ? STARTER_RULE : TIER_RULES[Math.min(tier, TIER_RULES.length) - 1];
  const above = words
    .filter(({ level }) => level > topLevel)
    .map(({ simplified, level }) => `${simplified}${level === UNLISTED ? '?' : level}`);
  const share = `${percentWithin(words, topLevel).toFixed(1)}% of ${words.length} words within HSK ${topLevel}`;
  return `${id}: ${share}; above: ${above.join(' ')}`;
}

/** An example with its hash, as its taps show it. */
export const printExample = ({ id, translation }: Sentence, tokens: readonly GlossedToken[]): string =>
  `${exampleHash(id)}${tokens.map(printToken).join('')} ${translation}`;
