import { commonRanks, unpackRanks, type Dictionary, type EntryRecord } from '../dictionary';
import { isHan } from '../text';
import type { Term } from './english-terms';
import { FILLER_WORDS } from './english-words';
import { likeness } from './likeness';
import { isTelling, isWeighty, stemsOf } from './stems';

/** Of the entries that have every word of a phrase, so many of the commonest are read to see how they have them. */
const PHRASE_CANDIDATES = 50;

const allRanksOf = ({ senses, mentions }: Term) => unpackRanks(senses + mentions);

/** The entries with a gloss that has the words of a phrase, by how nearly that gloss says the same. */
export async function entriesLike(dictionary: Dictionary, forms: readonly string[][], terms: readonly Term[]) {
  const weighed = forms.map((options) => ({ options, stems: stemsOf(options[0], dictionary) }));
  const telling = weighed.filter(({ options, stems }) => !FILLER_WORDS.has(options[0]) && stems.some(isTelling));
  const weighty = telling.filter(({ stems }) => stems.every(isWeighty));
  const needed = weighty.length ? weighty : telling;
  const holdersOf = (words: typeof weighed) =>
    commonRanks(
      words.map(({ options }) => terms.filter(({ term }) => options.includes(term)).flatMap(allRanksOf)),
    ).sort((a, b) => a - b);
  const candidates = new Set([...holdersOf(telling), ...(needed.length < telling.length ? holdersOf(needed) : [])]);
  // Unpacking whole entries would take longer than all the rest.
  const records = await dictionary.database.all<Pick<EntryRecord, 'rank' | 'simplified' | 'senses'>>(
    'SELECT rank, simplified, senses FROM json_each(?) AS wanted CROSS JOIN entry ON entry.rank = wanted.value',
    [JSON.stringify([...candidates].slice(0, PHRASE_CANDIDATES))],
  );

  const asked = weighed.flatMap(({ stems }) => stems);
  const hasWords = new RegExp(`^${needed.map(({ options }) => `(?=.*\\b(?:${options.join('|')}))`).join('')}`, 'i');
  const likenessOf = (senses: string) =>
    senses
      .split('\n')
      .filter((sense) => hasWords.test(sense))
      .flatMap((sense) => [...new Set([sense, ...sense.replace(/\([^)]*\)/g, '').split(';')])])
      .filter((gloss) => hasWords.test(gloss))
      .reduce((best, gloss) => Math.max(best, likeness(asked, stemsOf(gloss, dictionary))), 0);
  return records
    .map(({ rank, simplified, senses }) => ({ rank, likeness: likenessOf(senses), isCharacter: isHan(simplified) }))
    .filter((one) => one.likeness > 0)
    .sort((a, b) => b.likeness - a.likeness || a.rank - b.rank);
}
