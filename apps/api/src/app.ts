import type { Refusal } from '@mandarin/study/sync';
import { Hono, type MiddlewareHandler } from 'hono';
import { secureHeaders } from 'hono/secure-headers';
import { answerError } from './common/http-error';
import type { ServicesSource } from './common/services';
import { accountRoutes } from './modules/account/routes';
import { authRoutes, type AddressOf } from './modules/auth/routes';
import { healthRoutes } from './modules/health/routes';
import { syncRoutes } from './modules/sync/routes';

const SELF = "'self'";

const securityHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: [SELF],
    // SQLite is WebAssembly in a worker, and react-native-web writes its styles into the page.
    scriptSrc: [SELF, "'wasm-unsafe-eval'"],
    workerSrc: [SELF, 'blob:'],
    styleSrc: [SELF, "'unsafe-inline'"],
    // Speech is joined in memory, and an export is saved and imported there.
    mediaSrc: [SELF, 'blob:', 'data:'],
    connectSrc: [SELF, 'blob:', 'data:'],
    imgSrc: [SELF, 'blob:', 'data:'],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: [SELF],
    frameAncestors: ["'none'"],
  },
  xFrameOptions: 'DENY',
  // This server speaks plain HTTP, so that promise is for the proxy in front of it to make.
  strictTransportSecurity: false,
});

/** Tokens and a learner's records must not be cached, so caching is something that a route asks for. */
const uncachedByDefault: MiddlewareHandler = async (context, next) => {
  await next();
  if (!context.res.headers.has('Cache-Control')) context.res.headers.set('Cache-Control', 'no-store');
};

/** Accounts and sync. It keeps no state outside the database, so several copies can run side by side. */
export const createApi = (source: ServicesSource, addressOf: AddressOf) =>
  new Hono()
    .use(securityHeaders, uncachedByDefault)
    .route('/', healthRoutes(source))
    .route('/', authRoutes(source, addressOf))
    .route('/', syncRoutes(source))
    .route('/', accountRoutes(source))
    .notFound((context) =>
      context.json({ error: 'not-found', message: 'There is nothing at this address.' } satisfies Refusal, 404),
    )
    .onError(answerError);
