import { listPassages, passageSummary, readPassage, tierPart, type Tier, type Topic } from '@mandarin/content/passages';
import { keepPreviousData } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePresentParts } from '@/features/downloads/use-parts';
import { useContentPack, useContentQuery } from '@/hooks/use-content';
import { preloadDatabase } from '@/lib/content/open-content';

export const usePassageList = (tier: Tier, topic: Topic | null) =>
  useContentQuery(['passages', tier, topic], (pack) => listPassages(pack, tier, topic), {
    placeholderData: keepPreviousData,
  });

/** Opens a tier's text while its list is browsed, so that the first passage does not wait for that. */
export function useTierOpenedEarly(tier: Tier): void {
  const part = tierPart(tier);
  const pack = useContentPack();
  const isPresent = usePresentParts().has(part);
  useEffect(() => {
    if (isPresent) void preloadDatabase(pack, part);
  }, [pack, part, isPresent]);
}

export const usePassageSummary = (id: string) =>
  useContentQuery(['passage-summary', id], (pack) => passageSummary(pack, id));

/** Its tier's part must be on the device. */
export const usePassage = (id: string) => useContentQuery(['passage', id], (pack) => readPassage(pack, id));
