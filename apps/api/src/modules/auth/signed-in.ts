import { createMiddleware } from 'hono/factory';
import { notSignedIn } from '../../common/http-error';
import type { Services, ServicesSource } from '../../common/services';
import { identify } from './service';
import type { Caller } from './tokens';

/** Lets through only a request with a good access token, and gives its route the `services` and the `caller`. */
export const signedIn = (source: ServicesSource) =>
  createMiddleware<{ Variables: { services: Services; caller: Caller } }>(async (context, next) => {
    const [, token] = /^Bearer (\S+)$/i.exec(context.req.header('Authorization') ?? '') ?? [];
    if (!token) throw notSignedIn();
    const services = await source();
    context.set('services', services);
    context.set('caller', await identify(services, token));
    await next();
  });
