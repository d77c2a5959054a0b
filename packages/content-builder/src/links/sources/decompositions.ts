import { requireData } from '../../package-files';
import type { Layout } from '@mandarin/content/links';

export interface Decomposition {
  layout: Layout;
  /** Glyphs, or the numbers by which cjk-decomp knows unnamed shapes. The left, top or outer one is first. */
  pieces: string[];
  /** The first piece is pulled apart to hold the other, as 衣 is in 裹, and so loses its shape. */
  parted: boolean;
}

/** By cjk-decomp's code, with the number of times that it repeats its one piece. Other codes only alter a shape. */
const ARRANGEMENTS: readonly [code: RegExp, layout: Layout, repeats: number][] = [
  [/\/[mo]$|^(w.*|lock)$/, 'overlaid', 1],
  [/^a/, 'left-right', 1],
  [/^d/, 'top-bottom', 1],
  [/^s(\/|$)/, 'enclosed', 1],
  [/^s/, 'half-enclosed', 1],
  [/^ra/, 'left-right', 2],
  [/^rd/, 'top-bottom', 2],
  [/^r3tr/, 'triangle', 3],
  [/^r4sq/, 'top-bottom', 4],
];

/** Every piece of a glyph, at every depth. */
export const piecesWithin = (decompositions: ReadonlyMap<string, Decomposition>, id: string): string[] =>
  decompositions.get(id)?.pieces.flatMap((piece) => [piece, ...piecesWithin(decompositions, piece)]) ?? [];

/** How each glyph looks, whatever its origin: lines such as `请:a(讠,青)`. */
export function readDecompositions(): Map<string, Decomposition> {
  const text: string = requireData('hanzi/lib/data/cjk-decomp.txt.js');
  const decompositions = new Map<string, Decomposition>();
  for (const [, id, code, list] of text.matchAll(/^(.+):(.+)\((.+)\)/gm)) {
    const [, layout, repeats = 0] = ARRANGEMENTS.find(([pattern]) => pattern.test(code)) ?? [];
    const pieces = Array.from({ length: repeats }, () => list.split(',')).flat();
    if (layout && pieces.length > 1) decompositions.set(id, { layout, pieces, parted: code === 'split' });
  }
  return decompositions;
}
