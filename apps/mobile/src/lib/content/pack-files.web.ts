import { ContentPackError, parseManifest, partPath } from '@mandarin/content/pack';
import type { ContentDatabase, Manifest, PartInfo, PartLoader, SqlValue } from '@mandarin/content/pack';
import { matchesPart } from './part-hash';
import { shelvedBytes } from './part-shelf.web';
import { openBlob, type BlobDatabase } from './web-sqlite/open-blob';

const addressOf = (path: string) => `/content/${path}`;

async function fetchContent(path: string, name: string): Promise<Response> {
  const response = await fetch(addressOf(path)).catch(() => null);
  if (!response?.ok) throw new ContentPackError('missing', name);
  return response;
}

export async function loadManifest(): Promise<Manifest> {
  const response = await fetchContent('manifest.json', 'manifest');
  return parseManifest(await response.json().catch(() => null));
}

/** The service worker answers from its precache once it is installed. */
async function bundledBytes(name: string, part: PartInfo): Promise<ArrayBuffer | null> {
  const response = await fetchContent(partPath(part), name);
  return response.arrayBuffer().catch(() => null);
}

async function readBytes(name: string, part: PartInfo): Promise<Uint8Array<ArrayBuffer>> {
  const buffer = await (part.bundled ? bundledBytes(name, part) : shelvedBytes(part));
  if (buffer === undefined) throw new ContentPackError('missing', name);
  const bytes = buffer && new Uint8Array(buffer);
  // SQLite opens any bytes without complaint, and would fail only at some later query.
  if (!bytes || !(await matchesPart(bytes, part))) throw new ContentPackError('damaged', name);
  return bytes;
}

const openCopy = (name: string, part: PartInfo) => openBlob(readBytes(name, part).then((bytes) => new Blob([bytes])));

/** The service worker checked the part's hash when it stored it, so none of it needs to be read now. */
async function openInPlace(part: PartInfo): Promise<BlobDatabase | null> {
  const blob = await (await caches.match(addressOf(partPath(part))))?.blob();
  return blob?.size === part.bytes ? openBlob(blob) : null;
}

async function openDatabase(name: string, part: PartInfo): Promise<ContentDatabase> {
  const stored = await openInPlace(part).catch(() => null);
  if (!stored) return openCopy(name, part);
  let copy: Promise<BlobDatabase> | undefined;
  const fallBack = () =>
    (copy ??= openCopy(name, part).catch((error: unknown) => {
      copy = undefined;
      throw error;
    }));
  return {
    async all<Row>(sql: string, params?: readonly SqlValue[]) {
      // The stored file may be cleared or damaged while it is open.
      const rows = copy ? null : await stored.all<Row>(sql, params).catch(() => null);
      return rows ?? (await fallBack()).all<Row>(sql, params);
    },
    readAhead: async () => ((await copy) ?? stored).readAhead(),
  };
}

export const partLoader = (): PartLoader => ({ readBytes, openDatabase });
