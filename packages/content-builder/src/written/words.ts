import type { Entry } from '@mandarin/content/dictionary';
import { hanGlyphs, type Token } from '@mandarin/content/text';
import { tokenOf } from '@mandarin/content/usage';
import { createAnnotator, type Annotator } from '../text/annotator';
import { groupBy } from '../collections';
import { BadLine } from './lines';

/** Reads the Chinese of the written files, in which a word takes its reading where the commonest is not meant: 得[dei3]. */
export interface WordReader {
  annotate: Annotator;
  /** The commonest entry of one word, among the preferred ones if there are any. */
  entryOf(word: string, isPreferred?: (entry: Entry) => boolean): Entry | undefined;
  /** Text with spaces between its words, or without. */
  tokensOf(text: string): Token[];
}

const READING = /\[([^\]]*)\]/g;
const WORD = /([\p{L}\p{N}]+)(?:\[([^\]]*)\])?|[^\p{L}\p{N}\s]+/gu;

const plainReading = (pinyin: string) => pinyin.toLowerCase().replace(/u:|v/g, 'ü').replaceAll(' ', '');
const syllablesOf = (reading: string) => plainReading(reading).match(/\D+\d/g) ?? [];

/** `entries` has the commonest first. */
export function createWordReader(entries: readonly Entry[], modelFile: Uint8Array): WordReader {
  const annotate = createAnnotator(entries, modelFile);
  const bySpelling = groupBy(entries, ({ simplified }) => simplified);
  const entriesRead = (spelling: string, reading?: string) =>
    (bySpelling.get(spelling) ?? []).filter(({ pinyin }) => !reading || plainReading(pinyin) === plainReading(reading));

  /** A reading that no entry of the whole text has is that of its last characters: 还得[dei3], 一只[zhi1]. */
  function tokensRead(spelling: string, reading: string): Token[] {
    const [whole] = entriesRead(spelling, reading);
    if (whole) return [tokenOf(whole)];
    const [glyphs, syllables] = [[...spelling], syllablesOf(reading)];
    const tail = glyphs.slice(-syllables.length);
    if (!syllables.length || tail.length < syllables.length) throw new BadLine(`${spelling} is not read ${reading}`);
    if (tail.length < glyphs.length) {
      return [...annotate(glyphs.slice(0, -tail.length).join('')), ...tokensRead(tail.join(''), reading)];
    }
    if (glyphs.length === 1) throw new BadLine(`${spelling} is not read ${reading}`);
    const [known] = entriesRead(spelling);
    if (known) return [{ ...tokenOf(known), pinyin: syllables.join(' ') }];
    return glyphs.flatMap((glyph, at) => tokensRead(glyph, syllables[at]));
  }

  function tokensOf(text: string): Token[] {
    if (!hanGlyphs(text).length && !bySpelling.has(text)) throw new BadLine(`"${text}" is not Chinese`);
    // The annotator sees a word's neighbours, which settle its reading and its traditional form.
    const inContext = annotate(text.replace(READING, '').replace(/\s/g, ''));
    const starts = inContext.map((_, at) =>
      inContext.slice(0, at).reduce((sum, one) => sum + one.simplified.length, 0),
    );
    let end = 0;
    return [...text.matchAll(WORD)].flatMap(([written, spelling = written, reading]) => {
      const start = end;
      end += spelling.length;
      const within = inContext.filter((_, at) => starts[at] >= start && starts[at] < end);
      const fits = starts.includes(start) && within.map(({ simplified }) => simplified).join('') === spelling;
      const isReadSo = !reading || plainReading(within.map(({ pinyin }) => pinyin).join('')) === plainReading(reading);
      const [commonest] = entriesRead(spelling);
      if (fits && isReadSo && (within.length === 1 || !commonest)) return within;
      if (reading) return tokensRead(spelling, reading);
      return commonest ? [tokenOf(commonest)] : annotate(spelling);
    });
  }

  return {
    annotate,
    tokensOf,
    entryOf(word, isPreferred = () => true) {
      const [[, reading] = []] = word.matchAll(READING);
      const candidates = entriesRead(word.replace(READING, ''), reading);
      return candidates.find(isPreferred) ?? candidates.at(0);
    },
  };
}
