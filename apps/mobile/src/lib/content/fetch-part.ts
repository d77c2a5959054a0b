import type { PartInfo } from '@mandarin/content/pack';
// React Native's own fetch can't stream, so a broken connection would lose all that had come.
import { fetch } from 'expo/fetch';
import { batchedWriter } from './batched-writer';
import { matchesPart } from './part-hash';
import { partShelf } from './part-shelf';

/** A connection that brings nothing for this long counts as broken. */
const STALL_MS = 20_000;

export type DownloadFault = 'network' | 'other-version' | 'damaged' | 'storage' | 'no-server';

export class DownloadError extends Error {
  constructor(
    readonly fault: DownloadFault,
    options?: ErrorOptions,
  ) {
    super(`Download failed: ${fault}`, options);
  }
}

interface Transfer {
  url: string;
  part: PartInfo;
  /** Aborted by the caller to pause, and here when the connection stalls or is no longer needed. */
  connection: AbortController;
  onProgress: (received: number) => void;
}

/** Waits for the network, but not through a stall or a pause: on phones a read may outlive its aborted request. */
function fromNetwork<Value>(step: Promise<Value>, connection: AbortController): Promise<Value> {
  return new Promise((resolve, reject) => {
    const fail = (cause: unknown) => reject(new DownloadError('network', { cause }));
    const stall = setTimeout(() => connection.abort(), STALL_MS);
    connection.signal.addEventListener('abort', fail);
    if (connection.signal.aborted) fail('paused');
    step.then(resolve, fail).finally(() => {
      clearTimeout(stall);
      connection.signal.removeEventListener('abort', fail);
    });
  });
}

async function receiveFrom(offset: number, { url, part, connection, onProgress }: Transfer): Promise<void> {
  // The shelf is our cache. A second copy in the system's would take space, and repeat any damage. Browsers heed the
  // option, and phones only the header.
  const range = offset > 0 && { Range: `bytes=${offset}-`, 'If-Range': `"${part.sha256}"` };
  const headers = { 'Cache-Control': 'no-store', ...range };
  const request = { headers, signal: connection.signal, cache: 'no-store' };
  const response = await fromNetwork(fetch(url, request), connection);
  // A Wi-Fi sign-in page can answer for any address, and must not take the place of what has come so far.
  if (response.ok && response.headers.get('Content-Type')?.startsWith('text/html')) throw new DownloadError('network');
  if (response.status === 404) throw new DownloadError('other-version');
  if (!response.ok || !response.body) throw new DownloadError('network');

  // A proxy may ignore the range and send everything.
  let received = response.status === 206 ? offset : 0;
  if (received < offset) await partShelf.remove(part);

  const reader = response.body.getReader();
  const writer = batchedWriter(async (bytes) => {
    await partShelf.appendPartial(part, bytes);
    onProgress(received);
  });
  try {
    while (received < part.bytes) {
      const { value } = await fromNetwork(reader.read(), connection);
      if (!value) throw new DownloadError('network');
      received += value.length;
      await writer.add(value);
    }
  } finally {
    await writer.flush();
  }
}

/** Brings a part onto the shelf, going on from whatever an earlier try left there. Rejects with a `DownloadError`. */
export async function fetchPart(transfer: Transfer): Promise<void> {
  const { part } = transfer;
  try {
    const offset = await partShelf.partialSize(part);
    if (offset < part.bytes) await receiveFrom(offset, transfer);
    if (await partShelf.finish(part, (bytes) => matchesPart(bytes, part))) return;
    await partShelf.remove(part);
    throw new DownloadError('damaged');
  } catch (error) {
    transfer.connection.abort();
    throw error instanceof DownloadError ? error : new DownloadError('storage', { cause: error });
  }
}
