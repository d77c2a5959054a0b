// 請 is explained as 请 is, with 言 for 讠. Any other traditional glyph needs a line of its own.
import type { GlyphInfo } from '@mandarin/content/characters';
import { isInSystemFonts, type GlyphPart, type Origin } from '@mandarin/content/links';
import { hanGlyphs } from '@mandarin/content/text';

type Glyphs = ReadonlyMap<string, GlyphInfo>;
type PartsOf = (glyph: string) => readonly Omit<GlyphPart, 'parts'>[];

const SIDE_FORMS: Readonly<Record<string, string>> = { 讠: '言', 钅: '金', 纟: '糹', 饣: '飠' };
const TELLS_OF_SCRIPTS = /simplif|traditional|short(hand|ened| form)|stroke|cursive/i;

/** Whether one glyph is nothing but the other's simplified form, as 马 is of 馬 and 几, a table, is not of 幾. */
function isPlainFormOf(glyphs: Glyphs, simplified: string, traditional: string): boolean {
  const info = glyphs.get(simplified);
  return SIDE_FORMS[simplified] === traditional || (info?.siblings.join() === traditional && !info.inTraditional);
}

export function isInBothScripts(glyphs: Glyphs, glyph: string): boolean {
  const info = glyphs.get(glyph);
  return !info || (info.simplified === glyph && (info.traditional === glyph || info.inTraditional !== null));
}

/** What each name on the simplified page becomes on the traditional one. Null where the two are built differently. */
export function renamings(glyphs: Glyphs, partsOf: PartsOf, traditional: string): Map<string, string> | null {
  const simplified = glyphs.get(traditional)?.simplified ?? traditional;
  const [before, after] = [partsOf(simplified), partsOf(traditional)];
  if (!before.length || before.length !== after.length || glyphs.get(simplified)?.siblings.join() !== traditional)
    return null;
  const names = new Map([[simplified, traditional]]);
  const isAlike = before.every(({ glyph, standsFor, role, strokes }, index) => {
    const other = after[index];
    if (role !== other.role || role === 'shorthand') return false;
    if (glyph === other.glyph)
      return standsFor === other.standsFor && (glyph || strokes.length === other.strokes.length);
    if (!glyph || !other.glyph || !isPlainFormOf(glyphs, glyph, other.glyph)) return false;
    names.set(glyph, other.glyph);
    return true;
  });
  return isAlike && names.size > 1 ? names : null;
}

function derived(glyphs: Glyphs, { kind, text }: Origin, names: ReadonlyMap<string, string>): Origin | null {
  const newNames = [...names.values()];
  const carriesOver = (glyph: string) =>
    names.has(glyph)
      ? isInSystemFonts(names.get(glyph) ?? '')
      : isInBothScripts(glyphs, glyph) && !newNames.includes(glyph);
  if (TELLS_OF_SCRIPTS.test(text) || !hanGlyphs(text).every(carriesOver)) return null;
  return { kind, text: [...text].map((sign) => names.get(sign) ?? sign).join('') };
}

/** Gives each glyph's explanation: its own line, or else its simplified form's where that carries over. */
export const originsOf =
  (written: ReadonlyMap<string, Origin>, glyphs: Glyphs, partsOf: PartsOf) =>
  (glyph: string): Origin | null => {
    const ofSimplified = written.get(glyphs.get(glyph)?.simplified ?? glyph);
    const names = ofSimplified && renamings(glyphs, partsOf, glyph);
    return written.get(glyph) ?? (names ? derived(glyphs, ofSimplified, names) : null);
  };
