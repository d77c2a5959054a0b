import { simplified, type Drawing, type PenLine } from '@mandarin/content/handwriting';
import { distanceBetween, lengthOfLine, type GlyphStrokes, type Point } from '@mandarin/content/strokes';
import { unboxed } from '../strokes/unboxed';

/** A glyph as a pen would write it. */
export interface PenForm {
  glyph: string;
  lines: Drawing;
}

// Lengths are in the units of the glyph's square, whose side is 1024.
const BRUSH_WOBBLE = 12;
/** The brush lands with a sideways press of up to this length, which a pen doesn't make. */
const LANDING = 60;
/** The brush script's level strokes rise by about 0.1, and a pen's by half of that. */
const EXCESS_RISE = 0.05;

const parseLines = (text: string): Drawing =>
  text.split('/').map((line) => [...line.matchAll(/(\d+),(\d+)/g)].map(([, x, y]): Point => [Number(x), Number(y)]));

/** The forms that people write, for the glyphs that the stroke data draws as a variant. */
const USUAL_FORMS: Readonly<Record<string, Drawing>> = {
  為: parseLines(`290,110 370,200 / 540,70 460,330 300,590 90,780 / 210,300 700,260 650,420 / 420,450 780,420 730,580
    / 320,620 880,580 830,860 770,940 680,890 / 250,740 190,900 / 370,730 400,850 / 500,710 550,820 / 630,680 700,770`),
  偽: parseLines(`290,140 200,350 60,570 / 230,400 230,900 / 450,140 510,220 / 650,90 590,340 470,580 310,750
    / 400,320 780,280 740,430 / 560,460 840,430 800,580 / 480,620 920,580 880,850 830,930 760,880 / 420,740 380,880
    / 510,730 535,840 / 610,710 650,810 / 710,680 765,760`),
};

function withoutLanding(median: PenLine): PenLine {
  const landing = Math.min(LANDING, lengthOfLine(median) / 5);
  const landed = median.findLastIndex((_, index) => lengthOfLine(median.slice(0, index + 1)) <= landing);
  const [from, towards] = median.slice(landed);
  if (landed === 0 || !towards) return median;
  // The stroke keeps its length: it now starts straight behind where the brush had settled.
  const [dx, dy] = [towards[0] - from[0], towards[1] - from[1]];
  const behind = ((from[0] - median[0][0]) * dx + (from[1] - median[0][1]) * dy) / distanceBetween(from, towards) ** 2;
  const back = Math.max(0, behind || 0);
  return [[from[0] - dx * back, from[1] - dy * back], ...median.slice(landed + 1)];
}

export const penLine = (median: PenLine): PenLine =>
  simplified(withoutLanding(unboxed(median)), BRUSH_WOBBLE).map(([x, y]) => [x, y + EXCESS_RISE * x]);

/** A stand-in has another glyph's strokes, so it can't be recognised and is left out. */
export const penForms = (drawings: Iterable<GlyphStrokes>): PenForm[] =>
  [...drawings].flatMap(({ glyph, strokes, drawnAs }) => {
    const medians = drawnAs ? USUAL_FORMS[glyph] : strokes.map(({ median }) => median);
    return medians ? [{ glyph, lines: medians.map(penLine) }] : [];
  });
