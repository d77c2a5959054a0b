import { EVERYDAY_RANK, type Dictionary } from '../dictionary';
import { afterAllStartingWith } from './found';

/** A word or phrase of the English index. Both lists are packed ranks, the best translation first. */
export interface Term {
  term: string;
  /** Among all terms, by how good its best translation is. It stands in for how common the term is. */
  place: number;
  /** The entries of which it is a whole sense. */
  senses: string;
  mentions: string;
  /** Its model-written senses, as JSON. */
  written: string | null;
}

/** Those of these terms that the index has, in the order given. */
export const termsAmong = ({ database }: Dictionary, terms: readonly string[]): Promise<Term[]> =>
  database.all<Term>('SELECT english.* FROM json_each(?) AS wanted CROSS JOIN english ON term = wanted.value', [
    JSON.stringify([...new Set(terms)]),
  ]);

const COMPLETED_TERMS = 12;
/** A shorter beginning has too many terms to read through, and enough everyday ones. */
const LEAST_LETTERS_FOR_RARE_TERMS = 4;

const completionsSql = (source: string) => `
  SELECT * FROM english WHERE term IN (
    SELECT term FROM ${source} term > ? AND term < ? ORDER BY place LIMIT ${COMPLETED_TERMS}
  ) ORDER BY place`;

/** The commonest terms that start with a text. */
export function termsStarting({ database }: Dictionary, beginning: string): Promise<Term[]> {
  const source =
    beginning.length < LEAST_LETTERS_FOR_RARE_TERMS
      ? `english INDEXED BY everyday_english WHERE place <= ${EVERYDAY_RANK} AND`
      : 'english WHERE';
  return database.all<Term>(completionsSql(source), [beginning, afterAllStartingWith(beginning)]);
}
