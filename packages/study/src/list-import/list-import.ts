import { chunksOf, eachBatch, RECORDS_PER_BATCH } from '../batches';
import {
  addToPack,
  checkPackName,
  deletePack,
  ownPacks,
  packNameKey,
  removeFromPack,
  type SavedSubject,
} from '../packs';
import {
  edited,
  PACK_NAME_MAX_LENGTH,
  studyRecordSchema,
  type Card,
  type Snapshot,
  type StudyRecord,
} from '../records';
import { revertCard } from '../review';
import { raisedCard, raises, type ImportedProgress } from './progress';

export interface ImportedWord extends Pick<SavedSubject, 'subjectId' | 'own'> {
  /** Its categories or decks. */
  groups: readonly string[];
  progress?: ImportedProgress;
}

export interface ImportChoices {
  /** Of the pack for the words that no category takes. A pack that has this name already is added to. */
  name: string;
  makesPacksOfGroups: boolean;
  takesProgress: boolean;
}

export interface ImportContext {
  now: number;
  newId(): string;
  /** The names of the system packs, and what marks a pack that would have had one. */
  reserved: { names: readonly string[]; suffix: string };
}

export interface ListImport {
  records: StudyRecord[];
  /** Every pack that the list's words are in. */
  packs: { id: string; name: string }[];
  /** How many words are in a pack that they weren't in. */
  addedCount: number;
  /** The cards that gained a stage, as they were before. */
  raised: Card[];
  importedAt: number;
}

/** A long category keeps its end, which is where "Lesson 2" differs from "Lesson 3". */
export function asPackName(text: string): string {
  const glyphs = [
    ...text
      .normalize('NFC')
      .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
      .trim(),
  ];
  return glyphs.length > PACK_NAME_MAX_LENGTH ? `…${glyphs.slice(1 - PACK_NAME_MAX_LENGTH).join('')}` : glyphs.join('');
}

/** Each pack's name and subjects, by the key of its name. Throws `PackNameError`. */
async function sortIntoPacks(
  snapshot: Snapshot,
  words: readonly ImportedWord[],
  choices: ImportChoices,
  { reserved }: ImportContext,
) {
  const reservedKeys = new Set(reserved.names.map(packNameKey));
  const packs = new Map<string, { name: string; subjects: Map<string, SavedSubject> }>();
  const byGroup = new Map<string | null, Map<string, SavedSubject>>();

  function subjectsIn(group: string | null): Map<string, SavedSubject> {
    const wanted = checkPackName(asPackName(group ?? '') || choices.name, []);
    const name = reservedKeys.has(packNameKey(wanted)) ? asPackName(wanted + reserved.suffix) : wanted;
    const pack = packs.get(packNameKey(name)) ?? { name, subjects: new Map() };
    packs.set(packNameKey(name), pack);
    byGroup.set(group, pack.subjects);
    return pack.subjects;
  }

  await eachBatch(chunksOf(words, 5 * RECORDS_PER_BATCH), (batch) => {
    for (const { subjectId, own, groups } of batch) {
      // What the learner has written for a word already is never replaced.
      const held = snapshot.ownEntries.get(subjectId);
      const subject = { subjectId, own: held?.meaning || held?.pinyin ? undefined : own };
      for (const group of choices.makesPacksOfGroups && groups.length > 0 ? groups : [null]) {
        const subjects = byGroup.get(group) ?? subjectsIn(group);
        if (!subjects.has(subjectId)) subjects.set(subjectId, subject);
      }
    }
  });
  return packs;
}

function bestProgress(words: readonly ImportedWord[]): Map<string, ImportedProgress> {
  const best = new Map<string, ImportedProgress>();
  for (const { subjectId, progress } of words) {
    if (progress && progress.interval > (best.get(subjectId)?.interval ?? -1)) best.set(subjectId, progress);
  }
  return best;
}

/** The records that bring a list in, for `importRecords`. None if it is in already. Rejects with `PackNameError`. */
export async function planListImport(
  snapshot: Snapshot,
  words: readonly ImportedWord[],
  choices: ImportChoices,
  context: ImportContext,
): Promise<ListImport> {
  const { now, newId } = context;
  const records = new Map<string, StudyRecord>();
  const keep = (made: readonly StudyRecord[]) => {
    for (const record of made) {
      studyRecordSchema.parse(record);
      records.set(`${record.type}/${record.id}`, record);
    }
  };
  const heldIds = new Map(ownPacks(snapshot.packs).map(({ id, name }) => [packNameKey(name), id]));
  const packs = [...(await sortIntoPacks(snapshot, words, choices, context))].map(([key, pack]) => ({
    ...pack,
    id: heldIds.get(key) ?? newId(),
  }));
  for (const { id, name } of packs) {
    if (!snapshot.packs.has(id)) keep([{ type: 'pack', id, name, deleted: false, updatedAt: now }]);
  }
  const additions = packs.flatMap(({ id, subjects }) =>
    chunksOf([...subjects.values()], RECORDS_PER_BATCH).map((batch, index) => {
      const following = subjects.size - index * RECORDS_PER_BATCH - batch.length;
      // Each batch is dated before the next, so that the pack keeps the list's order.
      return { id, batch, savedAt: now - following };
    }),
  );
  await eachBatch(additions, ({ id, batch, savedAt }) => keep(addToPack(snapshot, id, batch, savedAt)));
  const raised = choices.takesProgress ? raises(snapshot, bestProgress(words), now) : [];
  await eachBatch(chunksOf(raised, RECORDS_PER_BATCH), (batch) => keep(batch.map((raise) => raisedCard(raise, now))));

  const made = [...records.values()];
  return {
    records: made,
    packs: packs.map(({ id, name }) => ({ id, name })),
    addedCount: new Set(made.flatMap((record) => (record.type === 'membership' ? record.subjectId : []))).size,
    raised: raised.map(({ held }) => held),
    importedAt: now,
  };
}

/** The records that take an import back. What the learner has reviewed, written or saved since stays. */
export async function undoListImport(snapshot: Snapshot, done: ListImport, now: number): Promise<StudyRecord[]> {
  const added = new Set(done.records.filter(({ type }) => type === 'membership').map(({ id }) => id));
  const stillUsed = new Set<string>();
  for (const { id, packId, deleted } of snapshot.memberships.values())
    if (!deleted && !added.has(id)) stillUsed.add(packId);

  function undo(record: StudyRecord): StudyRecord[] {
    if (record.type === 'membership') return removeFromPack(snapshot, record.packId, [record.subjectId], now);
    if (record.type === 'pack') return stillUsed.has(record.id) ? [] : deletePack(snapshot, record.id, now);
    const own = record.type === 'ownEntry' && snapshot.ownEntries.get(record.id);
    return own && own.meaning === record.meaning ? [edited(own, { pinyin: null, meaning: null }, now)] : [];
  }

  const records: StudyRecord[] = [];
  await eachBatch(chunksOf(done.records, 2 * RECORDS_PER_BATCH), (batch) => records.push(...batch.flatMap(undo)));
  await eachBatch(chunksOf(done.raised, 2 * RECORDS_PER_BATCH), (batch) =>
    records.push(...batch.flatMap((before) => revertCard(snapshot.cards.get(before.id), before, done.importedAt))),
  );
  return records;
}
