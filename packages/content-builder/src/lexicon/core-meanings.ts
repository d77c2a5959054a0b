import { join } from 'node:path';
import type { Entry } from '@mandarin/content/dictionary';
import { groupBy } from '../collections';
import { CorpusError } from '../corpora/corpus-error';
import { readLines } from '../corpora/files';
import { WRITTEN_FOLDER } from '../paths';
import { isSingleGlyph } from '../entries/draft';
import { everydayFirst, phrasesOf, stemsOf, withoutBrackets } from '../entries/senses';

export const CORE_MEANINGS_FILE = join(WRITTEN_FOLDER, 'meanings.txt');

const LINE = /^(\p{Script=Han})(?: (\p{Script=Han}))?(?: ([a-zü]+[1-5]))? \| (.+)$/u;

export interface CoreMeaning {
  /** The reading and form that a learner meets first. */
  entry: Entry;
  meaning: string;
}

/** What our own list says that a character means, by simplified glyph. `entries` come commonest first. */
export function readCoreMeanings(entries: readonly Entry[], file = CORE_MEANINGS_FILE): Map<string, CoreMeaning> {
  const byGlyph = groupBy(entries.filter(isSingleGlyph), (entry) => entry.simplified);
  const meanings = new Map<string, CoreMeaning>();
  readLines(file).forEach((line, index) => {
    if (line.startsWith('#')) return;
    const [, glyph, form, pinyin, meaning] = LINE.exec(line) ?? [];
    const entry = byGlyph
      .get(glyph)
      ?.find((found) => (!form || found.traditional === form) && (!pinyin || found.pinyin.toLowerCase() === pinyin));
    if (!entry) throw new CorpusError(file, index + 1, `"${line}" names no entry of the dictionary`);
    meanings.set(glyph, { entry, meaning });
  });
  return meanings;
}

const isVerb = (phrase: string) => phrase.startsWith('to ');

/** 0 when a sense says the phrase, 0.5 when it mentions its words, and null when it does neither. */
function distance(sense: string, phrase: string): number | null {
  const stems = stemsOf(phrase);
  if (stems.length === 0) return null;
  // A grammar word's sense may be all in brackets.
  const phrases = withoutBrackets(sense) ? phrasesOf(sense) : [sense];
  const said = phrases.filter((own) => isVerb(own) === isVerb(phrase));
  if (said.some((own) => stemsOf(own).join() === stems.join())) return 0;
  return said.some((own) => stems.every((stem) => stemsOf(own).includes(stem))) ? 0.5 : null;
}

/** Puts first the senses that say what the core meaning says, in its order. */
export function leadWithCoreMeaning({ entry, meaning }: CoreMeaning): void {
  const phrases = phrasesOf(meaning);
  const placesBy = phrases.map((phrase, at) => {
    // Once a sense says "to hold", another that only mentions holding has no claim.
    const isSaid = entry.senses.some((sense) => distance(sense, phrase) === 0);
    return (sense: string) => {
      const away = distance(sense, phrase);
      return away === null || (isSaid && away > 0) ? Infinity : at + away;
    };
  });
  const placeOf = (sense: string) => Math.min(phrases.length, ...placesBy.map((place) => place(sense)));
  // When nothing matches its first words, the dictionary says them otherwise, and its own order stands.
  if (entry.senses.some((sense) => placeOf(sense) < 1)) {
    entry.senses = everydayFirst(entry.senses.toSorted((a, b) => placeOf(a) - placeOf(b)));
  }
}
