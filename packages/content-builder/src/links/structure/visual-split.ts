// cjk-decomp names the pieces of a glyph but not their strokes. Those are found here, by trying the ways to share out
// the strokes and comparing each share with the piece's own drawing.
import { packStrokeSet, type Layout } from '@mandarin/content/links';
import { sum } from '../../collections';
import { partName } from '../part-names';
import { areaOf, centreOf, pick, shapeDistance, shapeOf, STRAY_STROKE_COST, without, type Line } from '../shapes';
import type { Decomposition } from '../sources/decompositions';
import type { Sources } from '../sources/read-sources';
import type { Piece, Split } from './split';

/** Strokes that lie further than this from a part's own drawing are not that part. Higher is more lenient. */
const RESEMBLES = 0.22;
/** The same where no decomposition says that the part is there. */
const SURE_MATCH = 0.14;
/** The cost per stroke of a piece that has no drawing to compare with. */
const UNDRAWN_COST = 0.15;
/** Sharing strokes in writing order at this cost per stroke or less ends the search. */
const PLAIN_FIT = 0.16;
/** However badly its own pieces fit, an undrawn piece costs at most this many times as much. */
const UNDRAWN_CEILING = 1.5;
const MISPLACED_COST = 0.3;
const MOST_MISPLACED = 0.4;
/** Hardly any share costs less per stroke, which lets the search give up early. */
const LEAST_COST = 0.06;

interface Fit {
  cost: number;
  shares: number[][];
}

export function strokeCountOf(sources: Sources, piece: string): number {
  const { glyph } = partName(piece);
  const known = sources.drawings.get(glyph)?.lines.length ?? sources.unihan.get(glyph)?.strokeCount;
  const pieces = known ? [] : (sources.decompositions.get(piece)?.pieces ?? []);
  return known ?? Math.max(1, strokeCountOfAll(sources, pieces));
}

/** Whether a piece is ever written with this many strokes. */
export const hasStrokeCount = (sources: Sources, piece: string, count: number): boolean =>
  strokeCountOf(sources, piece) === count || sources.variantShapes.get(piece)?.length === count;

const strokeCountOfAll = (sources: Sources, pieces: readonly string[]) =>
  sum(pieces.map((piece) => strokeCountOf(sources, piece)));

/** How far some strokes are from being a piece, per stroke. */
export function distanceFrom(sources: Sources, piece: string, lines: readonly Line[]): number {
  const { glyph } = partName(piece);
  const variant = sources.variantShapes.get(glyph);
  const shape = variant?.length === lines.length ? variant : sources.drawings.get(glyph)?.shape;
  if (shape) return shapeDistance(shapeOf(lines), shape);
  return UNDRAWN_COST + (STRAY_STROKE_COST * Math.abs(strokeCountOf(sources, piece) - lines.length)) / lines.length;
}

export const resembles = (sources: Sources, piece: string, lines: readonly Line[]): boolean =>
  distanceFrom(sources, piece, lines) <= RESEMBLES;

/** For a part that nothing but its look vouches for. */
export const surelyIs = (sources: Sources, glyph: string, lines: readonly Line[]): boolean =>
  sources.drawings.get(glyph)?.lines.length === lines.length && distanceFrom(sources, glyph, lines) <= SURE_MATCH;

/** From 0, where the first piece lies as the layout says, to 1. */
function misplacement(
  layout: Layout,
  lines: readonly Line[],
  first: readonly number[],
  rest: readonly number[],
): number {
  if (layout === 'overlaid') return 0;
  if (layout === 'enclosed' || layout === 'half-enclosed')
    return areaOf(pick(lines, first)) < areaOf(pick(lines, rest)) ? MOST_MISPLACED : 0;
  const axis = layout === 'left-right' ? 0 : 1;
  const centres = rest.map((stroke) => centreOf([lines[stroke]], axis));
  const crossings = first
    .map((stroke) => centreOf([lines[stroke]], axis))
    .map((own) => centres.filter((centre) => centre < own).length);
  return sum(crossings) / (first.length * rest.length);
}

