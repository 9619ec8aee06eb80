import type { OpenResponse } from '@gatepost/api-schema';
import {
  encodeBase64Url,
  INTERNET_OPEN_TIMEOUT_MS,
  REFUSAL_REASONS,
  SECOND_MS,
  signInternetRequest,
  waitForDelay,
} from '@gatepost/protocol';
import { ApiError } from '../api/api-error.ts';
import type { SessionContext } from '../session/session-context.ts';
import { createDeadline, type Deadline } from './attempt-deadline.ts';
import type { Attempt, Refusal, TransportResult } from './attempt.ts';

const RESEND_DELAY_MS = SECOND_MS;
/** Refusals that cause no pulse, and that an immediate resend can overcome. */
const RETRYABLE_CODES: readonly (string | undefined)[] = [
  'invalid_deadline', // It carries the server's time, which becomes the sample.
  'service_unavailable', // Another server instance may be available.
];

const SERVER_UNREACHABLE: TransportResult = {
  type: 'undelivered',
  reason: 'server_unreachable',
};
const NOT_RESPONDING: TransportResult = {
  type: 'undelivered',
  reason: 'controller_not_responding',
};

function parseRefusal(code: string | undefined): Refusal | undefined {
  const isGateGone = code === 'forbidden' || code === 'not_found';
  const reason = isGateGone
    ? 'revoked'
    : REFUSAL_REASONS.find((known) => known === code);
  return reason && { type: 'refused', transport: 'internet', reason };
}

function parseResponse(response: OpenResponse): TransportResult {
  if (response.result === 'opened') {
    return { type: 'opened', transport: 'internet' };
  }
  return (
    (response.result === 'error' && parseRefusal(response.reason)) ||
    NOT_RESPONDING
  );
}

/**
 * Samples the server's time unless a recent sample exists. An `expiresAt` from
 * a phone clock that runs ahead would let a delayed request fire the relay late.
 * Unlike a failed open request, a failure here proves that nothing opened.
 */
export async function sampleServerTime(
  context: SessionContext,
  timeoutMs: number
): Promise<boolean> {
  const hasSample = context.serverClock.getLowerBoundMs() !== null;
  if (hasSample && context.getState().isServerReachable) return true;
  const [result] = await Promise.allSettled([
    context.sendRequest('listGates', {}, { timeoutMs }),
  ]);
  return result.status === 'fulfilled';
}

async function sendOpenRequest(
  context: SessionContext,
  attempt: Attempt,
  deadline: Deadline
): Promise<TransportResult | 'unanswered' | 'retryable'> {
  const signer = context.getDeviceSigner();
  const serverTimeMs = context.serverClock.getLowerBoundMs();
  const lifetimeMs = deadline.getRemainingMs();
  if (serverTimeMs === null || lifetimeMs === 0) return SERVER_UNREACHABLE;

  const gateId = attempt.gate.id;
  const expiresAtMs = serverTimeMs + lifetimeMs;
  const parameters = {
    requestId: attempt.requests.requestId,
    method: attempt.options.isVoice ? 'voice' : 'internet',
    userVerified: attempt.userVerified,
  } as const;
  const request = attempt.requests.addRequest('internet', lifetimeMs);
  const signature = signInternetRequest(
    { ...parameters, gateId, expiresAtMs },
    signer
  );
  const body = {
    ...parameters,
    expiresAt: new Date(expiresAtMs).toISOString(),
    signature: encodeBase64Url(signature),
  };
  const pendingResponse = context.sendRequest(
    'openGate',
    { params: { id: gateId }, body },
    { timeoutMs: lifetimeMs }
  );
  attempt.showStage('sent', 'internet');

  try {
    const response = await pendingResponse;
    if (response.result === 'opened' || !response.mayHaveOpened) {
      request.status = 'answered';
    } else if (response.reason === 'outcome_unknown') {
      request.status = 'outcome_unknown';
    }
    return parseResponse(response);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (error.kind === 'timeout') return NOT_RESPONDING;
    if (error.kind === 'unreachable' || error.code === 'internal_error') {
      return 'unanswered';
    }
    request.status = 'answered';
    if (RETRYABLE_CODES.includes(error.code)) return 'retryable';
    return parseRefusal(error.code) ?? SERVER_UNREACHABLE;
  }
}

/**
 * A request without an answer stays valid until the deadline, so no failure can
 * be reported earlier. That time is used to resend it with the same `requestId`.
 */
export async function openOverInternet(
  context: SessionContext,
  attempt: Attempt
): Promise<TransportResult> {
  const { clock } = context;
  const deadline = createDeadline(
    clock,
    Math.min(INTERNET_OPEN_TIMEOUT_MS, attempt.deadline.getRemainingMs())
  );
  if (deadline.getRemainingMs() === 0) {
    return { type: 'undelivered', reason: 'deadline_exceeded' };
  }
  attempt.showStage('connecting', 'internet');
  const [isSampled] = await Promise.all([
    sampleServerTime(context, deadline.getRemainingMs()),
    attempt.requests.saveRequestId(),
  ]);
  if (!isSampled) return SERVER_UNREACHABLE;

  let refusalCount = 0;
  while (
    refusalCount < 2 &&
    context.isActive() &&
    context.getState().isOnline
  ) {
    const result = await sendOpenRequest(context, attempt, deadline);
    if (result === 'retryable') {
      refusalCount += 1;
    } else if (result === 'unanswered') {
      await waitForDelay(
        clock,
        Math.min(RESEND_DELAY_MS, deadline.getRemainingMs())
      );
    } else {
      return result;
    }
  }
  return SERVER_UNREACHABLE;
}
