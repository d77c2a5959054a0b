import { withTitle, type PassageSummary } from '@mandarin/content/passages';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { CheckRow } from '@/components/check-row';
import { StatePanel } from '@/components/state-panel';
import { TextField } from '@/components/text-field';
import { useLocks } from '@/features/billing';
import { space } from '@/theme';
import { LongList } from '@/components/long-list';
import { useKnownShares, useLastRatings, useReaderOpenedEarly } from '../queries';
import { UNFILTERED, type LibraryFilter } from '../use-library-filter';
import { PassageCard } from './passage-card';

/** The least that each takes, in points. The filters are those above the list too, with the tabs. */
const [CARD_HEIGHT, FILTERS_HEIGHT] = [120, 340];

interface PassageListProps {
  /** Those of the filter's tier and topic. */
  passages: readonly PassageSummary[];
  filter: LibraryFilter;
  onChange: (changed: Partial<LibraryFilter>) => void;
}

/** Passages, under the controls that search, hide and sort them. */
export function PassageList({ passages, filter, onChange }: PassageListProps) {
  const { t } = useTranslation();
  const { tier, title, hidesRead, knownFirst } = filter;
  useReaderOpenedEarly(passages.at(0));
  const locks = useLocks();
  const ratings = useLastRatings();
  const shares = useKnownShares(tier);
  const shown = useMemo(() => {
    const left = withTitle(passages, title).filter(({ id }) => !hidesRead || !ratings.has(id));
    const shareOf = ({ id }: PassageSummary) => shares?.get(id) ?? 0;
    return knownFirst ? left.sort((a, b) => shareOf(b) - shareOf(a)) : left;
  }, [passages, title, hidesRead, knownFirst, ratings, shares]);
  const list = useRef<FlatList<PassageSummary>>(null);
  const listed = useRef(passages);
  useEffect(() => {
    // Scrolling forces a layout, which a list that has just appeared can do without.
    if (listed.current !== passages) list.current?.scrollToOffset({ offset: 0, animated: false });
    listed.current = passages;
  }, [passages]);

  const header = (
    <View>
      <TextField
        label={t('reading.library.search', { tier })}
        value={title}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={(typed) => onChange({ title: typed })}
      />
      <View style={styles.options}>
        {(['knownFirst', 'hidesRead'] as const).map((option) => (
          <CheckRow key={option} checked={filter[option]} onPress={() => onChange({ [option]: !filter[option] })}>
            <AppText variant="smallStrong" style={styles.option}>
              {t(`reading.library.${option}`)}
            </AppText>
          </CheckRow>
        ))}
      </View>
      <AppText variant="overline" color="softText" aria-live="polite">
        {t('reading.library.count', { name: t(`reading.tierNames.${tier}`), count: shown.length })}
      </AppText>
    </View>
  );
  const showAll = { label: t('reading.library.showAll'), onPress: () => onChange(UNFILTERED) };
  return (
    <LongList
      ref={list}
      data={shown}
      rowHeight={CARD_HEIGHT}
      takenHeight={FILTERS_HEIGHT}
      contentContainerStyle={styles.cards}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <StatePanel glyph="空" accent="reading" message={t('reading.library.empty')} action={showAll} />
      }
      renderRow={(item) => (
        <PassageCard
          passage={item}
          known={shares?.get(item.id)}
          lastRating={ratings.get(item.id)}
          locked={locks.isLocked({ tier: item.tier })}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.sm, paddingBottom: space.xxl },
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl },
  option: { flexShrink: 1 },
});
