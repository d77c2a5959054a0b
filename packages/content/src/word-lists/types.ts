import type { Spelling } from '../text';

/** How far a card had come in another program. Times are in milliseconds. */
export interface RowProgress {
  interval: number;
  dueAt: number;
}

export interface RowOrigin {
  /** From 1. In an Anki package, the number of the note. */
  line: number;
  /** Its categories or decks, with a slash between levels. */
  groups: readonly string[];
  progress?: RowProgress;
}

/** A row of a table whose columns are not known yet. Cells may hold markup. */
export interface TableRow extends RowOrigin {
  cells: readonly string[];
  /** Rows of one kind, such as an Anki note type, have the same columns. */
  kind: string;
}

/** A row in plain text, whatever format it came from. */
export interface ListRow extends RowOrigin {
  /** The Chinese. Pinyin and a meaning may stand beside it. */
  word: string;
  /** The same in the other script. */
  twin?: string;
  pinyin?: string;
  meaning?: string;
  /** It stands alone above a table, so it is likelier its title than a word. */
  isTitle?: boolean;
}

export interface ListWord extends RowOrigin, Spelling {
  subjectId: string;
  /** Numbered. */
  pinyin: string | null;
  meaning: string | null;
  /** The dictionary lacks it, so the pinyin and the meaning are the list's. */
  isOwn: boolean;
}

export interface UnreadRow {
  line: number;
  reason: 'noChinese' | 'title' | 'tooLong' | 'garbled';
  /** How the row begins. */
  text: string;
}

export interface WordList {
  /** One for each row, repeats included. */
  words: ListWord[];
  unread: UnreadRow[];
}
