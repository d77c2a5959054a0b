import { oncePerPack } from '../pack';
import { hanGlyphs, type Region } from '../text';

export const TAIWAN_READINGS_PART = 'taiwan-readings';

/** How Taiwan reads a character or a word, alone and in any longer word that has no rule of its own. */
export interface ReadingRule {
  /** One for each script in which it holds. */
  spellings: string[];
  /** The dictionary's. In lower case it fits a name too, and with a capital only a name. */
  pinyin: string;
  /** In lower case, a syllable for each of `pinyin`. */
  taiwan: string;
  /** Another reading that is heard there. */
  also?: string;
}

interface Matcher {
  glyphs: string[];
  syllables: string[];
  rule: ReadingRule;
}

/** By first glyph, the longest first. */
export type TaiwanReadings = ReadonlyMap<string, readonly Matcher[]>;

// Plain lines rather than SQLite: with Taiwan usage, the first screen needs them.
export const packReadingRules = (rules: readonly ReadingRule[]): Uint8Array =>
  new TextEncoder().encode(
    rules
      .map(({ spellings, pinyin, taiwan, also }) => [spellings.join(' '), pinyin, taiwan, also].join('\t'))
      .join('\n'),
  );

function unpackReadingRules(bytes: Uint8Array): ReadingRule[] {
  const lines = new TextDecoder().decode(bytes).split('\n').filter(Boolean);
  return lines.map((line) => {
    const [spellings, pinyin, taiwan, also] = line.split('\t');
    return { spellings: spellings.split(' '), pinyin, taiwan, also: also || undefined };
  });
}

export function indexReadingRules(rules: readonly ReadingRule[]): TaiwanReadings {
  const matchers = rules.flatMap((rule) =>
    rule.spellings.map((spelling) => ({ glyphs: [...spelling], syllables: rule.pinyin.split(' '), rule })),
  );
  const index = new Map<string, Matcher[]>();
  for (const matcher of matchers.sort((a, b) => b.glyphs.length - a.glyphs.length)) {
    index.set(matcher.glyphs[0], [...(index.get(matcher.glyphs[0]) ?? []), matcher]);
  }
  return index;
}

export const taiwanReadings = oncePerPack(async (pack) =>
  indexReadingRules(unpackReadingRules(await pack.bytes(TAIWAN_READINGS_PART))),
);

const matcherAt = (readings: TaiwanReadings, glyphs: readonly string[], syllables: readonly string[], start: number) =>
  readings.get(glyphs[start])?.find((matcher) =>
    matcher.glyphs.every((glyph, at) => {
      const syllable = syllables[start + at];
      return glyph === glyphs[start + at] && [syllable, syllable?.toLowerCase()].includes(matcher.syllables[at]);
    }),
  );

const SYLLABLE = /[a-zêü]+[1-5]/gi;

const inCaseOf = (model: string, syllable: string) =>
  /^[A-Z]/.test(model) ? syllable[0].toUpperCase() + syllable.slice(1) : syllable;

/**
 * Taiwan's reading of a text in either script, given the dictionary's. Letters and punctuation are passed over, and
 * pinyin that doesn't pair up with the characters is left as it is.
 */
export function taiwanReading(readings: TaiwanReadings, text: string, pinyin: string): string {
  if (![...text].some((glyph) => readings.has(glyph))) return pinyin;
  const [glyphs, syllables] = [hanGlyphs(text), pinyin.match(SYLLABLE) ?? []];
  if (glyphs.length !== syllables.length) return pinyin;
  const read: string[] = [];
  while (read.length < syllables.length) {
    const matcher = matcherAt(readings, glyphs, syllables, read.length);
    read.push(...(matcher?.rule.taiwan.split(' ') ?? [syllables[read.length]]));
  }
  let at = 0;
  return pinyin.replace(SYLLABLE, (syllable) => inCaseOf(syllable, read[at++]));
}

/** A reading that an entry names beside the one that leads. */
export interface SideReading {
  /** `also` is a second reading in Taiwan, and `shared` one that is the mainland's too. */
  kind: Region | 'also' | 'shared';
  pinyin: string;
}

/** The other side's reading of a word where it differs, and a second one of Taiwan's. */
export function sideReadings(readings: TaiwanReadings, text: string, pinyin: string, region: Region): SideReading[] {
  const taiwan = taiwanReading(readings, text, pinyin);
  const glyphs = [...text];
  const matcher = matcherAt(readings, glyphs, pinyin.split(' '), 0);
  const also = matcher?.glyphs.length === glyphs.length && matcher.rule.also && inCaseOf(pinyin, matcher.rule.also);
  const otherSide: SideReading =
    region === 'mainland'
      ? { kind: 'taiwan', pinyin: taiwan }
      : { kind: also === pinyin ? 'shared' : 'mainland', pinyin };
  const sides = taiwan === pinyin ? [] : [otherSide];
  return also && also !== pinyin ? [...sides, { kind: 'also', pinyin: also }] : sides;
}
