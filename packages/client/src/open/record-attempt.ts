import type { AttemptMachine } from './attempt-machine.ts';
import type { OpenDependencies } from './open-dependencies.ts';
import { createOpenEvent } from './open-event.ts';
import type { RouteResult } from './route-result.ts';

/**
 * Passes a finished attempt's link to maintenance, and stores its event and its
 * `requestId`. The state changes at once; the promise awaits the storage.
 */
export async function recordAttempt(
  {
    maintenance,
    outbox,
    serverClock,
    synchronizer,
  }: Pick<
    OpenDependencies,
    'maintenance' | 'outbox' | 'serverClock' | 'synchronizer'
  >,
  attempt: AttemptMachine,
  result: RouteResult | undefined
): Promise<void> {
  const { answeredExchange, lease, verification } = attempt.state;
  lease?.releaseLease();
  if (answeredExchange) {
    const { peer, challenge, clockOffsetMs } = answeredExchange;
    const controllerTimeMs =
      clockOffsetMs === null
        ? null
        : serverClock.estimateTimeMs() + clockOffsetMs;
    maintenance.startPostOpenWork(
      attempt.getGate(),
      peer,
      challenge,
      controllerTimeMs
    );
  }
  // A refusal that the cached state did not predict means that it is stale.
  if (result?.type === 'refused' && result.reason !== 'rate_limited') {
    void synchronizer.synchronizeGates();
  }

  const event = createOpenEvent(attempt, result);
  await Promise.all([
    attempt.requests.saveResolution({
      isOpened: result?.type === 'opened',
      isVerificationDemanded: verification === 'demanded',
    }),
    event &&
      outbox.enqueueItem('event', `${event.id}/${event.occurredAt}`, event),
  ]);
  if (event) void synchronizer.uploadOutbox();
}
