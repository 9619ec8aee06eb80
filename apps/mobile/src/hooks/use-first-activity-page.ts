import type { ActivityPage } from '@gatepost/api-schema';
import { getCachedActivityPage } from '@gatepost/client';
import { useMemo } from 'react';
import { useClientState } from './use-client-state.ts';
import {
  useOfflineQuery,
  type OfflineQueryResult,
} from './use-offline-query.ts';

export function useFirstActivityPage(
  gateId: string
): OfflineQueryResult<ActivityPage> {
  const state = useClientState(({ activityPages, observations }) => ({
    activityPages,
    observations,
  }));
  const page = useMemo(
    () => getCachedActivityPage(state, gateId),
    [state, gateId]
  );
  return useOfflineQuery('listEvents', gateId, page);
}
