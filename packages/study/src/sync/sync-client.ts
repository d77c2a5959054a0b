import { newProfile } from '../profile';
import type { StudyStore } from '../store';
import { callApi, parseReply, RefusedError, UnreachableError, type Call, type Connection } from './api-call';
import { exchangeRecords, setProfileAccount } from './exchange';
import type { Kept, Link } from './link';
import { signedInSchema, type Credentials, type SignedIn } from './auth-protocol';
import { ACCOUNT_FULL } from './protocol';
import { createSession, SessionEndedError, type HeldTokens, type Session } from './session';
import { createSyncRunner, type SyncRunner } from './sync-runner';
import { watchStore } from './watch-store';

/** An export may hold years of logs, and comes as one reply. */
const EXPORT_TIMEOUT_MS = 120_000;

export type WayIn = 'sign-in' | 'sign-up';

export type SyncFault = 'unreachable' | 'refused' | 'full' | 'storage';

export interface SyncState {
  status: 'guest' | 'signed-in' | 'sign-in-again';
  /** Whose records this device holds, after a sign-out too. Empty if they are a guest's. */
  email: string;
  lastSyncedAt: number | null;
  isSyncing: boolean;
  /** Why the last sync failed. */
  fault: SyncFault | null;
}

/** A sign-in that waits for an answer, because the device holds the records of another account. */
export interface HeldSignIn {
  otherEmail: string;
  /** Erases this device's records, and finishes the sign-in. */
  replace(): Promise<void>;
  cancel(): void;
}

export interface SyncClient {
  state(): SyncState;
  subscribe(listener: () => void): () => void;
  /** Resolves with null once signed in. A refusal changes nothing here. The first sync follows in the background. */
  enter(way: WayIn, credentials: Credentials): Promise<HeldSignIn | null>;
  /** Does nothing for a guest. The outcome shows in `state`, so this never rejects. */
  sync(): Promise<void>;
  /** Takes effect here at once, and tells the server in the background. The records stay. */
  signOut(): Promise<void>;
  /** Signs out, and forgets whose the records are: for when they are about to be erased. */
  forget(): Promise<void>;
  /** The server's copy, as the text of an export file. */
  exportAccount(): Promise<string>;
  /** Removes the server's copy. The records here stay, as a guest's. */
  deleteAccount(): Promise<void>;
}

interface SyncOptions {
  store: StudyStore;
  connection: Connection;
  keptLink: Kept<Link>;
  keptTokens: Kept<HeldTokens>;
  now: () => number;
  random: () => number;
}

interface Active {
  session: Session;
  runner: SyncRunner;
  stopWatching: () => void;
}

function faultOf(error: unknown): SyncFault {
  if (error instanceof UnreachableError) return 'unreachable';
  if (!(error instanceof RefusedError)) return 'storage';
  return error.code === ACCOUNT_FULL ? 'full' : 'refused';
}

