import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Script } from '../text';
import { packLinkedGlyph, packStructure, unpackLinkedGlyph, unpackStructure } from './rows';
import { DIFFERENCE_KINDS, LAYOUTS, PART_ROLES, type GlyphPart, type GlyphStructure, type LinkedGlyph } from './types';

const record = <Value>(model: { [Key in keyof Value]: fc.Arbitrary<Value[Key]> }) =>
  fc.record<Value>(model, { noNullPrototype: true });
const glyph = fc.constantFrom('请', '氵', '⺮', '𥁕');
const strokes = fc.subarray([...Array(40).keys()]);
const scripts = fc.subarray<Script>(['simplified', 'traditional']);
const name = fc.option(record({ glyph, standsFor: fc.option(glyph) }));
const partWith = (parts: fc.Arbitrary<GlyphPart[]>) =>
  record<GlyphPart>({
    glyph: fc.option(glyph),
    standsFor: fc.option(glyph),
    role: fc.constantFrom(...PART_ROLES),
    strokes,
    parts,
  });
const side = record({
  strokes,
  part: name,
  spans: fc.array(record({ stroke: fc.nat(40), from: fc.constant(0), to: fc.constant(0.25) }), { maxLength: 2 }),
});
const contrast = record({ kind: fc.constantFrom(...DIFFERENCE_KINDS), sides: fc.tuple(side, side) });
const stored = <Row>(row: Row): Row => JSON.parse(JSON.stringify(row));

test('a catalogue entry survives storage', () => {
  const entry = record<LinkedGlyph>({
    glyph,
    id: glyph,
    subject: fc.constantFrom('请', '面|麵|mian4'),
    asPart: fc.option(fc.string({ minLength: 1 })),
    mainPartCount: fc.nat(4),
    inTraditional: fc.option(fc.constant({ id: '着', subject: '着', readings: ['zhe5'], meaning: '-ing', level: 1 })),
    readings: fc.subarray(['qing3', 'lü4']),
    meaning: fc.string(),
    level: fc.option(fc.integer({ min: 1, max: 9 })),
    common: fc.boolean(),
    scripts,
    strokeCount: fc.nat(40),
    radical: glyph,
    radicalForm: glyph,
    remainingStrokes: fc.nat(40),
    layout: fc.constantFrom(...LAYOUTS),
    sounds: fc.array(glyph),
    meaningPart: name,
    components: fc.string({ unit: glyph }),
    excerpt: fc.option(record({ glyph, strokes })),
  });
  fc.assert(
    fc.property(entry, (one) => void expect(unpackLinkedGlyph(stored(packLinkedGlyph(one)))).toEqual(one)),
    { seed: 1 },
  );
});

test('a structure survives storage, beyond 32 strokes too', () => {
  const structure = record<GlyphStructure>({
    parts: fc.array(partWith(fc.array(partWith(fc.constant([])), { maxLength: 3 })), { maxLength: 3 }),
    radicalStrokes: strokes,
    origin: fc.option(fc.record({ kind: fc.constantFrom('origin', 'aid'), text: fc.string() })),
    resemblances: fc.array(record({ glyph, scripts, contrast })),
    containers: fc.constant({ left: '请清' }),
    divergentForm: fc.option(glyph),
    senseNotes: record({ borrowed: fc.array(fc.tuple(fc.string(), fc.string())), stray: fc.array(fc.string()) }),
  });
  fc.assert(
    fc.property(structure, (one) => void expect(unpackStructure(stored(packStructure(one)))).toEqual(one)),
    { seed: 1, numRuns: 50 },
  );
});
