import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen';
import { TitleBar } from '@/components/title-bar';

export default function Tab() {
  const { t } = useTranslation();
  return <Screen bar={<TitleBar topLevel title={t('shell.tabs.index')} />}>{null}</Screen>;
}
