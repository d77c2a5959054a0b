// What the model weighs in cutting. A feature is a hash, which starts from a number that no other feature has.
import { factsAt, type Lattice, type Span } from './lattice';
import { NAME_SHAPES } from './names';
import { logProbabilityOf, mainClassOf, standingOf } from './spellings';
import { mix } from './table';

/** How far frequency is trusted beside the learned weights. */
export const CUT_PRIOR_WEIGHT = 0.6;

/** `third` is under 64. */
export const feature = (template: number, first: number, second = 0, third = 0): number =>
  mix(mix(Math.imul(64 * template + third, 0x27d4eb2f), first), second);

function nameFeatures(lattice: Lattice, { start, end, identity, shape, prior }: Span): number[] {
  const { units } = lattice;
  const length = end - start;
  const shapeIndex = shape ? NAME_SHAPES.indexOf(shape) : 0;
  const standing = (from: number, size: number) => standingOf(factsAt(lattice, from, size));
  const features = [
    feature(1, shapeIndex),
    feature(2, shapeIndex, Math.round(prior / 2)),
    feature(3, identity, standing(start, length), Math.min(length, 3)),
    feature(4, identity, units[start].code),
    feature(5, identity, units[end - 1].code),
    feature(6, identity, standing(start, 1)),
    feature(7, identity, standing(end - 1, 1)),
    feature(8, identity, standing(start - 1, 2)),
    feature(9, identity, standing(end - 1, 2)),
    feature(10, shapeIndex, units[start - 1].code),
    feature(11, shapeIndex, units[end].code),
    feature(29, units[end - 1].code, units[end].code),
    feature(12, identity, mainClassOf(factsAt(lattice, start, length)), Math.min(length, 3)),
  ];
  // 山和河 is three everyday words, while most names have a glyph that seldom stands alone.
  let rarest = 0;
  for (let at = start; at < end; at++) rarest = Math.min(rarest, logProbabilityOf(factsAt(lattice, at, 1)));
  features.push(feature(17, Math.round(rarest), Math.min(length, 3)), feature(18, Math.round(rarest / 2), shapeIndex));
  if (length === 3) features.push(feature(19, identity, units[start + 1].code));
  if (length === 2) features.push(feature(13, Number(units[start].code === units[start + 1].code)));
  if (length > 1) features.push(feature(14, units[start].code, units[start + 1].code, Math.min(length, 3)));
  for (let at = start; length > 2 && at < end - 1; at++) {
    const pair = factsAt(lattice, at, 2);
    const place = at === start ? 0 : at === end - 2 ? 2 : 1;
    features.push(feature(15, identity, standingOf(pair), place), feature(16, identity, mainClassOf(pair), place));
  }
  return features;
}

export function spanFeatures(lattice: Lattice, span: Span): number[] {
  if (span.kind === 'name') return nameFeatures(lattice, span);
  if (span.kind === 'other') return [];
  const { start, end, identity, facts } = span;
  const length = Math.min(end - start, 4);
  const features = [
    feature(20, identity),
    feature(21, standingOf(facts), length),
    feature(23, identity, lattice.units[start - 1].code),
    feature(24, identity, lattice.units[end].code),
    // A cut is less likely where the glyphs on its two sides spell something.
    feature(25, standingOf(factsAt(lattice, end - 1, 2)), length),
    feature(26, standingOf(factsAt(lattice, start - 1, 2)), length),
  ];
  // What a rare word starts and ends with says more than the word: 团 often ends one.
  if (length > 1)
    features.push(feature(22, lattice.units[start].code, length), feature(27, lattice.units[end - 1].code, length));
  features.push(feature(29, lattice.units[end - 1].code, lattice.units[end].code));
  if (start > 1 && lattice.units[start - 1].code === lattice.units[start - 2].code)
    features.push(feature(28, identity));
  return features;
}

const sizeOf = ({ start, end }: Span) => Math.min(end - start, 3);

/** Of one span followed by another. */
export function linkFeatures(left: Span, right: Span): number[] {
  const leftClass = mainClassOf(left.facts);
  const rightClass = mainClassOf(right.facts);
  return [
    feature(30, leftClass, rightClass, 4 * sizeOf(left) + sizeOf(right)),
    feature(31, left.identity, rightClass),
    feature(32, leftClass, right.identity),
    feature(33, left.identity, right.identity),
    feature(34, left.identity, sizeOf(right)),
    feature(35, sizeOf(left), right.identity),
  ];
}
