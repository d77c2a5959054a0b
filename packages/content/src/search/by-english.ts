import { unpackTokens } from '../annotate';
import {
  commonRanks,
  entriesByRank,
  isEveryday,
  unpackRanks,
  type Dictionary,
  type EnglishClass,
  type Entry,
  type SenseRecord,
} from '../dictionary';
import { termsAmong, termsStarting, type Term } from './english-terms';
import { baseForms, FILLER_WORDS, type EnglishPhrase, type Marker } from './english-words';
import type { Found, Hit } from './found';
import { LIKENESS, likeness } from './likeness';
import { isTelling, isWeighty, stemsOf } from './stems';

const ROWS_PER_COMPLETION = 2;
/** Of the entries that have every word of a phrase, so many of the commonest are read to see how they have them. */
const PHRASE_CANDIDATES = 60;
const LONGEST_PHRASE = 12;
const MARKED_CLASS: Record<Marker, EnglishClass> = { to: 'v', a: 'n' };
/** A dictionary brushes "one's teeth", or just "teeth". */
const POSSESSIVES = new Set('my your his her our their'.split(' '));
/** Before "not" or a subject these only help another verb, and have no word of their own in Chinese. */
const AUXILIARIES = new Set(['do', 'does', 'did']);
const AFTER_AUXILIARY = new Set('not i you he she it we they'.split(' '));

/** Each word as the index spells it, and then what it may be an inflection of. */
const formsOf = (words: readonly string[], { usSpellings, irregularForms }: Dictionary): string[][] =>
  words.map((word) => [word, ...baseForms(word, irregularForms)].map((form) => usSpellings.get(form) ?? form));

/** The terms that the phrase may stand for, the closest first. */
function readingsOf({ marker }: EnglishPhrase, forms: readonly string[][]): string[] {
  const typed = forms.map(([word]) => word);
  const uninflected = forms.flatMap(([, ...bases], inflected) =>
    bases.map((base) => typed.map((word, at) => (at === inflected ? base : word)).join(' ')),
  );
  const isOwned = (word: string, at: number) => at > 0 && at < typed.length - 1 && POSSESSIVES.has(word);
  const impersonal = typed.some(isOwned)
    ? [typed.map((word, at) => (isOwned(word, at) ? 'ones' : word)), typed.filter((word, at) => !isOwned(word, at))]
    : [];
  const phrases = [typed.join(' '), typed.join(''), ...uninflected, ...impersonal.map((words) => words.join(' '))];
  return phrases.flatMap((phrase) => (marker ? [`${marker} ${phrase}`, phrase] : [phrase]));
}

const allRanksOf = ({ senses, mentions }: Term) => unpackRanks(senses + mentions);

/** The entries with a gloss that has the words of a phrase, by how nearly that gloss says the same. */
async function entriesLike(dictionary: Dictionary, forms: readonly string[][], terms: readonly Term[]) {
  const weighed = forms.map((options) => ({ options, stems: stemsOf(options[0], dictionary) }));
  const telling = weighed.filter(({ options, stems }) => !FILLER_WORDS.has(options[0]) && stems.some(isTelling));
  const weighty = telling.filter(({ stems }) => stems.every(isWeighty));
  const needed = weighty.length ? weighty : telling;
  const holdersOf = (words: typeof weighed) =>
    commonRanks(
      words.map(({ options }) => terms.filter(({ term }) => options.includes(term)).flatMap(allRanksOf)),
    ).sort((a, b) => a - b);
  const candidates = new Set([...holdersOf(telling), ...(needed.length < telling.length ? holdersOf(needed) : [])]);
  const entries = await entriesByRank(dictionary, [...candidates].slice(0, PHRASE_CANDIDATES));

  const asked = weighed.flatMap(({ stems }) => stems);
  const hasWords = new RegExp(`^${needed.map(({ options }) => `(?=.*\\b(?:${options.join('|')}))`).join('')}`, 'i');
  const likenessOf = ({ senses }: Entry) =>
    senses
      .filter((sense) => hasWords.test(sense))
      .flatMap((sense) => [sense, ...sense.replace(/\([^)]*\)/g, '').split(';')])
      .filter((gloss) => hasWords.test(gloss))
      .reduce((best, gloss) => Math.max(best, likeness(asked, stemsOf(gloss, dictionary))), 0);
  return [...entries]
    .map(([rank, entry]) => ({ rank, likeness: likenessOf(entry) }))
    .filter((one) => one.likeness > 0)
    .sort((a, b) => b.likeness - a.likeness || a.rank - b.rank);
}

