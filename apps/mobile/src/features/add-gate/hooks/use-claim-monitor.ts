import type { ClaimTarget, SetupFailure } from '@gatepost/client';
import { useEffect, useEffectEvent } from 'react';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { useClient } from '../../../hooks/use-client.ts';

/** Calls `onRefused` if another account claims `target` during the setup. */
export function useClaimMonitor(
  target: ClaimTarget | null,
  onRefused: (failure: SetupFailure) => void
): void {
  const client = useClient();
  const reportRefusal = useEffectEvent(onRefused);
  const claimedPeripheralId = useClientState(
    ({ discoveredControllers }) =>
      discoveredControllers.find(
        ({ peripheralId, isClaimed }) =>
          isClaimed &&
          target?.needsSetupCode &&
          peripheralId === target.peripheralId
      )?.peripheralId
  );

  useEffect(() => {
    if (claimedPeripheralId === undefined) return undefined;
    let isCancelled = false;
    // The advertisement does not say whose claim it is.
    void Promise.allSettled([
      client.identifyController(claimedPeripheralId),
    ]).then(([result]) => {
      if (isCancelled || result.status === 'rejected') return;
      const { value } = result;
      if (value.status === 'failed' && value.reason === 'already_claimed')
        reportRefusal(value);
    });
    return () => {
      isCancelled = true;
    };
  }, [claimedPeripheralId, client]);
}
