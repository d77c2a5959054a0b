import type { Entry } from '../dictionary/entry';
import { toneless } from '../pinyin';
import { inRunningForms, isHan, type Spelling, type Token } from '../text';
import { parseGloss, type Glosses, type Sense } from './glosses';
import { wordingsOf } from './phrases';
import { everydaySenses } from './wording';

/** Later senses are seldom the one in a text, and often match its translation by chance. */
const MOST_SENSES = 8;

export interface Reading extends Spelling {
  /** Numbered pinyin. */
  pinyin: string | null;
}

/** What a text needs to keep of an entry. */
export interface EntrySenses {
  entryId: string;
  wordClasses: string;
  /** Everyday, and worded. */
  senses: string[];
}

/** The senses among which a word's place chooses. */
export interface WordSenses {
  wordClasses: string;
  usual: Sense[];
  /** Those of a character inside a longer word, where 就 is seldom "then". */
  inWords: Sense[];
  /** The dictionary's, where a headline stands for them. They show only when a translation or a number asks for them. */
  reserve: Sense[];
}

/** The senses of a text's words and of their characters, by `meaningKey`. */
export type Meanings = ReadonlyMap<string, WordSenses>;

/** The traditional form and the reading together tell senses apart: 發 fā from 髮 fà, and 行 háng from 行 xíng. */
export const meaningKey = ({ traditional, pinyin }: Reading): string => `${traditional} ${pinyin}`;

/** Each code point of a token, in both scripts and with its syllable. */
export function charactersOf(token: Reading): Reading[] {
  const traditional = [...token.traditional];
  // A capital marks the word as a name. It says nothing of one character in it, unless that is the whole name.
  const syllables = (traditional.length > 1 ? token.pinyin?.toLowerCase() : token.pinyin)?.split(' ');
  return [...token.simplified].map((simplified, offset) => ({
    simplified,
    traditional: traditional[offset] ?? simplified,
    pinyin: syllables?.[offset] ?? null,
  }));
}

/** Every key that the meanings of these tokens may need. */
export const meaningKeys = (tokens: readonly Token[]): string[] => [
  ...new Set(tokens.flatMap((token) => (token.pinyin ? [token, ...charactersOf(token)].map(meaningKey) : []))),
];

/** The entry of a character as it is written and read in a word, among those of its simplified glyph. */
export function characterEntry({ traditional, pinyin }: Reading, entries: readonly Entry[]): Entry | undefined {
  const syllable = pinyin ?? '';
  const tests = [
    (entry: Entry) => entry.pinyin === syllable,
    (entry: Entry) => entry.pinyin.toLowerCase() === syllable.toLowerCase(),
    // A character keeps its meaning where it loses its tone: 友 in 朋友.
    (entry: Entry) => toneless(entry.pinyin) === toneless(syllable),
  ];
  const ownForm = entries.filter((entry) => inRunningForms(entry.traditional) === inRunningForms(traditional));
  const fitting = [ownForm, entries].flatMap((among) => tests.flatMap((test) => among.find(test) ?? []));
  return fitting.at(0) ?? ownForm.at(0) ?? entries.at(0);
}

export interface EntryFinder {
  byId(id: string): Entry | undefined;
  /** The commonest first. */
  bySimplified(spelling: string): readonly Entry[];
}

/** A word outside the syllabus is as often the name that is written and read like it: 旧约 is the Old Testament. */
function namesakeSenses({ id, simplified, hskLevel }: Entry, entries: EntryFinder): string[] {
  if (hskLevel !== null || isHan(simplified)) return [];
  const namesake = entries.bySimplified(simplified).find((other) => other.id !== id && other.id.toLowerCase() === id);
  return everydaySenses(namesake?.senses ?? []).slice(0, 1);
}

/** The entries of some tokens' words and characters, by `meaningKey`. */
export function entrySensesOf(tokens: readonly Token[], entries: EntryFinder): Map<string, EntrySenses> {
  const found = new Map<string, EntrySenses>();
  function add(reading: Reading, find: () => Entry | undefined): void {
    const entry = found.has(meaningKey(reading)) ? undefined : find();
    if (!entry) return;
    const [first, ...others] = everydaySenses(entry.senses);
    const senses = [first, ...namesakeSenses(entry, entries), ...others].slice(0, MOST_SENSES);
    found.set(meaningKey(reading), { entryId: entry.id, wordClasses: entry.wordClasses, senses });
  }
  const words = tokens.filter(({ pinyin }) => pinyin);
  for (const word of words) add(word, () => entries.byId(word.entryId ?? ''));
  for (const character of words.flatMap(charactersOf)) {
    add(character, () => characterEntry(character, entries.bySimplified(character.simplified)));
  }
  return found;
}

const uncued = (senses: readonly string[]): Sense[] => senses.map((text) => ({ text, cues: [] }));

/** An entry's senses, under those that were written for it. */
export function wordSensesOf({ entryId, wordClasses, senses }: EntrySenses, glosses: Glosses): WordSenses {
  const [gloss, headline] = [glosses.ofWords.get(entryId), glosses.ofCharacters.get(entryId)];
  const inWords = headline ? uncued(wordingsOf(headline)) : null;
  const usual = gloss ? parseGloss(gloss) : (inWords ?? uncued(senses));
  return { wordClasses, usual, inWords: inWords ?? usual, reserve: headline && !gloss ? uncued(senses) : [] };
}

export const meaningsFrom = (entries: Iterable<readonly [string, EntrySenses]>, glosses: Glosses): Meanings =>
  new Map(Array.from(entries, ([key, entry]) => [key, wordSensesOf(entry, glosses)]));
