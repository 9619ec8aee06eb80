import type { BluetoothCentral, BluetoothState } from '@gatepost/client';
import { applyTimeout, type Clock } from '@gatepost/protocol';
import type {
  AndroidPermission,
  BleManager,
  BleManagerState,
  BleSubscription,
  BluetoothLibrary,
} from './bluetooth-library.ts';

export interface StateMonitor extends Pick<
  BluetoothCentral,
  'getState' | 'requestPermission' | 'subscribeToState'
> {
  getManager(): BleManager;
}

const PROMPT_SHOWN_KEY = 'bluetooth.isPromptShown';
const FIRST_STATE_TIMEOUT_MS = 1000;
const PROMPT_TIMEOUT_MS = 60_000;
const NEARBY_DEVICES_API_LEVEL = 31;

const STATE_BY_MANAGER_STATE: Record<BleManagerState, BluetoothState> = {
  Unknown: 'unknown',
  Resetting: 'unknown',
  Unsupported: 'unsupported',
  Unauthorized: 'denied',
  PoweredOff: 'off',
  PoweredOn: 'on',
};

function listAndroidPermissions(apiLevel: number): AndroidPermission[] {
  return apiLevel >= NEARBY_DEVICES_API_LEVEL
    ? [
        'android.permission.BLUETOOTH_SCAN',
        'android.permission.BLUETOOTH_CONNECT',
      ]
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

/** Combines the radio's state and the permission into one `BluetoothState`. */
export function createStateMonitor(
  library: BluetoothLibrary,
  clock: Clock
): StateMonitor {
  const { androidApiLevel, androidPermissions, keyValueStore } = library;
  const lastStateByListener = new Map<
    (state: BluetoothState) => void,
    BluetoothState | null
  >();
  let manager: BleManager | null = null;
  let latestReadIndex = 0;

  function getManager(): BleManager {
    if (manager === null) {
      manager = library.createManager();
      manager.onStateChange(() => void getState());
    }
    return manager;
  }

  /** iOS starts in `Unknown`, and stays there while its prompt is showing. */
  async function waitForManagerState(
    timeoutMs: number
  ): Promise<BluetoothState> {
    let subscription: BleSubscription | undefined;
    const knownState = new Promise<BluetoothState>((resolve) => {
      subscription = getManager().onStateChange((managerState) => {
        const state = STATE_BY_MANAGER_STATE[managerState];
        if (state !== 'unknown') resolve(state);
      }, true);
    });
    try {
      return await applyTimeout(clock, knownState, timeoutMs, 'onStateChange');
    } finally {
      subscription?.remove();
    }
  }

  async function isPromptShown(): Promise<boolean> {
    return (await keyValueStore.getItemAsync(PROMPT_SHOWN_KEY)) !== null;
  }

  async function readState(timeoutMs: number): Promise<BluetoothState> {
    if (androidApiLevel !== null) {
      // Android reports `PoweredOn` even when the permission is denied.
      const results = await Promise.all(
        listAndroidPermissions(androidApiLevel).map((permission) =>
          androidPermissions.check(permission)
        )
      );
      if (results.includes(false)) {
        return (await isPromptShown()) ? 'denied' : 'undetermined';
      }
    } else if (manager === null && !(await isPromptShown())) {
      return 'undetermined';
    }
    return waitForManagerState(timeoutMs);
  }

  /** Also notifies listeners: Android sends no event for a changed permission. */
  async function getState(
    timeoutMs = FIRST_STATE_TIMEOUT_MS
  ): Promise<BluetoothState> {
    const readIndex = ++latestReadIndex;
    const state = await readState(timeoutMs).catch(() => 'unknown' as const);
    if (readIndex !== latestReadIndex) return state;
    for (const [listener, lastState] of lastStateByListener) {
      if (lastState === state) continue;
      lastStateByListener.set(listener, state);
      listener(state);
    }
    return state;
  }

  return {
    getManager,
    getState: () => getState(),
    async requestPermission() {
      await keyValueStore.setItemAsync(PROMPT_SHOWN_KEY, 'true');
      if (androidApiLevel === null) return getState(PROMPT_TIMEOUT_MS);
      await androidPermissions.requestMultiple(
        listAndroidPermissions(androidApiLevel)
      );
      return getState();
    },
    subscribeToState(listener) {
      lastStateByListener.set(listener, null);
      void getState();
      return () => lastStateByListener.delete(listener);
    },
  };
}
