import { Directory, File, Paths } from 'expo-file-system';
import type { SoundFile } from './types';

let filesMade = 0;

export function createSoundFile(mp3: Uint8Array<ArrayBuffer>): SoundFile {
  const folder = new Directory(Paths.cache, 'speech');
  // A run that was killed while it played left its file behind.
  if (filesMade === 0 && folder.exists) folder.delete();
  folder.create({ idempotent: true });
  const file = new File(folder, `${filesMade++}.mp3`);
  file.write(mp3);
  return {
    uri: file.uri,
    remove() {
      if (file.exists) file.delete();
    },
  };
}
