import { entriesKeyedAs, openDictionary, wordsWith, type Entry } from '../dictionary';
import type { ContentPack } from '../pack';
import { toneless } from '../pinyin';
import { charactersOf, isIndelicate, isName, labelledSenses } from '../senses';
import { inRunningForms } from '../text';
import type { Rival } from './rivals';
import type { Subject } from './subject';

const WORDS_CONSIDERED = 32;
const WORDS_OFFERED = 4;
const LONGEST_WORD = 4;
// Beside 她们, a learner should never be offered 她经济.
const LEAST_SHARE_OF_COMMONEST = 0.02;
// 喝 is better shown in an everyday word from outside the syllabus than in its idiom of HSK 7.
const MOST_LEVELS_AHEAD = 3;

const isFitToShow = ({ senses }: Entry) => labelledSenses(senses)[0].label === null && !isIndelicate(senses[0]);

/**
 * The commonest short words in which a character has the subject's form and reading: HSK words near its level if any,
 * and names last.
 */
export async function wordsUsing(pack: ContentPack, subject: Subject): Promise<Entry[]> {
  const { simplified, traditional, pinyin, character } = subject;
  if (!character || !pinyin) return [];
  const readings = [pinyin, `${toneless(pinyin)}5`];
  const fitting = (await wordsWith(pack, traditional, 'traditional', WORDS_CONSIDERED)).filter((entry) => {
    const characters = charactersOf(entry);
    const own = characters.find((other) => other.simplified === simplified);
    return (
      characters.length <= LONGEST_WORD &&
      characters.some((other) => other.simplified !== simplified) &&
      readings.includes(own?.pinyin ?? '') &&
      inRunningForms(own?.traditional ?? '') === inRunningForms(traditional) &&
      isFitToShow(entry)
    );
  });
  const highestLevel = (character.level ?? Infinity) + MOST_LEVELS_AHEAD;
  const inSyllabus = fitting.filter(({ hskLevel }) => hskLevel !== null && hskLevel <= highestLevel);
  const common = fitting.filter(({ frequency }) => frequency >= LEAST_SHARE_OF_COMMONEST * fitting[0].frequency);
  return (inSyllabus.length > 0 ? inSyllabus : common)
    .sort((a, b) => Number(isName(a)) - Number(isName(b)))
    .slice(0, WORDS_OFFERED);
}

/**
 * The first word whose blank no rival fills too: ＿们 suits 他, 她 and 它 alike, and ＿人 only 他. Failing that, the
 * first word. `left` are the rivals that it doesn't rule out.
 */
export async function bestCue(
  pack: ContentPack,
  words: readonly Entry[],
  glyph: string,
  rivals: readonly Rival[],
): Promise<{ word?: Entry; left: readonly Rival[] }> {
  if (words.length === 0) return { left: rivals };
  const filled = (word: Entry, rival: Rival) => word.simplified.replaceAll(glyph, rival.simplified);
  const spellings = words.flatMap((word) => rivals.map((rival) => filled(word, rival)));
  const found = await entriesKeyedAs(await openDictionary(pack), spellings);
  const existing = new Set(found.map(({ entry }) => entry.simplified));
  const cues = words.map((word) => ({ word, left: rivals.filter((rival) => existing.has(filled(word, rival))) }));
  return cues.find(({ left }) => left.length === 0) ?? cues[0];
}
