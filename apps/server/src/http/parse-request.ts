import {
  IDEMPOTENCY_KEY_HEADER,
  idempotencyKeySchema,
  type RouteDefinition,
} from '@gatepost/api-schema';
import type { Request } from 'express';
import type { z } from 'zod';
import { createApiError } from '../core/errors.ts';

/** Names the field and the cause of the first issue. */
export function describeIssue(error: z.ZodError, rootName: string): string {
  const [issue] = error.issues;
  const field = issue?.path.join('.') || rootName;
  // An issue quotes unrecognised keys, which can have any length.
  return `${field}: ${issue?.message.slice(0, 200)}`;
}

function parsePart(name: string, schema: z.ZodType, value: unknown): unknown {
  const { data, error } = schema.safeParse(value);
  if (error === undefined) return data;
  throw createApiError('invalid_request', {
    message: describeIssue(error, name),
  });
}

/** Returns `idempotencyKey`, and the validated parts that `route` declares. */
export function parseRequest(route: RouteDefinition, request: Request): object {
  const mediaType = route.bodyType === 'form' ? 'urlencoded' : 'json';
  const isBodyUnparsed =
    route.body &&
    request.body === undefined &&
    request.is(mediaType) === false &&
    request.get('Content-Length') !== '0';
  if (isBodyUnparsed) throw createApiError('unsupported_media_type');

  const parts: Record<string, unknown> = {
    idempotencyKey: parsePart(
      IDEMPOTENCY_KEY_HEADER,
      idempotencyKeySchema,
      request.get(IDEMPOTENCY_KEY_HEADER) ?? crypto.randomUUID()
    ),
  };
  for (const part of ['params', 'query', 'body'] as const) {
    const schema = route[part];
    if (schema) parts[part] = parsePart(part, schema, request[part] ?? {});
  }
  return parts;
}
