import { join } from 'node:path';
import { ORIGIN_KINDS, type Origin } from '@mandarin/content/links';
import { CorpusError } from '../../corpora/corpus-error';
import { WRITTEN_FOLDER } from '../../paths';
import { writtenLines, type WrittenGlyphLine } from '../written-lines';

export const ORIGINS_FOLDER = join(WRITTEN_FOLDER, 'origins');

function parseOrigin({ file, number, fields: [first, ...words] }: WrittenGlyphLine): Origin {
  const kind = ORIGIN_KINDS.find((one) => one === first);
  if (!kind || !words.length) throw new CorpusError(file, number, 'expected a glyph, "origin" or "aid", and the text');
  return { kind, text: words.join(' ') };
}

export const readWrittenOrigins = (): Map<string, Origin> =>
  new Map(writtenLines(ORIGINS_FOLDER).map((line) => [line.glyph, parseOrigin(line)]));
