import { inScript, type GlyphInfo } from '@mandarin/content/characters';
import { entryId } from '@mandarin/content/dictionary';
import { isInSystemFonts, type GlyphUse, type LinkedGlyph } from '@mandarin/content/links';
import type { Script } from '@mandarin/content/text';
import { addTo } from '../collections';
import { glyphsStep } from '../lexicon/glyphs-step';
import { lexiconStep } from '../lexicon/lexicon-step';
import type { Step } from '../pipeline/step';
import { strokesStep } from '../strokes/strokes-step';
import { piecesWithin, readDecompositions } from './sources/decompositions';
import { wordUsage } from './word-usage';

type Use = Omit<GlyphUse, 'meaning'>;

export interface Listing extends Use, Pick<LinkedGlyph, 'common' | 'scripts'> {
  inTraditional: Use | null;
}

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
    const { entries } = dataOf(lexiconStep);
    const traditionalUses = new Map<string, number>();
    for (const { traditional, frequency } of entries) {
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

    const usage = { simplified: wordUsage(entries, 'simplified'), traditional: wordUsage(entries, 'traditional') };

    function usedIn(script: Script, info: GlyphInfo): Use {
      const { glyph, id, level, readings } = inScript(info, script);
      const isUsual = glyphs.get(id)?.[script] === glyph;
      // 麵 and the traditional 后 are not what their character's level teaches, and are met with their own words.
      const wordLevel = usage[script].easiestLevel(glyph);
      return {
        id,
        subject: isUsual ? id : entryId({ simplified: id, traditional: glyph, pinyin: readings[0].pinyin }),
        level: isUsual ? level : level && wordLevel && Math.max(level, wordLevel),
        readings: usage[script].everydayReadings(glyph, readings),
      };
    }

    const listings = known.map((info): [string, Listing] => {
      const { glyph, id, traditional, level } = info;
      // 裏 and 爲 write taught characters, but they aren't the forms that are taught.
      const isEveryday = glyph === id || Boolean(glyphs.get(id)?.siblings.includes(glyph));
      const isTraditional =
        traditional === glyph || (traditionalUses.get(glyph) ?? 0) > TRADITIONAL_SHARE * usesOf(glyph);
      const scripts: Script[] = glyph === id ? ['simplified'] : [];
      if (isTraditional && (glyph !== id || !hasSimplifiedPart(glyph))) scripts.push('traditional');
      const common = isEveryday && (level !== null || commonIds.has(id));
      const use = usedIn(glyph === id ? 'simplified' : 'traditional', info);
      const differs = glyph === id && (info.inTraditional !== null || (scripts.length > 1 && traditional !== glyph));
      const inTraditional = differs ? usedIn('traditional', info) : null;
      return [glyph, { ...use, id, level: isEveryday ? use.level : null, common, scripts, inTraditional }];
    });
    const rankOf = ([, { level, common }]: [string, Listing]) => level ?? (common ? 10 : 11);
    return { data: new Map(listings.sort((a, b) => rankOf(a) - rankOf(b))) };
  },
};
