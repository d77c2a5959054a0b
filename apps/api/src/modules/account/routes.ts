import { Hono } from 'hono';
import { reasonOf } from '../../system/log';
import type { ServicesSource } from '../../common/services';
import { signedIn } from '../auth/signed-in';
import { deleteAccount, exportAccount } from './service';

/** Reads a piece only when the caller has taken the one before. A failure cuts the reply off, so it can't pass as whole. */
const streamOf = (pieces: AsyncGenerator<string>) =>
  new ReadableStream<Uint8Array>({
    async pull(controller) {
      const { done, value } = await pieces.next().catch((error: unknown) => {
        throw new Error(`An export failed: ${reasonOf(error)}`);
      });
      if (done) controller.close();
      else controller.enqueue(Buffer.from(value));
    },
  });

export const accountRoutes = (source: ServicesSource) =>
  new Hono()
    .get('/export', signedIn(source), async (context) => {
      const pieces = await exportAccount(context.var.services, context.var.caller.accountId);
      return context.body(streamOf(pieces), 200, {
        'Content-Type': 'application/json',
        'Content-Disposition': 'attachment; filename="mandarin-reading-study.json"',
      });
    })
    .delete('/account', signedIn(source), async (context) => {
      await deleteAccount(context.var.services, context.var.caller.accountId);
      return context.body(null, 204);
    });
