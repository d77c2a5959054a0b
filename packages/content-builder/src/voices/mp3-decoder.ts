import { decoders } from 'audio-decode';
import type { Sound } from './sound';

/** The mpg123-decoder that audio-decode keeps. Neither declares the way to its memory, so a test holds them to it. */
interface Mpg123 {
  decode(bytes: Uint8Array): { channelData: Float32Array[]; sampleRate: number };
  _common: { wasm: { HEAP: ArrayBuffer } };
}

const WASM_PAGE_BYTES = 65_536;

/** It starts with an ID3 tag or with a frame. */
export const isMp3 = (bytes: Uint8Array): boolean =>
  String.fromCharCode(...bytes.subarray(0, 3)) === 'ID3' || (bytes[0] === 0xff && bytes[1] >= 0xe0);

/**
 * The library starts each file with a new WebAssembly instance of 16 MB, which takes three times as long as decoding a
 * word. This puts the used part of one instance's memory back as it was instead.
 */
export async function createMp3Decoder(): Promise<(bytes: Uint8Array) => Sound> {
  const loader = decoders.mp3 as unknown as { (): Promise<void>; decoder: Mpg123 };
  await loader();
  const { decoder } = loader;
  const memory = new Uint8Array(decoder._common.wasm.HEAP);
  const fresh = memory.slice(0, memory.findLastIndex(Boolean) + WASM_PAGE_BYTES);
  return (bytes) => {
    memory.set(fresh);
    const { channelData, sampleRate } = decoder.decode(bytes);
    if (channelData[0].length === 0) throw new Error('The MP3 file holds no sound');
    return { samples: channelData[0], rate: sampleRate };
  };
}
