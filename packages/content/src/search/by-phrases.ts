import { commonSortedRanks, unpackRanks, type Dictionary } from '../dictionary';
import {
  fromPhraseRecord,
  holdersOf,
  phraseRecords,
  PHRASES_PART,
  unpackWordings,
  type PhraseRecord,
} from '../phrases';
import { foundHits, type Found, type Hit } from './found';
import { isOnTopic, isPartOf, LIKENESS, likeness } from './likeness';
import { keyStems, weightOf } from './stems';

/** So many of the phrases that have the most of what was asked are read. */
const CANDIDATES = 40;

export interface ScoredHit {
  hit: Hit;
  likeness: number;
}

const hitOf = (record: PhraseRecord): Hit => ({ type: 'phrase', phrase: fromPhraseRecord(record) });

/** The phrases that say what some English says, or nearly, the closest first. */
export async function phrasesLike({ pack }: Dictionary, asked: readonly string[]) {
  const database = await pack.database(PHRASES_PART);
  const keys = keyStems(asked);
  const stems = [...new Set([...keys, ...asked])];
  const weights = new Map<number, number>();
  // The slighter stems bring no phrase in, but choose among those that the key stems do.
  (await holdersOf(database, stems)).forEach((ids, at) => {
    for (const id of unpackRanks(ids)) {
      const weight = weights.get(id) ?? (at < keys.length ? 0 : null);
      if (weight !== null) weights.set(id, weight + weightOf(stems[at]));
    }
  });
  const least = stems.reduce((total, stem) => total + weightOf(stem), 0) * LIKENESS.least;
  const candidates = [...weights].filter(([, weight]) => weight >= least).sort((a, b) => b[1] - a[1] || a[0] - b[0]);
  const records = await phraseRecords(
    database,
    candidates.slice(0, CANDIDATES).map(([id]) => id),
  );
  return records
    .map((record) => {
      const wordings = unpackWordings(record.wordings);
      const related = [...wordings.flat(), ...record.related.split(' ')];
      const [shown, ...others] = wordings.map((wording) => likeness(asked, wording, related));
      const isRelevant = isOnTopic(asked, related) || wordings.some((wording) => isPartOf(asked, wording));
      return { record, shown, likeness: isRelevant ? Math.max(shown, ...others) : 0 };
    })
    .filter((one) => one.likeness >= LIKENESS.least)
    .sort((a, b) => b.likeness - a.likeness || a.record.origin - b.record.origin || b.shown - a.shown)
    .map((one) => ({ hit: hitOf(one.record), likeness: one.likeness, isWritten: one.record.origin === 0 }));
}

/** The phrasebook's phrase by its pinyin: "duoshaoqian" is 多少钱, not 多少 and 前. */
export async function byPhrasePinyin({ pack }: Dictionary, letters: string): Promise<Found> {
  const database = await pack.database(PHRASES_PART);
  const sql = 'SELECT * FROM phrase WHERE letters = ? ORDER BY id';
  return foundHits('phrase', (await database.all<PhraseRecord>(sql, [letters])).map(hitOf));
}

/** The phrases that have these simplified words in a row, the shortest first. */
export async function phrasesWith({ pack }: Dictionary, words: readonly string[]): Promise<Found> {
  const database = await pack.database(PHRASES_PART);
  const ids = commonSortedRanks(await holdersOf(database, words)).slice(0, CANDIDATES);
  const records = (await phraseRecords(database, ids)).filter(({ key }) => key.includes(words.join('')));
  return {
    ...foundHits('similar-phrase', records.sort((a, b) => a.key.length - b.key.length).map(hitOf)),
    exactCount: 0,
  };
}
