import { partMeaning } from '@mandarin/content/links';
import { markedPinyin } from '@mandarin/content/pinyin';
import { renamings } from '../origins/derive';
import type { Etymology } from '../sources/etymologies';
import { notationOf } from '../structure/written-parts';
import { readingsOfPart, type Pages } from './pages';

/** Sentences of a source's note that only repeat the list of parts. */
const REPEATS =
  /Phonosemantic compound\.|Simplified form of .\.|. represents the meaning and . represents the sound\./gu;

function printParts(pages: Pages, glyph: string): string {
  const { layout, parts } = pages.divisionOf(glyph);
  const gists = parts.flatMap(({ glyph: shape, standsFor, role }) => {
    const name = standsFor ?? shape;
    if (!name) return [];
    const meaning =
      pages.partNotes.get(name)?.meaning ?? partMeaning(pages.catalogue, { glyph: name, standsFor: null });
    const reading = role === 'sound' || role === 'shorthand' ? readingsOfPart(pages, name)[0] : undefined;
    return [name, reading && markedPinyin(reading), meaning.split('; ')[0]].filter(Boolean).join(' ');
  });
  return [notationOf(layout, parts, pages.strokeCountOf), [...new Set(gists)].join('; ')].filter(Boolean).join(' | ');
}

/** What someone who explains a character needs to see, in a line for each of its forms. */
export function printSubject(
  pages: Pages,
  etymologies: ReadonlyMap<string, Etymology>,
  forms: readonly string[],
): string {
  const noteOf = (glyph: string) => etymologies.get(glyph)?.note.replace(REPEATS, '').replace(/\s+/g, ' ').trim();
  const gistOf = (glyph: string) =>
    `${readingsOfPart(pages, glyph).slice(0, 3).map(markedPinyin).join('/')} "${pages.catalogue.byGlyph.get(glyph)?.meaning}"`;
  const lines = forms.map((glyph, index) => {
    if (renamings(pages.glyphs, (form) => pages.divisionOf(form).parts, glyph)) return `=${glyph}`;
    const isNew = (describe: (form: string) => unknown) => index === 0 || describe(glyph) !== describe(forms[0]);
    const { radicalForm = '', strokeCount = 0 } = pages.catalogue.byGlyph.get(glyph) ?? {};
    const hasRadical = pages.divisionOf(glyph).parts.some((part) => part.glyph === radicalForm);
    const head = [glyph, isNew(gistOf) && gistOf(glyph), `${strokeCount}`, !hasRadical && `R${radicalForm}`];
    const note = isNew(noteOf) && noteOf(glyph);
    return [head.filter(Boolean).join(' '), printParts(pages, glyph), note && `note: ${note}`]
      .filter(Boolean)
      .join(' | ');
  });
  return lines.join('\n  ').replace('\n  =', ' =');
}
