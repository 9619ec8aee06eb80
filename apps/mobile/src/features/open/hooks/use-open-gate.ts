import type { OpenOptions } from '@gatepost/client';
import { useCallback } from 'react';
import { useRuntime } from '../../../runtime/runtime-context.ts';

/** Returns a function that starts an attempt, which `OpenOverlay` then shows. */
export function useOpenGate(): (gateId: string, options?: OpenOptions) => void {
  const { client, adapters } = useRuntime();
  const { haptics } = adapters;
  return useCallback(
    (gateId, options) => {
      void client.openGate(gateId, options).then(({ status }) => {
        if (status === 'opened') haptics.playSuccess();
        if (status === 'failed') haptics.playFailure();
        if (status === 'rate_limited') haptics.playTick();
      });
    },
    [client, haptics]
  );
}
