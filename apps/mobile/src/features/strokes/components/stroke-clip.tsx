import { distanceBetween, type Point, type Stroke } from '@mandarin/content/strokes';
import { useId } from 'react';
import { ClipPath, Defs, Path } from 'react-native-svg';

/** Wide enough to cover the thickest stroke. */
export const BRUSH_WIDTH = 160;

/** The brush starts half its width before the stroke, or its round tip would ink the first part all at once. */
export function withRunUp(median: readonly Point[]): Point[] {
  const [[x, y], next] = median;
  const stretch = BRUSH_WIDTH / 2 / Math.max(1, distanceBetween([x, y], next));
  return [[x + (x - next[0]) * stretch, y + (y - next[1]) * stretch], ...median];
}

export const useClipId = (): string => `stroke-${useId().replace(/\W/g, '')}`;

/** Keeps a wide line along a stroke's median within its outline. */
export function StrokeClip({ id, stroke }: { id: string; stroke: Stroke }) {
  return (
    <Defs>
      <ClipPath id={id}>
        <Path d={stroke.outline} />
      </ClipPath>
    </Defs>
  );
}
