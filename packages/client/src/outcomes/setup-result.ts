import type { Gate, NewGate } from '@gatepost/api-schema';
import type {
  Capability,
  WifiCredentials,
  WifiNetwork,
  WifiReport,
  WifiState,
} from '@gatepost/protocol';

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
  capabilities: Capability[];
  /** The user's own gate on this controller, which has been reset since. */
  existingGate: Gate | null;
  /** The pending and active shares of `existingGate`. */
  shareCount: number;
}

/** `unconfirmed`: the controller received the credentials, but no result arrived. */
export type WifiStatus =
  Exclude<WifiState, 'unconfigured' | 'connecting'> | 'unconfirmed';

export type PlainSetupFailureReason =
  | 'offline'
  | 'server_unreachable'
  | 'bluetooth_off'
  | 'bluetooth_denied'
  | 'bluetooth_failed'
  | 'out_of_range'
  | 'unregistered_controller'
  | 'already_claimed'
  | 'wrong_code'
  | 'button_press_required' // The code is on a label.
  | 'claim_unconfirmed' // The link failed, and the controller may hold the claim.
  | 'completion_pending' // The controller holds the claim; its receipt is queued.
  | 'controller_reset'
  | 'grant_expired'
  | 'storage_failure'
  | 'controller_refused';

export type SetupFailure = { status: 'failed' } & (
  | { reason: PlainSetupFailureReason }
  /** Too many wrong codes: the controller accepts none during the delay. */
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

/** `ssid` is empty in the report of a controller that does not name its network. */
export type WifiReportResult =
  { status: 'read'; report: WifiReport } | SetupFailure;

/** One of the user's gates, or a controller that is being set up. */
export type WifiScanSource =
  { gateId: string } | Pick<ClaimRequest, 'target' | 'setupCode'>;

export type WifiScanResult =
  { status: 'scanned'; networks: WifiNetwork[] } | SetupFailure;

/** Sets a controller up over Bluetooth. Calls for one controller run in series. */
export interface SetupFlow {
  /** Reads the serial, which is not advertised. Null if the link fails. */
  readControllerId: (peripheralId: string) => Promise<string | null>;
  identifyController: (peripheralId: string) => Promise<IdentifyResult>;
  verifySetupCode: (
    target: ClaimTarget,
    setupCode: string
  ) => Promise<SetupCodeResult>;
  /** After a failure at any step, a repeated call resumes the claim. */
  claimGate: (request: ClaimRequest) => Promise<ClaimResult>;
  readWifiReport: (gateId: string) => Promise<WifiReportResult>;
  /** The controller must have the `wifi_scan` capability. */
  scanWifiNetworks: (source: WifiScanSource) => Promise<WifiScanResult>;
  /** Sends `wifi` and waits for the controller's result. */
  updateWifi: (
    gateId: string,
    wifi: WifiCredentials
  ) => Promise<WifiUpdateResult>;
}
