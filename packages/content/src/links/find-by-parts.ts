import type { ContentPack } from '../pack';
import { numberedPinyin, toneless, zhuyinToPinyin } from '../pinyin';
import type { Script } from '../text';
import { areFormsOfOne, linkCatalogue, partMeaning, writtenIn, type LinkCatalogue } from './catalogue';
import { mainPartsOf } from './parts';
import { LAYOUTS, type Layout, type LinkedGlyph } from './types';

interface PartsQuestion {
  /** A part that is picked twice must be there twice: 木 and 木 give 林. */
  parts: readonly string[];
  layout: Layout | null;
}

interface PartsAnswer {
  /** Those that are nothing but the picked parts, then the others with the taught and common ones first. */
  matches: LinkedGlyph[];
  /** The parts that can be added without leaving no match, the most used first. */
  furtherParts: LinkedGlyph[];
  /** The layouts in which the picked parts occur. */
  layouts: Layout[];
}

/** What is left of a glyph's components without these parts, or null when it lacks one. */
function componentsBesides({ components }: LinkedGlyph, parts: readonly string[]): string | null {
  let left = components;
  for (const part of parts) {
    if (!left.includes(part)) return null;
    left = left.replace(part, '');
  }
  return left;
}

export function findByParts(catalogue: LinkCatalogue, script: Script, { parts, layout }: PartsQuestion): PartsAnswer {
  const holders = writtenIn(script, catalogue.entries).filter(
    (entry) => entry.components && componentsBesides(entry, parts) !== null,
  );
  const matches = holders.filter((entry) => layout === null || entry.layout === layout);
  const uses = new Map<string, number>();
  for (const match of matches) {
    for (const part of componentsBesides(match, parts) ?? '') uses.set(part, (uses.get(part) ?? 0) + 1);
  }
  const pickedStrokes = parts.reduce((sum, part) => sum + (catalogue.byGlyph.get(part)?.strokeCount ?? 0), 0);
  const isExact = (entry: LinkedGlyph) => Number(entry.strokeCount === pickedStrokes);
  return {
    matches: parts.length ? matches.sort((a, b) => isExact(b) - isExact(a)) : [],
    furtherParts: [...uses].sort((a, b) => b[1] - a[1]).flatMap(([part]) => catalogue.byGlyph.get(part) ?? []),
    layouts: LAYOUTS.filter((one) => holders.some((entry) => entry.layout === one)),
  };
}

/** The glyphs of either script that are exactly these parts, the commonest first. 水 may stand for 氵. */
export async function glyphsMadeOf(pack: ContentPack, parts: readonly string[]): Promise<string[]> {
  const catalogue = await linkCatalogue(pack);
  function isMadeOf(entry: LinkedGlyph): boolean {
    const left = mainPartsOf(entry);
    return parts.every((part) => {
      const at = left.findIndex((own) => areFormsOfOne(catalogue, own, part));
      return at >= 0 && left.splice(at, 1).length > 0;
    });
  }
  return catalogue.entries
    .filter(
      (entry) =>
        parts.length > 0 && entry.mainPartCount === parts.length && entry.scripts.length > 0 && isMadeOf(entry),
    )
    .map(({ glyph }) => glyph);
}

/** The parts that some typed text points at: by English name, by pinyin, as themselves, or as parts of a character. */
export function partsNamed(
  catalogue: LinkCatalogue,
  parts: readonly LinkedGlyph[],
  text: string,
): readonly LinkedGlyph[] {
  const wanted = text.trim().toLowerCase();
  if (!wanted) return parts;
  const typed = [...wanted].flatMap((glyph) => catalogue.byGlyph.get(glyph) ?? []);
  const syllable = toneless(numberedPinyin(zhuyinToPinyin(wanted), 1) ?? wanted);
  const isTyped = ({ glyph, radical, radicalForm }: LinkedGlyph) =>
    typed.some(
      (entry) =>
        entry.glyph === glyph || entry.components.includes(glyph) || (glyph === radicalForm && entry.glyph === radical),
    );
  const isNamed = (part: LinkedGlyph) =>
    part.readings.some((reading) => toneless(reading) === syllable) ||
    ` ${partMeaning(catalogue, { glyph: part.glyph, standsFor: null })} ${part.meaning}`
      .toLowerCase()
      .includes(` ${wanted}`);
  return parts.filter(typed.length ? isTyped : isNamed);
}
