import type { SoundFile } from './types';

export function createSoundFile(mp3: Uint8Array<ArrayBuffer>): SoundFile {
  const uri = URL.createObjectURL(new Blob([mp3], { type: 'audio/mpeg' }));
  return { uri, remove: () => URL.revokeObjectURL(uri) };
}
