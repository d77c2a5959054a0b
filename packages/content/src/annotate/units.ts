import { inStandardForms, isHan, type Script } from '../text';
import { glyphIndex, hasGlyphFacts, type AnnotatorModel } from './model';
import { hashOf } from './table';

/** The least that a word is made of: a Chinese character, a number, a Latin word or a run of punctuation. */
export interface Unit {
  written: string;
  type: 'glyph' | 'figures' | 'letters' | 'signs';
  /** The same for a glyph in either script, and for letters in either case or width. */
  code: number;
}

const UNIT =
  /\p{Script=Han}|(?:(?!\p{Script=Han})[\p{L}\p{N}])+(?:[.,:'’-](?:(?!\p{Script=Han})[\p{L}\p{N}])+)*%?|[^\p{L}\p{N}\p{Script=Han}]+/gu;
const HAS_LETTER = /\p{L}/u;
const HAS_FIGURE = /\p{N}/u;

export function unitsOf(text: string, { simplifiedCodes }: AnnotatorModel): Unit[] {
  return (inStandardForms(text).match(UNIT) ?? []).map((written): Unit => {
    const code = written.codePointAt(0) ?? 0;
    if (hasGlyphFacts(code) || isHan(written))
      return { written, type: 'glyph', code: simplifiedCodes[glyphIndex(code)] || code };
    const type = HAS_LETTER.test(written) ? 'letters' : HAS_FIGURE.test(written) ? 'figures' : 'signs';
    return { written, type, code: hashOf(written.normalize('NFKC').trim().toLowerCase()) };
  });
}

/** Stands before and after a text, so that every word has two neighbours. */
const MARGIN: Unit = { written: '', type: 'signs', code: hashOf('。') };

export const withMargins = (units: readonly Unit[]): Unit[] => [MARGIN, ...units, MARGIN];

export const writtenOf = (units: readonly Unit[]): string => units.reduce((text, unit) => text + unit.written, '');

/** Glyph by glyph in simplified, which is how the dictionary may list a word that is written half in each script. */
export const foldedOf = (units: readonly Unit[]): string =>
  units
    .map(({ type, code, written }) => (type === 'glyph' ? String.fromCodePoint(code) : written.normalize('NFKC')))
    .join('');

/** The script that most of a text's telling glyphs belong to, if any tells. */
export function scriptOf(units: readonly Unit[], { leanings }: AnnotatorModel): Script | null {
  let leaning = 0;
  for (const { written } of units) leaning += leanings[glyphIndex(written.charCodeAt(0))];
  return leaning > 0 ? 'traditional' : leaning < 0 ? 'simplified' : null;
}
