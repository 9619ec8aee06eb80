import type { User } from '@gatepost/api-schema';
import pLimit from 'p-limit';
import type { StoreApi } from 'zustand/vanilla';
import { ApiError } from './api/api-error.ts';
import { assertOnline } from './api/session-requests.ts';
import { listHeldPolicies } from './cache/lost-policies.ts';
import { repeatLostMutations } from './cache/repeat-mutations.ts';
import {
  createResponseCache,
  type StaleKeyListener,
} from './cache/response-cache.ts';
import type { SendRequest } from './ports/api-client.ts';
import type { ClientDependencies } from './ports/client-dependencies.ts';
import { waitForStorage } from './scheduling/storage-timeouts.ts';
import {
  startSessionServices,
  type SessionServices,
} from './session-services.ts';
import {
  createKeychain,
  type DeviceSecrets,
} from './session/device-secrets.ts';
import {
  readStoredSession,
  selectSignedOutDocuments,
  type SignedOutDocuments,
} from './session/read-stored-session.ts';
import {
  registerDevice,
  type SignInCredentials,
} from './session/register-device.ts';
import { createSessionContext } from './session/session-context.ts';
import {
  INITIAL_STATE,
  type ClientState,
  type SignOutCause,
} from './state/client-state.ts';
import { trackOnlineState } from './state/online-state.ts';
import {
  createStateContainer,
  type StateContainer,
} from './state/state-container.ts';
import type { StoredState } from './state/stored-state.ts';
import { createPhoneDatabase } from './storage/database.ts';
import { eraseRows, writeDocuments } from './storage/documents.ts';
import { NewerFormatError } from './storage/migrations.ts';

/** Owns the transitions of `session`, which run one at a time. */
export interface SessionManager {
  state: StateContainer;
  /** Reads storage unless it has been read. Null unless signed in. */
  loadSession: () => Promise<SessionServices | null>;
  getServices: () => SessionServices | null;
  sendSignedOutRequest: SendRequest;
  requestSignInCode: (email: string) => Promise<void>;
  signIn: (credentials: SignInCredentials) => Promise<User>;
  /** A null `cause` is the user's own choice, which also drops the held links. */
  eraseSession: (cause: SignOutCause | null) => Promise<void>;
  stopManager: () => void;
}

