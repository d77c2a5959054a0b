import { listPassages, passageSummary, readPassage, tierPart, type Tier, type Topic } from '@mandarin/content/passages';
import { keepPreviousData } from '@tanstack/react-query';
import { usePresentParts } from '@/features/downloads/use-parts';
import { useContentQuery } from '@/hooks/use-content';

export const usePassageList = (tier: Tier, topic: Topic | null) =>
  useContentQuery(['passages', tier, topic], (pack) => listPassages(pack, tier, topic), {
    placeholderData: keepPreviousData,
  });

/** Opens a tier's text while its list is browsed, so that the first passage does not wait for that. */
export function useTierOpenedEarly(tier: Tier): void {
  const part = tierPart(tier);
  const enabled = usePresentParts().has(part);
  useContentQuery(['opened', part], (pack) => pack.database(part).then(() => true), { enabled });
}

export const usePassageSummary = (id: string) =>
  useContentQuery(['passage-summary', id], (pack) => passageSummary(pack, id));

/** Its tier's part must be on the device. */
export const usePassage = (id: string) => useContentQuery(['passage', id], (pack) => readPassage(pack, id));
