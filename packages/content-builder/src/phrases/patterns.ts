import { join } from 'node:path';
import { textOf, type GrammarPattern } from '@mandarin/content/phrases';
import { hanGlyphs } from '@mandarin/content/text';
import { readPatterns } from '../notes/grammar-notes';
import { WRITTEN_FOLDER } from '../paths';
import { expectFields, readWritten, type Report } from '../written/lines';
import type { WordReader } from '../written/words';

export const PATTERNS_FILE = join(WRITTEN_FOLDER, 'patterns.txt');

export interface WordedPattern extends GrammarPattern {
  /** The English that finds it. */
  wordings: string[];
}

/** What stands for other words in the corpus: S, V2, PLACE, and the explanations in brackets. */
const PLACEHOLDER = /\b(?!I\b)[A-Z]+\d?\b(?:[-’']\w+)?|\([^)]*\)/g;

/** The model-written patterns, and then the corpus's that have a gap or more than one word. */
export function readGrammarPatterns(reader: WordReader, corpus: string | null, report: Report): WordedPattern[] {
  function patternOf(structure: string, meaning: string, chinese: string, english: string): GrammarPattern {
    const words = reader.annotate(structure);
    return {
      structure: { simplified: structure, traditional: textOf(words, 'traditional') },
      meaning,
      example: { tokens: chinese.includes('[') ? reader.tokensOf(chinese) : reader.annotate(chinese), english },
    };
  }
  function parse(fields: string[]): WordedPattern {
    expectFields(fields, ['pattern', 'meaning; other wordings', 'example', 'its English']);
    const [structure, meanings, chinese, english] = fields;
    const wordings = meanings.split(/;\s*/);
    return { ...patternOf(structure, wordings[0], chinese, english), wordings };
  }
  const listed = (corpus ? readPatterns(corpus) : [])
    .filter(({ structure }) => hanGlyphs(structure).length > 0 && /[…A-Z]/.test(structure))
    .map(({ structure, meaning, chinese, english }) => ({
      ...patternOf(structure.replaceAll('……', '…'), meaning, chinese, english),
      wordings: [meaning.replace(PLACEHOLDER, ' ')],
    }));
  // The corpus's placeholders say what goes in each gap. Without any, it only repeats a written pattern.
  const keyOf = ({ structure }: WordedPattern) => structure.simplified.replace(/[^\p{L}]/gu, '');
  const written = readWritten(PATTERNS_FILE, parse, report);
  const known = new Set(written.map(keyOf));
  return [...written, ...listed.filter((pattern) => !known.has(keyOf(pattern)))];
}
