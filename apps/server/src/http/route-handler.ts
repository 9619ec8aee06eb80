import type {
  RouteName,
  RouteOutput,
  RouteRequest,
  ROUTES,
} from '@gatepost/api-schema';
import type { Session } from '../core/sessions.ts';
import type { ServerContext } from '../core/server-context.ts';

/**
 * `openGate` authenticates within its own query, which saves a database round
 * trip between the tap and the relay.
 */
type Caller<Name extends RouteName> = Name extends 'openGate'
  ? { sessionTokenHash: Uint8Array }
  : (typeof ROUTES)[Name]['auth'] extends 'session'
    ? { session: Session }
    : { clientAddress: string };

export type HandlerRequest<Name extends RouteName> = RouteRequest<Name> &
  Caller<Name>;

export type HandlerResult<Name extends RouteName> = Promise<RouteOutput<Name>>;

export type RouteHandler<Name extends RouteName> = (
  context: ServerContext,
  request: HandlerRequest<Name>
) => HandlerResult<Name> | RouteOutput<Name>;

export type RouteHandlers = { [Name in RouteName]: RouteHandler<Name> };
