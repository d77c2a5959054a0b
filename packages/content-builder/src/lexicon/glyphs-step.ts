import {
  GLYPHS_SCHEMA,
  packCharacters,
  packGlyph,
  type GlyphInfo,
  type TaughtCharacter,
} from '@mandarin/content/characters';
import type { Entry } from '@mandarin/content/dictionary';
import { hanGlyphs } from '@mandarin/content/text';
import type { Step } from '../pipeline/step';
import { writeDatabase } from '../sqlite';
import { strokesStep } from '../strokes/strokes-step';
import { CORE_MEANINGS_FILE, readCoreMeanings } from './core-meanings';
import { isSingleGlyph } from '../entries/draft';
import { describeGlyphs, measureUsage } from './glyph-info';
import { GLYPH_WORDING_FILES, readGlyphWordings } from './glyph-wordings';
import { ADVANCED_BAND, characters2021, characters2025 } from './hsk';
import { estimatedLevels, teachingOrder } from './levels';
import { lexiconStep } from './lexicon-step';
import { readUnihan } from '../entries/unihan';

export interface Glyphs {
  /** In teaching order: by level, then by frequency. */
  characters: TaughtCharacter[];
  /** Every glyph of either script that has a reading and a meaning. */
  glyphs: Map<string, GlyphInfo>;
  /** Uses per billion words, alone or in a word, in the script that writes the glyph. */
  glyphFrequency: Map<string, number>;
  levelsEstimated: boolean;
}

/** Orders glyphs by the easiest listed word that holds each, and keeps their order within a level. */
function byEasiestWord(glyphs: readonly string[], entries: readonly Entry[]): string[] {
  const levels = new Map<string, number>();
  for (const { simplified, hskLevel } of entries) {
    if (hskLevel === null) continue;
    for (const glyph of hanGlyphs(simplified)) levels.set(glyph, Math.min(hskLevel, levels.get(glyph) ?? hskLevel));
  }
  const levelOf = (glyph: string) => levels.get(glyph) ?? ADVANCED_BAND + 1;
  return glyphs.toSorted((a, b) => levelOf(a) - levelOf(b));
}

export const glyphsStep: Step<Glyphs> = {
  name: 'glyphs',
  module: import.meta.url,
  needs: [lexiconStep, strokesStep],
  inputs: [CORE_MEANINGS_FILE, ...GLYPH_WORDING_FILES],
  corpora: ['hsk-2025', 'hsk-2021'],
  async run({ dataOf, corpusFolder }) {
    const { entries } = dataOf(lexiconStep);
    const usage = measureUsage(entries);
    const useOf = (glyph: string) => usage.ofSimplified.get(glyph) ?? 0;
    const commonestFirst = [
      ...new Set(entries.filter(isSingleGlyph).flatMap((entry) => hanGlyphs(entry.simplified))),
    ].sort((a, b) => useOf(b) - useOf(a));

    const [hsk2025, hsk2021] = [corpusFolder('hsk-2025'), corpusFolder('hsk-2021')];
    const unihan = await readUnihan();
    const strokes = dataOf(strokesStep);
    const writable = entries.filter(
      ({ simplified, traditional }) => strokes.has(simplified) && strokes.has(traditional),
    );
    const writableIds = new Set(writable.map(({ simplified }) => simplified));
    const inListedWords = new Set(
      entries.flatMap(({ simplified, hskLevel }) => (hskLevel ? hanGlyphs(simplified) : [])),
    );
    // Place names and novels make some rare glyphs (垸, 棣) look worth teaching.
    const isWorthTeaching = (glyph: string) =>
      writableIds.has(glyph) && (inListedWords.has(glyph) || unihan.get(glyph)?.isCommon);
    const teachable = hsk2025 ? commonestFirst : commonestFirst.filter(isWorthTeaching);
    const listed = hsk2025
      ? new Map([...(hsk2021 ? characters2021(hsk2021) : []), ...characters2025(hsk2025)])
      : estimatedLevels(byEasiestWord(teachable, entries));
    const levels = teachingOrder(listed, teachable);
    const glyphs = describeGlyphs(entries, {
      levels,
      usage,
      unihan,
      core: readCoreMeanings(entries),
      wordings: readGlyphWordings(),
    });
    const characters = [...levels].flatMap(([id, level]): TaughtCharacter[] => {
      const info = glyphs.get(id);
      if (!info) return [];
      const { traditional, readings, meaning } = info;
      return [{ id, simplified: id, traditional, pinyin: readings[0].pinyin, meaning, level }];
    });

    const levelsEstimated = !hsk2025;
    const database = await writeDatabase(GLYPHS_SCHEMA, { glyph: [...glyphs.values()].map(packGlyph) });
    return {
      data: { characters, glyphs, glyphFrequency: usage.ofGlyph, levelsEstimated },
      parts: [
        { file: 'characters.bin', bytes: packCharacters(characters), bundled: true },
        { file: 'glyphs.db', bytes: database, bundled: true },
      ],
      counts: { characters: characters.length },
      levelsEstimated,
    };
  },
};
