// Strokes are stored as a run of variable-length integers. Each point is the step from the one before it, which
// mostly fits a byte for each axis: a third of the size of the SVG text.
import type { Point, Stroke } from './types';

const COMMANDS = 'ZMLQC';
const POINTS_AFTER_COMMAND = [0, 1, 1, 2, 3];
const CLOSE = COMMANDS.indexOf('Z');

/** Every outline is one closed path of absolute M, L, Q and C commands, with whole numbers, separated by spaces. */
export function packStrokes(strokes: readonly Stroke[]): Uint8Array {
  const bytes: number[] = [];
  const pen = [0, 0];
  const writeCount = (count: number) => {
    let rest = count;
    for (; rest > 0x7f; rest >>= 7) bytes.push((rest & 0x7f) | 0x80);
    bytes.push(rest);
  };
  const writeCoordinates = (coordinates: readonly number[]) =>
    coordinates.forEach((value, index) => {
      const step = value - pen[index % 2];
      pen[index % 2] = value;
      writeCount((step << 1) ^ (step >> 31));
    });

  for (const { outline, median } of strokes) {
    for (const segment of outline.split(/ (?=[A-Z])/)) {
      const [command, ...coordinates] = segment.split(' ');
      writeCount(COMMANDS.indexOf(command));
      writeCoordinates(coordinates.map(Number));
    }
    writeCount(median.length);
    writeCoordinates(median.flat());
  }
  return Uint8Array.from(bytes);
}

export function unpackStrokes(bytes: Uint8Array): Stroke[] {
  let at = 0;
  let [x, y] = [0, 0];
  const readCount = () => {
    let count = 0;
    for (let shift = 0; ; shift += 7) {
      const byte = bytes[at++];
      count |= (byte & 0x7f) << shift;
      if (!(byte & 0x80)) return count;
    }
  };
  const readStep = () => {
    const count = readCount();
    return (count >> 1) ^ -(count & 1);
  };
  const readPoint = (): Point => [(x += readStep()), (y += readStep())];

  const strokes: Stroke[] = [];
  while (at < bytes.length) {
    let outline = '';
    for (let command = readCount(); command !== CLOSE; command = readCount()) {
      outline += `${COMMANDS[command]} `;
      for (let left = POINTS_AFTER_COMMAND[command]; left > 0; left--) outline += `${readPoint().join(' ')} `;
    }
    strokes.push({ outline: `${outline}Z`, median: Array.from({ length: readCount() }, readPoint) });
  }
  return strokes;
}
