import type { SecureStorage } from '@gatepost/client';
import { waitForDelay, type Clock } from '@gatepost/protocol';
import type * as SecureStore from 'expo-secure-store';

export type SecureStoreLibrary = Pick<
  typeof SecureStore,
  | 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY'
  | 'getItemAsync'
  | 'setItemAsync'
  | 'deleteItemAsync'
>;

const RETRY_DELAYS_MS = [50, 250];

/**
 * Android's `DecryptException`, which wraps any Keystore failure, including a
 * transient one. For an item whose key is lost, the library returns null.
 */
function isKeystoreError(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && error.code === 'ERR_DECRYPT'
  );
}

export function createSecureStorageAdapter(
  library: SecureStoreLibrary,
  clock: Clock
): SecureStorage {
  // Voice requests and the background task read items while the phone is locked.
  const options = {
    keychainAccessible: library.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  };
  return {
    async readItem(key) {
      for (let retryIndex = 0; ; retryIndex += 1) {
        try {
          const value = await library.getItemAsync(key, options);
          return value === null
            ? { status: 'missing' }
            : { status: 'found', value };
        } catch (error) {
          const delayMs = RETRY_DELAYS_MS[retryIndex];
          if (!isKeystoreError(error) || !delayMs) return { status: 'locked' };
          await waitForDelay(clock, delayMs);
        }
      }
    },
    writeItem: (key, value) => library.setItemAsync(key, value, options),
    deleteItem: (key) => library.deleteItemAsync(key, options),
  };
}
