import { distanceBetween, type Point } from '../../strokes';
import type { Drawing } from '../drawing';
import { addAt, DIRECTIONS, gridOf, inDirections } from './grid';

const GRID = gridOf(6, 2);
const SAMPLES_PER_UNIT = 2;
/** A move between strokes counts for this much of a stroke. At 1, joining strokes up would change nothing at all. */
const MOVE_WEIGHT = 0.6;

function addSegment(planes: Float32Array, from: Point, to: Point, weight: number): void {
  const dx = to[0] - from[0];
  const dy = to[1] - from[1];
  const { axis, alongAxis, diagonal, alongDiagonal } = inDirections(dx, dy);
  const samples = Math.ceil(distanceBetween(from, to) * SAMPLES_PER_UNIT);
  for (let sample = 0.5; sample < samples; sample++) {
    const x = from[0] + (dx * sample) / samples;
    const y = from[1] + (dy * sample) / samples;
    addAt(planes, GRID, axis, x, y, (weight * alongAxis) / samples);
    addAt(planes, GRID, diagonal, x, y, (weight * alongDiagonal) / samples);
  }
}

/**
 * How much line runs each way in each cell: the ink alone in 4 orientations, and the pen's whole travel in 8
 * directions. Square roots even out the variance of full and empty cells.
 */
export function directionMaps(lines: Drawing) {
  const travel = new Float32Array(DIRECTIONS * GRID.side * GRID.side);
  const orientations = new Float32Array(travel.length / 2);
  for (const line of lines) {
    for (let index = 1; index < line.length; index++) addSegment(travel, line[index - 1], line[index], 1);
  }
  for (let at = 0, half = orientations.length; at < half; at++)
    orientations[at] = Math.sqrt(travel[at] + travel[at + half]);
  for (let index = 1; index < lines.length; index++) {
    const before = lines[index - 1];
    addSegment(travel, before[before.length - 1], lines[index][0], MOVE_WEIGHT);
  }
  for (let at = 0; at < travel.length; at++) travel[at] = Math.sqrt(travel[at]);
  return { orientations, travel };
}
