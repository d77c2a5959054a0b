import { isInSystemFonts, type LinkedGlyph } from '@mandarin/content/links';
import type { Script } from '@mandarin/content/text';
import { addTo } from '../collections';
import { glyphsStep } from '../lexicon/glyphs-step';
import { lexiconStep } from '../lexicon/lexicon-step';
import type { Step } from '../pipeline/step';
import { strokesStep } from '../strokes/strokes-step';
import { piecesWithin, readDecompositions } from './sources/decompositions';

export type Listing = Pick<LinkedGlyph, 'id' | 'level' | 'common' | 'scripts'>;

/** The glyphs that lists show: the taught ones by level, then the others, each by frequency. */
export type Roster = Map<string, Listing>;

/** How many of the characters that aren't taught count as common. */
const COMMON_UNTAUGHT = 1200;
/** A simplified glyph is traditional too when that script has this share of its uses: 后 is, and 体 is not. */
const TRADITIONAL_SHARE = 0.005;

/** The dictionary gives some rare glyphs, such as 谘, no traditional form. These parts give them away. */
const SIMPLIFIED_PARTS = [...'讠钅纟饣贝车见门页马鱼鸟'];

export const rosterStep: Step<Roster> = {
  name: 'roster',
  module: import.meta.url,
  needs: [lexiconStep, glyphsStep, strokesStep],
  async run({ dataOf }) {
    const { glyphs, glyphFrequency } = dataOf(glyphsStep);
    const strokes = dataOf(strokesStep);
    const traditionalUses = new Map<string, number>();
    for (const { traditional, frequency } of dataOf(lexiconStep).entries) {
      for (const glyph of traditional) addTo(traditionalUses, glyph, frequency);
    }
    const decompositions = readDecompositions();
    const hasSimplifiedPart = (glyph: string) =>
      piecesWithin(decompositions, glyph).some((piece) => SIMPLIFIED_PARTS.includes(piece));
    const usesOf = (glyph: string) => glyphFrequency.get(glyph) ?? 0;
    const known = [...glyphs.values()]
      .filter(({ glyph }) => strokes.has(glyph) && isInSystemFonts(glyph))
      .sort((a, b) => usesOf(b.glyph) - usesOf(a.glyph));
    const untaught = known.filter(({ glyph, id, level }) => glyph === id && level === null);
    const commonIds = new Set(untaught.slice(0, COMMON_UNTAUGHT).map(({ id }) => id));

    const listings = known.map(({ glyph, id, traditional, level }): [string, Listing] => {
      // 裏 and 爲 write taught characters, but they aren't the forms that are taught.
      const isEveryday = glyph === id || Boolean(glyphs.get(id)?.siblings.includes(glyph));
      const isTraditional =
        traditional === glyph || (traditionalUses.get(glyph) ?? 0) > TRADITIONAL_SHARE * usesOf(glyph);
      const scripts: Script[] = glyph === id ? ['simplified'] : [];
      if (isTraditional && (glyph !== id || !hasSimplifiedPart(glyph))) scripts.push('traditional');
      const common = isEveryday && (level !== null || commonIds.has(id));
      return [glyph, { id, level: isEveryday ? level : null, common, scripts }];
    });
    const rankOf = ([, { level, common }]: [string, Listing]) => level ?? (common ? 10 : 11);
    return { data: new Map(listings.sort((a, b) => rankOf(a) - rankOf(b))) };
  },
};
