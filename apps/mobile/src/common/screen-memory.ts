/** What a screen leaves behind while it lies too deep in the stack to stay mounted. */
interface ScreenMemory {
  isPutAway: boolean;
  values: Map<string, unknown>;
}

const byRouteKey = new Map<string, ScreenMemory>();

function memoryOf(routeKey: string): ScreenMemory {
  const memory = byRouteKey.get(routeKey) ?? { isPutAway: false, values: new Map() };
  byRouteKey.set(routeKey, memory);
  return memory;
}

/** The value that was kept under this name, if any. */
export function recall<Value>(routeKey: string, name: string): { value: Value } | undefined {
  const values = byRouteKey.get(routeKey)?.values;
  return values?.has(name) ? { value: values.get(name) as Value } : undefined;
}

export const keep = (routeKey: string, name: string, value: unknown): void =>
  void memoryOf(routeKey).values.set(name, value);

/** For when a value's owner unmounts. The value outlives it only if the whole screen is being put away. */
export function release(routeKey: string, name: string): void {
  const memory = byRouteKey.get(routeKey);
  if (!memory?.isPutAway) memory?.values.delete(name);
}

/** The stack reports its screens, and which of them are mounted. Those that have left it are forgotten. */
export function trackScreens(inStack: ReadonlySet<string>, mounted: ReadonlySet<string>): void {
  for (const key of byRouteKey.keys()) if (!inStack.has(key)) byRouteKey.delete(key);
  for (const key of inStack) memoryOf(key).isPutAway = !mounted.has(key);
}
