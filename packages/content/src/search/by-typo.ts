import { unpackRanks, type Dictionary } from '../dictionary';
import { termsAmong } from './english-terms';
import { skeletonOf } from './english-words';
import type { Found } from './found';
import { oneSlipFrom, slipsBetween, soundAlikesOf } from './slips';

const LETTERS = 'abcdefghijklmnopqrstuvwxyz';
/** A shorter text is one slip from too much, and a longer one is no single word. */
const LENGTH = { least: 4, forTwoSlips: 7, most: 24 };
/** Each multiplies a suggestion's rank: the less likely the mistake, the commoner the word has to be. */
const HANDICAP = { soundAlike: 1, slip: 5, secondSlip: 6 };
/** A suggestion that is this many times less likely than the best is noise. */
const RUNNER_UP_MARGIN = 50;
const SUGGESTIONS = { pinyin: 8, englishTerms: 4, rowsPerTerm: 2 };

interface Correction {
  found: Found;
  /** The rank of its best word, with the handicap of the mistake. */
  cost: number;
}

const isCorrectable = (text: string) => text.length >= LENGTH.least && text.length <= LENGTH.most;

export async function byPinyinTypo({ database }: Dictionary, letters: string): Promise<Correction | null> {
  if (!isCorrectable(letters)) return null;
  const alikes = soundAlikesOf(letters).map(({ text, changes }) => [text, HANDICAP.secondSlip ** (changes - 1)]);
  const rows = await database.all<{ rank: number; cost: number }>(
    `SELECT rank, rank * handicap * mistake AS cost FROM (
       SELECT key AS value, value AS mistake FROM json_each(?1)
       UNION ALL SELECT value, ${HANDICAP.slip} FROM json_each(?2)
     ) AS meant CROSS JOIN reading ON letters = meant.value ORDER BY cost LIMIT ${SUGGESTIONS.pinyin}`,
    [JSON.stringify(Object.fromEntries(alikes)), JSON.stringify(oneSlipFrom(letters, LETTERS))],
  );
  if (!rows.length) return null;
  return { found: { kind: 'pinyin-typo', ranks: rows.map(({ rank }) => rank), exactCount: 0 }, cost: rows[0].cost };
}

/** Swapped letters and doubling are likelier mistakes than a wrong letter, so they count for less. */
function mistakeHandicap(typed: string, meant: string): number {
  const lettersOf = (text: string) => [...new Set(text)].sort().join('');
  const looksAlike = lettersOf(typed) === lettersOf(meant) || skeletonOf(typed) === skeletonOf(meant);
  return (looksAlike ? HANDICAP.soundAlike : HANDICAP.slip) * HANDICAP.secondSlip ** (slipsBetween(typed, meant) - 1);
}

async function termsWithSkeletons({ database }: Dictionary, text: string, skeletons: string[], mostSlips: number) {
  const rows = await database.all<{ terms: string }>(
    'SELECT terms FROM json_each(?) AS wanted CROSS JOIN skeleton ON skeleton.key = wanted.value',
    [JSON.stringify(skeletons)],
  );
  return rows
    .flatMap(({ terms }) => terms.split(' '))
    .filter((term) => Math.abs(term.length - text.length) <= mostSlips)
    .filter((term) => term !== text && slipsBetween(text, term) <= mostSlips);
}

async function likeliestTerms(dictionary: Dictionary, text: string, candidates: readonly string[]) {
  const terms = (await termsAmong(dictionary, candidates))
    .filter(({ senses }) => senses)
    .map((term) => ({ ...term, cost: term.place * mistakeHandicap(text, term.term) }))
    .sort((a, b) => a.cost - b.cost)
    .slice(0, SUGGESTIONS.englishTerms);
  return terms.filter(({ cost }) => cost <= terms[0].cost * RUNNER_UP_MARGIN);
}

/** Terms that are one slip away or are spelled as they sound, and failing those, two slips away. */
async function termsNear(dictionary: Dictionary, text: string) {
  const skeleton = skeletonOf(text);
  const alikes = await termsWithSkeletons(dictionary, text, [skeleton], Math.floor(text.length / 3));
  const near = await likeliestTerms(dictionary, text, [...alikes, ...oneSlipFrom(text, `${LETTERS} `)]);
  if (near.length || text.length < LENGTH.forTwoSlips) return near;
  return likeliestTerms(
    dictionary,
    text,
    await termsWithSkeletons(dictionary, text, oneSlipFrom(skeleton, LETTERS), 2),
  );
}

/** The word that an unknown one is likeliest to be a slip for. */
export const correctedWord = async (dictionary: Dictionary, word: string): Promise<string | undefined> =>
  isCorrectable(word) ? (await termsNear(dictionary, word)).at(0)?.term : undefined;

export async function byEnglishTypo(dictionary: Dictionary, text: string): Promise<Correction | null> {
  const terms = isCorrectable(text) ? await termsNear(dictionary, text) : [];
  if (!terms.length) return null;
  const ranks = terms.flatMap(({ senses }) => unpackRanks(senses, SUGGESTIONS.rowsPerTerm));
  const highlight = { words: terms.flatMap(({ term }) => term.split(' ')) };
  return { found: { kind: 'english-typo', ranks, exactCount: 0, highlight }, cost: terms[0].cost };
}
