import { join } from 'node:path';
import { hanGlyphs } from '@mandarin/content/text';
import type { Annotator } from '../text/annotator';
import { groupBy, uniqueBy } from '../collections';
import { readTable } from '../corpora/files';
import { tidyChinese, tidyEnglish } from '../sentences/tidy';
import { isUnsuitable } from '../text/unsuitable';
import { convertProse, escapeMarkdown, example } from './markdown';

/** 不 and 一 are in dozens of patterns; the rest are found under their other characters. */
const MOST_PATTERNS = 6;

const ABBREVIATIONS = { S: 'subject', V: 'verb', O: 'object', N: 'noun', A: 'adjective', Q: 'question word' };

interface Pattern {
  /** Chinese words and placeholders: "从 N1 到 N2". */
  structure: string;
  meaning: string;
  chinese: string;
  english: string;
}

/** The patterns that have an example, the easiest first. */
export function readPatterns(folder: string): Pattern[] {
  const columns = ['Code', 'Structure', 'English Equivalent', 'Example', 'Example Translation'] as const;
  const patterns = readTable(join(folder, 'zerotohero-zh-grammar.csv'), columns)
    .sort((a, b) => parseInt(a.Code, 10) - parseInt(b.Code, 10))
    .map((row) => ({
      structure: row.Structure.replace(/[Ａ-Ｚ]/g, (wide) => wide.normalize('NFKC'))
        .replace(/\s+/g, ' ')
        .trim(),
      meaning: row['English Equivalent'].replace(/\s+/g, ' ').trim(),
      chinese: tidyChinese(row.Example),
      english: tidyEnglish(row['Example Translation']),
    }))
    .filter((pattern) => Object.values(pattern).every(Boolean) && !isUnsuitable(pattern.chinese, pattern.english));
  return uniqueBy(patterns, ({ structure, meaning }) => `${structure} ${meaning}`);
}

function legend(patterns: readonly Pattern[]): string[] {
  const used = Object.entries(ABBREVIATIONS).filter(([letter]) =>
    patterns.some(({ structure }) => new RegExp(`\\b${letter}\\d?\\b`).test(structure)),
  );
  return used.length > 0 ? [`*${used.map(([letter, meaning]) => `${letter} ${meaning}`).join(', ')}*`] : [];
}

/** By character, its patterns in markdown. Those in which it is a word of its own come first. */
export function grammarNotes(patterns: readonly Pattern[], annotate: Annotator): Map<string, string> {
  const uses = patterns.flatMap((pattern) => {
    const words = annotate(pattern.structure).map((token) => token.simplified);
    // A placeholder may be spelled out in Chinese, which the example then lacks.
    const glyphs = [...new Set(hanGlyphs(words.join('')))].filter((glyph) => pattern.chinese.includes(glyph));
    return glyphs.map((glyph) => ({ glyph, pattern, standsAlone: words.includes(glyph) }));
  });
  const describe = ({ structure, meaning, chinese, english }: Pattern) => [
    convertProse(`**${escapeMarkdown(structure)}** · ${escapeMarkdown(meaning)}`, annotate),
    example(chinese, english, annotate),
  ];
  return new Map(
    [...groupBy(uses, (use) => use.glyph)].map(([glyph, own]) => {
      const chosen = own
        .sort((a, b) => Number(b.standsAlone) - Number(a.standsAlone))
        .slice(0, MOST_PATTERNS)
        .map((use) => use.pattern);
      return [glyph, [...chosen.flatMap(describe), ...legend(chosen)].join('\n\n')];
    }),
  );
}
