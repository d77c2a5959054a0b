import { levelOfPack, savedMemberships } from '../packs/contents';
import { cardId, withoutDeleted, type Card, type Mode, type Profile, type Snapshot } from '../records';
import { newCard } from './stages';

/** What the content pack and the plan offer a learner. */
interface Course {
  /** In teaching order. */
  characters: readonly { id: string; level: number }[];
  startLevel: number;
  openLevels: readonly number[];
}

export interface Quiz {
  /** "all" takes due cards of every mode, and new ones in the recognise mode. */
  mode: Mode | 'all';
  /** Null is "All due". */
  packId: string | null;
  limit: number | null;
}

export const EVERYTHING_DUE: Quiz = { mode: 'all', packId: null, limit: null };

/** All that a queue depends on. */
export interface StudyDay extends Pick<Snapshot, 'cards' | 'packs' | 'memberships'> {
  course: Course;
  reviewsToday: number;
  /** How many new cards may still be introduced today. */
  newAllowance: number;
  now: number;
}

export const studyDay = (
  { cards, packs, memberships }: Snapshot,
  { dailyGoal, startLevel }: Profile,
  { reviewsToday, ...offer }: Omit<Course, 'startLevel'> & { reviewsToday: number },
  now: number,
): StudyDay => ({
  cards,
  packs,
  memberships,
  course: { ...offer, startLevel },
  reviewsToday,
  newAllowance: Math.max(0, dailyGoal - reviewsToday),
  now,
});

/** The level at which new cards begin: the chosen one, or the highest that is open. */
export const firstLevel = ({ startLevel, openLevels }: Omit<Course, 'characters'>): number =>
  Math.min(startLevel, Math.max(...openLevels));

const isScheduled = (card: Card | undefined) => card !== undefined && !card.deleted && card.stage > 0;

/** When each scheduled card falls due, earliest first. */
export const dueTimes = (cards: Snapshot['cards']): Float64Array =>
  Float64Array.from(withoutDeleted(cards).filter(isScheduled), ({ dueAt }) => dueAt).sort();

/** How many of the sorted `times` have come. The next due time is at that index. */
export function countDue(times: Float64Array, now: number): number {
  let [low, high] = [0, times.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (times[middle] <= now) low = middle + 1;
    else high = middle;
  }
  return low;
}

function levelOrder(course: Course) {
  const first = firstLevel(course);
  return course.characters.filter(({ level }) => level >= first && course.openLevels.includes(level));
}

/** The level of the next character in level order, or the last open level once all have been started. */
export function currentLevel(cards: Snapshot['cards'], course: Course): number {
  const next = levelOrder(course).find(({ id }) => !isScheduled(cards.get(cardId(id, 'recognise'))));
  return next?.level ?? Math.max(...course.openLevels);
}

/** The characters of a pack, in the order in which they are introduced. Without a pack: saved ones, then level order. */
function charactersOf(day: StudyDay, packId: string | null): string[] {
  const level = packId === null ? null : levelOfPack(packId);
  if (level !== null) return day.course.characters.filter((item) => item.level === level).map(({ id }) => id);
  const saved = savedMemberships(day, packId).map(({ characterId }) => characterId);
  return packId === null ? [...saved, ...levelOrder(day.course).map(({ id }) => id)] : saved;
}

/** A card is made on first use. One that was dropped starts again, but still has to outrank its deletion. */
function unstartedCard({ cards, now }: StudyDay, characterId: string, mode: Mode): Card {
  const held = cards.get(cardId(characterId, mode));
  return held ? { ...held, stage: 0 } : newCard(characterId, mode, now);
}

/** The new cards on offer today. A locked level has none, though its saved cards can always be reviewed. */
export function newCards(day: StudyDay, { mode: chosenMode, packId }: Omit<Quiz, 'limit'>): Card[] {
  const level = packId === null ? null : levelOfPack(packId);
  if (day.newAllowance === 0 || (level !== null && !day.course.openLevels.includes(level))) return [];
  const mode = chosenMode === 'all' ? 'recognise' : chosenMode;
  const offered = new Set<string>();
  for (const characterId of charactersOf(day, packId)) {
    if (!isScheduled(day.cards.get(cardId(characterId, mode)))) offered.add(characterId);
    if (offered.size === day.newAllowance) break;
  }
  return [...offered].map((characterId) => unstartedCard(day, characterId, mode));
}

/** Oldest first. The daily goal never caps them. */
export function dueCards(day: StudyDay, { mode, packId }: Omit<Quiz, 'limit'>): Card[] {
  const inPack = packId === null ? null : new Set(charactersOf(day, packId));
  return [...day.cards.values()]
    .filter((card) => isScheduled(card) && card.dueAt <= day.now)
    .filter((card) => (mode === 'all' || card.mode === mode) && (inPack?.has(card.characterId) ?? true))
    .sort((a, b) => a.dueAt - b.dueAt);
}

/** The cards of one session: due ones, then new ones. */
export const queueFor = (day: StudyDay, quiz: Quiz): Card[] =>
  [...dueCards(day, quiz), ...newCards(day, quiz)].slice(0, quiz.limit ?? undefined);

/** Every mode shows the form that was saved with the recognise card. */
export const savedForm = (cards: Snapshot['cards'], characterId: string): string | null =>
  cards.get(cardId(characterId, 'recognise'))?.form ?? null;
