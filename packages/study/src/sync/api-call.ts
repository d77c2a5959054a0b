import type * as z from 'zod/mini';
import { refusalSchema, type Refusal } from './protocol';

const TIMEOUT_MS = 10_000;

/** Runs `task` after `ms`. Returns a function that calls it off. */
export type Schedule = (task: () => void, ms: number) => () => void;

export interface Connection {
  /** Without a closing slash. */
  address: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  schedule: Schedule;
}

export interface Call {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  body?: unknown;
  accessToken?: string;
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** The API was slow, out of reach or broken, or something else answered in its place. Trying later may work. */
export class UnreachableError extends Error {
  constructor(cause: unknown) {
    super('The server could not be reached', { cause });
  }
}

/** The API understood, and said no. The message is the server's own. */
export class RefusedError extends Error {
  readonly code: string;

  constructor(
    readonly status: number,
    { error, message }: Refusal,
  ) {
    super(message);
    this.code = error;
  }
}

export const isUnauthorised = (error: unknown): boolean => error instanceof RefusedError && error.status === 401;

/** A Wi-Fi sign-in page can answer for any address, so a reply that is not ours counts as no reply. */
export function parseReply<Reply>(schema: z.ZodMiniType<Reply>, text: string): Reply {
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    throw new UnreachableError(error);
  }
}

async function send({ address, fetch, schedule }: Connection, call: Call): Promise<{ status: number; text: string }> {
  const { method, path, body, accessToken, timeoutMs = TIMEOUT_MS, signal } = call;
  const request = new AbortController();
  const abort = () => request.abort();
  const cancelTimeout = schedule(abort, timeoutMs);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();
  try {
    const response = await fetch(address + path, {
      method,
      headers: {
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...(accessToken !== undefined && { Authorization: `Bearer ${accessToken}` }),
      },
      body: body === undefined ? undefined : JSON.stringify(body),
      signal: request.signal,
    });
    return { status: response.status, text: await response.text() };
  } catch (error) {
    throw new UnreachableError(error);
  } finally {
    cancelTimeout();
    signal?.removeEventListener('abort', abort);
  }
}

/** Resolves with the text of a successful reply. Rejects with an `UnreachableError` or a `RefusedError`. */
export async function callApi(connection: Connection, call: Call): Promise<string> {
  const { status, text } = await send(connection, call);
  if (status < 300) return text;
  if (status >= 500) throw new UnreachableError(status);
  throw new RefusedError(status, parseReply(refusalSchema, text));
}
