import type { Point } from './types';

export function distanceBetween(from: Point, to: Point): number {
  const dx = to[0] - from[0];
  const dy = to[1] - from[1];
  return Math.sqrt(dx * dx + dy * dy);
}

export function lengthOfLine(points: readonly Point[]): number {
  let length = 0;
  for (let index = 1; index < points.length; index++) length += distanceBetween(points[index - 1], points[index]);
  return length;
}

/** The part of a line between two shares of its length. */
export function stretchOf(points: readonly Point[], from: number, to: number): Point[] {
  const total = lengthOfLine(points);
  const stretch: Point[] = [];
  let walked = 0;
  for (let index = 1; index < points.length; index++) {
    const [start, end] = [points[index - 1], points[index]];
    const length = distanceBetween(start, end);
    const shares = [from, to].map((share) => Math.max(0, Math.min(1, (share * total - walked) / length)));
    if (shares[0] < shares[1]) {
      for (const share of shares)
        stretch.push([start[0] + share * (end[0] - start[0]), start[1] + share * (end[1] - start[1])]);
    }
    walked += length;
  }
  return stretch;
}

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

export function boxAround(lines: readonly (readonly Point[])[]): Box {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const line of lines) {
    for (const point of line) {
      left = Math.min(left, point[0]);
      right = Math.max(right, point[0]);
      top = Math.min(top, point[1]);
      bottom = Math.max(bottom, point[1]);
    }
  }
  return { left, top, width: right - left, height: bottom - top };
}
