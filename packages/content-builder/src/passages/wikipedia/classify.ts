import { TOPICS, type Topic } from '@mandarin/content/passages';
import { addTo } from '../../collections';
import { TOPIC_CUES } from './topic-cues';

/** All in simplified script. */
interface Subject {
  title: string;
  /** The bracket that tells the article from its namesakes, as in "走西口 (电视剧)". */
  qualifier: string;
  /** The article's first paragraph, which says what the subject is. Empty when the corpus lacks it. */
  opening: string;
  text: string;
}

const WEIGHT = { qualifier: 5, title: 3, firstClause: 6, laterClause: 3, word: 1 };
/** Lower values keep more passages, and file more of them wrongly. */
const LEAST_SCORE = 4;
const LEAST_LEAD = 2;

const anyOf = (cues: string) => `(?:${cues.trim().split(/\s+/).join('|')})`;
const PATTERNS = TOPICS.filter((topic) => topic !== 'everyday').map((topic) => ({
  topic,
  kind: new RegExp(`${anyOf(TOPIC_CUES[topic].kinds)}$`),
  word: new RegExp(anyOf(TOPIC_CUES[topic].words), 'g'),
}));

/** A courtesy name, a birth or a home town: only a life opens with these. */
const BIOGRAPHY =
  /^[^是]{2,20}，(?:字|号|本名|小字|谥)[^是]{1,4}[，。]|[，。年]出生|[，。年]生于[^，。]*[年市县国]|\d[年日]生[，。]|毕业于|祖籍|籍贯|原籍|^[^，是]{2,4}[，。][^，。是的一称]{2,18}(?<![器中华国])人[，。]|(?:[长次之][子女]|第.子)[，。、]/;
/** Clauses that give another name, a place or a maker, and so don't say what the subject is. */
const ASIDE = /^(?:[又亦也或俗简全旧古通原别]+[称名译叫]|位于|座落|坐落|在|于|由)(?!.*[是为的])/;

/** The topic of the longest cue that a phrase ends in, so that 程序语言 is technology and not language. */
function topicOfKind(phrase: string): Topic | undefined {
  const bare = phrase.replace(/(?:的其中|的)?(?:之一|一种|一个?[种属类]|总称|统称)$|[》」”]$/, '');
  const matches = PATTERNS.map(({ topic, kind }) => ({ topic, length: kind.exec(bare)?.[0].length ?? 0 }));
  return matches.filter(({ length }) => length > 0).sort((a, b) => b.length - a.length)[0]?.topic;
}

/** What the opening sentences say the subject is, in order. The second is read only when the first is silent. */
function definedTopics({ title, opening }: Subject): Topic[] {
  const [first = [], second = []] = opening
    .replace(/（[^）]*）/g, '')
    .split('。', 2)
    .map((sentence) =>
      sentence
        .split(/[，；]/)
        .filter((clause, index) => index > 0 || /[是为指]/.test(clause.replace(title, '')))
        .flatMap((clause) => (ASIDE.test(clause) ? [] : (topicOfKind(clause) ?? []))),
    );
  return first.length > 0 ? first : second;
}

/** The topic of an article, or null when no topic clearly leads. */
export function classify(subject: Subject): Topic | null {
  const [first, ...later] = definedTopics(subject);
  const ofTitle = topicOfKind(subject.title);
  const isWork = subject.opening.startsWith('《');
  // A life is told in the words of its field, and a name may end in anything, so neither is weighed.
  const opensAsLife = BIOGRAPHY.test(subject.opening.split(/(?<=。)/, 2).join(''));
  if (!isWork && (first === 'people' ? opensAsLife || !ofTitle : opensAsLife && first !== 'arts')) return 'people';

  const scores = new Map<Topic | undefined, number>();
  for (const { topic, word } of PATTERNS) addTo(scores, topic, new Set(subject.text.match(word)).size * WEIGHT.word);
  addTo(scores, isWork && !first ? 'arts' : first, WEIGHT.firstClause);
  for (const topic of new Set(later)) addTo(scores, topic, WEIGHT.laterClause);
  addTo(scores, topicOfKind(subject.qualifier), WEIGHT.qualifier);
  if (!isWork) addTo(scores, ofTitle, WEIGHT.title);
  scores.delete(undefined);

  const [[best = null, score], [, runnerUp]] = [...scores].sort((a, b) => b[1] - a[1]);
  return score >= LEAST_SCORE && score - runnerUp >= LEAST_LEAD ? best : null;
}
