import type { LinkingLibrary } from '@gatepost/mobile/adapters/linking-adapter';

import type { FakeDevice } from './fake-device.ts';

/** Stand-in for expo-linking, which retains the last URL until it is cleared. */
export function createFakeLinking(device: FakeDevice): LinkingLibrary {
  let retainedUrl: string | null = null;
  device.subscribeToInput((input) => {
    if (input.type === 'link') retainedUrl = input.url;
  });

  function openSettingsPage(page: string): Promise<void> {
    device.recordEvent({ type: 'settings_opened', page });
    return Promise.resolve();
  }

  return {
    getLinkingURL: () => retainedUrl,
    clearInitialURL() {
      retainedUrl = null;
    },
    addEventListener: (_type, listener) => ({
      remove: device.subscribeToInput((input) => {
        if (input.type === 'link') listener({ url: input.url });
      }),
    }),
    openSettings: () => openSettingsPage('app'),
    openURL(url) {
      device.recordEvent({ type: 'url_opened', url });
      return Promise.resolve(true);
    },
    sendIntent: (action) =>
      device.platform === 'android'
        ? openSettingsPage(action)
        : Promise.reject(
            new Error('Linking.sendIntent is not available on ios')
          ),
  };
}
