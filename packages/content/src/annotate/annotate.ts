import { inStandardForms, type Token } from '../text';
import { pick, surnameAt } from './names';
import { PARTICLE_CASES } from './particle-cases';
import { FORM_CASES, READING_CASES } from './reading-cases';
import { mainScript, scriptOfGlyph, type GlyphScript } from './scripts';
import { LONGEST_WORD, segment } from './segment';
import { toTokens } from './tokens';
import { simplifiedOf, type Piece, type Word, type WordLookup } from './word';

/** Other text at the even places, and runs of Chinese characters at the odd ones. */
const runsOf = (text: string) => inStandardForms(text).split(/(\p{Script=Han}+)/u);
/** A number or a Latin word stays whole, apart from the punctuation around it. */
const OTHER_RUN = /[\p{L}\p{N}]+(?:[.,:'’-][\p{L}\p{N}]+)*%?|[^\p{L}\p{N}]+/gu;

const CASES = new Map(Object.entries({ ...PARTICLE_CASES, ...READING_CASES, ...FORM_CASES }));

/** Settles, from left to right, the pieces that can be more than one word. */
function chooseWords(pieces: readonly Piece[]): void {
  pieces.forEach((piece, at) => {
    if (piece.candidates.length < 2) return;
    const [choice] = CASES.get(simplifiedOf(piece))?.find(([, holds]) => holds({ pieces, at })) ?? [];
    piece.word = surnameAt(pieces, at) ?? ((choice && pick(piece, choice)) || piece.word);
  });
}

/**
 * Makes a function that cuts text in either or mixed script into words, each with its reading in that place, both
 * its spellings and its dictionary entry.
 */
export function annotatorOver(lookUp: WordLookup): (text: string) => Token[] {
  const glyphScripts = new Map<string, GlyphScript>();
  function scriptOf(glyph: string): GlyphScript {
    const script = glyphScripts.get(glyph) ?? scriptOfGlyph(glyph, lookUp);
    glyphScripts.set(glyph, script);
    return script;
  }

  return (text) => {
    const runs = runsOf(text);
    const script = mainScript([...runs.filter((_, at) => at % 2 === 1).join('')].map(scriptOf));
    const pieces = runs.flatMap((run, at): Piece[] => {
      if (at % 2 === 0) return (run.match(OTHER_RUN) ?? []).map((written) => ({ written, candidates: [], word: null }));
      const written = [...run];
      const simplified = written.map((glyph) => scriptOf(glyph).simplified);
      return segment({ written, simplified, lead: runs[at - 1].slice(-2) }, script, lookUp);
    });
    chooseWords(pieces);
    return toTokens(pieces);
  };
}

/** Words by their spelling in each script, the commonest first. */
export function indexWords(words: Iterable<Word>): Map<string, Word[]> {
  const index = new Map<string, Word[]>();
  for (const word of [...words].sort((a, b) => b.frequency - a.frequency || (a.id < b.id ? -1 : 1))) {
    // Entries with letters or punctuation in them (T恤) have no syllable for each character, and no run matches them.
    if (word.pinyin.split(' ').length !== [...word.simplified].length) continue;
    for (const spelling of new Set([word.simplified, word.traditional])) {
      const known = index.get(spelling);
      if (known) known.push(word);
      else index.set(spelling, [word]);
    }
  }
  return index;
}

/** The entries whose simplified or traditional spelling is among these. */
type FetchWords = (spellings: string[]) => Promise<readonly Word[]>;

function spellingsIn(glyphs: readonly string[]): string[] {
  return glyphs.flatMap((_, start) => {
    const longest = glyphs.slice(start, start + LONGEST_WORD);
    return longest.map((__, last) => longest.slice(0, last + 1).join(''));
  });
}

/**
 * Annotates one text over a dictionary that answers in batches. One batch does, and a second only when the text has
 * traditional glyphs, whose words may be listed under another variant.
 */
export async function annotateWith(text: string, fetchWords: FetchWords): Promise<Token[]> {
  const runs = runsOf(text).flatMap((run, at) => (at % 2 === 1 ? [[...run]] : []));
  const asWritten = new Set(runs.flatMap(spellingsIn));
  const words = await fetchWords([...asWritten]);
  let index = indexWords(words);
  const lookUp: WordLookup = (spelling) => index.get(spelling) ?? [];

  const simplifiedRuns = runs.map((run) => run.map((glyph) => scriptOfGlyph(glyph, lookUp).simplified));
  const respelled = new Set(simplifiedRuns.flatMap(spellingsIn).filter((spelling) => !asWritten.has(spelling)));
  if (respelled.size > 0) {
    const more = await fetchWords([...respelled]);
    index = indexWords(new Map([...words, ...more].map((word) => [word.id, word])).values());
  }
  return annotatorOver(lookUp)(text);
}
