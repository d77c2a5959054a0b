import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { RaisedButton } from '@/components/raised-button';
import { Screen } from '@/components/screen';
import { TitleBar } from '@/components/title-bar';
import { ReadingStats } from '@/features/reading';
import { routes } from '@/common/routes';

export default function ReadingStatsRoute() {
  const { t } = useTranslation();
  return (
    <Screen bar={<TitleBar title={t('reading.stats.title')} />}>
      <ReadingStats />
      <RaisedButton label={t('reading.stats.read')} onPress={() => router.dismissTo(routes.read)} />
    </Screen>
  );
}
