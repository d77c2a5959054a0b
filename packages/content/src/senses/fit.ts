import type { Entry } from '../dictionary/entry';
import type { NameKind, Token } from '../text';
import { charactersOf, meaningKey, wordSensesOf, type Meanings, type Reading, type WordSenses } from './glossary';
import type { Glosses, Sense } from './glosses';
import { isSurname } from './labels';
import { holdsAt, isName, neighboursOf, SLOTS, withoutClasses, type Neighbour, type WordInContext } from './neighbours';
import { numberMeaning, ordinalMeaning } from './number-meaning';
import { isVerb, phrasesOf, stemsOf, wordingsOf } from './phrases';
import { A_VULGAR_WORD, everydaySenses, lineOf } from './wording';

export interface GlossedToken extends Token {
  /** What it means there, before what else it may mean. Null for punctuation, figures and foreign words. */
  meaning: string | null;
}

/** How much each kind of evidence says for a sense. Without any, the dictionary's order stands. */
const WEIGHTS = { cue: 8, cueOfWords: 4, measureWord: 5, translation: 3, slot: 2 };
/** Any translation has some of these, whatever the word means. */
const SAYS_LITTLE = new Set(
  stemsOf(
    'in on at by for from with as and or but not no so it is are was do have has get go make take one this that there ' +
      'then up out also very will can all some someone something what when than over more only just again still ' +
      'already before after off down away even first time want need must should cannot through last like now early if soon once year',
  ),
);

export const A_NAME = 'a name';
const NAMES: Record<NameKind, string> = {
  person: A_NAME,
  foreign: A_NAME,
  surname: 'a surname',
  place: 'a name (of a place)',
};

const isMeasureWord = (sense: string) => /^(?:\([^)]*\) )*(?:general )?measure word/.test(sense);

/** Whether some English holds all the telling words of one of a sense's phrases. */
const isSaidIn = (english: ReadonlySet<string>, sense: string) =>
  english.size > 0 &&
  phrasesOf(sense).some((phrase) => {
    const telling = stemsOf(phrase).filter((stem) => !SAYS_LITTLE.has(stem));
    return telling.length > 0 && telling.every((stem) => english.has(stem));
  });

function weightOfSlot(sense: string, wordClasses: string, place: WordInContext): number {
  if (isMeasureWord(sense)) return holdsAt(place, SLOTS.measureWord) ? WEIGHTS.measureWord : -WEIGHTS.slot / 2;
  if (!isVerb(sense)) return 0;
  if (wordClasses.includes('a') && holdsAt(place, SLOTS.adjective)) return -WEIGHTS.slot;
  if (wordClasses.includes('n') && holdsAt(place, SLOTS.noun)) return -WEIGHTS.slot;
  // An adjective, an adverb or a preposition stands in most of a verb's places too.
  return /^[nq]/.test(wordClasses) && wordClasses.includes('v') && holdsAt(place, SLOTS.verb) ? WEIGHTS.slot : 0;
}

/** The first sense in reserve that passes a test which none of the usual ones does. */
const calledUp = (usual: readonly Sense[], reserve: readonly Sense[], test: (sense: string) => boolean) =>
  usual.some(({ text }) => test(text)) ? [] : reserve.filter(({ text }) => test(text)).slice(0, 1);

/** Some senses on one line, the weightiest first. */
const lineBy = (senses: readonly Sense[], weightOf: (sense: Sense) => number): string =>
  lineOf(
    senses
      .map((sense) => ({ text: sense.text, weight: weightOf(sense) }))
      .sort((a, b) => b.weight - a.weight)
      .map(({ text }) => text),
  );

/** What is known of the text around a word. */
interface Setting extends WordInContext {
  words: readonly Neighbour[];
  english: ReadonlySet<string>;
}

function lineAt(setting: Setting, { usual, reserve, wordClasses }: WordSenses): string {
  const isSaid = (sense: string) => isSaidIn(setting.english, sense);
  const isCounted = wordClasses.includes('q') && holdsAt(setting, SLOTS.measureWord);
  const senses = [
    ...usual,
    ...calledUp(usual, reserve, isSaid),
    ...(isCounted ? calledUp(usual, reserve, isMeasureWord) : []),
  ];
  return lineBy(
    senses,
    ({ text, cues }) =>
      (holdsAt(setting, cues) ? WEIGHTS.cue : 0) +
      (holdsAt({ neighbours: setting.words, at: setting.at }, cues) ? WEIGHTS.cueOfWords : 0) +
      (isSaid(text) ? WEIGHTS.translation : 0) +
      weightOfSlot(text, wordClasses, setting),
  );
}

/** What an entry means where nothing is known of its place. */
export const usualMeaning = ({ id, wordClasses, senses }: Entry, glosses: Glosses): string =>
  lineBy(wordSensesOf({ entryId: id, wordClasses, senses: everydaySenses(senses) }, glosses).usual, () => 0);

/** What a character means in a word that means `wordMeaning`: the 面 of 面粉 is flour before it is noodles. */
export function meaningInWord(character: Reading, wordMeaning: string | null, meanings: Meanings): string | null {
  const senses = meanings.get(meaningKey(character));
  if (!senses) return null;
  const english = new Set(
    stemsOf(
      wordingsOf(wordMeaning ?? '')
        .slice(0, 2)
        .join(' '),
    ),
  );
  const isSaid = (sense: string) => isSaidIn(english, sense);
  const { inWords, reserve } = senses;
  return lineBy([...inWords, ...calledUp(inWords, reserve, isSaid)], ({ text }) => Number(isSaid(text)));
}

/** A word that the dictionary lacks, by its characters: "to look (doubled)", or "stone + bridge". */
function meaningOfParts(token: Token, meanings: Meanings): string | null {
  const parts = charactersOf(token).map((character) => wordingsOf(meaningInWord(character, null, meanings) ?? '')[0]);
  if (!parts.every(Boolean)) return null;
  return parts.length === 2 && parts[0] === parts[1] ? `${parts[0]} (doubled)` : [...new Set(parts)].join(' + ');
}

function meaningAt(token: Token, setting: Setting, meanings: Meanings): string | null {
  if (!token.pinyin) return null;
  // A surname's entry says no more than that, but a listed place's says which place it is.
  if (token.name && (token.name === 'surname' || !token.entryId)) return NAMES[token.name];
  const ordinal = ordinalMeaning(token.simplified);
  if (ordinal) return ordinal;
  const senses = token.entryId ? meanings.get(meaningKey(token)) : undefined;
  if (!senses) return isName(token) ? A_NAME : (numberMeaning(token.simplified) ?? meaningOfParts(token, meanings));
  const line = lineAt(setting, senses);
  if (!isName(token)) return line;
  return isSurname(line) ? NAMES.surname : line === A_VULGAR_WORD ? A_NAME : line;
}

/** Gives each token of a text the meaning that it has there, going by its neighbours and by a translation, if any. */
export function fitMeanings(tokens: readonly Token[], meanings: Meanings, translation = ''): GlossedToken[] {
  const neighbours = neighboursOf(tokens, meanings);
  const text = { neighbours, words: withoutClasses(neighbours), english: new Set(stemsOf(translation)) };
  return tokens.map((token, at) => ({ ...token, meaning: meaningAt(token, { ...text, at }, meanings) }));
}
