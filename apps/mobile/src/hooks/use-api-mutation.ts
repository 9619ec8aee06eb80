import type { RouteInput, RouteName, RouteOutput } from '@gatepost/api-schema';
import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useClient } from './use-client.ts';

export function useApiMutation<Name extends RouteName>(
  routeName: Name,
  options?: Pick<
    UseMutationOptions<RouteOutput<Name>, Error, RouteInput<Name>>,
    'onSuccess' | 'onError' | 'onSettled'
  >
): UseMutationResult<RouteOutput<Name>, Error, RouteInput<Name>> {
  const client = useClient();
  return useMutation({
    mutationFn: (input) => client.sendRequest(routeName, input),
    ...options,
  });
}
