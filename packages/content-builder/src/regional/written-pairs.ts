import { join } from 'node:path';
import type { Entry } from '@mandarin/content/dictionary';
import { hanGlyphs, type Region, type Script } from '@mandarin/content/text';
import type { Annotator } from '../text/annotator';
import { newEntry } from '../entries/draft';
import { WRITTEN_FOLDER } from '../paths';
import { BadLine, expectFields, readWritten, type Report } from '../written/lines';
import type { EnglishName, RegionalPair, SideWord } from './pair';
import { splitReading, type WordFinder } from './word-finder';

export const PAIRS_FOLDER = join(WRITTEN_FOLDER, 'taiwan', 'words');
export const FALSE_FRIENDS_FILE = join(WRITTEN_FOLDER, 'taiwan', 'false-friends.txt');

const SCRIPT_OF: Record<Region, Script> = { mainland: 'simplified', taiwan: 'traditional' };

interface ListedWord extends ReturnType<typeof splitReading> {
  isShared: boolean;
}

function parseWord(item: string): ListedWord {
  const word = splitReading(item.replace(/\*$/, ''));
  if (!/^[\p{L}\d]+$/u.test(word.spelling) || !hanGlyphs(item).length)
    throw new BadLine(`"${item}" is no Chinese word`);
  return { ...word, isShared: item.endsWith('*') };
}

function parseEnglish(item: string): EnglishName {
  if (!/^~?[a-z\d][a-z\d '-]*$/i.test(item)) throw new BadLine(`"${item}" is not English`);
  return { text: item.replace('~', ''), isSecondary: item.startsWith('~') };
}

/** Reads `computer mouse, ~mouse | 鼠标 | 滑鼠`. */
export function parsePairLine(fields: readonly string[]) {
  expectFields(fields, ['English', 'mainland words', 'Taiwan words']);
  const [english, mainland, taiwan] = fields.map((field) => field.split(/,\s*/));
  return { english: english.map(parseEnglish), mainland: mainland.map(parseWord), taiwan: taiwan.map(parseWord) };
}

const mentions = ({ senses }: Entry, texts: readonly string[]) =>
  texts.some((text) => senses.join().toLowerCase().includes(text.toLowerCase()));

/** The written pairs, and an entry for each of their words that the lexicon lacks. */
export function readWrittenPairs(find: WordFinder, annotate: Annotator, report: Report) {
  const added = new Map<string, Entry>();

  /** A written reading settles the other script's form too: 乾 gān is 干. */
  function spelledOut({ spelling, reading }: ListedWord, script: Script) {
    const syllables = reading?.toLowerCase().split(' ');
    const pieces = syllables
      ? [...spelling].map(
          (glyph, at) => find(glyph, script).find(({ pinyin }) => pinyin === syllables[at]) ?? annotate(glyph)[0],
        )
      : annotate(spelling);
    return {
      simplified: pieces.map(({ simplified }) => simplified).join(''),
      traditional: pieces.map(({ traditional }) => traditional).join(''),
      [script]: spelling,
      pinyin: reading ?? pieces.map(({ simplified, pinyin }) => pinyin ?? [...simplified].join(' ')).join(' '),
    };
  }

  function entryOf(word: ListedWord, region: Region, names: readonly string[]): Entry {
    const { spelling, reading, isShared } = word;
    const bestOf = (spelled: readonly Entry[]) => {
      const read = spelled.filter(({ pinyin }) => !reading || pinyin === reading);
      return read.find((entry) => mentions(entry, names)) ?? read.at(0);
    };
    const fresh = newEntry(spelledOut(word, SCRIPT_OF[region]), 'cedict');
    const known = bestOf(find(spelling, SCRIPT_OF[region])) ?? bestOf(find(fresh.simplified, 'simplified'));
    if (known) return known;

    const entry = added.get(fresh.id) ?? fresh;
    entry.senses.push((region === 'taiwan' && !isShared ? '(Tw) ' : '') + names.join('; '));
    added.set(entry.id, entry);
    return entry;
  }

  function resolve(fields: string[]): RegionalPair {
    const { english, ...listed } = parsePairLine(fields);
    const names = english.filter(({ isSecondary }, at) => at === 0 || !isSecondary).map(({ text }) => text);
    const wordsOf = (region: Region) =>
      listed[region].map((word): SideWord => ({ entry: entryOf(word, region, names), isShared: word.isShared }));
    const [mainland, taiwan] = [wordsOf('mainland'), wordsOf('taiwan')];
    const same = mainland.find(({ entry }) => taiwan.some((word) => word.entry === entry));
    if (same) throw new BadLine(`${same.entry.simplified} is on both sides`);
    return { english, mainland, taiwan };
  }

  const pairs = readWritten(PAIRS_FOLDER, resolve, report);
  return { pairs, addedEntries: [...added.values()] };
}

export interface FalseFriend {
  entry: Entry;
  meanings: Record<Region, string>;
}

export function readFalseFriends(find: WordFinder, report: Report): FalseFriend[] {
  function resolve(fields: string[]): FalseFriend {
    expectFields(fields, ['word', 'mainland meaning', 'Taiwan meaning']);
    const [word, mainland, taiwan] = fields;
    const { spelling, reading } = splitReading(word);
    const entry = find(spelling, 'simplified').find(({ pinyin }) => !reading || pinyin === reading);
    if (!entry) throw new BadLine(`the dictionary has no ${word}`);
    return { entry, meanings: { mainland, taiwan } };
  }
  return readWritten(FALSE_FRIENDS_FILE, resolve, report);
}
