import { FRAME_BYTES, FRAME_MS, KILOBITS_PER_SECOND, LEAD_IN_MS, SAMPLE_RATE } from '@mandarin/content/speech';
import decode from 'audio-decode';
import { createMp3Decoder, isMp3 } from './mp3-decoder';
import { durationMs, type Sound } from './sound';

/** For a step that uses this module. */
export const CODEC_PACKAGES = ['audio-decode', 'wasm-media-encoders'];

let mp3Decoder: ReturnType<typeof createMp3Decoder> | undefined;

/** Decodes MP3, Ogg Vorbis or WAV. */
export async function decodeSound(bytes: Uint8Array): Promise<Sound> {
  if (isMp3(bytes)) return (await (mp3Decoder ??= createMp3Decoder()))(bytes);
  // The library reads the whole of the underlying buffer, which Node shares between small files.
  const audio = await decode(new Uint8Array(bytes));
  return { samples: audio.getChannelData(0), rate: audio.sampleRate };
}

export async function createClipEncoder(): Promise<(sound: Sound) => Uint8Array> {
  const { createMp3Encoder } = await import('wasm-media-encoders');
  const encoder = await createMp3Encoder();
  return (sound) => {
    encoder.configure({
      channels: 1,
      sampleRate: sound.rate,
      outputSampleRate: SAMPLE_RATE,
      bitrate: KILOBITS_PER_SECOND,
    });
    // The encoder reuses its buffer, hence the copy. The frames that it adds after the sound are silent.
    const mp3 = Buffer.concat([encoder.encode([sound.samples]).slice(), encoder.finalize()]);
    return new Uint8Array(mp3.subarray(0, Math.ceil((LEAD_IN_MS + durationMs(sound)) / FRAME_MS) * FRAME_BYTES));
  };
}
