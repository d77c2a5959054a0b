import { markedPinyin, markedSyllables, runningPinyin, toneless } from '../pinyin';
import type { Notation, Token } from '../text';
import { runningZhuyin, zhuyinInitial, zhuyinSigns, zhuyinSyllables, zhuyinWord, type WrittenSyllable } from './zhuyin';

/** Writes the pack's numbered pinyin for a learner to read. Every reading on a screen comes from one of these. */
export interface ReadingWriter {
  word: (numbered: string) => string;
  /** The same in pieces, for colouring by tone. */
  syllables: (numbered: string) => WrittenSyllable[];
  /** A phrase or a sentence. */
  running: (tokens: readonly Token[]) => string;
  /** One syllable, whatever its tone. */
  toneless: (numbered: string) => string;
  /** A syllable's first sound, given as pinyin spells it. */
  initial: (letters: string) => string;
}

export const READING_WRITERS: Record<Notation, ReadingWriter> = {
  pinyin: {
    word: markedPinyin,
    syllables: markedSyllables,
    running: runningPinyin,
    toneless,
    initial: (letters) => letters,
  },
  zhuyin: {
    word: zhuyinWord,
    syllables: zhuyinSyllables,
    running: runningZhuyin,
    toneless: (numbered) => zhuyinSigns(toneless(numbered)) ?? toneless(numbered),
    initial: zhuyinInitial,
  },
};
