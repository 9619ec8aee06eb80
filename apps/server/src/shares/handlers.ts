import type { RouteHandlers } from '../http/route-handler.ts';
import { acceptShare, previewShare } from './accept-share.ts';
import { createShare, replaceShareLink } from './create-share.ts';
import { listShares } from './list-shares.ts';
import { leaveGate, revokeShare } from './revoke-shares.ts';
import { updateShare } from './update-share.ts';

export const shareHandlers = {
  acceptShare,
  createShare,
  leaveGate,
  listShares,
  previewShare,
  replaceShareLink,
  revokeShare,
  updateShare,
} satisfies Partial<RouteHandlers>;
