import { join } from 'node:path';
import { CORPORA } from '../../corpora/catalogue';
import { readAlignedLines } from '../../corpora/files';
import { readingLabel } from '../../annotator-training/labels';
import type { Lesson } from '../../annotator-training/lesson';

const FENCE = '▁';

export function polyphoneLessons(folder: string): Lesson[] {
  const [sentences, readings] = CORPORA.polyphones.paths.map((path) => join(folder, path));
  return readAlignedLines(sentences, readings).map(([sentence, syllable]) => ({
    text: sentence.replaceAll(FENCE, ''),
    labels: [readingLabel(sentence.indexOf(FENCE), syllable.replace('u:', 'ü'))],
  }));
}
