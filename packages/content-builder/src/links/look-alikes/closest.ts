import { clamped, groupBy } from '../../collections';
import { confusability, type Figure, type FigureUnit } from './comparison';
import { isInkAlike } from './ink';

const MOST_LOOK_ALIKES = 8;
/** Sound families fill most lists, so a glyph gets up to this many more that are no kin, if they score this much. */
const STRANGERS_TO_FAMILY = { most: 4, leastScore: 0.55 };
/** Below this a glyph is a stranger, and a list stays short. Lower is more lenient. */
const LEAST_CONFUSABILITY = 0.5;
/** From here on a pair is listed on both sides or on neither. */
const CLOSE = 1.5;
/** More than any pair can score. */
const KNOWN_LEAD = 10;
/** What a pair loses for each level of its harder glyph: the learner meets 找 beside 我 long before 峨. */
const LEVEL_HANDICAP = 0.035;
/** The level of a glyph that isn't taught. */
const UNTAUGHT = 18;

/** Only glyphs with this much ink in common, or with a unit that makes up this share of both, are compared in full. */
const SHORTLIST = { ink: 0.62, inkWhenSimple: 0.45, inkBesidePart: 0.45, unitShare: 0.4, strokeGap: 3 };
/** A part counts in full when this few glyphs have it, and least when this many do. */
const PART_USERS = { few: 25, many: 120 };
const LEAST_RARITY = 0.35;

/** A simple glyph leaves places for its own look-alikes, or 自 would lose out to 怕, 拍 and 伯 beside 白. */
const SIMPLE = { strokes: 7, firstHolders: 3 };

const isSimple = ({ lines }: Figure) => lines.length <= SIMPLE.strokes;
const holds = (holder: Figure, { glyph }: Figure) => holder.units.some(({ key }) => key === glyph);

/** A repeated unit counts each time: 王 is most of 斑. */
function isMainUnit({ key, strokes, givesSound }: FigureUnit, { lines, units }: Figure): boolean {
  const repeats = units.filter((unit) => unit.key === key).length;
  return key !== null && (givesSound || repeats * strokes.length >= SHORTLIST.unitShare * lines.length);
}

interface Pair {
  one: Figure;
  other: Figure;
  score: number;
}

const closestFirst = (a: Pair, b: Pair) => b.score - a.score;

/** Every pair that could be confused in which `other` is common. Each pair comes once. */
export function confusablePairs(
  common: readonly Figure[],
  rare: readonly Figure[],
  levelOf: (glyph: string) => number | null,
): Pair[] {
  const uses = groupBy(
    common.flatMap((figure) => figure.units.map((unit) => ({ figure, unit, isMain: isMainUnit(unit, figure) }))),
    ({ unit }) => unit.key,
  );
  const rarityOf = (key: string) => {
    const users = clamped(uses.get(key)?.length ?? 0, PART_USERS.few, PART_USERS.many);
    return 1 - ((1 - LEAST_RARITY) * Math.log(users / PART_USERS.few)) / Math.log(PART_USERS.many / PART_USERS.few);
  };
  const places = new Map(common.map((figure, place) => [figure, place]));

  return [...common, ...rare].flatMap((one, place) => {
    const shortlist = new Set<Figure>();
    const leastInk = isSimple(one) ? SHORTLIST.inkWhenSimple : SHORTLIST.ink;
    for (let earlier = 0; earlier < Math.min(place, common.length); earlier++) {
      const other = common[earlier];
      const isNear = Math.abs(one.lines.length - other.lines.length) <= SHORTLIST.strokeGap;
      if (isNear && isInkAlike(one.ink, other.ink, leastInk)) shortlist.add(other);
    }
    for (const own of one.units.filter((unit) => isMainUnit(unit, one))) {
      const isRare = rarityOf(own.key ?? '') === 1;
      for (const { figure, unit, isMain } of uses.get(own.key) ?? []) {
        if ((places.get(figure) ?? place) >= place || !isMain) continue;
        const isTelling =
          isRare || (own.givesSound && unit.givesSound) || own.key === one.glyph || own.key === figure.glyph;
        if (isTelling || isInkAlike(one.ink, figure.ink, SHORTLIST.inkBesidePart)) shortlist.add(figure);
      }
    }
    return [...shortlist].flatMap((other) => {
      const score = confusability(one, other, rarityOf);
      const handicap = LEVEL_HANDICAP * Math.max(levelOf(one.glyph) ?? UNTAUGHT, levelOf(other.glyph) ?? UNTAUGHT);
      return score >= LEAST_CONFUSABILITY ? { one, other, score: score - handicap } : [];
    });
  });
}

/** Adds the pairs that are known to be confused, ahead of all others. They keep the order of their scores. */
export function withKnownPairs(pairs: readonly Pair[], known: readonly (readonly Figure[])[]): Pair[] {
  const keyOf = (one: Figure, other: Figure) => [one.glyph, other.glyph].sort().join('');
  const scores = new Map(pairs.map(({ one, other, score }) => [keyOf(one, other), score]));
  const leading = new Map(
    known.map(([one, other]): [string, Pair] => {
      const key = keyOf(one, other);
      return [key, { one, other, score: KNOWN_LEAD + (scores.get(key) ?? 0) }];
    }),
  );
  return [...leading.values(), ...pairs.filter(({ one, other }) => !leading.has(keyOf(one, other)))];
}

/** Each glyph's look-alikes among `pairs`. A rare glyph is listed only where it is close: 嬴 beside 赢. */
export function closestTo(
  pairs: readonly Pair[],
  isCommon: (glyph: string) => boolean,
  areKin: (one: string, other: string) => boolean,
): Map<Figure, Figure[]> {
  const chosen = new Map<Figure, Pair[]>();
  const ranked = pairs.toSorted(closestFirst);
  const partnerIn = ({ one, other }: Pair, owner: Figure) => (owner === one ? other : one);
  for (const mostHolders of [SIMPLE.firstHolders, MOST_LOOK_ALIKES]) {
    for (const pair of ranked) {
      const isClose = pair.score >= CLOSE;
      const sides = isCommon(pair.one.glyph) || isClose ? [pair.one, pair.other] : [pair.one];
      const owners = sides.filter((owner) => !chosen.get(owner)?.includes(pair));
      const withRoom = owners.filter((owner) => {
        const list = chosen.get(owner) ?? [];
        const isHolder = (one: Pair) => holds(partnerIn(one, owner), owner);
        const mustWait = !isClose && isSimple(owner) && isHolder(pair) && list.filter(isHolder).length >= mostHolders;
        return list.length < MOST_LOOK_ALIKES && !mustWait;
      });
      if (isClose && withRoom.length < owners.length) continue;
      for (const owner of withRoom) chosen.set(owner, [...(chosen.get(owner) ?? []), pair]);
    }
  }
  for (const list of chosen.values()) list.sort(closestFirst);
  const isNews = ({ one, other }: Pair) => !areKin(one.glyph, other.glyph);
  for (const pair of ranked) {
    if (pair.score < STRANGERS_TO_FAMILY.leastScore || !isCommon(pair.one.glyph) || !isNews(pair)) continue;
    for (const owner of [pair.one, pair.other]) {
      const list = chosen.get(owner) ?? [];
      if (!list.includes(pair) && list.filter(isNews).length < STRANGERS_TO_FAMILY.most)
        chosen.set(owner, [...list, pair]);
    }
  }
  return new Map([...chosen].map(([owner, list]) => [owner, list.map((pair) => partnerIn(pair, owner))]));
}
