import { hanGlyphs } from '@mandarin/content/text';
import { uniqueBy } from '../../collections';
import { sha256 } from '../../pipeline/fingerprint';
import { isUnsuitable } from '../../text/unsuitable';
import { textOf, type PassageDraft } from '../draft';
import type { Article } from '../../corpora/wikipedia-articles';
import { percentKnown, type LevelOf } from './character-ease';
import { classify } from './classify';
import { tidyParagraph } from './clean';
import { excerptOf, longestExcerpt, standsAlone } from './excerpt';
import type { Filing } from './filings';
import { countMentions, renownOf } from './renown';

export interface GradedVocabulary {
  /** Character by character, which is enough for matching words. */
  simplify(text: string): string;
  levelOf: LevelOf;
  /** Of a simplified word; null when the dictionary lacks it. */
  frequencyOf(word: string): number | null;
  /** Exceptions to the classifier, by the article's name in simplified script. */
  filings: ReadonlyMap<string, Filing>;
}

/** Past this many, what is left is about subjects that few have heard of. */
const LIBRARY_SIZE = 2800;
const MOST_FROM_ONE_ARTICLE = 8;
/** Each further passage of an article counts as this much less well known, which spreads them through the list. */
const REPEAT_PENALTY = 3.5;
/** Among subjects equally well known, plain prose is kept: this many points for all of it within level 6. */
const PLAINNESS_POINTS = 10;
const LONGEST_TITLE = 16;
/** The start of an article says what it is about. The rest wanders into every topic. */
const TELLING_LENGTH = 400;

const NOT_A_SUBJECT = /列表|年表|索引|消歧义|^\d+年\d+月|\d+[A-Z]?号?线$|巴士.*线|[^\p{Script=Han}A-Za-z\d·，]/u;
const LISTS_NAMESAKES = /可以指|可能指|可指|可能是指/;

interface Subject {
  article: Article;
  /** As the article writes it, without its bracket. */
  title: string;
  simpleTitle: string;
  qualifier: string;
  simpleText: string;
}

function subjectOf(article: Article, { simplify }: GradedVocabulary): Subject {
  const [, title = article.name, qualifier = ''] = /^(.+?) \((.+)\)$/.exec(article.name) ?? [];
  const simpleText = simplify(article.paragraphs.map(({ text }) => text).join('\n'));
  return { article, title, simpleTitle: simplify(title), qualifier: simplify(qualifier), simpleText };
}

const hasRealTitle = ({ simpleTitle }: Subject) =>
  !NOT_A_SUBJECT.test(simpleTitle) && simpleTitle.length <= LONGEST_TITLE && hanGlyphs(simpleTitle).length > 0;

function draftsOf(
  { article, title, simpleTitle, qualifier, simpleText }: Subject,
  vocabulary: GradedVocabulary,
): PassageDraft[] {
  const { simplify, levelOf } = vocabulary;
  const opening = simplify(tidyParagraph(article.paragraphs.find(({ number }) => number === 1)?.text ?? ''));
  const [definition] = opening.split('。');
  // An article that opens on such a subject is about it throughout, whatever words the excerpt happens to use.
  if (isUnsuitable(`${simpleTitle}。${definition}`) || LISTS_NAMESAKES.test(definition)) return [];

  const topic =
    vocabulary.filings.get(simplify(article.name)) ??
    classify({ title: simpleTitle, qualifier, opening, text: simpleText.slice(0, TELLING_LENGTH) });
  if (!topic || topic === 'left-out') return [];

  const drafts: PassageDraft[] = [];
  for (const { number, text: paragraph } of article.paragraphs) {
    if (drafts.length === MOST_FROM_ONE_ARTICLE) break;
    const sentences = excerptOf(paragraph, title, longestExcerpt(article, number), levelOf);
    if (sentences.length === 0 || !standsAlone(simplify(sentences[0]), simpleTitle, number === 1)) continue;
    const text = simplify(sentences.join(''));
    if (isUnsuitable(text)) continue;
    drafts.push({
      id: `wiki-${sha256(article.name).slice(0, 10)}-${number}`,
      tier: null,
      isStarter: false,
      isDialogue: false,
      series: null,
      topic,
      title,
      englishTitle: null,
      sentences: sentences.map((chinese) => ({ chinese, english: null })),
      sourceUrl: `https://zh.wikipedia.org/wiki/${encodeURIComponent(article.name.replaceAll(' ', '_'))}`,
    });
  }
  return drafts;
}

/** The passages that are fit to read, well-known subjects first. */
export function curate(articles: readonly Article[], vocabulary: GradedVocabulary): PassageDraft[] {
  const all = articles.map((article) => subjectOf(article, vocabulary));
  const subjects = uniqueBy(all.filter(hasRealTitle), ({ simpleTitle, qualifier }) => `${simpleTitle} ${qualifier}`);
  const mentions = countMentions(
    subjects.map(({ simpleTitle }) => simpleTitle),
    all.map(({ simpleText }) => simpleText),
  );
  const scored = subjects.flatMap((subject) => {
    const renown = renownOf({
      prominent: subject.article.prominent,
      mentions: mentions.get(subject.simpleTitle) ?? 0,
      frequency: vocabulary.frequencyOf(subject.simpleTitle),
      hasNamesake: subject.qualifier !== '',
    });
    return draftsOf(subject, vocabulary).map((draft, index) => {
      const plainness = percentKnown(textOf(draft), 6, vocabulary.levelOf) / 100;
      const fame = renown - index * REPEAT_PENALTY;
      return { draft, fame, score: fame + plainness * PLAINNESS_POINTS };
    });
  });
  const ranked = scored.sort((a, b) => b.score - a.score);
  return uniqueBy(ranked, ({ draft }) => vocabulary.simplify(draft.sentences[0].chinese))
    .slice(0, LIBRARY_SIZE)
    .sort((a, b) => b.fame - a.fame)
    .map(({ draft }) => draft);
}
