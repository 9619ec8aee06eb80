import type { ClientState } from '@gatepost/client';
import { SECOND_MS } from '@gatepost/protocol';
import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useRuntime } from '../runtime/runtime-context.ts';

const POLL_INTERVAL_MS = 5 * SECOND_MS;

/**
 * Like `useClientState`, for a value that also depends on the server time. The
 * passing of time causes a render only when the selected value changes.
 */
export function useTimedClientState<Value>(
  selectValue: (state: ClientState, timeMs: number) => Value
): Value {
  const { adapters, client } = useRuntime();
  const subscribeToChanges = useCallback(
    (listener: () => void) => {
      const timer = setInterval(listener, POLL_INTERVAL_MS);
      const unsubscribeFromStore = client.store.subscribe(listener);
      const unsubscribeFromForeground =
        adapters.appState.subscribeToForeground(listener);
      return () => {
        clearInterval(timer);
        unsubscribeFromStore();
        unsubscribeFromForeground();
      };
    },
    [adapters, client]
  );
  const selectStableValue = useShallow((state: ClientState) =>
    selectValue(state, client.getServerTimeMs())
  );
  return useSyncExternalStore(subscribeToChanges, () =>
    selectStableValue(client.store.getState())
  );
}
