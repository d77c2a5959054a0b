import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen';
import { TitleBar } from '@/components/title-bar';
import { SearchView } from '@/features/search/components/search-view';

export default function SearchTab() {
  const { t } = useTranslation();
  return (
    <Screen scrolls={false} bar={<TitleBar topLevel title={t('shell.tabs.search')} />}>
      <SearchView />
    </Screen>
  );
}
