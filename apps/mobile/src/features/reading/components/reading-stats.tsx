import { comprehensionTrend, ROLLING_READINGS, rollingComprehension } from '@mandarin/study/reading';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { RaisedCard } from '@/components/raised-card';
import { useProfile, useReadingLogs, useReadingStreak, useToday } from '@/study/queries';
import { space, type Accent } from '@/theme';
import { TrendChart } from './trend-chart';

interface FigureProps {
  name: string;
  value: string;
  detail: string;
  accent: Accent;
}

function Figure({ name, value, detail, accent }: FigureProps) {
  return (
    <RaisedCard accessible role="group" aria-label={`${name}: ${value}, ${detail}`} style={styles.figure}>
      <AppText variant="overline" color="softText">
        {name}
      </AppText>
      <AppText variant="display" color={accent}>
        {value}
      </AppText>
      <AppText variant="small" color="softText">
        {detail}
      </AppText>
    </RaisedCard>
  );
}

export function ReadingStats() {
  const { t } = useTranslation();
  const { timezone } = useProfile();
  const logs = useReadingLogs();
  const today = useToday();
  const streak = useReadingStreak();
  const percent = useMemo(() => rollingComprehension(logs), [logs]);
  const trend = useMemo(() => comprehensionTrend(logs, today, timezone), [logs, today, timezone]);
  const count = Math.min(logs.length, ROLLING_READINGS);
  const hasTrend = trend.some(({ comprehension }) => comprehension !== null);
  return (
    <>
      <View style={styles.figures}>
        <Figure
          accent="reading"
          name={t('reading.stats.comprehension')}
          value={percent === null ? t('reading.stats.none') : t('reading.percent', { percent })}
          detail={percent === null ? t('reading.stats.noReadings') : t('reading.stats.lastReadings', { count })}
        />
        <Figure
          accent="sound"
          name={t('reading.stats.streak')}
          value={String(streak)}
          detail={t('reading.stats.streakDays', { count: streak })}
        />
      </View>
      <RaisedCard title={t('reading.stats.trend', { days: trend.length })}>
        <AppText variant="small" color="softText">
          {t(hasTrend ? 'reading.stats.trendDetail' : 'reading.stats.trendEmpty')}
        </AppText>
        <TrendChart trend={trend} />
      </RaisedCard>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  // As wide as its words, so that large text moves a card to the next row and breaks none of them.
  figure: { flexGrow: 1, minWidth: '40%', maxWidth: '100%', gap: 0 },
});
