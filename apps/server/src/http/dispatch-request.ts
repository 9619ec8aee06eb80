import { ROUTES, type RouteName } from '@gatepost/api-schema';
import type { Request } from 'express';
import { readBearerToken, requireSession } from '../core/sessions.ts';
import type { ServerContext } from '../core/server-context.ts';
import { parseRequest } from './parse-request.ts';
import type { RouteHandlers } from './route-handler.ts';

async function identifyCaller(
  context: Pick<ServerContext, 'database' | 'getClientAddress'>,
  name: RouteName,
  request: Request
): Promise<object> {
  if (ROUTES[name].auth === 'none') {
    return { clientAddress: context.getClientAddress(request) };
  }
  return { session: await requireSession(context, readBearerToken(request)) };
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
