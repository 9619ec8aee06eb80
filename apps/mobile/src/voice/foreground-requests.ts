import type { OpenOptions } from '@gatepost/client';
import { MINUTE_MS } from '@gatepost/protocol';
import type { Adapters } from '../ports/app-adapters.ts';

/** From the phrase, so it includes unlocking the phone and the face prompt. */
const FOREGROUND_REQUEST_TIMEOUT_MS = MINUTE_MS;

/**
 * Calls `listener` once per unexpired foreground request. It waits until the
 * app is active, because the system cancels a biometric prompt before that.
 */
export function subscribeToForegroundRequests(
  adapters: Pick<
    Adapters,
    'voiceModule' | 'appState' | 'clock' | 'reportError'
  >,
  listener: (gateId: string, options: OpenOptions) => void
): () => void {
  const { voiceModule, appState, clock, reportError } = adapters;

  function consumeRequest(): void {
    if (!appState.isActive()) return;
    voiceModule
      .consumeForegroundRequest()
      .then((request) => {
        if (!request) return;
        const deadlineMs = request.createdAtMs + FOREGROUND_REQUEST_TIMEOUT_MS;
        if (clock.getTimeMs() < deadlineMs) {
          listener(request.gateId, { isVoice: true, deadlineMs });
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
