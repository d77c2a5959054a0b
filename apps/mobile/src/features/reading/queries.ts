import { listPassages, passageSummary, readPassage, type Tier, type Topic } from '@mandarin/content/passages';
import { keepPreviousData } from '@tanstack/react-query';
import { useContentQuery } from '@/hooks/use-content';

export const usePassageList = (tier: Tier, topic: Topic | null) =>
  useContentQuery(['passages', tier, topic], (pack) => listPassages(pack, tier, topic), {
    placeholderData: keepPreviousData,
  });

export const usePassageSummary = (id: string) =>
  useContentQuery(['passage-summary', id], (pack) => passageSummary(pack, id));

/** Its tier's part must be on the device. */
export const usePassage = (id: string) => useContentQuery(['passage', id], (pack) => readPassage(pack, id));
