import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

/**
 * Keeps only fields that hold no user data. Drizzle's message lists the bound
 * parameters, PostgreSQL's `detail` quotes rows, and SMTP replies quote addresses.
 */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { ...serializeError(error.cause), query: error.query.slice(0, 500) };
  }
  const { name, message, code, stack } = Object(error) as Partial<
    Error & { code: unknown }
  >;
  return {
    type: name,
    code,
    message: message?.slice(0, 1000).replace(/\S+@\S+/g, '[redacted]'),
    stack: stack?.match(/(?<=^ +at ).*/gm),
  };
}

/** Writes JSON lines. Pass an error as the `err` field. */
export function createLogger(
  level: string,
  destination?: DestinationStream
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
