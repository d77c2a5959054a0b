import { useEffect, useRef } from 'react';
import { Easing } from 'react-native';
import { useReducedMotion } from '@/lib/reduced-motion';
import type { GrowingPathProps } from '../types';

const ease = Easing.inOut(Easing.quad);

/** Without Reanimated, which in a browser shares the main thread, and would have to be loaded for a character to open. */
export function GrowingPath({ length, durationMs, ...line }: GrowingPathProps) {
  const path = useRef<SVGPathElement>(null);
  const reducedMotion = useReducedMotion();
  useEffect(() => {
    const startedAt = reducedMotion ? -Infinity : performance.now();
    let frame = requestAnimationFrame(function grow() {
      const share = Math.min(1, (performance.now() - startedAt) / durationMs);
      path.current?.setAttribute('stroke-dashoffset', String(length * (1 - ease(share))));
      if (share < 1) frame = requestAnimationFrame(grow);
    });
    return () => cancelAnimationFrame(frame);
  }, [length, durationMs, reducedMotion]);

  return (
    <path {...line} ref={path} fill="none" strokeLinecap="round" strokeLinejoin="round" strokeDashoffset={length} />
  );
}
