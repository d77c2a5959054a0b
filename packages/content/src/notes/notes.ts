import type { ContentPack } from '../pack';
import type { Script, Spelling } from '../text';

/** Usage notes are model-written. Grammar comes from a corpus of patterns, and vocabulary from the dictionary. */
export const NOTE_KINDS = ['usage', 'grammar', 'vocabulary'] as const;
export type NoteKind = (typeof NOTE_KINDS)[number];

export interface Note {
  kind: NoteKind;
  /** Only a usage note has one. */
  title: string | null;
  /** Paragraphs, lists, emphasis, examples as quotations of three lines, and words as links to their entry ids. */
  markdown: string;
}

export const NOTES_PART = 'notes';

/** A subject's notes are in the order of `place`. One without a `script` is for both. */
export const NOTES_SCHEMA = `
  CREATE TABLE note (id INTEGER PRIMARY KEY, kind INTEGER, title TEXT, markdown TEXT, script TEXT);
  CREATE TABLE attachment (subject TEXT, place INTEGER, note INTEGER, PRIMARY KEY (subject, place)) WITHOUT ROWID`;

/** A note is stored once for both scripts, with {发|髮} wherever they differ. */
export const inBothScripts = ({ simplified, traditional }: Spelling): string =>
  simplified === traditional ? simplified : `{${simplified}|${traditional}}`;

export const SCRIPT_CHOICE = /\{([^{}|]+)\|([^{}|]+)\}/g;

export const inOneScript = (text: string, script: Script): string =>
  text.replace(SCRIPT_CHOICE, script === 'simplified' ? '$1' : '$2');

/** The notes on a character, given its id, or on a longer word, given its simplified text, in the learner's script. */
export async function notesOn(pack: ContentPack, subject: string, script: Script): Promise<Note[]> {
  const database = await pack.database(NOTES_PART);
  const rows = await database.all<{ kind: number; title: string | null; markdown: string }>(
    `SELECT kind, title, markdown FROM attachment JOIN note ON note.id = note
     WHERE subject = ? AND (script IS NULL OR script = ?) ORDER BY place`,
    [subject, script],
  );
  return rows.map(({ kind, title, markdown }) => ({
    kind: NOTE_KINDS[kind],
    title: title && inOneScript(title, script),
    markdown: inOneScript(markdown, script),
  }));
}
