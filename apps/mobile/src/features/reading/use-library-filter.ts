import { tierForLevel, type Tier, type Topic } from '@mandarin/content/passages';
import { firstLevel } from '@mandarin/study/review';
import { useState } from 'react';
import { useLocks } from '@/features/billing/use-locks';
import { useProfile } from '@/features/study/queries';

/** The library opens at the tier of the learner's level, or at the hardest that is open to them. */
export function useStartingTier(): Tier {
  const { startLevel } = useProfile();
  const { openLevels } = useLocks();
  return tierForLevel(firstLevel({ startLevel, openLevels }));
}

export function useLibraryFilter() {
  const [tier, setTier] = useState(useStartingTier());
  const [topic, setTopic] = useState<Topic | null>(null);
  return { tier, setTier, topic, setTopic };
}
