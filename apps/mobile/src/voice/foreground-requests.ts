import type { Adapters } from '../ports/app-adapters.ts';

/**
 * Calls `listener` once per unexpired foreground request. It waits until the
 * app is active, because the system cancels a biometric prompt before that.
 */
export function subscribeToForegroundRequests(
  adapters: Pick<
    Adapters,
    'voiceModule' | 'appState' | 'clock' | 'reportError'
  >,
  listener: (gateId: string) => void
): () => void {
  const { voiceModule, appState, clock, reportError } = adapters;

  function consumeRequest(): void {
    if (!appState.isActive()) return;
    voiceModule
      .consumeForegroundRequest()
      .then((request) => {
        if (request && clock.getTimeMs() < request.deadlineMs) {
          listener(request.gateId);
        }
      })
      .catch(reportError);
  }

  const subscription = voiceModule.addListener(
    'onRequestAvailable',
    consumeRequest
  );
  const unsubscribeFromActive = appState.subscribeToActive(consumeRequest);
  consumeRequest();
  return () => {
    subscription.remove();
    unsubscribeFromActive();
  };
}
