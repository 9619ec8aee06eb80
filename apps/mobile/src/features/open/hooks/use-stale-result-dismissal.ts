import { MINUTE_MS } from '@gatepost/protocol';
import { useEffect } from 'react';
import { useRuntime } from '../../../runtime/runtime-context.ts';

/** Long enough to enrol a face in Settings and return to Retry. */
const MAX_BACKGROUND_DURATION_MS = 5 * MINUTE_MS;

/**
 * Dismisses results after a long time in the background. The user may then be
 * at another gate, where Retry would open the earlier one over the internet.
 */
export function useStaleResultDismissal(): void {
  const { adapters, client } = useRuntime();
  useEffect(() => {
    const { appState, clock } = adapters;
    let backgroundedAtMs = clock.getTimeMs();
    return appState.subscribeToForeground((isInForeground) => {
      if (!isInForeground) {
        backgroundedAtMs = clock.getTimeMs();
      } else if (
        clock.getTimeMs() - backgroundedAtMs >
        MAX_BACKGROUND_DURATION_MS
      ) {
        for (const gateId of Object.keys(
          client.store.getState().openAttempts
        )) {
          client.dismissOpenAttempt(gateId);
        }
      }
    });
  }, [adapters, client]);
}
