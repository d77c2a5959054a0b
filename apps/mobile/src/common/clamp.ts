export function clamp(value: number, least: number, most: number): number {
  'worklet';
  return Math.max(least, Math.min(most, value));
}
