import type { RouteHandlers } from '../http/route-handler.ts';
import { createClaimTicket, getController } from './claim-ticket.ts';
import { completeClaim } from './complete-claim.ts';

export const claimHandlers = {
  getController,
  createClaimTicket,
  completeClaim,
} satisfies Partial<RouteHandlers>;
