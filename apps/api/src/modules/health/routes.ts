import { Hono } from 'hono';
import { noDatabase } from '../../common/http-error';
import { logFailure } from '../../common/log';
import type { ServicesSource } from '../../common/services';
import { within } from '../../common/within';

const PATIENCE_MS = 8000;

export const healthRoutes = (source: ServicesSource) =>
  new Hono().get('/health', async (context) => {
    try {
      await within(PATIENCE_MS, (await source()).checkDatabase());
    } catch (error) {
      logFailure('The health check', error);
      throw noDatabase();
    }
    return context.json({ status: 'ok' });
  });
