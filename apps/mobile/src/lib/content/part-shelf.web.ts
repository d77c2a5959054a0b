import type { PartInfo } from '@mandarin/content/pack';
import { createStore, delMany, get, getMany, keys, set } from 'idb-keyval';
import type { PartShelf } from './part-shelf-types';

// IndexedDB can't append, so an unfinished download is a row of pieces, each under `<sha256>/<where it ends>`.
const store = createStore('mandarin-content', 'parts');

let listing: Promise<string[]> | undefined;

/** A launch asks about every part at once, and one answer serves them all. */
const storedKeys = () => (listing ??= keys<string>(store).finally(() => (listing = undefined)));

const endOf = (pieceKey: string) => Number(pieceKey.split('/')[1]);

async function pieceKeys(part: PartInfo): Promise<string[]> {
  const all = await storedKeys();
  return all.filter((key) => key.startsWith(`${part.sha256}/`)).sort((a, b) => endOf(a) - endOf(b));
}

const partialSize = async (part: PartInfo) => Math.max(0, ...(await pieceKeys(part)).map(endOf));

export const shelvedBytes = (part: PartInfo): Promise<ArrayBuffer | undefined> => get(part.sha256, store);

export const partShelf: PartShelf = {
  holds: async (part) => (await storedKeys()).includes(part.sha256),

  partialSize,

  appendPartial: async (part, bytes) => set(`${part.sha256}/${(await partialSize(part)) + bytes.length}`, bytes, store),

  async finish(part, isSound) {
    const pieces = await pieceKeys(part);
    const contents = await getMany<Uint8Array<ArrayBuffer>>(pieces, store);
    const whole = await new Blob(contents.filter((piece) => piece !== undefined)).arrayBuffer();
    if (!(await isSound(new Uint8Array(whole)))) return false;
    await set(part.sha256, whole, store);
    await delMany(pieces, store);
    return true;
  },

  remove: async (part) => delMany([part.sha256, ...(await pieceKeys(part))], store),

  async removeAllBut(parts) {
    const stale = (await storedKeys()).filter((key) => !parts.some((part) => key.startsWith(part.sha256)));
    await delMany(stale, store);
  },
};
