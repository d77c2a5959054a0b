import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/icon';
import { LinkRow } from '@/components/link-row';
import { useContentPack } from '@/hooks/use-content';
import { routes } from '@/common/routes';
import { megabytes } from '../describe-download';
import { usePartsDownload } from '../use-parts';

/** The line in Settings that leads to Downloads. */
export function DownloadsRow() {
  const { t } = useTranslation();
  const { received } = usePartsDownload(Object.keys(useContentPack().manifest.parts));
  const detail = received > 0 ? t('downloads.spaceUsed', { size: megabytes(received) }) : t('downloads.summary');
  return (
    <LinkRow
      leading={<Icon name="download-outline" color="softText" />}
      title={t('downloads.title')}
      detail={detail}
      onPress={() => router.push(routes.downloads)}
    />
  );
}
