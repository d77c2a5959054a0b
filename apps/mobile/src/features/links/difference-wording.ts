import {
  kindOfStroke,
  partMeaning,
  reachOf,
  regionOf,
  type Difference,
  type LinkCatalogue,
  type Side,
} from '@mandarin/content/links';
import type { GlyphStrokes } from '@mandarin/content/strokes';
import type { TFunction } from 'i18next';
import { firstMeaning, joined, printable } from './wording';

type Marked = GlyphStrokes & { side: Side };

/** A longer meaning would swamp the sentence. */
const LONGEST_MEANING = 14;

function placeOf(t: TFunction, { strokes }: Marked, indexes: readonly number[]): string {
  const region = regionOf(strokes, indexes);
  return region ? t(`links.differ.region.${region}`) : '';
}

/** A part as it is drawn, with a meaning only where it brings that meaning to the glyph. */
function nameOfPart(catalogue: LinkCatalogue, { glyph, side: { part } }: Marked): string {
  if (!part || !printable(part.glyph)) return '';
  const givesMeaning = catalogue.byGlyph.get(glyph)?.meaningPart?.glyph === part.glyph;
  // The 月 of 肚 is a form of flesh, but a shape that some other part has worn down to means nothing.
  const isWorn = part.standsFor !== null && !catalogue.radicals.get(part.standsFor)?.forms.includes(part.glyph);
  const meaning = givesMeaning && !isWorn ? firstMeaning(partMeaning(catalogue, part)).split(' (')[0] : '';
  return joined(' ', part.glyph, meaning !== '' && meaning.length <= LONGEST_MEANING && `(${meaning})`);
}

/** "讠 (speech) on the left", or "a short stroke at the bottom". */
function nameOfMark(t: TFunction, catalogue: LinkCatalogue, marked: Marked): string {
  const { strokes } = marked.side;
  const what =
    strokes.length > 1
      ? nameOfPart(catalogue, marked) || t('links.differ.strokes', { count: strokes.length })
      : t('links.differ.oneStroke', { kind: t(`links.differ.kind.${kindOfStroke(marked.strokes[strokes[0]])}`) });
  return joined(' ', what, placeOf(t, marked, strokes));
}

function describeReach(t: TFunction, marked: Marked): string | null {
  const { glyph, strokes, side } = marked;
  const reach = reachOf(strokes, side);
  if (!reach) return null;
  const kind = t(`links.differ.kind.${kindOfStroke(strokes[reach.stroke])}`);
  return t(`links.differ.reach.${reach.heading}`, {
    glyph,
    stroke: joined(' ', kind, reach.heading === 'both' && placeOf(t, marked, [reach.stroke])),
  });
}

/** How two look-alikes differ, in a sentence or two that match the marks on their drawings. */
export function describeDifference(
  t: TFunction,
  catalogue: LinkCatalogue,
  { kind, sides }: Difference,
  drawings: readonly [GlyphStrokes, GlyphStrokes],
): string {
  const [one, other] = drawings.map((drawing, at): Marked => ({ ...drawing, side: sides[at] }));
  const glyphs = { one: one.glyph, other: other.glyph };
  if (kind === 'reach') return joined(' ', describeReach(t, one), describeReach(t, other));
  if (kind !== 'strokes' && kind !== 'moved') return t(`links.differ.${kind}`, glyphs);
  if (one.side.strokes.length && other.side.strokes.length) {
    const isNamed = (marked: Marked) => marked.side.strokes.length === 1 || nameOfPart(catalogue, marked) !== '';
    const [place, otherPlace] = [one, other].map((marked) => placeOf(t, marked, marked.side.strokes));
    if (isNamed(one) && isNamed(other)) {
      const marks = { own: nameOfMark(t, catalogue, one), others: nameOfMark(t, catalogue, other) };
      if (marks.own === marks.others) return t('links.differ.marked', glyphs);
      return t(kind === 'moved' ? 'links.differ.moved' : 'links.differ.swaps', { ...glyphs, ...marks });
    }
    if (!place || place !== otherPlace) return t('links.differ.marked', glyphs);
    const [named, unnamed] = isNamed(one) ? [one, other] : [other, one];
    return isNamed(named)
      ? t('links.differ.replaces', { one: named.glyph, other: unnamed.glyph, own: nameOfMark(t, catalogue, named) })
      : t('links.differ.markedAt', { ...glyphs, place });
  }
  const [larger, smaller] = one.side.strokes.length ? [one, other] : [other, one];
  return t('links.differ.adds', { one: larger.glyph, other: smaller.glyph, own: nameOfMark(t, catalogue, larger) });
}
