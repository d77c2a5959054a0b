import {
  isInSystemFonts,
  partMeaning,
  type GlyphPart,
  type LinkCatalogue,
  type LinkedGlyph,
  type PartName,
  type SoundFamily,
} from '@mandarin/content/links';
import { markedPinyin } from '@mandarin/content/pinyin';
import type { TFunction } from 'i18next';

/** A glyph for use in a sentence, or nothing where a phone might show an empty box for it. */
export const printable = (glyph: string | null): string => (glyph !== null && isInSystemFonts(glyph) ? glyph : '');

export const joined = (separator: string, ...phrases: (string | false | null | undefined)[]): string =>
  phrases.filter(Boolean).join(separator);

export const firstMeaning = (meaning: string): string => meaning.split(/[;,] /)[0];

/** "qīng, blue-green". */
const readingAndMeaning = ({ readings, meaning }: LinkedGlyph): string =>
  joined(', ', markedPinyin(readings[0] ?? ''), meaning);

/** "青 qīng": a series head, which may have no printable glyph or no reading. */
export const headName = (t: TFunction, { glyph, readings }: LinkedGlyph): string =>
  joined(' ', printable(glyph), markedPinyin(readings[0] ?? '')) || t('links.unnamedPart');

/** "氵 water". A form that fonts may lack is written in full: 竹 for ⺮. */
export const partCaption = (catalogue: LinkCatalogue, part: PartName): string =>
  joined(' ', printable(part.glyph) || printable(part.standsFor), firstMeaning(partMeaning(catalogue, part)));

/** What a part is, and where it comes from if it has changed shape. */
export function describePart(t: TFunction, catalogue: LinkCatalogue, { glyph, standsFor, role }: GlyphPart): string {
  const name = standsFor ?? glyph;
  const entry = catalogue.byGlyph.get(name ?? '');
  if (!name || !entry) return t(role === 'shorthand' ? 'links.newShape' : 'links.unnamedPart');
  const gist =
    role === 'sound' || role === 'shorthand'
      ? readingAndMeaning(entry)
      : partMeaning(catalogue, { glyph: name, standsFor: null });
  const source = printable(standsFor);
  if (role === 'shorthand' && standsFor) return t('links.inPlaceOf', { part: joined(' ', source, gist) });
  if (role === 'sound' && source) return t('links.formOf', { glyph: joined(' ', source, gist) });
  return joined(' · ', gist, source && t('links.formOf', { glyph: source })) || t('links.onlyAPart');
}

/** "Of 9 common characters, 4 are read qing and 4 jing." */
export function describeFamily(t: TFunction, { core, members, syllables }: SoundFamily): string {
  const [first, second] = syllables;
  const scope = t(core.length < members.length ? 'links.family.common' : 'links.family.all', { count: core.length });
  if (core.length === 1) return t('links.family.sole', { syllable: first.syllable });
  if (!second) return t('links.family.allRead', { scope, syllable: first.syllable });
  if (first.count === 1) return t('links.family.allDiffer', { scope });
  const values = {
    scope,
    first: first.syllable,
    firstCount: first.count,
    second: second.syllable,
    secondCount: second.count,
  };
  return t(second.count > 1 || syllables.length === 2 ? 'links.family.twoRead' : 'links.family.oneRead', values);
}

/** What "Save as a pack" takes from a long list: the members worth learning. */
export function glyphsToSave(members: readonly LinkedGlyph[]): string[] {
  const taught = members.filter(({ level }) => level !== null);
  return (taught.length ? taught : members).map(({ glyph }) => glyph);
}
