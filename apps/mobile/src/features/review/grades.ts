import type { Grade } from '@mandarin/study/records';
import type { IconName } from '@/components/icon';
import type { Accent } from '@/theme';

interface GradeLook {
  accent: Accent;
  icon: IconName;
  /** The way that the card leaves. */
  x: number;
  y: number;
  /** On a keyboard. */
  keys: readonly string[];
}

export const GRADE_LOOKS: Record<Grade, GradeLook> = {
  again: { accent: 'danger', icon: 'arrow-left', x: -1, y: 0, keys: ['ArrowLeft', '1'] },
  good: { accent: 'primary', icon: 'arrow-right', x: 1, y: 0, keys: ['ArrowRight', '2'] },
  easy: { accent: 'meaning', icon: 'arrow-up', x: 0, y: -1, keys: ['ArrowUp', '3'] },
};

/** A drag this long grades the card. */
export const SWIPE_DISTANCE = 90;
// A flick counts for as far as it would carry the card in this time, if it has already moved a third of the way.
const FLICK_SECONDS = 0.12;

/** The grade that a drag points at. Dragging down points at none. */
export function gradeToward(x: number, y: number): Grade | null {
  'worklet';
  if (Math.abs(y) > Math.abs(x)) return y < 0 ? 'easy' : null;
  if (x === 0) return null;
  return x > 0 ? 'good' : 'again';
}

/** The grade that a released drag gives, or null if it fell short or was on its way back. */
export function gradeOfSwipe(x: number, y: number, velocityX: number, velocityY: number): Grade | null {
  'worklet';
  const grade = gradeToward(x, y);
  const distance = grade === 'easy' ? -y : Math.abs(x);
  const speed = grade === 'easy' ? -velocityY : Math.sign(x) * velocityX;
  return distance >= SWIPE_DISTANCE / 3 && distance + speed * FLICK_SECONDS >= SWIPE_DISTANCE ? grade : null;
}
