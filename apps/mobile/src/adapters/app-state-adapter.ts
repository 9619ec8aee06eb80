import type { AppState } from '../ports/app-adapters.ts';

/** The part of React Native's `AppState` that the app uses. */
export interface AppStateLibrary {
  readonly currentState: string | null | undefined;
  addEventListener(
    type: 'change',
    listener: (status: string) => void
  ): { remove(): void };
}

type Status = AppStateLibrary['currentState'];

function isActiveStatus(status: Status): boolean {
  return status === 'active';
}

// iOS reports `inactive` during the Face ID prompt, when the scan must continue.
function isForegroundStatus(status: Status): boolean {
  return isActiveStatus(status) || status === 'inactive';
}

export function createAppStateAdapter(library: AppStateLibrary): AppState {
  function subscribeToPredicate(
    testStatus: (status: Status) => boolean,
    listener: (value: boolean) => void
  ): () => void {
    let value = testStatus(library.currentState);
    const subscription = library.addEventListener('change', (status) => {
      if (testStatus(status) === value) return;
      value = !value;
      listener(value);
    });
    return () => subscription.remove();
  }

  return {
    isActive: () => isActiveStatus(library.currentState),
    isInForeground: () => isForegroundStatus(library.currentState),
    subscribeToActive: (listener) =>
      subscribeToPredicate(isActiveStatus, listener),
    subscribeToForeground: (listener) =>
      subscribeToPredicate(isForegroundStatus, listener),
  };
}