/** The shares of a given size that leave the strokes in at most three runs, as an enclosure does. */
function* sharesOfSize(strokes: readonly number[], size: number): Generator<number[]> {
  for (let start = 0; start + size <= strokes.length; start++) yield strokes.slice(start, start + size);
  for (let head = 1; head < size; head++) yield [...strokes.slice(0, head), ...strokes.slice(head - size)];
}

/** The search meets the same piece and strokes again and again. */
const knownCosts = new WeakMap<readonly Line[], Map<string, number>>();

function costAs(sources: Sources, piece: string, lines: readonly Line[], strokes: number[]): number {
  const known = knownCosts.get(lines) ?? new Map<string, number>();
  knownCosts.set(lines, known);
  const key = `${piece} ${packStrokeSet(strokes)}`;
  let cost = known.get(key);
  if (cost !== undefined) return cost;
  cost = strokes.length * distanceFrom(sources, piece, pick(lines, strokes));
  const inner = sources.drawings.has(partName(piece).glyph) ? undefined : sources.decompositions.get(piece);
  // An undrawn piece is judged by its own pieces, once the number of strokes allows it.
  if (inner && strokes.length === strokeCountOf(sources, piece) && strokes.length > 2 * inner.pieces.length) {
    cost = Math.min(fit(sources, inner, lines, strokes).cost, UNDRAWN_CEILING * cost);
  }
  known.set(key, cost);
  return cost;
}

function fit(
  sources: Sources,
  { layout, pieces, parted }: Decomposition,
  lines: readonly Line[],
  strokes: number[],
): Fit {
  const [first, ...rest] = pieces;
  if (!rest.length) return { cost: costAs(sources, first, lines, strokes), shares: [strokes] };

  const remainder: Decomposition = {
    layout: layout === 'triangle' ? 'left-right' : layout,
    pieces: rest,
    parted: false,
  };
  const [expected, restExpected] = [strokeCountOf(sources, first), strokeCountOfAll(sources, rest)];
  let best: Fit = { cost: Infinity, shares: [] };
  const attempt = (share: number[]) => {
    const left = without(strokes, share);
    if (!share.length || left.length < rest.length) return;
    const misplaced = misplacement(layout, lines, share, left);
    const leastRestCost = STRAY_STROKE_COST * Math.abs(left.length - restExpected) + LEAST_COST * left.length;
    let cost = MISPLACED_COST * strokes.length * misplaced;
    if (misplaced > MOST_MISPLACED || cost + leastRestCost + LEAST_COST * share.length >= best.cost) return;
    cost += parted ? STRAY_STROKE_COST * Math.abs(share.length - expected) : costAs(sources, first, lines, share);
    if (cost + leastRestCost >= best.cost) return;
    const others = fit(sources, remainder, lines, left);
    if (cost + others.cost < best.cost) best = { cost: cost + others.cost, shares: [share, ...others.shares] };
  };
  // A piece may have another number of strokes here than alone: 艹 has three or four.
  const sizes = [...new Set([expected, strokes.length - restExpected])].filter((size) => size > 0);
  for (const size of sizes) attempt(strokes.slice(0, size));
  if (layout === 'half-enclosed') attempt(strokes.slice(-expected));
  if (!parted && best.cost <= PLAIN_FIT * strokes.length) return best;
  for (const size of sizes) for (const share of sharesOfSize(strokes, size)) attempt(share);
  return best;
}

/** Divides some strokes of a glyph as cjk-decomp divides `source`. A piece keeps its name only if it looks the part. */
export function visualSplit(sources: Sources, source: string, lines: readonly Line[], strokes: number[]): Split | null {
  const decomposition = sources.decompositions.get(source);
  if (!decomposition || strokes.length < decomposition.pieces.length) return null;
  const { shares } = fit(sources, decomposition, lines, strokes);
  const pieces = shares.map((share, index): Piece => {
    const piece = decomposition.pieces[index];
    const looksRight = (decomposition.parted && index === 0) || resembles(sources, piece, pick(lines, share));
    const name = looksRight && !/\d/.test(partName(piece).glyph) ? partName(piece) : { glyph: null, standsFor: null };
    return { ...name, source: piece, role: 'shape', strokes: share };
  });
  return pieces.length ? { layout: decomposition.layout, pieces } : null;
}
