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

interface Box {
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
