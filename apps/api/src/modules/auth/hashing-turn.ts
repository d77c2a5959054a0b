import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { HttpError } from '../../common/http-error';

/** Files and token checks share libuv's four threads with scrypt, and every other request needs a core too. */
const AT_ONCE = availableParallelism() > 2 ? 2 : 1;
const MOST_WAITING = 100;

const inTurn = pLimit(AT_ONCE);

/** Every scrypt of this process runs inside one of these. `work` must not wait for another turn. */
export async function inHashingTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  if (inTurn.pendingCount < MOST_WAITING) return inTurn(work);
  throw new HttpError(503, 'busy', 'Many people are signing in. Try again in a moment.', { 'Retry-After': '10' });
}
