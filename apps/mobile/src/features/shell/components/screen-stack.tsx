import type { ParamListBase, StackNavigationState } from '@react-navigation/native';
import { Stack } from 'expo-router';
import { cloneElement, isValidElement, startTransition, useEffect, useLayoutEffect, useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { clamp } from '@/common/clamp';
import { trackScreens } from '@/common/screen-memory';

/** These lead to one another without end. Each keeps its place with `useKeptState` and `useKeptScroll`. */
const ENDLESS_ROUTE = /^(character|word|phrase|map|family|compare|radical|appears-in)(\/|$)/;

/** How many covered screens stay mounted. Back shows the first, and a swipe back uncovers it. */
const COVERED = { least: 1, atRest: 2, most: 5 };
/** Screens far below are mounted and unmounted between taps, once a transition is over. */
const REST_MS = 600;

const SCREEN_OPTIONS = { headerShown: false };

interface NearTheTopProps {
  state: StackNavigationState<ParamListBase>;
  /** The navigator's view, which draws a screen for each route of its `state`. */
  children: ReactNode;
}

const keysOf = (routes: readonly { key: string }[]) => new Set(routes.map(({ key }) => key));

/** Hides the routes that lie deep in the stack from its view. They stay in the history. */
function NearTheTop({ state, children }: NearTheTopProps) {
  const { index } = state;
  const [lastFloor, setLastFloor] = useState(index - COVERED.atRest);
  const floor = clamp(lastFloor, index - COVERED.most, index - COVERED.least);
  if (floor !== lastFloor) setLastFloor(floor);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setLastFloor(index - COVERED.atRest)), REST_MS);
    return () => clearTimeout(timer);
  }, [index]);

  const drawn = useMemo(() => {
    const routes = state.routes.filter(({ name }, at) => at >= floor || !ENDLESS_ROUTE.test(name));
    return { ...state, routes, index: state.index - (state.routes.length - routes.length) };
  }, [state, floor]);
  // Before the effects of a screen that is being unmounted are cleaned up.
  useLayoutEffect(() => trackScreens(keysOf(state.routes), keysOf(drawn.routes)), [state, drawn]);

  return isValidElement<Pick<NearTheTopProps, 'state'>>(children) ? cloneElement(children, { state: drawn }) : children;
}

const layout = ({ state, children }: NearTheTopProps) => <NearTheTop state={state}>{children}</NearTheTop>;

/** The app's stack. However deep it grows, only a few of its screens are mounted. */
export function ScreenStack() {
  return <Stack screenOptions={SCREEN_OPTIONS} layout={layout} />;
}
