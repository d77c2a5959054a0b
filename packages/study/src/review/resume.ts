import * as z from 'zod/mini';
import { MODES, newCard, type ReviewLog } from '../records';
import { isScheduled } from './due';
import { cardFor, dueCards, EVERYTHING_DUE, type StudyDay } from './queue';
import { startSession, type RunningReview } from './session';

/** What a device keeps of the session that it began last. The answers are in the logs. */
export const begunSessionSchema = z.object({
  id: z.string(),
  queue: z.array(z.object({ subjectId: z.string(), mode: z.enum(MODES) })),
});

export type BegunSession = z.infer<typeof begunSessionSchema>;

export const asBegun = ({ id, queue }: RunningReview): BegunSession => ({
  id,
  queue: queue.map(({ subjectId, mode }) => ({ subjectId, mode })),
});

/**
 * The session as it was cut off, if that was today and it has cards left. It keeps its new cards, although the answers
 * that were given may have used up the day's goal.
 */
export function resumeSession(
  day: StudyDay,
  begun: BegunSession,
  logsToday: readonly ReviewLog[],
): RunningReview | null {
  const numberOf = ({ id }: ReviewLog) => Number(id.slice(begun.id.length + 1));
  const given = logsToday.filter(({ id }) => id.startsWith(`${begun.id}.`)).sort((a, b) => numberOf(a) - numberOf(b));
  if (given.length === 0) return null;
  const answers = given.filter(({ undone }) => !undone);
  const queued = new Map(
    begun.queue.map(({ subjectId, mode }) => newCard(subjectId, mode)).map((card) => [card.id, card]),
  );
  const answered = answers.flatMap(({ cardId }) => queued.get(cardId) ?? []);
  const due = new Set(dueCards(day, EVERYTHING_DUE));
  const left = [...queued.values()]
    .filter((card) => !answered.includes(card))
    .map(({ subjectId, mode }) => cardFor(day.cards, subjectId, mode))
    .filter((card) => !isScheduled(card) || due.has(card));
  if (left.length === 0) return null;
  return { ...startSession(begun.id, [...answered, ...left]), answers, gradesGiven: Math.max(...given.map(numberOf)) };
}
