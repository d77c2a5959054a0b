import type { KeyValue } from './key-value';
import { FORMAT_KEY, RESETTING_KEY, STORAGE_FORMAT } from './layout';

/** The records were written by a later version of the app. They are left untouched. */
export class NewerStorageError extends Error {
  constructor(format: number) {
    super(`The records are stored in format ${format}, and this app reads format ${STORAGE_FORMAT}`);
  }
}

/** From this write on the storage counts as empty: `prepareStorage` does the rest, after a crash too. */
export const beginReset = (keyValue: KeyValue): Promise<void> => keyValue.setMany([[RESETTING_KEY, '1']]);

/** Finishes any reset and checks the format. Resolves with the stored keys. */
export async function prepareStorage(keyValue: KeyValue): Promise<readonly string[]> {
  let keys = await keyValue.keys();
  if (keys.includes(RESETTING_KEY)) {
    await keyValue.removeMany(keys.filter((key) => key !== RESETTING_KEY));
    await keyValue.removeMany([RESETTING_KEY]);
    keys = [];
  }
  const format = Number(await keyValue.get(FORMAT_KEY));
  if (format > STORAGE_FORMAT) throw new NewerStorageError(format);
  if (format !== STORAGE_FORMAT) await keyValue.setMany([[FORMAT_KEY, String(STORAGE_FORMAT)]]);
  return keys;
}
