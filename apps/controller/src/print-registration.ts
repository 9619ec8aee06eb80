// Prints the arguments of the server's `register-controller` command, and the
// setup code of a board without a display. It creates no keys, which would belong
// to the calling user instead of the service's.
import { existsSync } from 'node:fs';
import { encodeBase64Url } from '@gatepost/protocol';
import { nodePrimitives } from '@gatepost/protocol/node-primitives';
import { createDiskStorage } from './adapters/disk-storage.ts';
import { getFixedSetupCode } from './claim/setup-code.ts';
import { readIdentityConfiguration } from './configuration.ts';
import { readIdentity } from './storage/identity.ts';

function formatRegistration(): string {
  const { CONTROLLER_ID, STATE_DIRECTORY, DISPLAY_DIRECTORY } =
    readIdentityConfiguration(process.env);
  const identity =
    existsSync(STATE_DIRECTORY) &&
    readIdentity({
      controllerId: CONTROLLER_ID,
      storage: createDiskStorage(STATE_DIRECTORY),
      primitives: nodePrimitives,
    });
  if (!identity) {
    throw new Error(`${STATE_DIRECTORY} has no keys: start the service first`);
  }
  const { id, publicKey, encryptionPublicKey } = identity.registration;
  const keys = [publicKey, encryptionPublicKey].map(encodeBase64Url);
  const registration = [id, ...keys].join(' ');
  return DISPLAY_DIRECTORY
    ? registration
    : `${registration}\nSetup code: ${getFixedSetupCode(identity)}`;
}

try {
  console.log(formatRegistration());
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
