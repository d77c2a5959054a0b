import { decodeJwt } from 'jose/jwt/decode';
import * as z from 'zod/mini';
import { callApi, isUnauthorised, parseReply, type Call, type Connection } from './api-call';
import { tokensSchema } from './auth-protocol';

const REFRESH_BEFORE_EXPIRY_MS = 60_000;

export const heldTokensSchema = z.extend(tokensSchema, {
  accountId: z.string(),
  /** By this device's clock. */
  receivedAt: z.number(),
});

export type HeldTokens = z.infer<typeof heldTokensSchema>;

/** The server no longer accepts this device's tokens. */
export class SessionEndedError extends Error {
  constructor() {
    super('The session has ended');
  }
}

export interface Session {
  /** Signs a call, with at most one refresh. Rejects as `callApi` does, or with a `SessionEndedError`. */
  call(call: Call): Promise<string>;
}

interface SessionOptions {
  connection: Connection;
  tokens: HeldTokens;
  now: () => number;
  /** Must have stored them when it resolves: once they are used, the ones before are void. */
  keepTokens: (tokens: HeldTokens) => Promise<void>;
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

export function createSession({ connection, tokens, now, keepTokens }: SessionOptions): Session {
  let held = tokens;
  let refreshing: Promise<void> | undefined;

  async function renewTokens(signal?: AbortSignal): Promise<void> {
    const body = { refreshToken: held.refreshToken };
    const reply = await callApi(connection, { method: 'POST', path: '/auth/refresh', body, signal });
    const renewed = { ...held, ...parseReply(tokensSchema, reply), receivedAt: now() };
    await keepTokens(renewed);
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

  return {
    call: (call) =>
      callWithOneRefresh(call).catch((error: unknown) => {
        throw isUnauthorised(error) ? new SessionEndedError() : error;
      }),
  };
}
