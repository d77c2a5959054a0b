import { wordsWith } from '@mandarin/content/dictionary';
import { search, sentenceLevelsWhere, type GroupLengths } from '@mandarin/content/search';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useLocks } from '@/features/billing';
import { usePresentParts } from '@/features/downloads';
import { useContentPack, useContentQuery } from '@/hooks/use-content';
import { useRegion } from '@/hooks/use-region';
import { useScript } from '@/hooks/use-script';
import { queryClient } from '@/common/query-client';

/** Long enough to serve a backspace, and short enough that the answers to every keystroke don't pile up. */
const RESULTS_KEPT_MS = 30_000;

/**
 * Each text has its own key, so a slow answer can't replace a newer one. The last answer shows meanwhile, and a search
 * that nothing waits for any more is aborted.
 */
export function useSearchResults(text: string, lengths: GroupLengths) {
  const pack = useContentPack();
  const { isLocked } = useLocks();
  const region = useRegion();
  const present = usePresentParts();
  const sentenceLevels = sentenceLevelsWhere((part, level) => present.has(part) && !isLocked({ level }));
  return useQuery({
    queryKey: ['content', 'search', text, lengths, sentenceLevels, region],
    queryFn: async ({ signal }) => ({
      text,
      ...(await search(pack, text, { lengths, sentenceLevels, region, signal })),
    }),
    placeholderData: keepPreviousData,
    gcTime: RESULTS_KEPT_MS,
  });
}

export const isSearching = (): boolean => queryClient.isFetching({ queryKey: ['content', 'search'] }) > 0;

export function useWordsWith(text: string, limit: number, reading?: string) {
  const script = useScript();
  return useContentQuery(
    ['words-with', text, script, limit, reading],
    (pack) => wordsWith(pack, text, script, limit, reading),
    { placeholderData: keepPreviousData },
  );
}
