import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import {
  MAX_BODY_BYTES,
  ROUTE_NAMES,
  ROUTES,
  type RouteDefinition,
  type RouteName,
} from '@gatepost/api-schema';
import express, {
  type Express,
  type Request,
  type RequestHandler,
} from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { createApiError, createErrorHandler } from '../core/errors.ts';

interface AppOptions {
  logger: Logger;
  /** Runs before routing, and before the body is read. */
  middleware: RequestHandler[];
  /** Returns the response body, or throws. */
  dispatchRequest: (name: RouteName, request: Request) => unknown;
}

/** Serves every route of the route table. */
export function createApp({
  logger,
  middleware,
  dispatchRequest,
}: AppOptions): Express {
  const app = express().disable('etag').disable('x-powered-by');
  const parseJson = express.json({
    limit: MAX_BODY_BYTES,
    inflate: false,
    strict: false,
  });
  const parseForm = express.urlencoded({
    limit: MAX_BODY_BYTES,
    inflate: false,
  });
  app.use(helmet(), ...middleware);

  for (const name of ROUTE_NAMES) {
    const route: RouteDefinition = ROUTES[name];
    const handleRequest: RequestHandler = async (request, response) => {
      response.setHeader('Cache-Control', 'no-store');
      const body = await dispatchRequest(name, request);
      response.status(route.status);
      if (route.contentType) response.type(route.contentType);
      if (body instanceof Readable) {
        // A failure destroys the response, so the client sees it as incomplete.
        await pipeline(body, response).catch((err: unknown) => {
          logger.warn({ err }, 'response stream ended early');
        });
      } else if (route.response === undefined) response.end();
      else if (route.contentType) response.send(body);
      else response.json(body);
    };
    const parseBody = route.bodyType === 'form' ? parseForm : parseJson;
    app[route.method](route.path, route.body ? [parseBody] : [], handleRequest);
  }

  app.use(() => {
    throw createApiError('not_found', { message: 'There is no such route.' });
  });
  return app.use(createErrorHandler(logger));
}
