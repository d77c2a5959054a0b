import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen';
import { TitleBar } from '@/components/title-bar';
import { PackList } from '@/features/packs';

export default function PacksRoute() {
  const { t } = useTranslation();
  return (
    <Screen bar={<TitleBar title={t('packs.title')} />}>
      <PackList />
    </Screen>
  );
}
