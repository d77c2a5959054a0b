import type { ContentPack } from '@mandarin/content/pack';
import { useQuery, type QueryKey, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { createContext, use } from 'react';

export const ContentPackContext = createContext<ContentPack | null>(null);

export function useContentPack(): ContentPack {
  const pack = use(ContentPackContext);
  if (!pack) throw new Error('The content pack is used outside its gate');
  return pack;
}

/** A read of the content pack. `read` resolves with null, never undefined, for what is not there. */
export const contentQuery = <Data>(pack: ContentPack, key: QueryKey, read: (pack: ContentPack) => Promise<Data>) => ({
  queryKey: ['content', ...key],
  queryFn: () => read(pack),
});

export function useContentQuery<Data>(
  key: QueryKey,
  read: (pack: ContentPack) => Promise<Data>,
  options?: Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>,
): UseQueryResult<Data> {
  const pack = useContentPack();
  return useQuery({ ...options, ...contentQuery(pack, key, read) });
}
