// What the English beside a sentence gives away.
import { isProperNoun, readingOf, type Word, type WordLookup } from '@mandarin/content/annotate';
import type { Entry } from '@mandarin/content/dictionary';
import { addTo, groupBy, memoized } from '../../collections';
import { stemsOf } from '../../entries/senses';
import type { SentencePair } from '../../sentences/readers';
import { isInPair } from '../../annotator-training/labels';
import { isName, type Label, type Lesson } from '../../annotator-training/lesson';

const NAMELESS_SENTENCES = 7000;
const MOST_OF_NAME = 3;
const NAMED_WEIGHT = 0.6;
const NAME_DOUBT = 3;
const LONGEST_SENTENCE = 40;
/** A word that is in more of the translations than this is there by chance too often. */
const MOST_BACKGROUND = 0.01;
/** Of the commonest reading's uses. A rarer reading is less likely than a chance match: 雨 yù is "to rain". */
const LEAST_SHARE = 0.03;
const FIRST_SENSES = 4;
const MOST_OF_READING = 150;
const HINT_WEIGHT = 0.3;

const spreadOver = <Item>(items: readonly Item[], count: number) =>
  items.filter((_, at) => at % Math.ceil(items.length / count) === 0);

/** A sentence whose English has no name has none either, and one whose English starts with a name does too. */
export function translatedNameLessons(pairs: readonly SentencePair[]): Lesson[] {
  // Inside a sentence, "Mike" and "Rose" have their capitals often enough to be doubted at its start.
  const inside = new Map<string, number>();
  for (const { english } of pairs)
    for (const word of english.match(/(?<=[a-z,] )[A-Za-z]+/g) ?? []) addTo(inside, word);
  const isUnusual = (word: string) => (inside.get(word.toLowerCase()) ?? 0) <= NAME_DOUBT * (inside.get(word) ?? 0);
  const hasName = (english: string) =>
    /[^.!?"] (?!I\b)[A-Z]/.test(english) || (english.match(/[A-Z][a-z]+/g) ?? []).some(isUnusual);
  const short = pairs.filter(({ chinese }) => chinese.length <= LONGEST_SENTENCE);
  const nameless = short.filter(({ english }) => !hasName(english));

  // A name that opens sentences with the same two glyphs again and again is no chance.
  const openings = groupBy(
    short,
    ({ chinese, english }) => `${/^[A-Z][a-z]+(?= [a-z])/.exec(english)?.[0] ?? ''} ${chinese.slice(0, 2)}`,
  );
  const named = [...openings].flatMap(([opening, group]) =>
    /^\w/.test(opening) && isUnusual(opening.split(' ')[0]) && group.length > 1 ? group.slice(0, MOST_OF_NAME) : [],
  );
  return [
    ...spreadOver(nameless, NAMELESS_SENTENCES).map(({ chinese }): Lesson => ({
      text: chinese,
      allows: (_, span) => !span.shape,
      isPlain: true,
    })),
    ...named.map(({ chinese }): Lesson => ({
      text: chinese,
      allows: ({ from, to }, span) => from > 0 || (to > 1 && isName(span)),
      weight: NAMED_WEIGHT,
    })),
  ];
}

/** Where the English has a meaning of only one of a character's readings ("grow", "long"), that is its reading. */
export function hintedLessons(pairs: readonly SentencePair[], entries: readonly Entry[], lookUp: WordLookup): Lesson[] {
  const stemsOfText = memoized(stemsOf);
  const translations = pairs.map(({ english }) => new Set(english.split(' ').flatMap(stemsOfText)));
  const background = new Map<string, number>();
  for (const stems of translations) for (const stem of stems) addTo(background, stem, 1 / pairs.length);
  const sensesById = new Map(entries.map(({ id, senses }) => [id, senses]));
  const stemsOfWord = (word: Word) =>
    (sensesById.get(word.id) ?? []).slice(0, FIRST_SENSES).flatMap((sense) => stemsOf(sense.replace(/\(.*?\)/g, '')));

  const tellingStems = memoized((glyph: string) => {
    const words = lookUp(glyph).filter(
      (word) => !isProperNoun(word) && word.frequency > LEAST_SHARE * lookUp(glyph)[0].frequency,
    );
    const readings = [...groupBy(words, readingOf)].map(([reading, group]) => ({
      reading,
      stems: group.flatMap(stemsOfWord),
    }));
    const isTelling = (stem: string) =>
      (background.get(stem) ?? 0) < MOST_BACKGROUND &&
      readings.filter(({ stems }) => stems.includes(stem)).length === 1;
    // A particle is never translated, so only its rivals would ever be seen.
    const isGrammatical = words.some(({ wordClasses }) => /^[updc]/.test(wordClasses));
    return readings.length < 2 || isGrammatical
      ? []
      : readings.map(({ reading, stems }) => ({ reading, stems: stems.filter(isTelling) }));
  });

  const sightings = new Map<string, number>();
  return pairs.flatMap(({ chinese: text }, index) => {
    const labels = text.split('').flatMap((glyph, at): Label[] => {
      const shown = tellingStems(glyph).filter(({ stems }) => stems.some((stem) => translations[index].has(stem)));
      if (shown.length !== 1 || isInPair(text, at, lookUp) || text.indexOf(glyph) !== text.lastIndexOf(glyph))
        return [];
      const [{ reading }] = shown;
      addTo(sightings, glyph + reading);
      const isWanted = (sightings.get(glyph + reading) ?? 0) <= MOST_OF_READING;
      return isWanted ? [{ at, fits: (word) => readingOf(word) === reading }] : [];
    });
    return labels.length > 0 ? [{ text, labels, weight: HINT_WEIGHT }] : [];
  });
}
