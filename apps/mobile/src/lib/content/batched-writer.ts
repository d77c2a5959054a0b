/** A batch is written once it is this large or this old, so that progress still moves on a slow line. */
const BATCH_BYTES = 512_000;
const BATCH_MS = 250;

interface BatchedWriter {
  add(bytes: Uint8Array): Promise<void>;
  /** Writes whatever is still held. */
  flush(): Promise<void>;
}

/** Gathers small pieces into few writes. Android hands over a download 8 kB at a time. */
export function batchedWriter(write: (bytes: Uint8Array) => Promise<void>): BatchedWriter {
  let pieces: Uint8Array[] = [];
  let size = 0;
  let writtenAt = -Infinity;

  async function flush(): Promise<void> {
    if (size === 0) return;
    const batch = new Uint8Array(size);
    let offset = 0;
    for (const piece of pieces) {
      batch.set(piece, offset);
      offset += piece.length;
    }
    [pieces, size, writtenAt] = [[], 0, performance.now()];
    await write(batch);
  }

  return {
    flush,
    async add(bytes) {
      pieces.push(bytes);
      size += bytes.length;
      if (size >= BATCH_BYTES || performance.now() - writtenAt >= BATCH_MS) await flush();
    },
  };
}
