import { listGates } from '../access/list-gates.ts';
import { refreshGrants } from '../grants/refresh-grants.ts';
import type { RouteHandlers } from '../http/route-handler.ts';
import { removeGate } from './remove-gate.ts';
import { updateGate } from './update-gate.ts';

export const gateHandlers = {
  listGates,
  refreshGrants,
  removeGate,
  updateGate,
} satisfies Partial<RouteHandlers>;
