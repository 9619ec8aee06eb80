import type { NetInfoLibrary } from '@gatepost/mobile/adapters/network-adapter';

import type { FakeDevice } from './fake-device.ts';

type Listener = Parameters<NetInfoLibrary['addEventListener']>[0];

/** Stand-in for @react-native-community/netinfo. */
export function createFakeNetInfo({ settings }: FakeDevice): NetInfoLibrary {
  const listeners = new Set<Listener>();
  let isConfigured = false;

  function getNetworkState(): Parameters<Listener>[0] {
    if (!isConfigured) {
      throw new Error(
        'NetInfo was used before configure(): the default reachabilityUrl is a third-party host'
      );
    }
    const isConnected = !settings.getState().isAirplaneMode;
    return { type: isConnected ? 'cellular' : 'none', isConnected };
  }

  settings.subscribe((current, previous) => {
    if (current.isAirplaneMode === previous.isAirplaneMode) return;
    for (const listener of [...listeners]) listener(getNetworkState());
  });

  return {
    configure() {
      isConfigured = true;
      // The library discards its state, and with it every listener.
      listeners.clear();
    },
    fetch: () => Promise.resolve(getNetworkState()),
    addEventListener(listener) {
      listeners.add(listener);
      listener(getNetworkState());
      return () => listeners.delete(listener);
    },
  };
}
