import { sql } from 'drizzle-orm';
import { Hono } from 'hono';
import { HttpError } from '../../common/http-error';
import { logFailure } from '../../common/log';
import type { ServicesSource } from '../../common/services';

export const healthRoutes = (source: ServicesSource) =>
  new Hono().get('/health', async (context) => {
    try {
      await (await source()).db.execute(sql`select 1`);
    } catch (error) {
      logFailure('The health check', error);
      throw new HttpError(503, 'no-database', 'The database does not answer.');
    }
    return context.json({ status: 'ok' });
  });
