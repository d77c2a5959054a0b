import { entriesByRank, ranksMatching, type Dictionary, type Entry, type SpellingPattern } from '../dictionary';
import type { Found } from './found';
import type { PatternPiece } from './query';
import { readingKey, type TypedPinyin } from './reading-key';

/** How well a word fits a pattern, the best first. */
const FIT = { exact: 0, otherTones: 1, unfinished: 2, none: 3 };
/** The index can't check where the pinyin falls in a word, so this many of its candidates are checked here. */
const CANDIDATES = 150;

const withPlainU = (letters: string) => letters.replaceAll('v', 'u');

/** With no wildcard to close it, a pattern that ends in pinyin may still be being typed. */
const isOpenEnded = (pieces: readonly PatternPiece[]) =>
  pieces.at(-1)?.kind === 'pinyin' && pieces.every(({ kind }) => kind === 'glyphs' || kind === 'pinyin');

function spellingPattern(pieces: readonly PatternPiece[]): SpellingPattern {
  const globs = pieces.map((piece) => {
    if (piece.kind === 'pinyin') return { spelling: '?*', letters: withPlainU(piece.pinyin.letters) };
    if (piece.kind === 'any-run') return { spelling: '*', letters: '*' };
    return { spelling: piece.kind === 'glyphs' ? piece.text : '?', letters: '?*' };
  });
  const glob = globs.map(({ spelling }) => spelling).join('');
  if (!pieces.some(({ kind }) => kind === 'pinyin')) return { glob };
  return { glob, lettersGlob: globs.map(({ letters }) => letters).join('') + (isOpenEnded(pieces) ? '*' : '') };
}

function pinyinFit(typed: TypedPinyin, syllables: readonly string[], mayBeUnfinished: boolean): number {
  const key = readingKey(syllables.join(' '));
  const spellings = [key.letters, withPlainU(key.letters)];
  if (!spellings.some((letters) => letters.startsWith(typed.letters))) return FIT.none;
  if (key.letters.length > typed.letters.length) return mayBeUnfinished ? FIT.unfinished : FIT.none;
  return new RegExp(`^${typed.shapeGlobs.join('').replaceAll('?', '.')}`).test(key.shape) ? FIT.exact : FIT.otherTones;
}

/** Lays the pieces over the word's characters and syllables, in the way that fits best. */
function fitOf(entry: Entry, pieces: readonly PatternPiece[], { simplifiedGlyphs }: Dictionary): number {
  const simplify = (text: string) => [...text].map((glyph) => simplifiedGlyphs.get(glyph) ?? glyph).join('');
  const glyphs = [...entry.simplified];
  const syllables = entry.pinyin.split(' ');
  if (glyphs.length !== syllables.length) return FIT.none;

  function pieceFit(piece: PatternPiece, start: number, end: number): number {
    if (piece.kind === 'pinyin') {
      return pinyinFit(piece.pinyin, syllables.slice(start, end), piece === pieces.at(-1) && isOpenEnded(pieces));
    }
    const text = glyphs.slice(start, end).join('');
    const fits = piece.kind === 'glyphs' ? simplify(text) === simplify(piece.text) : end - start === 1;
    return piece.kind === 'any-run' || fits ? FIT.exact : FIT.none;
  }
  // For each number of characters, the best fit of the pieces so far over just those.
  const bestOver = pieces.reduce(
    (before, piece) =>
      before.map((_, end) =>
        Math.min(
          ...before
            .slice(0, end + 1)
            .map((fit, start) => (fit === FIT.none ? fit : Math.max(fit, pieceFit(piece, start, end)))),
        ),
      ),
    [FIT.exact, ...glyphs.map(() => FIT.none)],
  );
  return bestOver[glyphs.length];
}

/** Words that fit a mix of characters, pinyin and wildcards: 图shu馆, *生, ?hao. */
export async function byPattern(
  dictionary: Dictionary,
  pieces: readonly PatternPiece[],
  limit: number,
): Promise<Found> {
  const pattern = spellingPattern(pieces);
  if (!pattern.lettersGlob) {
    const ranks = await ranksMatching(dictionary, pattern, limit);
    return { kind: 'pattern', ranks, exactCount: ranks.length };
  }
  const candidates = await entriesByRank(dictionary, await ranksMatching(dictionary, pattern, CANDIDATES));
  const fitting = [...candidates]
    .map(([rank, entry]) => ({ rank, fit: fitOf(entry, pieces, dictionary) }))
    .filter(({ fit }) => fit !== FIT.none)
    .sort((a, b) => a.fit - b.fit || a.rank - b.rank);
  const exactCount = fitting.filter(({ fit }) => fit !== FIT.unfinished).length;
  return { kind: 'pattern', ranks: fitting.map(({ rank }) => rank), exactCount };
}
