import { mergeRecord } from '../records';
import { readFormat1, upgradeRecords } from '../upgrade';
import { Archive } from './archive';
import { decodeList } from './decode';
import type { KeyValue } from './key-value';
import { bucketOf, UNSENT } from './layout';
import type { SetAside } from './set-aside';

/** Format 1's journal, and its pages and marks of everything but logs. Format 2 uses none of these keys. */
export const format1Keys = (keys: readonly string[]): string[] =>
  keys.filter((key) => /^(journal|(records|unsent)\/\w+\/all)\//.test(key));

/**
 * Writes what those keys hold as pages of format 2, beside the pages of logs, which stay as they are. It all counts as
 * unsent, since the server may have upgraded other versions. Running it again only merges the same records.
 */
export async function writeUpgraded(keyValue: KeyValue, keys: readonly string[], setAside: SetAside): Promise<void> {
  const outdated = new Set(format1Keys(keys));
  const holdingRecords = [...outdated].filter((key) => !key.startsWith(UNSENT));
  const old = (await keyValue.getMany(holdingRecords)).flatMap((text, index) => {
    const items = decodeList(text ?? '[]');
    const records = items?.flatMap((item) => readFormat1(item) ?? []) ?? [];
    if (records.length !== items?.length) setAside.add(holdingRecords[index], text ?? '');
    return records;
  });

  const current = keys.filter((key) => !outdated.has(key));
  const archive = new Archive(keyValue, setAside, current);
  for (const record of upgradeRecords(old)) {
    const bucket = await archive.open(bucketOf(record));
    bucket.put(mergeRecord(bucket.get(record.id), record), true);
  }
  await archive.write();
}
