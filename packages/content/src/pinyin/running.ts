import type { Token } from '../text';
import { markedPinyin } from './display';

const LATIN_PUNCTUATION: Readonly<Record<string, string>> = {
  '。': '.',
  '、': ',',
  '「': '“',
  '」': '”',
  '『': '‘',
  '』': '’',
  '《': '“',
  '》': '”',
};

/** The pinyin of annotated text as it is printed: words apart, Latin punctuation, and each sentence capitalised. */
export const runningPinyin = (tokens: readonly Token[]): string =>
  tokens
    .map(({ simplified, pinyin }) =>
      pinyin
        ? markedPinyin(pinyin)
        : simplified.replace(/[^…]/gu, (mark) => LATIN_PUNCTUATION[mark] ?? mark.normalize('NFKC')),
    )
    .join(' ')
    .replace(/([,.!?:;])([“‘(])/g, '$1 $2')
    .replace(/\s+(?=[,.!?:;”)…]|’(?!\p{L}))|(?<=[“‘(])\s+/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/(?<=^[“‘]?|[.!?]”? [“‘]?|: “)\p{Ll}/gu, (initial) => initial.toUpperCase());
