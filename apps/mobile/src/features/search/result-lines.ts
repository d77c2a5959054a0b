import type {
  EnglishSense,
  FurtherSentences,
  GroupKind,
  Highlight,
  ResultGroup,
  ResultRow,
  SearchResults,
} from '@mandarin/content/search';

/** One item of the list of results. */
export type ResultItem =
  | { type: 'label'; kind: GroupKind; isFirst: boolean }
  /** Without a sense it heads the words that follow the written senses. */
  | { type: 'sense'; sense?: EnglishSense }
  | { type: 'row'; row: ResultRow; highlight?: Highlight; isRuled: boolean }
  | { type: 'more'; group: ResultGroup }
  | { type: 'further'; further: FurtherSentences[] };

/** These say just what was typed, so they need a label only to tell them from another reading of it. */
const SELF_EVIDENT: readonly GroupKind[] = ['characters', 'pattern', 'pinyin', 'english', 'phrase'];
const OTHER_READINGS: readonly GroupKind[] = ['pinyin', 'english', 'initials', 'pinyin-typo', 'english-typo'];

const senseOf = (row: ResultRow | undefined) => (row && 'sense' in row ? row.sense : undefined);

const rowLines = ({ rows, highlight }: ResultGroup): ResultItem[] =>
  rows.flatMap((row, at): ResultItem[] => {
    const sense = senseOf(row);
    const startsSense = sense !== senseOf(rows[at - 1]);
    const line: ResultItem = { type: 'row', row, highlight, isRuled: at > 0 && !startsSense };
    return startsSense ? [{ type: 'sense', sense }, line] : [line];
  });

export const linesOf = ({ groups }: SearchResults): ResultItem[] =>
  groups.flatMap((group, index) => {
    const { kind, hasMore, further } = group;
    const lines: ResultItem[] = [];
    const isRivalled = groups.some((other) => other !== group && OTHER_READINGS.includes(other.kind));
    if (index > 0 || isRivalled || !SELF_EVIDENT.includes(kind))
      lines.push({ type: 'label', kind, isFirst: index === 0 });
    lines.push(...rowLines(group));
    if (hasMore && index < groups.length - 1) lines.push({ type: 'more', group });
    if (further?.length) lines.push({ type: 'further', further });
    return lines;
  });
