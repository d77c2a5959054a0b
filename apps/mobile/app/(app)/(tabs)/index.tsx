import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconAction } from '@/components/icon-action';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { TitleBar } from '@/components/title-bar';
import { Destinations, DueBanner, StreakPill, TodayCard } from '@/features/home';
import { NextPassage } from '@/features/reading';
import { useStudyDay } from '@/features/review';
import { routes } from '@/common/routes';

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
