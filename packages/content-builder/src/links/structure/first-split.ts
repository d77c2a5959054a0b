// A glyph's first division follows its origin where chinese-lexicon tells it, and its look otherwise.
import { maxBy, sum } from '../../collections';
import { partName } from '../part-names';
import { radicalOfForm } from '../radical-table';
import { pick, sameStrokes, without, type Line } from '../shapes';
import type { ToldPart } from '../sources/etymologies';
import { simplifiedOf, traditionalOf, type Sources } from '../sources/read-sources';
import { measuredLayout } from './layout';
import { characterOf, WHOLE, type Piece, type Split } from './split';
import { distanceFrom, hasStrokeCount, resembles, surelyIs, visualSplit } from './visual-split';

const UNTOLD: ToldPart = { source: null, role: 'shape', ranges: [] };
/** A glyph of this many strokes is easier to learn in pieces, even if none of them has a name. */
const TOO_MANY_STROKES = 9;
/** 勺 encloses its dot, and 兔 only has one. */
const MOST_AROUND_A_DOT = 4;
const LEAST_TRIMMED_STROKES = 4;

function strokesIn(ranges: readonly number[], count: number): number[] {
  const bounds = ranges.map((index) => (index < 0 ? count + index : index));
  const isInside = (stroke: number) =>
    bounds.some((start, at) => at % 2 === 0 && stroke >= start && stroke < (bounds[at + 1] ?? count));
  return Array.from({ length: count }, (_, stroke) => stroke).filter(isInside);
}

/** The shapes in which a part may turn up: chinese-lexicon often names 言 or 馬 where 讠 or 马 is written. */
function formsOf(sources: Sources, source: string): string[] {
  const { glyph, standsFor } = partName(source);
  if (standsFor) return [glyph];
  return [...new Set([glyph, simplifiedOf(sources, glyph), ...(radicalOfForm(glyph)?.forms ?? [])])];
}

/** The pieces of a division by look, and the pieces of those. */
const withInnerPieces = (sources: Sources, lines: readonly Line[], seen: Split | null): Piece[] =>
  (seen?.pieces ?? []).flatMap((piece) => {
    const isDrawn = sources.drawings.has(piece.glyph ?? '');
    const inner = piece.source && !isDrawn ? visualSplit(sources, piece.source, lines, piece.strokes) : null;
    return [piece, ...withInnerPieces(sources, lines, inner)];
  });

function toldPiece(
  sources: Sources,
  told: ToldPart,
  strokes: number[],
  lines: readonly Line[],
  seen: readonly Piece[],
): Piece {
  const { source, role } = told;
  const twin = seen.find((piece) => sameStrokes(piece.strokes, strokes));
  const asSeen: Piece = { glyph: null, standsFor: null, source: null, ...twin, role, strokes };
  if (source === null) return asSeen;

  const own = pick(lines, strokes);
  const forms = formsOf(sources, source);
  const nearest = maxBy(forms, (form) => -distanceFrom(sources, form, own)) ?? source;
  // Where cjk-decomp sees another character in these strokes, the told one has to be unmistakable.
  const hasRival = sources.drawings.has(twin?.glyph ?? '');
  const strokeCount = sources.drawings.get(nearest)?.lines.length ?? sources.unihan.get(nearest)?.strokeCount;
  const isThere =
    surelyIs(sources, nearest, own) || (!hasRival && strokeCount === own.length && resembles(sources, nearest, own));
  const form = forms.find((glyph) => glyph === twin?.glyph) ?? (isThere ? nearest : null);
  if (form) return { glyph: form, standsFor: partName(source).standsFor, source: form, role, strokes };
  // Squeezed or trimmed by a stroke, it is still the part: 令 in 领, 良 in 朗.
  if (
    !hasRival &&
    role === 'sound' &&
    Math.abs((strokeCount ?? 0) - own.length) <= 1 &&
    own.length >= LEAST_TRIMMED_STROKES
  ) {
    return { glyph: nearest, standsFor: null, source: nearest, role, strokes };
  }
  // The part has worn down to another shape, as 棗 has to the 十 of 早.
  return { ...asSeen, standsFor: role === 'sound' || role === 'meaning' ? characterOf(partName(source)) : null };
}

/** The division by origin, or null where its stroke ranges don't share out the strokes. */
function toldSplit(
  sources: Sources,
  parts: readonly ToldPart[],
  lines: readonly Line[],
  seen: Split | null,
): Split | null {
  const shares = parts.map(({ ranges }) => strokesIn(ranges, lines.length));
  const taken = shares.flat();
  if (!shares.length || shares.some((share) => !share.length) || new Set(taken).size < taken.length) return null;
  const seenPieces = withInnerPieces(sources, lines, seen);
  const pieces = parts.map((part, index) => toldPiece(sources, part, shares[index], lines, seenPieces));
  const leftOver = without(lines.keys(), taken);
  if (leftOver.length) pieces.push(toldPiece(sources, UNTOLD, leftOver, lines, seenPieces));
  return pieces.length > 1 ? arranged(pieces, lines, seen) : null;
}

