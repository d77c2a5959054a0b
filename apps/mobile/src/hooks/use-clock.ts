import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

// Looking again each second also notices a clock that was changed, which a timer set in advance would not.
const TICK_MS = 1000;

const listeners = new Set<() => void>();
let stopClock: (() => void) | undefined;

function startClock(): () => void {
  const tick = () => listeners.forEach((listener) => listener());
  const timer = setInterval(tick, TICK_MS);
  const foreground = AppState.addEventListener('change', tick);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

/** One clock runs for all, while anything listens. */
function onTick(listener: () => void): () => void {
  if (listeners.size === 0) stopClock = startClock();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopClock?.();
  };
}

/** A value that depends on the time, such as today's date. It renders again only when the value changes. */
export const useClock = <Value extends string | number | boolean | null>(valueAt: (now: number) => Value): Value =>
  useSyncExternalStore(onTick, () => valueAt(Date.now()));
