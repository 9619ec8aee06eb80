import { ROUTES, type RouteName } from '@gatepost/api-schema';
import type { Request } from 'express';
import { authenticateSession, readBearerToken } from '../core/sessions.ts';
import { hashToken } from '../core/tokens.ts';
import type { ServerContext } from '../core/server-context.ts';
import { createApiError } from '../core/errors.ts';
import { parseRequest } from './parse-request.ts';
import type { RouteHandlers } from './route-handler.ts';

async function identifyCaller(
  context: ServerContext,
  name: RouteName,
  request: Request
): Promise<object> {
  if (ROUTES[name].auth === 'none') {
    return { clientAddress: context.getClientAddress(request) };
  }
  const token = readBearerToken(request);
  if (name === 'openGate') return { sessionTokenHash: hashToken(token) };
  const session = await authenticateSession(context, token);
  if (session === null) throw createApiError('session_ended');
  return { session };
}

/** Authenticates and validates each request, then calls its handler. */
export function createDispatcher(
  context: ServerContext,
  handlers: RouteHandlers
): (name: RouteName, request: Request) => Promise<unknown> {
  return async (name, request) => {
    const caller = await identifyCaller(context, name, request);
    const parts = parseRequest(ROUTES[name], request);
    // TypeScript cannot relate `name` to the request type of its handler.
    return handlers[name](context, { ...parts, ...caller } as never);
  };
}
