import { ROUTES, type RouteName } from '@gatepost/api-schema';
import type { Request } from 'express';
import { createApiError, HttpError } from '../core/errors.ts';
import type { CountRequest } from '../core/request-limit.ts';
import {
  readBearerToken,
  requireSession,
  type Session,
} from '../core/sessions.ts';
import type { ServerContext } from '../core/server-context.ts';
import { parseRequest } from './parse-request.ts';
import type { RouteHandlers } from './route-handler.ts';

/** Authenticates, limits and validates each request, then calls its handler. */
export function createDispatcher(
  context: ServerContext,
  handlers: RouteHandlers,
  countRequest: CountRequest
): (name: RouteName, request: Request) => Promise<unknown> {
  function enforceLimit(...caller: Parameters<CountRequest>): void {
    const retryAfterMs = countRequest(...caller);
    if (retryAfterMs > 0)
      throw createApiError('too_many_requests', { retryAfterMs });
  }

  async function authenticateRequest(request: Request): Promise<Session> {
    try {
      return await requireSession(context, readBearerToken(request));
    } catch (error) {
      if (error instanceof HttpError)
        enforceLimit('address', context.getClientAddress(request));
      throw error;
    }
  }

  async function identifyCaller(
    name: RouteName,
    request: Request
  ): Promise<object> {
    if (ROUTES[name].auth === 'none') {
      const clientAddress = context.getClientAddress(request);
      // iOS takes a refused health check for a lost connection, and stops sending.
      if (name !== 'checkHealth') enforceLimit('address', clientAddress);
      return { clientAddress };
    }
    const session = await authenticateRequest(request);
    enforceLimit('device', session.deviceId);
    return { session };
  }

  return async (name, request) => {
    const caller = await identifyCaller(name, request);
    const parts = parseRequest(ROUTES[name], request);
    // TypeScript cannot relate `name` to the request type of its handler.
    return handlers[name](context, { ...parts, ...caller } as never);
  };
}
