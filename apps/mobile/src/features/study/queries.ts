import { dayOf, streakOn, type Day } from '@mandarin/study/days';
import { NO_ENTITLEMENT, type Entitlement } from '@mandarin/study/entitlement';
import type { Profile, ReadingLog, Snapshot } from '@mandarin/study/records';
import { learnedIds } from '@mandarin/study/review';
import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useMemo } from 'react';
import { useClock } from '@/hooks/use-clock';
import { useSnapshot } from './store';

export const ProfileContext = createContext<Profile | null>(null);

export function useProfile(): Profile {
  const profile = use(ProfileContext);
  if (!profile) throw new Error('The profile is used before onboarding');
  return profile;
}

/** As stored: `statusAt` says what it amounts to now. It is there before onboarding too. */
export const useEntitlement = (): Entitlement => useSnapshot(({ entitlement }) => entitlement ?? NO_ENTITLEMENT);

/** Holds still while its screen is covered, so that a grade doesn't make Home count thousands of cards again. */
export function useScreenSnapshot<Selected>(select: (snapshot: Snapshot) => Selected): Selected {
  const isFocused = useIsFocused();
  const held = useMemo(() => (isFocused ? null : useSnapshot.getState()), [isFocused]);
  return useSnapshot((latest) => select(held ?? latest));
}

export const useCards = () => useScreenSnapshot(({ cards }) => cards);

/** The simplified glyphs of the characters that count as learned. */
export function useLearnedIds(): ReadonlySet<string> {
  const cards = useCards();
  return useMemo(() => learnedIds(cards), [cards]);
}

/** In no particular order. */
export const useReadingLogs = (): readonly ReadingLog[] => useSnapshot(({ readingLogs }) => readingLogs);

/** The date in the profile's time zone. It changes at midnight. */
export function useToday(): Day {
  const { timezone } = useProfile();
  return useClock((now) => dayOf(now, timezone));
}

function useStreak(instants: readonly number[]): number {
  const { timezone } = useProfile();
  const today = useToday();
  return useMemo(() => streakOn(today, instants, timezone), [today, instants, timezone]);
}

export function useReadingStreak(): number {
  const logs = useReadingLogs();
  return useStreak(useMemo(() => logs.map(({ readAt }) => readAt), [logs]));
}

/** Consecutive days with a finished review session. */
export function useDayStreak(): number {
  const logs = useSnapshot(({ sessionLogs }) => sessionLogs);
  return useStreak(useMemo(() => logs.map(({ finishedAt }) => finishedAt), [logs]));
}
