import { packTokens, unpackTokens } from '../annotate/packed-tokens';
import type { ContentPack, SqlValue } from '../pack';
import { fitMeanings, meaningKeys, meaningsFrom, writtenGlosses, type EntrySenses, type Meanings } from '../senses';
import {
  CATALOGUE_PART,
  tierPart,
  type Passage,
  type PassageSummary,
  type StoredPassage,
  type Tier,
  type Topic,
} from './passage';

/** Rows lie in the order of the library. */
export const CATALOGUE_SCHEMA = `
  CREATE TABLE passage (
    id TEXT NOT NULL UNIQUE, tier INTEGER NOT NULL, topic TEXT NOT NULL, characterCount INTEGER NOT NULL,
    title TEXT NOT NULL, traditionalTitle TEXT NOT NULL, englishTitle TEXT,
    opening TEXT NOT NULL, traditionalOpening TEXT NOT NULL,
    isStarter INTEGER NOT NULL, isDialogue INTEGER NOT NULL, part INTEGER NOT NULL, parts INTEGER NOT NULL
  );
  CREATE INDEX passage_by_tier ON passage (tier)`;

export const TIER_SCHEMA = `
  CREATE TABLE text (
    id TEXT PRIMARY KEY, title TEXT NOT NULL, tokens TEXT NOT NULL, translations TEXT NOT NULL,
    fixedMeanings TEXT NOT NULL, sourceUrl TEXT
  );
  CREATE TABLE meaning (
    key TEXT PRIMARY KEY, entryId TEXT NOT NULL, wordClasses TEXT NOT NULL, senses TEXT NOT NULL
  ) WITHOUT ROWID`;

type SummaryRow = Pick<PassageSummary, 'id' | 'tier' | 'topic' | 'englishTitle' | 'characterCount'> &
  Record<'isStarter' | 'isDialogue' | 'part' | 'parts', number> &
  Record<'title' | 'traditionalTitle' | 'opening' | 'traditionalOpening', string>;
type TextRow = Record<'title' | 'tokens' | 'translations' | 'fixedMeanings', string> & Pick<Passage, 'sourceUrl'>;
type MeaningRow = Record<'key' | keyof EntrySenses, string>;

export const catalogueRow = (summary: PassageSummary): SqlValue[] => [
  summary.id,
  summary.tier,
  summary.topic,
  summary.characterCount,
  summary.title.simplified,
  summary.title.traditional,
  summary.englishTitle,
  summary.opening.simplified,
  summary.opening.traditional,
  Number(summary.isStarter),
  Number(summary.isDialogue),
  summary.series?.part ?? 0,
  summary.series?.parts ?? 0,
];

export const textRow = (passage: StoredPassage): SqlValue[] => [
  passage.id,
  packTokens(passage.titleTokens),
  packTokens(passage.tokens),
  JSON.stringify(passage.translations),
  JSON.stringify(passage.fixedMeanings),
  passage.sourceUrl,
];

export const meaningRow = ([key, { entryId, wordClasses, senses }]: [string, EntrySenses]): SqlValue[] => [
  key,
  entryId,
  wordClasses,
  senses.join('\n'),
];

async function summariesWhere(pack: ContentPack, condition: string, params: SqlValue[]): Promise<PassageSummary[]> {
  const catalogue = await pack.database(CATALOGUE_PART);
  const rows = await catalogue.all<SummaryRow>(`SELECT * FROM passage WHERE ${condition} ORDER BY rowid`, params);
  return rows.map(({ title, traditionalTitle, opening, traditionalOpening, part, parts, ...facts }) => ({
    ...facts,
    isStarter: facts.isStarter === 1,
    isDialogue: facts.isDialogue === 1,
    series: parts > 0 ? { part, parts } : null,
    title: { simplified: title, traditional: traditionalTitle },
    opening: { simplified: opening, traditional: traditionalOpening },
  }));
}

/** The passages of a tier, on one topic or on all: model-written ones first, then well-known subjects. */
export const listPassages = (pack: ContentPack, tier: Tier, topic: Topic | null = null): Promise<PassageSummary[]> =>
  summariesWhere(pack, 'tier = ? AND topic = coalesce(?, topic)', [tier, topic]);

export const passageSummary = async (pack: ContentPack, id: string): Promise<PassageSummary | null> =>
  (await summariesWhere(pack, 'id = ?', [id])).at(0) ?? null;

/** A passage with all that the Reader shows of it. It rejects when its tier's part is not on the device. */
export async function readPassage(pack: ContentPack, id: string): Promise<Passage | null> {
  const summary = await passageSummary(pack, id);
  if (!summary) return null;
  const [part, glosses] = await Promise.all([pack.database(tierPart(summary.tier)), writtenGlosses(pack)]);
  const [row] = await part.all<TextRow>('SELECT * FROM text WHERE id = ?', [id]);
  const [title, text] = [unpackTokens(row.title), unpackTokens(row.tokens)];
  const rows = await part.all<MeaningRow>('SELECT * FROM meaning WHERE key IN (SELECT value FROM json_each(?))', [
    JSON.stringify(meaningKeys([...title, ...text])),
  ]);
  const meanings = meaningsFrom(
    rows.map(({ key, senses, ...entry }) => [key, { ...entry, senses: senses.split('\n') }]),
    glosses,
  );
  const [translations, fixedMeanings] = [JSON.parse(row.translations), JSON.parse(row.fixedMeanings)];
  const { sourceUrl } = row;
  return glossPassage(
    { ...summary, titleTokens: title, tokens: text, translations, fixedMeanings, sourceUrl },
    meanings,
  );
}

/** Gives each word the meaning that it has in its sentence. */
export function glossPassage({ fixedMeanings, ...stored }: StoredPassage, meanings: Meanings): Passage {
  const { titleTokens: title, tokens: text, translations } = stored;
  const sentences = translations.length > 0 ? translations : [{ start: 0, end: text.length, english: '' }];
  const fixed = new Map(fixedMeanings);
  const glossed = [
    ...fitMeanings(title, meanings, stored.englishTitle ?? ''),
    ...sentences.flatMap(({ start, end, english }) => fitMeanings(text.slice(start, end), meanings, english)),
  ].map((token, at) => ({ ...token, meaning: fixed.get(at) ?? token.meaning }));
  const [titleTokens, tokens] = [glossed.slice(0, title.length), glossed.slice(title.length)];
  return { ...stored, titleTokens, tokens, meanings };
}
