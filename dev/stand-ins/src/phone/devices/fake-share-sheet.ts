import type { ShareSheetLibrary } from '@gatepost/mobile/adapters/share-sheet-adapter';

import type { FakeDevice } from './fake-device.ts';

/** Stand-in for React Native's `Share`. */
export function createFakeShareSheet(device: FakeDevice): ShareSheetLibrary {
  return {
    share({ message }) {
      device.recordEvent({ type: 'share_sheet', message });
      return Promise.resolve({ action: 'sharedAction' });
    },
  };
}
