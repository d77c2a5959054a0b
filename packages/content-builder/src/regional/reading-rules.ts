import { join } from 'node:path';
import type { Entry } from '@mandarin/content/dictionary';
import { SYLLABLES, toneless } from '@mandarin/content/pinyin';
import type { ReadingRule } from '@mandarin/content/regional';
import { hanGlyphs, inRunningForms } from '@mandarin/content/text';
import { groupBy } from '../collections';
import { WRITTEN_FOLDER } from '../paths';
import { BadLine, expectFields, readWritten, type Report } from '../written/lines';
import { splitReading, type WordFinder } from './word-finder';

export const READINGS_FILE = join(WRITTEN_FOLDER, 'taiwan', 'readings.txt');

const fits = (reading: string, { simplified }: Entry) =>
  /^[a-zü]+[1-5]( [a-zü]+[1-5])*$/i.test(reading) && reading.split(' ').length === hanGlyphs(simplified).length;

const isSpoken = (reading: string) =>
  reading.split(' ').every((syllable) => syllable === 'r5' || SYLLABLES.has(toneless(syllable)));

const spellingsOf = ({ simplified, traditional }: Entry) => [simplified, traditional, inRunningForms(traditional)];

/** The written lines, and then CC-CEDICT's notes. `entries` has the commonest first. */
export function readReadingRules(entries: readonly Entry[], find: WordFinder, report: Report): ReadingRule[] {
  // A longer word may drop the capital of a name: 白俄罗斯. It stays where it tells the name from a common word.
  const patternOf = ({ simplified, pinyin }: Entry) =>
    find(simplified, 'simplified').some((entry) => entry.pinyin === pinyin.toLowerCase())
      ? pinyin
      : pinyin.toLowerCase();

  function parse(fields: string[]): ReadingRule {
    expectFields(fields, ['word', 'reading', 'another'], 1);
    const [word, taiwan, also] = fields;
    const { spelling, reading } = splitReading(word);
    const spelled = find(spelling, 'simplified').filter(({ pinyin }) => !reading || pinyin === reading);
    // Of 地方 dìfang and dìfāng, the line is for the one that it changes.
    const entry = spelled.find(({ pinyin }) => pinyin.toLowerCase() !== taiwan.toLowerCase()) ?? spelled.at(0);
    if (!entry) throw new BadLine(`the dictionary has no ${word}`);
    const odd = fields.slice(1).find((one) => !fits(one, entry) || !isSpoken(one));
    if (odd) throw new BadLine(`"${odd}" is no reading of ${spelling}`);
    const spellings = [...new Set(spelled.filter(({ pinyin }) => pinyin === entry.pinyin).flatMap(spellingsOf))];
    return { spellings, pinyin: patternOf(entry), taiwan: taiwan.toLowerCase(), also: also?.toLowerCase() };
  }

  const written = readWritten(READINGS_FILE, parse, report);
  const taken = new Set(written.flatMap(({ spellings, pinyin }) => spellings.map((spelling) => spelling + pinyin)));
  const homophones = groupBy(entries, ({ pinyin }) => pinyin);
  const noted = entries.flatMap((entry): ReadingRule[] => {
    if (!entry.taiwanPinyin || !fits(entry.taiwanPinyin, entry) || !fits(entry.pinyin, entry)) return [];
    const pinyin = patternOf(entry);
    // The note on 麴 qū, yeast, says nothing of the commoner 曲 that shares its simplified form.
    const isItsOwn = (spelling: string) =>
      homophones.get(entry.pinyin)?.find((other) => spellingsOf(other).includes(spelling)) === entry;
    const spellings = [...new Set(spellingsOf(entry))].filter((one) => isItsOwn(one) && !taken.has(one + pinyin));
    return spellings.length ? [{ spellings, pinyin, taiwan: entry.taiwanPinyin.toLowerCase() }] : [];
  });
  return [...written, ...noted];
}
