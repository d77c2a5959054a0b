import { dayOf, streakOn, type Day } from '@mandarin/study/days';
import { NO_ENTITLEMENT, type Entitlement } from '@mandarin/study/entitlement';
import type { Profile, ReadingLog, Snapshot } from '@mandarin/study/records';
import { learnedIds } from '@mandarin/study/review';
import { useNavigation } from '@react-navigation/native';
import { createContext, use, useCallback, useMemo, useSyncExternalStore } from 'react';
import { useClock } from '@/hooks/use-clock';
import { onceEach } from '@/common/once-each';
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
  // Not `useIsFocused`, which would draw the whole screen again at the very moment that another opens over it.
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [
        useSnapshot.subscribe(() => navigation.isFocused() && onChange()),
        navigation.addListener('focus', onChange),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => select(useSnapshot.getState()));
}

export const useCards = () => useScreenSnapshot(({ cards }) => cards);

const learnedOf = onceEach(learnedIds);
const studiedOf = onceEach(
  (cards: Snapshot['cards']) => new Set(Array.from(cards.values(), ({ subjectId }) => subjectId)),
);

/** The subjects that count as learned. That of a character in its everyday form is its simplified glyph. */
export const useLearnedIds = (): ReadonlySet<string> => learnedOf(useCards());

/** The subjects that have a card in any mode. */
export const useStudiedIds = (): ReadonlySet<string> => studiedOf(useCards());

/** In no particular order. */
export const useReadingLogs = (): readonly ReadingLog[] => useScreenSnapshot(({ readingLogs }) => readingLogs);

/** The date in the profile's time zone. It changes at midnight. */
export function useToday(): Day {
  const { timezone } = useProfile();
  return useClock((now) => dayOf(now, timezone));
}

function useDaysInARow(instants: readonly number[]): number {
  const { timezone } = useProfile();
  const today = useToday();
  return useMemo(() => streakOn(today, instants, timezone), [today, instants, timezone]);
}

export function useReadingStreak(): number {
  const logs = useReadingLogs();
  return useDaysInARow(useMemo(() => logs.map(({ readAt }) => readAt), [logs]));
}

/** Consecutive days with a finished review session. */
export function useDayStreak(): number {
  const logs = useSnapshot(({ sessionLogs }) => sessionLogs);
  return useDaysInARow(useMemo(() => logs.map(({ finishedAt }) => finishedAt), [logs]));
}
