import {
  createScopedClock,
  createTimer,
  decodeBase64Url,
  type Signer,
  type Timer,
} from '@gatepost/protocol';
import type { StoreApi } from 'zustand/vanilla';
import { createServerClock, type ServerClock } from '../api/server-clock.ts';
import { createSessionRequestSender } from '../api/session-requests.ts';
import {
  createResponseCache,
  type ResponseCache,
  type StaleKeyListener,
} from '../cache/response-cache.ts';
import type {
  ClientDependencies,
  SqlDatabase,
} from '../ports/client-dependencies.ts';
import type { ClientState, SignOutCause } from '../state/client-state.ts';
import {
  createStateContainer,
  type StateContainer,
} from '../state/state-container.ts';
import { writeDocuments } from '../storage/documents.ts';
import { createOutbox, type Outbox } from '../storage/outbox.ts';

/**
 * What one signed-in session offers its services, each of which picks what it
 * uses. After `stopSession`, its writes are ignored and its requests are
 * refused, so work that is still in flight stores nothing for the next account.
 */
export interface SessionContext
  extends
    Omit<
      ClientDependencies,
      'api' | 'openDatabase' | 'deleteDatabase' | 'secureStorage'
    >,
    StateContainer,
    ResponseCache {
  subscribeToState: StoreApi<ClientState>['subscribe'];
  subscribeToStaleKeys: (listener: StaleKeyListener) => void;
  outbox: Outbox;
  serverClock: ServerClock;
  /** The first call derives the public key, which is slow on a phone. */
  getDeviceSigner: () => Signer;
  /** The timer never runs after the session stops. */
  createSessionTimer: (callback: () => void) => Timer;
  addCleanup: (cleanup: () => void) => void;
  isActive: () => boolean;
  stopSession: () => void;
}

export function createSessionContext(options: {
  dependencies: ClientDependencies;
  store: StoreApi<ClientState>;
  database: SqlDatabase;
  deviceSeed: string;
  onStaleKey: StaleKeyListener;
  onSessionEnded: (cause: SignOutCause) => Promise<void>;
}): SessionContext {
  const { dependencies, store, database, deviceSeed, onSessionEnded } = options;
  const { api, clock, primitives } = dependencies;
  const sessionClock = createScopedClock(clock);
  const staleKeyListeners = new Set([options.onStaleKey]);
  const cleanups = [
    (): void => sessionClock.closeScope(),
    (): void => staleKeyListeners.clear(),
  ];
  let isStopped = false;
  let deviceSigner: Signer | undefined;

  const isActive = (): boolean => !isStopped;
  const state = createStateContainer(dependencies, {
    store,
    writeChanges: (changes) => writeDocuments(database, changes),
    isActive,
  });
  const serverClock = createServerClock(clock, state);

  return {
    ...dependencies,
    ...state,
    ...createResponseCache({
      clock: sessionClock,
      state,
      forwardRequest: createSessionRequestSender({
        api,
        clock,
        state,
        serverClock,
        isActive,
        onSessionEnded,
      }),
      onStaleKey(key) {
        for (const notifyListener of staleKeyListeners) notifyListener(key);
      },
    }),
    subscribeToState(listener) {
      const unsubscribe = store.subscribe(listener);
      cleanups.push(unsubscribe);
      return unsubscribe;
    },
    subscribeToStaleKeys: (listener) => staleKeyListeners.add(listener),
    outbox: createOutbox(dependencies, database, isActive),
    serverClock,
    getDeviceSigner: () =>
      (deviceSigner ??= primitives.createSigner(decodeBase64Url(deviceSeed))),
    createSessionTimer: (callback) => createTimer(sessionClock, callback),
    addCleanup: (cleanup) => cleanups.push(cleanup),
    isActive,
    stopSession() {
      isStopped = true;
      for (const runCleanup of cleanups.splice(0)) runCleanup();
    },
  };
}
