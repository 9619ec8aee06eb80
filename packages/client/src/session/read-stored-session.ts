import { userSchema } from '@gatepost/api-schema';
import { MINUTE_MS } from '@gatepost/protocol';
import type { SqlDatabase } from '../ports/client-dependencies.ts';
import { INITIAL_STATE } from '../state/client-state.ts';
import {
  ENDED_ACCESS_RETENTION_MS,
  type SignedInSession,
  type StoredState,
} from '../state/stored-state.ts';
import { readDocuments } from '../storage/documents.ts';
import type { DeviceSecrets, Keychain } from './device-secrets.ts';

const SIGN_IN_CODE_LIFETIME_MS = 10 * MINUTE_MS;

/** What a phone stores while no account is signed in. */
export type SignedOutDocuments = Partial<
  Pick<
    StoredState,
    'heldShareTokens' | 'lastSignOut' | 'pendingSignIn' | 'policiesToReturn'
  >
>;

export type StoredSession =
  | { status: 'locked' }
  | { status: 'signed_out'; documents: SignedOutDocuments }
  | {
      status: 'signed_in';
      secrets: DeviceSecrets;
      documents: Partial<StoredState>;
      /** Replace the damaged documents until the server's data arrives. */
      replacements: Partial<StoredState>;
    };

/** Omits each document that is empty or has expired at the phone's `timeMs`. */
export function selectSignedOutDocuments(
  {
    heldShareTokens = [],
    lastSignOut,
    pendingSignIn,
    policiesToReturn = [],
  }: SignedOutDocuments,
  timeMs: number
): SignedOutDocuments {
  const isRecent = (sinceMs = -Infinity, lifetimeMs: number): boolean =>
    timeMs - sinceMs < lifetimeMs;
  return {
    ...(heldShareTokens.length > 0 && { heldShareTokens }),
    ...(isRecent(lastSignOut?.endedAtMs, ENDED_ACCESS_RETENTION_MS) && {
      lastSignOut,
      ...(policiesToReturn.length > 0 && { policiesToReturn }),
    }),
    ...(isRecent(pendingSignIn?.requestedAtMs, SIGN_IN_CODE_LIFETIME_MS) && {
      pendingSignIn,
    }),
  };
}

/** Its user is blank until `getAccount` succeeds. */
function createRecoveredSession(deviceId: string): SignedInSession {
  const user = userSchema.parse({
    id: '00000000-0000-0000-0000-000000000000',
    email: '',
    displayName: '',
    needsDisplayName: false,
    createdAt: new Date(0).toISOString(),
  });
  return { status: 'signed_in', user, deviceId };
}

export async function readStoredSession(
  database: SqlDatabase,
  keychain: Keychain,
  timeMs: number
): Promise<StoredSession> {
  const { documents, damagedKeys } = await readDocuments(database);
  const signedOutDocuments = selectSignedOutDocuments(documents, timeMs);
  const { session } = documents;
  // The session row is the install marker: the iOS keychain outlives an
  // uninstall, so secrets without the row belong to an earlier installation.
  if (!session && !damagedKeys.includes('session')) {
    return { status: 'signed_out', documents: signedOutDocuments };
  }

  const secrets = await keychain.readSecrets();
  if (secrets === 'locked') return { status: 'locked' };
  if (
    !secrets ||
    !('deviceId' in secrets) ||
    (session && session.deviceId !== secrets.deviceId)
  ) {
    const lastSignOut = {
      cause: 'credentials_lost',
      endedAtMs: timeMs,
    } as const;
    return {
      status: 'signed_out',
      documents: { ...signedOutDocuments, ...(session && { lastSignOut }) },
    };
  }

  const replacements: Partial<StoredState> = {
    ...Object.fromEntries(damagedKeys.map((key) => [key, INITIAL_STATE[key]])),
    ...(!session && { session: createRecoveredSession(secrets.deviceId) }),
    ...(damagedKeys.includes('gates') && { hasGateList: false }),
  };
  return { status: 'signed_in', secrets, documents, replacements };
}
