import { replaceEqualDeep } from '@tanstack/query-core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  EMPTY_ACCOUNT_STATE,
  type InternalState,
  type StoredState,
} from './stored-state.ts';

export interface StateContainer {
  getState: () => InternalState;
  /** Notifies subscribers only if a value differs by deep comparison. */
  setState: (changes: Partial<InternalState>) => void;
  /**
   * Sets the state at once, and resolves when it is stored. A storage error is
   * reported instead of thrown, so that a full disk stops no open.
   */
  saveState: (changes: Partial<StoredState>) => Promise<void>;
}

export function createClientStore(): StoreApi<InternalState> {
  return createStore<InternalState>(() => ({
    ...EMPTY_ACCOUNT_STATE,
    session: { status: 'loading' },
    heldShareToken: null,
    isOnline: true,
  }));
}

/** Once `isActive` returns false, the container ignores changes. */
export function createStateContainer(options: {
  store: StoreApi<InternalState>;
  writeChanges: (changes: Partial<StoredState>) => Promise<void>;
  isActive: () => boolean;
  reportError: (error: unknown) => void;
}): StateContainer {
  const { store, writeChanges, isActive, reportError } = options;
  /** Fields whose last write failed; the next write includes them. */
  const unsavedKeys = new Set<keyof StoredState>();

  function setState(changes: Partial<InternalState>): void {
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
    unsavedKeys.clear();
    try {
      await writeChanges(
        Object.fromEntries(keys.map((key) => [key, state[key]]))
      );
    } catch (error) {
      for (const key of keys) unsavedKeys.add(key);
      reportError(error);
    }
  }

  return { getState: store.getState, setState, saveState };
}
