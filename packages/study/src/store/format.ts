import { RECORD_FORMAT } from '../upgrade';
import type { KeyValue } from './key-value';
import { FORMAT_KEY, RESETTING_KEY } from './layout';
import { SetAside } from './set-aside';
import { format1Keys, writeUpgraded } from './upgrade-storage';

/** The records were written by a later version of the app. They are left untouched. */
export class NewerStorageError extends Error {
  constructor(format: number) {
    super(`The records are stored in format ${format}, and this app reads format ${RECORD_FORMAT}`);
  }
}

/** From this write on the storage counts as empty: `prepareStorage` does the rest, after a crash too. */
export const beginReset = (keyValue: KeyValue): Promise<void> => keyValue.setMany([[RESETTING_KEY, '1']]);

/** Finishes any reset and upgrades an older format. Resolves with the stored keys, and where damage is kept. */
export async function prepareStorage(keyValue: KeyValue): Promise<{ keys: readonly string[]; setAside: SetAside }> {
  let keys = await keyValue.keys();
  if (keys.includes(RESETTING_KEY)) {
    await keyValue.removeMany(keys.filter((key) => key !== RESETTING_KEY));
    await keyValue.removeMany([RESETTING_KEY]);
    keys = [];
  }
  const format = Number(await keyValue.get(FORMAT_KEY));
  if (format > RECORD_FORMAT) throw new NewerStorageError(format);
  const setAside = new SetAside(keyValue, keys);
  const outdated = format1Keys(keys);
  // The old values go only once the format says that the new ones are complete, so this can stop at any write.
  if (format !== RECORD_FORMAT) {
    if (outdated.length > 0) await writeUpgraded(keyValue, keys, setAside);
    await keyValue.setMany([[FORMAT_KEY, String(RECORD_FORMAT)]]);
  }
  if (outdated.length === 0) return { keys, setAside };
  await keyValue.removeMany(outdated);
  return { keys: await keyValue.keys(), setAside };
}
