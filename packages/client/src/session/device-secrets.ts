import { applyTimeout } from '@gatepost/protocol';
import { z } from 'zod';
import type { ClientDependencies } from '../ports/client-dependencies.ts';
import { STORAGE_TIMEOUT_MS } from '../scheduling/storage-timeouts.ts';
import { parseStoredJson } from '../storage/parse-stored-json.ts';

/** The suffix is the item's format version. */
const SECRETS_KEY = 'gatepost.device-secrets.v1';

/** One item, so that a session token is never stored without its key. */
const deviceSecretsSchema = z.object({
  deviceId: z.string(),
  sessionToken: z.string(),
  /** The Ed25519 seed, in base64url. */
  deviceSeed: z.string(),
});
export type DeviceSecrets = z.infer<typeof deviceSecretsSchema>;

/** During sign-in, the item holds the key that `email` is about to register. */
const secretsItemSchema = z.union([
  deviceSecretsSchema,
  z.object({ email: z.string(), deviceSeed: z.string() }),
]);
type SecretsItem = z.infer<typeof secretsItemSchema>;

/** Each method rejects with `TimeoutError` if the keychain hangs. */
export interface Keychain {
  readSecrets: () => Promise<SecretsItem | 'locked' | undefined>;
  writeSecrets: (item: SecretsItem) => Promise<void>;
  deleteSecrets: () => Promise<void>;
}

export function createKeychain({
  secureStorage,
  clock,
}: Pick<ClientDependencies, 'secureStorage' | 'clock'>): Keychain {
  const limitDuration = <Result>(call: Promise<Result>): Promise<Result> =>
    applyTimeout(clock, call, STORAGE_TIMEOUT_MS, 'secureStorage call');

  return {
    async readSecrets() {
      const result = await limitDuration(secureStorage.readItem(SECRETS_KEY));
      if (result.status === 'locked') return 'locked';
      return result.status === 'found'
        ? parseStoredJson(secretsItemSchema, result.value)
        : undefined;
    },
    writeSecrets: (item) =>
      limitDuration(secureStorage.writeItem(SECRETS_KEY, JSON.stringify(item))),
    deleteSecrets: () => limitDuration(secureStorage.deleteItem(SECRETS_KEY)),
  };
}
