import type { PartInfo } from '@mandarin/content/pack';

/**
 * Where downloaded parts are kept. A part is filed under its own SHA-256, so one of another build is never found,
 * and one that an update left unchanged needs no second download.
 */
export interface PartShelf {
  /** Whether the part is whole and has passed its hash check. */
  holds(part: PartInfo): Promise<boolean>;
  /** How much of an unfinished download there is. */
  partialSize(part: PartInfo): Promise<number>;
  appendPartial(part: PartInfo, bytes: Uint8Array): Promise<void>;
  /** Makes the unfinished download the part, if `isSound` accepts its bytes. */
  finish(part: PartInfo, isSound: (bytes: Uint8Array<ArrayBuffer>) => Promise<boolean>): Promise<boolean>;
  /** Removes the part, whole or unfinished. */
  remove(part: PartInfo): Promise<void>;
  removeAllBut(parts: readonly PartInfo[]): Promise<void>;
}
