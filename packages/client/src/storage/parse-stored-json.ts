import type { z } from 'zod';

/** Returns undefined if `json` is damaged or outside `schema`. */
export function parseStoredJson<Value>(
  schema: z.ZodType<Value>,
  json: string
): Value | undefined {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
