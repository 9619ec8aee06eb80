import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { deleteNodeDatabase } from '@gatepost/dev-stand-ins/phone/client/node-sqlite-database';
import type { DevicePlatform } from '@gatepost/dev-stand-ins/phone/devices/fake-device';
import type { SecureItem } from '@gatepost/dev-stand-ins/phone/devices/fake-secure-store';
import {
  EMPTY_VOICE_STORAGE,
  type VoiceStorage,
} from '@gatepost/dev-stand-ins/phone/voice/fake-voice-assistant';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { readJsonFile, writeJsonFile } from '../json-file.ts';

interface NativeStores {
  secureItems: Partial<Record<string, SecureItem>>;
  voiceStorage: VoiceStorage;
}

/** What a phone keeps while its app is not running. */
export interface PhoneStorage {
  database: DatabaseSync;
  nativeStores: StoreApi<NativeStores>;
  secureItems: {
    get: (key: string) => SecureItem | undefined;
    set: (key: string, item: SecureItem) => void;
    delete: (key: string) => void;
  };
  /** As after a backup restore: the key that encrypted each item is lost. */
  invalidateSecureItems: () => void;
  eraseAppData: (platform: DevicePlatform) => void;
}

/** Without `directory`, the storage is in memory. */
export function openPhoneStorage(directory?: string): PhoneStorage {
  const nativeStores = createStore<NativeStores>(() => ({
    secureItems: {},
    voiceStorage: EMPTY_VOICE_STORAGE,
  }));
  if (directory) {
    mkdirSync(directory, { recursive: true });
    const storesPath = path.join(directory, 'native-stores.json');
    nativeStores.setState(readJsonFile<NativeStores>(storesPath) ?? {});
    nativeStores.subscribe((stores) => writeJsonFile(storesPath, stores));
  }
  const databasePath = directory && path.join(directory, 'app.sqlite');
  const database = new DatabaseSync(databasePath ?? ':memory:');

  function setSecureItem(key: string, item: SecureItem | undefined): void {
    nativeStores.setState(({ secureItems }) => ({
      secureItems: { ...secureItems, [key]: item },
    }));
  }

  return {
    database,
    nativeStores,
    secureItems: {
      get: (key) => nativeStores.getState().secureItems[key],
      set: setSecureItem,
      delete: (key) => setSecureItem(key, undefined),
    },
    invalidateSecureItems() {
      for (const [key, item] of Object.entries(
        nativeStores.getState().secureItems
      )) {
        if (item) setSecureItem(key, { ...item, isUnreadable: true });
      }
    },
    eraseAppData(platform) {
      deleteNodeDatabase(database);
      nativeStores.setState({
        voiceStorage: EMPTY_VOICE_STORAGE,
        // iOS keychain items survive an uninstall.
        ...(platform === 'android' && { secureItems: {} }),
      });
    },
  };
}
