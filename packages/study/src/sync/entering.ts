import { callApi, parseReply } from './api-call';
import { signedInSchema, type Credentials, type PasswordReset } from './auth-protocol';
import { isAccountGone } from './link';
import type { LinkMachine, SyncOptions } from './link-machine';
import { createSession, endOnServer, type HeldTokens } from './session';

export const MOST_COUNTED = 1000;

export type WayIn = 'sign-in' | 'sign-up' | 'reset-password';

/** What erasing this device's records would cost. */
export interface AtStake {
  /** Of the account that they belong to. */
  email: string;
  /** If so, this device may hold the only copy. */
  isAccountGone: boolean;
  /** Changes that the account doesn't have, up to `MOST_COUNTED`. */
  unsent: number;
}

/** A sign-in that waits for an answer, because the device holds the records of another account. */
export interface HeldSignIn extends AtStake {
  /** Finishes the sign-in, and lets this device's records go up to the new account. */
  keep(): Promise<void>;
  /** Erases them, and finishes the sign-in. */
  replace(): Promise<void>;
  cancel(): void;
}

/** Null if the records have never been an account's. */
export async function atStake(machine: LinkMachine, { store }: SyncOptions): Promise<AtStake | null> {
  const link = machine.link();
  if (!link) return null;
  const { length: unsent } = await store.unsent(MOST_COUNTED);
  return { email: link.email, isAccountGone: isAccountGone(link.standing), unsent };
}

export async function enter(
  machine: LinkMachine,
  options: SyncOptions,
  way: WayIn,
  body: Credentials | PasswordReset,
): Promise<HeldSignIn | null> {
  const { connection, store, now } = options;

  async function ask() {
    const reply = await callApi(connection, { method: 'POST', path: `/auth/${way}`, body });
    const { account, ...pair } = parseReply(signedInSchema, reply);
    const tokens: HeldTokens = { ...pair, accountId: account.id, receivedAt: now() };
    return { account, tokens };
  }

  // A new account is certain to be another one, so the question comes before it is made.
  let entered = way === 'sign-up' ? null : await ask();

  async function finish(prepare?: () => Promise<void>): Promise<void> {
    entered ??= await ask();
    await prepare?.();
    await machine.join(entered.account, entered.tokens);
  }

  const stake = machine.link()?.accountId === entered?.account.id ? null : await atStake(machine, options);
  if (!stake) return finish().then(() => null);
  // Nobody has used the app since the last account came, and what little arrived is still in that account.
  if (!store.snapshot().profile && stake.unsent === 0) return finish(machine.erase).then(() => null);
  return {
    ...stake,
    keep: () => finish(),
    replace: () => finish(machine.erase),
    cancel() {
      if (entered) endOnServer(createSession({ connection, tokens: entered.tokens, now }));
    },
  };
}
