import type { Context, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { en } from 'zod/locales';
import * as z from 'zod/mini';
import { HttpError } from './http-error';

// zod/mini says only "Invalid input" unless it is given a language.
z.config(en());

export const limitBody = (maxSize: number): MiddlewareHandler =>
  bodyLimit({
    maxSize,
    onError() {
      throw new HttpError(413, 'too-large', `The body is larger than ${maxSize} bytes.`);
    },
  });

/** The request's JSON body, or a refusal that names the first thing wrong with it. */
export async function readBody<Body>(context: Context, schema: z.ZodMiniType<Body>): Promise<Body> {
  // Another site can make a browser post a form or plain text here, but not JSON.
  if (!/^application\/json\s*(;|$)/i.test(context.req.header('Content-Type') ?? '')) {
    throw new HttpError(415, 'not-json', 'Send the body as application/json.');
  }
  const json: unknown = await context.req.json().catch(() => {
    throw new HttpError(400, 'bad-json', 'The body is not valid JSON.');
  });
  const parsed = schema.safeParse(json);
  if (parsed.success) return parsed.data;
  const [{ path, message }] = parsed.error.issues;
  throw new HttpError(400, 'bad-body', `${path.join('.') || 'body'}: ${message}`);
}
