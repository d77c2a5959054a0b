import type { PassageSummary } from '@mandarin/content/passages';
import { lastRatings } from '@mandarin/study/reading';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { AppText } from '@/components/app-text';
import { useLocks } from '@/features/billing/use-locks';
import { useReadingLogs } from '@/features/study/queries';
import { space } from '@/theme';
import { useTierOpenedEarly } from '../queries';
import { PassageCard } from './passage-card';

/** One or more passages, all of one tier. */
export function PassageList({ passages }: { passages: readonly PassageSummary[] }) {
  const { t } = useTranslation();
  const [{ tier }] = passages;
  useTierOpenedEarly(tier);
  const locked = useLocks().isLocked({ tier });
  const logs = useReadingLogs();
  const ratings = useMemo(() => lastRatings(logs), [logs]);
  const list = useRef<FlatList<PassageSummary>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [passages]);
  return (
    <FlatList
      ref={list}
      data={passages}
      initialNumToRender={8}
      windowSize={7}
      contentContainerStyle={styles.cards}
      ListHeaderComponent={
        <AppText variant="overline" color="softText" aria-live="polite">
          {t('reading.library.count', { name: t(`reading.tierNames.${tier}`), count: passages.length })}
        </AppText>
      }
      renderItem={({ item }) => <PassageCard passage={item} lastRating={ratings.get(item.id)} locked={locked} />}
    />
  );
}

const styles = StyleSheet.create({ cards: { gap: space.sm, paddingBottom: space.xxl } });
