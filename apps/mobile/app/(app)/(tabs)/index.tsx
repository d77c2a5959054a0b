import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconAction } from '@/components/icon-action';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { TitleBar } from '@/components/title-bar';
import { Destinations } from '@/features/home/components/destinations';
import { DueBanner } from '@/features/home/components/due-banner';
import { StreakPill } from '@/features/home/components/streak-pill';
import { TodayCard } from '@/features/home/components/today-card';
import { NextPassage } from '@/features/reading/components/next-passage';
import { useStudyDay } from '@/features/review/queries';
import { routes } from '@/lib/routes';

export default function HomeRoute() {
  const { t } = useTranslation();
  const query = useStudyDay();
  const bar = (
    <TitleBar topLevel title={t('shell.tabs.index')}>
      <StreakPill />
      <IconAction icon="cog-outline" label={t('settings.title')} onPress={() => router.push(routes.settings)} />
    </TitleBar>
  );
  return (
    <Screen bar={bar}>
      <QueryView query={query}>
        {(day) => (
          <>
            <DueBanner day={day} />
            <TodayCard done={day.reviewsToday} />
            <NextPassage />
            <Destinations />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
