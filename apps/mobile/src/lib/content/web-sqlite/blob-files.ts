import * as SQLite from '@journeyapps/wa-sqlite';
import { FacadeVFS } from '@journeyapps/wa-sqlite/src/FacadeVFS.js';
import { blockCache } from './block-cache';

/** Only a worker has it. */
declare const FileReaderSync: new () => { readAsArrayBuffer(blob: Blob): ArrayBuffer };

// Each read is a trip to the browser's storage process, which costs far more than the bytes that it brings.
const blocks = blockCache<Blob>({
  blockBytes: 65_536,
  mostBlocks: 192,
  load: (blob, start, end) => new Uint8Array(new FileReaderSync().readAsArrayBuffer(blob.slice(start, end))),
});

/** A read-only file system for SQLite. Its files are blobs, which the browser keeps outside the page's memory. */
export class BlobFiles extends FacadeVFS {
  readonly byName = new Map<string, Blob>();
  private readonly byHandle = new Map<number, Blob>();

  jOpen(name: string | null, handle: number, flags: number, grantedFlags: DataView): number {
    const blob = this.byName.get(name ?? '');
    if (!blob) return SQLite.SQLITE_CANTOPEN;
    this.byHandle.set(handle, blob);
    grantedFlags.setInt32(0, flags, true);
    return SQLite.SQLITE_OK;
  }

  jClose(handle: number): number {
    const blob = this.byHandle.get(handle);
    if (blob) blocks.forget(blob);
    this.byHandle.delete(handle);
    return SQLite.SQLITE_OK;
  }

  jRead(handle: number, target: Uint8Array, offset: number): number {
    const blob = this.byHandle.get(handle);
    try {
      const count = blob ? blocks.read(blob, offset, target) : 0;
      target.fill(0, count);
      return count < target.length ? SQLite.SQLITE_IOERR_SHORT_READ : SQLite.SQLITE_OK;
    } catch {
      return SQLite.SQLITE_IOERR_READ;
    }
  }

  jFileSize(handle: number, size: DataView): number {
    size.setBigInt64(0, BigInt(this.byHandle.get(handle)?.size ?? 0), true);
    return SQLite.SQLITE_OK;
  }

  /** SQLite then takes no locks, looks for no journal and never checks the file for changes. */
  jDeviceCharacteristics(): number {
    return SQLite.SQLITE_IOCAP_IMMUTABLE;
  }
}
