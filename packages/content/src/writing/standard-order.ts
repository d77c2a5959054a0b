import { align } from '../handwriting/align';
import { tidied, type Drawing } from '../handwriting/drawing';
import { normalised } from '../handwriting/normalise';
import { evenlySpaced, shapeOf } from '../handwriting/stroke-shape';

const shapesOf = (drawing: Drawing) => normalised(tidied(drawing)).lines.map((line) => shapeOf(evenlySpaced(line)));

/** Whether the matcher, which sees a finished drawing, pairs each stroke with the model's own and finds none backwards. */
export const isInStandardOrder = (drawing: Drawing, model: Drawing): boolean =>
  drawing.length === model.length &&
  align(shapesOf(drawing), shapesOf(model)).pairs.every(
    ({ drawn, model: own, order }, index) => order === index && drawn.runX * own.runX + drawn.runY * own.runY > 0,
  );
