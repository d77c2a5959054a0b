import { readLines } from '../corpora/files';
import { filesUnder } from '../pipeline/fingerprint';

/** A line of a table that has one for each glyph. */
export interface WrittenGlyphLine {
  file: string;
  number: number;
  glyph: string;
  fields: string[];
}

/** The lines of a file, or of every file in a folder by file name, without blanks and comments. */
export const writtenLines = (folder: string): WrittenGlyphLine[] =>
  filesUnder(folder).flatMap((file) =>
    readLines(file).flatMap((line, index) => {
      const [glyph, ...fields] = line.trim().split(/\s+/);
      return glyph && !glyph.startsWith('#') ? { file, number: index + 1, glyph, fields } : [];
    }),
  );
