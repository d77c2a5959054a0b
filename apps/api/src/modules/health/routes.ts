import { Hono } from 'hono';
import { noDatabase } from '../../common/http-error';
import { logFailure } from '../../system/log';
import type { ServicesSource } from '../../common/services';
import { within } from '../../system/within';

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
