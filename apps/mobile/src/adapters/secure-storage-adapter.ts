import type { SecureStorage } from '@gatepost/client';
import type * as SecureStore from 'expo-secure-store';

export type SecureStoreLibrary = Pick<
  typeof SecureStore,
  | 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY'
  | 'getItemAsync'
  | 'setItemAsync'
  | 'deleteItemAsync'
>;

/** Android's `DecryptException`: the Keystore has lost the item's key. */
function isDecryptionError(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && error.code === 'ERR_DECRYPT'
  );
}

export function createSecureStorageAdapter(
  library: SecureStoreLibrary
): SecureStorage {
  // Voice requests and the background task read items while the phone is locked.
  const options = {
    keychainAccessible: library.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  };
  return {
    async readItem(key) {
      try {
        const value = await library.getItemAsync(key, options);
        return value === null
          ? { status: 'missing' }
          : { status: 'found', value };
      } catch (error) {
        return { status: isDecryptionError(error) ? 'unreadable' : 'locked' };
      }
    },
    writeItem: (key, value) => library.setItemAsync(key, value, options),
    deleteItem: (key) => library.deleteItemAsync(key, options),
  };
}
