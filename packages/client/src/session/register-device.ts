import { MAX_DEVICE_NAME_LENGTH, type User } from '@gatepost/api-schema';
import {
  decodeBase64Url,
  encodeBase64Url,
  KEY_BYTES,
} from '@gatepost/protocol';
import type { SendRequest } from '../ports/api-client.ts';
import type { ClientDependencies } from '../ports/client-dependencies.ts';
import type { DeviceSecrets, Keychain } from './device-secrets.ts';

export interface SignInCredentials {
  email: string;
  code: string;
}

interface RegistrationDependencies extends Pick<
  ClientDependencies,
  'deviceName' | 'primitives' | 'getRandomBytes'
> {
  keychain: Keychain;
  sendRequest: SendRequest;
}

/**
 * The key is stored before it is sent, so that a repeat after a lost response
 * or a restart registers the same device instead of a second one.
 */
async function prepareDeviceSeed(
  { keychain, getRandomBytes }: RegistrationDependencies,
  email: string
): Promise<string> {
  const item = await keychain.readSecrets();
  if (typeof item === 'object' && 'email' in item && item.email === email) {
    return item.deviceSeed;
  }
  const deviceSeed = encodeBase64Url(getRandomBytes(KEY_BYTES));
  await keychain.writeSecrets({ email, deviceSeed });
  return deviceSeed;
}

/** Exchanges the code for a session, and stores its secrets. */
export async function registerDevice(
  dependencies: RegistrationDependencies,
  { email, code }: SignInCredentials
): Promise<{ user: User; secrets: DeviceSecrets }> {
  const { keychain, primitives, sendRequest } = dependencies;
  const deviceSeed = await prepareDeviceSeed(dependencies, email);
  const { publicKey } = primitives.createSigner(decodeBase64Url(deviceSeed));
  const { sessionToken, user, device } = await sendRequest('verifySignInCode', {
    body: {
      email,
      code,
      devicePublicKey: encodeBase64Url(publicKey),
      deviceName: [...dependencies.deviceName]
        .slice(0, MAX_DEVICE_NAME_LENGTH)
        .join(''),
    },
  });
  const secrets = { deviceId: device.id, sessionToken, deviceSeed };
  await keychain.writeSecrets(secrets);
  return { user, secrets };
}
