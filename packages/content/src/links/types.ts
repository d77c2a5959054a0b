import type { Script } from '../text';

export const LAYOUTS = [
  'left-right',
  'top-bottom',
  'half-enclosed',
  'enclosed',
  'triangle',
  'overlaid',
  'single',
] as const;
export type Layout = (typeof LAYOUTS)[number];

/** Where a part sits in a glyph. A "nested" one is a part of a part. */
export const POSITIONS = [
  'left',
  'right',
  'top',
  'bottom',
  'middle',
  'outside',
  'inside',
  'overlaid',
  'nested',
] as const;
export type Position = (typeof POSITIONS)[number];

/** "Shorthand" took the place of another part in simplification, and "shape" claims nothing. */
export const PART_ROLES = ['shape', 'meaning', 'sound', 'picture', 'shorthand'] as const;
export type PartRole = (typeof PART_ROLES)[number];

export interface GlyphPart {
  /** What its strokes look like; null for a shape without a name. */
  glyph: string | null;
  /** The character that it is a form of: 水 for 氵, and 肉 for the 月 of 肚. */
  standsFor: string | null;
  role: PartRole;
  /** Indexes into the strokes of the whole glyph. */
  strokes: number[];
  parts: GlyphPart[];
}

/** Some strokes of a glyph: how a part without a drawing of its own is shown. */
export interface Excerpt {
  glyph: string;
  strokes: number[];
}

/** What a list needs to know of a glyph, or of a named part. */
export interface LinkedGlyph {
  glyph: string;
  /** The id of its character, for learned marks and packs. */
  id: string;
  /** Numbered pinyin, the main reading first. A mere part may have none. */
  readings: string[];
  meaning: string;
  level: number | null;
  /** Taught, or often met in print. */
  common: boolean;
  /** The scripts whose lists show it. A mere part is in none. */
  scripts: readonly Script[];
  strokeCount: number;
  /** The full form of its radical, and the form that the radical takes here. */
  radical: string;
  radicalForm: string;
  /** Its strokes besides the radical. */
  remainingStrokes: number;
  layout: Layout;
  /** The heads of the series that it belongs to: one as a rule, but 静 has 青 and 争. */
  sounds: string[];
  meaningPart: PartName | null;
  /** Its named parts at every depth, with repeats, as one string. */
  components: string;
  excerpt: Excerpt | null;
}

export interface PartName {
  glyph: string;
  standsFor: string | null;
}

export interface Radical {
  /** The full form, which is also its id. */
  glyph: string;
  name: string;
  /** The forms that some character uses, the commonest first. */
  forms: string[];
}

export interface Resemblance {
  glyph: string;
  scripts: readonly Script[];
  /** The strokes that tell the two apart: those of the glyph that this is listed under, and those of this one. */
  ownStrokes: number[];
  otherStrokes: number[];
  /** Set where the difference is one whole part of this glyph. */
  otherPart: PartName | null;
}

/** An "origin" is the accepted history of a glyph. An "aid" only helps to remember it. */
export const ORIGIN_KINDS = ['origin', 'aid'] as const;

/** Why a glyph looks as it does, model-written. */
export interface Origin {
  kind: (typeof ORIGIN_KINDS)[number];
  text: string;
}

/** What is stored for each glyph besides its line in the catalogue. */
export interface GlyphStructure {
  parts: GlyphPart[];
  radicalStrokes: number[];
  origin: Origin | null;
  /** The closest first. */
  resemblances: Resemblance[];
  /** The glyphs that contain this one, the taught and common ones first, as one string. */
  containers: Partial<Record<Position, string>>;
  /** Its form in the other script, where that takes its sound from elsewhere (鸡 and 雞). */
  divergentForm: string | null;
}
