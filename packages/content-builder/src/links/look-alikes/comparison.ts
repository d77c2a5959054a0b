import { allParts, type GlyphPart } from '@mandarin/content/links';
import { sum } from '../../collections';
import { pairStrokes, type Line, type Shape } from '../shapes';
import { inkLikeness } from './ink';
import { oneStrokeApart } from './one-stroke-apart';

/** A glyph, ready to be compared. */
export interface Figure {
  glyph: string;
  lines: readonly Line[];
  /** The same strokes in full detail. */
  medians: readonly Line[];
  shape: Shape;
  ink: Float32Array;
  /** The glyph itself and its parts at every depth, the largest first. */
  units: FigureUnit[];
}

export interface FigureUnit extends Pick<GlyphPart, 'glyph' | 'standsFor' | 'strokes'> {
  /** Equal for units that look the same: the name, or for a shape without one the names within it. */
  key: string | null;
  /** It is the sound part, or the whole glyph. */
  givesSound: boolean;
  /** It is a part of a part, where the eye hardly picks it out: the 月 of 输. */
  isBuried: boolean;
}

export function unitsOf(glyph: string, strokeCount: number, parts: readonly GlyphPart[]): FigureUnit[] {
  const keyOf = (part: GlyphPart): string | null => {
    if (part.glyph) return part.glyph;
    const within = part.role === 'sound' ? part.standsFor : part.parts.flatMap((inner) => inner.glyph ?? []).join('');
    return within ? `${part.strokes.length}${within}` : null;
  };
  const whole: FigureUnit = {
    glyph,
    standsFor: null,
    key: glyph,
    givesSound: true,
    isBuried: false,
    strokes: Array.from({ length: strokeCount }, (_, stroke) => stroke),
  };
  return [
    whole,
    ...allParts(parts).map((part) => ({
      ...part,
      key: keyOf(part),
      givesSound: part.role === 'sound',
      isBuried: !parts.includes(part),
    })),
  ].sort((a, b) => b.strokes.length - a.strokes.length);
}

/** The largest units that two glyphs have in common, none within another. */
export function sharedUnits(
  one: Figure,
  other: Figure,
  isSame: (pair: [FigureUnit, FigureUnit]) => boolean = () => true,
): [FigureUnit, FigureUnit][] {
  const pairs: [FigureUnit, FigureUnit][] = [];
  const isFree = (unit: FigureUnit, side: 0 | 1) => !pairs.some((pair) => pair[side].strokes.includes(unit.strokes[0]));
  for (const unit of one.units) {
    if (!unit.key || unit.strokes.length < 2 || !isFree(unit, 0)) continue;
    const twin = other.units.find(
      (candidate) => candidate.key === unit.key && isFree(candidate, 1) && isSame([unit, candidate]),
    );
    if (twin) pairs.push([unit, twin]);
  }
  return pairs;
}

/** Ink and strokes together, up to where two glyphs are twins. */
const LOOK = { inkShare: 0.65, twins: 0.95, slope: 0.75 };
/** Where they are strangers. Crowded glyphs all look somewhat alike, so this rises with each stroke. */
const STRANGERS = { least: 0.36, perStroke: 0.02, most: 0.55 };
/** Strokes crowd as they multiply, so how far one may lie from its twin shrinks with the root of their number. */
const LONE_STROKE_REACH = 0.62;
/** A shared sound part makes two glyphs sound alike as well, which is how most wrong characters get written. */
const SAME_SOUND_BONUS = 0.18;
const ONE_STROKE_BONUS = 0.7;
const TELLING_WEIGHT = 0.75;
/** What a lone shared part counts for where either glyph buries it: 前 is not taken for 输. */
const BURIED_WEIGHT = 0.6;

/** How alike two glyphs are as wholes (己 and 已), from 0 to about 2. */
function overallLikeness(one: Figure, other: Figure): number {
  const meanCount = (one.lines.length + other.lines.length) / 2;
  const strangers = Math.min(STRANGERS.most, STRANGERS.least + STRANGERS.perStroke * meanCount);
  const ink = inkLikeness(one.ink, other.ink);
  if (LOOK.inkShare * ink + (1 - LOOK.inkShare) <= strangers) return 0;
  const reach = LONE_STROKE_REACH / Math.sqrt(meanCount);
  const strokes =
    sum(pairStrokes(one.shape, other.shape, reach).map(({ distance }) => 1 - (distance / reach) ** 2)) / meanCount;
  const look = LOOK.inkShare * ink + (1 - LOOK.inkShare) * strokes;
  const nearness = Math.max(0, (look - strangers) / (LOOK.twins - strangers));
  // It rises ever faster, so that a twin outranks the glyphs that merely hold the same part.
  return nearness * (LOOK.slope + nearness);
}

/**
 * How easily two glyphs are taken for each other, from 0 to about 3: their overall likeness, plus the share of their
 * strokes that is in shared parts. `rarityOf` discounts a part such as 氵, which hundreds share without being confused.
 */
export function confusability(one: Figure, other: Figure, rarityOf: (key: string) => number): number {
  const shared = sharedUnits(one, other);
  // Even a commonplace part tells when it comes with another (班 and 斑), or is all of one glyph (弓 and 引).
  const isTelling = ([a, b]: [FigureUnit, FigureUnit]) =>
    shared.length > 1 || a.key === one.glyph || b.key === other.glyph;
  const weightOf = (pair: [FigureUnit, FigureUnit]) =>
    pair.every((unit) => unit.givesSound)
      ? 1
      : Math.max(rarityOf(pair[0].key ?? ''), isTelling(pair) ? TELLING_WEIGHT : 0);
  const shareOf = ([a, b]: [FigureUnit, FigureUnit]) =>
    (a.strokes.length + b.strokes.length) / (one.lines.length + other.lines.length);
  const tellingShare = sum(shared.map((pair) => shareOf(pair) * weightOf(pair)));
  const isBuried = shared.length === 1 && shared[0].some((unit) => unit.isBuried);
  // The ink of a commonplace part makes every two glyphs that have it look alike: 請 and 詩.
  const commonplaceShare = sum(shared.map(shareOf)) - tellingShare;
  const soundBonus = shared.some(([a, b]) => a.givesSound && b.givesSound) ? SAME_SOUND_BONUS : 0;
  // Beside a shared part the few strokes that are left would always be one stroke apart.
  const strokeBonus = shared.length
    ? 0
    : ONE_STROKE_BONUS * oneStrokeApart(one, other) * inkLikeness(one.ink, other.ink);
  const partScore = tellingShare * (isBuried ? BURIED_WEIGHT : 1) + soundBonus;
  return overallLikeness(one, other) * (1 - commonplaceShare) + partScore + strokeBonus;
}
