import Papa from 'papaparse';
import { readSubject } from '../flashcards';
import type { ContentPack } from '../pack';
import { markedPinyin } from '../pinyin';
import type { Script, Spelling } from '../text';
import { mapInBatches, pacing } from './pace';
import { PINYIN_THEN_MEANING } from './row-pinyin';

export const LIST_FORMATS = ['anki', 'pleco'] as const;
export type ListFormat = (typeof LIST_FORMATS)[number];

interface Gloss {
  pinyin: string | null;
  meaning: string | null;
}

export interface ListToWrite {
  name: string;
  /** `own` is what the learner wrote, which comes before the dictionary. */
  subjects: readonly { subjectId: string; own?: Gloss }[];
  /** Stands first on an Anki card. */
  script: Script;
}

type Word = Spelling & Gloss;

/** A spreadsheet would run a cell that begins so, or do so once it had taken off the quotation mark. */
const asCell = (text: string) =>
  text
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^[-=+@"]/, "'$&");

/** Two fields, as Anki's Basic note type has. */
function ankiLines(words: readonly Word[], { name, script }: ListToWrite): string[] {
  const rows = words.map((word) => {
    const other = word[script === 'simplified' ? 'traditional' : 'simplified'];
    const front = other === word[script] ? other : `${word[script]} (${other})`;
    const back = [word.pinyin && markedPinyin(word.pinyin), word.meaning].filter(Boolean).join(PINYIN_THEN_MEANING);
    return [front, back].map(asCell);
  });
  const header = ['#separator:tab', '#html:false', `#deck:${name}`, '#columns:Front\tBack'];
  return [...header, Papa.unparse(rows, { delimiter: '\t', newline: '\n' })];
}

/** Pleco's text has no quoting. */
const plecoLines = (words: readonly Word[], { name }: ListToWrite): string[] => [
  `//${name}`,
  ...words.map(({ simplified, traditional, pinyin, meaning }) => {
    const headword = simplified === traditional ? simplified : `${simplified}[${traditional}]`;
    return [headword, pinyin?.replace(/(?<=\d) /g, '') ?? '', meaning ?? ''].map(asCell).join('\t');
  }),
];

/** A pack as text that Anki or Pleco imports, and that `readWordList` reads back. */
export async function writeWordList(pack: ContentPack, list: ListToWrite, format: ListFormat): Promise<string> {
  const wordOf = async ({ subjectId, own }: ListToWrite['subjects'][number]): Promise<Word> => {
    const known = await readSubject(pack, subjectId);
    return { ...known, pinyin: own?.pinyin ?? known.pinyin, meaning: own?.meaning ?? known.meaning };
  };
  const words = await mapInBatches(list.subjects, pacing(), async (batch) => {
    const read: Word[] = [];
    // One at a time: every query that overlaps another keeps a prepared statement of its own.
    for (const subject of batch) read.push(await wordOf(subject));
    return read;
  });
  return `${{ anki: ankiLines, pleco: plecoLines }[format](words, list).join('\n')}\n`;
}
