import type { Entry } from '../dictionary/entry';
import type { NameKind, Token } from '../text';
import { charactersOf, meaningKey, wordSensesOf, type Meanings, type Reading, type WordSenses } from './glossary';
import { isSurname } from './labels';
import { holdsAt, isName, neighbourOf, SLOTS, type Place } from './neighbours';
import { numberMeaning } from './number-meaning';
import { phrasesOf, stemsOf, wordingsOf } from './phrases';
import { A_VULGAR_WORD, everydaySenses, lineOf } from './wording';

export interface GlossedToken extends Token {
  /** What it means there, before what else it may mean. Null for punctuation, figures and foreign words. */
  meaning: string | null;
}

/** How much each kind of evidence says for a sense. Without any, the dictionary's order stands. */
const WEIGHTS = { cue: 8, measureWord: 5, translation: 3, slot: 2 };
/** Any translation has some of these, whatever the word means. */
const SAYS_LITTLE = new Set(
  stemsOf(
    'in on at by for from with as and or but not no so it is are was do have has get go make take one this that there ' +
      'then up out also very will can all some someone something what when',
  ),
);

export const A_NAME = 'a name';
const NAMES: Record<NameKind, string> = {
  person: A_NAME,
  foreign: A_NAME,
  surname: 'a surname',
  place: 'a name (of a place)',
};

const isVerb = (sense: string) => /^(?:\([^)]*\) )*to [a-z(]/.test(sense);
const isMeasureWord = (sense: string) => /^(?:\([^)]*\) )*(?:general )?measure word/.test(sense);

/** Whether some English holds all the telling words of one of a sense's phrases. */
const isSaidIn = (english: ReadonlySet<string>, sense: string) =>
  english.size > 0 &&
  phrasesOf(sense).some((phrase) => {
    const telling = stemsOf(phrase).filter((stem) => !SAYS_LITTLE.has(stem));
    return telling.length > 0 && telling.every((stem) => english.has(stem));
  });

function weightOfSlot(sense: string, wordClasses: string, place: Place): number {
  if (isMeasureWord(sense)) return holdsAt(place, SLOTS.measureWord) ? WEIGHTS.measureWord : -WEIGHTS.slot / 2;
  if (!isVerb(sense)) return 0;
  if (wordClasses.includes('a') && holdsAt(place, SLOTS.adjective)) return -WEIGHTS.slot;
  if (wordClasses.includes('n') && holdsAt(place, SLOTS.noun)) return -WEIGHTS.slot;
  // An adjective, an adverb or a preposition stands in most of a verb's places too.
  return /^[nq]/.test(wordClasses) && wordClasses.includes('v') && holdsAt(place, SLOTS.verb) ? WEIGHTS.slot : 0;
}

/** A word's senses on one line, the likeliest first. */
function lineFor({ usual, reserve, wordClasses }: WordSenses, english: ReadonlySet<string>, place?: Place): string {
  const isTranslated = usual.some(({ text }) => isSaidIn(english, text));
  const asked = isTranslated ? [] : reserve.filter((text) => isSaidIn(english, text)).slice(0, 1);
  const weighed = [...usual, ...asked.map((text) => ({ text, cues: [] }))].map(({ text, cues }) => ({
    text,
    weight:
      (isSaidIn(english, text) ? WEIGHTS.translation : 0) +
      (place ? weightOfSlot(text, wordClasses, place) + (holdsAt(place, cues) ? WEIGHTS.cue : 0) : 0),
  }));
  return lineOf(weighed.sort((a, b) => b.weight - a.weight).map(({ text }) => text));
}

const NO_ENGLISH: ReadonlySet<string> = new Set();

/** What an entry means where nothing is known of its place. */
export const usualMeaning = ({ id, wordClasses, senses }: Entry, glosses: ReadonlyMap<string, string>): string =>
  lineFor(wordSensesOf({ entryId: id, wordClasses, senses: everydaySenses(senses) }, glosses), NO_ENGLISH);

/** What a character means in a word that means `wordMeaning`: the 面 of 面粉 is flour before it is noodles. */
export function meaningInWord(character: Reading, wordMeaning: string | null, meanings: Meanings): string | null {
  const senses = meanings.get(meaningKey(character));
  return senses
    ? lineFor(
        senses,
        new Set(
          stemsOf(
            wordingsOf(wordMeaning ?? '')
              .slice(0, 2)
              .join(' '),
          ),
        ),
      )
    : null;
}

/** A word that the dictionary lacks, by its characters: "to look (doubled)", or "stone + bridge". */
function meaningOfParts(token: Token, meanings: Meanings): string | null {
  const parts = charactersOf(token).map((character) => wordingsOf(meaningInWord(character, null, meanings) ?? '')[0]);
  if (!parts.every(Boolean)) return null;
  return parts.length === 2 && parts[0] === parts[1] ? `${parts[0]} (doubled)` : [...new Set(parts)].join(' + ');
}

function meaningAt(token: Token, place: Place, meanings: Meanings, english: ReadonlySet<string>): string | null {
  if (!token.pinyin) return null;
  if (token.name) return NAMES[token.name];
  const senses = token.entryId ? meanings.get(meaningKey(token)) : undefined;
  if (!senses) return isName(token) ? A_NAME : (numberMeaning(token.simplified) ?? meaningOfParts(token, meanings));
  const line = lineFor(senses, english, place);
  if (!isName(token)) return line;
  return isSurname(line) ? NAMES.surname : line === A_VULGAR_WORD ? A_NAME : line;
}

/** Gives each token of a text the meaning that it has there, going by its neighbours and by a translation, if any. */
export function fitMeanings(tokens: readonly Token[], meanings: Meanings, translation = ''): GlossedToken[] {
  const neighbours = tokens.map((token) => neighbourOf(token, meanings));
  const english = new Set(stemsOf(translation));
  return tokens.map((token, at) => ({ ...token, meaning: meaningAt(token, { neighbours, at }, meanings, english) }));
}
