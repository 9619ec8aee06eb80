import { createHttpApiClient } from '@gatepost/client';
import type { SimulatedRadio } from '@gatepost/dev-stand-ins/environment/radio/simulated-radio';
import {
  createTestPhone,
  type TestPhone,
} from '@gatepost/dev-stand-ins/phone/client/create-test-phone';
import { createFakeSecureStore } from '@gatepost/dev-stand-ins/phone/devices/fake-secure-store';
import { createSecureStorageAdapter } from '@gatepost/mobile/adapters/secure-storage-adapter';
import type { Clock } from '@gatepost/protocol';

import type { PhoneContext } from './phone-context.ts';

export type ClientAction<Result> = (phone: TestPhone) => Promise<Result>;

interface NodeClientOptions extends PhoneContext {
  deviceName: string;
  serverUrl: string;
  clock: Clock;
  radio: SimulatedRadio;
}

/**
 * Runs the real client on a phone's storage with no browser. It is online and
 * in range whatever the phone's settings, and adds to none of its counters.
 */
export async function runNodeClient<Result>(
  {
    device,
    state,
    storage,
    deviceName,
    serverUrl,
    clock,
    radio,
  }: NodeClientOptions,
  action: ClientAction<Result>
): Promise<Result> {
  const { appStatus } = state.getState();
  if (appStatus !== 'closed') {
    throw new Error(
      `appStatus must be "closed" to run a second client on the storage, received "${appStatus}"`
    );
  }

  const api = createHttpApiClient({ serverUrl, clock });
  const secureStorage = createSecureStorageAdapter(
    createFakeSecureStore(device, storage.secureItems),
    clock
  );
  const phone = createTestPhone({
    serverUrl,
    clock,
    central: radio.createCentral(),
    platform: device.platform,
    settings: { isAppInForeground: false },
    database: storage.database,
    overrides: { api, deviceName, secureStorage },
  });
  try {
    await phone.client.waitUntilLoaded();
    return await action(phone);
  } finally {
    state.setState({ sessionToken: api.getSessionToken() });
    await phone.stopApp();
  }
}
