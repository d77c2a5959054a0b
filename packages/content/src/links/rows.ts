// How the builder stores links and the app reads them. Rows are JSON arrays, a third of the size of objects.
import type { Script } from '../text';
import {
  DIFFERENCE_KINDS,
  LAYOUTS,
  PART_ROLES,
  type BareGlyph,
  type GlyphPart,
  type GlyphStructure,
  type LinkedGlyph,
  type PartName,
  type Resemblance,
  type Side,
} from './types';

const SCRIPT_SETS: readonly (readonly Script[])[] = [
  [],
  ['simplified'],
  ['traditional'],
  ['simplified', 'traditional'],
];

const packScripts = (scripts: readonly Script[]) =>
  Number(scripts.includes('simplified')) + 2 * Number(scripts.includes('traditional'));

// Arithmetic, as bit operators stop at 32 strokes.
export const packStrokeSet = (strokes: readonly number[]) => strokes.reduce((mask, stroke) => mask + 2 ** stroke, 0);

function unpackStrokeSet(mask: number): number[] {
  const strokes: number[] = [];
  for (let stroke = 0, rest = mask; rest > 0; stroke++, rest = Math.floor(rest / 2)) if (rest % 2) strokes.push(stroke);
  return strokes;
}

const packName = (name: PartName | null) => (name ? name.glyph + (name.standsFor ?? '') : '');

function unpackName(text: string): PartName | null {
  const [glyph, standsFor = null] = text;
  return glyph ? { glyph, standsFor } : null;
}

export function packLinkedGlyph(entry: LinkedGlyph) {
  const { glyph, id, radical, radicalForm, excerpt } = entry;
  return [
    glyph,
    id === glyph ? '' : id,
    entry.readings.join(' '),
    entry.meaning,
    entry.level ?? 0,
    Number(entry.common),
    packScripts(entry.scripts),
    entry.strokeCount,
    radical,
    radicalForm === radical ? '' : radicalForm,
    entry.remainingStrokes,
    LAYOUTS.indexOf(entry.layout),
    entry.sounds.join(''),
    packName(entry.meaningPart),
    entry.components,
    excerpt ? ([excerpt.glyph, packStrokeSet(excerpt.strokes)] as const) : 0,
    entry.mainPartCount,
    entry.subject === id ? '' : entry.subject,
    entry.inTraditional ?? 0,
    entry.asPart ?? '',
  ] as const;
}

export type LinkedGlyphRow = ReturnType<typeof packLinkedGlyph>;

// By index: destructuring ten thousand rows goes through iterators, which are slow on Hermes.
export const unpackLinkedGlyph = (row: LinkedGlyphRow): LinkedGlyph => ({
  glyph: row[0],
  id: row[1] || row[0],
  readings: row[2] ? row[2].split(' ') : [],
  meaning: row[3],
  level: row[4] || null,
  common: row[5] === 1,
  scripts: SCRIPT_SETS[row[6]],
  strokeCount: row[7],
  radical: row[8],
  radicalForm: row[9] || row[8],
  remainingStrokes: row[10],
  layout: LAYOUTS[row[11]],
  sounds: [...row[12]],
  meaningPart: unpackName(row[13]),
  components: row[14],
  excerpt: row[15] ? { glyph: row[15][0], strokes: unpackStrokeSet(row[15][1]) } : null,
  mainPartCount: row[16],
  subject: row[17] || row[1] || row[0],
  inTraditional: row[18] || null,
  asPart: row[19] || null,
});

type PartRow = [glyph: string, standsFor: string, role: number, strokes: number, ...parts: PartRow[]];

const packPart = ({ glyph, standsFor, role, strokes, parts }: GlyphPart): PartRow => [
  glyph ?? '',
  standsFor ?? '',
  PART_ROLES.indexOf(role),
  packStrokeSet(strokes),
  ...parts.map(packPart),
];

const unpackPart = ([glyph, standsFor, role, strokes, ...parts]: PartRow): GlyphPart => ({
  glyph: glyph || null,
  standsFor: standsFor || null,
  role: PART_ROLES[role],
  strokes: unpackStrokeSet(strokes),
  parts: parts.map(unpackPart),
});

const packSide = ({ strokes, part, spans }: Side) =>
  [
    packStrokeSet(strokes),
    packName(part),
    ...spans.map(({ stroke, from, to }) => [stroke, from, to] as const),
  ] as const;

const unpackSide = ([strokes, part, ...spans]: ReturnType<typeof packSide>): Side => ({
  strokes: unpackStrokeSet(strokes),
  part: unpackName(part),
  spans: spans.map(([stroke, from, to]) => ({ stroke, from, to })),
});

const packResemblance = ({ glyph, scripts, contrast: { kind, sides } }: Resemblance) =>
  [glyph, packScripts(scripts), DIFFERENCE_KINDS.indexOf(kind), packSide(sides[0]), packSide(sides[1])] as const;

const unpackResemblance = ([glyph, scripts, kind, own, other]: ReturnType<typeof packResemblance>): Resemblance => ({
  glyph,
  scripts: SCRIPT_SETS[scripts],
  contrast: { kind: DIFFERENCE_KINDS[kind], sides: [unpackSide(own), unpackSide(other)] },
});

export const packStructure = (structure: GlyphStructure) =>
  [
    structure.parts.map(packPart),
    packStrokeSet(structure.radicalStrokes),
    structure.origin,
    structure.resemblances.map(packResemblance),
    structure.containers,
    structure.divergentForm ?? '',
    structure.senseNotes.borrowed,
    structure.senseNotes.stray,
  ] as const;

export function unpackStructure(row: ReturnType<typeof packStructure>): GlyphStructure {
  const [parts, radicalStrokes, origin, resemblances, containers, divergentForm, borrowed, stray] = row;
  return {
    parts: parts.map(unpackPart),
    radicalStrokes: unpackStrokeSet(radicalStrokes),
    origin,
    resemblances: resemblances.map(unpackResemblance),
    containers,
    divergentForm: divergentForm || null,
    senseNotes: { borrowed, stray },
  };
}

export interface BareRow {
  code: number;
  radical: string;
  form: string;
  remaining: number;
  reading: string;
  scripts: number;
}

export const packBareGlyph = ({ glyph, radical, radicalForm, remainingStrokes, readings, scripts }: BareGlyph) => [
  codeOfGlyph(glyph),
  radical,
  radicalForm,
  remainingStrokes,
  readings[0],
  packScripts(scripts),
];

export const unpackBareGlyph = ({ code, radical, form, remaining, reading, scripts }: BareRow): BareGlyph => ({
  glyph: String.fromCodePoint(code),
  radical,
  radicalForm: form,
  remainingStrokes: remaining,
  readings: [reading],
  scripts: SCRIPT_SETS[scripts],
});

export const LINKS_SCHEMA = `
  CREATE TABLE catalogue (glyphs TEXT NOT NULL, radicals TEXT NOT NULL);
  CREATE TABLE structure (code INTEGER PRIMARY KEY, facts TEXT NOT NULL);
  CREATE TABLE bare_radical (code INTEGER PRIMARY KEY, radical TEXT NOT NULL, form TEXT NOT NULL,
    remaining INTEGER NOT NULL, reading TEXT NOT NULL, scripts INTEGER NOT NULL);
  CREATE TABLE old_forms (code INTEGER PRIMARY KEY, forms TEXT NOT NULL)`;

/** The key of a glyph's row. Text that isn't one glyph gets one that no row has. */
export const codeOfGlyph = (glyph: string): number => ([...glyph].length === 1 && glyph.codePointAt(0)) || 0;
