import type { SecureStorage } from '../ports/client-dependencies.ts';

/** The suffix is the item's format version. */
const SECRETS_KEY = 'gatepost.device-secrets.v1';

/** One item, so that a session token is never stored without its key. */
export interface DeviceSecrets {
  deviceId: string;
  sessionToken: string;
  /** The Ed25519 seed, in base64url. */
  deviceSeed: string;
}

/** `lost`: secure storage holds no readable secrets for `deviceId`. */
export async function readDeviceSecrets(
  secureStorage: SecureStorage,
  deviceId: string
): Promise<DeviceSecrets | 'locked' | 'lost'> {
  const result = await secureStorage.readItem(SECRETS_KEY);
  if (result.status === 'locked') return 'locked';
  if (result.status !== 'found') return 'lost';
  const secrets = JSON.parse(result.value) as DeviceSecrets;
  return secrets.deviceId === deviceId ? secrets : 'lost';
}

export function writeDeviceSecrets(
  secureStorage: SecureStorage,
  secrets: DeviceSecrets
): Promise<void> {
  return secureStorage.writeItem(SECRETS_KEY, JSON.stringify(secrets));
}

export function deleteDeviceSecrets(
  secureStorage: SecureStorage
): Promise<void> {
  return secureStorage.deleteItem(SECRETS_KEY);
}
