import { BEGINNING_AXES, describeDrawing, project, type Templates, type Usage } from '@mandarin/content/handwriting';
import type { PenForm } from './pen-forms';
import { toBytes } from './train-templates';

/** People draw the characters that they don't know, so look-ups are spread more evenly than uses are. */
const LOOK_UP_EXPONENT = 0.5;
/** In uses per billion words. Below this, counts say more about the corpus than about the glyph. */
const RAREST = 300;
const COMPLETED_GLYPHS = 3500;
const LONGEST_BEGINNING = 12;

export function describeUsage(
  forms: readonly PenForm[],
  { views }: Templates,
  frequencies: ReadonlyMap<string, number>,
): Usage {
  const uses = forms.map(({ glyph }) => RAREST + (frequencies.get(glyph) ?? 0));
  const most = Math.max(...uses);
  const common = [...forms.keys()].sort((a, b) => uses[b] - uses[a]).slice(0, COMPLETED_GLYPHS);
  const byLength = Array.from({ length: LONGEST_BEGINNING + 1 }, (_, length) =>
    length === 0 ? [] : common.filter((row) => forms[row].lines.length > length),
  );
  const placeOf = (row: number, length: number) => {
    const { ink } = describeDrawing(forms[row].lines.slice(0, length)).features;
    return [...project(views.ink.projection, ink).subarray(0, BEGINNING_AXES)];
  };
  return {
    rarities: Float32Array.from(uses, (count) => LOOK_UP_EXPONENT * Math.log(most / count)),
    beginningRows: Uint16Array.from(byLength.flat()),
    beginningEnds: Uint32Array.from(byLength, (_, length) => byLength.slice(0, length + 1).flat().length),
    beginningCoordinates: toBytes(byLength.flatMap((rows, length) => rows.flatMap((row) => placeOf(row, length)))),
  };
}
