import {
  partIn,
  isInSystemFonts,
  partMeaning,
  type CharacterLinks,
  type GlyphPart,
  type LinkCatalogue,
  type LinkedGlyph,
  type PartName,
} from '@mandarin/content/links';
import type { ReadingWriter } from '@mandarin/content/notation';
import { stemsOf } from '@mandarin/content/senses';
import type { TFunction } from 'i18next';

/** A glyph for use in a sentence, or nothing where a phone might show an empty box for it. */
export const printable = (glyph: string | null): string => (glyph !== null && isInSystemFonts(glyph) ? glyph : '');

export const joined = (separator: string, ...phrases: (string | false | null | undefined)[]): string =>
  phrases.filter(Boolean).join(separator);

export const firstMeaning = (meaning: string): string => meaning.split(/[;,] (?![^(]*\))/)[0];

/** "qīng, blue-green", with each everyday reading. */
const readingAndMeaning = (write: ReadingWriter, { glyph, readings, meaning, asPart }: LinkedGlyph): string =>
  joined(', ', readings.map((reading) => write.word(reading, glyph)).join('/'), asPart ?? meaning);

/** "青 qīng": a series head, which may have no printable glyph or no reading. */
export const headName = (t: TFunction, write: ReadingWriter, { glyph, readings }: LinkedGlyph): string =>
  joined(' ', printable(glyph), write.word(readings[0] ?? '', glyph)) || t('links.unnamedPart');

/** The same within a sentence, where a bare reading would not be understood. */
const partInSentence = (t: TFunction, write: ReadingWriter, part: LinkedGlyph): string =>
  printable(part.glyph) || !part.readings.length
    ? headName(t, write, part)
    : t('links.partRead', { reading: headName(t, write, part) });

/** "氵 water". A form that fonts may lack is written in full: 竹 for ⺮. */
export const partCaption = (catalogue: LinkCatalogue, part: PartName): string =>
  joined(' ', printable(part.glyph) || printable(part.standsFor), firstMeaning(partMeaning(catalogue, part)));

/** Strokes follow the mainland standard in both scripts, but Traditional has its own code points for these shapes. */
const TRADITIONAL_SHAPES: Readonly<Record<string, string>> = {
  户: '戶',
  黄: '黃',
  内: '內',
  兑: '兌',
  奥: '奧',
  吕: '呂',
  匀: '勻',
  虚: '虛',
  兹: '茲',
  囱: '囪',
};

/** What a part is, and where it comes from if it has changed shape. */
export function describePart(
  t: TFunction,
  write: ReadingWriter,
  { catalogue, script, origin }: CharacterLinks,
  { glyph, standsFor, role }: GlyphPart,
): string {
  const name = standsFor ?? glyph;
  const entry = partIn(catalogue, script, name ?? '');
  if (!name || !entry) return t(role === 'shorthand' ? 'links.newShape' : 'links.unnamedPart');
  const gist =
    role === 'sound' || role === 'shorthand'
      ? readingAndMeaning(write, entry)
      : partMeaning(catalogue, { glyph: name, standsFor: null }, script);
  const source = printable(standsFor);
  if (role === 'shorthand' && standsFor)
    return t('links.inPlaceOf', { part: source ? joined(' ', source, gist) : partInSentence(t, write, entry) });
  if (role === 'sound' && standsFor)
    return t('links.formOf', { glyph: source ? joined(' ', source, gist) : partInSentence(t, write, entry) });
  // A mere shape brings no meaning: the 土 of 去 has nothing to do with earth.
  if (role === 'shape' && !standsFor && gist)
    return printable(name)
      ? t('links.looksLike', { part: `${(script === 'traditional' && TRADITIONAL_SHAPES[name]) || name} “${gist}”` })
      : t('links.called', { name: gist });
  // The 一 of 旦 is the horizon, as its origin says, and not "one".
  const told =
    origin?.kind === 'origin' && (role === 'picture' || role === 'meaning') && entry.common && !standsFor
      ? stemsOf(origin.text)
      : null;
  if (told && gist && !stemsOf(gist).some((stem) => told.includes(stem))) return t('links.onItsOwn', { meaning: gist });
  return joined(' · ', gist, source && t('links.formOf', { glyph: source })) || t('links.onlyAPart');
}

/** How the sound part of a glyph's other form differs, if it does. */
export function describeOtherScript(
  t: TFunction,
  write: ReadingWriter,
  { entry, divergentForm: other, catalogue }: CharacterLinks,
) {
  if (!entry || !other) return undefined;
  const isSimplified = entry.id === entry.glyph;
  const head = catalogue.byGlyph.get(other.sounds[0] ?? '');
  const withoutOwn = isSimplified ? 'broken' : 'gained';
  const withoutOthers = isSimplified ? 'made' : 'lost';
  const change = !head ? withoutOthers : entry.sounds.length ? 'changed' : withoutOwn;
  return t(`links.otherScript.${change}`, { form: other.glyph, sound: head ? partInSentence(t, write, head) : '' });
}

/** What "Save as a pack" takes from a long list: the members worth learning. */
export function glyphsToSave(members: readonly LinkedGlyph[]): string[] {
  const taught = members.filter(({ level }) => level !== null);
  return (taught.length ? taught : members).map(({ glyph }) => glyph);
}
