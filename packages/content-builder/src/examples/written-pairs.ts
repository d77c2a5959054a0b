import { join } from 'node:path';
import { CorpusError } from '../corpora/corpus-error';
import { filesIn, readLines } from '../corpora/files';
import { NOTES_FOLDER, readNoteExamples } from '../notes/usage-notes';
import { readWritten } from '../passages/written';
import { WRITTEN_FOLDER } from '../paths';
import type { SentencePair } from '../sentences/readers';

const PASSAGES_FOLDER = join(WRITTEN_FOLDER, 'passages');
const EXAMPLES_FOLDER = join(WRITTEN_FOLDER, 'usage/examples');

export const WRITTEN_SENTENCE_FOLDERS = [EXAMPLES_FOLDER, NOTES_FOLDER, PASSAGES_FOLDER];

/** A line is `word | sentence | translation`. */
const readWordExamples = (file: string): SentencePair[] =>
  readLines(file).flatMap((line, index) => {
    if (!line.trim() || line.startsWith('#')) return [];
    const [word, chinese, english, extra] = line.split('|').map((field) => field.trim());
    if (!english || extra !== undefined) throw new CorpusError(file, index + 1, 'expected "word | Chinese | English"');
    return { chinese, english, word: word.replace(/\[.*/, '') };
  });

/** One that needs marks would be misread without them, and a dialogue's turn starts with its speaker. */
const passageSentences = (): SentencePair[] =>
  readWritten(PASSAGES_FOLDER).flatMap(({ sentences, marks, isDialogue }) =>
    sentences.flatMap(({ chinese, english }) =>
      english && !isDialogue && !marks.some(([marked]) => marked === chinese) ? { chinese, english } : [],
    ),
  );

/** The translated sentences that were written for this app. Every pack has them, whichever corpora it lacks. */
export const writtenPairs = () =>
  [...filesIn(EXAMPLES_FOLDER).flatMap(readWordExamples), ...readNoteExamples(), ...passageSentences()].map((pair) => ({
    ...pair,
    corpus: 'written' as const,
  }));
