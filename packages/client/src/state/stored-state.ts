import type { ByGateId, ClientState } from './client-state.ts';

/** A request that may have fired the relay without the phone learning of it. */
export interface UnresolvedRequest {
  requestId: string;
  /** Phone time; the latest expected end while the request is in flight. */
  endedAtMs: number;
}

/**
 * The state that survives a restart; each field is one row of `documents`. A
 * change to a field's shape needs a migration in `storage/database.ts`.
 */
export interface StoredState extends Pick<
  ClientState,
  | 'session'
  | 'gates'
  | 'places'
  | 'hasGateList'
  | 'credentials'
  | 'removedGates'
  | 'peripheralIds'
  | 'voiceSettings'
  | 'heldShareToken'
  | 'serverTimeOffsetMs'
> {
  unresolvedRequests: ByGateId<UnresolvedRequest>;
  /** Signed by the server, to be carried back to each gate's controller. */
  eventAcknowledgements: ByGateId<readonly string[]>;
}

export type InternalState = ClientState & StoredState;

/** Every field that belongs to an account, as it is while none is signed in. */
export const EMPTY_ACCOUNT_STATE: Omit<
  InternalState,
  'session' | 'heldShareToken' | 'isOnline'
> = {
  gates: [],
  places: [],
  hasGateList: false,
  credentials: {},
  removedGates: [],
  peripheralIds: {},
  voiceSettings: {},
  serverTimeOffsetMs: 0,
  unresolvedRequests: {},
  eventAcknowledgements: {},
  isServerReachable: true,
  bluetoothState: 'unknown',
  isLocationOff: false,
  nearbyGateIds: [],
  discoveredControllers: [],
  openAttempts: {},
};
