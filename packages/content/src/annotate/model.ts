import { valueIn, type Table } from './table';

export const ANNOTATOR_PART = 'annotator';

/** The places that a glyph can have in a name. */
export const NAME_ROLES = [
  'surname',
  'familiar',
  'givenFirst',
  'givenLast',
  'soundFirst',
  'soundMiddle',
  'soundLast',
  'placeStem',
  'placeEnding',
] as const;
export type NameRole = (typeof NAME_ROLES)[number];

export interface AnnotatorModel {
  /** The facts of each spelling, as spellings.ts packs them. */
  spellings: Table;
  /** The learned weight of each feature, in `WEIGHT_STEPS`. */
  weights: Table;
  /** By `glyphIndex`: the code of a traditional glyph's usual simplified one, else 0. */
  simplifiedCodes: Uint16Array;
  /** By `glyphIndex`: 1 where only traditional text has the glyph, and -1 where only simplified text has. */
  leanings: Int8Array;
  /** By `glyphIndex`: roughly the log of the number of words that it makes by ending, and by starting, another. */
  suffixUses: Uint8Array;
  prefixUses: Uint8Array;
  /** For each role, by `glyphIndex`: -ln P(glyph | role) in `COST_STEPS`, or 0 where it never has that role. */
  roleCosts: Record<NameRole, Uint8Array>;
}

export const WEIGHT_STEPS = 1000;
export const COST_STEPS = 10;

export const SPELLING_CELLS = 440_000;
export const WEIGHT_CELLS = 280_000;
const FIRST_GLYPH = 0x4e00;
const GLYPHS = 0xa000 - FIRST_GLYPH;
const TABLE_CELL_BYTES = 6;
const FILE_BYTES = TABLE_CELL_BYTES * (SPELLING_CELLS + WEIGHT_CELLS) + (5 + NAME_ROLES.length) * GLYPHS;

/** Glyphs outside Unicode's main block share the last place, which no character has any facts in. */
export const glyphIndex = (code: number): number =>
  code >= FIRST_GLYPH && code < FIRST_GLYPH + GLYPHS ? code - FIRST_GLYPH : GLYPHS - 1;

export const hasGlyphFacts = (code: number): boolean => glyphIndex(code) < GLYPHS - 1;

export const emptyModelFile = (): Uint8Array => new Uint8Array(FILE_BYTES);

/** The file is the model's arrays end to end, so opening it parses nothing, and writing to them fills it. */
export function modelIn(file: Uint8Array): AnnotatorModel {
  if (file.length !== FILE_BYTES) throw new RangeError('The annotator’s model is of another version');
  const { buffer, byteOffset } = file.byteOffset % 4 === 0 ? file : new Uint8Array(file);
  let taken = 0;
  const take = (size: number) => byteOffset + (taken += size) - size;
  const table = (cells: number): Table => ({
    checks: new Int32Array(buffer, take(4 * cells), cells),
    values: new Int16Array(buffer, take(2 * cells), cells),
  });
  const bytes = () => new Uint8Array(buffer, take(GLYPHS), GLYPHS);
  return {
    spellings: table(SPELLING_CELLS),
    weights: table(WEIGHT_CELLS),
    simplifiedCodes: new Uint16Array(buffer, take(2 * GLYPHS), GLYPHS),
    leanings: new Int8Array(buffer, take(GLYPHS), GLYPHS),
    suffixUses: bytes(),
    prefixUses: bytes(),
    roleCosts: {
      surname: bytes(),
      familiar: bytes(),
      givenFirst: bytes(),
      givenLast: bytes(),
      soundFirst: bytes(),
      soundMiddle: bytes(),
      soundLast: bytes(),
      placeStem: bytes(),
      placeEnding: bytes(),
    },
  };
}

export function weightOf({ weights }: AnnotatorModel, features: readonly number[]): number {
  let total = 0;
  for (let at = 0; at < features.length; at++) total += valueIn(weights, features[at], features[at]);
  return total / WEIGHT_STEPS;
}
