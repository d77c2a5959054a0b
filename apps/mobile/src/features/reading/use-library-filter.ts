import { tierForLevel, type Topic } from '@mandarin/content/passages';
import { useState } from 'react';
import { useLocks } from '@/features/billing/use-locks';
import { useProfile } from '@/features/study/queries';

/** The library opens at the tier of the learner's level, or at the hardest that is open to them. */
export function useLibraryFilter() {
  const { startLevel } = useProfile();
  const { openLevels } = useLocks();
  const [tier, setTier] = useState(() => tierForLevel(Math.min(startLevel, Math.max(...openLevels))));
  const [topic, setTopic] = useState<Topic | null>(null);
  return { tier, setTier, topic, setTopic };
}
