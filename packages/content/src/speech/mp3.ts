/*
 * Every clip is mono MP3 at 24 kHz and a constant 32 kbit/s, without tags. Such clips can be joined byte for byte,
 * and a length in bytes is a length in time.
 */

export const SAMPLE_RATE = 24_000;
export const KILOBITS_PER_SECOND = 32;
export const FRAME_BYTES = 96;
export const FRAME_MS = 24;
/** The silence that encoding and decoding put before the sound of each clip. */
export const LEAD_IN_MS = 46;

/** A frame that is all zeros after this header decodes to silence. */
const FRAME_HEADER = [0xff, 0xf3, 0x44, 0xc0];

export const startsWithFrame = (bytes: Uint8Array, offset: number): boolean =>
  bytes[offset] === FRAME_HEADER[0] && bytes[offset + 1] === FRAME_HEADER[1] && bytes[offset + 2] === FRAME_HEADER[2];

/** A recording, or a pause when it has no bytes. */
export interface Segment {
  frames: number;
  mp3: Uint8Array | null;
}

/** One playable MP3 file. */
export function joinSegments(segments: readonly Segment[]): Uint8Array<ArrayBuffer> {
  const file = new Uint8Array(segments.reduce((sum, { frames }) => sum + frames, 0) * FRAME_BYTES);
  let offset = 0;
  for (const { frames, mp3 } of segments) {
    if (mp3) file.set(mp3, offset);
    else for (let frame = 0; frame < frames; frame++) file.set(FRAME_HEADER, offset + frame * FRAME_BYTES);
    offset += frames * FRAME_BYTES;
  }
  return file;
}
