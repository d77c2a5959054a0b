import type { Refusal } from '@mandarin/study/sync';
import type { ErrorHandler } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { logFailure } from './log';

/** A refusal whose message is fit to show to a learner. */
export class HttpError extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

export const notSignedIn = (): HttpError =>
  new HttpError(401, 'not-signed-in', 'Sign in again.', { 'WWW-Authenticate': 'Bearer' });

export const answerError: ErrorHandler = (error, context) => {
  if (error instanceof HttpError) {
    return context.json({ error: error.code, message: error.message } satisfies Refusal, error.status, error.headers);
  }
  logFailure(`${context.req.method} ${context.req.path}`, error);
  return context.json({ error: 'server-fault', message: 'The server failed. Try again later.' } satisfies Refusal, 500);
};
