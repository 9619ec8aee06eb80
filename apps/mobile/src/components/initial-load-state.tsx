import { ErrorState, SkeletonList } from '@gatepost/ui';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClientState } from '../hooks/use-client-state.ts';
import { useClient } from '../hooks/use-client.ts';

/** Replaces the gate list while `hasGateList` is false: a skeleton, or an error. */
export function InitialLoadState(): ReactElement {
  const { t } = useTranslation();
  const client = useClient();
  const canUseInternet = useClientState(
    (state) => state.isOnline && state.isServerReachable
  );
  const { isFetching, refetch } = useQuery({
    queryKey: ['listGates'],
    queryFn: () => client.synchronizeState(),
  });

  if (isFetching) return <SkeletonList label={t('loading')} />;
  return (
    <ErrorState
      title={t(
        canUseInternet ? 'gateListError.title' : 'errors.serverUnreachable'
      )}
      message={t('gateListError.message')}
      action={{ label: t('retry'), onPress: () => void refetch() }}
    />
  );
}
