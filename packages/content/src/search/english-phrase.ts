import { isEveryday, type Dictionary } from '../dictionary';
import type { EnglishFindings } from './by-english';
import { patternsMeaning } from './by-grammar';
import { phrasesLike, type ScoredHit } from './by-phrases';
import { sentencesByEnglish } from './by-sentences';
import { correctedWord } from './by-typo';
import { termsStarting } from './english-terms';
import type { EnglishPhrase } from './english-words';
import { hasRows, isExact, type Found, type Scope } from './found';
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
/** A rare word, or a phrase from a corpus, is a poorer answer than a written phrase that comes as near. */
const DOUBTFUL_SHARE = 0.85;

/** The words with the last one finished if it is still being typed, and any other unknown one corrected. */
async function repaired(dictionary: Dictionary, words: readonly string[], unknown: readonly string[]) {
  async function repair(word: string, at: number): Promise<string> {
    if (!unknown.includes(word) || unknown.length > MOST_REPAIRS) return word;
    const begun = at === words.length - 1 ? await termsStarting(dictionary, word) : [];
    return begun.find(({ term }) => !term.includes(' '))?.term ?? (await correctedWord(dictionary, word)) ?? word;
  }
  return Promise.all(words.map(repair));
}

type ScoredPhrases = Awaited<ReturnType<typeof phrasesLike>>;

const hitsOf = (scored: readonly ScoredHit[]) => scored.map(({ hit }) => hit);

/** The written senses, and the phrases and words that say just the same. */
function translationsOf({ found, whole, usual, completed }: EnglishFindings, same: ScoredPhrases): Found {
  const senses = found.hits ?? [];
  const written = hitsOf(same.filter(({ isWritten }) => isWritten));
  // The dictionary's word leads if it is a common one, and else an everyday one has a place in the first rows.
  if (usual !== undefined && isEveryday(usual) && !senses.length) {
    written.splice(usual <= COMMON_RANK ? 0 : RIVAL_ROWS - 1, 0, { type: 'rank', rank: usual });
  }
  const hits = [...senses, ...written, ...hitsOf(same.filter(({ isWritten }) => !isWritten))];
  const firstRows = Math.min(MOST_FIRST_ROWS, Math.max(RIVAL_ROWS, hits.length));
  return { ...found, hits, ranks: [...whole, ...completed], exactCount: hits.length + whole.length, firstRows };
}

/** The phrases and words that say nearly the same, the closest first. */
function nearestOf({ near }: EnglishFindings, phrases: ScoredPhrases): ScoredHit[] {
  const words = near
    .filter(({ rank, isCharacter }) => rank <= LAST_NEAR_RANK && !isCharacter)
    .map(({ rank, likeness }) => ({ hit: { type: 'rank' as const, rank }, likeness, isTrusted: isEveryday(rank) }));
  return [...phrases.map((phrase) => ({ ...phrase, isTrusted: phrase.isWritten })), ...words]
    .map(({ hit, likeness, isTrusted }) => ({ hit, likeness: likeness * (isTrusted ? 1 : DOUBTFUL_SHARE) }))
    .filter(({ likeness }) => likeness >= LIKENESS.least)
    .sort((a, b) => b.likeness - a.likeness);
}

/** What says the same comes first, then what comes near it, and each word's own translation last. */
export async function englishPhraseGroups(
  scope: Scope,
  { words }: EnglishPhrase,
  findings: EnglishFindings,
  corrections: readonly Found[],
): Promise<(Found | null)[]> {
  const { found, whole, completed, unknown, wordByWord } = findings;
  if (words.length > LONGEST_PHRASE) return [wordByWord];
  const { dictionary } = scope;
  const asked = stemsOf((await repaired(dictionary, words, unknown)).join(' '), dictionary);
  const [phrases, patterns, sentences] = await Promise.all([
    phrasesLike(dictionary, asked),
    patternsMeaning(dictionary, asked),
    sentencesByEnglish(scope, asked),
  ]);

  const same = phrases.filter(({ likeness }) => likeness >= LIKENESS.same);
  const translations = translationsOf(findings, same);
  const nearest = nearestOf(findings, phrases.slice(same.length));
  const { highlight } = found;
  const similar: Found = { kind: 'similar-phrase', hits: hitsOf(nearest), ranks: [], exactCount: 0, highlight };
  const isSentenceCloser = sentences.likeness > (nearest.at(0)?.likeness ?? 0);
  return [
    ...(completed.length ? [translations, ...corrections] : [...corrections, translations]),
    patterns,
    ...(isSentenceCloser ? [sentences.found, similar] : [similar, sentences.found]),
    { kind: 'mentions', ranks: found.ranks.slice(whole.length), exactCount: 0, highlight },
    isExact(translations) || hasRows(patterns) ? null : wordByWord,
  ];
}
