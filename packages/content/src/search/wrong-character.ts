import { entriesByRank, entriesKeyedAs, ranksMatching, type Dictionary, type Entry } from '../dictionary';
import { toneless } from '../pinyin';
import { hanGlyphs } from '../text';
import { isEveryday, type Found } from './found';

const LENGTH = { least: 2, most: 7 };
const CANDIDATES_PER_PLACE = 40;
const SUGGESTIONS = 5;

export interface WrongCharacter {
  found: Found;
  /** The best suggestion explains the text better than a split into words does. */
  isLikely: boolean;
}

/** Words that differ from the text in one character: 已经 for 己经, and 再见 for 在见. */
export async function byWrongCharacter(dictionary: Dictionary, text: string): Promise<WrongCharacter | null> {
  const glyphs = hanGlyphs(text);
  if (glyphs.length < LENGTH.least || glyphs.length > LENGTH.most) return null;
  const patterns = glyphs.map((_, wrong) => ({
    glob: glyphs.map((glyph, at) => (at === wrong ? '?' : glyph)).join(''),
  }));
  const ranksByPlace = await Promise.all(patterns.map((one) => ranksMatching(dictionary, one, CANDIDATES_PER_PLACE)));
  if (!ranksByPlace.flat().length) return null;

  const [entries, typed] = await Promise.all([
    entriesByRank(dictionary, ranksByPlace.flat()),
    entriesKeyedAs(dictionary, glyphs),
  ]);
  const soundsAlike = (word: Entry | undefined, at: number) =>
    typed.some(
      ({ entry }) =>
        [entry.simplified, entry.traditional].includes(glyphs[at]) &&
        toneless(entry.pinyin) === toneless(word?.pinyin ?? '').split(' ')[at],
    );
  const suggestions = ranksByPlace
    .flatMap((ranks, at) => ranks.map((rank) => ({ rank, isSlip: soundsAlike(entries.get(rank), at) })))
    .sort((a, b) => Number(b.isSlip) - Number(a.isSlip) || a.rank - b.rank)
    .slice(0, SUGGESTIONS);
  const [best] = suggestions;
  return {
    found: { kind: 'wrong-character', ranks: suggestions.map(({ rank }) => rank), exactCount: 0 },
    isLikely: best.isSlip && (isEveryday(best.rank) || glyphs.length > LENGTH.least),
  };
}
