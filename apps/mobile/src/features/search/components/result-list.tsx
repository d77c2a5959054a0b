import type { Entry } from '@mandarin/content/dictionary';
import type { GroupKind, Highlight, ResultGroup, SearchResults } from '@mandarin/content/search';
import { memo, startTransition, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { corner, layout, raisedSurface, space, themedStyles } from '@/theme';
import { EntryRow } from './entry-row';

type Line =
  | { type: 'label'; kind: GroupKind; isFirst: boolean }
  | { type: 'entry'; entry: Entry; highlight?: Highlight; isFirst: boolean }
  | { type: 'more'; group: ResultGroup };

/** These say just what was typed, so they need a label only to tell them from another group. */
const SELF_EVIDENT: readonly GroupKind[] = ['characters', 'pattern', 'pinyin', 'english'];
/** Roughly, in points. */
const LINE_HEIGHT = 72;
/** A pause in typing this long is worth drawing the rows below the fold for. */
const SETTLE_MS = 250;

const linesOf = ({ groups, isAmbiguous }: SearchResults): Line[] =>
  groups.flatMap((group, index): Line[] => {
    const { kind, entries, highlight, hasMore } = group;
    const label: Line = { type: 'label', kind, isFirst: index === 0 };
    const more: Line = { type: 'more', group };
    return [
      ...(isAmbiguous || !SELF_EVIDENT.includes(kind) ? [label] : []),
      ...entries.map((entry, at): Line => ({ type: 'entry', entry, highlight, isFirst: at === 0 })),
      ...(hasMore && index < groups.length - 1 ? [more] : []),
    ];
  });

/** False from a change of text until typing pauses. */
function useIsSettled(text: string): boolean {
  const [settledText, setSettledText] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setSettledText(text)), SETTLE_MS);
    return () => clearTimeout(timer);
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
  const { t } = useTranslation();
  const styles = useStyles();
  const list = useRef<FlatList<Line>>(null);
  const isScrolled = useRef(false);
  const isSettled = useIsSettled(results.text);
  const screenful = Math.ceil(Math.max(height, LINE_HEIGHT) / LINE_HEIGHT);
  const lines = useMemo(() => linesOf(results), [results]);
  const isWhole = isSettled || lines.length <= screenful;
  const lastGroup = results.groups[results.groups.length - 1];

  useLayoutEffect(() => {
    // Scrolling forces a layout, which most keystrokes can do without.
    if (isScrolled.current) list.current?.scrollToOffset({ offset: 0, animated: false });
    isScrolled.current = false;
  }, [results.text]);

  function renderLine({ item: line }: { item: Line }) {
    if (line.type === 'entry') {
      return (
        <View style={!line.isFirst && styles.ruled}>
          <EntryRow entry={line.entry} highlight={line.highlight} onOpen={onOpen} />
        </View>
      );
    }
    if (line.type === 'label') {
      return (
        <AppText
          variant="overline"
          color="softText"
          role="heading"
          aria-level={2}
          style={[styles.label, !line.isFirst && styles.ruled]}
        >
          {t(`search.groups.${line.kind}`)}
        </AppText>
      );
    }
    return (
      <Tappable
        aria-label={t('search.moreOf', { group: t(`search.groups.${line.group.kind}`) })}
        onPress={() => onMore(line.group)}
        style={[styles.more, styles.ruled]}
      >
        <AppText variant="smallStrong" color="primary">
          {t('search.more')}
        </AppText>
        <Icon name="chevron-down" color="primary" />
      </Tappable>
    );
  }

  return (
    <FlatList
      ref={list}
      testID="search-results"
      data={isWhole ? lines : lines.slice(0, screenful)}
      renderItem={renderLine}
      // Keyed by place, a keystroke rewrites the rows that are there instead of building new ones.
      keyExtractor={(_, index) => String(index)}
      initialNumToRender={screenful}
      windowSize={5}
      onScroll={({ nativeEvent }) => (isScrolled.current ||= nativeEvent.contentOffset.y > 0)}
      onEndReached={() => isWhole && lastGroup.hasMore && onMore(lastGroup)}
      onEndReachedThreshold={0.5}
      keyboardShouldPersistTaps="handled"
      // The web build takes any scroll for a drag, even the one back to the top.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      contentContainerStyle={styles.card}
    />
  );
});

const useStyles = themedStyles((palette) => ({
  card: { ...raisedSurface(palette), borderRadius: corner.card, paddingHorizontal: space.md, marginBottom: space.lg },
  ruled: { borderTopWidth: 1, borderTopColor: palette.border },
  label: { paddingTop: space.md },
  more: { minHeight: layout.touchTarget, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
}));
