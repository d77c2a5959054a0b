import { tierForLevel, type Tier, type Topic } from '@mandarin/content/passages';
import { firstLevel } from '@mandarin/study/review';
import { useState } from 'react';
import { useLocks } from '@/features/billing';
import { useProfile } from '@/study/queries';

/** The library opens at the tier of the learner's level, or at the hardest that is open to them. */
export function useStartingTier(): Tier {
  const { startLevel } = useProfile();
  const { openLevels } = useLocks();
  return tierForLevel(firstLevel({ startLevel, openLevels }));
}

export interface LibraryFilter {
  tier: Tier;
  topic: Topic | null;
  /** What a title must hold. */
  title: string;
  hidesRead: boolean;
  knownFirst: boolean;
}

export const UNFILTERED = { topic: null, title: '', hidesRead: false } as const;

export function useLibraryFilter() {
  const [filter, setFilter] = useState<LibraryFilter>({ ...UNFILTERED, tier: useStartingTier(), knownFirst: false });
  return { filter, change: (changed: Partial<LibraryFilter>) => setFilter((before) => ({ ...before, ...changed })) };
}
