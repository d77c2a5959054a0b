import { decodeJwt } from 'jose/jwt/decode';
import * as z from 'zod/mini';
import { callApi, isUnauthorised, parseReply, RefusedError, type Call, type Connection } from './api-call';
import { ACCOUNT_GONE, tokensSchema, type RefreshRequest } from './auth-protocol';

const REFRESH_BEFORE_EXPIRY_MS = 60_000;

export const heldTokensSchema = z.extend(tokensSchema, {
  accountId: z.string(),
  /** By this device's clock. */
  receivedAt: z.number(),
});

export type HeldTokens = z.infer<typeof heldTokensSchema>;

/** The server no longer accepts this device's tokens. */
export class SessionEndedError extends Error {
  constructor(readonly reason: 'session-ended' | 'account-gone' = 'session-ended') {
    super('The session has ended');
  }
}

/** Both reject as `callApi` does, or with a `SessionEndedError`. */
export interface ApiSession {
  /** Signs a call, with at most one refresh. */
  call(call: Call): Promise<string>;
  /** Resolves once the server has shown that the session, and so the account, still exists. */
  confirm(): Promise<void>;
}

interface SessionOptions {
  connection: Connection;
  tokens: HeldTokens;
  now: () => number;
  /** Must have stored them when it resolves: once they are used, the ones before are void. */
  keepTokens?: (tokens: HeldTokens) => Promise<void>;
  onEnded?: (error: SessionEndedError) => void;
}

/** Measures the token's lifetime from when it arrived, since the device's clock may be hours from the server's. */
function isAboutToExpire({ accessToken, receivedAt }: HeldTokens, now: number): boolean {
  try {
    const { iat = 0, exp = 0 } = decodeJwt(accessToken);
    return now - receivedAt > (exp - iat) * 1000 - REFRESH_BEFORE_EXPIRY_MS;
  } catch {
    return true;
  }
}

export function createSession({ connection, tokens, now, keepTokens, onEnded }: SessionOptions): ApiSession {
  let held = tokens;
  let refreshing: Promise<void> | undefined;

  async function renewTokens(signal?: AbortSignal): Promise<void> {
    const body: RefreshRequest = { refreshToken: held.refreshToken, accountId: held.accountId };
    const reply = await callApi(connection, { method: 'POST', path: '/auth/refresh', body, signal });
    const renewed = { ...held, ...parseReply(tokensSchema, reply), receivedAt: now() };
    await keepTokens?.(renewed);
    held = renewed;
  }

  /** Calls that overlap share one refresh. */
  const refresh = (signal?: AbortSignal) =>
    (refreshing ??= renewTokens(signal).finally(() => (refreshing = undefined)));

  const signed = (call: Call) => callApi(connection, { ...call, accessToken: held.accessToken });

  async function callWithOneRefresh(call: Call): Promise<string> {
    if (!isAboutToExpire(held, now())) {
      try {
        return await signed(call);
      } catch (error) {
        if (!isUnauthorised(error)) throw error;
      }
    }
    await refresh(call.signal);
    return signed(call);
  }

  function noticeEnd(error: unknown): never {
    const isGone = error instanceof RefusedError && error.code === ACCOUNT_GONE;
    if (!isGone && !isUnauthorised(error)) throw error;
    const ended = new SessionEndedError(isGone ? 'account-gone' : 'session-ended');
    onEnded?.(ended);
    throw ended;
  }

  return {
    call: (call) => callWithOneRefresh(call).catch(noticeEnd),
    async confirm() {
      // The answer to a refresh that is already on its way may be from before what the caller has just done.
      await refreshing?.catch(() => undefined);
      await refresh().catch(noticeEnd);
    },
  };
}

/** If this never arrives, the session lapses by itself, and nobody holds its tokens meanwhile. */
export const endOnServer = (session: ApiSession): void =>
  void session.call({ method: 'POST', path: '/auth/sign-out' }).catch(() => undefined);
