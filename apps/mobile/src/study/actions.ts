import type { Entitlement } from '@mandarin/study/entitlement';
import { addToPack, type SavedSubject } from '@mandarin/study/packs';
import { editProfile, newProfile, type OnboardingChoices, type ProfileEdit } from '@mandarin/study/profile';
import { ENTITLEMENT_ID, MAX_TAPPED_CHARACTERS, type ReadingLog } from '@mandarin/study/records';
import { randomUUID } from 'expo-crypto';
import { getStudyStore } from './store';

/* Each action resolves once its records are stored, and rejects having changed nothing. */

/** The last 64 bits of a UUID. Every log carries an id, and half the length keeps years of them small. */
export const newRecordId = (): string => randomUUID().replaceAll('-', '').slice(-16);

export const createProfile = (choices: OnboardingChoices): Promise<void> =>
  getStudyStore().update(() => newProfile(choices, Date.now()));

export const updateProfile = (edit: ProfileEdit): Promise<void> =>
  getStudyStore().update((snapshot) => (snapshot.profile ? editProfile(snapshot, edit, Date.now()) : []));

/** Merges it with the stored one. */
export const saveEntitlement = (entitlement: Entitlement): Promise<void> =>
  getStudyStore().update(({ entitlement: held }) => [
    { ...held, ...entitlement, type: 'entitlement', id: ENTITLEMENT_ID },
  ]);

export const saveSubjects = (packId: string, subjects: readonly SavedSubject[]): Promise<void> =>
  getStudyStore().update((snapshot) => addToPack(snapshot, packId, subjects, Date.now()));

/** Logs a rated passage, and in the same write saves what was chosen from it. */
export const logReading = (
  { passageId, comprehension, tappedCharacterIds }: Omit<ReadingLog, 'type' | 'id' | 'readAt'>,
  saved?: { packId: string; subjects: readonly SavedSubject[] },
): Promise<void> =>
  getStudyStore().update((snapshot) => {
    const readAt = Date.now();
    const log: ReadingLog = {
      type: 'readingLog',
      id: newRecordId(),
      passageId,
      comprehension,
      readAt,
      tappedCharacterIds: [...new Set(tappedCharacterIds)].slice(0, MAX_TAPPED_CHARACTERS),
    };
    return [log, ...(saved ? addToPack(snapshot, saved.packId, saved.subjects, readAt) : [])];
  });
