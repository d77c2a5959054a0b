// Our own words for what a glyph means, where the dictionary's would mislead. Each file begins with its format.
import { join } from 'node:path';
import { hanGlyphs, type Script } from '@mandarin/content/text';
import { CorpusError } from '../corpora/corpus-error';
import { readLines } from '../corpora/files';
import { WRITTEN_FOLDER } from '../paths';

const HEADLINES_FILE = join(WRITTEN_FOLDER, 'traditional-headlines.txt');
const FIRST_SENSES_FILE = join(WRITTEN_FOLDER, 'first-senses.txt');
export const GLYPH_WORDING_FILES = [HEADLINES_FILE, FIRST_SENSES_FILE];

const HEADLINE = /^(\p{Script=Han}) (.+)$/u;
const FIRST_SENSES = /^(\p{Script=Han}+)(?: (traditional))? ([a-zêü]+[1-5]) ([^|]+)(?: \| (.+))?$/u;

interface WrittenReading {
  senses: string[];
  /** In simplified. Left out where the dictionary's stand. */
  measureWords?: string[];
}

export interface GlyphWordings {
  traditionalHeadline(glyph: string): string | undefined;
  reading(glyph: string, pinyin: string, script: Script): WrittenReading | undefined;
}

const fieldsIn = (file: string, format: RegExp): string[][] =>
  readLines(file).flatMap((line, index) => {
    if (line.startsWith('#')) return [];
    const match = format.exec(line);
    if (!match) throw new CorpusError(file, index + 1, `"${line}" is not in the file's format`);
    return [match.slice(1)];
  });

export function readGlyphWordings(): GlyphWordings {
  const headlines = new Map(fieldsIn(HEADLINES_FILE, HEADLINE).map(([glyph, headline]) => [glyph, headline]));
  const readings = new Map(
    fieldsIn(FIRST_SENSES_FILE, FIRST_SENSES).flatMap(([glyphs, script = '', pinyin, senses, counters]) => {
      const reading = { senses: senses.split(' / '), measureWords: counters ? hanGlyphs(counters) : undefined };
      return [...glyphs].map((glyph) => [glyph + pinyin + script, reading] as const);
    }),
  );
  return {
    traditionalHeadline: (glyph) => headlines.get(glyph),
    reading: (glyph, pinyin, script) => readings.get(glyph + pinyin + script) ?? readings.get(glyph + pinyin),
  };
}
