import { lengthOfLine, type Stroke } from '@mandarin/content/strokes';
import { brushMs } from '../use-stroke-playback';
import { GrowingPath } from './growing-path';
import { BRUSH_WIDTH, StrokeClip, useClipId, withRunUp } from './stroke-clip';

/** One stroke being written: a wide line that grows along the median, clipped to the outline. */
export function BrushedStroke({ stroke, color }: { stroke: Stroke; color: string }) {
  const clipId = useClipId();
  const course = withRunUp(stroke.median);
  const length = lengthOfLine(course);
  return (
    <>
      <StrokeClip id={clipId} stroke={stroke} />
      <GrowingPath
        d={`M ${course.join(' L ')}`}
        clipPath={`url(#${clipId})`}
        stroke={color}
        strokeWidth={BRUSH_WIDTH}
        strokeDasharray={`${length} ${length + BRUSH_WIDTH}`}
        length={length}
        durationMs={brushMs(stroke)}
      />
    </>
  );
}
