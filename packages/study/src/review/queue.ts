import { levelOfPack, savedMemberships, unsavedSubjects, wordPackId } from '../packs';
import { cardId, newCard, type Card, type Mode, type Profile, type Snapshot } from '../records';
import { isDue, isScheduled } from './due';

type Taught = readonly { id: string; level: number }[];

/** What the content pack and the plan offer a learner. */
interface Course {
  /** In teaching order. */
  characters: Taught;
  words: Taught;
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
  /** The cards that have been reviewed, and whose subjects some pack holds. */
  scheduled: readonly Card[];
  reviewsToday: number;
  /** How many new cards may still be introduced today. */
  newAllowance: number;
  now: number;
}

/** A subject that was never saved came from a level, so its cards count even if this content pack lacks it. */
function scheduledCards(records: Pick<StudyDay, 'cards' | 'packs' | 'memberships'>, levels: readonly Taught[]): Card[] {
  const resting = unsavedSubjects(records);
  if (resting.size > 0) for (const { id } of levels.flat()) resting.delete(id);
  return [...records.cards.values()].filter((card) => isScheduled(card) && !resting.has(card.subjectId));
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
  scheduled: scheduledCards({ cards, packs, memberships }, [offer.characters, offer.words]),
  reviewsToday,
  newAllowance: Math.max(0, dailyGoal - reviewsToday),
  now,
});

/** The level at which new cards begin: the chosen one, or the highest that is open. */
export const firstLevel = ({ startLevel, openLevels }: Pick<Course, 'startLevel' | 'openLevels'>): number =>
  Math.min(startLevel, Math.max(...openLevels));

function levelOrder(course: Course) {
  const first = firstLevel(course);
  return course.characters.filter(({ level }) => level >= first && course.openLevels.includes(level));
}

/** The level of the next character in level order, or the last open level once all have been started. */
export function currentLevel(cards: Snapshot['cards'], course: Course): number {
  const next = levelOrder(course).find(({ id }) => !isScheduled(cards.get(cardId(id, 'recognise'))));
  return next?.level ?? Math.max(...course.openLevels);
}

/** The subjects of a pack, in the order in which they are introduced. Without a pack: saved ones, then level order. */
function subjectsOf(day: StudyDay, packId: string | null): string[] {
  const level = packId === null ? null : levelOfPack(packId);
  if (level !== null) {
    const taught = packId === wordPackId(level) ? day.course.words : day.course.characters;
    return taught.filter((item) => item.level === level).map(({ id }) => id);
  }
  const saved = savedMemberships(day, packId).map(({ subjectId }) => subjectId);
  return packId === null ? [...saved, ...levelOrder(day.course).map(({ id }) => id)] : saved;
}

/** A card is made on first use. */
export const cardFor = (cards: Snapshot['cards'], subjectId: string, mode: Mode): Card =>
  cards.get(cardId(subjectId, mode)) ?? newCard(subjectId, mode);

/** The new cards on offer today. A locked level has none, though its saved cards can always be reviewed. */
export function newCards(day: StudyDay, { mode: chosenMode, packId }: Omit<Quiz, 'limit'>): Card[] {
  const level = packId === null ? null : levelOfPack(packId);
  if (day.newAllowance === 0 || (level !== null && !day.course.openLevels.includes(level))) return [];
  const mode = chosenMode === 'all' ? 'recognise' : chosenMode;
  const offered = new Set<string>();
  for (const subjectId of subjectsOf(day, packId)) {
    if (!isScheduled(day.cards.get(cardId(subjectId, mode)))) offered.add(subjectId);
    if (offered.size === day.newAllowance) break;
  }
  return [...offered].map((subjectId) => cardFor(day.cards, subjectId, mode));
}

/** Oldest first. The daily goal never caps them. */
export function dueCards(day: StudyDay, { mode, packId }: Omit<Quiz, 'limit'>): Card[] {
  const inPack = packId === null ? null : new Set(subjectsOf(day, packId));
  return day.scheduled
    .filter((card) => isDue(card, day.now))
    .filter((card) => (mode === 'all' || card.mode === mode) && (inPack?.has(card.subjectId) ?? true))
    .sort((a, b) => a.dueAt - b.dueAt);
}

/** The cards of one session: due ones, then new ones. */
export const queueFor = (day: StudyDay, quiz: Quiz): Card[] =>
  [...dueCards(day, quiz), ...newCards(day, quiz)].slice(0, quiz.limit ?? undefined);
