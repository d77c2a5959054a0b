import { TOPICS, type Topic } from '@mandarin/content/passages';
import { TOPIC_CUES } from './topic-cues';

/** All in simplified script. */
export interface Subject {
  title: string;
  /** The bracket that tells the article from its namesakes, as in "走西口 (电视剧)". */
  qualifier: string;
  /** The article's first sentence, which says what the subject is. Empty when the corpus lacks it. */
  definition: string;
  text: string;
}

const WEIGHT = { qualifier: 5, title: 4, firstClause: 6, laterClause: 3, word: 1, biography: 6 };
/** Lower values keep more passages, and file more of them wrongly. */
const LEAST_SCORE = 4;
const LEAST_LEAD = 2;

const anyOf = (cues: string) => `(?:${cues.trim().split(/\s+/).join('|')})`;
const PATTERNS = TOPICS.map((topic) => ({
  topic,
  kind: new RegExp(`${anyOf(TOPIC_CUES[topic].kinds)}$`),
  word: new RegExp(anyOf(TOPIC_CUES[topic].words), 'g'),
}));

/** A courtesy name, a birth or a foreign given name: only a life opens with these. */
const BIOGRAPHY = /^[^，]{2,4}，(?:字|号|本名|小字)|[，）](?:出生|生)[于在]|日出?生|祖籍|籍贯|^[^，是]+·[^，是]+[，是]/;
const OTHER_NAME = /^(?:[又亦也或俗简全旧古通原别]+[称名译叫]|位于|在|于|由)(?!.*[是为的])/;

/** The topic of the longest cue that a phrase ends in, so that 程序语言 is technology and not language. */
function topicOfKind(phrase: string): Topic | undefined {
  const bare = phrase.replace(/(?:的其中|的)?(?:之一|一种|一个?[种属类]|总称|统称)$|[》」”]$/, '');
  const matches = PATTERNS.map(({ topic, kind }) => ({ topic, length: kind.exec(bare)?.[0].length ?? 0 }));
  return matches.filter(({ length }) => length > 0).sort((a, b) => b.length - a.length)[0]?.topic;
}

function definedTopics({ title, definition }: Subject): Topic[] {
  return definition
    .replace(/（[^）]*）/g, '')
    .split(/[，。；]/)
    .filter((clause, index) => (index > 0 || /[是为指]/.test(clause.replace(title, ''))) && !OTHER_NAME.test(clause))
    .flatMap((clause) => topicOfKind(clause) ?? []);
}

/** The topic of a passage, or null when no topic clearly leads. */
export function classify(subject: Subject): Topic | null {
  const scores = new Map(
    PATTERNS.map(({ topic, word }) => [topic, new Set(subject.text.match(word)).size * WEIGHT.word]),
  );
  const add = (topic: Topic | undefined, weight: number) =>
    topic && scores.set(topic, (scores.get(topic) ?? 0) + weight);

  const [first, ...later] = definedTopics(subject);
  add(first, WEIGHT.firstClause);
  for (const topic of new Set(later)) add(topic, WEIGHT.laterClause);
  add(topicOfKind(subject.qualifier), WEIGHT.qualifier);
  // A person's or a work's name may end in anything.
  const isWork = subject.definition.startsWith('《');
  if (!isWork && first !== 'people') add(topicOfKind(subject.title), WEIGHT.title);
  if (!isWork && BIOGRAPHY.test(subject.definition)) add('people', WEIGHT.biography);

  const [[best, score], [, runnerUp]] = [...scores].sort((a, b) => b[1] - a[1]);
  return score >= LEAST_SCORE && score - runnerUp >= LEAST_LEAD ? best : null;
}
