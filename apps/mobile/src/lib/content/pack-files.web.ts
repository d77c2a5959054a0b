import { ContentPackError, parseManifest, partPath } from '@mandarin/content/pack';
import type { Manifest, PartInfo, PartLoader } from '@mandarin/content/pack';
import { deserializeDatabaseAsync } from 'expo-sqlite';
import { matchesPart } from './part-hash';
import { shelvedBytes } from './part-shelf.web';
import { asContentDatabase } from './sqlite-database';

async function fetchContent(path: string, name: string): Promise<Response> {
  const response = await fetch(`/content/${path}`).catch(() => null);
  if (!response?.ok) throw new ContentPackError('missing', name);
  return response;
}

export async function loadManifest(): Promise<Manifest> {
  const response = await fetchContent('manifest.json', 'manifest');
  return parseManifest(await response.json().catch(() => null));
}

// expo-sqlite starts its worker on the first open, and a second open meanwhile fails.
let lastOpen: Promise<unknown> = Promise.resolve();

export function partLoader(): PartLoader {
  /** The service worker answers from its precache once it is installed. */
  async function bundledBytes(name: string, part: PartInfo): Promise<ArrayBuffer | null> {
    const response = await fetchContent(partPath(part), name);
    return response.arrayBuffer().catch(() => null);
  }

  async function readBytes(name: string, part: PartInfo): Promise<Uint8Array> {
    const buffer = await (part.bundled ? bundledBytes(name, part) : shelvedBytes(part));
    if (buffer === undefined) throw new ContentPackError('missing', name);
    const bytes = buffer && new Uint8Array(buffer);
    // SQLite opens any bytes without complaint, and would fail only at some later query.
    if (!bytes || !(await matchesPart(bytes, part))) throw new ContentPackError('damaged', name);
    return bytes;
  }

  return {
    readBytes,
    async openDatabase(name, part) {
      const bytes = await readBytes(name, part);
      const opening = lastOpen.then(() => deserializeDatabaseAsync(bytes));
      lastOpen = opening.catch(() => undefined);
      return asContentDatabase(await opening);
    },
  };
}
