// What tells two look-alikes apart, as a teacher would point it out.
import type { Difference, Side } from '@mandarin/content/links';
import { boxAround } from '@mandarin/content/strokes';
import { maxBy, sum } from '../../collections';
import { pick, sameStrokes, shapeDistance, shapeOf, without } from '../shapes';
import { sharedUnits, type Figure, type FigureUnit } from './comparison';
import { longerEnds, twinStrokes, type Twin } from './twin-strokes';

/** Strokes of one name that are further apart than this are two shapes: the top of 亮 is not 京. */
const SAME_PART = 0.2;
/** Beside a shared part, single strokes are marked (体 and 休) only in a part this large that differs by this few. */
const FEW_STROKES = { part: 3, apart: 2 };
/** Two strokes are the same up to this cost. "The same but for these strokes" needs the rest at these mean and worst costs. */
const SAME_STROKE = { cost: 2, meanCost: 0.6, meanBesidePart: 0.35, worst: 1.1 };
/** Glyphs up to this size may be the same strokes in other lengths, if each pair is this alike in form and on average. */
const RESIZED = { strokes: 6, form: 1.6, meanCost: 3 };
/** A stroke "reaches further" only in near twins: their strokes are alike on average, or all alike in form and none far off. */
const NEAR_TWINS = { meanCost: 0.65, form: 0.4, worst: 3.5 };
/** One glyph is called wider than the other from this ratio of their proportions, if stretching makes them this alike. */
const WIDER = { ratio: 1.4, meanCost: 0.35 };

type Both<Value> = [Value, Value];

const both = <Value>(valueOf: (side: 0 | 1) => Value): Both<Value> => [valueOf(0), valueOf(1)];

/** The main part that some strokes make up, if it has a name. */
function mainPartOf({ units }: Figure, strokes: number[]): Side['part'] {
  const part = units.slice(1).find((unit) => unit.glyph && !unit.isBuried && sameStrokes(unit.strokes, strokes));
  return part?.glyph && strokes.length > 1 ? { glyph: part.glyph, standsFor: part.standsFor } : null;
}

function proportionOf({ lines }: Figure): number {
  const { width, height } = boxAround(lines);
  return width / height;
}

const meanCost = (twins: readonly Twin[]) => sum(twins.map(({ cost }) => cost)) / twins.length;

const marking = (figures: Both<Figure>, kind: Difference['kind'], strokes: Both<number[]> = [[], []]): Difference => ({
  kind,
  sides: both((side) => {
    const part = mainPartOf(figures[side], strokes[side]);
    // To name a part is to say that the other glyph lacks it, unless it has only moved.
    const isInBoth = kind !== 'moved' && figures[1 - side].units.some(({ glyph }) => glyph === part?.glyph);
    return { strokes: strokes[side], spans: [], part: isInBoth ? null : part };
  }),
});

/** For glyphs of the same strokes, which differ in proportion (日 and 曰) or in where a stroke ends (由 and 甲). */
function differenceInLength(figures: Both<Figure>): Difference | null {
  const medians = both((side) => figures[side].medians);
  if (medians[0].length !== medians[1].length || medians[0].length > RESIZED.strokes) return null;
  const twins = twinStrokes(medians, Infinity);
  if (twins.some(({ form }) => form > RESIZED.form) || meanCost(twins) > RESIZED.meanCost) return null;
  const ratio = proportionOf(figures[0]) / proportionOf(figures[1]);
  if (Math.max(ratio, 1 / ratio) > WIDER.ratio && meanCost(twins) <= WIDER.meanCost)
    return marking(figures, ratio > 1 ? 'wider' : 'narrower');
  const areAllAlike = twins.every(({ form, cost }) => form <= NEAR_TWINS.form && cost <= NEAR_TWINS.worst);
  if (!areAllAlike && meanCost(twins) > NEAR_TWINS.meanCost) return null;
  const ends = longerEnds(medians, twins);
  return ends.flat().length
    ? { kind: 'reach', sides: both((side) => ({ strokes: [], part: null, spans: ends[side] })) }
    : null;
}

/** The parts that both glyphs have, and that look the same in both. */
function sameParts(figures: Both<Figure>): Both<FigureUnit>[] {
  return sharedUnits(...figures, (pair) => {
    const shapes = both((side) => shapeOf(pick(figures[side].lines, pair[side].strokes)));
    return shapes[0].length === shapes[1].length && shapeDistance(...shapes) <= SAME_PART;
  });
}

export function differenceBetween(...figures: Both<Figure>): Difference {
  const shared = sameParts(figures);
  const left = both((side) =>
    without(
      figures[side].lines.keys(),
      shared.flatMap((pair) => pair[side].strokes),
    ),
  );
  const ofRest = marking(figures, 'strokes', left);
  const isPart = ({ units }: Figure, side: number) =>
    left[side].length > 1 && units.some(({ glyph, strokes }) => glyph && sameStrokes(strokes, left[side]));
  const areParts = shared.length > 0 && figures.every(isPart);
  const inLength = areParts ? null : differenceInLength(figures);
  if (inLength) return inLength;
  // The same parts in other places, as in 陪 and 部: the smallest is the one that seems to move.
  if (!left.flat().length)
    return marking(
      figures,
      'moved',
      both((side) => shared[shared.length - 1][side].strokes),
    );
  if (!left[0].length || !left[1].length) return ofRest;

  const twins = twinStrokes(
    both((side) => pick(figures[side].medians, left[side])),
    SAME_STROKE.cost,
  ).filter(({ cost }) => cost < SAME_STROKE.cost);
  const strokesOf = (some: readonly Twin[]) => both((side) => some.map(({ strokes }) => left[side][strokes[side]]));
  const odd = both((side) => without(left[side], strokesOf(twins)[side]));
  const oddCount = odd.flat().length;
  const leastAlike = maxBy(twins, ({ cost }) => cost);
  const isRestSame = (mean: number) => meanCost(twins) <= mean && (leastAlike?.cost ?? 0) <= SAME_STROKE.worst;
  if (shared.length) {
    const isLarge = left.some(({ length }) => length > FEW_STROKES.part);
    const isAddition = odd.some(({ length }) => length === 0) && oddCount > 0 && oddCount <= FEW_STROKES.apart;
    return isLarge && isAddition && isRestSame(SAME_STROKE.meanBesidePart) ? marking(figures, 'strokes', odd) : ofRest;
  }
  if (!oddCount && leastAlike) return marking(figures, 'outline', strokesOf([leastAlike]));
  const isClose = oddCount <= FEW_STROKES.apart && twins.length >= oddCount && isRestSame(SAME_STROKE.meanCost);
  return marking(figures, isClose ? 'strokes' : 'outline', odd);
}
