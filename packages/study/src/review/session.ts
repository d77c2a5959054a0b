import type { Card, Grade, ReviewLog, SessionLog, Snapshot } from '../records';
import { gradeCard } from './stages';

/** A review that is under way. Its queue is fixed at the start, so nothing is reviewed twice or early. */
export interface Session {
  id: string;
  queue: readonly Card[];
  /** One for each card that has been graded and stored. The next card is at this list's length. */
  answers: readonly ReviewLog[];
  step: { name: 'asking' } | { name: 'revealed' } | { name: 'saving' | 'failed'; grade: Grade };
}

export type SessionEvent =
  { type: 'reveal' } | { type: 'grade'; grade: Grade } | { type: 'saved'; answer: ReviewLog } | { type: 'saveFailed' };

export const startSession = (id: string, queue: readonly Card[]): Session => ({
  id,
  queue,
  answers: [],
  step: { name: 'asking' },
});

/** An event that doesn't fit the step gives the same session back, which is how a double tap grades once. */
export function advanceSession(session: Session, event: SessionEvent): Session {
  const { step, answers, queue } = session;
  switch (event.type) {
    case 'reveal':
      return step.name === 'asking' && answers.length < queue.length
        ? { ...session, step: { name: 'revealed' } }
        : session;
    case 'grade':
      return step.name === 'revealed' || step.name === 'failed'
        ? { ...session, step: { name: 'saving', grade: event.grade } }
        : session;
    case 'saved':
      return step.name === 'saving'
        ? { ...session, answers: [...answers, event.answer], step: { name: 'asking' } }
        : session;
    case 'saveFailed':
      return step.name === 'saving' ? { ...session, step: { ...step, name: 'failed' } } : session;
  }
}

/**
 * What grading the current card stores, to be written as one change. The ids follow from the session, so a retry
 * replaces a failed attempt. The last answer also records that the session was finished.
 */
export function answerRecords(
  { cards }: Snapshot,
  { id, queue, answers }: Session,
  grade: Grade,
  now: number,
): [Card, ReviewLog, ...SessionLog[]] {
  const queued = queue[answers.length];
  const held = cards.get(queued.id);
  // A sync may have brought a later version since the queue was made.
  const latest = held && !held.deleted ? held : { ...queued, updatedAt: held?.updatedAt ?? queued.updatedAt };
  const cardsReviewed = answers.length + 1;
  const graded = gradeCard(latest, grade, `${id}.${cardsReviewed}`, now);
  return cardsReviewed < queue.length
    ? graded
    : [...graded, { type: 'sessionLog', id, finishedAt: now, cardsReviewed }];
}

interface SessionSummary {
  cardsReviewed: number;
  /** Good and Easy over all grades, in whole percent. */
  accuracy: number;
  movedUp: number;
  movedDown: number;
  unmoved: number;
}

export function summarise(answers: readonly ReviewLog[]): SessionSummary {
  const count = (test: (answer: ReviewLog) => boolean) => answers.filter(test).length;
  return {
    cardsReviewed: answers.length,
    accuracy: Math.round((100 * count(({ grade }) => grade !== 'again')) / Math.max(1, answers.length)),
    movedUp: count(({ stageBefore, stageAfter }) => stageAfter > stageBefore),
    movedDown: count(({ stageBefore, stageAfter }) => stageAfter < stageBefore),
    unmoved: count(({ stageBefore, stageAfter }) => stageAfter === stageBefore),
  };
}
