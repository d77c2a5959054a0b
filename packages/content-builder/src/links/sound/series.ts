import { groupBy } from '../../collections';
import { soundsOf, type Split } from '../structure/split';

/** Files each glyph under all of its keys, and returns the look-up. */
export function glyphsUnder(glyphs: Iterable<string>, keysOf: (glyph: string) => string[]): (key: string) => string[] {
  const groups = groupBy(
    [...glyphs].flatMap((glyph) => keysOf(glyph).map((key) => ({ key, glyph }))),
    ({ key }) => key,
  );
  return (key) => groups.get(key)?.map(({ glyph }) => glyph) ?? [];
}

/** The glyphs that take their sound from each head, as the splits stand now. */
export const seriesIn = (splits: ReadonlyMap<string, Split>): ((head: string) => string[]) =>
  glyphsUnder(splits.keys(), (glyph) => soundsOf(splits.get(glyph)?.pieces));
