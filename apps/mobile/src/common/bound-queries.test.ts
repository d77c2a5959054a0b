import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { boundUnusedQueries } from './bound-queries';

test('only the content that was shown last is kept, beside whatever is still shown', () => {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: 60_000, staleTime: Infinity } } });
  boundUnusedQueries(client.getQueryCache(), 2);
  const show = (...queryKey: string[]) =>
    new QueryObserver(client, { queryKey, initialData: 'read' }).subscribe(() => undefined);

  const hide = show('content', 'shown');
  show('records')();
  for (const name of ['a', 'b', 'a', 'c']) show('content', name)();

  const kept = client.getQueryCache().getAll();
  expect(kept.map(({ queryKey }) => queryKey.at(-1))).toEqual(['shown', 'records', 'a', 'c']);
  hide();
  client.clear();
});
