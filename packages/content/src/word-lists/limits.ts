export const LIST_MAX_ROWS = 50_000;
export const LIST_MAX_MB = 200;
/** In characters. A subject's id holds it twice. */
export const WORD_MAX_LENGTH = 150;

export type WordListFault =
  | 'tooLarge'
  | 'tooManyRows'
  | 'noChinese'
  | 'notUnicodeText'
  | 'damaged'
  | 'archiveWithoutAnkiDeck'
  | 'xmlNotFromPleco'
  | 'json';

export class WordListError extends Error {
  constructor(readonly fault: WordListFault) {
    super(`The word list is refused: ${fault}`);
  }
}

export function checkSize(bytes: number): void {
  if (bytes > LIST_MAX_MB * 1_000_000) throw new WordListError('tooLarge');
}

export function checkRowCount(count: number): void {
  if (count > LIST_MAX_ROWS) throw new WordListError('tooManyRows');
}
