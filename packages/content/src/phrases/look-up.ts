import { openDictionary, readText, spellingKey, type Dictionary } from '../dictionary';
import type { ContentDatabase, ContentPack } from '../pack';
import { textOf, type Phrase } from './phrase';
import { fromPhraseRecord, PHRASES_PART, type PhraseRecord } from './schema';

/** The packed ids under each of these keys of a `holder` table, and nothing for a key that it lacks. */
export async function holdersOf(database: ContentDatabase, keys: readonly string[]): Promise<string[]> {
  const rows = await database.all<{ ids: string | null }>(
    'SELECT ids FROM json_each(?) AS wanted LEFT JOIN holder ON holder.key = wanted.value ORDER BY wanted.key',
    [JSON.stringify(keys)],
  );
  return rows.map(({ ids }) => ids ?? '');
}

export const phraseRecords = (database: ContentDatabase, ids: readonly number[]): Promise<PhraseRecord[]> =>
  database.all('SELECT phrase.* FROM json_each(?) AS wanted CROSS JOIN phrase ON phrase.id = wanted.value', [
    JSON.stringify(ids),
  ]);

/** The phrases that are written like this, in either script and with any punctuation, the most trusted first. */
export async function phrasesSpelled({ pack, simplifiedGlyphs }: Dictionary, text: string): Promise<Phrase[]> {
  const database = await pack.database(PHRASES_PART);
  const key = spellingKey(text, simplifiedGlyphs);
  const records = await database.all<PhraseRecord>('SELECT * FROM phrase WHERE key = ? ORDER BY id', [key]);
  return records.map(fromPhraseRecord);
}

/** A text with its English, as the phrasebook has it, or else as the annotator reads it. */
export async function readPhrase(pack: ContentPack, text: string, english: string): Promise<Phrase> {
  const known = (await phrasesSpelled(await openDictionary(pack), text)).filter(
    ({ tokens }) => textOf(tokens) === text,
  );
  return (
    known.find((phrase) => phrase.english === english) ?? {
      tokens: known.at(0)?.tokens ?? (await readText(pack, text)),
      english,
    }
  );
}
