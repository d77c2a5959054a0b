import { readFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import { TIERS, TOPICS, type Tier, type Topic } from '@mandarin/content/passages';
import { hanGlyphs } from '@mandarin/content/text';
import { groupBy } from '../collections';
import { CorpusError } from '../corpora/corpus-error';
import { filesIn } from '../corpora/files';
import { PASSAGE_LENGTH, textOf, type PassageDraft } from './draft';
import { parseMarks, type Mark } from './marks';

/*
 * The model-written passages lie in tier-N/<topic>.txt. Each is a line "@ name", a line "title | English title", and a
 * line "sentence | translation" for each sentence. The Chinese may hold the marks of marks.ts.
 * After the name may come "starter", "dialogue", "series=name", and "id=" with the id that learners' ratings know it by.
 */

export interface WrittenDraft extends PassageDraft {
  tier: Tier;
  seriesName: string | undefined;
  file: string;
  line: number;
  /** By the text of the title or sentence that has them. */
  marks: [chinese: string, marks: Mark[]][];
}

interface Line {
  number: number;
  text: string;
}

function parsePair({ number, text }: Line, file: string): { chinese: string; english: string; marks: Mark[] } {
  const [chinese, english, extra] = text.split('|').map((side) => side.trim());
  if (!english || extra !== undefined || hanGlyphs(chinese).length === 0) {
    throw new CorpusError(file, number, 'expected "Chinese | English"');
  }
  const marked = parseMarks(chinese);
  if (!marked) throw new CorpusError(file, number, 'expected a mark like {面 麵 mian4 = noodles}');
  return { ...marked, english };
}

const HEAD = /^@ ([a-z\d-]+)((?: (?:starter|dialogue|(?:series|id)=[a-z\d-]+))*)$/;

function parsePassage([head, ...lines]: Line[], file: string, tier: Tier, topic: Topic): WrittenDraft {
  const [, name, written = ''] = HEAD.exec(head.text) ?? [];
  if (!name) {
    const expected = '"@ name", in small letters, digits and hyphens, then only starter, dialogue, series= or id=';
    throw new CorpusError(file, head.number, `expected ${expected}`);
  }
  const options = new Map(written.split(' ').map((option) => [option.split('=')[0], option.split('=')[1]]));
  const [title, ...sentences] = lines.map((line) => parsePair(line, file));
  const text = textOf({ sentences });
  if (hanGlyphs(text).length < PASSAGE_LENGTH.least || [...text].length > PASSAGE_LENGTH.most) {
    const { least, most } = PASSAGE_LENGTH;
    throw new CorpusError(file, head.number, `${name} must have ${least} to ${most} characters after its title`);
  }
  return {
    id: options.get('id') ?? `written-${tier}-${name}`,
    tier,
    isStarter: options.has('starter'),
    isDialogue: options.has('dialogue'),
    seriesName: options.get('series'),
    series: null,
    topic,
    title: title.chinese,
    englishTitle: title.english,
    sentences: sentences.map(({ chinese, english }) => ({ chinese, english })),
    marks: [title, ...sentences].flatMap(({ chinese, marks }) => (marks.length > 0 ? [[chinese, marks]] : [])),
    sourceUrl: null,
    file,
    line: head.number,
  };
}

export function parseWritten(source: string, file: string, tier: Tier, topic: Topic): WrittenDraft[] {
  const passages: Line[][] = [];
  source.split('\n').forEach((raw, index) => {
    const text = raw.trim();
    if (!text) return;
    if (text.startsWith('@') || passages.length === 0) passages.push([]);
    passages.at(-1)?.push({ number: index + 1, text });
  });
  return passages.map((lines) => parsePassage(lines, file, tier, topic));
}

/** A file's passages as the library shows them: a series stays together, and any other passage stands alone. */
const shelvesOf = (drafts: readonly WrittenDraft[]): WrittenDraft[][] =>
  [...groupBy(drafts, (draft) => draft.seriesName ?? `@${draft.line}`).values()].map((shelf) =>
    shelf.map((draft, at) => ({ ...draft, series: shelf.length > 1 ? { part: at + 1, parts: shelf.length } : null })),
  );

function readTier(folder: string, tier: Tier): WrittenDraft[] {
  const files = filesIn(folder).filter((file) => file.endsWith('.txt'));
  const byTopic = files.map((file) => {
    const topic = TOPICS.find((known) => known === parse(file).name);
    if (!topic) throw new CorpusError(file, 1, `the file's name must be a topic: ${TOPICS.join(', ')}`);
    return shelvesOf(parseWritten(readFileSync(file, 'utf8'), file, tier, topic));
  });
  // Starters first, and one of each topic in turn, so that the top of the library is varied.
  return [true, false].flatMap((isStarter) =>
    byTopic
      .map((shelves) => shelves.filter(([first]) => first.isStarter === isStarter))
      .flatMap((shelves) => shelves.map((shelf, turn) => ({ shelf, turn })))
      .sort((a, b) => a.turn - b.turn)
      .flatMap(({ shelf }) => shelf),
  );
}

export function readWritten(folder: string): WrittenDraft[] {
  const drafts = TIERS.flatMap((tier) => readTier(join(folder, `tier-${tier}`), tier));
  const repeat = drafts.find(({ id }, index) => drafts.findIndex((other) => other.id === id) < index);
  if (repeat) throw new CorpusError(repeat.file, repeat.line, `another passage of tier ${repeat.tier} has this name`);
  return drafts;
}
