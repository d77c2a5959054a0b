import * as SQLite from '@journeyapps/wa-sqlite';
// @ts-expect-error The package has no types for this module.
import { FacadeVFS } from '@journeyapps/wa-sqlite/src/FacadeVFS.js';
import type { Base } from '@journeyapps/wa-sqlite/src/VFS.js';

export interface DatabaseFile {
  size: number;
  /** Copies from `offset` on into `target`, and returns how many bytes the file had for it. */
  read(offset: number, target: Uint8Array): number;
}

/** A file system for SQLite. Its base class calls these methods for `xOpen`, `xRead` and the rest. */
export class ReadOnlyFiles extends (FacadeVFS as typeof Base) {
  readonly byName = new Map<string, DatabaseFile>();
  private readonly byHandle = new Map<number, DatabaseFile>();

  jOpen(name: string | null, handle: number, flags: number, grantedFlags: DataView): number {
    const file = this.byName.get(name ?? '');
    if (!file) return SQLite.SQLITE_CANTOPEN;
    this.byHandle.set(handle, file);
    grantedFlags.setInt32(0, flags, true);
    return SQLite.SQLITE_OK;
  }

  jClose(handle: number): number {
    this.byHandle.delete(handle);
    return SQLite.SQLITE_OK;
  }

  jRead(handle: number, page: Pick<Uint8Array, 'subarray'>, offset: number): number {
    const target = page.subarray();
    try {
      const count = this.byHandle.get(handle)?.read(offset, target) ?? 0;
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
