import { ApiError } from '@gatepost/client';
import { createTimer, SECOND_MS } from '@gatepost/protocol';
import {
  focusManager,
  onlineManager,
  QueryClient,
} from '@tanstack/react-query';
import type { AppRuntime } from '../runtime/app-runtime.ts';
import { prefetchOfflineQueries } from './offline-queries.ts';

const MAX_RETRY_COUNT = 1;
/** Combines the changes of a busy gate into one prefetch. */
const PREFETCH_DELAY_MS = 10 * SECOND_MS;

/**
 * Every query key starts with its route's name, then the gate id if it has one,
 * so that the client's cache rules can invalidate it.
 */
export function createQueryClient({
  adapters: { appState, clock },
  client,
}: AppRuntime): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) =>
          failureCount < MAX_RETRY_COUNT &&
          error instanceof ApiError &&
          error.kind === 'unreachable' &&
          client.store.getState().isOnline,
      },
      mutations: {
        // The default mode pauses an offline mutation and sends it later.
        networkMode: 'always',
        // Variables can hold a Wi-Fi password, which must not outlive its form.
        gcTime: 0,
      },
    },
  });

  function prefetchQueries(): void {
    if (appState.isInForeground()) {
      void prefetchOfflineQueries(queryClient, client);
    }
  }
  const prefetchTimer = createTimer(clock, prefetchQueries);

  appState.subscribeToForeground((isInForeground) => {
    focusManager.setFocused(isInForeground);
    prefetchQueries();
  });
  onlineManager.setOnline(client.store.getState().isOnline);
  client.store.subscribe((state, previousState) => {
    onlineManager.setOnline(state.isOnline);
    const wasSignedIn = previousState.session.status === 'signed_in';
    if (wasSignedIn && state.session.status !== 'signed_in')
      queryClient.clear();
    if (
      state.gates.length > previousState.gates.length ||
      (state.isOnline && !previousState.isOnline) ||
      (state.isPushConnected && !previousState.isPushConnected)
    ) {
      prefetchTimer.restartTimer(0);
    }
  });
  client.subscribeToStaleKeys((queryKey) => {
    // `invalidateQueries` alone joins a first fetch that predates the change.
    void queryClient
      .cancelQueries({ queryKey })
      .then(() => queryClient.invalidateQueries({ queryKey }));
    prefetchTimer.startTimer(PREFETCH_DELAY_MS);
  });
  prefetchQueries();
  return queryClient;
}
