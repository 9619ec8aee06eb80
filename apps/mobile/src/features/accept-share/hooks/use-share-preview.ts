import type { RouteOutput } from '@gatepost/api-schema';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useClient } from '../../../hooks/use-client.ts';

export type LinkPreview = RouteOutput<'previewShare'>;

export function useSharePreview(
  token: string,
  isEnabled: boolean
): UseQueryResult<LinkPreview> {
  const client = useClient();
  return useQuery({
    queryKey: ['previewShare', token],
    queryFn: () => client.sendRequest('previewShare', { body: { token } }),
    enabled: isEnabled,
    // A link that is opened again may have been used or revoked meanwhile.
    gcTime: 0,
  });
}
