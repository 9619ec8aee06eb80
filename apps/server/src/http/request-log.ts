import type { IRoute, RequestHandler } from 'express';
import type { ServerContext } from '../core/server-context.ts';

/** Logs the route's pattern. URLs, headers and bodies can hold secrets. */
export function createRequestLog({
  clock,
  logger,
}: Pick<ServerContext, 'clock' | 'logger'>): RequestHandler {
  return (request, response, next) => {
    const startMs = clock.getMonotonicMs();
    response.on('close', () => {
      logger.info(
        {
          method: request.method,
          route: (request.route as IRoute | undefined)?.path,
          status: response.headersSent ? response.statusCode : undefined,
          durationMs: Math.round(clock.getMonotonicMs() - startMs),
        },
        response.writableFinished ? 'request completed' : 'request aborted'
      );
    });
    next();
  };
}
