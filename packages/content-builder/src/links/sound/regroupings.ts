import { allParts, type GlyphPart } from '@mandarin/content/links';
import { partName } from '../part-names';
import { radicalOfForm } from '../radical-table';
import { pick, sameStrokes, without, type Line } from '../shapes';
import { piecesWithin } from '../sources/decompositions';
import type { Sources } from '../sources/read-sources';
import { arranged } from '../structure/first-split';
import type { Piece, Split } from '../structure/split';
import { surelyIs } from '../structure/visual-split';

/** A piece that may give the sound, in the first split that the glyph would then have. */
export interface SoundCandidate {
  split: Split;
  piece: Piece;
}

export interface SplitGlyph {
  glyph: string;
  lines: readonly Line[];
  split: Split;
  parts: readonly GlyphPart[];
  radicalForms: readonly string[];
  /** The glyphs of its sound classes. */
  classmates: readonly string[];
}

/** Smaller shapes, and 日 or 口 above all, turn up inside other parts by chance. */
const LEAST_STROKES = 3;
const LEAST_RADICAL_STROKES = 5;

const pieceOf = (strokes: number[], glyph: string | null): Piece => ({
  glyph,
  source: glyph,
  standsFor: null,
  role: 'shape',
  strokes,
});

/** Divisions that no source makes: a nested part against the rest (旗), or all but the radical as one part (腾). */
export function regroupings(
  sources: Sources,
  { glyph, lines, split, parts, radicalForms, classmates }: SplitGlyph,
): SoundCandidate[] {
  const nested = allParts(parts);
  const ownPieces = piecesWithin(sources.decompositions, glyph).map((piece) => partName(piece).glyph);
  // Classmates look alike, so shape alone would take 昧 for a part of 寐.
  const isAllHere = (name: string): boolean =>
    ownPieces.includes(partName(name).glyph) ||
    ((/\d/.test(name) || classmates.includes(name)) &&
      Boolean(sources.decompositions.get(name)?.pieces.every(isAllHere)));

  const hasSides = (name: string) => sources.decompositions.get(name)?.layout === 'left-right';
  const isUnnamed = (strokes: number[]) => parts.some((part) => !part.glyph && sameStrokes(part.strokes, strokes));

  const radicalShares = [
    sources.drawings.get(glyph)?.radicalStrokes ?? [],
    ...nested.filter((part) => radicalForms.includes(part.glyph ?? '')).map(({ strokes }) => strokes),
  ];
  const remainders = radicalShares
    .map((share) => without(lines.keys(), share))
    .filter((strokes) => strokes.length > 1 && strokes.length < lines.length)
    .flatMap((strokes) =>
      classmates
        .filter(
          (name) =>
            surelyIs(sources, name, pick(lines, strokes)) &&
            (isAllHere(name) || (isUnnamed(strokes) && !hasSides(name))),
        )
        .map((name) => pieceOf(strokes, name)),
    );
  const inner = nested
    .filter(
      (part) =>
        part.glyph && part.strokes.length >= (radicalOfForm(part.glyph) ? LEAST_RADICAL_STROKES : LEAST_STROKES),
    )
    .map((part) => pieceOf(part.strokes, part.glyph));

  return [...remainders, ...inner]
    .filter((piece) => !split.pieces.some((own) => own.glyph === piece.glyph))
    .map((piece) => {
      const rest = without(lines.keys(), piece.strokes);
      const name = nested.find((part) => sameStrokes(part.strokes, rest))?.glyph;
      const form = name ?? radicalForms.find((one) => surelyIs(sources, one, pick(lines, rest))) ?? null;
      return { piece, split: arranged([piece, pieceOf(rest, form)], lines, split) };
    });
}
