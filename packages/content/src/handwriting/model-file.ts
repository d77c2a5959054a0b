// A model file is a run of typed arrays, each after its length in bytes, so loading it parses nothing.
import type { HandwritingModel } from './model';
import { AXES } from './space';

const WORD = 4;
const padded = (bytes: number) => Math.ceil(bytes / WORD) * WORD;

function joinSections(sections: readonly ArrayBufferView[]): Uint8Array {
  const file = new Uint8Array(sections.reduce((size, { byteLength }) => size + WORD + padded(byteLength), 0));
  let at = 0;
  for (const { buffer, byteOffset, byteLength } of sections) {
    new DataView(file.buffer).setUint32(at, byteLength, true);
    file.set(new Uint8Array(buffer, byteOffset, byteLength), at + WORD);
    at += WORD + padded(byteLength);
  }
  return file;
}

/** Returns a function that gives the next section each time that it is called. */
function sectionReader(file: Uint8Array): () => ArrayBufferLike {
  const view = new DataView(file.buffer, file.byteOffset, file.byteLength);
  let at = 0;
  return () => {
    const size = view.getUint32(at, true);
    const start = file.byteOffset + at + WORD;
    at += WORD + padded(size);
    return file.buffer.slice(start, start + size);
  };
}

export function packModel({ templates, weights, usage }: HandwritingModel): Uint8Array {
  const { codePoints, strokeCounts, firstStrokes, points, aspects, views } = templates;
  return joinSections([
    ...[codePoints, strokeCounts, firstStrokes, points, aspects],
    ...[views.ink, views.path].flatMap(({ projection, places }) => [
      projection.weights,
      projection.origin,
      places.coordinates,
    ]),
    ...[weights.glance, weights.close],
    ...[usage.rarities, usage.beginningRows, usage.beginningEnds, usage.beginningCoordinates],
  ]);
}

export function unpackModel(file: Uint8Array): HandwritingModel {
  const next = sectionReader(file);
  const nextView = () => ({
    projection: { weights: new Float32Array(next()), origin: new Float32Array(next()) },
    places: { coordinates: new Int8Array(next()), axes: AXES },
  });
  return {
    templates: {
      codePoints: new Uint32Array(next()),
      strokeCounts: new Uint8Array(next()),
      firstStrokes: new Uint32Array(next()),
      points: new Int8Array(next()),
      aspects: new Int8Array(next()),
      views: { ink: nextView(), path: nextView() },
    },
    weights: { glance: new Float32Array(next()), close: new Float32Array(next()) },
    usage: {
      rarities: new Float32Array(next()),
      beginningRows: new Uint16Array(next()),
      beginningEnds: new Uint32Array(next()),
      beginningCoordinates: new Int8Array(next()),
    },
  };
}
