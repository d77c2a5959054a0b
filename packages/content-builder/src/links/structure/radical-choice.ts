import { allParts, type GlyphPart } from '@mandarin/content/links';
import { maxBy } from '../../collections';
import { partName } from '../part-names';
import { piecesWithin } from '../sources/decompositions';
import { isBoundForm, KANGXI_RADICALS, radicalOfForm, type KangxiRadical } from '../radical-table';
import { pick, sameStrokes } from '../shapes';
import { traditionalOf, type Sources } from '../sources/read-sources';
import { distanceFrom, hasStrokeCount, resembles } from './visual-split';

export interface RadicalChoice {
  radical: string;
  form: string;
  /** Empty where they can't be told. */
  strokes: readonly number[];
}

/** Where a radical shows in a glyph: as the glyph, as a part, or as the strokes that the stroke data marks. */
function locate(
  sources: Sources,
  glyph: string,
  parts: readonly GlyphPart[],
  { glyph: radical, forms }: KangxiRadical,
): RadicalChoice | null {
  const { lines = [], radicalStrokes = [] } = sources.drawings.get(glyph) ?? {};
  if (forms.includes(glyph)) return { radical, form: glyph, strokes: [...lines.keys()] };
  const matches = allParts(parts).flatMap(({ glyph: form, strokes }) =>
    form && forms.includes(form) ? { radical, form, strokes } : [],
  );
  if (matches.length) return matches.find(({ strokes }) => sameStrokes(strokes, radicalStrokes)) ?? matches[0];
  if (!radicalStrokes.length) return null;
  const marked = pick(lines, radicalStrokes);
  // Any strokes would pass for a form that has no drawing, as 才 would for 龵.
  const drawnForms = forms.filter((form) => sources.drawings.has(form));
  const form = maxBy(drawnForms, (drawn) => -distanceFrom(sources, drawn, marked));
  if (!form || !resembles(sources, form, marked)) return null;
  // The data marks only some strokes of the 戈 in 戴, and too many for the 衣 in 袁.
  return { radical, form, strokes: hasStrokeCount(sources, form, marked.length) ? radicalStrokes : [] };
}

/** Where its strokes can't be told: the form that cjk-decomp names among its pieces. */
function namedForm(sources: Sources, glyph: string, { glyph: radical, forms }: KangxiRadical): RadicalChoice {
  const pieces = piecesWithin(sources.decompositions, glyph).map((piece) => partName(piece).glyph);
  return { radical, form: pieces.find((piece) => forms.includes(piece)) ?? radical, strokes: [] };
}

/**
 * The Kangxi radical, or the mainland one for a glyph that only simplified Chinese has. Either gives way to the other
 * when it can't be seen in the glyph. Null for a shape that no source files under a radical.
 */
export function chooseRadical(sources: Sources, glyph: string, parts: readonly GlyphPart[]): RadicalChoice | null {
  const filedUnder = (form: string) =>
    (sources.unihan.get(form)?.radicals ?? []).map((number) => KANGXI_RADICALS[number - 1]);
  const [kangxi, ofTraditional] = [glyph, traditionalOf(sources, glyph)].map(filedUnder);
  const mainlandForm = sources.mainlandRadical(glyph);
  // 月 and 阝 are each a form of two radicals, and only Unihan tells which. It is surer of 朧 than of 胧.
  const mainland =
    [...ofTraditional, ...kangxi].find(({ forms }) => forms.includes(mainlandForm)) ??
    radicalOfForm(mainlandForm) ??
    [];
  // Of two Kangxi radicals, the one that mainland dictionaries agree with comes first: 艹 in 蒸.
  kangxi.sort((a, b) => Number(b === mainland) - Number(a === mainland));
  const isSimplifiedOnly = traditionalOf(sources, glyph) !== glyph;
  const candidates = [radicalOfForm(glyph) ?? [], isSimplifiedOnly ? [mainland, kangxi] : [kangxi, mainland]].flat(2);
  const located = candidates.flatMap((radical) => locate(sources, glyph, parts, radical) ?? []);
  // A part is surer than a likeness of strokes: 离 has 禸, and no ⺗.
  const isPart = ({ form }: RadicalChoice) => form === glyph || allParts(parts).some((part) => part.glyph === form);
  return located.find(isPart) ?? located[0] ?? (candidates.length ? namedForm(sources, glyph, candidates[0]) : null);
}

/** These forms also turn up as mere shapes: the 灬 of 点 and 魚 is no fire. */
const MISLEADING_FORMS = '灬爫耂艹';
/** Each of these writes two radicals, or a radical and a character. */
const SHARED_FORMS = '月阝王';

/** Says of each radical form among the parts which radical it is: the glyph's own, or else the usual one. */
export function withFullForms(parts: readonly GlyphPart[], choice: RadicalChoice | null): GlyphPart[] {
  function fullFormOf({ glyph, role }: GlyphPart): string | undefined {
    if (!glyph || role === 'shorthand') return undefined;
    const isTold = role === 'meaning' || (role !== 'sound' && SHARED_FORMS.includes(glyph));
    if (isTold && glyph === choice?.form) return choice.radical;
    const isSure = isBoundForm(glyph) && (role === 'meaning' || !MISLEADING_FORMS.includes(glyph));
    return isSure ? radicalOfForm(glyph)?.glyph : undefined;
  }
  return parts.map((part) => {
    const fullForm = fullFormOf(part);
    const standsFor = part.standsFor ?? (fullForm && fullForm !== part.glyph ? fullForm : null);
    return { ...part, standsFor, parts: withFullForms(part.parts, choice) };
  });
}
