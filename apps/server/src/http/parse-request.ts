import type { RouteDefinition } from '@gatepost/api-schema';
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

/** Returns the validated `params`, `query` and `body` that `route` declares. */
export function parseRequest(route: RouteDefinition, request: Request): object {
  const isBodyUnparsed =
    route.body &&
    request.body === undefined &&
    request.is('json') === false &&
    request.get('Content-Length') !== '0';
  if (isBodyUnparsed) throw createApiError('unsupported_media_type');

  const parts: Record<string, unknown> = {};
  for (const part of ['params', 'query', 'body'] as const) {
    const result = route[part]?.safeParse(request[part] ?? {});
    if (result?.error) {
      throw createApiError('invalid_request', {
        message: describeIssue(result.error, part),
      });
    }
    parts[part] = result?.data;
  }
  return parts;
}
