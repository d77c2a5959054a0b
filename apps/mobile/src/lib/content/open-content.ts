import { ContentPackError, createContentPack, type ContentPack, type PartInfo } from '@mandarin/content/pack';
import { create } from 'zustand';
import { loadManifest, partLoader } from './pack-files';

interface ContentState {
  pack: ContentPack | null;
  /** Why the manifest or a bundled part did not open. */
  fault: ContentPackError | null;
}

export const useContentState = create<ContentState>(() => ({ pack: null, fault: null }));

function reportFault(error: unknown, name: string): void {
  const fault = error instanceof ContentPackError ? error : new ContentPackError('damaged', name, { cause: error });
  useContentState.setState({ fault });
}

/** A download that fails concerns one screen, and a bundled part that fails concerns the whole app. */
const watched =
  <Value>(load: (name: string, part: PartInfo) => Promise<Value>) =>
  (name: string, part: PartInfo) =>
    load(name, part).catch((error: unknown) => {
      if (part.bundled) reportFault(error, name);
      throw error;
    });

/** Reads the manifest. Each part opens when it is first needed. Calling it again retries after a fault. */
export async function openContent(): Promise<void> {
  useContentState.setState({ pack: null, fault: null });
  try {
    const manifest = await loadManifest();
    const { openDatabase, readBytes } = partLoader(manifest);
    const pack = createContentPack(manifest, { openDatabase: watched(openDatabase), readBytes: watched(readBytes) });
    useContentState.setState({ pack });
  } catch (error) {
    reportFault(error, 'manifest');
  }
}
