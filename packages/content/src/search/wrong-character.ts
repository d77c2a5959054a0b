import { entriesByRank, entriesKeyedAs, isEveryday, ranksMatching, type Dictionary, type Entry } from '../dictionary';
import { lookAlikeGlyphs } from '../links';
import { toneless } from '../pinyin';
import { hanGlyphs } from '../text';
import type { Found } from './found';

const LENGTH = { least: 2, most: 7 };
const CANDIDATES_PER_PLACE = 40;
const SUGGESTIONS = 5;

/** Many speakers, and their input methods, don't tell zh from z or -ng from -n: 因该 for 应该. */
const blurred = (syllable: string) => toneless(syllable).replace(/(?<=^[zcs])h|(?<=[ie]n)g$/g, '');

/** Words that differ from the text in one character that sounds or looks alike: 已经 for 己经, and 再见 for 在见. */
export async function byWrongCharacter(dictionary: Dictionary, text: string): Promise<Found | null> {
  const glyphs = hanGlyphs(text);
  if (glyphs.length < LENGTH.least || glyphs.length > LENGTH.most) return null;
  const patterns = glyphs.map((_, wrong) => ({
    glob: glyphs.map((glyph, at) => (at === wrong ? '?' : glyph)).join(''),
  }));
  const ranksByPlace = await Promise.all(patterns.map((one) => ranksMatching(dictionary, one, CANDIDATES_PER_PLACE)));
  if (!ranksByPlace.flat().length) return null;

  const [entries, typed, lookAlikes] = await Promise.all([
    entriesByRank(dictionary, ranksByPlace.flat()),
    entriesKeyedAs(dictionary, glyphs),
    Promise.all(glyphs.map((glyph) => lookAlikeGlyphs(dictionary.pack, glyph))),
  ]);
  const soundsAlike = (word: Entry, at: number) =>
    typed.some(
      ({ entry }) =>
        [entry.simplified, entry.traditional].includes(glyphs[at]) &&
        blurred(entry.pinyin) === blurred(word.pinyin.split(' ')[at] ?? ''),
    );
  const looksAlike = (word: Entry, at: number) =>
    [word.simplified, word.traditional].some((spelling) => lookAlikes[at].includes([...spelling][at]));
  const isTyped = (word: Entry, at: number) =>
    [word.simplified, word.traditional].some((text) => [...text][at] === glyphs[at]);
  // Two characters are one away from many rare words by chance.
  const isLikely = (rank: number, at: number) => {
    const word = entries.get(rank);
    return (
      word &&
      !isTyped(word, at) &&
      (isEveryday(rank) || glyphs.length > LENGTH.least) &&
      (soundsAlike(word, at) || looksAlike(word, at))
    );
  };
  const likely = ranksByPlace.flatMap((ranks, at) => ranks.filter((rank) => isLikely(rank, at)));
  if (!likely.length) return null;
  return { kind: 'wrong-character', ranks: likely.sort((a, b) => a - b).slice(0, SUGGESTIONS), exactCount: 0 };
}
