import type { GlyphInfo } from '@mandarin/content/characters';
import { NOTE_KINDS, NOTES_PART, NOTES_SCHEMA, type Note } from '@mandarin/content/notes';
import type { SqlValue } from '@mandarin/content/pack';
import type { Script } from '@mandarin/content/text';
import { createAnnotator } from '../text/annotator';
import { annotatorStep } from '../annotate/annotator-step';
import { glyphsStep } from '../lexicon/glyphs-step';
import { lexiconStep } from '../lexicon/lexicon-step';
import type { Step } from '../pipeline/step';
import { writeDatabase } from '../sqlite';
import { grammarNotes, readPatterns } from './grammar-notes';
import { NOTES_FOLDER, readUsageNotes } from './usage-notes';
import { vocabularyWriter } from './vocabulary-notes';

type StoredNote = Note & { script?: Script };

export const notesStep: Step<null> = {
  name: 'notes',
  module: import.meta.url,
  needs: [lexiconStep, glyphsStep, annotatorStep],
  corpora: ['grammar-patterns'],
  inputs: [NOTES_FOLDER],
  async run({ dataOf, corpusFolder }) {
    const { entries } = dataOf(lexiconStep);
    const { characters, glyphs } = dataOf(glyphsStep);
    const annotate = createAnnotator(entries, dataOf(annotatorStep));
    const patterns = corpusFolder('grammar-patterns');
    const usage = readUsageNotes(annotate).map((note) => ({ ...note, kind: 'usage' as const }));
    const grammar = grammarNotes(patterns ? readPatterns(patterns) : [], annotate);
    const vocabularyOf = vocabularyWriter(entries, glyphs);

    function vocabularyNotes(info: GlyphInfo): StoredNote[] {
      const note = { kind: 'vocabulary', title: null, markdown: vocabularyOf(info) } as const;
      const ofUsualForm = vocabularyOf(info, info.traditional);
      if (ofUsualForm === note.markdown) return [note];
      return [
        { ...note, script: 'simplified' },
        { ...note, markdown: ofUsualForm, script: 'traditional' },
      ];
    }

    function notesOf(id: string): StoredNote[] {
      const [info, markdown] = [glyphs.get(id), grammar.get(id)];
      // A note that leads with this character is more about it than one that only compares it.
      const notes: Note[] = usage
        .filter((note) => note.characters.includes(id))
        .sort((a, b) => a.characters.indexOf(id) - b.characters.indexOf(id));
      if (markdown) notes.push({ kind: 'grammar', title: null, markdown });
      if (info) notes.push(...vocabularyNotes(info));
      return notes;
    }

    const words = new Set(usage.flatMap((note) => note.words));
    const subjects: [string, Note[]][] = [
      ...characters.map(({ id }): [string, Note[]] => [id, notesOf(id)]),
      ...[...words].map((word): [string, Note[]] => [word, usage.filter((note) => note.words.includes(word))]),
    ];
    const noteIds = new Map<StoredNote, number>();
    const attachment = subjects.flatMap(([subject, notes]) =>
      notes.map((note, place): SqlValue[] => {
        if (!noteIds.has(note)) noteIds.set(note, noteIds.size);
        return [subject, place, noteIds.get(note) ?? null];
      }),
    );
    const note = [...noteIds].map(([{ kind, title, markdown, script = null }, id]) => [
      id,
      NOTE_KINDS.indexOf(kind),
      title,
      markdown,
      script,
    ]);
    const bytes = await writeDatabase(NOTES_SCHEMA, { note, attachment });
    return { data: null, parts: [{ file: `${NOTES_PART}.db`, bytes, bundled: true }] };
  },
};
