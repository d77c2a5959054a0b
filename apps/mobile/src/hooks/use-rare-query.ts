import {
  notifyManager,
  QueryObserver,
  useQueryClient,
  type QueryObserverOptions,
  type QueryObserverResult,
} from '@tanstack/react-query';
import { useCallback, useMemo, useSyncExternalStore } from 'react';

/**
 * For a query that few of many rows need: given null it costs nothing, where a disabled `useQuery` costs nearly as much
 * as any other. `options` must be memoised.
 */
export function useRareQuery<Data>(options: QueryObserverOptions<Data> | null): QueryObserverResult<Data> | undefined {
  const client = useQueryClient();
  const observer = useMemo(() => options && new QueryObserver(client, options), [client, options]);
  const subscribe = useCallback(
    (onChange: () => void) => observer?.subscribe(notifyManager.batchCalls(onChange)) ?? (() => undefined),
    [observer],
  );
  return useSyncExternalStore(subscribe, () => observer?.getCurrentResult());
}
