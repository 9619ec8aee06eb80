import type { RouteInput, RouteName, RouteOutput } from '@gatepost/api-schema';
import type {
  UseMutationOptions,
  UseMutationResult,
} from '@tanstack/react-query';
import { useClient } from './use-client.ts';
import { useExclusiveMutation } from './use-exclusive-mutation.ts';

export function useApiMutation<Name extends RouteName>(
  routeName: Name,
  options?: Pick<
    UseMutationOptions<RouteOutput<Name>, Error, RouteInput<Name>>,
    'onSuccess' | 'onError' | 'onSettled'
  >
): UseMutationResult<RouteOutput<Name>, Error, RouteInput<Name>> {
  const client = useClient();
  return useExclusiveMutation({
    mutationFn: (input) => client.sendRequest(routeName, input),
    ...options,
  });
}
