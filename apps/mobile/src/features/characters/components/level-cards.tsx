import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '@/components/app-text';
import { HanText } from '@/components/han-text';
import { Icon } from '@/components/icon';
import { QueryView } from '@/components/query-view';
import { RaisedCard } from '@/components/raised-card';
import { LockBadge, useLocks } from '@/features/billing';
import { useLearnedIds } from '@/study/queries';
import { useScript } from '@/hooks/use-script';
import { routes } from '@/common/routes';
import { space } from '@/theme';
import { useLevelLists, type LevelList } from '../queries';
import { EstimateNote } from './estimate-note';
import { LevelProgress } from './level-progress';

const PREVIEW_LENGTH = 24;

function LevelCard({ level, characters }: LevelList) {
  const { t } = useTranslation();
  const script = useScript();
  const learnedIds = useLearnedIds();
  const isLocked = useLocks().isLocked({ level });
  const upcoming = characters.filter(({ id }) => !learnedIds.has(id)).slice(0, PREVIEW_LENGTH);
  return (
    <RaisedCard
      title={t('common.level', { level })}
      aside={isLocked ? <LockBadge /> : <Icon name="chevron-right" color="softText" />}
      onPress={() => router.push(routes.level(level))}
    >
      {isLocked ? (
        <AppText variant="small" color="softText">
          {t('characters.count', { count: characters.length })}
        </AppText>
      ) : (
        <>
          <HanText aria-hidden numberOfLines={1}>
            {upcoming.map((character) => character[script]).join(' ')}
          </HanText>
          <LevelProgress characters={characters} />
        </>
      )}
    </RaisedCard>
  );
}

export function LevelCards({ children }: { children?: ReactNode }) {
  return (
    <QueryView query={useLevelLists()}>
      {(lists) => (
        <ScrollView contentContainerStyle={styles.cards}>
          <EstimateNote />
          {children}
          {lists.map((list) => (
            <LevelCard key={list.level} {...list} />
          ))}
        </ScrollView>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ cards: { gap: space.md, paddingBottom: space.xxl } });
