import { createServer as createHttpServer } from 'node:http';
import { ROUTE_NAMES, ROUTES, type RouteName } from '@gatepost/api-schema';
import { encodeBase64Url, type Clock } from '@gatepost/protocol';
import { systemClock } from '@gatepost/protocol/system-clock';
import { readBearerToken } from '@gatepost/server/core/sessions';
import { createApp } from '@gatepost/server/http/create-app';
import { createApiError, HttpError } from '@gatepost/server/core/errors';
import { parseRequest } from '@gatepost/server/http/parse-request';
import { createLogger } from '@gatepost/server/core/logger';
import type { Request } from 'express';
import { createRandomSigner } from '../fixtures.ts';
import { listenOnLoopback } from '../listen-on-loopback.ts';
import type { ApiServer } from '../start-dev-server.ts';
import { accountHandlers, createMemoryCode } from './account-handlers.ts';
import { eventHandlers } from './event-handlers.ts';
import { gateHandlers } from './gate-handlers.ts';
import type { Caller, MemoryStore } from './memory-store.ts';
import { shareHandlers } from './share-handlers.ts';

export const REFUSAL_MESSAGE = 'The server refused this request.';

const HANDLERS = {
  ...accountHandlers,
  ...gateHandlers,
  ...shareHandlers,
  ...eventHandlers,
};

/**
 * - `slow` holds each request until the mode is set again.
 * - `down` drops the connection without a response.
 * - `refusing` answers 403 with `REFUSAL_MESSAGE`, except on `/health`.
 */
export type ServerMode = 'normal' | 'slow' | 'down' | 'refusing';

export interface InMemoryApiServer extends ApiServer {
  /** Routes outside `routeNames`, which defaults to all, behave normally. */
  setMode: (mode: ServerMode, routeNames?: RouteName[]) => void;
  /** The code that the real server would have sent by mail. */
  getSignInCode: (email: string) => string | undefined;
  /** The route of every request received, oldest first. */
  listRequests: () => RouteName[];
}

function identifyCaller(store: MemoryStore, request: Request): Caller {
  const caller = store.callerByToken.get(readBearerToken(request));
  if (!caller) throw createApiError('session_ended');
  return caller;
}

function handleRequest(
  store: MemoryStore,
  name: RouteName,
  request: Request
): unknown {
  const route = ROUTES[name];
  const caller = route.auth === 'session' ? identifyCaller(store, request) : {};
  const handler = HANDLERS[name];
  if (!handler) {
    const message = `The in-memory server does not serve ${name}.`;
    throw new HttpError(501, { code: 'not_implemented', message });
  }
  return handler(store, {
    ...parseRequest(route, request),
    ...caller,
  } as never);
}

/**
 * A stand-in for tests of the app's failure states. It serves only the core
 * routes and those that the app needs to start with a gate, and has no sockets.
 */
export async function startInMemoryApiServer({
  clock = systemClock,
}: { clock?: Clock } = {}): Promise<InMemoryApiServer> {
  const httpServer = createHttpServer();
  const store: MemoryStore = {
    url: `http://127.0.0.1:${await listenOnLoopback(httpServer)}`,
    clock,
    signer: createRandomSigner(),
    codeByEmail: new Map(),
    userByEmail: new Map(),
    callerByToken: new Map(),
    encryptionKeyByControllerId: new Map(),
    gateById: new Map(),
  };
  const requestNames: RouteName[] = [];
  let modeByRoute = new Map<RouteName, ServerMode>();
  let modeChange = Promise.withResolvers<void>();

  async function dispatchRequest(
    name: RouteName,
    request: Request
  ): Promise<unknown> {
    requestNames.push(name);
    while (modeByRoute.get(name) === 'slow') await modeChange.promise;
    if (modeByRoute.get(name) === 'down') {
      request.socket.destroy();
      throw createApiError('service_unavailable');
    }
    if (modeByRoute.get(name) === 'refusing' && name !== 'checkHealth') {
      throw createApiError('forbidden', { message: REFUSAL_MESSAGE });
    }
    return handleRequest(store, name, request);
  }

  const logger = createLogger('error', process.stderr);
  httpServer.on(
    'request',
    createApp({ logger, middleware: [], dispatchRequest })
  );

  return {
    url: store.url,
    setMode(mode, routeNames = ROUTE_NAMES) {
      modeByRoute = new Map(routeNames.map((name) => [name, mode]));
      modeChange.resolve();
      modeChange = Promise.withResolvers();
    },
    getSignInCode: (email) => store.codeByEmail.get(email),
    listRequests: () => [...requestNames],
    createSignInCode: (email) =>
      Promise.resolve(createMemoryCode(store, email)),
    registerController({ id, encryptionPublicKey }) {
      store.encryptionKeyByControllerId.set(
        id,
        encodeBase64Url(encryptionPublicKey)
      );
      return Promise.resolve();
    },
    stopServer: () =>
      new Promise((resolve) => {
        httpServer.close(() => resolve()).closeAllConnections();
      }),
  };
}