/** Picks up where the last launch left off. It sends nothing until it is asked to sync or the records change. */
export async function openSyncClient(options: SyncOptions): Promise<SyncClient> {
  const { store, connection, keptLink, keptTokens, now, random } = options;
  const listeners = new Set<() => void>();
  let link = await keptLink.read();
  let active: Active | null = null;
  let state: SyncState = { status: 'guest', email: '', lastSyncedAt: null, isSyncing: false, fault: null };

  function publish(change: Partial<SyncState> = {}): void {
    const withoutSession = link && !link.isSignedOut ? 'sign-in-again' : 'guest';
    const status = active ? 'signed-in' : withoutSession;
    state = { ...state, ...change, status, email: link?.email ?? '', lastSyncedAt: link?.lastSyncedAt ?? null };
    for (const listener of [...listeners]) listener();
  }

  async function keepLink(next: Link | null): Promise<void> {
    await keptLink.write(next);
    link = next;
  }

  async function attempt(session: Session, signal: AbortSignal): Promise<boolean> {
    if (!link) return true;
    publish({ isSyncing: true });
    const fault = await exchangeRecords({ store, session, link, keepLink, now, signal }).then(() => null, faultOf);
    publish({ isSyncing: false, fault: signal.aborted ? null : fault });
    return fault === null;
  }

  function activate(tokens: HeldTokens): void {
    const isCurrent = () => active?.session === session;
    const keepTokens = async (renewed: HeldTokens) => (isCurrent() ? keptTokens.write(renewed) : undefined);
    const signer = createSession({ connection, tokens, now, keepTokens });
    const session: Session = {
      call: (call) =>
        signer.call(call).catch((error: unknown) => {
          // Not awaited, since it waits for the very sync that may have made this call.
          if (error instanceof SessionEndedError && isCurrent()) deactivate().catch(() => undefined);
          throw error;
        }),
    };
    const runner = createSyncRunner({
      attempt: (signal) => attempt(session, signal),
      schedule: connection.schedule,
      random,
    });
    active = { session, runner, stopWatching: watchStore(store, runner) };
  }

  let stopped: Promise<unknown> = Promise.resolve();

  /** Resolves once no sync of the old session can write anything more. */
  async function deactivate(): Promise<void> {
    if (active) {
      active.stopWatching();
      stopped = active.runner.stop();
      active = null;
    }
    await Promise.all([stopped, keptTokens.write(null)]);
  }

  const tokensOf = ({ account, accessToken, refreshToken }: SignedIn): HeldTokens => ({
    accessToken,
    refreshToken,
    accountId: account.id,
    receivedAt: now(),
  });

  /** If this never arrives, the session lapses by itself, and nobody holds its tokens meanwhile. */
  const endOnServer = (session: Session) =>
    void session.call({ method: 'POST', path: '/auth/sign-out' }).catch(() => undefined);

  async function eraseRecords(): Promise<void> {
    const { profile } = store.snapshot();
    await store.reset();
    link = null;
    if (!profile) return;
    // The choices of onboarding stay, so that the app is usable until the account's own Profile arrives.
    const { script, startLevel, dailyGoal, timezone } = profile;
    await store.update(() => newProfile({ script, startLevel, dailyGoal, timezone }, now()));
  }

  /** Every sign-in trades all records anew, since the session may have ended with a restore that lost some of them. */
  async function adopt({ id, email }: SignedIn['account'], tokens: HeldTokens): Promise<void> {
    const known = link?.accountId === id ? link : { accountId: id, email, isJoining: true, lastSyncedAt: null };
    await store.markAllUnsent();
    await keepLink({ ...known, cursor: 0, isSignedOut: false });
    await keptTokens.write(tokens);
    activate(tokens);
    publish({ fault: null });
    void active?.runner.run();
  }

  async function leave(nextLink: () => Link | null): Promise<void> {
    try {
      await deactivate();
      await keepLink(nextLink());
    } finally {
      publish({ fault: null });
    }
  }

  async function signOutAnd(nextLink: () => Link | null): Promise<void> {
    const session = active?.session;
    await leave(nextLink);
    if (session) endOnServer(session);
  }

  function signedCall(call: Call): Promise<string> {
    return active ? active.session.call(call).finally(publish) : Promise.reject(new SessionEndedError());
  }

  // iOS keeps its keychain through a reinstall, so tokens count only beside the link that they belong to.
  const tokens = link && !link.isSignedOut ? await keptTokens.read() : null;
  if (tokens && tokens.accountId === link?.accountId) activate(tokens);
  publish();

  return {
    state: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async enter(way, credentials) {
      const reply = await callApi(connection, { method: 'POST', path: `/auth/${way}`, body: credentials });
      const signedIn = parseReply(signedInSchema, reply);
      const tokens = tokensOf(signedIn);
      const finish = async (prepare?: () => Promise<void>) => {
        await deactivate();
        await prepare?.();
        await adopt(signedIn.account, tokens);
      };
      // The same email under a new id is the same learner, whose account was deleted and made again.
      if (!link || link.email === signedIn.account.email) return finish().then(() => null);
      return {
        otherEmail: link.email,
        replace: () => finish(eraseRecords),
        cancel: () => endOnServer(createSession({ connection, tokens, now, keepTokens: async () => undefined })),
      };
    },
    sync: async () => active?.runner.run(),
    signOut: () => signOutAnd(() => link && { ...link, isSignedOut: true }),
    forget: () => signOutAnd(() => null),
    exportAccount: () => signedCall({ method: 'GET', path: '/export', timeoutMs: EXPORT_TIMEOUT_MS }),
    async deleteAccount() {
      await signedCall({ method: 'DELETE', path: '/account' });
      await leave(() => null);
      await setProfileAccount(store, null, now());
    },
  };
}
