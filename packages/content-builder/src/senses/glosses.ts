import { join } from 'node:path';
import type { Entry } from '@mandarin/content/dictionary';
import { parseGloss, wordingsOf } from '@mandarin/content/senses';
import { groupBy } from '../collections';
import { CorpusError } from '../corpora/corpus-error';
import { readLines } from '../corpora/files';
import { readCoreMeanings } from '../lexicon/core-meanings';
import { WRITTEN_FOLDER } from '../paths';

export const GLOSSES_FILE = join(WRITTEN_FOLDER, 'glosses.txt');

/** The meanings that we wrote for words, over the characters' headlines, by entry id. `entries` come commonest first. */
export function readGlosses(entries: readonly Entry[], file = GLOSSES_FILE): Map<string, string> {
  const bySimplified = groupBy(entries, ({ simplified }) => simplified);
  const headlines = [...readCoreMeanings(entries).values()];
  const glosses = new Map(headlines.map(({ entry, meaning }) => [entry.id, wordingsOf(meaning).join(' / ')]));
  const hasWiktionary = entries.some(({ source }) => source === 'wiktionary');
  const written = new Set<Entry>();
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
    if (written.has(entry)) throw fault('repeats an earlier word');
    if (parseGloss(gloss).some(({ text }) => /[[\]_]/.test(text))) throw fault('has a broken cue');
    written.add(entry);
    glosses.set(entry.id, gloss);
  });
  return glosses;
}
