import type * as SecureStore from 'expo-secure-store';

import type { FakeDevice } from './fake-device.ts';

/** Values of the native `SecureStoreAccessible` enumeration. */
export const ACCESSIBILITY_CLASSES = {
  AFTER_FIRST_UNLOCK: 0,
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  WHEN_UNLOCKED: 5,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
};

export type FakeSecureStore = Pick<
  typeof SecureStore,
  | keyof typeof ACCESSIBILITY_CLASSES
  | 'getItemAsync'
  | 'setItemAsync'
  | 'deleteItemAsync'
>;

export interface SecureItem {
  value: string;
  accessibilityClass: number;
  isUnreadable: boolean;
}

/** A `Map`, or an asynchronous proxy of one that outlives the app process. */
export interface SecureItemMap {
  get: (
    key: string
  ) => SecureItem | undefined | Promise<SecureItem | undefined>;
  set: (key: string, item: SecureItem) => unknown;
  delete: (key: string) => unknown;
}

/** Simulates a backup restore: the key that encrypted each item is lost. */
export function invalidateSecureItems(items: Map<string, SecureItem>): void {
  for (const item of items.values()) item.isUnreadable = true;
}

function createCodedError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code });
}

function assertValidKey(key: string): void {
  if (!/^[\w.-]+$/.test(key)) {
    throw new Error(`Invalid key provided to SecureStore: "${key}"`);
  }
}

/** Stand-in for expo-secure-store. */
export function createFakeSecureStore(
  device: FakeDevice,
  items: SecureItemMap = new Map()
): FakeSecureStore {
  // Only the iOS keychain ties an item to the lock state.
  function assertAccessible(accessibilityClass: number): void {
    const { isLocked, isBeforeFirstUnlock } = device.settings.getState();
    const requiresUnlock =
      accessibilityClass >= ACCESSIBILITY_CLASSES.WHEN_UNLOCKED;
    const isRefused = isBeforeFirstUnlock || (isLocked && requiresUnlock);
    if (device.platform === 'ios' && isRefused) {
      throw createCodedError(
        'ERR_KEY_CHAIN',
        'User interaction is not allowed.'
      );
    }
  }

  // SecureStoreModule.kt wraps every unexpected exception in `DecryptException`.
  function assertKeystoreAvailable(key: string): void {
    const { keystoreFailureCount } = device.settings.getState();
    if (device.platform !== 'android' || keystoreFailureCount === 0) return;
    device.settings.setState({
      keystoreFailureCount: keystoreFailureCount - 1,
    });
    throw createCodedError(
      'ERR_DECRYPT',
      `Could not decrypt the value for key '${key}' under keychain 'key_v1'. Caused by: Keystore operation failed`
    );
  }

  return {
    ...ACCESSIBILITY_CLASSES,
    async getItemAsync(key) {
      assertValidKey(key);
      const item = await items.get(key);
      if (!item) return null;
      assertAccessible(item.accessibilityClass);
      assertKeystoreAvailable(key);
      // A THIS_DEVICE_ONLY keychain item is absent after a restore, and
      // SecureStoreModule.kt returns null for an item whose key is lost.
      return item.isUnreadable ? null : item.value;
    },
    async setItemAsync(key, value, options) {
      assertValidKey(key);
      const accessibilityClass =
        options?.keychainAccessible ?? ACCESSIBILITY_CLASSES.WHEN_UNLOCKED;
      assertAccessible(accessibilityClass);
      await items.set(key, { value, accessibilityClass, isUnreadable: false });
    },
    async deleteItemAsync(key) {
      assertValidKey(key);
      await items.delete(key);
    },
  };
}
