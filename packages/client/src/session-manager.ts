import { MAX_DEVICE_NAME_LENGTH, type User } from '@gatepost/api-schema';
import { encodeBase64Url, KEY_BYTES } from '@gatepost/protocol';
import type { StoreApi } from 'zustand/vanilla';
import { assertOnline } from './api/session-requests.ts';
import type {
  ClientDependencies,
  SqlDatabase,
} from './ports/client-dependencies.ts';
import { createSerialQueue } from './scheduling/serial-queue.ts';
import type { SignOutCause } from './state/client-state.ts';
import { trackOnlineState } from './state/online-state.ts';
import {
  createStateContainer,
  type StateContainer,
} from './state/state-container.ts';
import {
  EMPTY_ACCOUNT_STATE,
  type InternalState,
  type StoredState,
} from './state/stored-state.ts';
import {
  eraseDatabase,
  migrateDatabase,
  NewerFormatError,
} from './storage/database.ts';
import { readDocuments, writeDocuments } from './storage/documents.ts';
import {
  deleteDeviceSecrets,
  readDeviceSecrets,
  writeDeviceSecrets,
  type DeviceSecrets,
} from './session/device-secrets.ts';
import { createSessionContext } from './session/session-context.ts';
import {
  startSessionServices,
  type SessionServices,
} from './session-services.ts';

/** Owns the transitions of `session`, which run one at a time. */
export interface SessionManager {
  state: StateContainer;
  /** Reads storage unless it has been read. Null unless signed in. */
  loadSession: () => Promise<SessionServices | null>;
  signIn: (credentials: { email: string; code: string }) => Promise<User>;
  /** A null `cause` is the user's own choice, which also drops a held link. */
  eraseSession: (cause: SignOutCause | null) => Promise<void>;
  stopManager: () => void;
}

export function createSessionManager(
  dependencies: ClientDependencies,
  store: StoreApi<InternalState>
): SessionManager {
  const { api, secureStorage, reportError } = dependencies;
  const enqueueTransition = createSerialQueue();
  let database: SqlDatabase | undefined;
  let services: SessionServices | null = null;
  let isStopped = false;
  let hasAccountRows = true;

  const state = createStateContainer({
    store,
    writeChanges: async (changes) =>
      writeDocuments(await getDatabase(), changes),
    isActive: () => !isStopped,
    reportError,
  });

  const onlineTracking = trackOnlineState(dependencies, state);

  async function getDatabase(): Promise<SqlDatabase> {
    database ??= await migrateDatabase(await dependencies.openDatabase());
    return database;
  }

  async function startSession(
    secrets: DeviceSecrets,
    storedState: Partial<StoredState>
  ): Promise<void> {
    const context = createSessionContext({
      dependencies,
      store,
      database: await getDatabase(),
      deviceSeed: secrets.deviceSeed,
      onSessionEnded: () => eraseSession('session_ended'),
    });
    if (isStopped) return;
    api.setSessionToken(secrets.sessionToken);
    state.setState(storedState);
    services = startSessionServices(context);
  }

  function stopSession(): void {
    services?.stopSession();
    services = null;
  }

  async function eraseAccountRows(
    heldShareToken: string | null
  ): Promise<void> {
    const database = await getDatabase();
    await eraseDatabase(database);
    hasAccountRows = false;
    if (heldShareToken) await writeDocuments(database, { heldShareToken });
  }

  async function eraseAccountData(
    cause: SignOutCause | null,
    heldShareToken: string | null
  ): Promise<void> {
    if (isStopped) return;
    stopSession();
    api.setSessionToken(null);
    // Either erasure ends the session, and the next start repeats the other.
    await deleteDeviceSecrets(secureStorage).catch(reportError);
    await eraseAccountRows(heldShareToken).catch(reportError);
    state.setState({
      ...EMPTY_ACCOUNT_STATE,
      session: { status: 'signed_out', cause },
      heldShareToken,
    });
  }

  async function restoreSession(): Promise<void> {
    const storedState = await readDocuments(await getDatabase());
    await onlineTracking.firstReading;
    const { session, heldShareToken = null } = storedState;
    // The session row is the install marker: the iOS keychain outlives an
    // uninstall, so secrets without the row belong to an earlier installation.
    if (session?.status !== 'signed_in') {
      return eraseAccountData(null, heldShareToken);
    }
    const secrets = await readDeviceSecrets(secureStorage, session.deviceId);
    if (secrets === 'locked') {
      return state.setState({ session: { status: 'locked' } });
    }
    if (secrets === 'lost') {
      return eraseAccountData('credentials_lost', heldShareToken);
    }
    return startSession(secrets, storedState);
  }

  function needsRestore(): boolean {
    const { status } = state.getState().session;
    return !isStopped && (status === 'loading' || status === 'locked');
  }

  async function loadSession(): Promise<SessionServices | null> {
    if (services) return services;
    await enqueueTransition(async () => {
      try {
        if (needsRestore()) await restoreSession();
      } catch (error) {
        const isNewerFormat = error instanceof NewerFormatError;
        // iOS also refuses to open the database before the first unlock.
        state.setState({
          session: { status: isNewerFormat ? 'update_required' : 'locked' },
        });
        if (!isNewerFormat) reportError(error);
      }
    });
    return services;
  }

  async function registerDevice(credentials: {
    email: string;
    code: string;
  }): Promise<User> {
    const { status } = state.getState().session;
    if (status !== 'signed_out') {
      throw new Error(`session.status must be signed_out, received ${status}`);
    }
    assertOnline(state);
    // Rows that a failed erasure left would otherwise load as this account's.
    if (hasAccountRows) await eraseAccountRows(state.getState().heldShareToken);
    const seed = dependencies.random(KEY_BYTES);
    const { publicKey } = dependencies.primitives.createSigner(seed);
    const { sessionToken, user, device } = await api.sendRequest(
      'verifySignInCode',
      {
        body: {
          ...credentials,
          devicePublicKey: encodeBase64Url(publicKey),
          deviceName: [...dependencies.deviceName]
            .slice(0, MAX_DEVICE_NAME_LENGTH)
            .join(''),
        },
      }
    );
    const deviceId = device.id;
    const secrets = {
      deviceId,
      sessionToken,
      deviceSeed: encodeBase64Url(seed),
    };
    const session = { status: 'signed_in', user, deviceId } as const;
    await writeDeviceSecrets(secureStorage, secrets);
    hasAccountRows = true;
    await writeDocuments(await getDatabase(), { session });
    await startSession(secrets, { session });
    return user;
  }

  function eraseSession(cause: SignOutCause | null): Promise<void> {
    const endedServices = services;
    return enqueueTransition(async () => {
      // The server's refusal can arrive after the user's own sign-out.
      if (cause !== null && services !== endedServices) return;
      const { heldShareToken } = state.getState();
      await eraseAccountData(cause, cause === null ? null : heldShareToken);
    });
  }

  return {
    state,
    loadSession,
    signIn: (credentials) =>
      enqueueTransition(() => registerDevice(credentials)),
    eraseSession,
    stopManager() {
      isStopped = true;
      onlineTracking.stopTracking();
      stopSession();
    },
  };
}
