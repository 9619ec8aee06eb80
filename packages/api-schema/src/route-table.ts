import type { z } from 'zod';
import { accountRoutes } from './routes/account.ts';
import { controllerRoutes } from './routes/controllers.ts';
import { eventRoutes } from './routes/events.ts';
import { gateRoutes } from './routes/gates.ts';
import { grantRoutes } from './routes/grants.ts';
import { legalPageRoutes } from './routes/legal-pages.ts';
import { placeRoutes } from './routes/places.ts';
import { shareRoutes } from './routes/shares.ts';
import { siteRoutes } from './routes/site.ts';

/** Every HTTP route. Servers, clients and the OpenAPI document derive from it. */
export const ROUTES = {
  ...gateRoutes,
  ...grantRoutes,
  ...eventRoutes,
  ...shareRoutes,
  ...placeRoutes,
  ...controllerRoutes,
  ...accountRoutes,
  ...siteRoutes,
  ...legalPageRoutes,
};

type Routes = typeof ROUTES;
type RequestPart<Name extends RouteName> = keyof Routes[Name] &
  ('params' | 'query' | 'body');

export type RouteName = keyof Routes;

export const ROUTE_NAMES = Object.keys(ROUTES) as RouteName[];

/** What a caller passes: those of `params`, `query` and `body` that the route has. */
export type RouteInput<Name extends RouteName> = {
  [Part in RequestPart<Name>]: z.input<Routes[Name][Part]>;
};

/** `RouteInput` after validation, as a handler receives it. */
export type RouteRequest<Name extends RouteName> = {
  [Part in RequestPart<Name>]: z.output<Routes[Name][Part]>;
};

/** The body of a successful response. */
export type RouteOutput<Name extends RouteName> = Routes[Name] extends {
  response: infer Schema;
}
  ? z.output<Schema>
  : void;

/** Substitutes `params` into the path of the route `name`. */
export function buildRoutePath(
  name: RouteName,
  params: Readonly<Record<string, string>> = {}
): string {
  return ROUTES[name].path.replace(/:(\w+)/g, (_segment, key: string) => {
    const value = params[key];
    if (value === undefined) {
      throw new TypeError(`params.${key} is required by route ${name}`);
    }
    return encodeURIComponent(value);
  });
}
