import { INTERNET_OPEN_TIMEOUT_MS, SECOND_MS } from '@gatepost/protocol';
import type { CachedGrant } from '../access/decode-credentials.ts';
import type { ServiceContext } from '../maintenance/service-context.ts';
import { isReachableOverInternet } from '../state/selectors.ts';
import type { Attempt, TransportResult } from './attempt.ts';
import { openOverBluetooth } from './bluetooth-transport.ts';
import { openOverInternet, sampleServerTime } from './internet-transport.ts';

/** A Bluetooth open that takes longer than this is likely to need the fallback. */
const FALLBACK_PREPARATION_DELAY_MS = SECOND_MS;

async function openWithoutGrant(
  context: ServiceContext,
  attempt: Attempt
): Promise<TransportResult> {
  const result = await openOverInternet(context, attempt);
  const isUnreachable =
    result.type === 'undelivered' && result.reason === 'server_unreachable';
  // Beside the gate, the grant is the reason why the server is needed at all.
  return isUnreachable &&
    context.getState().nearbyGateIds.includes(attempt.gate.id)
    ? { type: 'undelivered', reason: 'grant_expired' }
    : result;
}

/** Tries Bluetooth, then the internet with the same `requestId`. */
export async function deliverRequest(
  context: ServiceContext,
  attempt: Attempt,
  grant: CachedGrant | null
): Promise<TransportResult> {
  if (!grant) return openWithoutGrant(context, attempt);

  const cancelPreparation = context.clock.setTimer(
    () => void sampleServerTime(context, INTERNET_OPEN_TIMEOUT_MS),
    FALLBACK_PREPARATION_DELAY_MS
  );
  // A reported network may carry no data; a recent time sample shows that it did.
  const hasFallback = (): boolean =>
    isReachableOverInternet(context.getState(), attempt.gate.id) &&
    context.serverClock.getLowerBoundMs() !== null;
  const firstResult = await openOverBluetooth(context, attempt, {
    grant,
    hasFallback,
  }).finally(cancelPreparation);
  if (firstResult.type !== 'undelivered') return firstResult;
  const hasStoppedEarly = hasFallback();

  const fallbackResult = context.getState().isOnline
    ? await openOverInternet(context, attempt)
    : firstResult;
  const hasConnectionsLeft =
    firstResult.reason === 'bluetooth_failed'
      ? hasStoppedEarly
      : context.getState().nearbyGateIds.includes(attempt.gate.id);
  if (fallbackResult.type !== 'undelivered' || !hasConnectionsLeft) {
    return fallbackResult;
  }

  // A phone whose weak signal carries no data is offline in effect.
  const lastResult = await openOverBluetooth(context, attempt, {
    grant,
    hasFallback: () => false,
  });
  return lastResult.type === 'undelivered' ? fallbackResult : lastResult;
}
