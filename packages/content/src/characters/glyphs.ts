import type { ContentPack, SqlValue } from '../pack';
import type { Script } from '../text';
import type { GlyphInfo, GlyphReading } from './types';

export const GLYPHS_SCHEMA = 'CREATE TABLE glyph (code INTEGER PRIMARY KEY, facts TEXT NOT NULL)';

type PackedReading = [
  pinyin: string,
  meanings: string[],
  entryIds: string[],
  measureWords?: [simplified: string, traditional: string, pinyin: string | null][],
  taiwanPinyin?: string | null,
  writtenSenses?: string[],
];
type PackedGlyph = [
  id: string,
  traditional: string,
  level: number | null,
  siblings: string,
  /** Empty when it is the first meaning, as it is for most rare characters. */
  meaning: string,
  readings: PackedReading[],
  inTraditional?: [id: string, level: number | null, meaning: string, readings: PackedReading[]],
];

function packReading(reading: GlyphReading): PackedReading {
  const { pinyin, meanings, entryIds, measureWords, taiwanPinyin, writtenSenses } = reading;
  if (measureWords.length === 0 && !taiwanPinyin && !writtenSenses) return [pinyin, meanings, entryIds];
  const packed: PackedReading = [
    pinyin,
    meanings,
    entryIds,
    measureWords.map((word) => [word.simplified, word.traditional, word.pinyin]),
    taiwanPinyin,
  ];
  if (writtenSenses) packed[5] = writtenSenses;
  return packed;
}

const unpackReading = ([
  pinyin,
  meanings,
  entryIds,
  words = [],
  taiwanPinyin = null,
  writtenSenses,
]: PackedReading): GlyphReading => ({
  pinyin,
  meanings,
  entryIds,
  measureWords: words.map(([simplified, traditional, reading]) => ({ simplified, traditional, pinyin: reading })),
  taiwanPinyin,
  writtenSenses,
});

const codeOf = (glyph: string) => glyph.codePointAt(0) ?? 0;

/** A row of the glyph table. */
export function packGlyph(info: GlyphInfo): SqlValue[] {
  const { id, traditional, level, siblings, readings, inTraditional: other } = info;
  const meaning = info.meaning === readings[0].meanings[0] ? '' : info.meaning;
  const facts: PackedGlyph = [id, traditional, level, siblings.join(''), meaning, readings.map(packReading)];
  if (other) facts[6] = [other.id, other.level, other.meaning, other.readings.map(packReading)];
  return [codeOf(info.glyph), JSON.stringify(facts)];
}

function unpackGlyph(glyph: string, facts: PackedGlyph): GlyphInfo {
  const [id, traditional, level, siblings, meaning, packedReadings, other] = facts;
  const readings = packedReadings.map(unpackReading);
  return {
    glyph,
    id,
    simplified: id,
    traditional,
    level,
    siblings: [...siblings],
    readings,
    inTraditional: other
      ? { id: other[0], level: other[1], meaning: other[2], readings: other[3].map(unpackReading) }
      : null,
    meaning: meaning || readings[0].meanings[0],
  };
}

/** Looks up glyphs of either script in one query. Text that isn't one known glyph is left out. */
export async function lookUpGlyphs(pack: ContentPack, glyphs: readonly string[]): Promise<Map<string, GlyphInfo>> {
  const codes = glyphs.filter((glyph) => [...glyph].length === 1).map(codeOf);
  const database = await pack.database('glyphs');
  const rows = await database.all<{ code: number; facts: string }>(
    'SELECT code, facts FROM glyph WHERE code IN (SELECT value FROM json_each(?))',
    [JSON.stringify(codes)],
  );
  return new Map(
    rows.map(({ code, facts }) => {
      const glyph = String.fromCodePoint(code);
      return [glyph, unpackGlyph(glyph, JSON.parse(facts))];
    }),
  );
}

export const lookUpGlyph = async (pack: ContentPack, glyph: string): Promise<GlyphInfo | null> =>
  (await lookUpGlyphs(pack, [glyph])).get(glyph) ?? null;

/** A glyph as text of this script uses it. */
export function inScript(info: GlyphInfo, script: Script): GlyphInfo {
  const other = info.inTraditional;
  if (script === 'traditional') return other ? { ...info, ...other, simplified: other.id } : info;
  // Simplified text writes zhe as 着, never as 著.
  const own = info.readings.filter(({ entryIds }) => entryIds.some((id) => id.startsWith(`${info.glyph}|`)));
  return info.id === info.glyph && own.length > 0 ? { ...info, readings: own } : info;
}

export const readingsIn = (info: GlyphInfo, script: Script): GlyphReading[] => inScript(info, script).readings;
