import {
  allParts,
  type BareGlyph,
  type Excerpt,
  type GlyphPart,
  type LinkedGlyph,
  type Radical,
} from '@mandarin/content/links';
import { groupBy } from '../collections';
import { KANGXI_RADICALS, radicalOfForm } from './radical-table';
import type { Roster } from './roster-step';
import { readingsOf, type Sources } from './sources/read-sources';
import type { Anatomy } from './structure-step';
import { chooseRadical, type RadicalChoice } from './structure/radical-choice';
import { soundsOf } from './structure/split';
import { hasStrokeCount, strokeCountOf } from './structure/visual-split';
import { untaughtHeadline } from './untaught-headline';

/** A rare glyph needs only enough of its meaning for a tile. */
const firstPhrase = (meaning: string) => meaning.split('; ')[0];

function meaningOf(
  { glyphs, etymologies, partNotes }: Sources,
  glyph: string,
  isListed: boolean,
  isTaught: boolean,
): string {
  const noted = glyphs.get(glyph)?.level ? undefined : partNotes.get(glyph);
  const ofPart = noted?.meaning ?? (isListed ? undefined : radicalOfForm(glyph)?.name);
  const told = etymologies.get(glyph)?.meaning.replace(/^\[.*\]$/, '');
  const meaning = glyphs.get(glyph)?.meaning ?? told ?? '';
  return ofPart ?? (isTaught ? meaning : untaughtHeadline(meaning));
}

/** For each name that parts go by, where it is first written: that draws a part which has no strokes of its own. */
function firstAppearances(ordered: readonly string[], anatomies: ReadonlyMap<string, Anatomy>): Map<string, Excerpt> {
  const uses = ordered.flatMap((glyph) => allParts(anatomies.get(glyph)?.parts ?? []).map((part) => ({ glyph, part })));
  const found = new Map<string, Excerpt>();
  for (const nameOf of [(part: GlyphPart) => part.glyph, (part: GlyphPart) => part.standsFor]) {
    for (const { glyph, part } of uses) {
      const name = nameOf(part);
      if (name && !found.has(name)) found.set(name, { glyph, strokes: part.strokes });
    }
  }
  return found;
}

/** An entry for every glyph with strokes and every named part, in the order that lists show them. */
export function linkedGlyphs(sources: Sources, roster: Roster, anatomies: ReadonlyMap<string, Anatomy>): LinkedGlyph[] {
  const drawn = [...new Set([...roster.keys(), ...anatomies.keys()])];
  const appearances = firstAppearances(drawn, anatomies);
  const radicalForms = [...anatomies.values()].flatMap(({ radical }) =>
    radical ? [radical.radical, radical.form] : [],
  );

  const countStrokes = (glyph: string) =>
    sources.drawings.get(glyph)?.lines.length ??
    sources.unihan.get(glyph)?.strokeCount ??
    appearances.get(glyph)?.strokes.length ??
    0;

  // The 戈 of 戴 shares a stroke with the rest, and still counts for four.
  const countRadicalStrokes = ({ form, strokes }: RadicalChoice) =>
    hasStrokeCount(sources, form, strokes.length) ? strokes.length : countStrokes(form);

  return [...new Set([...drawn, ...appearances.keys(), ...radicalForms])].map((glyph): LinkedGlyph => {
    const { layout = 'single', parts = [], radical = chooseRadical(sources, glyph, []) } = anatomies.get(glyph) ?? {};
    const listing = roster.get(glyph);
    const { id = glyph, subject = glyph, level = null, common = false, scripts = [], inTraditional } = listing ?? {};
    const meaning = meaningOf(sources, glyph, common, level !== null);
    const meaningPart = parts.find((part) => part.role === 'meaning' && part.glyph);
    return {
      glyph,
      id,
      subject,
      readings:
        listing && (sources.glyphs.get(glyph)?.level || !sources.partNotes.has(glyph))
          ? listing.readings
          : readingsOf(sources, glyph).slice(0, 1),
      meaning: common ? meaning : firstPhrase(meaning),
      level,
      common,
      scripts,
      strokeCount: countStrokes(glyph),
      radical: radical?.radical ?? '',
      radicalForm: radical?.form ?? '',
      remainingStrokes: Math.max(0, countStrokes(glyph) - (radical ? countRadicalStrokes(radical) : 0)),
      layout,
      sounds: soundsOf(parts),
      meaningPart: meaningPart?.glyph ? { glyph: meaningPart.glyph, standsFor: meaningPart.standsFor } : null,
      components: allParts(parts)
        .flatMap((part) => part.glyph ?? [])
        .join(''),
      mainPartCount: parts.every((part) => part.glyph) ? parts.length : 0,
      inTraditional: inTraditional
        ? {
            ...inTraditional,
            meaning: sources.glyphs.get(glyph)?.inTraditional?.meaning ?? meaning,
          }
        : null,
      asPart: sources.partNotes.get(glyph)?.meaning ?? null,
      excerpt: anatomies.has(glyph) ? null : (appearances.get(glyph) ?? null),
    };
  });
}

/** The dictionary's glyphs that the catalogue doesn't list, mostly for want of strokes, each under its radical. */
export function bareGlyphs(sources: Sources, listed: ReadonlySet<string>): BareGlyph[] {
  return [...sources.glyphs.values()].flatMap(({ glyph, simplified, traditional, readings }) => {
    const choice = listed.has(glyph) ? null : chooseRadical(sources, glyph, []);
    if (!choice) return [];
    const facts = sources.unihan.get(glyph);
    const isFiledSo = KANGXI_RADICALS[(facts?.radicals[0] ?? 0) - 1]?.glyph === choice.radical;
    const besides = Math.max(0, strokeCountOf(sources, glyph) - strokeCountOf(sources, choice.form));
    return {
      glyph,
      readings: [readings[0].pinyin],
      scripts: (['simplified', 'traditional'] as const).filter(
        (script) => ({ simplified, traditional })[script] === glyph,
      ),
      radical: choice.radical,
      radicalForm: choice.form,
      remainingStrokes: facts && isFiledSo ? facts.remainingStrokes : besides,
    };
  });
}

/** The radicals that have any characters, in the order of the Kangxi dictionary. */
export function radicalsInUse(entries: readonly LinkedGlyph[], bare: readonly BareGlyph[]): Radical[] {
  const byRadical = groupBy([...entries, ...bare], ({ radical }) => radical);
  return KANGXI_RADICALS.flatMap(({ glyph, name }) => {
    const byForm = [...groupBy(byRadical.get(glyph) ?? [], ({ radicalForm }) => radicalForm)];
    const forms = byForm.sort(([, a], [, b]) => b.length - a.length).map(([form]) => form);
    return forms.length ? { glyph, name, forms } : [];
  });
}
