import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import { TIERS, TOPICS, type Tier, type Topic } from '@mandarin/content/passages';
import { hanGlyphs } from '@mandarin/content/text';
import { CorpusError } from '../corpora/corpus-error';
import { PASSAGE_LENGTH, textOf, type Draft } from './draft';
import { tierOf, type LevelOf } from './grade';
import { parseMarks, type Mark } from './marks';

/*
 * The model-written passages lie in tier-N/<topic>.txt. Each is a line "@ name", a line "title | English title", and a
 * line "sentence | translation" for each sentence. The Chinese may hold the marks of marks.ts.
 */

interface WrittenDraft extends Draft {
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

function parsePassage([head, ...lines]: Line[], file: string, tier: Tier, topic: Topic): WrittenDraft {
  const name = /^@ ([a-z\d-]+)$/.exec(head.text)?.[1];
  if (!name) throw new CorpusError(file, head.number, 'expected "@ name", in small letters, digits and hyphens');
  const [title, ...sentences] = lines.map((line) => parsePair(line, file));
  const text = textOf({ sentences });
  if (hanGlyphs(text).length < PASSAGE_LENGTH.least || [...text].length > PASSAGE_LENGTH.most) {
    const { least, most } = PASSAGE_LENGTH;
    throw new CorpusError(file, head.number, `${name} must have ${least} to ${most} characters after its title`);
  }
  return {
    id: `written-${tier}-${name}`,
    tier,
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

function readTier(folder: string, tier: Tier): WrittenDraft[] {
  const files = existsSync(folder) ? readdirSync(folder).filter((name) => name.endsWith('.txt')) : [];
  const byTopic = files.sort().map((name) => {
    const file = join(folder, name);
    const topic = TOPICS.find((known) => known === parse(name).name);
    if (!topic) throw new CorpusError(file, 1, `the file's name must be a topic: ${TOPICS.join(', ')}`);
    return parseWritten(readFileSync(file, 'utf8'), file, tier, topic);
  });
  // One of each topic in turn, so that the top of the library is varied.
  return byTopic
    .flatMap((drafts) => drafts.map((draft, turn) => ({ draft, turn })))
    .sort((a, b) => a.turn - b.turn)
    .map(({ draft }) => draft);
}

export function readWritten(folder: string): WrittenDraft[] {
  const drafts = TIERS.flatMap((tier) => readTier(join(folder, `tier-${tier}`), tier));
  const repeat = drafts.find(({ id }, index) => drafts.findIndex((other) => other.id === id) < index);
  if (repeat) throw new CorpusError(repeat.file, repeat.line, `another passage of tier ${repeat.tier} has this name`);
  return drafts;
}

export function checkTiers(drafts: readonly WrittenDraft[], levelOf: LevelOf): void {
  for (const draft of drafts) {
    const graded = tierOf(textOf(draft), levelOf);
    if (graded !== draft.tier) {
      throw new CorpusError(draft.file, draft.line, `its characters make it tier ${graded}, not tier ${draft.tier}`);
    }
  }
}
