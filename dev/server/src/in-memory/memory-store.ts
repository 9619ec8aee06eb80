import type {
  RouteName,
  RouteOutput,
  RouteRequest,
} from '@gatepost/api-schema';
import type {
  ControllerRow,
  DeviceRow,
  EventReportRow,
  ShareRow,
  UserRow,
} from '@gatepost/db';
import type { Clock, Signer } from '@gatepost/protocol';
import type { Session } from '@gatepost/server/core/sessions';
import type { GateAccess } from '@gatepost/server/access/gate-access';
import { createApiError } from '@gatepost/server/core/errors';
import { getCurrentDate } from '@gatepost/server/core/server-context';
import { getShareStatus } from '@gatepost/server/share-state/share-status';

/** Unlike in `GateAccess`, `shares` holds every share of the gate. */
export interface StoredGate extends Omit<GateAccess, 'ownerName'> {
  owner: UserRow;
  reports: Map<string, EventReportRow>;
  /** When the last grant for each share id and device id expires. */
  grantExpiries: Map<string, Date>;
}

/** Rows have the database's types, so that the real serialisers apply. */
export interface MemoryStore {
  url: string;
  clock: Clock;
  signer: Signer;
  codeByEmail: Map<string, string>;
  users: UserRow[];
  deviceByToken: Map<string, DeviceRow>;
  controllerById: Map<string, ControllerRow>;
  /** Gates whose claim has a ticket and no receipt. */
  pendingGateById: Map<string, StoredGate>;
  gateById: Map<string, StoredGate>;
  shareByToken: Map<string, { share: ShareRow; stored: StoredGate }>;
}

export type MemoryHandlers = {
  [Name in RouteName]?: (
    store: MemoryStore,
    request: RouteRequest<Name> & { session: Session; user: UserRow }
  ) => RouteOutput<Name> | Promise<RouteOutput<Name>>;
};

export function getOwnedGate(
  store: MemoryStore,
  user: UserRow,
  gateId: string
): StoredGate {
  const stored = store.gateById.get(gateId);
  if (stored?.owner !== user) throw createApiError('forbidden');
  return stored;
}

export function getAccess(
  store: MemoryStore,
  user: UserRow,
  stored: StoredGate
): GateAccess {
  const shares = stored.shares.filter(
    (share) =>
      share.recipientId === user.id &&
      getShareStatus(share, getCurrentDate(store)) === 'active'
  );
  return { ...stored, shares, ownerName: stored.owner.displayName };
}

export function listAccessibleGates(
  store: MemoryStore,
  user: UserRow
): StoredGate[] {
  return [...store.gateById.values()].filter(
    (stored) =>
      stored.owner === user || getAccess(store, user, stored).shares.length > 0
  );
}
