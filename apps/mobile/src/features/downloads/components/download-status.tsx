import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/app-text';
import { ProgressTrack } from '@/components/progress-track';
import type { PartsDownload } from '../use-parts';

interface DownloadStatusProps {
  what: string;
  download: PartsDownload;
  centered?: boolean;
}

/** How far a download has come, and why it stopped. Nothing before it starts or once it is done. */
export function DownloadStatus({ what, download, centered }: DownloadStatusProps) {
  const { t } = useTranslation();
  const { status, fault, received, bytes } = download;
  if (status === 'present') return null;
  return (
    <>
      {(status === 'running' || received > 0) && (
        <ProgressTrack label={t('downloads.progress', { what })} done={received} total={bytes} />
      )}
      {status === 'failed' && fault && (
        <View>
          <AppText variant="smallStrong" color="danger" role="alert" centered={centered}>
            {t('downloads.failed')}
          </AppText>
          <AppText variant="small" color="softText" centered={centered}>
            {t(`downloads.fault.${fault}`)}
          </AppText>
        </View>
      )}
    </>
  );
}
