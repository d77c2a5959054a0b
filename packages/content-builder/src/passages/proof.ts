import type { Passage } from '@mandarin/content/passages';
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

/** An example with its hash, as its taps show it. */
export const printExample = ({ id, translation }: Sentence, tokens: readonly GlossedToken[]): string =>
  `${exampleHash(id)}${tokens.map(printToken).join('')} ${translation}`;
