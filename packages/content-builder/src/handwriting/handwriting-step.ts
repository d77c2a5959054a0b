import { packModel } from '@mandarin/content/handwriting';
import { glyphsStep } from '../lexicon/glyphs-step';
import type { Step } from '../pipeline/step';
import { taiwanStrokesStep } from '../strokes/taiwan-strokes-step';
import { unknownForms, withForms } from './second-forms';
import { handwritingTrainingStep } from './training-step';
import { describeUsage } from './usage';

export const handwritingStep: Step<null> = {
  name: 'handwriting',
  module: import.meta.url,
  needs: [handwritingTrainingStep, taiwanStrokesStep, glyphsStep],
  async run({ dataOf }) {
    const { forms, templates: trained, weights } = dataOf(handwritingTrainingStep);
    // A candidate beyond the basic plane would be an empty box in most fonts.
    const added = unknownForms(dataOf(taiwanStrokesStep), forms).filter(({ glyph }) => glyph.length === 1);
    const templates = withForms(trained, forms, added);
    const usage = describeUsage([...forms, ...added], templates, dataOf(glyphsStep).glyphFrequency);
    const bytes = packModel({ templates, weights, usage });
    return { data: null, parts: [{ file: 'handwriting.bin', bytes, bundled: true }] };
  },
};
