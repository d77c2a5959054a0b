import type { NameKind } from '../text';
import { COST_STEPS, glyphIndex, type AnnotatorModel, type NameRole } from './model';
import type { Unit } from './units';

export interface NameShape {
  kind: NameKind;
  roles: readonly NameRole[];
}

const LONGEST_FOREIGN_NAME = 9;

const spelledBySound = (middles: number): NameShape => ({
  kind: 'foreign',
  roles: ['soundFirst', ...new Array<NameRole>(middles).fill('soundMiddle'), 'soundLast'],
});

/** The ways in which names are built: 王, 小王, 小明, 王明, 王建国, 建国, 吉田美和, 司马光, 李庄, 吴桥县, 吴桥, 舒尔曼. */
export const NAME_SHAPES: readonly NameShape[] = [
  { kind: 'surname', roles: ['surname'] },
  { kind: 'person', roles: ['familiar', 'surname'] },
  { kind: 'person', roles: ['familiar', 'givenLast'] },
  { kind: 'person', roles: ['surname', 'givenLast'] },
  { kind: 'person', roles: ['surname', 'givenFirst', 'givenLast'] },
  { kind: 'person', roles: ['givenFirst', 'givenLast'] },
  { kind: 'person', roles: ['placeStem', 'placeStem', 'givenFirst', 'givenLast'] },
  { kind: 'person', roles: ['placeStem', 'placeStem', 'givenLast'] },
  { kind: 'place', roles: ['placeStem', 'placeEnding'] },
  { kind: 'place', roles: ['placeStem', 'placeStem', 'placeEnding'] },
  { kind: 'place', roles: ['placeStem', 'placeStem', 'placeStem', 'placeEnding'] },
  { kind: 'place', roles: ['placeStem', 'placeStem'] },
  ...Array.from({ length: LONGEST_FOREIGN_NAME - 1 }, (_, middles) => spelledBySound(middles)),
];

/** The costs of the glyphs in each place of a shape. */
export const placeCosts = ({ roleCosts }: AnnotatorModel, { roles }: NameShape): Uint8Array[] =>
  roles.map((role) => roleCosts[role]);

/** How likely a name with these `placeCosts` is to be spelled as the text is from `start` on. */
export function nameLogProbability(places: readonly Uint8Array[], units: readonly Unit[], start: number): number {
  let total = 0;
  for (let at = 0; at < places.length; at++) {
    const unit: Unit | undefined = units[start + at];
    const cost = unit?.type === 'glyph' ? places[at][glyphIndex(unit.code)] : 0;
    if (cost === 0) return -Infinity;
    total += cost;
  }
  return -total / COST_STEPS;
}
