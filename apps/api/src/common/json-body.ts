import type { Context, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { en } from 'zod/locales';
import * as z from 'zod/mini';
import { HttpError } from './http-error';

// zod/mini says only "Invalid input" unless it is given a language.
z.config(en());

export function limitBody(maxSize: number): MiddlewareHandler {
  const limit = bodyLimit({
    maxSize,
    onError() {
      throw new HttpError(413, 'too-large', `The body is larger than ${maxSize} bytes.`);
    },
  });
  // Hono's check turns the body into a web stream, which is slow to read. Node reads no more than a declared length.
  return (context, next) => {
    const { req } = context;
    const isDeclaredSmall = !req.header('Transfer-Encoding') && Number(req.header('Content-Length')) <= maxSize;
    return isDeclaredSmall ? next() : limit(context, next);
  };
}

export async function readJson(context: Context): Promise<unknown> {
  // Another site can make a browser post a form or plain text here, but not JSON.
  if (!/^application\/json\s*(;|$)/i.test(context.req.header('Content-Type') ?? '')) {
    throw new HttpError(415, 'not-json', 'Send the body as application/json.');
  }
  return context.req.json().catch(() => {
    throw new HttpError(400, 'bad-json', 'The body is not valid JSON.');
  });
}

/** The body, or a refusal that names the first thing wrong with it. */
export function checkBody<Body>(json: unknown, schema: z.ZodMiniType<Body>): Body {
  const parsed = schema.safeParse(json);
  if (parsed.success) return parsed.data;
  const [{ path, message }] = parsed.error.issues;
  throw new HttpError(400, 'bad-body', `${path.join('.') || 'body'}: ${message}`);
}

export const readBody = async <Body>(context: Context, schema: z.ZodMiniType<Body>): Promise<Body> =>
  checkBody(await readJson(context), schema);
