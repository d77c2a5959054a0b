import {
  COST_STEPS,
  glyphIndex,
  NAME_ROLES,
  NAME_SHAPES,
  nameLogProbability,
  placeCosts,
  unitsOf,
  type AnnotatorModel,
  type NameRole,
} from '@mandarin/content/annotate';
import type { Entry } from '@mandarin/content/dictionary';
import type { NameKind } from '@mandarin/content/text';
import { addTo, clamped, maxBy, sum } from '../collections';
import type { JiebaWord } from '../entries/jieba';
import { placeShapeOf, type ListedName } from './name-lists';

type Shares = Map<string, number>;

/** What is put before a name among friends: 小王, 老李, 阿明. */
const FAMILIAR = '小小小老老阿';
/** The roles whose glyphs stand in for each other. The others are closed classes. */
const KINDRED_ROLES: readonly (readonly NameRole[])[] = [
  ['givenFirst', 'givenLast'],
  ['soundFirst', 'soundMiddle', 'soundLast'],
  ['placeStem'],
];
const [OWN_SHARE, KINDRED_SHARE, ANY_NAME_SHARE, ANY_GLYPH_SHARE] = [0.75, 0.2, 0.04, 0.01];
/** Foreign names keep to a few hundred glyphs, so they get this much of the shares of other glyphs. */
const SOUND_OPENNESS = 0.15;
/** By how many nats a word of the frequency list, whose tags are noisy, must look like a name to count as one. */
const LEAST_LEAD = 1;
const KINDS_BY_TAG: Readonly<Record<string, readonly NameKind[]>> = {
  nr: ['person', 'foreign'],
  nrfg: ['person'],
  nrt: ['foreign'],
  ns: ['place', 'foreign'],
  nz: ['foreign'],
};

function sharesOf(glyphs: Iterable<string>): Shares {
  const counts: Shares = new Map();
  for (const glyph of glyphs) addTo(counts, glyph);
  const total = sum([...counts.values()]);
  return new Map([...counts].map(([glyph, count]) => [glyph, count / total]));
}

function countRoles(model: AnnotatorModel, names: readonly ListedName[], glyphs: Shares, surnames: Set<string>): void {
  const inRoles = (roles: readonly NameRole[]) =>
    names.flatMap(({ simplified, shape }) => [...simplified].filter((_, at) => roles.includes(shape.roles[at])));
  const inAnyName = sharesOf(inRoles(NAME_ROLES));
  for (const role of NAME_ROLES) {
    const own = sharesOf(role === 'familiar' ? FAMILIAR : inRoles([role]));
    const kindredRoles = KINDRED_ROLES.find((roles) => roles.includes(role));
    const kindred = kindredRoles && sharesOf(inRoles(kindredRoles));
    const openness = role.startsWith('sound') ? SOUND_OPENNESS : 1;
    for (const glyph of glyphs.keys()) {
      const of = (shares: Shares) => shares.get(glyph) ?? 0;
      const share = kindred
        ? OWN_SHARE * of(own) +
          KINDRED_SHARE * of(kindred) +
          openness * (ANY_NAME_SHARE * of(inAnyName) + ANY_GLYPH_SHARE / glyphs.size)
        : of(own);
      const isPossible = share > 0 && (role !== 'surname' || surnames.has(glyph));
      const cost = isPossible ? clamped(Math.round(-Math.log(share) * COST_STEPS), 1, 255) : 0;
      model.roleCosts[role][glyphIndex(glyph.charCodeAt(0))] = cost;
    }
  }
}

/**
 * Learns which glyphs names are made of, first from the dictionary's names and then also from those of the frequency
 * list that resemble them. Returns the latter.
 */
export function learnNameGlyphs(
  model: AnnotatorModel,
  entries: readonly Entry[],
  seeds: readonly ListedName[],
  jieba: ReadonlyMap<string, JiebaWord>,
): ListedName[] {
  const spellings = new Set(entries.map((entry) => entry.simplified));
  const glyphs = sharesOf([...spellings].join('').match(/[\u4e00-\u9ffe]/g) ?? []);
  const surnames = new Set(seeds.filter(({ shape }) => shape.kind === 'surname').map((name) => name.simplified));
  countRoles(model, seeds, glyphs, surnames);

  const listed = [...jieba].flatMap(([simplified, { tag }]): ListedName[] => {
    if (!KINDS_BY_TAG[tag] || spellings.has(simplified)) return [];
    const place = tag === 'ns' && placeShapeOf(simplified);
    if (place) return [{ simplified, shape: place }];
    const units = unitsOf(simplified, model);
    const shapes = NAME_SHAPES.filter(
      ({ kind, roles }) => roles.length === units.length && KINDS_BY_TAG[tag].includes(kind),
    );
    const asWord = sum([...simplified].map((glyph) => Math.log(glyphs.get(glyph) ?? 1)));
    const shape = maxBy(shapes, (one) => nameLogProbability(placeCosts(model, one), units, 0));
    return shape && nameLogProbability(placeCosts(model, shape), units, 0) > asWord + LEAST_LEAD
      ? [{ simplified, shape }]
      : [];
  });
  countRoles(model, [...seeds, ...listed], glyphs, surnames);
  return listed;
}
