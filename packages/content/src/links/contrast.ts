// Names for where a glyph's marked strokes lie and what they are, so that a difference can be put in words.
import { boxAround, distanceBetween, lengthOfLine, stretchOf, type Box, type Point, type Stroke } from '../strokes';
import type { Side, StrokeSpan } from './types';

const REGIONS = [
  ['top-left', 'top', 'top-right'],
  ['left', 'middle', 'right'],
  ['bottom-left', 'bottom', 'bottom-right'],
] as const;
export type GlyphRegion = (typeof REGIONS)[number][number];
/** Only what geometry can tell surely: a long dot is much like a right-falling stroke. */
export type StrokeKind = 'short' | 'horizontal' | 'vertical' | 'falling' | 'other';
export type Heading = 'up' | 'down' | 'left' | 'right' | 'both';

/** A stroke is in the middle while its two margins differ by less than this share of the glyph. */
const MIDDLE = 0.3;
/** Other strokes lie beside a part if they pass it at more than this share of its size from its corners. */
const CORNER = 0.15;
/** Strokes that span this share of the glyph both ways lie on no one side. */
const AROUND = 0.72;
const SAMPLES_PER_STROKE = 8;
/** Beside another side that has more, this many samples are only a stroke's tip: 不 reaches under the 土 of 坏. */
const TIP_SAMPLES = 3;
const SHORT_LENGTH = 230;
/** A stroke is bent when its ends are nearer than this share of its length. */
const STRAIGHT_SHARE = 0.85;
/** A stroke is level or upright when it strays by less than this share of its run. */
const SLOPE = 0.2;

const mediansOf = (strokes: readonly Stroke[]) => strokes.map(({ median }) => median);

function regionOfBox(whole: Box, own: Box): GlyphRegion {
  const band = (before: number, size: number, wholeSize: number) => {
    const lead = (2 * before + size - wholeSize) / wholeSize;
    return lead < -MIDDLE ? 0 : lead > MIDDLE ? 2 : 1;
  };
  return REGIONS[band(own.top - whole.top, own.height, whole.height)][
    band(own.left - whole.left, own.width, whole.width)
  ];
}

const pointsAlong = ({ median }: Stroke): Point[] =>
  Array.from({ length: SAMPLES_PER_STROKE }, (_, at) => stretchOf(median, at / SAMPLES_PER_STROKE, 1)[0]);

/**
 * Where some of a glyph's strokes lie, or null if they lie around the rest. A part is placed by what is beside it, so
 * the 工 of 虹 is on the right although it sits low.
 */
export function regionOf(strokes: readonly Stroke[], indexes: readonly number[]): GlyphRegion | null {
  const [whole, own] = [strokes, indexes.map((index) => strokes[index])].map((some) => boxAround(mediansOf(some)));
  if (indexes.length === 1) return regionOfBox(whole, own);
  const { left, top, width, height } = own;
  if (Math.min(width / whole.width, height / whole.height) > AROUND) return null;
  const others = strokes.filter((_, index) => !indexes.includes(index)).flatMap(pointsAlong);
  // As shares of the part's box.
  const places = others.map(([x, y]) => [(x - left) / Math.max(1, width), (y - top) / Math.max(1, height)]);
  const [across, down] = [0, 1].map((axis) => {
    const level = places.filter((place) => Math.abs(place[1 - axis] - 0.5) < 0.5 - CORNER);
    const [before, after] = [level.filter((place) => place[axis] < 0), level.filter((place) => place[axis] > 1)];
    return { band: 1 + Math.sign(before.length) - Math.sign(after.length), samples: before.length + after.length };
  });
  const most = Math.max(across.samples, down.samples);
  if (most === 0) return null;
  // The 矢 of 医 is framed on three sides. So is the 天 of 奏, but that lies low.
  const isFramed = Math.min(across.samples, down.samples) > TIP_SAMPLES && (across.band === 1 || down.band === 1);
  if (isFramed) return regionOfBox(whole, own);
  const bandOf = ({ band, samples }: typeof across) => (samples <= TIP_SAMPLES && most > TIP_SAMPLES ? 1 : band);
  return REGIONS[bandOf(down)][bandOf(across)];
}

const runOf = (line: readonly Point[]) => [
  line[line.length - 1][0] - line[0][0],
  line[line.length - 1][1] - line[0][1],
];

export function kindOfStroke({ median }: Stroke): StrokeKind {
  const length = lengthOfLine(median);
  const [across, down] = runOf(median);
  if (length < SHORT_LENGTH) return 'short';
  if (distanceBetween(median[0], median[median.length - 1]) < STRAIGHT_SHARE * length) return 'other';
  if (Math.abs(down) < SLOPE * across) return 'horizontal';
  if (Math.abs(across) < SLOPE * down) return 'vertical';
  return across < 0 && down > 0 ? 'falling' : 'other';
}

function headingOf({ median }: Stroke, { from, to }: StrokeSpan): Heading {
  const outwards = from === 0 ? -1 : 1;
  const [across, down] = runOf(stretchOf(median, from, to)).map((run) => run * outwards);
  if (Math.abs(across) > Math.abs(down)) return across > 0 ? 'right' : 'left';
  return down > 0 ? 'down' : 'up';
}

/** The stroke that most plainly runs further than in the other glyph, and which way. */
export function reachOf(strokes: readonly Stroke[], { spans }: Side): { stroke: number; heading: Heading } | null {
  if (!spans.length) return null;
  const { stroke } = spans[0];
  const isBoth = spans.filter((span) => span.stroke === stroke).length > 1;
  return { stroke, heading: isBoth ? 'both' : headingOf(strokes[stroke], spans[0]) };
}
