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

/** How one script uses a glyph. */
export interface GlyphUse {
  /** The id of its character. */
  id: string;
  /** What a learner's cards call it: its character's id, unless it is not that character's usual form. */
  subject: string;
  /** Its everyday readings in numbered pinyin, the main one first. A mere part may have none. */
  readings: string[];
  meaning: string;
  level: number | null;
}

/** What a list needs to know of a glyph, or of a named part. */
export interface LinkedGlyph extends GlyphUse {
  glyph: string;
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
  /** How many of those, from the first, make up the whole glyph. It is 0 if one of its main parts has no name. */
  mainPartCount: number;
  /** What it means as a part, where we have written that down: 元 is a head there. */
  asPart: string | null;
  excerpt: Excerpt | null;
  /** Set where both scripts write it, for different words: 后 is only an empress in traditional text. */
  inTraditional: GlyphUse | null;
}

/** All that is known of a glyph without strokes. */
export type BareGlyph = Pick<
  LinkedGlyph,
  'glyph' | 'readings' | 'scripts' | 'radical' | 'radicalForm' | 'remainingStrokes'
>;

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

/** A length of one stroke, in shares of the way from where it starts. */
export interface StrokeSpan {
  stroke: number;
  from: number;
  to: number;
}

/** What one of two look-alikes has that the other lacks. */
export interface Side {
  strokes: number[];
  /** Set where those strokes are one whole part of the first division, and unless it has moved, the other glyph lacks it. */
  part: PartName | null;
  /** The ends that run further than in the other glyph, the plainest first. */
  spans: StrokeSpan[];
}

/**
 * Two glyphs differ in some "strokes", in the "reach" of a stroke, in a part that has "moved", in that the first is
 * "wider" or "narrower", or in too much to name, so that only their "outline" is alike.
 */
export const DIFFERENCE_KINDS = ['strokes', 'reach', 'moved', 'wider', 'narrower', 'outline'] as const;

export interface Difference {
  kind: (typeof DIFFERENCE_KINDS)[number];
  /** That of the glyph whose list this is in, then that of its look-alike. */
  sides: [Side, Side];
}

export interface Resemblance {
  glyph: string;
  scripts: readonly Script[];
  contrast: Difference;
}

export const OLD_SCRIPTS = ['oracle', 'bronze', 'seal'] as const;

/** A tracing of an early form. Its SVG path has y pointing up. */
export interface OldForm {
  script: (typeof OLD_SCRIPTS)[number];
  width: number;
  height: number;
  path: string;
}

/** An "origin" is the accepted history of a glyph. An "aid" only helps to remember it. */
export const ORIGIN_KINDS = ['origin', 'aid'] as const;

/** Why a glyph looks as it does, model-written. */
export interface Origin {
  kind: (typeof ORIGIN_KINDS)[number];
  text: string;
}

/** What the dictionary's words tell of a glyph's own senses. */
export interface SenseNotes {
  /** For each reading whose senses are really those of one word, a sense that names the word: 大 is dài in 大夫. */
  borrowed: [pinyin: string, sense: string][];
  /** The senses that no word bears out. */
  stray: string[];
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
  senseNotes: SenseNotes;
}
