import { boxAround, type Point } from '../strokes';

/** The points of one stroke, from pen down to pen up. */
export type PenLine = readonly Point[];
/** Strokes in the order that they were drawn, in any unit, with y pointing down. */
export type Drawing = readonly PenLine[];

/** No glyph has more than 33 strokes. Strokes past this many are ignored, which bounds the time of a match. */
const MAX_STROKES = 48;
/** Wobbles smaller than this share of the drawing are the hand's or the screen's, not the character's. */
const WOBBLE = 0.012;
const MAX_CORNERS = 64;

/** Drops the points that lie within `tolerance` of the line through the rest (Douglas and Peucker). */
export function simplified(line: PenLine, tolerance: number): Point[] {
  const kept = [line[0]];
  const ends = line.length > 1 ? [line.length - 1] : [];
  let start = 0;
  while (ends.length > 0) {
    const end = ends[ends.length - 1];
    const corner = farthestBetween(line, start, end, tolerance);
    if (corner === null) {
      kept.push(line[end]);
      start = end;
      ends.pop();
    } else ends.push(corner);
  }
  return kept;
}

function farthestBetween(line: PenLine, start: number, end: number, tolerance: number): number | null {
  const x = line[start][0];
  const y = line[start][1];
  const dx = line[end][0] - x;
  const dy = line[end][1] - y;
  const span = dx * dx + dy * dy || 1;
  let farthest = null;
  let greatest = tolerance * tolerance;
  for (let index = start + 1; index < end; index++) {
    const px = line[index][0] - x;
    const py = line[index][1] - y;
    const along = (px * dx + py * dy) / span;
    const foot = along < 0 ? 0 : along > 1 ? 1 : along;
    const distance = (px - foot * dx) * (px - foot * dx) + (py - foot * dy) * (py - foot * dy);
    if (distance > greatest) {
      greatest = distance;
      farthest = index;
    }
  }
  return farthest;
}

const thinned = (line: PenLine, most: number): PenLine =>
  line.length <= most
    ? line
    : Array.from({ length: most }, (_, index) => line[Math.round((index * (line.length - 1)) / (most - 1))]);

/** A drawing of any size and length as a bounded number of corners in the unit square. */
export function tidied(drawing: Drawing): Drawing {
  const lines = drawing
    .slice(0, MAX_STROKES)
    .map((line) => thinned(line, 4 * MAX_CORNERS).filter((point) => Number.isFinite(point[0] * point[1])))
    .filter((line) => line.length > 0);
  const { left, top, width, height } = boxAround(lines);
  const side = Math.max(width, height) || 1;
  return lines.map((line) => {
    const inSquare = line.map((point): Point => [(point[0] - left) / side, (point[1] - top) / side]);
    return thinned(simplified(inSquare, WOBBLE), MAX_CORNERS);
  });
}
