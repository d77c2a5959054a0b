import type { StudyStore } from '../store';
import type { Connection } from './api-call';
import { exchangeRecords, setProfileAccount } from './exchange';
import { hasSession, linkTo, standingAfter, type Kept, type Link, type LinkEvent, type SyncProgress } from './link';
import { createSession, endOnServer, type HeldTokens, type ApiSession } from './session';
import { createSyncRunner, type SyncRunner } from './sync-runner';
import { faultOf, NO_ACTIVITY, stateOf, type Activity, type SyncState } from './sync-state';
import { watchStore } from './watch-store';

export interface SyncOptions {
  store: StudyStore;
  connection: Connection;
  keptLink: Kept<Link>;
  keptTokens: Kept<HeldTokens>;
  now: () => number;
  random: () => number;
  /** Drops what the app holds in memory of the learner whose records have just been erased. */
  onErased?: () => void;
}

/** Makes the moves of link.ts, one at a time, and keeps a session and its syncs going in just the standings that have one. */
export interface LinkMachine {
  link(): Link | null;
  session(): ApiSession | undefined;
  state(): SyncState;
  subscribe(listener: () => void): () => void;
  sync(): Promise<void>;
  send(event: LinkEvent): Promise<void>;
  /** Makes the records here that account's. The caller has the learner's word for that. */
  join(account: { id: string; email: string }, tokens: HeldTokens): Promise<void>;
  /** Empties the device's storage, and with it the link. */
  erase(): Promise<void>;
  /** While `work` runs, a sync that succeeds says nothing about a deletion. */
  whileDeleting<Result>(work: () => Promise<Result>): Promise<Result>;
}

function oneAtATime() {
  let last: Promise<unknown> = Promise.resolve();
  return (task: () => Promise<void>): Promise<void> => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}

export async function openLinkMachine(options: SyncOptions): Promise<LinkMachine> {
  const { store, connection, keptLink, keptTokens, now, random, onErased } = options;
  const listeners = new Set<() => void>();
  // Two queues, since a move waits for the sync under way, and that sync writes its progress to the link.
  const inMoveTurn = oneAtATime();
  const inWriteTurn = oneAtATime();
  let link = await keptLink.read();
  let active: { session: ApiSession; runner: SyncRunner; stopWatching: () => void } | null = null;
  let activity = NO_ACTIVITY;
  let state = stateOf(link, activity);
  let isDeleting = false;

  function publish(change: Partial<Activity> = {}): void {
    activity = { ...activity, ...change };
    state = stateOf(link, activity);
    for (const listener of [...listeners]) listener();
  }

  const writeLink = (change: (before: Link | null) => Link | null) =>
    inWriteTurn(async () => {
      const next = change(link);
      await keptLink.write(next);
      link = next;
    });

  const keepProgress = (progress: Partial<SyncProgress>) => writeLink((before) => before && { ...before, ...progress });

  const keepEvent = (event: LinkEvent) =>
    writeLink((before) => before && { ...before, standing: standingAfter(before.standing, event) });

  async function attempt(session: ApiSession, signal: AbortSignal): Promise<boolean> {
    if (!link) return true;
    const settlesDeletion = link.standing === 'deleting' && !isDeleting;
    publish({ isSyncing: true, wasNotDeleted: false });
    try {
      await exchangeRecords({ store, session, link, keepProgress, now, signal });
      const wasNotDeleted = settlesDeletion && !isDeleting;
      if (wasNotDeleted) await keepEvent('account-answered');
      publish({ isSyncing: false, fault: null, wasNotDeleted });
      return true;
    } catch (error) {
      publish({ isSyncing: false, fault: signal.aborted ? null : faultOf(error) });
      return false;
    }
  }

  function activate(tokens: HeldTokens): void {
    const isCurrent = () => active?.session === session;
    const session: ApiSession = createSession({
      connection,
      tokens,
      now,
      keepTokens: async (renewed) => (isCurrent() ? keptTokens.write(renewed) : undefined),
      // Not awaited, since the move waits for the very sync that may have found this out.
      onEnded: ({ reason }) =>
        void inMoveTurn(async () => (isCurrent() ? move(reason) : undefined)).catch(() => undefined),
    });
    const runner = createSyncRunner({
      attempt: (signal) => attempt(session, signal),
      schedule: connection.schedule,
      random,
    });
    active = { session, runner, stopWatching: watchStore(store, runner) };
  }

  /** Resolves once no sync of the old session can write anything more. The link is then lapsed until it is next written. */
  async function deactivate(): Promise<void> {
    const old = active;
    active = null;
    old?.stopWatching();
    await old?.runner.stop();
    await inWriteTurn(async () => lapse());
    activity = NO_ACTIVITY;
    await keptTokens.write(null);
  }

  /** Needs no write, since a launch that finds no tokens comes to the same. */
  function lapse(): void {
    link &&= { ...link, standing: standingAfter(link.standing, 'session-ended') };
  }

  async function move(event: LinkEvent): Promise<void> {
    if (!link) return;
    const standing = standingAfter(link.standing, event);
    if (standing === link.standing) return;
    const session = active?.session;
    try {
      if (!hasSession(standing)) await deactivate();
      await writeLink((before) => before && { ...before, standing });
      if (standing === 'gone') await setProfileAccount(store, null, now());
    } finally {
      if (session && event === 'left') endOnServer(session);
      publish();
    }
  }

  /** Ends the session, if there is one, for a move that doesn't go by the table. */
  const startOver = (work: () => Promise<void>) =>
    inMoveTurn(async () => {
      const session = active?.session;
      try {
        await deactivate();
        await work();
      } finally {
        if (session) endOnServer(session);
        publish();
      }
    });

  // iOS keeps its keychain through a reinstall, so tokens count only beside the link that they belong to.
  const tokens = hasSession(link?.standing) ? await keptTokens.read() : null;
  if (tokens && tokens.accountId === link?.accountId) activate(tokens);
  else lapse();
  publish();

  return {
    link: () => link,
    session: () => active?.session,
    state: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async sync() {
      await active?.runner.run();
      // The sync may have ended the session.
      await inMoveTurn(async () => undefined);
    },
    send: (event) => inMoveTurn(() => move(event)),
    join: (account, held) =>
      startOver(async () => {
        await store.markAllUnsent();
        await keptTokens.write(held);
        await writeLink((before) => linkTo(account, before));
        activate(held);
        void active?.runner.run();
      }),
    erase: () =>
      startOver(async () => {
        // The link goes last: records without one would go up to the next account unasked.
        await store.reset();
        onErased?.();
        await writeLink(() => null);
      }),
    whileDeleting(work) {
      isDeleting = true;
      return work().finally(() => (isDeleting = false));
    },
  };
}
