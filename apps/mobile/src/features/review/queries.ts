import { taughtCharacters } from '@mandarin/content/characters';
import { flashcardFor, type Flashcard, type Prompt } from '@mandarin/content/flashcards';
import type { ContentPack } from '@mandarin/content/pack';
import type { Script } from '@mandarin/content/text';
import { addDays, startOfDay, type Day } from '@mandarin/study/days';
import type { Card, Mode } from '@mandarin/study/records';
import { countDue, dueTimes, savedForm, studyDay } from '@mandarin/study/review';
import { keepPreviousData, queryOptions, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useLocks } from '@/features/billing/use-locks';
import { useCards, useProfile, useScreenSnapshot, useToday } from '@/features/study/queries';
import { getStudyStore, useSnapshot } from '@/features/study/store';
import { useClock } from '@/hooks/use-clock';
import { useContentPack } from '@/hooks/use-content';

/** How many cards are due, and when the next one will be. It updates as cards fall due. */
export function useDue() {
  const cards = useCards();
  const times = useMemo(() => dueTimes(cards), [cards]);
  const dueCount = useClock((now) => countDue(times, now));
  return {
    dueCount,
    nextDueAt: dueCount < times.length ? times[dueCount] : null,
    latestDueAt: dueCount > 0 ? times[dueCount - 1] : 0,
  };
}

/** The taught characters, and how many reviews were done on `day`. */
export async function loadDay(content: ContentPack, day: Day, zone: string) {
  const [characters, logs] = await Promise.all([
    taughtCharacters(content),
    getStudyStore().reviewLogsBetween(startOfDay(day, zone), startOfDay(addDays(day, 1), zone)),
  ]);
  return { characters, reviewsToday: logs.length };
}

/** What Home and Quiz setup count from. */
export function useStudyDay() {
  const content = useContentPack();
  const profile = useProfile();
  const { openLevels } = useLocks();
  const snapshot = useScreenSnapshot((whole) => whole);
  const today = useToday();
  // Between two due times the same cards are due, so this stands for the present and changes far less often.
  const { latestDueAt } = useDue();
  const { data, isError, refetch } = useQuery({
    queryKey: ['study-day', today, profile.timezone, snapshot.reviewLogVersion],
    queryFn: () => loadDay(content, today, profile.timezone),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const day = useMemo(
    () => data && studyDay(snapshot, profile, { ...data, openLevels }, latestDueAt),
    [data, snapshot, profile, openLevels, latestDueAt],
  );
  return { data: day, isError, refetch };
}

const PROMPTS: Record<Mode, Prompt['shows']> = {
  recognise: 'glyph',
  pinyin: 'glyph',
  recall: 'meaning',
  listening: 'sound',
};

export function flashcardQuery(content: ContentPack, script: Script, { characterId, mode }: Card) {
  const form = savedForm(useSnapshot.getState().cards, characterId);
  const request = { subjectId: form ? `${characterId}|${form}|` : characterId, shows: PROMPTS[mode] };
  return queryOptions<Flashcard>({
    queryKey: ['content', 'flashcard', request, script],
    queryFn: () => flashcardFor(content, request, script),
  });
}
