import { ContentPackError, createContentPack, type ContentPack, type PartInfo } from '@mandarin/content/pack';
import { isVoicePart } from '@mandarin/content/speech';
import { create } from 'zustand';
import { discardUnusable, takeStock } from './downloads';
import { loadManifest, partLoader } from './pack-files';

interface ContentState {
  pack: ContentPack | null;
  /** Why the manifest or a bundled part did not open. */
  fault: ContentPackError | null;
}

export const useContentState = create<ContentState>(() => ({ pack: null, fault: null }));

const preloading = new Set<string>();

function reportFault(error: unknown, name: string): void {
  const fault = error instanceof ContentPackError ? error : new ContentPackError('damaged', name, { cause: error });
  useContentState.setState({ fault });
}

/**
 * A bundled part that fails concerns the whole app, except a voice, without which the app is only silent. A downloaded
 * one that is gone or damaged is offered again.
 */
const watched =
  <Value>(load: (name: string, part: PartInfo) => Promise<Value>) =>
  (name: string, part: PartInfo) =>
    load(name, part).catch((error: unknown) => {
      if (part.bundled && !isVoicePart(name) && !preloading.has(name)) reportFault(error, name);
      if (!part.bundled && error instanceof ContentPackError) void discardUnusable(name, part);
      throw error;
    });

/** Reads the manifest. Each part opens when it is first needed. Calling it again retries after a fault. */
export async function openContent(): Promise<void> {
  useContentState.setState({ pack: null, fault: null });
  try {
    const manifest = await loadManifest();
    await takeStock(manifest);
    const { openDatabase, readBytes } = partLoader();
    const pack = createContentPack(manifest, { openDatabase: watched(openDatabase), readBytes: watched(readBytes) });
    useContentState.setState({ pack });
  } catch (error) {
    reportFault(error, 'manifest');
  }
}

/** Opens a part ahead of need. If that fails nobody is told, and the first real use tries again. */
export async function preloadPart(name: string, open: (name: string) => Promise<unknown>): Promise<void> {
  preloading.add(name);
  await open(name).catch(() => undefined);
  preloading.delete(name);
}
