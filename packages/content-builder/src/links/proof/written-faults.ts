import type { ContentPack } from '@mandarin/content/pack';
import { strokesOfGlyphs } from '@mandarin/content/strokes';
import { groupBy } from '../../collections';
import { originsOf } from '../origins/derive';
import { ORIGINS_FOLDER, readWrittenOrigins } from '../origins/written-origins';
import { pick, shapeDistance, shapeOf } from '../shapes';
import { readDrawings } from '../sources/read-sources';
import { WRITTEN_PARTS_FOLDER } from '../structure/written-parts';
import { writtenLines } from '../written-lines';
import { originFaults } from './origin-faults';
import type { Pages } from './pages';

/** Further than this from a part's own drawing, some strokes are probably another part's. */
const DOUBTFUL_DISTANCE = 0.27;

/** Where the explanations of these glyphs are missing, written twice, or at odds with their pages. */
export function explanationFaults(pages: Pages, glyphs: readonly string[]): string[] {
  const originOf = originsOf(readWrittenOrigins(), pages.glyphs, (glyph) => pages.divisionOf(glyph).parts);
  const lines = groupBy(writtenLines(ORIGINS_FOLDER), ({ glyph }) => glyph);
  return glyphs.flatMap((glyph) => {
    const origin = originOf(glyph);
    const faults = origin ? originFaults(pages, glyph, origin) : ['needs a line of its own'];
    if ((lines.get(glyph)?.length ?? 0) > 1) faults.push('has two lines');
    return faults.map((fault) => `${glyph} ${fault}`);
  });
}

/** The written parts of these glyphs whose strokes don't look like their name. Some are only squeezed. */
export async function doubtfulParts(pack: ContentPack, pages: Pages, glyphs: readonly string[]): Promise<string[]> {
  const corrected = new Set(writtenLines(WRITTEN_PARTS_FOLDER).map(({ glyph }) => glyph));
  const uses = glyphs
    .filter((glyph) => corrected.has(glyph))
    .flatMap((glyph) =>
      pages.divisionOf(glyph).parts.map(({ glyph: name, strokes }) => ({ glyph, name: name ?? '', strokes })),
    );
  const drawings = readDrawings(
    await strokesOfGlyphs(
      pack,
      uses.flatMap(({ glyph, name }) => [glyph, name]),
    ),
  );
  return uses.flatMap(({ glyph, name, strokes }) => {
    const [whole, part] = [drawings.get(glyph), drawings.get(name)];
    const isOff = whole && part && shapeDistance(shapeOf(pick(whole.lines, strokes)), part.shape) > DOUBTFUL_DISTANCE;
    return isOff ? `${glyph}: strokes ${strokes.map((stroke) => stroke + 1)} may not be ${name}` : [];
  });
}
