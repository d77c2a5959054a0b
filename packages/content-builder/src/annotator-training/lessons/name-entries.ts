import { candidatesInRole, glyphCues, roleCues, type WordLookup } from '@mandarin/content/annotate';
import { formLabel, readingLabel } from '../labels';
import type { EntryName } from '../name-lists';
import type { TrainingQuestion } from '../train-choices';

const WEIGHT = 0.6;

/** The dictionary's names show how a glyph is read and written in each role: 沈 as a surname, 什 in a foreign name. */
export const nameQuestions = (names: readonly EntryName[], lookUp: WordLookup): TrainingQuestion[] =>
  names.flatMap(({ simplified, shape, entry }) =>
    shape.roles.map((role, at) => {
      const written = simplified[at];
      const candidates = candidatesInRole(lookUp(written), role);
      const labels = [readingLabel(0, entry.pinyin.toLowerCase().split(' ')[at]), formLabel(0, entry.traditional[at])];
      const near = glyphCues(simplified.charCodeAt(at - 1), simplified.charCodeAt(at + 1));
      const isRight = candidates.map((word) => labels.every((label) => label.fits(word, 0)));
      const cues = [...near, ...roleCues(role)];
      return { written, script: 'simplified' as const, candidates, cues, isRight, weight: WEIGHT };
    }),
  );
