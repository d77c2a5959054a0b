import { unpackTokens } from '../annotate';
import type { EnglishClass, SenseRecord } from '../dictionary';
import type { Term } from './english-terms';
import type { Marker } from './english-words';
import type { Hit } from './found';
import { isWeighty, stemsOf, type EnglishForms } from './stems';

const MARKED_CLASS: Record<Marker, EnglishClass> = { to: 'v', a: 'n' };

const sensesOf = ({ written }: Term): SenseRecord[] => JSON.parse(written ?? '[]');

function hitsOf(term: string, [wordClass, label, words]: SenseRecord): Hit[] {
  const sense = { wordClass, label };
  return words.map(([word, note]): Hit =>
    typeof word === 'number'
      ? { type: 'rank', rank: word, sense, note }
      : { type: 'phrase', phrase: { tokens: unpackTokens(word), english: term, note, origin: 'written' }, sense },
  );
}

/** The rows of a term's written senses. "to book" has the verbs first, and "a book" the nouns. */
export function senseHits(term: Term, marker: Marker | null): Hit[] {
  const isMarked = ([wordClass]: SenseRecord) => Number(wordClass === (marker && MARKED_CLASS[marker]));
  return sensesOf(term)
    .sort((a, b) => isMarked(b) - isMarked(a))
    .flatMap((record) => hitsOf(term.term, record));
}

/**
 * A term's word in a phrase: the one whose label or note names another word of that phrase, or else its first.
 * So the "strong" of "strong tea" is 浓.
 */
export function hitAmong(term: Term, others: readonly string[], forms: EnglishForms): Hit | undefined {
  const names = (text = '') => stemsOf(text, forms).some((stem) => isWeighty(stem) && others.includes(stem));
  const words = sensesOf(term).flatMap(([wordClass, label, all]) => all.map((word) => ({ wordClass, label, word })));
  const chosen =
    words.find(({ word: [, note] }) => names(note)) ?? words.find(({ label }) => names(label)) ?? words.at(0);
  const [hit] = chosen ? hitsOf(term.term, [chosen.wordClass, chosen.label, [chosen.word]]) : [];
  return hit?.type === 'rank' || hit?.type === 'phrase' ? { ...hit, sense: undefined } : undefined;
}
