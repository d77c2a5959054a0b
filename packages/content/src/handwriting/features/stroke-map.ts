import { DOT_SIZE, type StrokeShape } from '../stroke-shape';
import { addAt, gridOf } from './grid';

const GRID = gridOf(4, 1.6);
const TRAITS = 8;

/** Traits that are the same from either end of a stroke, each scaled to vary about as much as a direction does. */
function traitsOf({ runX, runY, bowX, bowY, size }: StrokeShape): number[] {
  const run = runX * runX + runY * runY + 0.01;
  const bow = 1.5 / (size + DOT_SIZE);
  const [present, length, dotLike] = [0.7, 1.2 * size, Math.max(0, 1 - 3 * size)];
  const [level, slanted] = [(0.6 * (runX * runX - runY * runY)) / run, (1.2 * runX * runY) / run];
  const bent = bow * Math.sqrt(bowX * bowX + bowY * bowY);
  return [present, length, dotLike, level, slanted, bent, bow * bowX, bow * bowY];
}

/** What kinds of stroke are centred where. A dot counts as much as a long stroke, and a fold is not two lines. */
export function strokeMap(strokes: readonly StrokeShape[]): Float32Array {
  const planes = new Float32Array(TRAITS * GRID.side * GRID.side);
  for (const stroke of strokes) {
    const traits = traitsOf(stroke);
    for (let plane = 0; plane < TRAITS; plane++) addAt(planes, GRID, plane, stroke.x, stroke.y, traits[plane]);
  }
  return planes;
}
