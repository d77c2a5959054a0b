// A glyph's overall look: how much ink runs in each direction in each region of its square.
import { distanceBetween, GLYPH_SIDE, lengthOfLine, type Stroke } from '@mandarin/content/strokes';
import { sum } from '../../collections';
import { unboxed } from '../../strokes/unboxed';
import { evenLine } from '../shapes';

const GRID = 6;
const DIRECTIONS = 4;
const INK_LENGTH = GRID * GRID * DIRECTIONS;
const STEP = GLYPH_SIDE / 24;
/** How far ink spreads, in cells. More forgives more shifting. */
const BLUR = 0.55;
/** More than single precision can add to a squared distance. */
const ROUNDING = 1e-4;
const CELLS_ALONG = Array.from({ length: GRID }, (_, index) => index);

function spread(position: number): number[] {
  const cell = (position / GLYPH_SIDE) * GRID - 0.5;
  return CELLS_ALONG.map((index) => Math.exp(-((index - cell) ** 2) / (2 * BLUR ** 2)));
}

function inkOf(strokes: readonly Stroke[]): Float32Array {
  const ink = new Float32Array(INK_LENGTH);
  for (const median of strokes.map((stroke) => unboxed(stroke.median))) {
    const line = evenLine(median, 2 + Math.floor(lengthOfLine(median) / STEP));
    for (let index = 1; index < line.length; index++) {
      const [from, to] = [line[index - 1], line[index]];
      const turn = (Math.atan2(to[1] - from[1], to[0] - from[0]) / Math.PI + 1) * DIRECTIONS;
      const [first, second] = [Math.floor(turn) % DIRECTIONS, (Math.floor(turn) + 1) % DIRECTIONS];
      const [across, down] = [spread((from[0] + to[0]) / 2), spread((from[1] + to[1]) / 2)];
      const length = distanceBetween(from, to);
      for (let cell = 0; cell < GRID * GRID; cell++) {
        const amount = length * across[cell % GRID] * down[Math.floor(cell / GRID)];
        ink[cell * DIRECTIONS + first] += amount * (1 - (turn % 1));
        ink[cell * DIRECTIONS + second] += amount * (turn % 1);
      }
    }
  }
  return unit(ink.map(Math.sqrt));
}

/** From -1 to 1, and about 0 between strangers. */
export function inkLikeness(one: Float32Array, other: Float32Array): number {
  let product = 0;
  // A cell at a time, since this runs for millions of pairs.
  for (let at = 0; at < INK_LENGTH; at += DIRECTIONS) {
    product +=
      one[at] * other[at] + one[at + 1] * other[at + 1] + one[at + 2] * other[at + 2] + one[at + 3] * other[at + 3];
  }
  return product;
}

/** Whether `inkLikeness` reaches `least`. It is 1 less half their squared distance, so strangers are known early. */
export function isInkAlike(one: Float32Array, other: Float32Array, least: number): boolean {
  let room = 2 * (1 - least) + ROUNDING;
  for (let at = 0; at < INK_LENGTH; at += DIRECTIONS) {
    const flat = one[at] - other[at];
    const falling = one[at + 1] - other[at + 1];
    const upright = one[at + 2] - other[at + 2];
    const rising = one[at + 3] - other[at + 3];
    room -= flat * flat + falling * falling + upright * upright + rising * rising;
    if (room < 0) return false;
  }
  return inkLikeness(one, other) >= least;
}

function unit(vector: Float32Array): Float32Array {
  const length = Math.sqrt(inkLikeness(vector, vector));
  return vector.map((value) => value / length);
}

/** The ink of each glyph, less what all glyphs have in common. */
export function distinctiveInk(glyphs: readonly (readonly Stroke[])[]): Float32Array[] {
  const inks = glyphs.map(inkOf);
  const mean = new Float32Array(INK_LENGTH).map((_, index) => sum(inks.map((ink) => ink[index])) / inks.length);
  return inks.map((ink) => unit(ink.map((value, index) => value - mean[index])));
}
