import type { Card, Grade, ReviewLog, SessionLog, Snapshot, StudyRecord } from '../records';
import { gradeCard, revertCard } from './stages';

/** One grade: what it stores, as one change, and the card as it was. */
export interface Answer {
  before: Card;
  records: [Card, ReviewLog, ...SessionLog[]];
}

/** A review that is under way. Its queue is fixed at the start, so nothing is reviewed twice or early. */
export interface RunningReview {
  id: string;
  queue: readonly Card[];
  /** One for each card that has been graded and stored. The next card is at this list's length. */
  answers: readonly ReviewLog[];
  /** Counts undone grades too, since each has a log of its own. */
  gradesGiven: number;
  /** The last grade, until it is undone. */
  undoable: Answer | null;
  step: { name: 'asking' | 'revealed' | 'undoing' } | { name: 'saving' | 'failed'; grade: Grade };
}

export type SessionEvent =
  | { type: 'reveal' | 'saveFailed' | 'undo' | 'undone' | 'undoFailed' }
  | { type: 'grade'; grade: Grade }
  | { type: 'saved'; answer: Answer };

export const startSession = (id: string, queue: readonly Card[]): RunningReview => ({
  id,
  queue,
  answers: [],
  gradesGiven: 0,
  undoable: null,
  step: { name: 'asking' },
});

/** An event that doesn't fit the step gives the same session back, which is how a double tap grades once. */
export function advanceSession(session: RunningReview, event: SessionEvent): RunningReview {
  const { step, answers, queue, gradesGiven, undoable } = session;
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
        ? {
            ...session,
            answers: [...answers, event.answer.records[1]],
            gradesGiven: gradesGiven + 1,
            undoable: event.answer,
            step: { name: 'asking' },
          }
        : session;
    case 'saveFailed':
      return step.name === 'saving' ? { ...session, step: { ...step, name: 'failed' } } : session;
    case 'undo':
      return undoable && (step.name === 'asking' || step.name === 'revealed')
        ? { ...session, step: { name: 'undoing' } }
        : session;
    case 'undone':
      return step.name === 'undoing'
        ? { ...session, answers: answers.slice(0, -1), undoable: null, step: { name: 'revealed' } }
        : session;
    case 'undoFailed':
      return step.name === 'undoing' ? { ...session, step: { name: 'asking' } } : session;
  }
}

/**
 * Grades the current card. The ids follow from the session, so a retry replaces a failed attempt. The last answer also
 * records that the session was finished.
 */
export function answerCard({ cards }: Snapshot, session: RunningReview, grade: Grade, now: number): Answer {
  const { id, queue, answers, gradesGiven } = session;
  const queued = queue[answers.length];
  // A sync may have brought a later version since the queue was made.
  const before = cards.get(queued.id) ?? queued;
  const logId = `${id}.${gradesGiven + 1}`;
  const cardsReviewed = answers.length + 1;
  const finished: SessionLog[] =
    cardsReviewed < queue.length ? [] : [{ type: 'sessionLog', id: logId, finishedAt: now, cardsReviewed }];
  return { before, records: [...gradeCard(before, grade, logId, now), ...finished] };
}

/** What takes an answer back. Its logs stay and are marked, since other devices may hold them already. */
export function undoAnswer({ cards }: Snapshot, { before, records: [, review, ...finished] }: Answer): StudyRecord[] {
  const logs = [review, ...finished].map((log) => ({ ...log, undone: true as const }));
  return [...revertCard(cards.get(before.id), before, review.reviewedAt), ...logs];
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
  // Again puts a new card at stage 1 too, but that is no step up.
  const movedUp = count(({ grade, stageBefore, stageAfter }) => grade !== 'again' && stageAfter > stageBefore);
  const movedDown = count(({ stageBefore, stageAfter }) => stageAfter < stageBefore);
  return {
    cardsReviewed: answers.length,
    accuracy: Math.round((100 * count(({ grade }) => grade !== 'again')) / Math.max(1, answers.length)),
    movedUp,
    movedDown,
    unmoved: answers.length - movedUp - movedDown,
  };
}
