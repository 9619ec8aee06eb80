import type { Gate, NewGate } from '@gatepost/api-schema';
import type { WifiCredentials, WifiState } from '@gatepost/protocol';

/** A controller in range that is not one of the user's gates. */
export interface DiscoveredController {
  peripheralId: string;
  /** True for another account's controller and for an interrupted claim. */
  isClaimed: boolean;
  /** 1 (weak) to 4 (strong). */
  signalLevel: number;
}

/** A registered controller that the user can claim. */
export interface ClaimTarget {
  peripheralId: string;
  controllerId: string;
  encryptionPublicKey: string;
  /** False when resuming a claim that the controller stored: it shows no code. */
  needsSetupCode: boolean;
}

/** `unconfirmed`: the controller stored the credentials, but no result arrived. */
export type WifiStatus =
  Exclude<WifiState, 'unconfigured' | 'connecting'> | 'unconfirmed';

export type SetupFailure = { status: 'failed' } & (
  | {
      reason:
        | 'offline'
        | 'server_unreachable'
        | 'bluetooth_off'
        | 'bluetooth_denied'
        | 'bluetooth_failed'
        | 'out_of_range'
        | 'unregistered_controller'
        | 'already_claimed'
        | 'wrong_code'
        | 'controller_refused';
    }
  /** Too many wrong codes: the controller shows a new one after the delay. */
  | { reason: 'code_locked'; retryAfterMs: number }
  | { reason: 'server_refused'; message: string }
);

export interface ClaimSuccess {
  status: 'claimed';
  gate: Gate;
  /** Null if this call delivered no Wi-Fi settings. */
  wifiStatus: WifiStatus | null;
}

export type IdentifyResult =
  | { status: 'identified'; target: ClaimTarget }
  /** The controller is already one of the user's gates. */
  | ClaimSuccess
  | SetupFailure;

export type SetupCodeResult = { status: 'verified' } | SetupFailure;

export interface ClaimRequest {
  target: ClaimTarget;
  setupCode: string;
  gate: NewGate;
  wifi: WifiCredentials | null;
}

export type ClaimResult = ClaimSuccess | SetupFailure;

export type WifiUpdateResult =
  { status: 'delivered'; wifiStatus: WifiStatus } | SetupFailure;
