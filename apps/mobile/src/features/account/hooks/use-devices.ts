import type { Device } from '@gatepost/api-schema';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useClient } from '../../../hooks/use-client.ts';

export function useDevices(): UseQueryResult<Device[]> {
  const client = useClient();
  return useQuery({
    queryKey: ['listDevices'],
    queryFn: () => client.sendRequest('listDevices', {}),
    select: ({ devices }) => devices,
  });
}
