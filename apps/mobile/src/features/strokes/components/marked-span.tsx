import { stretchOf, type Stroke } from '@mandarin/content/strokes';
import { Path } from 'react-native-svg';
import { BRUSH_WIDTH, StrokeClip, useClipId, withRunUp } from './stroke-clip';

interface MarkedSpanProps {
  stroke: Stroke;
  /** Shares of the stroke's length. */
  from: number;
  to: number;
  color: string;
}

/** Colours a length of one stroke, out to the tip where it reaches an end. */
export function MarkedSpan({ stroke, from, to, color }: MarkedSpanProps) {
  const clipId = useClipId();
  const stretch = stretchOf(stroke.median, from, to);
  const course = withRunUp(from === 0 ? stretch : stretch.reverse());
  return (
    <>
      <StrokeClip id={clipId} stroke={stroke} />
      <Path
        d={`M ${course.join(' L ')}`}
        clipPath={`url(#${clipId})`}
        fill="none"
        stroke={color}
        strokeWidth={BRUSH_WIDTH}
        strokeLinejoin="round"
      />
    </>
  );
}
