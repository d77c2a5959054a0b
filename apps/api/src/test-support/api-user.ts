import { randomUUID } from 'node:crypto';
import type { AnyRecord, ReviewLog } from '@mandarin/study/records';
import { signedInSchema, SYNC_VERSION, syncReplySchema, type Credentials, type SignedIn } from '@mandarin/study/sync';
import { logAt } from '@mandarin/study/test-support';

/** Sends a request to a path of the API, wherever that API is. */
export type Send = (path: string, init?: RequestInit) => Response | Promise<Response>;

export const overHttp =
  (address: string): Send =>
  (path, init) =>
    fetch(address + path, init);

export const newCredentials = (): Credentials => ({
  email: `${randomUUID()}@example.com`,
  password: '好好学习 every day',
});

export const bearer = ({ accessToken }: { accessToken: string }) => ({ Authorization: `Bearer ${accessToken}` });

export const post = async (send: Send, path: string, body: unknown, headers: Record<string, string> = {}) =>
  send(path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });

async function jsonOf(response: Response): Promise<unknown> {
  if (!response.ok) throw new Error(`${response.status} ${await response.text()}`);
  return response.json();
}

export const signUp = async (send: Send, credentials = newCredentials()): Promise<SignedIn> =>
  signedInSchema.parse(await jsonOf(await post(send, '/auth/sign-up', credentials)));

export const syncBody = (cursor: number, records: readonly unknown[] = []) => ({
  version: SYNC_VERSION,
  cursor,
  sentAt: Date.now(),
  records,
});

export const syncPage = async (send: Send, user: SignedIn, cursor: number, records: readonly AnyRecord[] = []) =>
  syncReplySchema.parse(await jsonOf(await post(send, '/sync', syncBody(cursor, records), bearer(user))));

export async function pullAll(send: Send, user: SignedIn, cursor = 0): Promise<AnyRecord[]> {
  const page = await syncPage(send, user, cursor);
  return page.more ? page.records.concat(await pullAll(send, user, page.cursor)) : page.records;
}

export const reviewLog = (id: string = randomUUID(), reviewedAt = 1_700_000_000_000) => logAt(id, reviewedAt);

export const reviewLogs = (count: number): ReviewLog[] => Array.from({ length: count }, () => reviewLog());

export const idsOf = (records: readonly AnyRecord[]): string[] => records.map(({ id }) => id).sort();
