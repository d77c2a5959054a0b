import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconAction } from '@/components/icon-action';
import { Screen } from '@/components/screen';
import { TitleBar } from '@/components/title-bar';
import { Library } from '@/features/reading/components/library';
import { routes } from '@/lib/routes';

export default function ReadTab() {
  const { t } = useTranslation();
  const bar = (
    <TitleBar topLevel title={t('shell.tabs.read')}>
      <IconAction icon="chart-line" label={t('reading.stats.title')} onPress={() => router.push(routes.readingStats)} />
    </TitleBar>
  );
  return (
    <Screen scrolls={false} bar={bar}>
      <Library />
    </Screen>
  );
}
