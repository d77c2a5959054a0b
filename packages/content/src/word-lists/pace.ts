const LONGEST_STRETCH_MS = 40;
const ROWS_PER_BATCH = 250;

/** Awaited between batches of work, with the share of the whole that is done where that is known. */
export type Pace = (share?: number) => Promise<void>;

/** A pace that reports progress and lets the screen draw, but only once it has waited long enough to matter. */
export function pacing(onProgress?: (share: number) => void): Pace {
  let lastPause = Date.now();
  return async (share) => {
    if (Date.now() - lastPause < LONGEST_STRETCH_MS) return;
    if (share !== undefined) onProgress?.(share);
    await new Promise((resolve) => setTimeout(resolve));
    lastPause = Date.now();
  };
}

export const endsBatch = (index: number): boolean => index % ROWS_PER_BATCH === ROWS_PER_BATCH - 1;

export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  pace: Pace,
  work: (batch: Item[]) => Result[] | Promise<Result[]>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += ROWS_PER_BATCH) {
    results.push(...(await work(items.slice(start, start + ROWS_PER_BATCH))));
    await pace(results.length / items.length);
  }
  return results;
}
