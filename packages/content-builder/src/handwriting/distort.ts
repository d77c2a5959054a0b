// Imitates handwriting. Lengths are in the units of the glyph's square, whose side is 1024, and every error is
// multiplied by how untidy the writer is.
import { simplified, type Drawing, type PenLine } from '@mandarin/content/handwriting';
import { boxAround, distanceBetween, GLYPH_SIDE, lengthOfLine, type Point } from '@mandarin/content/strokes';
import { anchorsOf, placeOn, towards, type Anchor } from './anchors';
import type { Chance } from './chance';

const LONGEST_HOOK = 170;
const DOT_LENGTH = 200;
const TYPICAL_GAP_SHARE = 0.6;
const TYPICAL_UPRIGHTNESS = 0.25;

interface Writer {
  chance: Chance;
  untidiness: number;
}

/** Hooks are left off, or made shorter or longer. */
function withOwnHook(line: PenLine, { chance }: Writer): PenLine {
  if (line.length < 3) return line;
  const [before, corner, tip] = line.slice(-3);
  const hook = distanceBetween(corner, tip);
  const turnsSharply = distanceBetween(before, tip) ** 2 < distanceBetween(before, corner) ** 2 + 1.5 * hook ** 2;
  if (!turnsSharply || hook > Math.min(LONGEST_HOOK, lengthOfLine(line) / 4)) return line;
  return [...line.slice(0, -1), towards(corner, tip, chance.happens(0.3) ? 0 : chance.between(0.4, 1.8))];
}

/** Printed type, which learners copy, stands upright where the brush sweeps to the left: the first stroke of 月. */
function upright(line: PenLine, share: number): PenLine {
  const [start, end] = [line[0], line[line.length - 1]];
  const isSteepSweep = end[0] < start[0] && end[1] - start[1] > Math.max(2 * DOT_LENGTH, 1.5 * (start[0] - end[0]));
  const middle = start[0] + (end[0] - start[0]) / 3;
  return isSteepSweep ? line.map((point) => towards(point, [middle, point[1]], share)) : line;
}

/** Each leg of a folded stroke is made longer or shorter. */
function withOwnLegs(line: PenLine, { chance, untidiness }: Writer): PenLine {
  let [x, y] = line[0];
  return line.map((point, index) => {
    const from = line[Math.max(0, index - 1)];
    const stretch = Math.exp(chance.error(0.1 * untidiness));
    return [(x += (point[0] - from[0]) * stretch), (y += (point[1] - from[1]) * stretch)];
  });
}

const rounded = (line: PenLine, share: number): PenLine =>
  line.flatMap((point, index) =>
    index === 0 || index === line.length - 1
      ? [point]
      : [towards(point, line[index - 1], share), towards(point, line[index + 1], share)],
  );

interface Errors {
  shift: number;
  stretch: number;
  shear: number;
  turn: number;
}

/** Moves, stretches, shears and turns some strokes together, about their centre. */
function misplaced(lines: Drawing, { shift, stretch, shear, turn }: Errors, { chance, untidiness }: Writer): Drawing {
  const { left, top, width, height } = boxAround(lines);
  const centreX = left + width / 2;
  const centreY = top + height / 2;
  const toX = centreX + chance.error(shift * untidiness);
  const toY = centreY + chance.error(shift * untidiness);
  const angle = chance.error(turn * untidiness);
  const xx = Math.exp(chance.error(stretch * untidiness));
  const xy = chance.error(shear * untidiness) - angle;
  const yx = chance.error(shear * untidiness) + angle;
  const yy = Math.exp(chance.error(stretch * untidiness));
  return lines.map((line) =>
    line.map((point): Point => {
      const x = point[0] - centreX;
      const y = point[1] - centreY;
      return [toX + xx * x + xy * y, toY + yx * x + yy * y];
    }),
  );
}

function withStrokeErrors(line: PenLine, writer: Writer): PenLine {
  const { chance, untidiness } = writer;
  const isDot = lengthOfLine(line) < DOT_LENGTH;
  const errors = { shift: 14, stretch: isDot ? 0.25 : 0.08, shear: 0, turn: isDot ? 0.25 : 0.05 };
  // Even a neat writer has learnt a stroke or two differently.
  const hand = chance.happens(0.08) ? { chance, untidiness: untidiness + 2 } : writer;
  const tremor = 8 * untidiness;
  return misplaced([line], errors, hand)[0].map((point) => [
    point[0] + chance.error(tremor),
    point[1] + chance.error(tremor),
  ]);
}

