import type { Script } from '../text';
import type { WordLookup } from './word';

export interface GlyphScript {
  /** How simplified text usually writes it. */
  simplified: string;
  /** The one script that uses it, if only one does. */
  onlyIn: Script | null;
}

export function scriptOfGlyph(glyph: string, lookUp: WordLookup): GlyphScript {
  const words = lookUp(glyph) ?? [];
  if (words.length === 0) return { simplified: glyph, onlyIn: null };
  const isAbsentFrom = (script: Script) => words.every((word) => word[script] !== glyph);
  return {
    simplified: words[0].simplified,
    onlyIn: isAbsentFrom('simplified') ? 'traditional' : isAbsentFrom('traditional') ? 'simplified' : null,
  };
}

/** The script that most of a text's telling glyphs belong to. Simplified when there are none. */
export function mainScript(glyphs: readonly GlyphScript[]): Script {
  const count = (script: Script) => glyphs.filter(({ onlyIn }) => onlyIn === script).length;
  return count('traditional') > count('simplified') ? 'traditional' : 'simplified';
}
