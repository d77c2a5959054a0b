/** A file that can be read in ranges, as a `Blob` is. */
interface Sized {
  size: number;
}

interface BlockCacheOptions<File> {
  blockBytes: number;
  /** For all files together. */
  mostBlocks: number;
  load(file: File, start: number, end: number): Uint8Array;
}

interface BlockCache<File> {
  /** Copies from `offset` on into `target`, and returns how many bytes the file had for it. */
  read(file: File, offset: number, target: Uint8Array): number;
  forget(file: File): void;
}

/** Reads files in whole blocks, and keeps those that were used last. */
export function blockCache<File extends Sized>(options: BlockCacheOptions<File>): BlockCache<File> {
  const { blockBytes, mostBlocks, load } = options;
  type Block = { file: File; start: number; bytes: Uint8Array };
  const blocksByFile = new Map<File, Map<number, Block>>();
  const oldestFirst = new Set<Block>();

  function drop(block: Block): void {
    oldestFirst.delete(block);
    blocksByFile.get(block.file)?.delete(block.start);
  }

  function blockAt(file: File, start: number): Uint8Array {
    const blocks = blocksByFile.get(file) ?? new Map<number, Block>();
    const block = blocks.get(start) ?? { file, start, bytes: load(file, start, start + blockBytes) };
    blocksByFile.set(file, blocks.set(start, block));
    oldestFirst.delete(block);
    oldestFirst.add(block);
    const [oldest] = oldestFirst;
    if (oldestFirst.size > mostBlocks) drop(oldest);
    return block.bytes;
  }

  return {
    read(file, offset, target) {
      const end = Math.min(offset + target.length, file.size);
      for (let start = offset - (offset % blockBytes); start < end; start += blockBytes) {
        const from = Math.max(start, offset);
        target.set(blockAt(file, start).subarray(from - start, end - start), from - offset);
      }
      return Math.max(0, end - offset);
    },
    forget(file) {
      blocksByFile.get(file)?.forEach(drop);
      blocksByFile.delete(file);
    },
  };
}
