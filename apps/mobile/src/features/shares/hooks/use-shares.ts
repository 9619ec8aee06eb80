import type { Share } from '@gatepost/api-schema';
import {
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useClient } from '../../../hooks/use-client.ts';

function getSharesQueryKey(gateId: string): QueryKey {
  return ['listShares', gateId];
}

export function useShares(gateId: string): UseQueryResult<Share[]> {
  const client = useClient();
  return useQuery({
    queryKey: getSharesQueryKey(gateId),
    queryFn: async () =>
      (await client.sendRequest('listShares', { params: { id: gateId } }))
        .shares,
  });
}

/** Returns a function that puts a created or changed share in the cached list. */
export function useCacheShare(): (share: Share) => void {
  const queryClient = useQueryClient();
  return (share) => {
    const queryKey = getSharesQueryKey(share.gateId);
    queryClient.setQueryData<Share[]>(
      queryKey,
      (shares) =>
        shares && [share, ...shares.filter(({ id }) => id !== share.id)]
    );
    void queryClient.invalidateQueries({ queryKey });
  };
}
