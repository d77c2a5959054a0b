import type { Entry } from '../dictionary';
import { toneless } from '../pinyin';
import { isName } from '../senses';
import { inRunningForms, type Script } from '../text';
import { sharedWords } from './candidates';

export interface Clues {
  /** The word as the row writes it, in one script or both. */
  forms: readonly string[];
  readings: readonly string[];
  meaning: string;
  /** The one that the list is mostly written in. */
  script: Script;
  meaningOf(entry: Entry): string;
  isEveryday(entry: Entry): boolean;
}

/** A syllable without a tone fits any: lists drop tones, and disagree on which are neutral. */
function fitsReading({ pinyin }: Entry, reading: string): boolean {
  const syllables = pinyin.toLowerCase().split(' ');
  return (
    toneless(pinyin) === toneless(reading) &&
    reading
      .split(' ')
      .every((syllable, at) => syllable === syllables[at] || `${syllable}${syllables[at]}`.includes('5'))
  );
}

/** The entry that a row means, among those spelled like it. Each clue only narrows what the ones before it left. */
export function chooseEntry(candidates: readonly Entry[], clues: Clues): Entry {
  const { forms, meaning, script } = clues;
  const readings = clues.readings.map((reading) => reading.toLowerCase());
  const hasToneless = readings.some((reading) => !/[1-4]/.test(reading));
  const isWritten = (spelling: string) => forms.some((form) => inRunningForms(form) === inRunningForms(spelling));
  const isReadSo = (entry: Entry) => readings.includes(entry.pinyin.toLowerCase());
  const hasJustTheseForms = ({ simplified, traditional }: Entry) =>
    forms.includes(simplified) &&
    forms.includes(traditional) &&
    forms.every((form) => form === simplified || form === traditional);
  const scores: ((entry: Entry) => boolean | number)[] = [
    (entry) => isWritten(entry.simplified) || isWritten(entry.traditional),
    (entry) => readings.some((reading) => toneless(reading) === toneless(entry.pinyin)),
    (entry) => !hasToneless && isReadSo(entry),
    (entry) => readings.some((reading) => fitsReading(entry, reading)),
    // As this app exports it.
    (entry) => meaning === clues.meaningOf(entry) && hasJustTheseForms(entry) && 1 + Number(isReadSo(entry)),
    // Before the traditional form, for which some programs give a rare one.
    (entry) => sharedWords(meaning, entry) > 0,
    (entry) => forms.length > 1 && (entry.variantOf.length === 0 || clues.isEveryday(entry)),
    (entry) => forms.length > 1 && isWritten(entry.simplified) && isWritten(entry.traditional),
    (entry) => isWritten(entry[script]),
    (entry) => entry.pinyin.toLowerCase() === readings[0],
    (entry) => !isName(entry) || clues.readings.includes(entry.pinyin),
    (entry) => sharedWords(meaning, entry),
    (entry) => forms.length > 1 && hasJustTheseForms(entry),
    clues.isEveryday,
  ];
  return scores.reduce((left, score) => {
    if (left.length === 1) return left;
    const points = left.map((entry) => Number(score(entry)));
    const best = Math.max(...points);
    return left.filter((_, index) => points[index] === best);
  }, candidates)[0];
}
