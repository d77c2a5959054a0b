import { unpackRanks, type Dictionary } from '../dictionary';
import { termsAmong } from './english-terms';
import { skeletonOf } from './english-words';
import type { Found } from './found';
import { oneSlipFrom, slipsBetween, soundAlikesOf } from './slips';

const LETTERS = 'abcdefghijklmnopqrstuvwxyz';
/** A shorter text is one slip from too much, and a longer one is no single word. */
const LENGTH = { least: 4, most: 24 };
/** Each multiplies a suggestion's rank: the less likely the mistake, the commoner the word has to be. */
const HANDICAP = { soundAlike: 1, slip: 5, secondSlip: 6 };
const SUGGESTIONS = { pinyin: 8, englishTerms: 4, rowsPerTerm: 2 };

export interface Correction {
  found: Found;
  /** The rank of its best word, with the handicap of the mistake. */
  cost: number;
}

const isCorrectable = (text: string) => text.length >= LENGTH.least && text.length <= LENGTH.most;

export async function byPinyinTypo({ database }: Dictionary, letters: string): Promise<Correction | null> {
  if (!isCorrectable(letters)) return null;
  const rows = await database.all<{ rank: number; cost: number }>(
    `SELECT rank, rank * handicap * mistake AS cost FROM (
       SELECT value, ${HANDICAP.soundAlike} AS mistake FROM json_each(?1)
       UNION ALL SELECT value, ${HANDICAP.slip} FROM json_each(?2)
     ) AS meant CROSS JOIN reading ON letters = meant.value ORDER BY cost LIMIT ${SUGGESTIONS.pinyin}`,
    [JSON.stringify(soundAlikesOf(letters)), JSON.stringify(oneSlipFrom(letters, LETTERS))],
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

export async function byEnglishTypo(dictionary: Dictionary, text: string): Promise<Correction | null> {
  if (!isCorrectable(text)) return null;
  const rows = await dictionary.database.all<{ terms: string }>('SELECT terms FROM skeleton WHERE key = ?', [
    skeletonOf(text),
  ]);
  const mostSlips = Math.floor(text.length / 3);
  const alikes = rows
    .flatMap(({ terms }) => terms.split(' '))
    .filter((term) => term !== text && slipsBetween(text, term) <= mostSlips);
  const terms = (await termsAmong(dictionary, [...alikes, ...oneSlipFrom(text, `${LETTERS} `)]))
    .filter(({ senses }) => senses)
    .map((term) => ({ ...term, cost: term.place * mistakeHandicap(text, term.term) }))
    .sort((a, b) => a.cost - b.cost)
    .slice(0, SUGGESTIONS.englishTerms);
  if (!terms.length) return null;
  const ranks = terms.flatMap(({ senses }) => unpackRanks(senses, SUGGESTIONS.rowsPerTerm));
  const highlight = { words: terms.flatMap(({ term }) => term.split(' ')) };
  return { found: { kind: 'english-typo', ranks, exactCount: 0, highlight }, cost: terms[0].cost };
}
