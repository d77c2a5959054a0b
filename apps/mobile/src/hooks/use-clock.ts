import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

// Looking again each second also notices a clock that was changed, which a timer set in advance would not.
const TICK_MS = 1000;

function onTick(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_MS);
  const foreground = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

/** A value that depends on the time, such as today's date. It renders again only when the value changes. */
export const useClock = <Value extends string | number | boolean | null>(valueAt: (now: number) => Value): Value =>
  useSyncExternalStore(onTick, () => valueAt(Date.now()));
