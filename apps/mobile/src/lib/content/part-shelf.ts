import type { PartInfo } from '@mandarin/content/pack';
import { Directory, File, Paths } from 'expo-file-system';
import type { PartShelf } from './part-shelf-types';

// Not the cache folder, which the system may empty while the learner is offline. plugins/downloads-backup.js
// names this folder too.
const folder = () => new Directory(Paths.document, 'content');

export const shelvedFile = (part: PartInfo): File => new File(folder(), part.sha256);

const partialFile = (part: PartInfo) => new File(folder(), `${part.sha256}.partial`);

export const partShelf: PartShelf = {
  holds: async (part) => shelvedFile(part).exists,

  async partialSize(part) {
    const file = partialFile(part);
    return file.exists ? file.size : 0;
  },

  async appendPartial(part, bytes) {
    const file = partialFile(part);
    if (!file.exists) file.create({ intermediates: true });
    const handle = file.open();
    try {
      handle.offset = handle.size;
      handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  },

  async finish(part, isSound) {
    const file = partialFile(part);
    if (!(await isSound(await file.bytes()))) return false;
    file.move(shelvedFile(part));
    return true;
  },

  async remove(part) {
    for (const file of [shelvedFile(part), partialFile(part)]) if (file.exists) file.delete();
  },

  async removeAllBut(parts) {
    if (!folder().exists) return;
    for (const entry of folder().list()) {
      if (!parts.some((part) => entry.name.startsWith(part.sha256))) entry.delete();
    }
  },
};
