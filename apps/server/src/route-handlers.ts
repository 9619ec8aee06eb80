import { sql } from 'drizzle-orm';
import { getAccount, updateAccount } from './account/account.ts';
import { deleteAccount } from './account/delete-account.ts';
import { endSession, listDevices, revokeDevice } from './account/devices.ts';
import { requestSignInCode } from './auth/request-sign-in-code.ts';
import { verifySignInCode } from './auth/verify-sign-in-code.ts';
import { createClaimTicket, getController } from './claim/claim-ticket.ts';
import { completeClaim } from './claim/complete-claim.ts';
import type { Realtime } from './start-realtime.ts';
import { listEvents, listPeople } from './events/list-events.ts';
import { uploadEvents } from './events/upload-events.ts';
import { listGates } from './access/list-gates.ts';
import { removeGate } from './gates/remove-gate.ts';
import { updateGate } from './gates/update-gate.ts';
import { refreshGrants } from './grants/refresh-grants.ts';
import { createApiError } from './core/errors.ts';
import { getOpenApiDocument } from './http/openapi.ts';
import type { RouteHandlers } from './http/route-handler.ts';
import {
  getAndroidAssociation,
  getAppleAssociation,
} from './links/association-files.ts';
import { getLandingPage } from './links/landing-page.ts';
import {
  createPlace,
  deletePlace,
  listPlaces,
  renamePlace,
  reorderPlaces,
} from './places/places.ts';
import { acceptShare, previewShare } from './shares/accept-share.ts';
import { createShare, replaceShareLink } from './shares/create-share.ts';
import { listShares } from './shares/list-shares.ts';
import { leaveGate, revokeShare } from './shares/revoke-shares.ts';

/** The type requires a handler for every route of the route table. */
export function createRouteHandlers(realtime: Realtime): RouteHandlers {
  return {
    ...realtime.handlers,
    acceptShare,
    completeClaim,
    createClaimTicket,
    createPlace,
    createShare,
    deleteAccount,
    deletePlace,
    endSession,
    getAccount,
    getAndroidAssociation,
    getAppleAssociation,
    getController,
    getLandingPage,
    getOpenApiDocument,
    leaveGate,
    listDevices,
    listEvents,
    listGates,
    listPeople,
    listPlaces,
    listShares,
    previewShare,
    refreshGrants,
    removeGate,
    renamePlace,
    reorderPlaces,
    replaceShareLink,
    requestSignInCode,
    revokeDevice,
    revokeShare,
    updateAccount,
    updateGate,
    uploadEvents,
    verifySignInCode,
    checkHealth: () => undefined,
    async checkReadiness({ database }) {
      if (!realtime.isReady()) throw createApiError('service_unavailable');
      await database.execute(sql`select 1`);
    },
  };
}
