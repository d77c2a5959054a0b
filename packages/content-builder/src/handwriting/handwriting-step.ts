import { packModel } from '@mandarin/content/handwriting';
import { glyphsStep } from '../lexicon/glyphs-step';
import type { Step } from '../pipeline/step';
import { handwritingTrainingStep } from './training-step';
import { describeUsage } from './usage';

export const handwritingStep: Step<null> = {
  name: 'handwriting',
  module: import.meta.url,
  needs: [handwritingTrainingStep, glyphsStep],
  async run({ dataOf }) {
    const { forms, templates, weights } = dataOf(handwritingTrainingStep);
    const usage = describeUsage(forms, templates, dataOf(glyphsStep).glyphFrequency);
    const bytes = packModel({ templates, weights, usage });
    return { data: null, parts: [{ file: 'handwriting.bin', bytes, bundled: true }] };
  },
};
