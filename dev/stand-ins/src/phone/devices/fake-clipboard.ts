import type { ClipboardLibrary } from '@gatepost/mobile/adapters/clipboard-adapter';

import type { FakeDevice } from './fake-device.ts';

/** Stand-in for expo-clipboard. */
export function createFakeClipboard({
  settings,
}: FakeDevice): ClipboardLibrary {
  return {
    getStringAsync: () => Promise.resolve(settings.getState().clipboardText),
    setStringAsync(clipboardText) {
      settings.setState({ clipboardText });
      return Promise.resolve(true);
    },
  };
}
