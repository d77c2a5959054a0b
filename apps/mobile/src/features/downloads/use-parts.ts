import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useContentPack } from '@/hooks/use-content';
import { pauseDownload, startDownload, useDownloads, type Download } from '@/lib/content/downloads';

/** The names of the content pack's parts that can be opened now: bundled or downloaded. */
export function usePresentParts(): ReadonlySet<string> {
  const { parts } = useContentPack().manifest;
  const names = useDownloads(
    useShallow((downloads) =>
      Object.keys(parts).filter((name) => parts[name].bundled || downloads[name]?.status === 'present'),
    ),
  );
  return useMemo(() => new Set(names), [names]);
}

export interface PartsDownload extends Download {
  bytes: number;
  start(): void;
  pause(): void;
}

const FIRST_TO_TELL = ['running', 'failed', 'absent'] as const;

/** The download of several parts, taken as one. Parts that are bundled, or not in this content pack, count as present. */
export function usePartsDownload(partNames: readonly string[]): PartsDownload {
  const { manifest } = useContentPack();
  const names = partNames.filter((name) => manifest.parts[name]?.bundled === false);
  const downloads = useDownloads(useShallow((all) => names.flatMap((name) => all[name] ?? [])));
  return {
    status: FIRST_TO_TELL.find((status) => downloads.some((download) => download.status === status)) ?? 'present',
    fault: downloads.find((download) => download.fault)?.fault,
    received: downloads.reduce((sum, download) => sum + download.received, 0),
    bytes: names.reduce((sum, name) => sum + manifest.parts[name].bytes, 0),
    start: () => names.forEach((name) => void startDownload(manifest, name)),
    pause: () => names.forEach(pauseDownload),
  };
}
