import { isHan, type Token } from '../text';
import { LATIN_WORD, readPrinted } from './quoted';
import type { ReadingWriter } from './reading-writer';

const EXAMPLE_OR_LINE = /^> (.+)\\\n> \*(.+)\*\\$|^.+$/gm;
const ESCAPED = /\\(.)/g;
const MARKUP = /[\\*_`[\]<>~#]/g;

const token = (text: string, pinyin: string | null): Token => ({
  simplified: text,
  traditional: text,
  pinyin,
  entryId: null,
});

/** The words of a sentence, found from its printed pinyin. Null where the two don't line up. */
function wordsOf(chinese: string, printed: string): Token[] | null {
  const letters = new Set(chinese.normalize('NFKC').toLowerCase().match(LATIN_WORD));
  const readings = (printed.match(LATIN_WORD) ?? [])
    .filter((word) => !letters.has(word.toLowerCase()))
    .map(readPrinted);
  const pieces = [...(chinese.match(/\p{Script=Han}|[\p{Script=Latin}\d]+(?:[.:]\d+)*%?|[^\p{L}\d]+|./gu) ?? [])];
  const tokens: Token[] = [];
  while (pieces.length > 0) {
    const pinyin = isHan(pieces[0]) ? readings.shift() : '';
    if (pinyin === null || pinyin === undefined) return null;
    tokens.push(token(pieces.splice(0, pinyin.split(' ').length).join(''), pinyin || null));
  }
  return readings.length === 0 ? tokens : null;
}

/** A note's markdown with its readings as `write` gives them: those of its examples, and those that it quotes. */
export const noteAsWritten = (markdown: string, write: ReadingWriter): string =>
  markdown.replace(EXAMPLE_OR_LINE, (lines, chinese?: string, printed?: string) => {
    const words = chinese && printed && wordsOf(chinese.replace(ESCAPED, '$1'), printed);
    return words ? `> ${chinese}\\\n> *${write.running(words).replace(MARKUP, '\\$&')}*\\` : write.prose(lines);
  });
