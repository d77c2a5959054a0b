import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconAction } from '@/components/icon-action';
import { Screen } from '@/components/screen';
import { TitleBar } from '@/components/title-bar';
import { SearchView } from '@/features/search';
import { routes } from '@/common/routes';

export default function SearchTab() {
  const { t } = useTranslation();
  const bar = (
    <TitleBar topLevel title={t('shell.tabs.search')}>
      <IconAction
        icon="puzzle-outline"
        color="primary"
        label={t('search.byParts')}
        onPress={() => router.push(routes.findByParts)}
      />
    </TitleBar>
  );
  return (
    <Screen scrolls={false} bar={bar}>
      <SearchView />
    </Screen>
  );
}
