import { useEffect, useState } from 'react';

/** `value` as it was `delayMs` ago, for what must wait out an animation. */
export function useLagging<Value>(value: Value, delayMs: number): Value {
  const [lagging, setLagging] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setLagging(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return delayMs === 0 ? value : lagging;
}
