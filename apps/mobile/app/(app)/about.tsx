import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen';
import { TitleBar } from '@/components/title-bar';
import { About } from '@/features/settings';

export default function AboutRoute() {
  const { t } = useTranslation();
  return (
    <Screen bar={<TitleBar title={t('settings.about.title')} />}>
      <About />
    </Screen>
  );
}
