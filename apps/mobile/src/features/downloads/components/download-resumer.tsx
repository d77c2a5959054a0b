import { useEffect } from 'react';
import { useContentPack } from '@/hooks/use-content';
import { resumeDownloads } from '@/lib/content/downloads';
import { onReconnect } from '@/lib/network';

/** When the network comes back, takes up the downloads that its loss broke. */
export function DownloadResumer() {
  const { manifest } = useContentPack();
  useEffect(() => onReconnect(() => resumeDownloads(manifest)), [manifest]);
  return null;
}
