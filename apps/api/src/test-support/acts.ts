import { randomUUID } from 'node:crypto';
import { deletePack, namePack, removeFromPack } from '@mandarin/study/packs';
import { editProfile, type ProfileEdit } from '@mandarin/study/profile';
import type { Grade } from '@mandarin/study/records';
import { answerCard, cardFor, startSession, undoAnswer, type Answer } from '@mandarin/study/review';
import type { Device } from './device';

/* What a learner does on a device, through the same functions as the app. Pack edits are all of one own pack. */

export const PACK_ID = 'food';

/** In a session that goes on, so that no sync starts by itself. */
export async function grade({ store, now }: Device, subjectId: string, given: Grade): Promise<Answer> {
  let answer!: Answer;
  await store.update((snapshot) => {
    const card = cardFor(snapshot.cards, subjectId, 'recognise');
    answer = answerCard(snapshot, startSession(randomUUID(), [card, card]), given, now());
    return answer.records;
  });
  return answer;
}

export const undo = ({ store }: Device, answer: Answer) => store.update((snapshot) => undoAnswer(snapshot, answer));

export const name = ({ store, now }: Device, typed: string) =>
  store.update((snapshot) => [namePack(snapshot, { id: PACK_ID, name: typed }, [], now())]);

export const remove = ({ store, now }: Device, subjectId: string) =>
  store.update((snapshot) => removeFromPack(snapshot, PACK_ID, [subjectId], now()));

export const discard = ({ store, now }: Device) => store.update((snapshot) => deletePack(snapshot, PACK_ID, now()));

export const set = ({ store, now }: Device, edit: ProfileEdit) =>
  store.update((snapshot) => editProfile(snapshot, edit, now()));