/** The rows of a term's written senses. "to book" has the verbs first, and "a book" the nouns. */
function senseHits({ term, written }: Term, marker: Marker | null): Hit[] {
  const records: SenseRecord[] = JSON.parse(written ?? '[]');
  const isMarked = ([wordClass]: SenseRecord) => Number(wordClass === (marker && MARKED_CLASS[marker]));
  return records
    .sort((a, b) => isMarked(b) - isMarked(a))
    .flatMap(([wordClass, label, words]) => {
      const sense = { wordClass, label };
      return words.map(([word, note]): Hit =>
        typeof word === 'number'
          ? { type: 'rank', rank: word, sense, note }
          : { type: 'phrase', phrase: { tokens: unpackTokens(word), english: term, note, origin: 'written' }, sense },
      );
    });
}

export interface EnglishFindings {
  found: Found;
  /** The text is a term just as it was typed, not an inflection of one. */
  isBaseForm: boolean;
  /** For a phrase, the entries that have its words without being it, the closest first. */
  near: { rank: number; likeness: number }[];
  /** The words of the terms that the text begins. */
  completed: number[];
  /** The words of a phrase that the index lacks in every form. */
  unknown: string[];
  /** The best translation of each word, for a phrase that has none as a whole. */
  wordByWord: Found;
}

export async function byEnglish(
  dictionary: Dictionary,
  phrase: EnglishPhrase,
  limit: number,
): Promise<EnglishFindings> {
  const forms = formsOf(phrase.words.slice(0, LONGEST_PHRASE), dictionary);
  const readings = readingsOf(phrase, forms);
  const isPhrase = forms.length > 1;
  const [terms, completions] = await Promise.all([
    termsAmong(dictionary, isPhrase ? [...readings, ...forms.flat()] : readings),
    termsStarting(dictionary, phrase.words.join(' ')),
  ]);
  // The index has settled what a word that it knows is a form of, so "herring" is not taken for a form of "her".
  const [typed] = forms[0];
  const isKnownWord = !isPhrase && terms.some(({ term, senses, written }) => term === typed && (senses || written));
  const meant = terms.filter(({ term }) => (isKnownWord ? term.split(' ').at(-1) === typed : readings.includes(term)));
  const alike = isPhrase ? await entriesLike(dictionary, forms, terms) : [];
  const near = alike.filter((one) => one.likeness < LIKENESS.same);
  const ranksOf = (some: typeof alike) => some.map(({ rank }) => rank);
  const withSenses = meant.find(({ written }) => written);
  const hits = withSenses ? senseHits(withSenses, phrase.marker) : [];

  const whole = [
    ...meant.flatMap(({ senses }) => unpackRanks(senses, limit)),
    ...ranksOf(alike.slice(0, alike.length - near.length)),
  ];
  const mentions = [...meant.flatMap((term) => unpackRanks(term.mentions, limit)), ...ranksOf(near)];
  const completed = completions.flatMap((term) => unpackRanks(term.senses || term.mentions, ROWS_PER_COMPLETION));
  // "fri" is mentioned here and there, but it is more likely on its way to "friend".
  const promoted = isEveryday(whole[0]) || isEveryday(mentions[0]) ? [] : completed.filter(isEveryday);
  const ranks = [...whole, ...promoted, ...mentions, ...completed];

  const words = [...phrase.words, ...forms.flat()];
  const bestOf = (options: readonly string[]) =>
    options.flatMap((form) => unpackRanks(terms.find(({ term }) => term === form)?.senses ?? '', 1)).slice(0, 1);
  const isTranslated = ([word]: readonly string[], at: number) =>
    !FILLER_WORDS.has(word) && !(AUXILIARIES.has(word) && AFTER_AUXILIARY.has(forms[at + 1]?.[0]));
  const translated = isPhrase ? forms.filter(isTranslated).flatMap(bestOf) : [];
  return {
    found: {
      kind: 'english',
      hits,
      ranks,
      exactCount: Math.max(new Set(whole).size, hits.length),
      highlight: { words, beginning: completed.length ? phrase.words.at(-1) : undefined },
    },
    isBaseForm: !forms.some(([, ...bases]) => terms.some(({ term, senses }) => senses && bases.includes(term))),
    near,
    completed,
    unknown: phrase.words.filter(
      (word, at) => stemsOf(word, dictionary).some(isWeighty) && !terms.some(({ term }) => forms[at]?.includes(term)),
    ),
    wordByWord: { kind: 'english-sentence', ranks: translated, exactCount: translated.length, highlight: { words } },
  };
}
