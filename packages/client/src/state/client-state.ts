import type { GatePosition } from '@gatepost/protocol';
import type { StoreApi } from 'zustand/vanilla';
import type { OpenAttempt } from '../outcomes/open-outcome.ts';
import type { DiscoveredController } from '../outcomes/setup-result.ts';
import type { BluetoothState } from '../ports/bluetooth-central.ts';
import type { ByGateId } from './by-gate-id.ts';
import {
  storedStateSchema,
  type SignedInSession,
  type SignOutCause,
  type StoredState,
} from './stored-state.ts';

export type { ByGateId } from './by-gate-id.ts';
export type {
  EndedAccessRecord,
  GateCredentials,
  OfflineRevocation,
  Preferences,
  SignOutCause,
  VoiceSetting,
} from './stored-state.ts';

export type Session =
  | { status: 'loading' }
  /** Storage is unreadable for now. The client reads it again when it is used. */
  | { status: 'locked' }
  /** A later release wrote the stored data, which is left untouched. */
  | { status: 'update_required' }
  | { status: 'signed_out'; cause: SignOutCause | null }
  | SignedInSession;

export interface PositionReading {
  position: GatePosition;
  /** Server time at which `position` was last known to hold. */
  observedAtMs: number;
}

/** A field keeps its identity until its content changes; so does each gate. */
export interface ClientState extends Omit<StoredState, 'session'> {
  session: Session;
  isOnline: boolean;
  /** False after a request got no answer from the server, until one does. */
  isServerReachable: boolean;
  /** Whether the server's push messages are arriving. */
  isPushConnected: boolean;
  bluetoothState: BluetoothState;
  /** Android 11 and older cannot scan while the location switch is off. */
  isLocationOff: boolean;
  nearbyGateIds: readonly string[];
  /** Gates whose toggle motor is in a travel that this phone started. */
  movingGateIds: readonly string[];
  /** Read over Bluetooth. `getGatePosition` combines them with the server's. */
  positionReadings: ByGateId<PositionReading>;
  /** Unclaimed first, then by signal. Empty unless `startDiscovery` is running. */
  discoveredControllers: readonly DiscoveredController[];
  /** An attempt that ends in the foreground stays until it is dismissed. */
  openAttempts: ByGateId<OpenAttempt>;
}

/** Accepted by zustand's `useStore`. */
export type ClientStore = Pick<
  StoreApi<ClientState>,
  'getState' | 'getInitialState' | 'subscribe'
>;

export const INITIAL_STATE: ClientState = {
  ...storedStateSchema.parse({}),
  session: { status: 'loading' },
  isOnline: true,
  isServerReachable: true,
  isPushConnected: false,
  bluetoothState: 'unknown',
  isLocationOff: false,
  nearbyGateIds: [],
  movingGateIds: [],
  positionReadings: {},
  discoveredControllers: [],
  openAttempts: {},
};