function overlapAt(lines: Drawing, cut: number): number {
  const [a, b] = [boxAround(lines.slice(0, cut)), boxAround(lines.slice(cut))];
  const across = Math.min(a.left + a.width, b.left + b.width) - Math.max(a.left, b.left);
  const down = Math.min(a.top + a.height, b.top + b.height) - Math.max(a.top, b.top);
  return Math.min(across / (Math.min(a.width, b.width) + 1), down / (Math.min(a.height, b.height) + 1));
}

/** Parts are written one after another, so a cut in the stroke order whose sides barely overlap divides two parts. */
function withPartErrors(lines: Drawing, writer: Writer, depth: number): Drawing {
  if (lines.length < 4 || depth === 0) return lines;
  const cuts = Array.from({ length: 4 }, () => 2 + writer.chance.below(lines.length - 3));
  const overlaps = cuts.map((cut) => overlapAt(lines, cut));
  const cut = cuts[overlaps.indexOf(Math.min(...overlaps))];
  return [lines.slice(0, cut), lines.slice(cut)].flatMap((part) =>
    misplaced(withPartErrors(part, writer, depth - 1), { shift: 22, stretch: 0.11, shear: 0.03, turn: 0.02 }, writer),
  );
}

/** A gentle swell across the square, as how far it moves each point. */
function wave({ chance, untidiness }: Writer): (point: Point) => number {
  const [size, phase] = [chance.error(40 * untidiness), chance.between(0, 2 * Math.PI)];
  const [alongX, alongY] = [chance.error(4 / GLYPH_SIDE), chance.error(4 / GLYPH_SIDE)];
  return (point) => size * Math.sin(phase + alongX * point[0] + alongY * point[1]);
}

/** Crowds one region and widens another. */
function warped(lines: Drawing, writer: Writer): Drawing {
  const [x1, x2, y1, y2] = [wave(writer), wave(writer), wave(writer), wave(writer)];
  return lines.map((line) => line.map((point) => [point[0] + x1(point) + x2(point), point[1] + y1(point) + y2(point)]));
}

/** However far strokes stray, a writer who is looking ends most of them where they belong on their neighbours. */
function anchored(lines: Drawing, anchors: readonly Anchor[], { chance, untidiness }: Writer): Drawing {
  const moved = lines.map((line) => [...line]);
  const care = chance.between(0.4, 1);
  // The brush leaves gaps that print and pens often close: the bars of 目, the dots of 立.
  const gapShare = chance.between(0, 2 * TYPICAL_GAP_SHARE);
  for (const { stroke, point, on, offset, stopsShort } of anchors) {
    if (!chance.happens(care)) continue;
    const [x, y] = placeOn(moved, on);
    const share = stopsShort ? gapShare : 1;
    const aim = 11 * untidiness;
    moved[stroke][point] = [x + offset[0] * share + chance.error(aim), y + offset[1] * share + chance.error(aim)];
  }
  return moved;
}

/** The middle of the ways to write a glyph: what a drawing's strokes are compared with. */
export function typicalHand(lines: Drawing): Drawing {
  const typical = lines.map((line) => [...line]);
  for (const { stroke, point, on, stopsShort } of anchorsOf(lines)) {
    if (stopsShort) typical[stroke][point] = towards(placeOn(lines, on), lines[stroke][point], TYPICAL_GAP_SHARE);
  }
  return typical.map((line) => upright(line, TYPICAL_UPRIGHTNESS));
}

/** Returns a function that writes a glyph anew each time, with the right strokes in the right order. */
export function imitator(lines: Drawing, chance: Chance): (untidiness: number) => Drawing {
  const anchors = anchorsOf(lines);
  return (untidiness) => {
    const writer = { chance, untidiness };
    const uprightness = chance.happens(0.4) ? chance.between(0.2, 1) : 0;
    const straightening = chance.happens(0.3) ? chance.between(20, 60) : 0;
    const rounding = chance.happens(0.5) ? chance.between(0.1, 0.35) : 0;

    const strokes = lines.map((line) =>
      withStrokeErrors(withOwnLegs(upright(withOwnHook(line, writer), uprightness), writer), writer),
    );
    const placed = anchored(warped(withPartErrors(strokes, writer, 2), writer), anchors, writer);
    const styled = placed
      .map((line) => (straightening ? simplified(line, straightening) : line))
      .map((line) => (rounding ? rounded(line, rounding) : line));
    return misplaced(styled, { shift: 0, stretch: 0.14, shear: 0.07, turn: 0.03 }, writer);
  };
}
