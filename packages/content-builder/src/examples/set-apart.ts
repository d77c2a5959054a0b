import type { Entry } from '@mandarin/content/dictionary';
import { textOf } from '@mandarin/content/phrases';
import type { Token } from '@mandarin/content/text';
import { tokenOf } from '@mandarin/content/usage';

/**
 * Makes a word a token of its own in a sentence that was written to show it, where the annotator took it into a longer
 * word (口腔 in 口腔医院) or cut it up (完了). Only the tokens that overlap it are read again.
 */
export function withWordSetApart(tokens: Token[], word: Entry | undefined, read: (text: string) => Token[]): Token[] {
  const text = textOf(tokens);
  const start = word ? text.indexOf(word.simplified) : -1;
  if (!word || start < 0 || tokens.some(({ simplified }) => simplified === word.simplified)) return tokens;
  const end = start + word.simplified.length;
  const before = tokens.filter((_, at) => textOf(tokens.slice(0, at + 1)).length <= start);
  const after = tokens.filter((_, at) => textOf(tokens.slice(0, at)).length >= end);
  const [head, tail] = [text.slice(textOf(before).length, start), text.slice(end, text.length - textOf(after).length)];
  return [...before, ...(head ? read(head) : []), tokenOf(word), ...(tail ? read(tail) : []), ...after];
}
