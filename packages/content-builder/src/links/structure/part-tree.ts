import type { GlyphPart } from '@mandarin/content/links';
import { radicalOfForm } from '../radical-table';
import { pairStrokes, pick, shapeOf, type Line } from '../shapes';
import type { Sources } from '../sources/read-sources';
import type { Piece, Split } from './split';
import { visualSplit } from './visual-split';

/** A part of fewer strokes than this is simple already. */
const LEAST_TO_OPEN = 4;

/** Opens the pieces of a split down to simple parts. */
export function partTree(
  sources: Sources,
  splits: ReadonlyMap<string, Split>,
  glyph: string,
  lines: readonly Line[],
): GlyphPart[] {
  /** cjk-decomp names many shapes by code points that nobody reads. A learner is better off with the strokes. */
  const isKnown = ({ glyph: name, role, standsFor }: Piece) =>
    name !== null &&
    (sources.drawings.has(name) ||
      sources.partNotes.has(name) ||
      Boolean(radicalOfForm(name)) ||
      (role === 'sound' && !standsFor));

  /** Within another part, such a one is skipped for its own parts: 赢 has 亡 and 口, not 吂. */
  const isObscure = ({ glyph: name }: GlyphPart) => name === null || !(sources.glyphs.has(name) || radicalOfForm(name));

  function innerPieces({ glyph: name, source, strokes }: Piece): Piece[] {
    const drawing = name === null ? undefined : sources.drawings.get(name);
    const own = name === null ? undefined : splits.get(name);
    if (own?.pieces.length === 0 || strokes.length < LEAST_TO_OPEN) return [];
    if (!own || drawing?.lines.length !== strokes.length) {
      return (source && visualSplit(sources, source, lines, strokes)?.pieces) || [];
    }
    // A part opens as it does on its own page, though its strokes may come in another order here.
    const pairs = pairStrokes(drawing.shape, shapeOf(pick(lines, strokes)), Infinity);
    return own.pieces.map((piece) => ({
      ...piece,
      role: 'shape',
      strokes: pairs
        .flatMap(({ one, other }) => (piece.strokes.includes(one) ? strokes[other] : []))
        .sort((a, b) => a - b),
    }));
  }

  function open(piece: Piece): GlyphPart {
    const inner = innerPieces(piece)
      .map(open)
      .flatMap((part) => (isObscure(part) && part.parts.length ? part.parts : part))
      .sort((a, b) => a.strokes[0] - b.strokes[0]);
    const name = isKnown(piece) && piece.glyph !== glyph ? piece.glyph : null;
    const isSubstantial = (part: GlyphPart) => part.strokes.length > 1;
    // Taking a stroke off 凡 or 王 explains nothing, but 旦 and 畐 do hold 日 and 田.
    const opens =
      inner.some((part) => part.glyph && isSubstantial(part)) &&
      (!name || piece.strokes.length > LEAST_TO_OPEN || inner.every(isSubstantial));
    const keepsOrigin =
      piece.role !== 'shape' ||
      (piece.standsFor !== null && radicalOfForm(piece.standsFor)?.forms.includes(name ?? ''));
    return {
      glyph: name,
      standsFor: keepsOrigin ? piece.standsFor : null,
      role: piece.role,
      strokes: piece.strokes,
      parts: opens ? inner : [],
    };
  }

  return (splits.get(glyph)?.pieces ?? []).map(open);
}
