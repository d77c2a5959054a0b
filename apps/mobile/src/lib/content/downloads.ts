import { partPath, type Manifest, type PartInfo } from '@mandarin/content/pack';
import { create } from 'zustand';
import { API_ADDRESS } from '../api-address';
import { queryClient } from '@/common/query-client';
import { fetchPart, type DownloadError, type DownloadFault } from './fetch-part';
import { partShelf } from './part-shelf';

export interface Download {
  status: 'absent' | 'running' | 'failed' | 'present';
  /** Bytes on the device so far. */
  received: number;
  fault?: DownloadFault;
}

const NOTHING_YET: Download = { status: 'absent', received: 0 };

/** The state of each downloadable part of the content pack, by name. */
export const useDownloads = create<Partial<Record<string, Download>>>(() => ({}));

const update = (name: string, download: Download) => useDownloads.setState({ [name]: download });

const running = new Map<string, { connection: AbortController; ended: Promise<void>; isPaused: boolean }>();

async function onShelf(part: PartInfo): Promise<Download> {
  try {
    if (await partShelf.holds(part)) return { status: 'present', received: part.bytes };
    return { status: 'absent', received: await partShelf.partialSize(part) };
  } catch {
    // The app works without its downloads, and trying one will report the storage fault.
    return NOTHING_YET;
  }
}

/** Finds what earlier runs downloaded, and frees the space of what this content pack no longer has. */
export async function takeStock(manifest: Manifest): Promise<void> {
  const parts = Object.entries(manifest.parts).filter(([, part]) => !part.bundled);
  partShelf.removeAllBut(parts.map(([, part]) => part)).catch(() => undefined);
  const idle = parts.filter(([name]) => !running.has(name));
  const found = await Promise.all(idle.map(async ([name, part]) => [name, await onShelf(part)] as const));
  useDownloads.setState(Object.fromEntries(found));
}

async function transfer(name: string, part: PartInfo, connection: AbortController): Promise<void> {
  const url = `${API_ADDRESS}/content/${partPath(part)}`;
  const onProgress = (received: number) => update(name, { status: 'running', received });
  const fault = await fetchPart({ url, part, connection, onProgress }).then(
    () => null,
    (error: DownloadError) => error.fault,
  );
  const after = await onShelf(part);
  const isPaused = running.get(name)?.isPaused;
  running.delete(name);
  update(name, fault && !isPaused ? { ...after, status: 'failed', fault } : after);
  if (!fault)
    void queryClient.resetQueries({ queryKey: ['content'], predicate: ({ state }) => state.status === 'error' });
}

/** Starts or resumes a download. The outcome shows in `useDownloads`, so this never rejects. */
export async function startDownload(manifest: Manifest, name: string): Promise<void> {
  const before = useDownloads.getState()[name];
  if (!before || before.status === 'present' || running.has(name)) return;
  if (API_ADDRESS === null) return update(name, { ...before, status: 'failed', fault: 'no-server' });

  const connection = new AbortController();
  const ended = transfer(name, manifest.parts[name], connection);
  running.set(name, { connection, ended, isPaused: false });
  update(name, { status: 'running', received: before.received });
  await ended;
}

export function pauseDownload(name: string): void {
  const download = running.get(name);
  if (!download) return;
  download.isPaused = true;
  download.connection.abort();
}

/** Takes up again the downloads that the network broke. */
export function resumeDownloads(manifest: Manifest): void {
  for (const [name, download] of Object.entries(useDownloads.getState())) {
    if (download?.fault === 'network') void startDownload(manifest, name);
  }
}

export async function removeDownload(name: string, part: PartInfo): Promise<void> {
  await partShelf.remove(part);
  update(name, NOTHING_YET);
}

/** Stops the downloads that are under way, and frees the space of all. */
export async function removeAllDownloads(): Promise<void> {
  for (const name of running.keys()) pauseDownload(name);
  await Promise.all([...running.values()].map(({ ended }) => ended));
  await partShelf.removeAllBut([]);
  for (const name of Object.keys(useDownloads.getState())) update(name, NOTHING_YET);
}

/** For a part that we took to be present and that did not open. An unfinished download is left alone. */
export async function discardUnusable(name: string, part: PartInfo): Promise<void> {
  if (useDownloads.getState()[name]?.status === 'present') await removeDownload(name, part).catch(() => undefined);
}
