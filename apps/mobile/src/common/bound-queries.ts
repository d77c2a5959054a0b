import type { Query, QueryCache } from '@tanstack/react-query';

/** Keeps the answers that no screen shows any more down to the last `most`. The library bounds only their age. */
export function boundUnusedQueries(cache: QueryCache, most: number): void {
  const oldestFirst = new Set<Query>();
  cache.subscribe(({ type, query }) => {
    if (type === 'observerAdded' || type === 'removed') oldestFirst.delete(query);
    if (type !== 'observerRemoved' || query.getObserversCount() > 0 || query.gcTime === Infinity) return;
    if (query.queryKey[0] === 'content') oldestFirst.add(query);
    const [oldest] = oldestFirst;
    if (oldestFirst.size > most) cache.remove(oldest);
  });
}
