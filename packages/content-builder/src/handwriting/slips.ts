import type { Drawing, PenLine } from '@mandarin/content/handwriting';
import { distanceBetween, type Point } from '@mandarin/content/strokes';
import type { Chance } from './chance';

type Slip = (lines: Drawing, chance: Chance) => Drawing;

const joinedAt = (lines: Drawing, at: number): Drawing => lines.toSpliced(at, 2, lines.slice(at, at + 2).flat());

/** The shortest leg that a writer would take for a stroke, in the units of the glyph's square. */
const SHORTEST_LEG = 120;

function isCorner(line: PenLine, point: number): boolean {
  const [start, end] = [line[0], line[line.length - 1]];
  const [before, after] = [distanceBetween(start, line[point]), distanceBetween(line[point], end)];
  return Math.min(before, after) > SHORTEST_LEG && distanceBetween(start, end) < 0.85 * (before + after);
}

/** What goes wrong with the order, the direction and the number of strokes. */
const SLIPS = {
  shuffled: (lines, chance) =>
    lines
      .map((line) => ({ line, rank: chance.between(0, 1) }))
      .sort((a, b) => a.rank - b.rank)
      .map(({ line }) => line),
  /** One stroke is written up to three strokes early or late. */
  misordered(lines, chance) {
    const from = chance.below(lines.length);
    return lines.toSpliced(from, 1).toSpliced(Math.max(0, from - 3 + chance.below(7)), 0, lines[from]);
  },
  reversed: (lines, chance) => lines.map((line) => (chance.happens(0.25) ? line.toReversed() : line)),
  /** A nearly level sweep, like the top of 千, is taken for a bar and written from the left. */
  rightwards: (lines) =>
    lines.map((line) => {
      const [from, to] = [line[0], line[line.length - 1]];
      return from[0] - to[0] > 1.7 * Math.abs(to[1] - from[1]) ? line.toReversed() : line;
    }),
  joined: (lines, chance) => joinedAt(lines, chance.below(lines.length - 1)),
  /** Running script: the pen stays down after many strokes. */
  cursive(lines, chance) {
    const share = chance.between(0.2, 0.7);
    return lines.reduceRight((done, _, at) => (chance.happens(share) ? joinedAt(done, at) : done), lines);
  },
  /** The pen is lifted at a corner. */
  split(lines, chance) {
    const corners = lines.flatMap((line, at) =>
      [...line.keys()].filter((point) => isCorner(line, point)).map((point) => ({ at, point })),
    );
    if (corners.length === 0) return lines;
    const { at, point } = corners[chance.below(corners.length)];
    return lines.toSpliced(at, 1, lines[at].slice(0, point + 1), lines[at].slice(point));
  },
  missing: (lines, chance) => (lines.length < 4 ? lines : lines.toSpliced(chance.below(lines.length), 1)),
  /** One bar or dot too many, beside a real one. */
  extra(lines, chance) {
    const at = chance.below(lines.length);
    const [dx, dy] = [chance.error(90), chance.error(90)];
    const copy = lines[at].slice(0, 2).map(([x, y]): Point => [x + dx, y + dy]);
    return lines.length < 4 ? lines : lines.toSpliced(at, 0, copy);
  },
} satisfies Record<string, Slip>;

export type SlipRates = Partial<Record<keyof typeof SLIPS, number>>;

/** Makes each slip with its probability, in the order that they are listed. */
export const withSlips = (lines: Drawing, rates: SlipRates, chance: Chance): Drawing =>
  Object.entries(rates).reduce(
    (slipped, [name, rate]) => (chance.happens(rate) ? SLIPS[name as keyof SlipRates](slipped, chance) : slipped),
    lines,
  );
