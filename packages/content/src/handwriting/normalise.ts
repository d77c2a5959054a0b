import { distanceBetween, type Point } from '../strokes';
import type { Drawing } from './drawing';

/** Each axis takes this share of the other's spread, so that 一 stays flat instead of being stretched to a square. */
const SHARED_SPREAD = 0.1;
/** The ink that a stroke counts for beyond its length, so that dots weigh something and a lone one has a place. */
const DOT_INK = 1e-4;

interface Normalised {
  /** Centred on the ink, with a standard deviation of about 1 on each axis. */
  lines: Drawing;
  /** The logarithm of width over height before the axes were scaled: what tells 日 from 曰. */
  aspect: number;
}

/** Moment normalisation: where and how large a character was drawn no longer matters. */
export function normalised(drawing: Drawing): Normalised {
  let ink = 0;
  let sumX = 0;
  let sumY = 0;
  let squaresX = 0;
  let squaresY = 0;
  for (const line of drawing) {
    for (let index = 0; index < line.length; index++) {
      const from = line[index > 0 ? index - 1 : 0];
      const to = line[index];
      const weight = index > 0 ? distanceBetween(from, to) : DOT_INK;
      ink += weight;
      sumX += (weight * (from[0] + to[0])) / 2;
      sumY += (weight * (from[1] + to[1])) / 2;
      squaresX += (weight * (from[0] * from[0] + from[0] * to[0] + to[0] * to[0])) / 3;
      squaresY += (weight * (from[1] * from[1] + from[1] * to[1] + to[1] * to[1])) / 3;
    }
  }
  const x = sumX / ink;
  const y = sumY / ink;
  const varianceX = Math.max(0, squaresX / ink - x * x);
  const varianceY = Math.max(0, squaresY / ink - y * y);
  const spreadX = Math.sqrt(varianceX + SHARED_SPREAD * (varianceY - varianceX)) || 1;
  const spreadY = Math.sqrt(varianceY + SHARED_SPREAD * (varianceX - varianceY)) || 1;
  return {
    lines: drawing.map((line) => line.map((point): Point => [(point[0] - x) / spreadX, (point[1] - y) / spreadY])),
    aspect: Math.log(spreadX / spreadY),
  };
}
