import { endsIn, startsWith } from './patterns';
import { simplifiedOf, type Piece } from './word';

const WINDOW = 8;
const CLAUSE_BREAK = /[，。！？；：,.!?;:\n]/;

/** Where a piece stands in its text. Pieces before it are settled; those after it still have their commonest reading. */
interface Place {
  pieces: readonly Piece[];
  at: number;
}

export type Test = (place: Place) => boolean;

/** The pieces on one side, nearest first, as far as the clause goes. */
function clauseSide({ pieces, at }: Place, step: 1 | -1, most = Infinity): Piece[] {
  const side: Piece[] = [];
  for (let index = at + step; pieces[index] && side.length < most; index += step) {
    if (!pieces[index].word && CLAUSE_BREAK.test(pieces[index].written) && !/^\d.*\d$/.test(pieces[index].written))
      break;
    side.push(pieces[index]);
  }
  return side;
}

const hasClass = (piece: Piece | undefined, classes: string) =>
  [...(piece?.word?.wordClasses ?? '')].some((wordClass) => classes.includes(wordClass));

/** The clause so far ends in this pattern. `^` is the start of the clause. */
export function after(pattern: string): Test {
  const test = endsIn(pattern);
  return (place) => test.test(clauseSide(place, -1, WINDOW).reverse().map(simplifiedOf).join(''));
}

/** The rest of the clause starts with this pattern. `$` is the end of the clause. */
export function before(pattern: string): Test {
  const test = startsWith(pattern);
  return (place) => test.test(clauseSide(place, 1, WINDOW).map(simplifiedOf).join(''));
}

/** The word just before is, as a whole, one that this pattern matches. */
export function afterWord(pattern: string): Test {
  const test = new RegExp(`^(?:${pattern})$`, 'u');
  return ({ pieces, at }) => at > 0 && test.test(simplifiedOf(pieces[at - 1]));
}

/** The word just before can have one of these classes (see `Entry.wordClasses`). */
export const afterClass =
  (classes: string): Test =>
  ({ pieces, at }) =>
    hasClass(pieces[at - 1], classes);

export const beforeClass =
  (classes: string): Test =>
  ({ pieces, at }) =>
    hasClass(pieces[at + 1], classes);

/** Further on in the clause, past the next word, a verb does more than describe a noun. */
export const verbFollows: Test = (place) => {
  const rest = clauseSide(place, 1, 2 * WINDOW);
  return rest.some(
    (piece, index) =>
      index > 0 && piece.word?.wordClasses.startsWith('v') && !/^[的之]/.test(rest[index + 1]?.written ?? ''),
  );
};

/** The text spells the piece so, which its simplified form may hide. */
export const writtenAs =
  (spelling: string): Test =>
  ({ pieces, at }) =>
    pieces[at].written === spelling;

export const all =
  (...tests: Test[]): Test =>
  (place) =>
    tests.every((test) => test(place));

export const any =
  (...tests: Test[]): Test =>
  (place) =>
    tests.some((test) => test(place));

export const not =
  (test: Test): Test =>
  (place) =>
    !test(place);

export const otherwise: Test = () => true;

/** A reading or a traditional form, and where it applies. The first of a word's cases that holds decides. */
export type Case = readonly [choice: string, test: Test];
export type Cases = Readonly<Record<string, readonly Case[]>>;
