import { join } from 'node:path';
import { CorpusError } from '../../corpora/corpus-error';
import { WRITTEN_FOLDER } from '../../paths';
import { writtenLines } from '../written-lines';

export const PART_NOTES_FOLDER = join(WRITTEN_FOLDER, 'part-names');

/** How a shape is read, and what it means, when it is a part. A taught one keeps its own readings and headline. */
export interface PartNote {
  readings: string[];
  meaning: string;
}

export const readPartNotes = (): Map<string, PartNote> =>
  new Map(
    writtenLines(PART_NOTES_FOLDER).map(({ file, number, glyph, fields: [reading, ...words] }) => {
      if (!/^(-|[a-zü]+[1-5])$/.test(reading) || !words.length)
        throw new CorpusError(file, number, 'expected a part, its numbered pinyin or -, and its meaning');
      return [glyph, { readings: reading === '-' ? [] : [reading], meaning: words.join(' ') }];
    }),
  );
