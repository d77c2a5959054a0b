// The labelled sentences that were written for the app. docs/annotation.md explains their marks.
import { join } from 'node:path';
import type { Span, WordLookup } from '@mandarin/content/annotate';
import { isHan, type NameKind } from '@mandarin/content/text';
import { CorpusError } from '../../corpora/corpus-error';
import { readLines } from '../../corpora/files';
import { WRITTEN_FOLDER } from '../../paths';
import { filesUnder } from '../../pipeline/fingerprint';
import { formLabel, readingLabel } from '../labels';
import { isName, isSame, overlaps, type Label, type Lesson, type Range } from '../lesson';

export const LABELLED_FOLDER = join(WRITTEN_FOLDER, 'labelled');

const KINDS: Readonly<Record<string, NameKind>> = { p: 'person', s: 'surname', l: 'place', f: 'foreign' };
const MARK = /(\|)|(\{)|(?::([pslf]))?(\})|\[([^\]]+)\]|([^|{}[\]])/gu;
/** They are few, and were written to show what the corpora don't. */
const WEIGHT = 1.5;

export interface Marked {
  text: string;
  cuts: number[];
  words: (Range & { name?: NameKind })[];
  labels: Label[];
}

export function parseMarked(line: string): Marked {
  const marked: Marked = { text: '', cuts: [], words: [], labels: [] };
  let [from, read]: [number | null, number] = [null, 0];
  for (const [whole, cut, opening, kind, closing, label, plain] of line.matchAll(MARK)) {
    const at = marked.text.length;
    if (plain) marked.text += plain;
    else if (cut) marked.cuts.push(at);
    else if (label) marked.labels.push((isHan(label) ? formLabel : readingLabel)(at - 1, label));
    else if (opening && from === null) from = at;
    else if (closing && from !== null) {
      marked.words.push({ from, to: at, name: KINDS[kind] });
      from = null;
    } else break;
    read += whole.length;
  }
  if (read < line.length || from !== null) throw new SyntaxError(`A bracket has no partner in ${line}`);
  return marked;
}

export function lessonOf({ text, cuts, words, labels }: Marked, lookUp: WordLookup): Lesson {
  function suitsLabels({ from, to }: Range): boolean {
    const own = labels.filter(({ at }) => at >= from && at < to);
    const entries = own.length > 0 ? lookUp(text.slice(from, to)) : [];
    return entries.length === 0 || entries.some((entry) => own.every(({ at, fits }) => fits(entry, at - from)));
  }
  function allows(range: Range, span: Span): boolean {
    if (cuts.some((cut) => range.from < cut && cut < range.to)) return false;
    const word = words.find((one) => overlaps(one, range));
    if (word && !isSame(word, range)) return false;
    if (span.shape) return span.shape.kind === word?.name;
    return (!word?.name || (isName(span) && word.name !== 'surname')) && suitsLabels(range);
  }
  return { text, allows, labels, isPlain: true, weight: WEIGHT };
}

/** A line holds sentences with spaces between them. A heading such as `还[huan2]:` marks its text in those after it. */
export function parseLine(line: string): Marked[] {
  let heading = '';
  return line.split(/ +/).flatMap((item) => {
    if (item.endsWith(':')) heading = item.slice(0, -1);
    if (item.endsWith(':') || !item) return [];
    if (!heading) return parseMarked(item);
    const { text } = parseMarked(heading);
    const marked = item.replace(new RegExp(`${text}(?!\\[)`, 'g'), heading);
    if (!item.includes(text)) throw new SyntaxError(`${item} lacks the ${text} of its heading`);
    return parseMarked(marked);
  });
}

export const readMarked = (): Marked[] =>
  filesUnder(LABELLED_FOLDER).flatMap((file) =>
    readLines(file).flatMap((line, index) => {
      try {
        return line.startsWith('#') ? [] : parseLine(line);
      } catch (error) {
        throw new CorpusError(file, index + 1, String(error));
      }
    }),
  );
