import type * as z from 'zod/mini';
import { keyValue } from './key-value';

interface DeviceValue<Value> {
  /** Gives the fallback when nothing valid is stored. */
  read(): Promise<Value>;
  write(value: Value): Promise<void>;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** A small value that belongs to this device: it is neither synced nor exported, and a reset removes it. */
export function deviceValue<Value>(name: string, schema: z.ZodMiniType<Value>, fallback: Value): DeviceValue<Value> {
  const key = `device/${name}`;
  return {
    async read() {
      const text = await keyValue.get(key);
      const parsed = text === null ? null : schema.safeParse(parseJson(text));
      return parsed?.success ? parsed.data : fallback;
    },
    write: (value) => keyValue.setMany([[key, JSON.stringify(value)]]),
  };
}
