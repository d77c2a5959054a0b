import { SYNC_VERSION, syncRequestSchema, UPDATE_APP, UPDATE_SERVER } from '@mandarin/study/sync';
import { Hono } from 'hono';
import * as z from 'zod/mini';
import { HttpError } from '../../common/http-error';
import { checkBody, limitBody, readJson } from '../../common/json-body';
import type { ServicesSource } from '../../common/services';
import { signedIn } from '../auth/signed-in';
import { sync } from './service';

/** Holds a full page even if every character of it takes three bytes. */
const BODY_LIMIT_BYTES = 1_000_000;

const versionSchema = z.object({ version: z._default(z.int(), 1) });

function checkVersion(version: number): void {
  const safe = 'Your progress is safe on this device.';
  if (version < SYNC_VERSION) throw new HttpError(426, UPDATE_APP, `Update the app to sync. ${safe}`);
  if (version > SYNC_VERSION) throw new HttpError(409, UPDATE_SERVER, `The server needs an update to sync. ${safe}`);
}

export const syncRoutes = (source: ServicesSource) =>
  new Hono().post('/sync', signedIn(source), limitBody(BODY_LIMIT_BYTES), async (context) => {
    const { services, caller } = context.var;
    const json = await readJson(context);
    checkVersion(checkBody(json, versionSchema).version);
    const request = checkBody(json, syncRequestSchema);
    const { records, ...rest } = await sync(services, caller.accountId, request);
    const reply = `${JSON.stringify(rest).slice(0, -1)},"records":[${records.join(',')}]}`;
    return context.body(reply, 200, { 'Content-Type': 'application/json' });
  });
