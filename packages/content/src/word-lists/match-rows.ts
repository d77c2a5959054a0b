import { lookUpGlyphs } from '../characters';
import { spellingKey, type Dictionary, type Entry } from '../dictionary';
import { entrySubject } from '../flashcards';
import { entryMeanings } from '../senses';
import { type Script } from '../text';
import { candidatesFor } from './candidates';
import { chooseEntry } from './choose-entry';
import { headwordIn, type Headword } from './headword';
import { WORD_MAX_LENGTH } from './limits';
import { mapInBatches, type Pace } from './pace';
import { ownWords, type Identified, type Unknown } from './own-words';
import { looseReadingsIn, remainder, splitGloss } from './row-pinyin';
import type { ListRow, ListWord, UnreadRow, WordList } from './types';

const EXCERPT_LENGTH = 40;
const ROWS_THAT_TELL_THE_SCRIPT = 2000;
/** In a simplified list hardly any word has a traditional character, and in a traditional one about half do. */
const LEAST_TRADITIONAL_SHARE = 0.2;

function scriptOf({ simplifiedGlyphs }: Dictionary, rows: readonly ListRow[]): Script {
  const sample = rows.slice(0, ROWS_THAT_TELL_THE_SCRIPT);
  const traditional = sample.filter(({ word }) => (simplifiedGlyphs.get(word[0]) ?? word[0]) !== word[0]);
  return traditional.length > Math.max(1, LEAST_TRADITIONAL_SHARE * sample.length) ? 'traditional' : 'simplified';
}

function faultOf({ word, isTitle }: ListRow, headword: Headword | null): UnreadRow['reason'] | null {
  if (word.includes('\ufffd')) return 'garbled';
  if (!headword) return 'noChinese';
  if (isTitle) return 'title';
  return headword.text.length > WORD_MAX_LENGTH ? 'tooLong' : null;
}

function cluesIn(
  { simplifiedGlyphs }: Dictionary,
  row: ListRow,
  headword: Headword,
  entries: readonly Entry[],
): Unknown {
  const keyOf = (text: string) => spellingKey(text, simplifiedGlyphs);
  const keys = entries.slice(0, 1).flatMap(({ simplified, traditional }) => [keyOf(simplified), keyOf(traditional)]);
  const spelling =
    headword.spellings.find((text) => keys.includes(keyOf(text)))?.replace(/[^\p{L}\p{N}]/gu, '') ?? headword.text;
  const isTwin = (twin: string) =>
    keyOf(twin) === keyOf(spelling) ||
    entries.some(({ simplified, traditional }) => twin === simplified || twin === traditional);
  const twins = [headwordIn(row.twin ?? '')?.text, headword.twin].filter((twin) => twin !== undefined);
  const forms = [spelling, ...twins.filter(isTwin).slice(0, 1)];
  const beside = splitGloss(headword.beside, spelling);
  const given = row.pinyin ? looseReadingsIn(row.pinyin, spelling) : beside.readings;
  const gloss = splitGloss(row.meaning ?? '', given.length > 0 ? '' : spelling);
  const meaning = (gloss.meaning || remainder(beside.meaning)).replaceAll('\n', '; ');
  return { forms, readings: given.length > 0 ? given : gloss.readings, meaning };
}

async function matchBatch(dictionary: Dictionary, rows: ListRow[], script: Script): Promise<(ListWord | UnreadRow)[]> {
  const { pack } = dictionary;
  const headwords = rows.map(({ word }) => headwordIn(word));
  const [entriesOf, usualMeaning] = await Promise.all([candidatesFor(dictionary, headwords), entryMeanings(pack)]);
  const candidates = headwords.map(entriesOf);
  const glyphs = await lookUpGlyphs(
    pack,
    candidates.flat().map(({ simplified }) => simplified),
  );
  const isEveryday = (entry: Entry) => entrySubject(entry, glyphs) === entry.simplified;
  /** As its card will show it. */
  const meaningOf = (entry: Entry) =>
    (isEveryday(entry) && glyphs.get(entry.simplified)?.meaning) || usualMeaning(entry);

  function entryFor(row: ListRow, headword: Headword, entries: Entry[]): Entry {
    if (entries.length === 1) return entries[0];
    const clues = cluesIn(dictionary, row, headword, entries);
    return chooseEntry(entries, { ...clues, script, meaningOf, isEveryday });
  }

  const results: (ListWord | UnreadRow)[] = [];
  const found = (index: number, word: Identified) => {
    const { line, groups, progress } = rows[index];
    results[index] = { line, groups, progress, ...word };
  };
  const unknowns = new Map<number, Unknown>();
  rows.forEach((row, index) => {
    const headword = headwords[index];
    const reason = faultOf(row, headword);
    if (reason || !headword) {
      results[index] = {
        line: row.line,
        reason: reason ?? 'noChinese',
        text: [...row.word].slice(0, EXCERPT_LENGTH).join(''),
      };
    } else if (candidates[index].length === 0) unknowns.set(index, cluesIn(dictionary, row, headword, []));
    else {
      const entry = entryFor(row, headword, candidates[index]);
      const { simplified, traditional, pinyin } = entry;
      found(index, {
        subjectId: entrySubject(entry, glyphs),
        simplified,
        traditional,
        pinyin,
        meaning: meaningOf(entry),
        isOwn: false,
      });
    }
  });
  const places = [...unknowns.keys()];
  (await ownWords(pack, [...unknowns.values()])).forEach((word, at) => found(places[at], word));
  return results;
}

/** Each row as a dictionary entry or one of the learner's own, or with the reason why it is neither. */
export async function matchRows(dictionary: Dictionary, rows: readonly ListRow[], pace: Pace): Promise<WordList> {
  const script = scriptOf(dictionary, rows);
  const results = await mapInBatches(rows, pace, (batch) => matchBatch(dictionary, batch, script));
  return {
    words: results.filter((result) => 'subjectId' in result),
    unread: results.filter((result) => 'reason' in result),
  };
}
