import type { Templates, EvidenceWeights } from '@mandarin/content/handwriting';
import type { Step } from '../pipeline/step';
import { strokesStep } from '../strokes/strokes-step';
import { penForms, type PenForm } from './pen-forms';
import { trainTemplates } from './train-templates';
import { trainWeights } from './train-weights';

interface Training {
  /** In the order of the templates' rows. */
  forms: PenForm[];
  templates: Templates;
  weights: EvidenceWeights;
}

/** The slow part of the model. It knows the strokes alone, so a change to the lexicon doesn't run it again. */
export const handwritingTrainingStep: Step<Training> = {
  name: 'handwriting-training',
  module: import.meta.url,
  needs: [strokesStep],
  seconds: 25,
  async run({ dataOf }) {
    const forms = penForms(dataOf(strokesStep).values());
    const templates = trainTemplates(forms);
    return { data: { forms, templates, weights: trainWeights(forms, templates) } };
  },
};
