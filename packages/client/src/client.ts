import type { User } from '@gatepost/api-schema';
import type { SendRequest } from './ports/api-client.ts';
import type { BluetoothState } from './ports/bluetooth-central.ts';
import type { SetupFlow } from './outcomes/setup-result.ts';
import type { GateOpener } from './open/gate-opener.ts';
import type { StaleKeyListener } from './cache/response-cache.ts';
import type { SignInCredentials } from './session/register-device.ts';
import type { ClientStore } from './state/client-state.ts';
import type { LocalSettings } from './state/local-settings.ts';
import type {
  RevocationResult,
  ShareReference,
} from './sync/offline-revocations.ts';

/** The phone's logic. Screens, voice and the background task share one. */
export interface Client extends GateOpener, LocalSettings, SetupFlow {
  store: ClientStore;
  /** Resolves when `session` has left `loading`. Needs no network or scan. */
  waitUntilLoaded: () => Promise<void>;
  /** The phone's time, corrected by its last known offset from the server. */
  getServerTimeMs: () => number;

  /**
   * Mails a code and sets `pendingSignIn`. Rejects with an `ApiError`, also for
   * `code_already_sent`, which sets `pendingSignIn` too.
   */
  requestSignInCode: (email: string) => Promise<void>;
  /** Registers a new device key. Rejects with an `ApiError`. */
  signIn: (credentials: SignInCredentials) => Promise<User>;
  /** Clears `pendingSignIn`. */
  cancelSignIn: () => Promise<void>;
  /** Erases the account's data from the phone, then tries to tell the server. */
  signOut: () => Promise<void>;
  /** First resets the user's gates that are Nearby. Rejects with an `ApiError`. */
  deleteAccount: () => Promise<void>;

  /**
   * Calls a route, and stores its response before it resolves. After a lost
   * response, a second call with the same input has no second effect.
   */
  sendRequest: SendRequest;
  /**
   * Uploads pending events, fetches the gates and refreshes stale grants.
   * Resolves with whether all of it succeeded; never rejects.
   */
  synchronizeState: () => Promise<boolean>;
  /** Reports the responses that should be fetched again. */
  subscribeToStaleKeys: (listener: StaleKeyListener) => () => void;
  /** Works offline. Rejects only if the server refuses. */
  revokeShares: (
    shares: readonly ShareReference[]
  ) => Promise<RevocationResult>;

  requestBluetoothPermission: () => Promise<BluetoothState>;
  /** Fills `discoveredControllers` until the returned function is called. */
  startDiscovery: () => () => void;

  /** Holds the share link in `text`, if any, and resolves with whether it did. */
  holdShareLink: (text: string) => Promise<boolean>;
  releaseShareLink: (token: string) => Promise<void>;

  /** Stops timers, sockets and connections. Stored data stays intact. */
  stopClient: () => void;
}
