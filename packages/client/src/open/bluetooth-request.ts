import {
  applyTimeout,
  restrictOpen,
  SECOND_MS,
  type BluetoothOpenCommand,
  type BluetoothResponse,
} from '@gatepost/protocol';
import { beginExchange, type Peer } from '../bluetooth/exchange.ts';
import type { AttemptMachine } from './attempt-machine.ts';
import { isPromptDue } from './authorize-request.ts';
import type { OpenDependencies } from './open-dependencies.ts';
import type { RouteResult } from './route-result.ts';

/** Covers a write at the smallest MTU, with retransmissions. */
const REQUEST_LIFETIME_MS = 3 * SECOND_MS;
const RESPONSE_TIMEOUT_MS = SECOND_MS;

interface ResponseTiming {
  /** Estimated server time of the response. */
  timeMs: number;
  requestAgeMs: number;
}

/** The controller's time at `response`, if the response states or implies it. */
function findControllerTimeMs(
  response: BluetoothResponse,
  requestAgeMs: number
): number | undefined {
  if ('controllerTimeMs' in response) return response.controllerTimeMs;
  return response.type === 'opened' && requestAgeMs === 0
    ? response.occurredAtMs
    : undefined;
}

function parseResponse(
  response: BluetoothResponse,
  { timeMs, requestAgeMs }: ResponseTiming
): RouteResult {
  const transport = 'bluetooth';
  if (response.type === 'refused') {
    const { reason, retryAfterMs } = response;
    return { type: 'refused', transport, reason, retryAfterMs };
  }
  if (response.type !== 'opened') {
    const reason =
      response.type === 'unsupported' ? 'action_not_allowed' : 'unrecognized';
    return { type: 'refused', transport, reason };
  }
  // Without `open_details`, only the pulse's time can reveal a repeated result.
  const statedAgeMs =
    response.controllerTimeMs === undefined ? null : response.ageMs;
  const estimatedAgeMs = Math.min(timeMs - response.occurredAtMs, requestAgeMs);
  const ageMs = statedAgeMs === null ? estimatedAgeMs : (statedAgeMs ?? 0);
  const { action } = response;
  return { type: 'opened', transport, action, ageMs: Math.max(ageMs, 0) };
}

/**
 * Writes one open command and records its result. Resolves with null if the
 * attempt stopped first, or must be authorized again.
 *
 * @throws `LinkError` or `TimeoutError` if no authenticated response arrives.
 */
export async function sendBluetoothRequest(
  dependencies: Pick<
    OpenDependencies,
    'clock' | 'getDeviceSigner' | 'getState' | 'serverClock'
  >,
  attempt: AttemptMachine,
  peer: Peer
): Promise<RouteResult | null> {
  const { options, requests, state } = attempt;
  const [{ challenge, sendCommand }] = await Promise.all([
    beginExchange(dependencies, peer),
    requests.saveRequestId(),
  ]);
  if (!attempt.isRunning() || isPromptDue(dependencies, attempt)) return null;

  const remainingMs = state.deadline.getRemainingMs();
  const lifetimeMs = Math.min(REQUEST_LIFETIME_MS, remainingMs);
  const request = requests.addRequest('bluetooth', lifetimeMs);
  const { requestAgeMs } = request;
  const command: BluetoothOpenCommand = {
    type: 'open',
    requestId: requests.requestId,
    method: options.isVoice ? 'voice' : 'ble',
    userVerified: state.verification === 'passed',
    deadlineOffsetMs: Math.floor(request.expiresAtMs - challenge.receivedAtMs),
    requestAgeMs,
    action: options.action === 'open' ? undefined : options.action,
  };
  let result: RouteResult = {
    type: 'undelivered',
    transport: 'bluetooth',
    reason: 'bluetooth_failed',
  };

  try {
    const pendingResponse = sendCommand(
      restrictOpen(command, attempt.getGate().capabilities)
    );
    attempt.showStage('sent', 'bluetooth');
    const response = await applyTimeout(
      dependencies.clock,
      pendingResponse,
      Math.min(lifetimeMs + RESPONSE_TIMEOUT_MS, remainingMs),
      'sendCommand'
    );

    const reason = response.type === 'refused' ? response.reason : null;
    request.status = reason === 'outcome_unknown' ? reason : 'answered';
    if (reason) requests.recordBluetoothRefusal(reason);
    const timeMs = dependencies.serverClock.estimateTimeMs();
    const controllerTimeMs = findControllerTimeMs(response, requestAgeMs);
    const clockOffsetMs =
      controllerTimeMs === undefined ? null : controllerTimeMs - timeMs;
    attempt.updateState({
      answeredExchange: { peer, challenge, clockOffsetMs },
    });
    result = parseResponse(response, { timeMs, requestAgeMs });
    return result;
  } finally {
    if (request.status === 'pending') request.status = 'unanswered';
    attempt.recordResult(result);
  }
}
