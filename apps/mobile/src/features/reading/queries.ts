import type { ContentPack } from '@mandarin/content/pack';
import {
  knownShares,
  listPassages,
  openWordList,
  passageSummary,
  readPassage,
  tierPart,
  type WordKnowledge,
  type PassageSummary,
  type ReadableText,
  type Tier,
  type Topic,
} from '@mandarin/content/passages';
import { lastRatings } from '@mandarin/study/reading';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { usePresentParts } from '@/features/downloads';
import { useLearnedIds, useProfile, useReadingLogs } from '@/study/queries';
import { contentQuery, useContentPack, useContentQuery } from '@/hooks/use-content';
import { preloadPart } from '@/lib/content/open-content';

export const passageListQuery = (pack: ContentPack, tier: Tier, topic: Topic | null) =>
  contentQuery(pack, ['passages', tier, topic], () => listPassages(pack, tier, topic));

export const usePassageList = (tier: Tier, topic: Topic | null) =>
  useQuery({ ...passageListQuery(useContentPack(), tier, topic), placeholderData: keepPreviousData });

/** Reads one passage while its list is browsed. That opens all that any other needs, so the first tap doesn't wait for it. */
export function useReaderOpenedEarly(sample: PassageSummary | undefined): void {
  const part = sample && tierPart(sample.tier);
  const pack = useContentPack();
  const isPresent = usePresentParts().has(part ?? '');
  useEffect(() => {
    if (isPresent && part) void preloadPart(part, () => readPassage(pack, sample.id));
  }, [pack, part, isPresent, sample]);
}

export const usePassageSummary = (id: string) =>
  useContentQuery(['passage-summary', id], (pack) => passageSummary(pack, id));

/** Its tier's part must be on the device. */
export const usePassage = (id: string) => useContentQuery(['passage', id], (pack) => readPassage(pack, id));

/** Long enough to scroll back a little. A text that is read through is never all in memory. */
const SECTION_KEPT_MS = 3000;

export function useSection(text: ReadableText, index: number) {
  return useQuery({
    queryKey: ['section', text.id, index],
    queryFn: () => text.readSection(index),
    initialData: text.atHand.at(index),
    placeholderData: keepPreviousData,
    gcTime: SECTION_KEPT_MS,
  });
}

export function useLastRatings(): ReadonlyMap<string, number> {
  const logs = useReadingLogs();
  return useMemo(() => lastRatings(logs), [logs]);
}

/** What the learner's cards and starting level say that they know. Undefined while it loads, or is not wanted. */
export function useKnowledge(isWanted = true): WordKnowledge | undefined {
  const { startLevel } = useProfile();
  const learnedIds = useLearnedIds();
  const { data: list } = useContentQuery(['word-list'], openWordList, { enabled: isWanted });
  return useMemo(() => {
    if (!isWanted || !list) return undefined;
    // A subject's id starts with its simplified spelling.
    return { startLevel, list, learned: new Set(Array.from(learnedIds, (id) => id.split('|')[0])) };
  }, [isWanted, list, startLevel, learnedIds]);
}

export function useKnownShares(tier: Tier): ReadonlyMap<string, number> | undefined {
  const pack = useContentPack();
  const knowledge = useKnowledge();
  const learned = useMemo(() => [...(knowledge?.learned ?? [])].join(), [knowledge]);
  return useQuery({
    queryKey: ['known-shares', tier, knowledge?.startLevel, learned],
    queryFn: knowledge ? () => knownShares(pack, tier, knowledge) : skipToken,
    placeholderData: keepPreviousData,
  }).data;
}
