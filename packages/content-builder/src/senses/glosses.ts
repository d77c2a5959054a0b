import { join } from 'node:path';
import type { Entry } from '@mandarin/content/dictionary';
import { parseGloss } from '@mandarin/content/senses';
import { groupBy } from '../collections';
import { CorpusError } from '../corpora/corpus-error';
import { readLines } from '../corpora/files';
import { WRITTEN_FOLDER } from '../paths';

export const GLOSSES_FILE = join(WRITTEN_FOLDER, 'glosses.txt');

/** The meanings that we wrote for words, by entry id. `entries` come commonest first. */
export function readGlosses(entries: readonly Entry[], file = GLOSSES_FILE): Map<string, string> {
  const bySimplified = groupBy(entries, ({ simplified }) => simplified);
  const glosses = new Map<string, string>();
  const hasWiktionary = entries.some(({ source }) => source === 'wiktionary');
  readLines(file).forEach((line, index) => {
    if (line.startsWith('#')) return;
    const fault = (reason: string) => new CorpusError(file, index + 1, `"${line}" ${reason}`);
    const [, simplified, form, pinyin, gloss] = /^(\S+)(?: (\p{Script=Han}+))?(?: ([^|]+))? \| (.+)$/u.exec(line) ?? [];
    const entry = bySimplified
      .get(simplified)
      ?.find((found) => (!form || found.traditional === form) && (!pinyin || found.pinyin === pinyin));
    // Some of these words are only in Wiktionary, which a pack may be built without.
    if (!entry && gloss && !hasWiktionary) return;
    if (!entry) throw fault('names no entry of the dictionary');
    if (glosses.has(entry.id)) throw fault('repeats an earlier word');
    if (parseGloss(gloss).some(({ text }) => /[[\]_]/.test(text))) throw fault('has a broken cue');
    glosses.set(entry.id, gloss);
  });
  return glosses;
}
