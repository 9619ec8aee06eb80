import type { RouteName } from '@gatepost/api-schema';
import { ApiError, type PushChannelMessage } from '@gatepost/client';
import {
  focusManager,
  onlineManager,
  QueryClient,
} from '@tanstack/react-query';
import type { AppRuntime } from '../runtime/app-runtime.ts';

/** Every query key starts with its route's name, then the gate id if it has one. */
type QueryKeyPrefix = [routeName?: RouteName, gateId?: string];

const MAX_RETRY_COUNT = 1;

function listStaleQueryKeys(message: PushChannelMessage): QueryKeyPrefix[] {
  switch (message.type) {
    case 'ready':
      return [[]];
    case 'shares_changed':
      return [
        ['listShares', message.gateId],
        ['listPeople', message.gateId],
      ];
    case 'events_changed':
      return [
        ['listEvents', message.gateId],
        ['listShares', message.gateId],
      ];
    case 'account_changed':
      return [['listDevices'], ['listEvents'], ['listPeople']];
    default:
      // The client's store holds the data that the other messages concern.
      return [];
  }
}

/** Caches the server data that the client's store does not hold. */
export function createQueryClient({
  adapters,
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

  adapters.appState.subscribeToForeground((isInForeground) =>
    focusManager.setFocused(isInForeground)
  );
  onlineManager.setOnline(client.store.getState().isOnline);
  client.store.subscribe(({ isOnline, session }, previousState) => {
    onlineManager.setOnline(isOnline);
    const wasSignedIn = previousState.session.status === 'signed_in';
    if (wasSignedIn && session.status !== 'signed_in') queryClient.clear();
  });
  client.subscribeToPush((message) => {
    for (const queryKey of listStaleQueryKeys(message)) {
      // `invalidateQueries` alone joins a first fetch that predates the change.
      void queryClient
        .cancelQueries({ queryKey })
        .then(() => queryClient.invalidateQueries({ queryKey }));
    }
  });
  return queryClient;
}
