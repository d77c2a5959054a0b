import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { markedPinyin } from '@mandarin/content/pinyin';
import { hanGlyphs } from '@mandarin/content/text';
import { groupBy, maxBy } from '../collections';
import { CorpusError } from '../corpora/corpus-error';
import { readLines, readTable } from '../corpora/files';
import type { Draft } from '../entries/draft';
import { pinyinLetters, withoutTones } from './marked-readings';
import { syllabusClasses } from './word-classes';

/** The band 7-9, which neither list splits. */
export const ADVANCED_BAND = 7;

interface ListedWord {
  simplified: string;
  /** Marked pinyin. */
  reading: string;
  level: number;
  wordClasses?: string;
}

function levelOf(text: string, file: string, line: number): number {
  const level = parseInt(text, 10);
  if (!(level >= 1 && level <= ADVANCED_BAND)) throw new CorpusError(file, line, `"${text}" is no level`);
  return level;
}

/** 没（有） is listed for both 没有 and 没. */
const withAndWithout = (text: string) => [text.replace(/[（()）]/g, ''), text.replace(/[（(].*?[)）]/g, '')];

export function words2025(folder: string): ListedWord[] {
  const file = join(folder, 'Scripts and data', '新版HSK考试大纲-词汇_cleaned.txt');
  return readLines(file).flatMap((line, index) => {
    const [, levels, word, pinyin, labels = ''] = line.split('\t');
    if (!pinyin) throw new CorpusError(file, index + 1, 'expected a number, a level, a word and its pinyin');
    const level = levelOf(levels, file, index + 1);
    const readings = withAndWithout(pinyin.split('/')[0]);
    return withAndWithout(word.replace(/\d/g, '')).map((simplified, at) => ({
      simplified,
      reading: readings[at],
      wordClasses: syllabusClasses(labels),
      level,
    }));
  });
}

export function words2021(folder: string): ListedWord[] {
  const file = join(folder, 'hsk30-expanded.csv');
  return readTable(file, ['Simplified', 'Pinyin', 'Level']).map((row, index) => ({
    simplified: row.Simplified,
    reading: row.Pinyin.split('/')[0],
    level: levelOf(row.Level, file, index + 2),
  }));
}

export function characters2025(folder: string): Map<string, number> {
  return new Map(
    ['1', '2', '3', '4', '5', '6', '7-9'].flatMap((band, index) => {
      const text = readFileSync(join(folder, 'New HSK (2025)', 'HSK Hanzi', `HSK_Level_${band}_hanzi.txt`), 'utf8');
      return hanGlyphs(text).map((glyph) => [glyph, index + 1] as const);
    }),
  );
}

export function characters2021(folder: string): Map<string, number> {
  const file = join(folder, 'hsk30-chars.csv');
  return new Map(readTable(file, ['Hanzi', 'Level']).map((row, at) => [row.Hanzi, levelOf(row.Level, file, at + 2)]));
}

/** How well an entry's reading fits a list's, which writes tones as they are spoken (yíxià): -1 for another sound. */
function fit({ entry }: Draft, reading: string): number {
  const [own, listed] = [markedPinyin(entry.pinyin), reading].map(pinyinLetters);
  if (withoutTones(own).toLowerCase() !== withoutTones(listed).toLowerCase()) return -1;
  return [...own].filter((letter, at) => letter === listed[at]).length;
}

/**
 * Gives each listed word's level to the entry with its reading. A word listed twice with one reading (面 face, 面 flour)
 * keeps the lower level, and a later list only adds readings that the earlier ones lack.
 */
export function assignWordLevels(drafts: readonly Draft[], lists: readonly (readonly ListedWord[])[]): void {
  const bySpelling = groupBy(drafts, ({ entry }) => entry.simplified);
  for (const { simplified, reading, level, wordClasses = '' } of lists.flatMap((list) =>
    list.toSorted((a, b) => a.level - b.level),
  )) {
    const candidates = bySpelling.get(simplified) ?? [];
    const fitting = candidates.filter((draft) => fit(draft, reading) >= 0);
    // 谁 is listed as shéi where a dictionary may only have shuí.
    const pool = fitting.length > 0 || simplified.length === 1 ? fitting : candidates;
    const commonestFirst = pool.toSorted((a, b) => b.entry.frequency - a.entry.frequency);
    const best = maxBy(commonestFirst, (draft) => fit(draft, reading));
    if (!best) continue;
    best.entry.hskLevel ??= level;
    best.entry.wordClasses += wordClasses;
  }
}
