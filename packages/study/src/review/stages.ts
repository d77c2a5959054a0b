import { DAY_MS, HOUR_MS } from '../days';
import { cardId, editedAt, TOP_STAGE, type Card, type Grade, type Mode, type ReviewLog } from '../records';

/** Elapsed time, by stage. Stage 0 is a new card. */
const INTERVALS_MS = [0, 4 * HOUR_MS, DAY_MS, 3 * DAY_MS, 7 * DAY_MS, 21 * DAY_MS, 60 * DAY_MS];
const STAGES_GAINED = { good: 1, easy: 2 };
const LEARNED_STAGE = 3;

const stageAfter = (stage: number, grade: Grade): number =>
  grade === 'again' ? 1 : Math.min(TOP_STAGE, stage + STAGES_GAINED[grade]);

/** How long a card waits after it gets this grade. */
export const intervalAfter = (stage: number, grade: Grade): number => INTERVALS_MS[stageAfter(stage, grade)];

export const newCard = (characterId: string, mode: Mode, now: number, form: string | null = null): Card => ({
  type: 'card',
  id: cardId(characterId, mode),
  characterId,
  form,
  mode,
  stage: 0,
  dueAt: now,
  lapses: 0,
  lastReviewedAt: null,
  updatedAt: now,
  deleted: false,
});

/** The card after a grade, and the log of it. */
export function gradeCard(card: Card, grade: Grade, logId: string, now: number): [Card, ReviewLog] {
  const stage = stageAfter(card.stage, grade);
  return [
    {
      ...card,
      stage,
      dueAt: now + INTERVALS_MS[stage],
      lapses: card.lapses + Number(grade === 'again'),
      lastReviewedAt: now,
      updatedAt: editedAt(card, now),
      deleted: false,
    },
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

/** The ids of the characters whose recognise card has reached stage 3. */
export function learnedIds(cards: ReadonlyMap<string, Card>): Set<string> {
  const learned = new Set<string>();
  for (const { mode, stage, deleted, characterId } of cards.values()) {
    if (mode === 'recognise' && stage >= LEARNED_STAGE && !deleted) learned.add(characterId);
  }
  return learned;
}
