import { createInterface } from 'node:readline';
import type { ContentPack } from '@mandarin/content/pack';
import { ZodError, prettifyError, z } from 'zod';
import { ANSWERERS } from './answers';

const regionSchema = z.enum(['mainland', 'taiwan']).default('mainland');

async function answer(pack: ContentPack, line: string): Promise<object> {
  try {
    const request = Object(JSON.parse(line));
    const kinds = Object.keys(ANSWERERS);
    const kind = kinds.find((key) => Object.hasOwn(request, key));
    if (!kind) return { error: `A request has one of these keys: ${kinds.join(', ')}` };
    return await ANSWERERS[kind](pack, request[kind], regionSchema.parse(request.region));
  } catch (error) {
    return { error: error instanceof ZodError ? prettifyError(error) : String(error) };
  }
}

/** Reads one JSON request a line and writes one JSON answer a line, with the time that it took. */
export async function answerLines(pack: ContentPack, input: NodeJS.ReadableStream, output: NodeJS.WritableStream) {
  for await (const line of createInterface({ input, crlfDelay: Infinity })) {
    // Trimming also drops a byte-order mark.
    const request = line.trim();
    if (!request) continue;
    const startedAt = performance.now();
    const result = await answer(pack, request);
    output.write(`${JSON.stringify({ ...result, ms: Number((performance.now() - startedAt).toFixed(3)) })}\n`);
  }
}
