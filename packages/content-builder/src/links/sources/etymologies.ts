import { requireData } from '../../package-files';
import type { PartRole } from '@mandarin/content/links';
import { numberedPinyin } from '@mandarin/content/pinyin';

interface SourceEtymology {
  notes: string;
  definition: string;
  pinyin?: string;
  components: { type: string; char: string; fragment?: number[] }[];
}

export interface ToldPart {
  /** Null where the source has no name for it. */
  source: string | null;
  role: PartRole;
  /** Pairs of a start and an end. An end may be left out, and a negative index counts from the last stroke. */
  ranges: number[];
}

export interface Etymology {
  parts: ToldPart[];
  isPicture: boolean;
  /** Never shown to learners: it has typos, and often tells of other parts than ours. */
  note: string;
  meaning: string;
  reading: string | null;
}

const UNNAMED = '◎';
const ROLES: Readonly<Record<string, PartRole>> = {
  meaning: 'meaning',
  sound: 'sound',
  iconic: 'picture',
  simplified: 'shorthand',
};

/** What chinese-lexicon tells of each character's origin, and of the role and strokes of its parts. */
export function readEtymologies(): Map<string, Etymology> {
  const source: Record<string, SourceEtymology> = requireData('chinese-lexicon/etymology/index.js').etymologies;
  return new Map(
    Object.entries(source).map(([glyph, { notes = '', definition = '', pinyin, components = [] }]) => [
      glyph,
      {
        parts: components
          .filter(({ type }) => type !== 'deleted')
          .map(({ type, char, fragment = [] }) => ({
            source: char === UNNAMED ? null : char,
            role: ROLES[type] ?? 'shape',
            ranges: fragment,
          })),
        isPicture: /pictograph/i.test(notes) && components.every(({ type }) => type !== 'sound' && type !== 'meaning'),
        note: notes,
        meaning: definition,
        reading: pinyin ? numberedPinyin(pinyin) : null,
      },
    ]),
  );
}
