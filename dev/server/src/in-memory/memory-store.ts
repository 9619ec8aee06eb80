import type {
  ActivityEvent,
  Device,
  Gate,
  RouteName,
  RouteOutput,
  RouteRequest,
  Share,
  User,
} from '@gatepost/api-schema';
import type { Clock, Signer } from '@gatepost/protocol';
import { createApiError } from '@gatepost/server/core/errors';

export interface Caller {
  user: User;
  device: Device;
}

export interface StoredGate {
  /** As its owner sees it. */
  gate: Gate;
  ownerId: string;
  /** Newest first. A link's token is derived from its share's id. */
  shares: Share[];
  events: ActivityEvent[];
}

/** Holds the API's own types, so that a handler needs no serialiser. */
export interface MemoryStore {
  url: string;
  clock: Clock;
  signer: Signer;
  codeByEmail: Map<string, string>;
  userByEmail: Map<string, User>;
  callerByToken: Map<string, Caller>;
  encryptionKeyByControllerId: Map<string, string>;
  gateById: Map<string, StoredGate>;
}

export type MemoryHandlers = {
  [Name in RouteName]?: (
    store: MemoryStore,
    request: RouteRequest<Name> & Caller
  ) => RouteOutput<Name>;
};

export function formatCurrentTime({ clock }: MemoryStore): string {
  return new Date(clock.getTimeMs()).toISOString();
}

export function getOwnedGate(
  store: MemoryStore,
  user: User,
  gateId: string
): StoredGate {
  const stored = store.gateById.get(gateId);
  if (stored?.ownerId !== user.id) throw createApiError('forbidden');
  return stored;
}
