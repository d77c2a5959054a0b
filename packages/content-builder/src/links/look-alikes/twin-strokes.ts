import { cheapestPairing, evenlySpaced, formCost, placeCost, strokeShapeOf } from '@mandarin/content/handwriting';
import type { StrokeSpan } from '@mandarin/content/links';
import { boxAround, distanceBetween, lengthOfLine, type Point } from '@mandarin/content/strokes';
import { evenLine, shapeOf, type Line } from '../shapes';

/** The side of a glyph, in the units of the handwriting matcher. */
const MATCHER_SIDE = 3.4;
/** Twins may differ in length and place, which is what is being looked for, but never in direction. */
const WEIGHT = { size: 0.3, place: 0.3, reversal: 8 };
const SAMPLES = 33;
/** Strokes touch when their middles are this near, in the units of a glyph's square. */
const TOUCH = 62;
/** An end is longer when it runs this much further past a crossing, as a share of the glyph's side. */
const LEAST_REACH = 0.085;
/** One end alone is longer only than a stub of this length. Otherwise a crossing has moved, as in 本 and 末. */
const STUB = 0.2;
/** Of several such ends, those within this share of the longest are marked. */
const NOTABLE_SHARE = 0.6;

export interface Twin {
  /** Indexes of a stroke of one drawing and of its counterpart in the other. */
  strokes: [number, number];
  /** How unlike they are in angle, bend and direction. About 1 is plain to see. */
  form: number;
  /** The same with their length and place. */
  cost: number;
}

/** Gives each stroke of the simpler drawing a counterpart. No pair counts for more than `ceiling` while they are chosen. */
export function twinStrokes(drawings: readonly (readonly Line[])[], ceiling: number): Twin[] {
  const [own, others] = drawings.map((lines) =>
    shapeOf(lines).map((line) =>
      strokeShapeOf(evenlySpaced(line.map(([x, y]): Point => [MATCHER_SIDE * x, MATCHER_SIDE * y]))),
    ),
  );
  const errors = { angle: 0, size: 0, bend: 0, reversal: 0 };
  const pairs = own.map((a, row) =>
    others.map((b, column): Twin => {
      formCost(a, b, errors);
      const form = errors.angle + errors.bend + WEIGHT.reversal * errors.reversal;
      const cost = form + WEIGHT.size * errors.size + WEIGHT.place * placeCost(a.x - b.x, a.y - b.y);
      return { strokes: [row, column], form, cost };
    }),
  );
  const columns = cheapestPairing(pairs.map((row) => row.map(({ cost }) => Math.min(ceiling, cost))));
  return columns.flatMap((column, row) => pairs[row][column] ?? []);
}

/** How far along a stroke, from 0 to 1, it meets another. Null where they are apart. */
function meeting(stroke: Line, other: Line): number | null {
  const gaps = stroke.map((point) => Math.min(...other.map((there) => distanceBetween(point, there))));
  const least = Math.min(...gaps);
  return least <= TOUCH ? gaps.indexOf(least) / (SAMPLES - 1) : null;
}

/**
 * For each drawing, the ends that run further than their twins'. An end is measured from the last stroke that it meets
 * in both, since the rest of a glyph makes room for a longer stroke: the box of 由 sits lower than that of 甲.
 */
export function longerEnds(drawings: readonly (readonly Line[])[], twins: readonly Twin[]): StrokeSpan[][] {
  const sampled = drawings.map((lines) => lines.map((line) => evenLine(line, SAMPLES)));
  const sides = drawings.map(boxAround).map(({ width, height }) => Math.max(width, height));
  const pairs = twins.map(({ strokes }) => strokes);
  const ends = pairs.flatMap((twin) => {
    const meetings = pairs
      .filter((other) => other !== twin)
      .map((other) => sampled.map((lines, side) => meeting(lines[twin[side]], lines[other[side]])))
      .filter((shares): shares is number[] => !shares.includes(null));
    if (!meetings.length) return [];
    return [true, false].map((isStart) => {
      const shares = [0, 1].map((side) => Math.min(...meetings.map((met) => (isStart ? met[side] : 1 - met[side]))));
      const lengths = shares.map((share, side) => (share * lengthOfLine(drawings[side][twin[side]])) / sides[side]);
      const side = Number(lengths[1] > lengths[0]);
      const span = isStart ? { from: 0, to: shares[side] } : { from: 1 - shares[side], to: 1 };
      // Sticking out at all catches the eye more than sticking out further.
      const lead = Math.abs(lengths[0] - lengths[1]) / (1 + 2 * Math.min(...lengths));
      return { side, lead, isStub: Math.min(...lengths) <= STUB, span: { stroke: twin[side], ...span } };
    });
  });
  const least = Math.max(LEAST_REACH, NOTABLE_SHARE * Math.max(...ends.map(({ lead }) => lead)));
  const isLongerBothWays = ({ side, span }: (typeof ends)[number]) =>
    ends.filter((end) => end.side === side && end.span.stroke === span.stroke && end.lead >= least / 2).length > 1;
  const notable = ends
    .filter((end) => end.lead >= least && (end.isStub || isLongerBothWays(end)))
    .sort((a, b) => b.lead - a.lead);
  return drawings.map((_, side) => notable.filter((end) => end.side === side).map(({ span }) => span));
}
