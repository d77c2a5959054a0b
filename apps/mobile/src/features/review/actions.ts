import type { ContentPack } from '@mandarin/content/pack';
import { dayOf } from '@mandarin/study/days';
import type { Grade, Profile } from '@mandarin/study/records';
import {
  answerCard,
  asBegun,
  queueFor,
  resumeSession,
  startSession,
  studyDay,
  undoAnswer,
  type Answer,
  type Quiz,
  type RunningReview,
} from '@mandarin/study/review';
import { newRecordId } from '@/study/actions';
import { getStudyStore } from '@/study/store';
import { lastBegun, loadDay } from './queries';

/** When Home's Review finds nothing else to do, it takes up the session that was cut off today. */
export async function beginSession(
  content: ContentPack,
  profile: Profile,
  openLevels: readonly number[],
  quiz: Quiz,
): Promise<RunningReview> {
  const { logs, begun, ...offer } = await loadDay(content, dayOf(Date.now(), profile.timezone), profile.timezone);
  const day = studyDay(getStudyStore().snapshot(), profile, { ...offer, openLevels }, Date.now());
  const session = startSession(newRecordId(), queueFor(day, quiz));
  if (session.queue.length === 0) {
    const isEverything = quiz.mode === 'all' && quiz.packId === null;
    return (isEverything && begun && resumeSession(day, begun, logs)) || session;
  }
  // If storage is full, the first grade says so.
  await lastBegun.write(asBegun(session)).catch(() => undefined);
  return session;
}

/** Grades the card as it is when the store's turn comes, which a sync may have changed. Resolves once that is stored. */
export function storeAnswer(session: RunningReview, grade: Grade): Promise<Answer> {
  let answer: Answer;
  return getStudyStore()
    .update((snapshot) => (answer = answerCard(snapshot, session, grade, Date.now())).records)
    .then(() => answer);
}

export const storeUndo = (answer: Answer): Promise<void> =>
  getStudyStore().update((snapshot) => undoAnswer(snapshot, answer));
