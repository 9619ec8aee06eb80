import type { Readable } from 'node:stream';
import type {
  RouteName,
  RouteOutput,
  RouteRequest,
  ROUTES,
} from '@gatepost/api-schema';
import type { Session } from '../core/sessions.ts';
import type { ServerContext } from '../core/server-context.ts';

type Route<Name extends RouteName> = (typeof ROUTES)[Name];

type Caller<Name extends RouteName> = Route<Name>['auth'] extends 'session'
  ? { session: Session }
  : { clientAddress: string };

type ResponseBody<Name extends RouteName> =
  Route<Name> extends { contentType: 'text/csv' }
    ? Readable
    : RouteOutput<Name>;

export type HandlerRequest<Name extends RouteName> = RouteRequest<Name> &
  Caller<Name> & {
    /** The same for each repeat of one user action. Random without the header. */
    idempotencyKey: string;
  };

export type HandlerResult<Name extends RouteName> = Promise<ResponseBody<Name>>;

/** A handler declares the subset of `ServerContext` that it uses. */
export type RouteHandler<Name extends RouteName> = (
  context: ServerContext,
  request: HandlerRequest<Name>
) => HandlerResult<Name> | ResponseBody<Name>;

export type RouteHandlers = { [Name in RouteName]: RouteHandler<Name> };
