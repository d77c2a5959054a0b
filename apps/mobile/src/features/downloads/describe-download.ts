import type { TFunction } from 'i18next';
import type { PartsDownload } from './use-parts';

/** Rounded up, so that nothing that takes space reads as 0.0 MB. */
export const megabytes = (bytes: number): string => (Math.ceil(bytes / 1e5) / 10).toFixed(1);

export function describeSize(t: TFunction, { status, received, bytes }: PartsDownload): string {
  const size = megabytes(bytes);
  const isUnderWay = status === 'running' || (status !== 'present' && received > 0);
  return isUnderWay ? t('downloads.sizeSoFar', { received: megabytes(received), size }) : t('downloads.size', { size });
}

export function nextStep({ status, received }: PartsDownload) {
  if (status === 'running') return 'pause';
  if (status === 'failed') return 'retry';
  return received > 0 ? 'resume' : 'download';
}

export const STEP_ICONS = { download: 'download', resume: 'download', pause: 'pause', retry: 'refresh' } as const;
