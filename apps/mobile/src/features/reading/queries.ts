import type { ContentPack } from '@mandarin/content/pack';
import { listPassages, passageSummary, readPassage, tierPart, type Tier, type Topic } from '@mandarin/content/passages';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePresentParts } from '@/features/downloads/use-parts';
import { contentQuery, useContentPack, useContentQuery } from '@/hooks/use-content';
import { preloadPart } from '@/lib/content/open-content';

export const passageListQuery = (pack: ContentPack, tier: Tier, topic: Topic | null) =>
  contentQuery(pack, ['passages', tier, topic], () => listPassages(pack, tier, topic));

export const usePassageList = (tier: Tier, topic: Topic | null) =>
  useQuery({ ...passageListQuery(useContentPack(), tier, topic), placeholderData: keepPreviousData });

/** Opens a tier's text while its list is browsed, so that the first passage does not wait for that. */
export function useTierOpenedEarly(tier: Tier): void {
  const part = tierPart(tier);
  const pack = useContentPack();
  const isPresent = usePresentParts().has(part);
  useEffect(() => {
    if (isPresent) void preloadPart(part, pack.database);
  }, [pack, part, isPresent]);
}

export const usePassageSummary = (id: string) =>
  useContentQuery(['passage-summary', id], (pack) => passageSummary(pack, id));

/** Its tier's part must be on the device. */
export const usePassage = (id: string) => useContentQuery(['passage', id], (pack) => readPassage(pack, id));
