import { EXPORT_CLOSING, exportOpening } from '../backup';
import { callApi, parseReply, RefusedError, UnreachableError, type Call } from './api-call';
import {
  codeDeliverySchema,
  passwordChangedSchema,
  type CodeDelivery,
  type Credentials,
  type PasswordChange,
  type PasswordReset,
} from './auth-protocol';
import { atStake, enter, type AtStake, type HeldSignIn, type WayIn } from './entering';
import { openLinkMachine, type SyncOptions } from './link-machine';
import { SessionEndedError, type ApiSession } from './session';
import type { SyncState } from './sync-state';

/** An export may hold years of logs, and comes as one reply. */
const EXPORT_TIMEOUT_MS = 120_000;
/** How long a learner who is leaving waits for their last changes to go up. */
const LAST_SYNC_MS = 4000;

/** Its first field and its end are enough to tell a whole export from another page, or from one that was cut off. */
const isWholeExport = (text: string) =>
  text.startsWith(exportOpening(0).split(',')[0]) && text.endsWith(EXPORT_CLOSING);

/** The request may or may not have reached the server. The next sync that gets an answer settles it. */
export class DeletionInDoubtError extends Error {}

export interface SyncClient {
  state(): SyncState;
  subscribe(listener: () => void): () => void;
  /** Resolves with null once signed in. A refusal changes nothing here. The first sync follows in the background. */
  enter(way: WayIn, proof: Credentials | PasswordReset): Promise<HeldSignIn | null>;
  /** Does nothing for a guest. The outcome shows in `state`, so this never rejects. */
  sync(): Promise<void>;
  /** Sends what is unsent, for a few seconds at most, and says what erasing the records would then cost. */
  lastSync(): Promise<AtStake | null>;
  /** Follows a `lastSync`, whose result it gives. The records stay. */
  signOut(): Promise<AtStake | null>;
  /** Signs out, and empties this device's storage. */
  erase(): Promise<void>;
  /** Signs the account's other devices out. */
  changePassword(change: PasswordChange): Promise<void>;
  askForResetCode(email: string): Promise<CodeDelivery>;
  /** The server's copy, as the text of an export file. */
  exportAccount(): Promise<string>;
  /** Resolves only once the server has said that the account is gone. The records here stay. */
  deleteAccount(): Promise<void>;
}

/** Picks up where the last launch left off. It sends nothing until it is asked to sync or the records change. */
export async function openSyncClient(options: SyncOptions): Promise<SyncClient> {
  const { store, connection } = options;
  const machine = await openLinkMachine(options);

  function currentSession(): ApiSession {
    const session = machine.session();
    if (!session) throw new SessionEndedError();
    return session;
  }

  const signedCall = async (call: Call) => currentSession().call(call);

  async function lastSync(): Promise<AtStake | null> {
    if (machine.session() && (await store.unsent(1)).length > 0) {
      await new Promise<void>((resolve) => {
        const stopWaiting = connection.schedule(resolve, LAST_SYNC_MS);
        void machine.sync().then(stopWaiting).then(resolve);
      });
    }
    return atStake(machine, options);
  }

  /** The reply to a deletion has no body, can be lost, and could come from anything on the way. So the server is asked. */
  async function deleteAndConfirm(session: ApiSession): Promise<void> {
    await machine.send('deletion-sent');
    let failure: unknown = new UnreachableError('The account is still there');
    try {
      await session.call({ method: 'DELETE', path: '/account' }).catch((error: unknown) => {
        if (error instanceof SessionEndedError) throw error;
        if (error instanceof RefusedError) failure = error;
      });
      await session.confirm();
    } catch (error) {
      if (!(error instanceof SessionEndedError)) throw new DeletionInDoubtError('No answer', { cause: error });
      if (error.reason !== 'account-gone') throw error;
      return machine.send('left');
    }
    await machine.send('account-answered');
    throw failure;
  }

  return {
    state: machine.state,
    subscribe: machine.subscribe,
    sync: machine.sync,
    erase: machine.erase,
    lastSync,
    enter: (way, proof) => enter(machine, options, way, proof),
    async signOut() {
      const stake = await lastSync();
      await machine.send('left');
      return stake;
    },
    async changePassword(body) {
      parseReply(passwordChangedSchema, await signedCall({ method: 'POST', path: '/auth/change-password', body }));
    },
    async askForResetCode(email) {
      const reply = await callApi(connection, { method: 'POST', path: '/auth/forgot-password', body: { email } });
      return parseReply(codeDeliverySchema, reply);
    },
    async exportAccount() {
      const text = await signedCall({ method: 'GET', path: '/export', timeoutMs: EXPORT_TIMEOUT_MS });
      if (!isWholeExport(text)) throw new UnreachableError('The reply is not a whole export');
      return text;
    },
    async deleteAccount() {
      try {
        await machine.whileDeleting(() => deleteAndConfirm(currentSession()));
      } catch (error) {
        // A sync that fails is tried again by itself, and so will settle this.
        if (error instanceof DeletionInDoubtError) void machine.sync();
        throw error;
      }
    },
  };
}
