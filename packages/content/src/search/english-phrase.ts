import { isEveryday, type Dictionary } from '../dictionary';
import type { EnglishFindings } from './by-english';
import { patternsMeaning } from './by-grammar';
import { phrasesLike, type ScoredHit } from './by-phrases';
import { sentencesByEnglish } from './by-sentences';
import { correctedWord } from './by-typo';
import { termsStarting } from './english-terms';
import type { EnglishPhrase } from './english-words';
import { hasRows, type Found, type Hit, type Scope } from './found';
import { LIKENESS } from './likeness';
import { RIVAL_ROWS } from './page';
import { stemsOf } from './stems';

/** A longer text is no phrase, and is only glossed. */
const LONGEST_PHRASE = 24;
/** More unknown words than this are another language, and not slips. */
const MOST_REPAIRS = 2;
const MOST_FIRST_ROWS = 8;
const COMMON_RANK = 5000;
/** A rarer word, like a lone character with a dozen senses, is nothing that a learner should say. */
const LAST_NEAR_RANK = 60_000;
/** A rare word whose gloss says nearly the same is a poorer answer than a phrase that does. */
const RARE_WORD_SHARE = 0.85;

/** The words with the last one finished if it is still being typed, and any other unknown one corrected. */
async function repaired(dictionary: Dictionary, words: readonly string[], unknown: readonly string[]) {
  async function repair(word: string, at: number): Promise<string> {
    if (!unknown.includes(word) || unknown.length > MOST_REPAIRS) return word;
    const begun = at === words.length - 1 ? await termsStarting(dictionary, word) : [];
    return begun.find(({ term }) => !term.includes(' '))?.term ?? (await correctedWord(dictionary, word)) ?? word;
  }
  return Promise.all(words.map(repair));
}

const hitsOf = (scored: readonly ScoredHit[]) => scored.map(({ hit }) => hit);

/** What says the same comes first, then what comes near it, and each word's own translation last. */
export async function englishPhraseGroups(
  scope: Scope,
  { words }: EnglishPhrase,
  { found, near, completed, unknown, wordByWord }: EnglishFindings,
  corrections: readonly Found[],
): Promise<(Found | null)[]> {
  if (words.length > LONGEST_PHRASE) return [wordByWord];
  const { dictionary } = scope;
  const asked = stemsOf((await repaired(dictionary, words, unknown)).join(' '), dictionary);
  const [phrases, patterns, sentences] = await Promise.all([
    phrasesLike(dictionary, asked),
    patternsMeaning(dictionary, asked),
    sentencesByEnglish(scope, asked),
  ]);

  const senses = found.hits ?? [];
  const whole = found.ranks.slice(0, found.exactCount);
  const same = phrases.filter(({ likeness }) => likeness >= LIKENESS.same);
  const written = hitsOf(same.filter(({ isWritten }) => isWritten));
  const listed = hitsOf(same.filter(({ isWritten }) => !isWritten));
  // The dictionary's word leads if it is a common one, and else an everyday one has a place in the first rows.
  const usual = senses.length
    ? []
    : whole
        .slice(0, 1)
        .filter(isEveryday)
        .map((rank): Hit => ({ type: 'rank', rank }));
  const place = whole[0] <= COMMON_RANK ? 0 : RIVAL_ROWS - 1;
  const hits = [...senses, ...written.slice(0, place), ...usual, ...written.slice(place), ...listed];
  const exactCount = hits.length + whole.length;
  const firstRows = Math.min(MOST_FIRST_ROWS, Math.max(RIVAL_ROWS, hits.length));
  const translations: Found = { ...found, hits, ranks: [...whole, ...completed], exactCount, firstRows };

  const nearWords = near
    .filter(({ rank, isCharacter }) => rank <= LAST_NEAR_RANK && !isCharacter)
    .map(({ rank, likeness }): ScoredHit => ({
      hit: { type: 'rank', rank },
      likeness: likeness * (isEveryday(rank) ? 1 : RARE_WORD_SHARE),
    }));
  const close = [...phrases.slice(same.length), ...nearWords.filter(({ likeness }) => likeness >= LIKENESS.least)].sort(
    (a, b) => b.likeness - a.likeness,
  );
  const similar: Found = { ...found, kind: 'similar-phrase', hits: hitsOf(close), ranks: [], exactCount: 0 };
  const isSentenceCloser = sentences.likeness > (close.at(0)?.likeness ?? 0);
  const related = isSentenceCloser ? [sentences.found, similar] : [similar, sentences.found];
  const mentions: Found = {
    ...found,
    kind: 'mentions',
    hits: [],
    ranks: found.ranks.slice(found.exactCount),
    exactCount: 0,
  };
  const gloss = exactCount > 0 || hasRows(patterns) ? null : wordByWord;
  const meant = completed.length ? [translations, ...corrections] : [...corrections, translations];
  return [...meant, patterns, ...related, mentions, gloss];
}
