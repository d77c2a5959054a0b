import * as z from 'zod/mini';
import { ContentPackError, type ContentPack } from '../pack';
import { FRAME_BYTES, startsWithFrame } from './mp3';
import { voicePart } from './voices';

/* A bank is the length of its index (4 bytes, big-endian), the index as JSON, and then the clips in that order. */

const LENGTH_BYTES = 4;

const indexSchema = z.object({
  notice: z.string(),
  keys: z.array(z.string()),
  frames: z.array(z.int().check(z.positive())),
});

export interface Voice {
  /** Who recorded it and under which licence, with the licence's text where that must travel with the recordings. */
  notice: string;
  /**
   * MP3 by numbered pinyin as it is spoken, in lower case: "ma1", "ni2 hao3". Tone 6 is the neutral tone after a third
   * tone, and "r5" is the erhua ending.
   */
  clips: ReadonlyMap<string, Uint8Array>;
}

export function writeBank({ notice, clips }: Voice): Uint8Array {
  const sounds = [...clips.values()];
  const frames = sounds.map((clip) => clip.length / FRAME_BYTES);
  const index = new TextEncoder().encode(JSON.stringify({ notice, keys: [...clips.keys()], frames }));
  const bank = new Uint8Array(sounds.reduce((sum, clip) => sum + clip.length, LENGTH_BYTES + index.length));
  new DataView(bank.buffer).setUint32(0, index.length);
  let offset = LENGTH_BYTES;
  for (const bytes of [index, ...sounds]) {
    bank.set(bytes, offset);
    offset += bytes.length;
  }
  return bank;
}

/** The clips are views of `bank`, not copies. Throws when the index and the clips don't agree. */
export function readBank(bank: Uint8Array): Voice {
  let offset = LENGTH_BYTES + new DataView(bank.buffer, bank.byteOffset, bank.length).getUint32(0);
  if (offset > bank.length) throw new Error('The index runs past the end of the bank');
  const index: unknown = JSON.parse(new TextDecoder().decode(bank.subarray(LENGTH_BYTES, offset)));
  const { notice, keys, frames } = indexSchema.parse(index);
  const clips = new Map<string, Uint8Array>();
  keys.forEach((key, position) => {
    if (!startsWithFrame(bank, offset)) throw new Error(`The clip of ${key} is not where the index says`);
    clips.set(key, bank.subarray(offset, (offset += frames[position] * FRAME_BYTES)));
  });
  if (offset !== bank.length) throw new Error('The bank is not as long as its index says');
  return { notice, clips };
}

/** Reads the whole bank anew, so keep the result. */
export async function loadVoice(pack: ContentPack, style: number): Promise<Voice> {
  const bank = await pack.bytes(voicePart(style));
  try {
    return readBank(bank);
  } catch (cause) {
    throw new ContentPackError('damaged', voicePart(style), { cause });
  }
}
