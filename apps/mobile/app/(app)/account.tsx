import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen';
import { TitleBar } from '@/components/title-bar';
import { AccountPanel } from '@/features/account';

export default function AccountRoute() {
  const { t } = useTranslation();
  return (
    <Screen bar={<TitleBar title={t('account.title')} />}>
      <AccountPanel />
    </Screen>
  );
}
