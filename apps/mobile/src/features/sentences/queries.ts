import { examplesOf, levelsWithExamples, type ExampleSubject } from '@mandarin/content/sentences';
import { keepPreviousData } from '@tanstack/react-query';
import { useContentQuery } from '@/hooks/use-content';

export const useLevelsWithExamples = (subject: ExampleSubject) =>
  useContentQuery(['example-levels', subject], (pack) => levelsWithExamples(pack, subject));

export const useExamples = (subject: ExampleSubject, levels: readonly number[], most: number) =>
  useContentQuery(['examples', subject, levels, most], (pack) => examplesOf(pack, subject, levels, most), {
    placeholderData: keepPreviousData,
  });
