import type { HostFunctions } from '@gatepost/dev-mobile/rpc/phone-contract';
import {
  deleteNodeDatabase,
  wrapNodeDatabase,
} from '@gatepost/dev-stand-ins/phone/client/node-sqlite-database';
import type { DeviceEvent } from '@gatepost/dev-stand-ins/phone/devices/fake-device';

import type { PhoneContext } from './phone-context.ts';

/** The storage and system services that the app's process calls. */
export function createHostFunctions({
  device,
  state,
  storage,
}: PhoneContext): HostFunctions {
  function reportEvent(event: DeviceEvent): void {
    device.recordEvent(event);
    const isAnsweredPrompt =
      event.type === 'biometric_prompt' &&
      device.settings.getState().biometricResult !== 'ask';
    if (event.type !== 'haptic' && !isAnsweredPrompt)
      state.setState({ dialog: event });
  }

  return {
    ...wrapNodeDatabase(storage.database),
    deleteDatabase: () => deleteNodeDatabase(storage.database),
    reportEvent,
    reportSettings: (changes) => device.settings.setState(changes),
    reportAppStatus: (appStatus) =>
      state.setState({
        appStatus,
        ...(appStatus === 'mounted' && { shouldLaunchApp: true }),
      }),
    readSecureItem: storage.secureItems.get,
    writeSecureItem: storage.secureItems.set,
    deleteSecureItem: storage.secureItems.delete,
    writeVoiceStorage: (voiceStorage) =>
      storage.nativeStores.setState({ voiceStorage }),
  };
}
