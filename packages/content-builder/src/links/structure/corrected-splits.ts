import { CorpusError } from '../../corpora/corpus-error';
import type { Sources } from '../sources/read-sources';
import { writtenLines } from '../written-lines';
import { arranged } from './first-split';
import { WHOLE, type Split } from './split';
import { strokeCountOf, visualSplit } from './visual-split';
import { parseSplit, WRITTEN_PARTS_FOLDER } from './written-parts';

/** The divisions that we write ourselves. Of two lines for one glyph, the later holds. */
export const readCorrectedSplits = (sources: Sources): Map<string, Split> =>
  new Map(
    writtenLines(WRITTEN_PARTS_FOLDER).map((line) => {
      const { glyph } = line;
      // Even a part that is never drawn alone can be kept whole.
      if (!line.fields.length) return [glyph, { ...WHOLE, isCorrected: true }];
      const lines = sources.drawings.get(glyph)?.lines;
      if (!lines) throw new CorpusError(line.file, line.number, `${glyph} has no strokes`);
      const { layout, parts } = parseSplit(line, (name) =>
        name === glyph ? lines.length : strokeCountOf(sources, name),
      );
      if (!parts.length) return [glyph, { ...WHOLE, isCorrected: true }];
      const pieces = parts.map((part) => ({ ...part, source: part.glyph }));
      const split = arranged(pieces, lines, visualSplit(sources, glyph, lines, [...lines.keys()]));
      return [glyph, { ...split, layout: layout ?? split.layout, isCorrected: true }];
    }),
  );
