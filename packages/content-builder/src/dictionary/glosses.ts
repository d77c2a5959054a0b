import type { Entry } from '@mandarin/content/dictionary';
import { englishPhrase, englishWords, type Marker } from '@mandarin/content/search';
import { isFragment, isMarginal, isSurname, withoutBrackets } from '../entries/senses';

/** One way in which a sense is put: "to look; to see" is two glosses. */
export interface EnglishGloss {
  marker: Marker | null;
  /** Without the marker or anything in brackets, in US spelling. */
  words: string[];
  /** Other phrases that it amounts to: "to be afraid" is also "afraid", and "(mobile) phone" "mobile phone". */
  paraphrases: string[][];
  /** What its brackets say. */
  asides: string[];
  senseIndex: number;
  /** Within its sense. */
  index: number;
  usage: 'everyday' | 'restricted' | 'marginal';
  /** Brackets narrow it: "long (of time)". */
  isNarrowed: boolean;
  isCapitalised: boolean;
}

const RESTRICTED =
  /\((?:[^)]*\b)?(?:bound form|Tw|HK|Taiwan|formal|fig|honorific|humble|polite|courteous|derog|jocular|euphemism|Buddhism|loanword|written)\b|^(?:fig|lit)\./;
const LABELS =
  /\((?:coll\.|colloquial|informal|idiom|bound form|loanword|lit\. and fig\.|sb|sth|fig\.|adverb|verb|noun|adjective|pronoun)\)/g;
const LEAD_IN = /^(?:fig\.|lit\.|by extension,?|also|esp\.) /;
/** A pointer to another word, with its reading: 环保 (huánbǎo). */
const REFERENCE = /\p{Script=Han}[^\s(]*(?: \([^)]*\))?/gu;
const OUTSIDE_BRACKETS = { semicolon: /;\s*(?![^(]*\))/, comma: /[;,]\s+(?![^(]*\))/ };

const LINKING_VERB = /^(?:to )?(?:be|become|feel) /;
const TRAILING_PREPOSITION = /^(?:to|at|of|with)$/;

type UsSpellings = ReadonlyMap<string, string>;

const inUsSpelling = (words: string[], usSpellings: UsSpellings) => words.map((word) => usSpellings.get(word) ?? word);

/** The words of a text as the index has them. */
export const termWords = (text: string, usSpellings: UsSpellings): string[] =>
  inUsSpelling(englishPhrase(text).words, usSpellings);

function paraphrasesOf(text: string, bare: string, words: string[], usSpellings: UsSpellings): string[][] {
  const others = [
    LINKING_VERB.test(bare) ? words.slice(1) : [],
    TRAILING_PREPOSITION.test(words.at(-1) ?? '') ? words.slice(0, -1) : [],
    text.includes('(') ? termWords(text.replace(LABELS, '').replace(/[()]/g, ''), usSpellings) : [],
    // "Beijing, capital of China"
    /[,:] /.test(bare) ? termWords(bare.split(/[,:] /)[0], usSpellings) : [],
    words.length === 2 && bare.includes('-') ? [words.join('')] : [],
  ];
  return others.filter((other) => other.length > 0 && String(other) !== String(words));
}

export function glossesOf(entry: Pick<Entry, 'senses' | 'source'>, usSpellings: UsSpellings): EnglishGloss[] {
  // Only CC-CEDICT keeps the comma for the inside of a gloss.
  const separator = entry.source === 'cedict' ? OUTSIDE_BRACKETS.semicolon : OUTSIDE_BRACKETS.comma;
  return entry.senses.flatMap((sense, senseIndex) => {
    const isMinor = isMarginal(sense) || isSurname(sense) || isFragment(sense);
    const texts = sense.replace(REFERENCE, '').split(separator);
    const isAllRestricted = RESTRICTED.test(/^\([^)]*\)|/.exec(sense)?.[0] ?? '');
    return texts.map((text, index): EnglishGloss => {
      const bare = withoutBrackets(text).replace(LEAD_IN, '');
      const phrase = englishPhrase(bare);
      const brackets = text.includes('(') && /\(.*/.exec(text.replace(LABELS, ''))?.[0];
      const words = inUsSpelling(phrase.words, usSpellings);
      return {
        marker: phrase.marker,
        words,
        paraphrases: paraphrasesOf(text, bare, words, usSpellings),
        asides: brackets
          ? inUsSpelling(englishWords(brackets.slice(0, brackets.lastIndexOf(')') + 1)), usSpellings)
          : [],
        senseIndex,
        index,
        usage:
          isMinor || (text !== sense && isMarginal(text))
            ? 'marginal'
            : isAllRestricted || RESTRICTED.test(text)
              ? 'restricted'
              : 'everyday',
        isNarrowed: Boolean(brackets),
        isCapitalised: /^[A-Z]/.test(bare),
      };
    });
  });
}