/** Puts pieces in writing order, under cjk-decomp's layout if they are its pieces or lie within them. */
export function arranged(pieces: readonly Piece[], lines: readonly Line[], seen: Split | null): Split {
  const ordered = pieces.toSorted((a, b) => a.strokes[0] - b.strokes[0]);
  const shares = ordered.map(({ strokes }) => strokes);
  const agrees = shares.every((share) => seen?.pieces.some((piece) => !without(share, piece.strokes).length));
  if (ordered.length === 2 && ordered[0].glyph === '囗') return { layout: 'enclosed', pieces: ordered };
  const measured = measuredLayout(lines, shares);
  // The 朕 of 勝 reaches over its 力, and the 行 of 街 is on both sides, but the eye sees them side by side.
  if (measured === 'half-enclosed' && seen?.layout === 'left-right') return { layout: 'left-right', pieces: ordered };
  // cjk-decomp calls some glyphs overlaid whose parts only touch.
  const isApart = seen?.layout === 'overlaid' && (measured === 'left-right' || measured === 'top-bottom');
  const enclosesOneStroke =
    seen?.layout === 'half-enclosed' && lines.length > MOST_AROUND_A_DOT && shares.some(({ length }) => length === 1);
  return { layout: seen && agrees && !isApart && !enclosesOneStroke ? seen.layout : measured, pieces: ordered };
}

/** Gives the pieces of a division by look the roles of the told parts that they are. */
function withToldRoles(sources: Sources, seen: Split, parts: readonly ToldPart[]): Piece[] {
  const tellings = seen.pieces.map(({ glyph }) =>
    parts.find(({ source }) => source && glyph && formsOf(sources, source).includes(glyph)),
  );
  // What faces the meaning part of a phono-semantic character is its sound part, however worn: 卓 in 桌.
  const isOneUntold = seen.pieces.length === 2 && tellings.filter((told) => told?.role === 'meaning').length === 1;
  const wornSound = isOneUntold ? parts.find(({ role }) => role === 'sound') : undefined;
  return seen.pieces.map((piece, index): Piece => {
    const told = tellings[index];
    if (told?.source) return { ...piece, role: told.role, standsFor: partName(told.source).standsFor };
    return wornSound?.source && !sources.drawings.has(piece.glyph ?? '')
      ? { ...piece, role: 'sound', standsFor: characterOf(partName(wornSound.source)) }
      : piece;
  });
}

/** Whether a division helps a learner, or merely cuts a simple shape into strokes. */
function isHelpful(sources: Sources, { layout, pieces }: Split, isPicture: boolean): boolean {
  const isDrawn = ({ glyph }: Piece) => sources.drawings.has(glyph ?? '');
  const sizes = pieces.map(({ strokes }) => strokes.length);
  if (layout === 'overlaid') return !isPicture && pieces.every(isDrawn) && Math.max(...sizes) >= 3;
  if (sum(sizes) >= TOO_MANY_STROKES && Math.min(...sizes) > 1) return true;
  if (isPicture) return pieces.every(isDrawn) && Math.min(...sizes) >= 3;
  return pieces.some((piece) => isDrawn(piece) && piece.strokes.length > 1) && sum(sizes) >= 4;
}

export function firstSplit(sources: Sources, glyph: string, lines: readonly Line[]): Split {
  const { parts = [], isPicture = false } = sources.etymologies.get(glyph) ?? {};
  const toldForms = parts.flatMap(({ source }) => (source ? formsOf(sources, source) : []));
  const isShown = (piece: Piece) => toldForms.includes(piece.glyph ?? '');
  // The sound part of a traditional form counts for the simplified one only where it is still there.
  const isLost = (piece: Piece) => piece.role === 'sound' && !isShown(piece) && traditionalOf(sources, glyph) !== glyph;
  const asWritten = (split: Split | null): Split | null =>
    split && {
      ...split,
      pieces: split.pieces.map((piece) => (isLost(piece) ? { ...piece, role: 'shorthand' } : piece)),
    };

  const seen = visualSplit(sources, glyph, lines, [...lines.keys()]);
  const byLook = asWritten(seen && arranged(withToldRoles(sources, seen, parts), lines, seen));
  const byOrigin = asWritten(toldSplit(sources, parts, lines, seen));
  const soundIn = (split: Split | null) => split?.pieces.find(({ role }) => role === 'sound');
  const showsSound = (split: Split | null) => split?.pieces.some((piece) => piece.role === 'sound' && isShown(piece));
  const shownCount = (split: Split | null) => split?.pieces.filter(isShown).length ?? 0;

  // Stroke ranges are sometimes wrong, which shows when the division by look finds more of the told parts.
  if (byLook && showsSound(byLook) && (shownCount(byLook) > shownCount(byOrigin) || !showsSound(byOrigin)))
    return byLook;
  const isCounted = ({ pieces }: Split) =>
    pieces.every(({ glyph: name, strokes }) => !name || hasStrokeCount(sources, name, strokes.length));
  if (
    byLook &&
    byOrigin &&
    !isCounted(byOrigin) &&
    isCounted(byLook) &&
    !soundIn(byOrigin) &&
    shownCount(byLook) >= shownCount(byOrigin)
  )
    return byLook;
  if (byOrigin && (soundIn(byOrigin) || byOrigin.pieces.every((piece) => piece.glyph !== null))) return byOrigin;
  const isRadical = Boolean(radicalOfForm(glyph));
  // The legs of 馬 and the tail of 魚 only look like 灬: a radical is not cut into a known shape and a scrap.
  if (isRadical && [byLook, byOrigin].every((split) => !split || split.pieces.some((piece) => !piece.glyph)))
    return WHOLE;
  if (byLook && (soundIn(byLook) || isHelpful(sources, byLook, isPicture || isRadical))) return byLook;
  return byOrigin && isHelpful(sources, byOrigin, isRadical) ? byOrigin : WHOLE;
}
