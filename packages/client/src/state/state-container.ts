import { replaceEqualDeep } from '@tanstack/query-core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ClientDependencies } from '../ports/client-dependencies.ts';
import { waitForStorage } from '../scheduling/storage-timeouts.ts';
import { INITIAL_STATE, type ClientState } from './client-state.ts';
import type { StoredState } from './stored-state.ts';

export interface StateContainer {
  getState: () => ClientState;
  /** Notifies subscribers only if a value differs by deep comparison. */
  setState: (changes: Partial<ClientState>) => void;
  /**
   * Sets the state at once, and stores it in one transaction. It never rejects,
   * and resolves within a second, so that a full or hung disk stops no open.
   */
  saveState: (changes: Partial<StoredState>) => Promise<void>;
}

/** A subscriber's error reaches neither the writer nor the other subscribers. */
export function createClientStore(
  reportError: (error: unknown) => void
): StoreApi<ClientState> {
  const store = createStore<ClientState>(() => INITIAL_STATE);
  return {
    ...store,
    subscribe: (listener) =>
      store.subscribe((state, previousState) => {
        try {
          listener(state, previousState);
        } catch (error) {
          reportError(error);
        }
      }),
  };
}

/** Once `isActive` returns false, the container ignores changes. */
export function createStateContainer(
  { clock, reportError }: Pick<ClientDependencies, 'clock' | 'reportError'>,
  options: {
    store: StoreApi<ClientState>;
    writeChanges: (changes: Partial<StoredState>) => Promise<void>;
    isActive: () => boolean;
  }
): StateContainer {
  const { store, writeChanges, isActive } = options;
  /** Fields whose last write failed; the next write includes them. */
  const unsavedKeys = new Set<keyof StoredState>();

  function setState(changes: Partial<ClientState>): void {
    if (!isActive()) return;
    store.setState(
      (state) => replaceEqualDeep(state, { ...state, ...changes }),
      true
    );
  }

  async function saveState(changes: Partial<StoredState>): Promise<void> {
    if (!isActive()) return;
    const previousState = store.getState();
    setState(changes);
    const state = store.getState();
    const changedKeys = (Object.keys(changes) as (keyof StoredState)[]).filter(
      (key) => state[key] !== previousState[key]
    );
    const keys = [...changedKeys, ...unsavedKeys];
    if (keys.length === 0) return;
    unsavedKeys.clear();
    const write = writeChanges(
      Object.fromEntries(keys.map((key) => [key, state[key]]))
    ).catch((error: unknown) => {
      for (const key of keys) unsavedKeys.add(key);
      reportError(error);
    });
    await waitForStorage(clock, write);
  }

  return { getState: store.getState, setState, saveState };
}
