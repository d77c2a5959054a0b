import {
  entrySubject,
  LEVEL_MEANINGS_PART,
  LEVEL_WORDS_PART,
  levelWordLine,
  packLines,
} from '@mandarin/content/flashcards';
import { usualMeaning } from '@mandarin/content/senses';
import { uniqueBy } from '../collections';
import { glyphsStep } from '../lexicon/glyphs-step';
import { ADVANCED_BAND } from '../lexicon/hsk';
import { lexiconStep } from '../lexicon/lexicon-step';
import type { Step } from '../pipeline/step';
import { glossesStep } from '../senses/glosses-step';

const LEVELS_IN_BAND = 3;

export const levelWordsStep: Step<null> = {
  name: 'level-words',
  module: import.meta.url,
  needs: [lexiconStep, glyphsStep, glossesStep],
  async run({ dataOf }) {
    const { glyphs } = dataOf(glyphsStep);
    const glosses = dataOf(glossesStep);
    const listed = dataOf(lexiconStep)
      .entries.flatMap((entry) =>
        entry.hskLevel ? [{ id: entrySubject(entry, glyphs), level: entry.hskLevel, entry }] : [],
      )
      .sort((a, b) => a.level - b.level);
    const distinct = uniqueBy(listed, ({ id }) => id);

    // No list splits the band 7-9, so frequency does.
    const bandStart = distinct.filter(({ level }) => level < ADVANCED_BAND).length;
    const placeInBand = (at: number) => Math.floor((LEVELS_IN_BAND * (at - bandStart)) / (distinct.length - bandStart));
    const words = distinct.map(({ id, level }, at) => ({
      id,
      level: at < bandStart ? level : level + placeInBand(at),
    }));
    const meanings = distinct.map(({ entry }) => usualMeaning(entry, glosses));
    return {
      data: null,
      parts: [
        { file: `${LEVEL_WORDS_PART}.bin`, bytes: packLines(words.map(levelWordLine)), bundled: true },
        { file: `${LEVEL_MEANINGS_PART}.bin`, bytes: packLines(meanings), bundled: true },
      ],
    };
  },
};
