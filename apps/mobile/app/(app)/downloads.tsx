import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen';
import { TitleBar } from '@/components/title-bar';
import { DownloadList } from '@/features/downloads';

export default function DownloadsRoute() {
  const { t } = useTranslation();
  return (
    <Screen bar={<TitleBar title={t('downloads.title')} />}>
      <DownloadList />
    </Screen>
  );
}
