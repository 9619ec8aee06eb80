import type { User } from '@gatepost/api-schema';
import type { WifiCredentials } from '@gatepost/protocol';
import type { SendRequest } from './ports/api-client.ts';
import type { BluetoothState } from './ports/bluetooth-central.ts';
import type {
  ClaimRequest,
  ClaimResult,
  ClaimTarget,
  IdentifyResult,
  SetupCodeResult,
  WifiUpdateResult,
} from './outcomes/setup-result.ts';
import type { OpenOptions, OpenOutcome } from './outcomes/open-outcome.ts';
import type { PushChannelMessage } from './ports/client-dependencies.ts';
import type { ClientStore, VoiceSetting } from './state/client-state.ts';

/** The phone's logic. Screens, voice and the background task share one. */
export interface Client {
  store: ClientStore;
  /** Resolves when `session` has left `loading`. Needs no network or scan. */
  waitUntilLoaded: () => Promise<void>;
  /** The phone's time, corrected by its last known offset from the server. */
  getServerTimeMs: () => number;

  /** Registers a new device key. Rejects with an `ApiError`. */
  signIn: (credentials: { email: string; code: string }) => Promise<User>;
  /** Erases the account's data from the phone, also when offline. */
  signOut: () => Promise<void>;

  /**
   * Calls a route. Before it resolves, `store` reflects the change to gates,
   * places, grants, the held share link or the account.
   */
  sendRequest: SendRequest;
  /**
   * Uploads pending events, fetches the gates and refreshes stale grants.
   * Resolves with whether all of it succeeded; never rejects.
   */
  synchronizeState: () => Promise<boolean>;
  /** Reports when data that `store` does not hold should be fetched again. */
  subscribeToPush: (
    listener: (message: PushChannelMessage) => void
  ) => () => void;

  /**
   * Opens a gate at most once, or joins its attempt in flight. Resolves after
   * the event is stored; never rejects.
   */
  openGate: (gateId: string, options?: OpenOptions) => Promise<OpenOutcome>;
  /** Removes a finished attempt from `openAttempts`. */
  dismissOpenAttempt: (gateId: string) => void;

  requestBluetoothPermission: () => Promise<BluetoothState>;
  /** Fills `discoveredControllers` until the returned function is called. */
  startDiscovery: () => () => void;
  identifyController: (peripheralId: string) => Promise<IdentifyResult>;
  verifySetupCode: (
    target: ClaimTarget,
    setupCode: string
  ) => Promise<SetupCodeResult>;
  /** After a failure at any step, a repeated call resumes the claim. */
  claimGate: (request: ClaimRequest) => Promise<ClaimResult>;
  /** Sends `wifi` over Bluetooth and waits for the controller's result. */
  updateWifi: (
    gateId: string,
    wifi: WifiCredentials
  ) => Promise<WifiUpdateResult>;

  /** Holds the share link in `text`, if any, and resolves with whether it did. */
  holdShareLink: (text: string) => Promise<boolean>;
  releaseShareLink: () => Promise<void>;
  /** A null `setting` removes the gate from the voice assistant. */
  setVoiceSetting: (
    gateId: string,
    setting: VoiceSetting | null
  ) => Promise<void>;

  /** Stops timers, sockets and connections. Stored data stays intact. */
  stopClient: () => void;
}
