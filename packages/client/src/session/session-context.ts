import {
  createScopedClock,
  createTimer,
  decodeBase64Url,
  type Signer,
  type Timer,
} from '@gatepost/protocol';
import type { StoreApi } from 'zustand/vanilla';
import type { SendRequest } from '../ports/api-client.ts';
import { createServerClock, type ServerClock } from '../api/server-clock.ts';
import { createSessionRequestSender } from '../api/session-requests.ts';
import type {
  ClientDependencies,
  SqlDatabase,
} from '../ports/client-dependencies.ts';
import {
  createStateContainer,
  type StateContainer,
} from '../state/state-container.ts';
import type { InternalState } from '../state/stored-state.ts';
import { writeDocuments } from '../storage/documents.ts';
import { createOutbox, type Outbox } from '../storage/outbox.ts';

/**
 * What the services of one signed-in session share. After `stopSession`, its
 * writes are ignored and its requests are refused, so work that is still in
 * flight can leave nothing for the next account.
 */
export interface SessionContext
  extends
    Omit<ClientDependencies, 'api' | 'openDatabase' | 'secureStorage'>,
    StateContainer {
  subscribeToState: StoreApi<InternalState>['subscribe'];
  outbox: Outbox;
  serverClock: ServerClock;
  sendRequest: SendRequest;
  /** The first call builds a table, which takes about 100 ms on a phone. */
  getDeviceSigner: () => Signer;
  /** The timer never runs after the session stops. */
  createSessionTimer: (callback: () => void) => Timer;
  addCleanup: (cleanup: () => void) => void;
  isActive: () => boolean;
  stopSession: () => void;
}

export function createSessionContext(options: {
  dependencies: ClientDependencies;
  store: StoreApi<InternalState>;
  database: SqlDatabase;
  deviceSeed: string;
  onSessionEnded: () => Promise<void>;
}): SessionContext {
  const { dependencies, store, database, deviceSeed, onSessionEnded } = options;
  const { api, clock, primitives, reportError } = dependencies;
  const sessionClock = createScopedClock(clock);
  const cleanups = [(): void => sessionClock.closeScope()];
  let isStopped = false;
  let deviceSigner: Signer | undefined;

  const isActive = (): boolean => !isStopped;
  const state = createStateContainer({
    store,
    writeChanges: (changes) => writeDocuments(database, changes),
    isActive,
    reportError,
  });
  const serverClock = createServerClock(clock, state);

  return {
    ...dependencies,
    ...state,
    subscribeToState(listener) {
      const unsubscribe = store.subscribe(listener);
      cleanups.push(unsubscribe);
      return unsubscribe;
    },
    outbox: createOutbox(database, isActive, reportError),
    serverClock,
    sendRequest: createSessionRequestSender({
      api,
      clock,
      state,
      serverClock,
      isActive,
      onSessionEnded,
    }),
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
