import { DICTIONARY_PART, unpackRanks, type Dictionary, type RegionalLeads } from '../dictionary';
import { oncePerPack, type ContentPack } from '../pack';
import type { Region } from '../text';
import { englishPhrase, type EnglishPhrase } from './english-words';
import { isExact, type Found, type GroupKind, type Hit, type GroupOrder, type Scope } from './found';
import type { LatinQuery } from './query';

const ENGLISH_GROUPS: readonly GroupKind[] = ['english', 'english-typo', 'english-sentence', 'similar-phrase'];

async function readLeads(pack: ContentPack, region: Region) {
  const database = await pack.database(DICTIONARY_PART);
  const [{ json }] = await database.all<{ json: string }>('SELECT json FROM regional_lead WHERE region = ?', [region]);
  const leads: RegionalLeads = JSON.parse(json);
  const before = new Map<number, RegionalLeads['before']>();
  for (const rule of leads.before) before.set(rule[0], [...(before.get(rule[0]) ?? []), rule]);
  return { first: new Map(leads.first), before };
}

// They stay in memory, so that a keystroke costs no further query.
const mainlandLeads = /* @__PURE__ */ oncePerPack((pack) => readLeads(pack, 'mainland'));
const taiwanLeads = /* @__PURE__ */ oncePerPack((pack) => readLeads(pack, 'taiwan'));

/** The words are sorted, so that "mouse (computer)" is "computer mouse". A verb keeps its "to". */
export const leadKey = ({ marker, words }: EnglishPhrase, usSpellings: Dictionary['usSpellings']): string =>
  [...(marker === 'to' ? [marker] : []), ...words.map((word) => usSpellings.get(word) ?? word).sort()].join(' ');

/** The keys that a text may stand for, the closest first: it may be a plural, a bare verb or have a remark in brackets. */
function keysOf(text: string, { usSpellings }: Dictionary): string[] {
  return [...new Set([text, text.replace(/\(.*/, '')])].flatMap((wording) => {
    const { marker, words } = englishPhrase(wording);
    const typed = words.join(' ');
    const singulars = [typed.replace(/s$/, ''), typed.replace(/(ch|sh|[osx])es$/, '$1'), typed.replace(/ies$/, 'y')];
    return [...new Set([typed, ...singulars, words.join('')])].flatMap((form) => {
      const key = leadKey({ marker, words: form.split(' ') }, usSpellings);
      return marker ? [key] : [key, `to ${key}`];
    });
  });
}

const rankOf = (hit: Hit) => (hit.type === 'rank' ? hit.rank : -1);
const senseOf = (hit?: Hit) => (hit && 'sense' in hit ? hit.sense : undefined);
const ranksIn = ({ hits = [], ranks }: Found) => [...hits.map(rankOf), ...ranks];

/** Puts words before each of a group's own, under the same English sense. */
function withWordsBefore(found: Found, ranksBefore: (rank: number) => number[]): Found {
  // A gloss of a phrase has one word for each of the phrase's.
  const isGloss = found.kind === 'english-sentence';
  const placed: Hit[] = [];
  const hits = found.hits?.flatMap((hit) => {
    const ahead = ranksBefore(rankOf(hit)).map((rank): Hit => ({ type: 'rank', rank, sense: senseOf(hit) }));
    const isPlaced = (one: Hit) =>
      one.type === 'rank' && placed.some((other) => rankOf(other) === one.rank && senseOf(other) === one.sense);
    const fresh = isGloss ? [ahead.at(0) ?? hit] : [...ahead, hit].filter((one) => !isPlaced(one));
    placed.push(...fresh);
    return fresh;
  });
  return { ...found, hits, ranks: found.ranks.flatMap((rank) => [...ranksBefore(rank), rank]) };
}

/** Puts words at the top of a group, followed by the rest of the English sense that they translate. */
function withWordsFirst(found: Found, ranks: readonly number[]): Found {
  const { hits = [] } = found;
  const sense = senseOf(hits.find((hit) => ranks.includes(rankOf(hit))));
  const ofSense = hits.filter((hit) => senseOf(hit) === sense);
  return {
    ...found,
    hits: [
      ...ranks.map((rank): Hit => ofSense.find((hit) => rankOf(hit) === rank) ?? { type: 'rank', rank, sense }),
      ...ofSense.filter((hit) => !ranks.includes(rankOf(hit))),
      ...hits.filter((hit) => senseOf(hit) !== sense),
    ],
    exactCount: Math.max(found.exactCount, ranks.length),
  };
}

/** A plan whose English group begins with these words, and follows nothing but a word that the text spells in pinyin. */
function ledBy({ rivals, afterwards = [] }: GroupOrder, ranks: readonly number[], words: string[]): GroupOrder {
  const english = [...rivals, ...afterwards].find((found) => found?.kind === 'english');
  const led = withWordsFirst(english ?? { kind: 'english', ranks: [], exactCount: 0, highlight: { words } }, ranks);
  const [best] = rivals;
  const others = rivals.filter((found) => found !== english && found?.kind !== 'english-sentence');
  others.splice(best?.kind === 'pinyin' && isExact(best) ? 1 : 0, 0, led);
  return { rivals: others, afterwards: afterwards.filter((found) => found !== english) };
}

/** Where the mainland and Taiwan have different words for some English, puts those of the learner's side first. */
export async function withRegionFirst(
  { dictionary, region }: Scope,
  query: LatinQuery,
  plan: GroupOrder,
): Promise<GroupOrder> {
  if (!query.english) return plan;
  const { first, before } = await (region === 'taiwan' ? taiwanLeads : mainlandLeads)(dictionary.pack);
  const ranksBefore = (asked: readonly string[]) => (rank: number) =>
    before
      .get(rank)
      ?.filter(([, , english]) => english?.some((key) => asked.includes(key)) ?? true)
      .flatMap(([, ranks]) => unpackRanks(ranks)) ?? [];
  const { words } = query.english;
  const keysFor = ({ kind }: Found) =>
    (kind === 'english-sentence' ? words : [query.text]).flatMap((text) => keysOf(text, dictionary));
  const reordered = (found: GroupOrder['rivals'][number]) =>
    found && ENGLISH_GROUPS.includes(found.kind) && ranksIn(found).some((rank) => before.has(rank))
      ? withWordsBefore(found, ranksBefore(keysFor(found)))
      : found;
  const ordered = { rivals: plan.rivals.map(reordered), afterwards: plan.afterwards?.map(reordered) };
  const leading =
    first.size > 0 &&
    keysOf(query.text, dictionary)
      .map((key) => first.get(key))
      .find(Boolean);
  return leading ? ledBy(ordered, unpackRanks(leading), words) : ordered;
}
