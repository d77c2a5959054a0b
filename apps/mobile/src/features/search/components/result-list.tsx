import type { ResultGroup, SearchResults } from '@mandarin/content/search';
import { memo, startTransition, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { type FlatList, Platform } from 'react-native';
import { corner, raisedSurface, space, themedStyles } from '@/theme';
import { LongList } from '@/components/long-list';
import { isSearching } from '../queries';
import { linesOf, type ResultItem } from '../result-lines';
import { ResultLine } from './result-line';

/** The least that each takes, in points. */
const LINE_HEIGHT = { word: 66, phrase: 80, other: 28 };
/** A pause in typing this long is worth drawing the rows below the fold for. */
const SETTLE_MS = 250;

const heightOf = (line: ResultItem) =>
  line.type !== 'row' ? LINE_HEIGHT.other : line.row.type === 'word' ? LINE_HEIGHT.word : LINE_HEIGHT.phrase;

/** How many of the first lines it takes to fill a height. */
function linesFilling(height: number, lines: readonly ResultItem[]): number {
  let filled = 0;
  const last = lines.findIndex((line) => (filled += heightOf(line)) >= height);
  return last < 0 ? lines.length : last + 1;
}

/** False from a change of text until typing pauses. */
function useIsSettled(text: string): boolean {
  const [settledText, setSettledText] = useState<string | null>(null);
  useEffect(() => {
    const timer = setInterval(() => {
      // Rows that are about to be replaced would only hold up the next answer.
      if (isSearching()) return;
      clearInterval(timer);
      startTransition(() => setSettledText(text));
    }, SETTLE_MS);
    return () => clearInterval(timer);
  }, [text]);
  return settledText === text;
}

interface ResultListProps {
  results: SearchResults & { text: string };
  /** The room that the keyboard or the pad leaves. A keystroke draws only the rows that fit it. */
  height: number;
  onMore: (group: ResultGroup) => void;
  onOpen: () => void;
}

/** The groups of a search in one card. The last group grows as it is scrolled, and the others when asked to. */
export const ResultList = memo(function ResultList({ results, height, onMore, onOpen }: ResultListProps) {
  const styles = useStyles();
  const list = useRef<FlatList<ResultItem>>(null);
  const isScrolled = useRef(false);
  const isSettled = useIsSettled(results.text);
  const lines = useMemo(() => linesOf(results), [results]);
  const screenful = linesFilling(Math.max(height, LINE_HEIGHT.phrase), lines);
  const isWhole = isSettled || lines.length <= screenful;
  const lastGroup = results.groups[results.groups.length - 1];

  useLayoutEffect(() => {
    // Scrolling forces a layout, which most keystrokes can do without.
    if (isScrolled.current) list.current?.scrollToOffset({ offset: 0, animated: false });
    isScrolled.current = false;
  }, [results.text]);

  return (
    <LongList
      ref={list}
      testID="search-results"
      data={isWhole ? lines : lines.slice(0, screenful)}
      renderRow={(line) => <ResultLine line={line} onMore={onMore} onOpen={onOpen} />}
      rowHeight={LINE_HEIGHT.word}
      initialNumToRender={screenful}
      // Keyed by place, a keystroke rewrites the rows that are there instead of building new ones.
      keyExtractor={(_, index) => String(index)}
      onScroll={({ nativeEvent }) => (isScrolled.current ||= nativeEvent.contentOffset.y > 0)}
      onEndReached={() => isWhole && lastGroup.hasMore && onMore(lastGroup)}
      onEndReachedThreshold={0.5}
      // The web build takes any scroll for a drag, even the one back to the top.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      contentContainerStyle={styles.card}
    />
  );
});

const useStyles = themedStyles((palette) => ({
  card: { ...raisedSurface(palette), borderRadius: corner.card, paddingHorizontal: space.md, marginBottom: space.lg },
}));
