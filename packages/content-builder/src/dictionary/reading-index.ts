import { packRanks, TAIWAN_READING_HANDICAP, type Entry } from '@mandarin/content/dictionary';
import { toneless } from '@mandarin/content/pinyin';
import { sideReadings, type TaiwanReadings } from '@mandarin/content/regional';
import { readingKey } from '@mandarin/content/search';
import { uniqueBy } from '../collections';
import { isSingleGlyph } from '../entries/draft';
import type { Glyphs } from '../lexicon/glyphs-step';
import { ADVANCED_BAND } from '../lexicon/hsk';
import { ranksByKey } from './spelling-index';

/** A way to type a word. Its handicap multiplies the word's rank, so that a dictionary reading wins a close call. */
interface Typing {
  syllables: string[];
  handicap: number;
}

const HANDICAP = { none: 1, slight: 4, heavy: 20 };
const INITIALS = { reach: 30_000, longestWord: 6, perKey: 60 };
/** A rarer word that Taiwan only gives other tones is found by its letters, which few words share. */
const TAIWAN_TONES_REACH = 30_000;

const toneOf = (syllable = '') => syllable.slice(-1);
const withTone = (syllable: string, tone: string) => syllable.replace(/\d$/, tone);

/** Each gives the syllables as a learner might type them instead. */
function respellings(entry: Entry, { glyphs }: Glyphs) {
  const characters = entry.simplified.match(/[\p{L}\p{N}]/gu) ?? [];
  const fullTone = (syllable: string, at: number) =>
    glyphs
      .get(characters[at])
      ?.readings.find(({ pinyin }) => toneOf(pinyin) !== '5' && withTone(pinyin, '5') === syllable)?.pinyin;
  type Respell = (syllable: string, at: number, all: string[]) => string;
  const rules: [number, Respell][] = [
    // Textbooks print the changed tones of 一 and 不, so these are as good as the dictionary's.
    [
      HANDICAP.none,
      (syllable, at, all) => {
        if (at === all.length - 1 || !/^(一yi1|不bu4)$/.test(characters[at] + syllable)) return syllable;
        return withTone(syllable, /[45]/.test(toneOf(all[at + 1])) ? '2' : '4');
      },
    ],
    // kě yǐ is heard as ké yǐ.
    [
      HANDICAP.heavy,
      (syllable, at, all) => (toneOf(syllable) + toneOf(all[at + 1]) === '33' ? withTone(syllable, '2') : syllable),
    ],
    // xiè xie, typed as xiè xiè.
    [
      HANDICAP.slight,
      (syllable, at) => (at > 0 && toneOf(syllable) === '5' ? (fullTone(syllable, at) ?? syllable) : syllable),
    ],
    [HANDICAP.slight, (syllable) => (syllable === 'r5' ? 'er2' : syllable)],
    // There is no "lue" or "nue" to be mistaken for.
    [HANDICAP.none, (syllable) => syllable.replace('üe', 'ue')],
    [HANDICAP.heavy, (syllable) => syllable.replace('ü', 'u')],
  ];
  return rules;
}

function typingsOf(entry: Entry, glyphs: Glyphs, inTaiwan: readonly string[]): Typing[] {
  const typing = (pinyin: string, handicap: number) => ({
    syllables: pinyin
      .toLowerCase()
      .split(' ')
      .filter((syllable) => /[a-zê]/.test(syllable)),
    handicap,
  });
  const others = [entry.taiwanPinyin ?? [], entry.otherPinyin].flat().filter((pinyin) => !inTaiwan.includes(pinyin));
  // Dozens of characters share a syllable, and those that are HSK 1-6 words by themselves should lead.
  const isMinorCharacter = isSingleGlyph(entry) && (entry.hskLevel ?? ADVANCED_BAND) === ADVANCED_BAND;
  const typings = [
    typing(entry.pinyin, isMinorCharacter ? HANDICAP.slight : HANDICAP.none),
    ...others.map((pinyin) => typing(pinyin, HANDICAP.heavy)),
    ...inTaiwan.map((pinyin) => typing(pinyin, TAIWAN_READING_HANDICAP)),
  ];
  for (const [handicap, respell] of respellings(entry, glyphs)) {
    for (const known of [...typings]) {
      const syllables = known.syllables.map(respell);
      if (syllables.some((syllable, at) => syllable !== known.syllables[at])) {
        typings.push({ syllables, handicap: Math.max(handicap, known.handicap) });
      }
    }
  }
  return typings.sort((a, b) => a.handicap - b.handicap);
}

/** 学生 is "xs" and "xsh". */
function initialsOf({ pinyin }: Entry): string[] {
  const initials = pinyin.toLowerCase().match(/(?<=^| )(?!r5)(?:[zcs]h|[a-z])/g) ?? [];
  if (initials.length < 2 || initials.length > INITIALS.longestWord) return [];
  return initials.reduce((keys, initial) => keys.flatMap((key) => [key + initial, key + initial[0]]), ['']);
}

export function readingTables(ranked: readonly Entry[], glyphs: Glyphs, taiwanReadings: TaiwanReadings) {
  const reading = ranked.flatMap((entry, index) => {
    const inTaiwan = sideReadings(taiwanReadings, entry.traditional, entry.pinyin, 'mainland')
      .map(({ pinyin }) => pinyin)
      .filter(
        (pinyin) => index < TAIWAN_TONES_REACH || isSingleGlyph(entry) || toneless(pinyin) !== toneless(entry.pinyin),
      );
    const keys = typingsOf(entry, glyphs, inTaiwan).map(({ syllables, handicap }) => ({
      ...readingKey(syllables.join(' ')),
      handicap,
    }));
    return uniqueBy(keys, ({ letters, shape }) => letters + shape)
      .filter(({ letters }) => letters)
      .map(({ letters, shape, handicap }) => [letters, shape, index + 1, handicap]);
  });
  const initials = [...ranksByKey(ranked.slice(0, INITIALS.reach), initialsOf)].map(([key, ranks]) => [
    key,
    packRanks(ranks.slice(0, INITIALS.perKey)),
  ]);
  return { reading, initials };
}
