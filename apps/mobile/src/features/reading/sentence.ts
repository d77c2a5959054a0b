import type { Spelling, Token } from '@mandarin/content/text';
import { SENTENCE_MAX_LENGTH } from '@mandarin/study/records';

/** Each piece keeps the marks that close it. A clause stands in for a sentence that is too long for a card. */
const PIECES = [/[^。！？!?\n]+[。！？!?]*[”’」』）]*/gu, /[^。！？!?；：，\n]+[。！？!?]*[”’」』）]*/gu];

/** The sentence that holds the token at `index`, in both scripts. */
export function sentenceAround(tokens: readonly Token[], index: number): Spelling | undefined {
  function inScript(script: keyof Spelling): string | undefined {
    const words = tokens.map((token) => token[script]);
    const at = words.slice(0, index).join('').length;
    return PIECES.map((piece) =>
      [...words.join('').matchAll(piece)].findLast((match) => match.index <= at)?.[0].trim(),
    ).find((text) => text && [...text].length <= SENTENCE_MAX_LENGTH);
  }
  const [simplified, traditional] = [inScript('simplified'), inScript('traditional')];
  return simplified && traditional ? { simplified, traditional } : undefined;
}
