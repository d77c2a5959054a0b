import { join } from 'node:path';
import { textOf } from '@mandarin/content/phrases';
import { hanGlyphs } from '@mandarin/content/text';
import type { Annotator } from '../text/annotator';
import { CorpusError } from '../corpora/corpus-error';
import { filesIn, readLines } from '../corpora/files';
import { WRITTEN_FOLDER } from '../paths';
import { convertProse, example } from './markdown';

export const NOTES_FOLDER = join(WRITTEN_FOLDER, 'notes');

const HEADING = /^## ([\p{Script=Han} ]+) \| (.+)$/u;
const EXAMPLE = /^- (.+) \| (.+)$/;
const BOLD_WORD = /(?<=\*\*)\p{Script=Han}{2,}(?=\*\*)/gu;

interface UsageNote {
  characters: string[];
  /** The longer words that it sets in bold. */
  words: string[];
  title: string;
  markdown: string;
}

/** A character whose form is the point, and so is the same in both scripts: {发}. */
const KEPT_FORM = /\{(\p{Script=Han})\}/gu;

/** Alone, 须 could be 須 or 鬚. A note means the one that its own words and examples have, if they agree. */
function annotatorFor(note: readonly string[], annotate: Annotator): Annotator {
  const words = (note.join('\n').match(/\p{Script=Han}{2,}/gu) ?? []).flatMap((text) => annotate(text));
  const [simplified, traditional] = [[...textOf(words)], [...textOf(words, 'traditional')]];
  return (text) => {
    const forms = [...new Set(traditional.filter((_, at) => simplified[at] === text))];
    return annotate(text).map((token) => (forms.length === 1 ? { ...token, traditional: forms[0] } : token));
  };
}

function linesOfNote(lines: readonly string[], heading: number): string[] {
  const next = lines.findIndex((line, at) => at > heading && HEADING.test(line));
  return lines.slice(heading, next < 0 ? undefined : next);
}

/** A note is a heading (`## 的 得 地 | Title`), paragraphs of one line each, and examples (`- 中文 | English`). */
export function parseUsageNotes(lines: readonly string[], file: string, annotate: Annotator): UsageNote[] {
  const notes: (Omit<UsageNote, 'markdown'> & { blocks: string[] })[] = [];
  let inNote = annotate;
  const convert = (prose: string) => convertProse(prose.replace(KEPT_FORM, '{$1|$1}'), inNote);
  lines.forEach((line, index) => {
    if (!line.trim()) return;
    const [heading, bullet, note] = [HEADING.exec(line), EXAMPLE.exec(line), notes.at(-1)];
    if (heading) {
      inNote = annotatorFor(linesOfNote(lines, index), annotate);
      notes.push({
        characters: hanGlyphs(heading[1]),
        words: [],
        title: convert(heading[2]),
        blocks: [],
      });
    } else if (!note || line.startsWith('#')) {
      throw new CorpusError(file, index + 1, 'expected a heading such as "## 的 得 地 | Title"');
    } else if (line.startsWith('-') && !bullet) {
      throw new CorpusError(file, index + 1, 'expected an example such as "- 你好。 | Hello."');
    } else {
      note.words.push(...(line.match(BOLD_WORD) ?? []));
      note.blocks.push(bullet ? example(bullet[1], bullet[2], annotate) : convert(line));
    }
  });
  return notes.map(({ blocks, ...note }) => ({ ...note, markdown: blocks.join('\n\n') }));
}

export const readUsageNotes = (annotate: Annotator): UsageNote[] =>
  filesIn(NOTES_FOLDER).flatMap((file) => parseUsageNotes(readLines(file), file, annotate));

export const readNoteExamples = (): { chinese: string; english: string }[] =>
  filesIn(NOTES_FOLDER)
    .flatMap(readLines)
    .flatMap((line) => {
      const [, chinese, english] = EXAMPLE.exec(line) ?? [];
      return chinese ? { chinese, english } : [];
    });
