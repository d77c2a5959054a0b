import { foldedOf, unitsOf, type AnnotatorModel, type Span, type WordLookup } from '@mandarin/content/annotate';
import type { NameKind } from '@mandarin/content/text';
import type { Article } from '../../corpora/wikipedia-articles';
import { isSame, overlaps, type Lesson, type Range } from '../../annotator-training/lesson';

const MOST_MENTIONS = 3;
/** How the opening of an article shows that its subject is a person. */
const BIOGRAPHY =
  /^[^。]{0,60}?(?:生于|出生|[，）][字号]|[县州省市]）?人[，。]|演员|歌手|政治家|运动员|官员|将领|[作学画]家)/;
const PLACE = /^..+[县镇乡村]$/;
const DOTTED_NAME = /(?<=·)[\u4e00-\u9fff]{2,6}(?=[·（，。、])/g;

function subjectOf(title: string, opening: string): NameKind | null {
  if (!opening.startsWith(title)) return null;
  return PLACE.test(title) ? 'place' : title.length <= 3 && BIOGRAPHY.test(opening) ? 'person' : null;
}

/**
 * An article about a person or a place repeats the name, and so shows the company that names keep. So does the part of
 * a foreign name that follows a dot.
 */
export function titleLessons(model: AnnotatorModel, lookUp: WordLookup, articles: readonly Article[]): Lesson[] {
  return articles.flatMap(({ name: title, paragraphs }) => {
    const whole = paragraphs.map(({ text }) => text).join('');
    if (!whole.includes('·') && title.length > 4) return [];
    const text = foldedOf(unitsOf(whole, model)).replace(/[,;:()]/g, (sign) =>
      String.fromCharCode(sign.charCodeAt(0) + 0xfee0),
    );
    const kind = subjectOf(title, text);
    const names = new Map<string, NameKind>((text.match(DOTTED_NAME) ?? []).map((name) => [name, 'foreign']));
    if (kind) names.set(title, kind);
    const clauses = text.split(/(?<=[，。；])/);

    return [...names].flatMap(([name, nameKind]) => {
      const mentions = clauses.filter((clause) => clause.includes(name));
      // What follows a dot may run on past the name, unless it is met again.
      if (lookUp(name).length > 0 || (nameKind === 'foreign' && mentions.length < 2)) return [];
      return mentions.slice(-MOST_MENTIONS).map((clause) => {
        const from = clause.indexOf(name);
        const mention = { from, to: from + name.length };
        const allows = (range: Range, span: Span) =>
          !overlaps(range, mention) || (isSame(range, mention) && span.shape?.kind === nameKind);
        return { text: clause, allows };
      });
    });
  });
}
