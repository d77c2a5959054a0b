import { EMPTY_SNAPSHOT, type Snapshot } from '@mandarin/study/records';
import { openStudyStore, type StudyStore } from '@mandarin/study/store';
import { create } from 'zustand';
import { keyValue } from '@/lib/storage/key-value';

/** The store's latest snapshot. Select from it: `useSnapshot(({ cards }) => cards)`. */
export const useSnapshot = create<Snapshot>(() => EMPTY_SNAPSHOT);

let opened: StudyStore | null = null;

/** `StudyGate` calls this once, and again after a failure. */
export async function openStore(): Promise<StudyStore> {
  if (opened) return opened;
  const store = await openStudyStore(keyValue);
  const mirror = () => useSnapshot.setState(store.snapshot(), true);
  store.subscribe(mirror);
  mirror();
  return (opened = store);
}

export function getStudyStore(): StudyStore {
  if (!opened) throw new Error('The learner’s records are used outside their gate');
  return opened;
}
