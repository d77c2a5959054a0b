import type { DatabaseFile } from '@mandarin/content/sqlite';
import { blockCache } from './block-cache';

/** Only a worker has it. */
declare const FileReaderSync: new () => { readAsArrayBuffer(blob: Blob): ArrayBuffer };

const HELD_MS = 60_000;

// Each read is a trip to the browser's storage process, which costs far more than the bytes that it brings.
const blocks = blockCache<Blob>({
  blockBytes: 65_536,
  mostBlocks: 192,
  load: (blob, start, end) => new Uint8Array(new FileReaderSync().readAsArrayBuffer(blob.slice(start, end))),
});

export interface BlobFile extends DatabaseFile {
  /** Holds all of it in memory until a minute after the last call. Reads don't wait for that. */
  readAhead(): Promise<void>;
  forget(): void;
}

/** The browser keeps a blob outside the page's memory. */
export function blobFile(blob: Blob): BlobFile {
  let whole: Uint8Array | undefined;
  let release: ReturnType<typeof setTimeout> | undefined;

  function forget(): void {
    whole = release = undefined;
    blocks.forget(blob);
  }

  return {
    size: blob.size,
    forget,
    read(offset, target) {
      if (!whole) return blocks.read(blob, offset, target);
      const bytes = whole.subarray(offset, offset + target.length);
      target.set(bytes);
      return bytes.length;
    },
    async readAhead() {
      const isHeld = release !== undefined;
      clearTimeout(release);
      release = setTimeout(forget, HELD_MS);
      if (isHeld) return;
      whole = new Uint8Array(await blob.arrayBuffer());
      blocks.forget(blob);
    },
  };
}
