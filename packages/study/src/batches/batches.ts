export const chunksOf = <Item>(items: readonly Item[], size: number): Item[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) => items.slice(index * size, (index + 1) * size));

/** Few enough that a phone gets through them without a stall that shows. */
export const RECORDS_PER_BATCH = 2000;

/** Works through batches in order, and lets the screen draw between them. */
export async function eachBatch<Batch>(batches: Iterable<Batch>, work: (batch: Batch) => unknown): Promise<void> {
  let isFirst = true;
  for (const batch of batches) {
    if (!isFirst) await new Promise((resolve) => setTimeout(resolve));
    isFirst = false;
    await work(batch);
  }
}
