import { isInStandardOrder, judgeStroke } from '@mandarin/content/writing';
import type { Drawing } from '@mandarin/content/handwriting';
import type { ContentPack } from '@mandarin/content/pack';
import { boxAround, GLYPH_SIDE, strokesOfGlyphs, type Point } from '@mandarin/content/strokes';

/** The share of the pad that a drawing's longer side is given. */
const FILL = 0.8;

interface Sample {
  model: Drawing;
  drawing: Drawing;
}

function centredOnPad(drawing: Drawing): Drawing {
  const { left, top, width, height } = boxAround(drawing);
  const scale = (FILL * GLYPH_SIDE) / Math.max(1, width, height);
  return drawing.map((line) =>
    line.map(([x, y]): Point => [
      GLYPH_SIDE / 2 + (x - left - width / 2) * scale,
      GLYPH_SIDE / 2 + (y - top - height / 2) * scale,
    ]),
  );
}

/** The drawings that have every stroke of their glyph in the standard order and direction, centred on the pad. */
export async function standardSamples(
  pack: ContentPack,
  drawings: readonly { glyph: string; drawing: Drawing }[],
): Promise<Sample[]> {
  const strokes = await strokesOfGlyphs(
    pack,
    drawings.map(({ glyph }) => glyph),
  );
  return drawings.flatMap(({ glyph, drawing }) => {
    const model = strokes.get(glyph)?.strokes.map(({ median }) => median);
    return model && isInStandardOrder(drawing, model) ? { model, drawing: centredOnPad(drawing) } : [];
  });
}

/** Each stroke is judged after the writer's own earlier ones: as it is, reversed, and with the next in its place. */
export function practiceScore(samples: readonly Sample[]) {
  const shareAccepted = (strokeAt: (drawing: Drawing, index: number) => Drawing[number] | undefined) => {
    const verdicts = samples.flatMap(({ model, drawing }) =>
      drawing.flatMap((_, index) => {
        const stroke = strokeAt(drawing, index);
        return stroke ? judgeStroke(model, drawing.slice(0, index), stroke, 'memory') : [];
      }),
    );
    return verdicts.filter((verdict) => verdict === 'right').length / verdicts.length;
  };
  return {
    accepted: shareAccepted((drawing, index) => drawing[index]),
    swapsRejected: 1 - shareAccepted((drawing, index) => drawing.at(index + 1)),
    reversalsRejected: 1 - shareAccepted((drawing, index) => drawing[index].toReversed()),
  };
}
