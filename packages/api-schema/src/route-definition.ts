import { z } from 'zod';

/**
 * A client sends one value per user action, and repeats a request with the same
 * value when its response is lost. The repeat has no further effect.
 */
export const IDEMPOTENCY_KEY_HEADER = 'Idempotency-Key';

export const idempotencyKeySchema = z
  .string()
  .regex(/^[!-~]{1,64}$/, 'must be 1 to 64 visible ASCII characters');

export interface RouteDefinition {
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** An Express path; `:name` segments are the keys of `params`. */
  path: string;
  auth: 'none' | 'session';
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The encoding of the body, if it is not JSON. */
  bodyType?: 'form';
  /** The status of a successful response. */
  status: 200 | 201 | 204;
  /** Absent for status 204. */
  response?: z.ZodType;
  /** The media type of the response, if it is not JSON. CSV is streamed. */
  contentType?: 'text/html' | 'text/javascript' | 'text/csv';
}
