import type { Token } from '../text';
import { figuresIn } from './figures';
import { numberPinyin } from './numbers';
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

/** Cuts a text at its punctuation, and spells out its figures. */
export function phrasesOf(tokens: readonly SpeechToken[]): Phrase[] {
  const phrases: Phrase[] = [];
  // NFKC makes full-width digits and marks plain.
  const texts = tokens.map(({ simplified }) => simplified.normalize('NFKC'));
  const figures = new Map(figuresIn(texts.join('')).map((figure) => [figure.start, figure]));
  let [offset, saidUpTo] = [0, 0];

  function addWord(word: PhraseWord): void {
    const open = phrases.at(-1);
    if (open?.pauseMs === 0) open.words.push(word);
    else phrases.push({ words: [word], pauseMs: 0 });
  }

  /** A figure may run over several tokens, and is said at the first: 1, / and 2. */
  function addUnread(text: string, tokenIndex: number): void {
    for (let at = Math.max(0, saidUpTo - offset); at < text.length; at = saidUpTo - offset) {
      const figure = figures.get(offset + at);
      const letters = /^\p{L}+/u.exec(text.slice(at))?.[0];
      const last = phrases.at(-1);
      saidUpTo = figure?.end ?? offset + at + (letters?.length ?? 1);
      if (figure) {
        addWord({ simplified: figure.said, pinyin: numberPinyin(figure.said), tokenIndex });
      } else if (letters) {
        // A foreign word, or a character without a reading, stands as one syllable that no voice has.
        addWord({ simplified: '', pinyin: 'unread', tokenIndex });
      } else if (last) {
        last.pauseMs = Math.max(last.pauseMs, PAUSES.find(({ marks }) => marks.test(text[at]))?.ms ?? 0);
      }
    }
  }

  tokens.forEach(({ simplified, pinyin }, tokenIndex) => {
    if (pinyin) addWord({ simplified, pinyin, tokenIndex });
    else addUnread(texts[tokenIndex], tokenIndex);
    offset += texts[tokenIndex].length;
  });
  return phrases;
}
