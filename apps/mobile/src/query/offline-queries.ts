import type { Client } from '@gatepost/client';
import { MINUTE_MS } from '@gatepost/protocol';
import type { QueryClient, QueryKey } from '@tanstack/react-query';

const PREFETCH_STALE_TIME_MS = 15 * MINUTE_MS;
/** The lists of further gates are stored when their screens are opened. */
const MAX_PREFETCHED_GATE_COUNT = 20;

/** The routes whose response the client stores for each of an owner's gates. */
const OFFLINE_ROUTE_NAMES = ['listShares', 'listEvents'] as const;
export type OfflineRouteName = (typeof OFFLINE_ROUTE_NAMES)[number];

/** The query holds the status of the request, and the client's store its data. */
export function getOfflineQueryOptions(
  client: Client,
  routeName: OfflineRouteName,
  gateId: string
): { queryKey: QueryKey; queryFn: () => Promise<null> } {
  return {
    queryKey: [routeName, gateId, 'stored'],
    async queryFn() {
      const input = { params: { id: gateId }, query: {} };
      await client.sendRequest(routeName, input);
      return null;
    },
  };
}

/** Sends one request at a time, so that it never delays an open. */
export async function prefetchOfflineQueries(
  queryClient: QueryClient,
  client: Client
): Promise<void> {
  const ownedGates = client.store
    .getState()
    .gates.filter(({ role }) => role === 'owner')
    .sort((a, b) => Number(a.online) - Number(b.online));
  for (const { id } of ownedGates.slice(0, MAX_PREFETCHED_GATE_COUNT)) {
    for (const routeName of OFFLINE_ROUTE_NAMES) {
      const { session, isOnline, isServerReachable } = client.store.getState();
      if (session.status !== 'signed_in' || !isOnline || !isServerReachable) {
        return;
      }
      await queryClient.prefetchQuery({
        ...getOfflineQueryOptions(client, routeName, id),
        staleTime: PREFETCH_STALE_TIME_MS,
        gcTime: Infinity,
      });
    }
  }
}