export function createSessionManager(
  dependencies: ClientDependencies,
  store: StoreApi<ClientState>,
  onStaleKey: StaleKeyListener
): SessionManager {
  const { api, clock, reportError } = dependencies;
  const runTransition = pLimit(1);
  const database = createPhoneDatabase(dependencies);
  const keychain = createKeychain(dependencies);
  let services: SessionServices | null = null;
  let pendingLoad: Promise<void> | undefined;
  let isStopped = false;
  let hasAccountRows = true;

  const state = createStateContainer(dependencies, {
    store,
    writeChanges: (changes) => writeDocuments(database, changes),
    isActive: () => !isStopped,
  });
  const onlineTracking = trackOnlineState(dependencies, state);
  const sendSignedOutRequest = repeatLostMutations(
    createResponseCache({
      clock,
      state,
      async forwardRequest(name, input, options) {
        assertOnline(state);
        return api.sendRequest(name, input, options);
      },
      onStaleKey,
    }).sendRequest,
    dependencies.getRandomBytes
  );

  function startSession(
    secrets: DeviceSecrets,
    documents: Partial<StoredState>
  ): void {
    if (isStopped) return;
    api.setSessionToken(secrets.sessionToken);
    state.setState(documents);
    services = startSessionServices(
      createSessionContext({
        dependencies,
        store,
        database,
        deviceSeed: secrets.deviceSeed,
        onStaleKey,
        onSessionEnded: eraseSession,
      })
    );
  }

  function stopSession(): void {
    services?.stopSession();
    services = null;
  }

  async function eraseAccountRows(retained: SignedOutDocuments): Promise<void> {
    await eraseRows(database, Object.keys(retained) as (keyof StoredState)[]);
    hasAccountRows = false;
    await writeDocuments(database, retained);
  }

  async function eraseAccountData(retained: SignedOutDocuments): Promise<void> {
    if (isStopped) return;
    stopSession();
    api.setSessionToken(null);
    // Either erasure ends the session, and the next start repeats the other.
    // During a sign-in, the keychain holds the key that is being registered.
    const erasure = Promise.all([
      retained.pendingSignIn ?? keychain.deleteSecrets().catch(reportError),
      eraseAccountRows(retained).catch(reportError),
    ]);
    await waitForStorage(clock, erasure);
    state.setState({
      ...INITIAL_STATE,
      ...retained,
      isOnline: state.getState().isOnline,
      session: {
        status: 'signed_out',
        cause: retained.lastSignOut?.cause ?? null,
      },
    });
    await erasure;
  }

  async function restoreSession(): Promise<void> {
    const { status } = state.getState().session;
    if (isStopped || (status !== 'loading' && status !== 'locked')) return;
    try {
      const [stored] = await Promise.all([
        readStoredSession(database, keychain, clock.getTimeMs()),
        onlineTracking.firstReading,
      ]);
      if (stored.status === 'locked')
        return state.setState({ session: stored });
      if (stored.status === 'signed_out') {
        return await eraseAccountData(stored.documents);
      }
      const { secrets, documents, replacements } = stored;
      writeDocuments(database, replacements).catch(reportError);
      startSession(secrets, { ...documents, ...replacements });
    } catch (error) {
      const isNewerFormat = error instanceof NewerFormatError;
      // iOS also refuses to open the database before the first unlock.
      state.setState({
        session: { status: isNewerFormat ? 'update_required' : 'locked' },
      });
      if (!isNewerFormat) reportError(error);
    }
  }

  async function loadSession(): Promise<SessionServices | null> {
    if (services) return services;
    // Callers share one load, so that none queues behind another's timeout.
    pendingLoad ??= runTransition(restoreSession).finally(() => {
      pendingLoad = undefined;
    });
    await pendingLoad;
    return services;
  }

  async function requestSignInCode(email: string): Promise<void> {
    const pendingSignIn = { email, requestedAtMs: clock.getTimeMs() };
    try {
      await sendSignedOutRequest('requestSignInCode', { body: { email } });
    } catch (error) {
      if (error instanceof ApiError && error.code === 'code_already_sent') {
        await state.saveState({ pendingSignIn });
      }
      throw error;
    }
    await state.saveState({ pendingSignIn });
  }

  async function signIn(credentials: SignInCredentials): Promise<User> {
    const { status } = state.getState().session;
    if (status !== 'signed_out') {
      throw new Error(`session.status must be signed_out, received ${status}`);
    }
    // Rows that a failed erasure left would otherwise load as this account's.
    if (hasAccountRows) {
      await eraseAccountRows(
        selectSignedOutDocuments(state.getState(), clock.getTimeMs())
      );
    }
    const { user, secrets } = await registerDevice(
      { ...dependencies, keychain, sendRequest: sendSignedOutRequest },
      credentials
    );
    const documents: Partial<StoredState> = {
      session: { status: 'signed_in', user, deviceId: secrets.deviceId },
      lastSignOut: null,
      pendingSignIn: null,
    };
    hasAccountRows = true;
    await writeDocuments(database, documents);
    startSession(secrets, documents);
    return user;
  }

  function eraseSession(cause: SignOutCause | null): Promise<void> {
    const endedServices = services;
    return runTransition(async () => {
      if (cause === null) return eraseAccountData({});
      // The server's refusal can arrive after the user's own sign-out.
      if (services !== endedServices) return;
      const { heldShareTokens } = state.getState();
      // A restore also ends every session that began after its backup.
      const policiesToReturn =
        cause === 'session_ended' ? listHeldPolicies(state.getState()) : [];
      const endedAtMs = clock.getTimeMs();
      const lastSignOut = { cause, endedAtMs };
      await eraseAccountData(
        selectSignedOutDocuments(
          { heldShareTokens, lastSignOut, policiesToReturn },
          endedAtMs
        )
      );
    });
  }

  return {
    state,
    loadSession,
    getServices: () => services,
    sendSignedOutRequest,
    requestSignInCode,
    signIn: (credentials) => runTransition(() => signIn(credentials)),
    eraseSession,
    stopManager() {
      isStopped = true;
      onlineTracking.stopTracking();
      stopSession();
    },
  };
}
