import { join } from 'node:path';
import { packTokens } from '@mandarin/content/annotate';
import { ENGLISH_CLASSES, type Entry, type SenseRecord, type SenseWord } from '@mandarin/content/dictionary';
import { englishPhrase, type EnglishForms } from '@mandarin/content/search';
import { convertProse } from '../notes/markdown';
import { WRITTEN_FOLDER } from '../paths';
import { BadLine, readWritten, type Report } from '../written/lines';
import type { WordReader } from '../written/words';
import { termWords } from './glosses';

export const SENSES_FOLDER = join(WRITTEN_FOLDER, 'english');

const SENSE = /^([a-z]+)\.? ?([^:]*): (.+)$/;
const COMMA_OUTSIDE_BRACKETS = /,\s*(?![^(]*\))/;
const WORD_AND_NOTE = /^([^()]+?)(?: ?\((.+)\))?$/;

/** Reads `bank | n. for money: 银行 | n. of a river: 河岸, 岸边 (beside the water)`. */
export function parseSenseLine([headwords, ...fields]: readonly string[]) {
  if (!headwords || !fields.length) throw new BadLine('expected "headwords | class label: words"');
  const senses = fields.map((field) => {
    const [, abbreviation, label, list] = SENSE.exec(field) ?? [];
    const wordClass = ENGLISH_CLASSES.find((known) => known === abbreviation);
    if (!wordClass)
      throw new BadLine(`"${field}" must start with one of ${ENGLISH_CLASSES.join(' ')} and have a colon`);
    const words = list.split(COMMA_OUTSIDE_BRACKETS).map((item) => {
      const [, text, note] = WORD_AND_NOTE.exec(item) ?? [];
      if (!text) throw new BadLine(`"${item}" is not a word with a note in round brackets`);
      return { text, note: note as string | undefined };
    });
    return { wordClass, label, words };
  });
  return { headwords: headwords.split(/,\s*/), senses };
}

/** By term of the index, its model-written senses. `ranks` is by entry. */
export function readWrittenSenses(
  ranks: ReadonlyMap<Entry, number>,
  reader: WordReader,
  { usSpellings }: EnglishForms,
  report: Report,
): Map<string, SenseRecord[]> {
  function resolve(fields: string[]) {
    const { headwords, senses } = parseSenseLine(fields);
    // The noodles of 面 are 麵, and the hair of 发 is 髮.
    const hasHeadword = (entry: Entry) => headwords.some((word) => entry.senses.join().includes(word));
    const wordOf = ({ text, note }: { text: string; note?: string }): SenseWord => {
      const entry = reader.entryOf(text.replace(/ (?![^[]*\])/g, ''), hasHeadword);
      const word = (entry && ranks.get(entry)) ?? packTokens(reader.tokensOf(text));
      return note ? [word, convertProse(note, reader.annotate)] : [word];
    };
    const records = senses.map(({ wordClass, label, words }): SenseRecord => [wordClass, label, words.map(wordOf)]);
    return { headwords, records };
  }
  // "a little" is not "little".
  const termOf = (text: string) => [englishPhrase(text).marker ?? [], termWords(text, usSpellings)].flat().join(' ');

  const byTerm = new Map<string, SenseRecord[]>();
  for (const { headwords, records } of readWritten(SENSES_FOLDER, resolve, report)) {
    for (const term of new Set(headwords.map(termOf))) {
      const known = byTerm.get(term) ?? [];
      const said = new Set(known.flatMap(([, , words]) => words.map(([word]) => word)));
      byTerm.set(term, [...known, ...records.filter(([, , [[first]]]) => !said.has(first))]);
    }
  }
  return byTerm;
}
