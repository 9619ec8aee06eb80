import { listCachedShares, type CachedShare } from '@gatepost/client';
import { useMemo } from 'react';
import { useClientState } from './use-client-state.ts';
import {
  useOfflineQuery,
  type OfflineQueryResult,
} from './use-offline-query.ts';

export function useShareList(
  gateId: string
): OfflineQueryResult<CachedShare[]> {
  const state = useClientState(
    ({ gates, observations, offlineRevocations, shareLists }) => ({
      gates,
      observations,
      offlineRevocations,
      shareLists,
    })
  );
  const shares = useMemo(
    () => listCachedShares(state, gateId),
    [state, gateId]
  );
  return useOfflineQuery('listShares', gateId, shares);
}
