import type { RouteHandlers } from '../http/route-handler.ts';
import { getAccount, updateAccount } from './account.ts';
import { deleteAccount } from './delete-account.ts';
import { endSession, listDevices, revokeDevice } from './devices.ts';

export const accountHandlers = {
  deleteAccount,
  endSession,
  getAccount,
  listDevices,
  revokeDevice,
  updateAccount,
} satisfies Partial<RouteHandlers>;
