import type { RouteHandlers } from '../http/route-handler.ts';
import { acceptShare, previewShare } from './accept-share.ts';
import { createShare, replaceShareLink } from './create-share.ts';
import { listShares } from './list-shares.ts';
import { leaveGate, revokeShare } from './revoke-shares.ts';

export const shareHandlers = {
  acceptShare,
  createShare,
  leaveGate,
  listShares,
  previewShare,
  replaceShareLink,
  revokeShare,
} satisfies Partial<RouteHandlers>;
