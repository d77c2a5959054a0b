import { NavigationRouteContext } from '@react-navigation/native';
import { use, useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import { keep, recall, release } from '@/common/screen-memory';

/** Empty outside the navigators, as on a fault screen. */
export const useRouteKey = (): string => use(NavigationRouteContext)?.key ?? '';

/**
 * `useState` for what the learner has opened or chosen on a screen that the stack may unmount while it is covered.
 * `name` must be unique on that screen.
 */
export function useKeptState<Value>(
  name: string,
  initial: Value | (() => Value),
): [Value, Dispatch<SetStateAction<Value>>] {
  const routeKey = useRouteKey();
  const [value, setValue] = useState<Value>(() => {
    const kept = recall<Value>(routeKey, name);
    if (kept) return kept.value;
    return initial instanceof Function ? initial() : initial;
  });
  useEffect(() => {
    keep(routeKey, name, value);
    return () => release(routeKey, name);
  }, [routeKey, name, value]);
  return [value, setValue];
}
