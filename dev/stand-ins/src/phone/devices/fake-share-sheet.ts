import type { ShareSheetLibrary } from '@gatepost/mobile/adapters/share-sheet-adapter';

import type { FakeDevice } from './fake-device.ts';

/** Stand-in for React Native's `Share`, expo-sharing and expo-file-system. */
export function createFakeShareSheet(device: FakeDevice): ShareSheetLibrary {
  const textByUri = new Map<string, string>();

  class FakeFile {
    readonly uri: string;

    constructor(directoryUri: string, name: string) {
      this.uri = new URL(name, directoryUri).href;
    }

    write(text: string): Promise<void> {
      textByUri.set(this.uri, text);
      return Promise.resolve();
    }
  }

  return {
    File: FakeFile,
    Paths: { cache: { uri: 'file:///cache/' } },
    share({ message }) {
      device.recordEvent({ type: 'share_sheet', message });
      return Promise.resolve({ action: 'sharedAction' });
    },
    shareAsync(uri, { mimeType }) {
      const text = textByUri.get(uri);
      if (text === undefined) {
        return Promise.reject(new Error(`no readable file at uri ${uri}`));
      }
      const name = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
      device.recordEvent({ type: 'shared_file', name, mimeType, text });
      return Promise.resolve();
    },
  };
}
