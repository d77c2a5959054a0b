import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { ProgressTrack } from '@/components/progress-track';
import { RaisedCard } from '@/components/raised-card';
import { useProfile } from '@/study/queries';

export function TodayCard({ done }: { done: number }) {
  const { t } = useTranslation();
  const { dailyGoal } = useProfile();
  return (
    <RaisedCard
      title={t('home.today')}
      aside={<AppText variant="strong">{t('home.progress', { done, goal: dailyGoal })}</AppText>}
    >
      <ProgressTrack label={t('home.progressLabel')} done={done} total={dailyGoal} />
    </RaisedCard>
  );
}
