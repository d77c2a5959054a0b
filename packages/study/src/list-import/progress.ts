import { DAY_MS } from '../days';
import { cardId, edited, newCard, TOP_STAGE, type Card, type Snapshot } from '../records';
import { intervalAfter } from '../review';

/** How far a card had come in another program. Times are in milliseconds. */
export interface ImportedProgress {
  interval: number;
  dueAt: number;
}

const LEAST_OVERDUE_A_DAY = 20;
const MOST_DAYS_TO_CATCH_UP = 60;
const LONGEST_WAIT_MS = 365 * DAY_MS;

const waitAt = (stage: number) => intervalAfter(stage - 1, 'good');

/** Nearest by ratio, since each stage waits several times as long as the last. */
export function nearestStage(interval: number): number {
  let stage = 1;
  while (stage < TOP_STAGE && interval ** 2 > waitAt(stage) * waitAt(stage + 1)) stage++;
  return stage;
}

/** A card that was forgotten here after its last review there stays low, however often the file is imported. */
const gains = (held: Card, { interval, dueAt }: ImportedProgress) =>
  nearestStage(interval) > held.stage && !(held.lapses > 0 && (held.lastReviewedAt ?? 0) > dueAt - interval);

export interface Raise {
  held: Card;
  progress: ImportedProgress;
  dueAt: number;
}

/** The recognise cards that would gain a stage. Each keeps its due day, but overdue ones are spread out, the weakest first. */
export function raises(
  { cards }: Snapshot,
  progressBySubject: ReadonlyMap<string, ImportedProgress>,
  now: number,
): Raise[] {
  const gaining = [...progressBySubject]
    .map(([id, progress]) => ({ held: cards.get(cardId(id, 'recognise')) ?? newCard(id, 'recognise'), progress }))
    .filter(({ held, progress }) => gains(held, progress))
    .sort((a, b) => a.progress.interval - b.progress.interval);
  const overdueCount = gaining.filter(({ progress }) => progress.dueAt <= now).length;
  const perDay = Math.max(LEAST_OVERDUE_A_DAY, Math.ceil(overdueCount / MOST_DAYS_TO_CATCH_UP));
  let overdue = 0;
  return gaining.map(({ held, progress }) => {
    const wait = progress.dueAt > now ? progress.dueAt - now : Math.floor(overdue++ / perDay) * DAY_MS;
    return { held, progress, dueAt: now + Math.round(Math.min(wait, LONGEST_WAIT_MS)) };
  });
}

/** It counts as reviewed `now`, by which `revertCard` knows it. */
export function raisedCard({ held, progress, dueAt }: Raise, now: number): Card {
  const startedAt = held.stage === 0 ? now : held.startedAt;
  const stage = nearestStage(progress.interval);
  return edited(held, { stage, dueAt, lastReviewedAt: now, startedAt, isUndo: undefined }, now);
}
