import { GLOSSES_PART, packGlosses, type Glosses } from '@mandarin/content/senses';
import { glyphsStep } from '../lexicon/glyphs-step';
import { lexiconStep } from '../lexicon/lexicon-step';
import type { Step } from '../pipeline/step';
import { GLOSSES_FILE, readGlosses } from './glosses';

export const glossesStep: Step<Glosses> = {
  name: 'glosses',
  module: import.meta.url,
  needs: [lexiconStep, glyphsStep],
  inputs: [GLOSSES_FILE],
  async run({ dataOf }) {
    const { characters, glyphs } = dataOf(glyphsStep);
    const taught = characters.flatMap(({ id }) => glyphs.get(id) ?? []);
    const data = {
      ofWords: readGlosses(dataOf(lexiconStep).entries),
      ofCharacters: new Map(taught.map(({ readings, meaning }) => [readings[0].entryIds[0], meaning])),
    };
    return { data, parts: [{ file: `${GLOSSES_PART}.bin`, bytes: packGlosses(data), bundled: true }] };
  },
};
