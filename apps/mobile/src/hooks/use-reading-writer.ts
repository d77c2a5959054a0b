import { readingWriter, type ReadingWriter } from '@mandarin/content/notation';
import { useMemo } from 'react';
import { useLocalReading } from './use-local-reading';
import { useNotation } from './use-notation';

/** Writes readings in the learner's notation, as their region says them. No screen formats one for itself. */
export function useReadingWriter(): ReadingWriter {
  const notation = useNotation();
  const localReading = useLocalReading();
  return useMemo(() => readingWriter(notation, localReading), [notation, localReading]);
}
