import type { ContentPack } from '@mandarin/content/pack';
import { dayOf } from '@mandarin/study/days';
import type { Grade, Profile, ReviewLog } from '@mandarin/study/records';
import { answerRecords, queueFor, startSession, studyDay, type Quiz, type Session } from '@mandarin/study/review';
import { newRecordId } from '@/features/study/actions';
import { getStudyStore } from '@/features/study/store';
import { loadDay } from './queries';

export async function beginSession(
  content: ContentPack,
  profile: Profile,
  openLevels: readonly number[],
  quiz: Quiz,
): Promise<Session> {
  const loaded = await loadDay(content, dayOf(Date.now(), profile.timezone), profile.timezone);
  const day = studyDay(getStudyStore().snapshot(), profile, { ...loaded, openLevels }, Date.now());
  return startSession(newRecordId(), queueFor(day, quiz));
}

/** Resolves with the log once the answer is stored. */
export async function storeAnswer(session: Session, grade: Grade): Promise<ReviewLog> {
  const store = getStudyStore();
  const records = answerRecords(store.snapshot(), session, grade, Date.now());
  await store.update(() => records);
  return records[1];
}
