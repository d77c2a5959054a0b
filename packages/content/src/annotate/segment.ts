import type { Script } from '../text';
import { isMisleading } from './misleading-words';
import type { Piece, Word, WordLookup } from './word';

/** In characters. Longer entries are sayings and titles, which read better word by word. */
export const LONGEST_WORD = 8;

/** Uses per billion words that are granted to a word never seen, so that it still beats two rare characters. */
const UNSEEN_FREQUENCY = 12;
const LOG_BILLION = Math.log(1e9);
/** Paid by a word that the text spells in neither script: with a variant glyph, or half in each. */
const RESPELLING_COST = 1.5;

/** A run of Chinese characters, as written and glyph by glyph in simplified. */
interface HanRun {
  written: readonly string[];
  simplified: readonly string[];
  /** The text just before it, which may be a number. */
  lead: string;
}

function costOf(words: readonly Word[]): number {
  let frequency = UNSEEN_FREQUENCY;
  for (const word of words) frequency += word.frequency;
  return LOG_BILLION - Math.log(frequency);
}

/** Those that the text's own script spells so come first: in traditional text 后 is an empress, not 後. */
function inScriptFirst(words: readonly Word[], written: string, script: Script): readonly Word[] {
  if (words.length < 2 || words[0][script] === written) return words;
  return [...words.filter((word) => word[script] === written), ...words.filter((word) => word[script] !== written)];
}

/** Cuts a run into its likeliest sequence of words, taking each word's frequency as its probability. */
export function segment({ written, simplified, lead }: HanRun, script: Script, lookUp: WordLookup): Piece[] {
  const length = written.length;
  const costs = new Array<number>(length + 1).fill(Infinity);
  const lastWords = new Array<{ start: number; written: string; words: readonly Word[] }>(length + 1);
  costs[0] = 0;

  for (let start = 0; start < length; start++) {
    let [asWritten, asSimplified] = ['', ''];
    for (let end = start + 1; end <= Math.min(length, start + LONGEST_WORD); end++) {
      asWritten += written[end - 1];
      asSimplified += simplified[end - 1];
      const exact = lookUp(asWritten);
      const isRespelled = !exact?.length && asSimplified !== asWritten;
      const words = isRespelled ? lookUp(asSimplified) : exact;
      const isOneGlyph = end === start + 1;
      if (!isOneGlyph && !words?.length) {
        if (words || exact) continue;
        break;
      }
      const cost = costs[start] + costOf(words ?? []) + (isRespelled ? RESPELLING_COST : 0);
      if (cost >= costs[end] || (!isOneGlyph && isMisleading(asSimplified, { simplified, lead }, start, end))) continue;
      costs[end] = cost;
      lastWords[end] = { start, written: asWritten, words: words ?? [] };
    }
  }

  const pieces: Piece[] = [];
  for (let end = length; end > 0; end = lastWords[end].start) {
    const last = lastWords[end];
    const candidates = inScriptFirst(last.words, last.written, script);
    pieces.push({ written: last.written, candidates, word: candidates[0] ?? null });
  }
  return pieces.reverse();
}
