import { inRunningForms, type Spelling } from '../text';

/** What the annotator needs of a dictionary entry. */
export interface Word extends Spelling {
  id: string;
  pinyin: string;
  frequency: number;
  wordClasses: string;
}

/** The words spelled so in either script, the commonest first. */
export type WordLookup = (spelling: string) => readonly Word[];

export const isProperNoun = (word: Word): boolean => /^[A-Z][a-zü]*\d/.test(word.pinyin);

/** Works out something about a word, or a list of them, only once. */
export function remembered<Key extends object, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const known = new WeakMap<Key, Value>();
  return (key) => {
    const old = known.get(key);
    if (old !== undefined) return old;
    const value = compute(key);
    known.set(key, value);
    return value;
  };
}

export const readingOf = (word: Word): string => word.pinyin.toLowerCase();
export const formOf = remembered((word: Word): string => inRunningForms(word.traditional));

/** One item for each character, where a Latin letter stands for itself: `T xu4`. Null if they don't pair up. */
export function pinyinByCharacter({ simplified, pinyin }: Word): string | null {
  const [characters, items] = [[...simplified], pinyin.split(' ')];
  if (items.length === characters.length) return pinyin;
  const syllables = items.filter((item) => /[a-zü]\d$/i.test(item));
  const paired = characters.map((character) => (/[a-z]/i.test(character) ? character : syllables.shift()));
  return syllables.length === 0 && paired.every(Boolean) ? paired.join(' ') : null;
}

/** With no count to go by, 谷歌 is likelier than 穀歌. */
const plainness = (word: Word) => Number(word.simplified === word.traditional);

const NO_WORDS: readonly Word[] = [];

/** Letters are found in either case. */
export function lookupOver(words: Iterable<Word>): WordLookup {
  const index = new Map<string, Word[]>();
  function list(spelling: string, word: Word): void {
    const known = index.get(spelling);
    if (known) known.push(word);
    else index.set(spelling, [word]);
  }
  for (const word of [...words].sort(
    (a, b) => b.frequency - a.frequency || plainness(b) - plainness(a) || (a.id < b.id ? -1 : 1),
  )) {
    if (!pinyinByCharacter(word)) continue;
    const [simplified, traditional] = [word.simplified.toLowerCase(), word.traditional.toLowerCase()];
    list(simplified, word);
    if (traditional !== simplified) list(traditional, word);
  }
  return (spelling) => index.get(spelling) ?? index.get(spelling.toLowerCase()) ?? NO_WORDS;
}
