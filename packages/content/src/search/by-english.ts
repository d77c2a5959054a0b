import { commonRanks, entriesByRank, isEveryday, unpackRanks, type Dictionary } from '../dictionary';
import { termsAmong, termsStarting, type Term } from './english-terms';
import { baseForms, englishPhrase, FILLER_WORDS, type EnglishPhrase } from './english-words';
import type { Found } from './found';

const ROWS_PER_COMPLETION = 2;
/** Of the entries that have every word of a phrase, so many of the commonest are read to see how they have them. */
const PHRASE_CANDIDATES = 120;
const LONGEST_PHRASE = 12;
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

/** Entries that have all the words of a phrase in one sense: as that whole sense, or else in a row, or else apart. */
async function phraseMatches(dictionary: Dictionary, forms: readonly string[][], terms: readonly Term[]) {
  const telling = forms.filter(([word]) => !FILLER_WORDS.has(word));
  const lists = telling.map((options) => terms.filter(({ term }) => options.includes(term)).flatMap(allRanksOf));
  const candidates = [...new Set(commonRanks(lists))].sort((a, b) => a - b).slice(0, PHRASE_CANDIDATES);
  const entries = await entriesByRank(dictionary, candidates);

  const anyForm = (options: readonly string[]) => `(?:${options.join('|')})`;
  const phrase = forms.map(anyForm).join(' ');
  const apart = telling.map((options) => `(?=.*\\b${anyForm(options)})`).join('');
  const tests = [`^${phrase}$`, `\\b${phrase}`, `^${apart}`].map((source) => new RegExp(source, 'm'));
  const graded = [...entries].map(([rank, { senses }]) => {
    const glosses = senses.flatMap((sense) => [sense, ...sense.replace(/\([^)]*\)/g, '').split(';')]);
    const plain = glosses.filter((gloss) => tests[2].test(gloss.toLowerCase().replaceAll("'", '')));
    const text = plain.map((gloss) => englishPhrase(gloss).words.join(' ')).join('\n');
    return { rank, grade: tests.findIndex((test) => test.test(text)) };
  });
  const [whole, ...mentions] = tests.map((_, grade) =>
    graded.filter((one) => one.grade === grade).map(({ rank }) => rank),
  );
  return { whole, mentions: mentions.flat() };
}

export interface EnglishFindings {
  found: Found;
  /** The text is a term just as it was typed, not an inflection of one. */
  isBaseForm: boolean;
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
  const isKnownWord = !isPhrase && terms.some(({ term, senses }) => term === typed && senses);
  const meant = terms.filter(({ term }) => (isKnownWord ? term.split(' ').at(-1) === typed : readings.includes(term)));
  const inPhrases = isPhrase ? await phraseMatches(dictionary, forms, terms) : { whole: [], mentions: [] };

  const whole = [...meant.flatMap(({ senses }) => unpackRanks(senses, limit)), ...inPhrases.whole];
  const mentions = [...meant.flatMap((term) => unpackRanks(term.mentions, limit)), ...inPhrases.mentions];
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
      ranks,
      exactCount: new Set(whole).size,
      highlight: { words, beginning: completed.length ? phrase.words.at(-1) : undefined },
    },
    isBaseForm: !forms.some(([, ...bases]) => terms.some(({ term, senses }) => senses && bases.includes(term))),
    wordByWord: { kind: 'english-sentence', ranks: translated, exactCount: translated.length, highlight: { words } },
  };
}
