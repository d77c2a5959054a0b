import { taughtCharacters } from '@mandarin/content/characters';
import { flashcardFor, levelWords, type Flashcard, type Prompt } from '@mandarin/content/flashcards';
import type { ContentPack } from '@mandarin/content/pack';
import type { Script } from '@mandarin/content/text';
import { addDays, startOfDay, type Day } from '@mandarin/study/days';
import type { Card, Mode } from '@mandarin/study/records';
import {
  begunSessionSchema,
  lastPointBy,
  resumeSession,
  studyDay,
  turningPoints,
  type RunningReview,
  type StudyDay,
} from '@mandarin/study/review';
import { keepPreviousData, queryOptions, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import * as z from 'zod/mini';
import { useLocks } from '@/features/billing';
import { useProfile, useScreenSnapshot, useToday } from '@/study/queries';
import { getStudyStore, useSnapshot } from '@/study/store';
import { useClock } from '@/hooks/use-clock';
import { useContentPack } from '@/hooks/use-content';
import { deviceValue } from '@/lib/storage/device-value';
import { onceEach } from '@/common/once-each';

export const lastBegun = deviceValue('last-session', z.nullable(begunSessionSchema), null);

/** What the levels teach, and the reviews that were done on `day`. */
export async function loadDay(content: ContentPack, day: Day, zone: string) {
  const [characters, words, logs, begun] = await Promise.all([
    taughtCharacters(content),
    levelWords(content),
    getStudyStore().reviewLogsBetween(startOfDay(day, zone), startOfDay(addDays(day, 1), zone)),
    lastBegun.read(),
  ]);
  return { characters, words, logs, begun, reviewsToday: logs.filter(({ undone }) => !undone).length };
}

export interface Today extends StudyDay {
  /** The session that was left unfinished today. */
  cutOff: RunningReview | null;
}

const turningPointsOf = onceEach((cards: StudyDay['cards']) => turningPoints(cards.values()));

/** What Home, Quiz setup and the summary count from. It updates as cards fall due. */
export function useStudyDay() {
  const content = useContentPack();
  const profile = useProfile();
  const { openLevels } = useLocks();
  const snapshot = useScreenSnapshot((whole) => whole);
  const today = useToday();
  const points = turningPointsOf(snapshot.cards);
  const present = useClock((now) => lastPointBy(points, now));
  const { data, isError, refetch } = useQuery({
    queryKey: ['study-day', today, profile.timezone, snapshot.reviewLogVersion],
    queryFn: () => loadDay(content, today, profile.timezone),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const day = useMemo((): Today | undefined => {
    if (!data) return undefined;
    const { logs, begun, ...offer } = data;
    const counted = studyDay(snapshot, profile, { ...offer, openLevels }, present);
    return { ...counted, cutOff: begun && resumeSession(counted, begun, logs) };
  }, [data, snapshot, profile, openLevels, present]);
  return { data: day, isError, refetch };
}

const PROMPTS: Record<Mode, Prompt['shows']> = {
  recognise: 'glyph',
  pinyin: 'glyph',
  recall: 'meaning',
  listening: 'sound',
};

export function flashcardQuery(content: ContentPack, script: Script, { subjectId, mode }: Card) {
  const { ownEntries, profile } = useSnapshot.getState();
  const request = { subjectId, own: ownEntries.get(subjectId), shows: PROMPTS[mode], region: profile?.region };
  return queryOptions<Flashcard>({
    queryKey: ['content', 'flashcard', request, script],
    queryFn: () => flashcardFor(content, request, script),
  });
}
