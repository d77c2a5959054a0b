import { syncRequestSchema } from '@mandarin/study/sync';
import { Hono } from 'hono';
import { limitBody, readBody } from '../../common/json-body';
import type { ServicesSource } from '../../common/services';
import { signedIn } from '../auth/signed-in';
import { sync } from './service';

/** Holds a full page even if every character of it takes three bytes. */
const BODY_LIMIT_BYTES = 1_000_000;

export const syncRoutes = (source: ServicesSource) =>
  new Hono().post('/sync', signedIn(source), limitBody(BODY_LIMIT_BYTES), async (context) => {
    const { services, caller } = context.var;
    const request = await readBody(context, syncRequestSchema);
    const { cursor, more, records } = await sync(services.db, caller.accountId, request);
    const reply = `{"cursor":${cursor},"more":${more},"records":[${records.join(',')}]}`;
    return context.body(reply, 200, { 'Content-Type': 'application/json' });
  });
