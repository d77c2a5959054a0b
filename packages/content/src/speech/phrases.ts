import type { Token } from '../text';
import { NUMBER, numberPinyin, spellNumber } from './numbers';
import type { SpokenWord } from './sandhi';

export type SpeechToken = Pick<Token, 'simplified' | 'pinyin'>;

interface PhraseWord extends SpokenWord {
  tokenIndex: number;
}

/** Words that are said in one breath, and the pause after them. */
interface Phrase {
  words: PhraseWord[];
  pauseMs: number;
}

const PAUSES = [
  { marks: /\n/, ms: 720 },
  { marks: /[。.!?]/, ms: 480 },
  { marks: /[,;:—]/, ms: 264 },
  { marks: /[、()/~–-]/, ms: 120 },
];

/** Enough tokens on either side to tell a year or a percentage: "1990", "-", "1995", "年". */
const CONTEXT_TOKENS = 5;
const PIECE = new RegExp(`(${NUMBER.source})|(\\p{L}+)|[^\\d\\p{L}]+`, 'gu');

// Makes full-width digits and marks plain.
const plainText = (tokens: readonly SpeechToken[]) =>
  tokens
    .map(({ simplified }) => simplified)
    .join('')
    .normalize('NFKC');

/** Cuts a text at its punctuation, and spells out its numbers. */
export function phrasesOf(tokens: readonly SpeechToken[]): Phrase[] {
  const phrases: Phrase[] = [];

  function addWord(word: PhraseWord): void {
    const open = phrases.at(-1);
    if (open?.pauseMs === 0) open.words.push(word);
    else phrases.push({ words: [word], pauseMs: 0 });
  }

  function addUnread(tokenIndex: number): void {
    const text = plainText([tokens[tokenIndex]]);
    for (const { 0: piece, 1: number, 2: letters, index } of text.matchAll(PIECE)) {
      const last = phrases.at(-1);
      if (number) {
        const before = plainText(tokens.slice(Math.max(0, tokenIndex - CONTEXT_TOKENS), tokenIndex));
        const after = plainText(tokens.slice(tokenIndex + 1, tokenIndex + 1 + CONTEXT_TOKENS));
        const simplified = spellNumber(number, before + text.slice(0, index), text.slice(index + piece.length) + after);
        addWord({ simplified, pinyin: numberPinyin(simplified), tokenIndex });
      } else if (letters) {
        // A foreign word, or a character without a reading, stands as one syllable that no voice has.
        addWord({ simplified: '', pinyin: 'unread', tokenIndex });
      } else if (last) {
        last.pauseMs = Math.max(last.pauseMs, PAUSES.find(({ marks }) => marks.test(piece))?.ms ?? 0);
      }
    }
  }

  tokens.forEach(({ simplified, pinyin }, tokenIndex) =>
    pinyin ? addWord({ simplified, pinyin, tokenIndex }) : addUnread(tokenIndex),
  );
  return phrases;
}
