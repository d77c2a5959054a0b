import { chunksOf, eachBatch, RECORDS_PER_BATCH } from '../batches';
import type { AnyRecord } from '../records';
import { fromFile } from './intake';
import { bucketOf, SETTINGS_BUCKET } from './layout';
import type { Ledger } from './ledger';

/** Each bucket together, so that no page is written again and again. Settings last: they are what ends onboarding. */
async function inStoringOrder(records: readonly AnyRecord[]): Promise<AnyRecord[]> {
  const settings: AnyRecord[] = [];
  const byBucket = new Map([[SETTINGS_BUCKET, settings]]);
  await eachBatch(chunksOf(records, 5 * RECORDS_PER_BATCH), (batch) => {
    for (const record of batch) {
      const name = bucketOf(record);
      if (!byBucket.has(name)) byBucket.set(name, []);
      byBucket.get(name)?.push(record);
    }
  });
  return [...byBucket.values()].reverse().flat();
}

/** Stores the records a batch at a time, and adds those that change anything to `changed`. */
export async function importInto(ledger: Ledger, records: readonly AnyRecord[], changed: AnyRecord[]): Promise<void> {
  await eachBatch(chunksOf(await inStoringOrder(records), RECORDS_PER_BATCH), async (batch) => {
    changed.push(...(await ledger.absorb(batch, fromFile)));
    await ledger.fold();
    await ledger.tidy();
  });
}
