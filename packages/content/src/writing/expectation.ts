import { shapeOf, type StrokeShape } from '../handwriting/stroke-shape';

/** The weight of the belief that the learner writes at the model's size, against the spread of the points so far. */
const SIZE_DOUBT = 5;
/** The same for writing in the model's place, against 1 for each stroke so far. */
const PLACE_DOUBT = 0.5;
/** How far a stroke's own displacement tells of its neighbours', and the weight of the belief that it doesn't. */
const DRIFT = { reach: 0.8, doubt: 0.5 };

/** Maps the model onto the learner's writing along one axis: 0 for x and 1 for y. */
function fitAlong(axis: 0 | 1, model: readonly StrokeShape[], written: readonly StrokeShape[]) {
  const along = (strokes: readonly StrokeShape[]) =>
    strokes.flatMap(({ points }) => points.filter((_, at) => at % 2 === axis));
  const [from, to] = [along(model.slice(0, written.length)), along(written)];
  const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / Math.max(1, values.length);
  const [fromMean, toMean] = [mean(from), mean(to)];
  const covariance = (values: number[], centre: number) =>
    from.reduce((sum, value, at) => sum + (value - fromMean) * (values[at] - centre), SIZE_DOUBT);
  const scale = covariance(to, toMean) / covariance(from, fromMean);
  const shift = ((toMean - fromMean) * written.length) / (written.length + PLACE_DOUBT);
  return (value: number) => fromMean + shift + scale * (value - fromMean);
}

/** Where the strokes that remain should fall, given how the first ones were written. */
export function expectedAfter(model: readonly StrokeShape[], written: readonly StrokeShape[]): StrokeShape[] {
  const fits = [fitAlong(0, model, written), fitAlong(1, model, written)];
  const fitted = model.map(({ points }) => shapeOf(points.map((value, at) => fits[at % 2](value))));
  return fitted.slice(written.length).map((stroke) => {
    const drift = [0, 0];
    let total = DRIFT.doubt;
    written.forEach(({ x, y }, index) => {
      const neighbour = fitted[index];
      const weight = (1 + (Math.hypot(neighbour.x - stroke.x, neighbour.y - stroke.y) / DRIFT.reach) ** 2) ** -2;
      drift[0] += weight * (x - neighbour.x);
      drift[1] += weight * (y - neighbour.y);
      total += weight;
    });
    return shapeOf(stroke.points.map((value, at) => value + drift[at % 2] / total));
  });
}
