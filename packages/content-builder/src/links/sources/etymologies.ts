import { requireData } from '../../package-files';
import { isInSystemFonts, type PartRole } from '@mandarin/content/links';
import { numberedPinyin } from '@mandarin/content/pinyin';
import { partName } from '../part-names';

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
  origin: string | null;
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
/** Sentences that only repeat what the list of parts and the other script's form already show. */
const REPEATS = /^(Phonosemantic compound|Simplified form of .\.|. represents the meaning and|Origin unclear\.$)/u;

const isPrintable = (sentence: string) => [...sentence].every((sign) => sign < '\u2500' || isInSystemFonts(sign));

function originNote(notes: string): string | null {
  const sentences = [...notes]
    .map((sign) => partName(sign).glyph)
    .join('')
    .trim()
    .split(/(?<=\.)\s+/)
    .filter((sentence) => !REPEATS.test(sentence));
  // Later sentences lean on earlier ones, so the note ends before the first that a phone's fonts may not show.
  const end = sentences.findIndex((sentence) => !isPrintable(sentence));
  return sentences.slice(0, end < 0 ? undefined : end).join(' ') || null;
}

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
        origin: originNote(notes),
        meaning: definition,
        reading: pinyin ? numberedPinyin(pinyin) : null,
      },
    ]),
  );
}
