import type { Gate, GatePolicy, Place, User } from '@gatepost/api-schema';
import type { StoreApi } from 'zustand/vanilla';
import type { BluetoothState } from '../ports/bluetooth-central.ts';
import type { DiscoveredController } from '../outcomes/setup-result.ts';
import type { OpenAttempt } from '../outcomes/open-outcome.ts';

/**
 * `session_ended`: the server revoked this device.
 * `credentials_lost`: secure storage lost the device key, as after a restore.
 */
export type SignOutCause = 'session_ended' | 'credentials_lost';

export type Session =
  | { status: 'loading' }
  /** Storage is unreadable for now. The client reads it again when it is used. */
  | { status: 'locked' }
  /** A later release wrote the stored data, which is left untouched. */
  | { status: 'update_required' }
  | { status: 'signed_out'; cause: SignOutCause | null }
  | { status: 'signed_in'; user: User; deviceId: string };

/** One gate's signed grants and policy, as the last refresh returned them. */
export interface GateCredentials extends GatePolicy {
  grants: string[];
  /** Server time of the refresh. */
  refreshedAtMs: number;
}

export interface VoiceSetting {
  isAllowedWhileLocked: boolean;
}

export type ByGateId<Value> = Readonly<Record<string, Value>>;

/** A field keeps its identity until its content changes; so does each gate. */
export interface ClientState {
  session: Session;
  gates: readonly Gate[];
  /** In `sortOrder`. */
  places: readonly Place[];
  /** False until the first gate list arrives; `gates` is meaningless before. */
  hasGateList: boolean;
  credentials: ByGateId<GateCredentials>;
  /** Removed gates whose controllers have not confirmed their reset. */
  removedGates: readonly GatePolicy[];
  /** Gates that this phone has seen, which it can reach in the background. */
  peripheralIds: ByGateId<string>;
  /** Gates that the user added to the voice assistant. */
  voiceSettings: ByGateId<VoiceSetting>;
  /** Token of a share link that awaits sign-in or acceptance. */
  heldShareToken: string | null;
  /** Server time minus phone time. */
  serverTimeOffsetMs: number;

  isOnline: boolean;
  /** False after a request got no answer from the server, until one does. */
  isServerReachable: boolean;
  bluetoothState: BluetoothState;
  /** Android 11 and older cannot scan while the location switch is off. */
  isLocationOff: boolean;
  nearbyGateIds: readonly string[];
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
