import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useRef } from 'react';

/**
 * A mutation whose `mutate` does nothing while a call is in flight. `isPending`
 * cannot stop a double tap, because it changes only at the next render.
 */
export function useExclusiveMutation<Data, Variables>(
  options: UseMutationOptions<Data, Error, Variables>
): UseMutationResult<Data, Error, Variables> {
  const isInFlightRef = useRef(false);
  const mutation = useMutation(options);
  return {
    ...mutation,
    mutate(...mutateArguments) {
      if (isInFlightRef.current) return;
      isInFlightRef.current = true;
      void Promise.allSettled([mutation.mutateAsync(...mutateArguments)]).then(
        () => {
          isInFlightRef.current = false;
        }
      );
    },
  };
}
