import type { AppStateLibrary } from '@gatepost/mobile/adapters/app-state-adapter';

import {
  isAppActive,
  type DeviceSettings,
  type FakeDevice,
} from './fake-device.ts';

function getStatus(settings: DeviceSettings): string {
  return isAppActive(settings) ? 'active' : 'background';
}

/** Stand-in for React Native's `AppState`. */
export function createFakeAppState({ settings }: FakeDevice): AppStateLibrary {
  return {
    get currentState() {
      return getStatus(settings.getState());
    },
    addEventListener: (_type, listener) => ({
      remove: settings.subscribe((current, previous) => {
        const status = getStatus(current);
        if (status !== getStatus(previous)) listener(status);
      }),
    }),
  };
}
