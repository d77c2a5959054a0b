import { AXES, project, type Templates, type View } from '@mandarin/content/handwriting';
import type { TaiwanGlyph } from '../strokes/taiwan-strokes-step';
import { penLine, type PenForm } from './pen-forms';
import { meanOf } from './statistics';
import { describeNeatly, sampleFeatures, strokeTemplates, toBytes } from './train-templates';

const SAMPLES_PER_FORM = 24;

/** Taiwan's forms whose strokes differ from the known ones in number or order. The rest are found as they are. */
export function unknownForms(taiwan: readonly TaiwanGlyph[], known: readonly PenForm[]): PenForm[] {
  const counts = new Map(known.map(({ glyph, lines }) => [glyph, lines.length]));
  return taiwan
    .filter(
      ({ glyph, strokes, counterparts }) =>
        counts.get(glyph) !== strokes.length || counterparts.some((counterpart, index) => counterpart !== index),
    )
    .map(({ glyph, strokes }) => ({ glyph, lines: strokes.map(({ median }) => penLine(median)) }));
}

/** The templates with a further row for each of `added`. The projections, and so the trained rows, stay as they are. */
export function withForms({ views }: Templates, trained: readonly PenForm[], added: readonly PenForm[]): Templates {
  const samples = sampleFeatures(added, SAMPLES_PER_FORM);
  const extended = (view: View) => {
    const { projection, places } = views[view];
    const further = samples.flatMap((own) => [...project(projection, meanOf(own.map((sample) => sample[view])))]);
    return { projection, places: { coordinates: toBytes([...places.coordinates, ...further]), axes: AXES } };
  };
  const forms = [...trained, ...added];
  return {
    ...strokeTemplates(forms, forms.map(describeNeatly)),
    views: { ink: extended('ink'), path: extended('path') },
  };
}
