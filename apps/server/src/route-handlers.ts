import { sql } from 'drizzle-orm';
import { accountHandlers } from './account/handlers.ts';
import { authHandlers } from './auth/handlers.ts';
import { claimHandlers } from './claim/handlers.ts';
import {
  createTimeToken,
  uploadControllerReports,
} from './controllers/routes.ts';
import { createApiError } from './core/errors.ts';
import { eventHandlers } from './events/handlers.ts';
import { gateHandlers } from './gates/handlers.ts';
import { getOpenApiDocument } from './http/openapi.ts';
import type { RouteHandlers } from './http/route-handler.ts';
import { linkHandlers } from './links/handlers.ts';
import { placeHandlers } from './places/handlers.ts';
import { returnPolicy } from './restore/return-policy.ts';
import { shareHandlers } from './shares/handlers.ts';
import { siteHandlers } from './site/handlers.ts';
import type { Realtime } from './start-realtime.ts';

/** The type requires a handler for every route of the route table. */
export function createRouteHandlers(realtime: Realtime): RouteHandlers {
  return {
    ...realtime.handlers,
    ...accountHandlers,
    ...authHandlers,
    ...claimHandlers,
    ...eventHandlers,
    ...gateHandlers,
    ...linkHandlers,
    ...placeHandlers,
    ...shareHandlers,
    ...siteHandlers,
    createTimeToken,
    getOpenApiDocument,
    returnPolicy,
    uploadControllerReports,
    checkHealth: () => undefined,
    async checkReadiness({ database }) {
      if (!realtime.isReady()) throw createApiError('service_unavailable');
      await database.execute(sql`select 1`);
    },
  };
}
