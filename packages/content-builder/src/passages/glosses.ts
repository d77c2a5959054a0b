import { join } from 'node:path';
import type { Entry } from '@mandarin/content/dictionary';
import { groupBy } from '../collections';
import { CorpusError } from '../corpora/corpus-error';
import { readLines } from '../corpora/files';
import { readCoreMeanings } from '../lexicon/core-meanings';
import { WRITTEN_FOLDER } from '../paths';

export const GLOSSES_FILE = join(WRITTEN_FOLDER, 'glosses.txt');

/** The meanings that we wrote for a reader's tap, over the characters' short ones. `entries` come commonest first. */
export function readGlosses(entries: readonly Entry[]): Map<Entry, string> {
  const byWord = groupBy(entries, ({ simplified, pinyin }) => `${simplified} ${pinyin}`);
  const glosses = new Map([...readCoreMeanings(entries).values()].map(({ entry, meaning }) => [entry, meaning]));
  const hasWiktionary = entries.some(({ source }) => source === 'wiktionary');
  readLines(GLOSSES_FILE).forEach((line, index) => {
    if (line.startsWith('#')) return;
    const [word, meaning] = line.split(' | ');
    const entry = byWord.get(word)?.at(0);
    // Some of these words are only in Wiktionary, which a pack may be built without.
    if (!entry && !hasWiktionary) return;
    if (!entry || !meaning)
      throw new CorpusError(GLOSSES_FILE, index + 1, `"${line}" names no entry of the dictionary`);
    glosses.set(entry, meaning);
  });
  return glosses;
}
