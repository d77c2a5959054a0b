import type { Refusal } from '@mandarin/study/sync';
import type { ErrorHandler } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { isDatabaseDown } from '../db/faults';
import { logFailure } from '../system/log';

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

export const noDatabase = (): HttpError =>
  new HttpError(503, 'no-database', 'The database does not answer. Try again later.', { 'Retry-After': '30' });

const serverFault = () => new HttpError(500, 'server-fault', 'The server failed. Try again later.');

export const answerError: ErrorHandler = (error, context) => {
  const refuse = ({ code, message, status, headers }: HttpError) =>
    context.json({ error: code, message } satisfies Refusal, status, headers);
  if (error instanceof HttpError) return refuse(error);
  logFailure(`${context.req.method} ${context.req.path}`, error);
  return refuse(isDatabaseDown(error) ? noDatabase() : serverFault());
};
