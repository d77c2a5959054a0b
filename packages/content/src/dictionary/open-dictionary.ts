import { oncePerPack, type ContentDatabase, type ContentPack, type SqlValue } from '../pack';
import type { Entry } from './entry';
import { fromEntryRecord, type EntryRecord } from './entry-record';
import { DICTIONARY_PART, type WordLists } from './schema';

export interface Dictionary {
  pack: ContentPack;
  database: ContentDatabase;
  simplifiedGlyphs: ReadonlyMap<string, string>;
  usSpellings: ReadonlyMap<string, string>;
  irregularForms: ReadonlyMap<string, readonly string[]>;
}

export const openDictionary = oncePerPack(async (pack): Promise<Dictionary> => {
  const database = await pack.database(DICTIONARY_PART);
  const rows = await database.all<{ name: string; json: string }>('SELECT name, json FROM word_list');
  const list = <Name extends keyof WordLists>(name: Name): WordLists[Name] =>
    JSON.parse(rows.find((row) => row.name === name)?.json ?? '[]');
  return {
    pack,
    database,
    simplifiedGlyphs: new Map(list('simplifiedGlyphs')),
    usSpellings: new Map(list('usSpellings')),
    irregularForms: new Map(list('irregularForms')),
  };
});

/** Runs a query that selects a `rank` column. */
export const selectRanks = async (dictionary: Dictionary, sql: string, params: readonly SqlValue[]) =>
  (await dictionary.database.all<{ rank: number }>(sql, params)).map(({ rank }) => rank);

export async function entriesByRank(dictionary: Dictionary, ranks: readonly number[]): Promise<Map<number, Entry>> {
  if (!ranks.length) return new Map();
  const records = await dictionary.database.all<EntryRecord>(
    'SELECT entry.* FROM json_each(?) AS wanted CROSS JOIN entry ON entry.rank = wanted.value',
    [JSON.stringify(ranks)],
  );
  return new Map(records.map((record) => [record.rank, fromEntryRecord(record)]));
}
