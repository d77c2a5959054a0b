import { wordsWith, type Entry } from '../dictionary';
import { openDictionary } from '../dictionary/open-dictionary';
import { entriesKeyedAs } from '../dictionary/spellings';
import type { ContentPack } from '../pack';
import { toneless } from '../pinyin';
import type { Script } from '../text';

const WORDS_CONSIDERED = 24;
const WORDS_OFFERED = 4;
const LONGEST_WORD = 4;
// Beside 她们, a learner should never be offered 她经济.
const LEAST_SHARE_OF_COMMONEST = 0.02;
// 喝 is better shown in an everyday word from outside the syllabus than in its idiom of HSK 7.
const MOST_LEVELS_AHEAD = 3;

interface Usage {
  glyph: string;
  pinyin: string;
  /** Null for an untaught character. */
  level: number | null;
}

/** The commonest short words in which `glyph` has this reading: HSK words near its level if any, and names last. */
export async function wordsUsing(pack: ContentPack, { glyph, pinyin, level }: Usage, script: Script): Promise<Entry[]> {
  const readings = [pinyin, `${toneless(pinyin)}5`];
  const fitting = (await wordsWith(pack, glyph, WORDS_CONSIDERED)).filter((entry) => {
    const glyphs = [...entry[script]];
    const syllable = entry.pinyin.toLowerCase().split(' ')[glyphs.indexOf(glyph)];
    return glyphs.length <= LONGEST_WORD && glyphs.some((other) => other !== glyph) && readings.includes(syllable);
  });
  const highestLevel = (level ?? Infinity) + MOST_LEVELS_AHEAD;
  const inSyllabus = fitting.filter(({ hskLevel }) => hskLevel !== null && hskLevel <= highestLevel);
  const common = fitting.filter(({ frequency }) => frequency >= LEAST_SHARE_OF_COMMONEST * fitting[0].frequency);
  const isName = (entry: Entry) => Number(entry.pinyin !== entry.pinyin.toLowerCase());
  return (inSyllabus.length > 0 ? inSyllabus : common).sort((a, b) => isName(a) - isName(b)).slice(0, WORDS_OFFERED);
}

/** The first word whose blank no rival fills too: ＿们 suits 他, 她 and 它 alike, and ＿人 only 他. */
export async function tellingWord(
  pack: ContentPack,
  words: readonly Entry[],
  characterId: string,
  rivals: readonly string[],
): Promise<Entry | undefined> {
  const withRivals = (word: Entry) => rivals.map((rival) => word.simplified.replaceAll(characterId, rival));
  const found = await entriesKeyedAs(await openDictionary(pack), words.flatMap(withRivals));
  const existing = new Set(found.map(({ entry }) => entry.simplified));
  return words.find((word) => !withRivals(word).some((other) => existing.has(other)));
}
