import { isEveryday, unpackRanks, type Dictionary } from '../dictionary';
import { termsAmong, termsStarting, type Term } from './english-terms';
import { baseForms, FILLER_WORDS, type EnglishPhrase } from './english-words';
import { entriesLike } from './entries-like';
import { foundHits, type Found, type Hit } from './found';
import { LIKENESS } from './likeness';
import { hitAmong, senseHits } from './sense-hits';
import { isWeighty, stemsOf } from './stems';

const ROWS_PER_COMPLETION = 2;
const LONGEST_PHRASE = 12;
/** A dictionary brushes "one's teeth", or just "teeth". */
const POSSESSIVES = new Set('my your his her our their'.split(' '));
const PREPOSITIONS = new Set(['with', 'of', 'to', 'from']);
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
  // "get along with" is listed as "get along".
  const shortened = typed.length > 2 && PREPOSITIONS.has(typed[typed.length - 1]) ? [typed.slice(0, -1)] : [];
  const others = [...impersonal, ...shortened].map((words) => words.join(' '));
  const phrases = [typed.join(' '), typed.join(''), ...uninflected, ...others];
  return phrases.flatMap((phrase) => (marker ? [`${marker} ${phrase}`, phrase] : [phrase]));
}

/** A definition may mention anything, "aff" and "qu" too. */
const isKnown = ({ senses, written }: Term) => Boolean(senses || written);

export interface EnglishFindings {
  found: Found;
  /** The text is a term just as it was typed, not an inflection of one. */
  isBaseForm: boolean;
  /** The entries of which the text is a whole sense. */
  whole: number[];
  /** The best of those, unless it is a lone character and the text a phrase. */
  usual?: number;
  /** For a phrase, the entries that have its words without being it, the closest first. */
  near: { rank: number; likeness: number; isCharacter: boolean }[];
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
  const isKnownWord = !isPhrase && terms.some((term) => term.term === typed && isKnown(term));
  const meant = terms.filter(({ term }) => (isKnownWord ? term.split(' ').at(-1) === typed : readings.includes(term)));
  const alike = isPhrase ? await entriesLike(dictionary, forms, terms) : [];
  const near = alike.filter((one) => one.likeness < LIKENESS.same || one.isCharacter);
  const ranksOf = (some: typeof alike) => some.map(({ rank }) => rank);
  const withSenses = meant.find(({ written }) => written);
  const hits = withSenses ? senseHits(withSenses, phrase.marker) : [];

  const ofTerms = meant.flatMap(({ senses }) => unpackRanks(senses, limit));
  // That "to run a fever" is one of the dozen senses of 烧 doesn't make that the way to say it.
  const characters = ranksOf(alike.filter(({ isCharacter }) => isCharacter));
  const wholeWords = [...ofTerms, ...ranksOf(alike.filter((one) => !near.includes(one)))].filter(
    (rank) => !characters.includes(rank),
  );
  const whole = [...new Set([...wholeWords, ...ofTerms])];
  const mentions = [...meant.flatMap((term) => unpackRanks(term.mentions, limit)), ...ranksOf(near)];
  const completed = completions.flatMap((term) => unpackRanks(term.senses || term.mentions, ROWS_PER_COMPLETION));
  // "fri" is mentioned here and there, but it is more likely on its way to "friend".
  const promoted = isEveryday(whole[0]) || isEveryday(mentions[0]) ? [] : completed.filter(isEveryday);
  const ranks = [...whole, ...promoted, ...mentions, ...completed];

  const words = [...phrase.words, ...forms.flat()];
  function bestOf(options: readonly string[]): Hit[] {
    const known = options.flatMap((form) => terms.filter(({ term }) => term === form));
    const others = forms.flatMap((other) => (other === options ? [] : stemsOf(other[0], dictionary)));
    const written = known.map((term) => hitAmong(term, others, dictionary)).find(Boolean);
    const [rank] = known.flatMap(({ senses }) => unpackRanks(senses, 1));
    return written ? [written] : rank ? [{ type: 'rank', rank }] : [];
  }
  const isTranslated = ([word]: readonly string[], at: number) =>
    !FILLER_WORDS.has(word) && !(AUXILIARIES.has(word) && AFTER_AUXILIARY.has(forms[at + 1]?.[0]));
  const translated = isPhrase ? forms.filter(isTranslated).flatMap(bestOf) : [];
  return {
    found: {
      kind: 'english',
      hits,
      ranks,
      exactCount: Math.max(whole.length, hits.length),
      highlight: { words, beginning: completed.length ? phrase.words.at(-1) : undefined },
    },
    isBaseForm: !forms.some(([, ...bases]) => terms.some(({ term, senses }) => senses && bases.includes(term))),
    whole,
    usual: wholeWords.at(0),
    near,
    completed,
    unknown: phrase.words.filter(
      (word, at) =>
        stemsOf(word, dictionary).some(isWeighty) &&
        !terms.some((term) => forms[at]?.includes(term.term) && isKnown(term)),
    ),
    wordByWord: { ...foundHits('english-sentence', translated), highlight: { words } },
  };
}
