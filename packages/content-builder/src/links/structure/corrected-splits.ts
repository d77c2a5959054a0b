// Reads the divisions that we write ourselves. The file's first lines give its format.
import { join } from 'node:path';
import type { PartRole } from '@mandarin/content/links';
import { CorpusError } from '../../corpora/corpus-error';
import { readLines } from '../../corpora/files';
import { WRITTEN_FOLDER } from '../../paths';
import { without, type Line } from '../shapes';
import type { Sources } from '../sources/read-sources';
import { arranged } from './first-split';
import { WHOLE, type Piece, type Split } from './split';
import { strokeCountOf, visualSplit } from './visual-split';

export const CORRECTED_SPLITS_FILE = join(WRITTEN_FOLDER, 'character-parts.txt');

const PART = /^(\?|\P{ASCII})(?:<(\P{ASCII}))?(?:\(([\d,-]+)\))?([msph])?$/u;
const ROLES: Readonly<Record<string, PartRole>> = { m: 'meaning', s: 'sound', p: 'picture', h: 'shorthand' };

/** "1-3,8" as indexes from 0. */
const strokesIn = (ranges: string): number[] =>
  ranges.split(',').flatMap((range) => {
    const [first, last = first] = range.split('-').map(Number);
    return Array.from({ length: last - first + 1 }, (_, step) => first - 1 + step);
  });

/** Null where the parts are malformed, or don't hold each stroke once. */
function piecesOf(sources: Sources, parts: readonly string[], lines: readonly Line[]): Piece[] | null {
  const pieces: Piece[] = [];
  let free = [...lines.keys()];
  for (const [index, part] of parts.entries()) {
    const [, name, standsFor = null, ranges, role] = PART.exec(part) ?? [];
    if (!name) return null;
    const usualCount = index === parts.length - 1 ? free.length : strokeCountOf(sources, name);
    const strokes = ranges ? strokesIn(ranges) : free.slice(0, usualCount);
    if (!strokes.length || without(strokes, free).length) return null;
    free = without(free, strokes);
    const glyph = name === '?' ? null : name;
    pieces.push({ glyph, source: glyph, standsFor, role: ROLES[role] ?? 'shape', strokes });
  }
  return pieces.length && free.length ? null : pieces;
}

export function readCorrectedSplits(sources: Sources): Map<string, Split> {
  const splits = new Map<string, Split>();
  readLines(CORRECTED_SPLITS_FILE).forEach((line, index) => {
    if (!line || line.startsWith('#')) return;
    const [glyph, ...parts] = line.split(' ');
    const lines = splits.has(glyph) ? undefined : sources.drawings.get(glyph)?.lines;
    const pieces = lines && piecesOf(sources, parts, lines);
    if (!pieces)
      throw new CorpusError(
        CORRECTED_SPLITS_FILE,
        index + 1,
        `"${line}" does not share out the strokes of a new glyph`,
      );
    const split = pieces.length
      ? arranged(pieces, lines, visualSplit(sources, glyph, lines, [...lines.keys()]))
      : WHOLE;
    splits.set(glyph, { ...split, isCorrected: true });
  });
  return splits;
}
