import { DAY_MS, HOUR_MS } from '../days';
import { edited, TOP_STAGE, type Card, type Grade, type ReviewLog } from '../records';

/** Elapsed time, by stage. Stage 0 is a new card. */
const INTERVALS_MS = [0, 4 * HOUR_MS, DAY_MS, 3 * DAY_MS, 7 * DAY_MS, 21 * DAY_MS, 60 * DAY_MS];
const STAGES_GAINED = { good: 1, easy: 2 };
const LEARNED_STAGE = 3;

const stageAfter = (stage: number, grade: Grade): number =>
  grade === 'again' ? 1 : Math.min(TOP_STAGE, stage + STAGES_GAINED[grade]);

/** How long a card waits after it gets this grade. */
export const intervalAfter = (stage: number, grade: Grade): number => INTERVALS_MS[stageAfter(stage, grade)];

/** The card after a grade, and the log of it. */
export function gradeCard(card: Card, grade: Grade, logId: string, now: number): [Card, ReviewLog] {
  const stage = stageAfter(card.stage, grade);
  const progress = {
    stage,
    dueAt: now + INTERVALS_MS[stage],
    lapses: card.lapses + Number(grade === 'again'),
    lastReviewedAt: now,
    startedAt: card.stage === 0 ? now : card.startedAt,
    isUndo: undefined,
  };
  return [
    edited(card, progress, now),
    {
      type: 'reviewLog',
      id: logId,
      cardId: card.id,
      grade,
      reviewedAt: now,
      stageBefore: card.stage,
      stageAfter: stage,
    },
  ];
}

/**
 * Takes back the review, or the import of progress, that was made at `reviewedAt`. Nothing is taken back if the card has
 * been reviewed since. The undo is dated just after what it undoes, so that it outranks nothing else.
 */
export function revertCard(held: Card | undefined, before: Card, reviewedAt: number): Card[] {
  if (held?.lastReviewedAt !== reviewedAt) return [];
  const { stage, dueAt, lapses, lastReviewedAt, startedAt } = before;
  return [edited(held, { stage, dueAt, lapses, lastReviewedAt, startedAt, isUndo: true }, 0)];
}

/** The subjects whose recognise card has reached stage 3. */
export function learnedIds(cards: ReadonlyMap<string, Card>): Set<string> {
  const learned = new Set<string>();
  for (const { mode, stage, subjectId } of cards.values()) {
    if (mode === 'recognise' && stage >= LEARNED_STAGE) learned.add(subjectId);
  }
  return learned;
}
