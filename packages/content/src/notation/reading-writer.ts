import { markedPinyin, markedSyllables, runningPinyin, toneless } from '../pinyin';
import type { Notation, Token } from '../text';
import { proseInZhuyin, senseInZhuyin } from './quoted';
import { runningZhuyin, zhuyinInitial, zhuyinSyllables, zhuyinWord, type WrittenSyllable } from './zhuyin';

interface Spellings {
  word: (numbered: string) => string;
  /** The same in pieces, for colouring by tone. */
  syllables: (numbered: string) => WrittenSyllable[];
  /** A phrase or a sentence. */
  running: (tokens: readonly Token[]) => string;
  /** One syllable, whatever its tone. */
  toneless: (numbered: string) => string;
  /** A syllable's first sound, given as pinyin spells it. */
  initial: (letters: string) => string;
  /** A note or an explanation, with the readings that it quotes. */
  prose: (text: string) => string;
  /** The same for a dictionary's sense. */
  sense: (text: string) => string;
}

const asStored = (text: string) => text;

const SPELLINGS: Record<Notation, Spellings> = {
  pinyin: {
    word: markedPinyin,
    syllables: markedSyllables,
    running: runningPinyin,
    toneless,
    initial: asStored,
    prose: asStored,
    sense: asStored,
  },
  zhuyin: {
    word: zhuyinWord,
    syllables: zhuyinSyllables,
    running: runningZhuyin,
    // The first tone has no sign.
    toneless: (numbered) => zhuyinWord(`${toneless(numbered)}1`),
    initial: zhuyinInitial,
    prose: proseInZhuyin,
    sense: senseInZhuyin,
  },
};

/** The characters that a reading is of, which the learner's region may read otherwise. Null writes it as it is. */
export type ReadText = string | null;

/** Writes the pack's numbered pinyin for a learner to read. */
export function readingWriter(notation: Notation, localReading = (_text: string, pinyin: string) => pinyin) {
  const spell = SPELLINGS[notation];
  const local = (pinyin: string, of: ReadText) => (of && pinyin ? localReading(of, pinyin) : pinyin);
  const localToken = (token: Token) => ({ ...token, pinyin: token.pinyin && local(token.pinyin, token.simplified) });
  return {
    ...spell,
    local,
    word: (pinyin: string, of: ReadText) => spell.word(local(pinyin, of)),
    syllables: (pinyin: string, of: ReadText) => spell.syllables(local(pinyin, of)),
    running: (tokens: readonly Token[]) => spell.running(tokens.map(localToken)),
  };
}

export type ReadingWriter = ReturnType<typeof readingWriter>;
