import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { loadHandwritingModel, recognise } from '@mandarin/content/handwriting';
import { characterLinks, type GlyphPart } from '@mandarin/content/links';
import {
  boxAround,
  GLYPH_SIDE,
  mainlandIndex,
  packStrokes,
  strokesOf,
  TAIWAN_STROKES_PART,
  unpackStrokes,
  type StandardStrokes,
} from '@mandarin/content/strokes';
import type { Region } from '@mandarin/content/text';
import { judgeStroke } from '@mandarin/content/writing';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { CorpusError } from '../corpora/corpus-error';
import { imitationsOf } from '../handwriting/imitate';
import { openBuiltPack } from '../open-pack';
import { readAnimCjk } from './read-anim-cjk';

const pack = await openBuiltPack();

async function drawingOf(glyph: string, region: Region): Promise<StandardStrokes> {
  const drawing = await strokesOf(pack, glyph, region);
  if (!drawing) throw new Error(`${glyph} has no strokes`);
  return drawing;
}

async function taiwanDrawings(): Promise<StandardStrokes[]> {
  const rows = await (await pack.database(TAIWAN_STROKES_PART)).all<{ glyph: string }>('SELECT glyph FROM glyph');
  return Promise.all(rows.map(({ glyph }) => drawingOf(glyph, 'taiwan')));
}

const mediansOf = (drawing: StandardStrokes, only?: readonly number[]) =>
  drawing.strokes
    .filter((_, index) => only?.includes(mainlandIndex(drawing, index)) ?? true)
    .map(({ median }) => median);

test('a glyph or a pack that lacks Taiwan’s strokes gives the mainland’s, under that name', async () => {
  expect(await strokesOf(pack, '鷹', 'taiwan')).toMatchObject({ standard: 'mainland' });
  const without = { ...pack, has: (part: string) => part !== TAIWAN_STROKES_PART };
  expect(await strokesOf(without, '花', 'taiwan')).toEqual(await strokesOf(pack, '花'));
});

describe.skipIf(!pack.has(TAIWAN_STROKES_PART))('Taiwan’s strokes', () => {
  test.each([
    ['花', 7, 8],
    ['這', 10, 11],
    ['都', 10, 11],
    ['為', 12, 9],
  ])('%s is drawn with %i strokes for the mainland and %i for Taiwan', async (glyph, mainland, taiwan) => {
    expect((await drawingOf(glyph, 'mainland')).strokes).toHaveLength(mainland);
    const drawing = await drawingOf(glyph, 'taiwan');
    expect(drawing).toMatchObject({ standard: 'taiwan', drawnAs: null, strokes: { length: taiwan } });
    expect(recognise(await loadHandwritingModel(pack), imitationsOf([drawing], 1)[0].drawing)[0]).toBe(glyph);
  });

  test.each([
    ['花', [4, 4]],
    ['藉', [4, 14]],
    ['遇', [9, 4]],
    ['陽', [3, 9]],
  ])('the parts of %s take the strokes that Taiwan adds', async (glyph, counts) => {
    const drawing = await drawingOf(glyph, 'taiwan');
    const parts = (await characterLinks(pack, glyph, 'traditional'))?.parts ?? [];
    const inOrder = parts.toSorted((a, b) => a.strokes[0] - b.strokes[0]);
    expect(inOrder.map(({ strokes }) => mediansOf(drawing, strokes).length)).toEqual(counts);
  });

  test('every part and radical lies where it does in the mainland drawing', async () => {
    const within = (parts: readonly GlyphPart[]): number[][] =>
      parts.flatMap((part) => [part.strokes, ...within(part.parts)]);
    const edgesOf = (drawing: StandardStrokes, strokes: readonly number[]) => {
      const { left, top, width, height } = boxAround(mediansOf(drawing, strokes));
      return [left, top, left + width, top + height];
    };
    const drawings = await taiwanDrawings();
    expect(drawings).toHaveLength(1013);
    const moved = new Set<string>();
    for (const taiwan of drawings.filter(({ counterparts }) => counterparts?.length)) {
      const mainland = await drawingOf(taiwan.glyph, 'mainland');
      const links = await characterLinks(pack, taiwan.glyph, 'traditional');
      for (const strokes of [...within(links?.parts ?? []), links?.radical?.strokes ?? []].filter(
        ({ length }) => length,
      )) {
        const expected = edgesOf(mainland, strokes);
        const isInPlace = edgesOf(taiwan, strokes).every((edge, at) => Math.abs(edge - expected[at]) < GLYPH_SIDE / 8);
        if (!isInPlace) moved.add(taiwan.glyph);
      }
    }
    // These have a part in another shape: 低 ends in a bar, and 說 has 八 for 丷.
    expect([...moved].join('')).toMatch(/^[丶丿低充善底急等育說雪]*$/);
  });

  test('writing practice holds a learner to the standard shown', async () => {
    const [mainland, taiwan] = [
      mediansOf(await drawingOf('花', 'mainland')),
      mediansOf(await drawingOf('花', 'taiwan')),
    ];
    expect(taiwan.map((line, at) => judgeStroke(taiwan, taiwan.slice(0, at), line, 'memory'))).toEqual(
      Array(8).fill('right'),
    );
    expect(judgeStroke(mainland, [], taiwan[0], 'memory')).toBe('order');
    expect(judgeStroke(taiwan, [], mainland[0], 'memory')).not.toBe('right');
  });

  test('the pad finds glyphs that are written with Taiwan’s number of strokes, and offers each once', async () => {
    const model = await loadHandwritingModel(pack);
    const split = (await taiwanDrawings()).filter(
      ({ counterparts = [] }) => new Set(counterparts).size < counterparts.length,
    );
    const answers = imitationsOf(split, 1).map(({ glyph, drawing }) => ({ glyph, found: recognise(model, drawing) }));
    expect(answers.length).toBeGreaterThan(80);
    expect(answers.filter(({ glyph, found }) => found[0] === glyph).length / answers.length).toBeGreaterThan(0.97);
    expect(answers.filter(({ glyph, found }) => !found.includes(glyph) || new Set(found).size !== 10)).toEqual([]);
  });
});

describe('reading the corpus', () => {
  const folder = mkdtempSync(join(tmpdir(), 'anim-cjk-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  const median = [
    [0, 900],
    [10, 800],
  ];
  const read = (strokes: string[], medians = [median]) => {
    writeFileSync(join(folder, 'graphicsZhHant.txt'), JSON.stringify({ character: '一', strokes, medians }));
    return readAnimCjk(folder)[0].strokes;
  };

  test('it is turned upright', () => {
    expect(read(['M1,2Q3,-4 5,6Z'])).toEqual([
      {
        outline: 'M 1 898 Q 3 904 5 894 Z',
        median: [
          [0, 0],
          [10, 100],
        ],
      },
    ]);
  });

  test('a stroke without a median is refused', () => {
    expect(() => read(['M1,2L3,4Z'], [])).toThrow(CorpusError);
  });

  test('any path is either refused or stored without loss', () => {
    const piece = fc.constantFrom('L1,2', 'Q3,-4 5,6', 'C1,2 3,4 500,6', 'L1,2', 'Q3,4', 'L1.5,2', 'l1,2', 'ZM1,2');
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 3 }), (pieces) => {
        try {
          const strokes = read([`M0,0${pieces.join('')}Z`]);
          expect(unpackStrokes(packStrokes(strokes))).toEqual(strokes);
        } catch (error) {
          if (!(error instanceof CorpusError)) throw error;
        }
      }),
      { seed: 1 },
    );
  });
});
