import type { OpenResponse } from '@gatepost/api-schema';
import {
  encodeBase64Url,
  REFUSAL_REASONS,
  restrictOpen,
  SECOND_MS,
  signInternetRequest,
} from '@gatepost/protocol';
import { ApiError } from '../api/api-error.ts';
import type { Deadline } from './attempt-deadline.ts';
import type { AttemptMachine } from './attempt-machine.ts';
import { mayCloseDoor } from './internet-availability.ts';
import type { OpenDependencies } from './open-dependencies.ts';
import type { SentRequest } from './request-tracker.ts';
import {
  SERVER_REFUSAL_REASONS,
  type Refusal,
  type RouteResult,
} from './route-result.ts';

type RequestDependencies = Pick<
  OpenDependencies,
  'clock' | 'getDeviceSigner' | 'getState' | 'sendRequest' | 'serverClock'
>;

/**
 * The server reports a silent controller by the request's expiry. Silence for
 * this much longer is therefore a fault of the phone's connection.
 */
const RESPONSE_TIMEOUT_MS = SECOND_MS;
/** Refusals that cause no pulse, and that an immediate resend can overcome. */
const RETRYABLE_CODES: readonly (string | undefined)[] = [
  'invalid_deadline', // It includes the server's time, which becomes the sample.
  'service_unavailable', // Another server instance may be available.
];

export const SERVER_UNREACHABLE: RouteResult = {
  type: 'undelivered',
  transport: 'internet',
  reason: 'server_unreachable',
};

/** `resend` says whether and when the same request is worth sending again. */
export interface InternetAnswer {
  result: RouteResult;
  resend?: 'immediately' | 'after_delay';
}

function parseRefusal(code: string | undefined): Refusal | undefined {
  const isGateInaccessible = code === 'forbidden' || code === 'not_found';
  const reason = isGateInaccessible
    ? 'revoked'
    : [...REFUSAL_REASONS, ...SERVER_REFUSAL_REASONS].find(
        (knownReason) => knownReason === code
      );
  return reason && { type: 'refused', transport: 'internet', reason };
}

function parseResponse(
  response: OpenResponse,
  request: SentRequest
): RouteResult {
  const transport = 'internet';
  if (response.result === 'opened') {
    request.status = 'answered';
    const { action, ageMs = 0 } = response;
    return {
      type: 'opened',
      transport,
      action,
      ageMs: ageMs ?? request.requestAgeMs,
    };
  }
  if (!response.mayHaveOpened) request.status = 'answered';
  if (response.reason === 'outcome_unknown') request.status = 'outcome_unknown';
  return (
    (response.result === 'error' && parseRefusal(response.reason)) || {
      type: 'undelivered',
      transport,
      reason: 'controller_not_responding',
    }
  );
}

function parseError(error: ApiError, request: SentRequest): InternetAnswer {
  if (error.kind !== 'refused' || error.code === 'internal_error') {
    return { result: SERVER_UNREACHABLE, resend: 'after_delay' };
  }
  request.status = 'answered';
  return RETRYABLE_CODES.includes(error.code)
    ? { result: SERVER_UNREACHABLE, resend: 'immediately' }
    : { result: parseRefusal(error.code) ?? SERVER_UNREACHABLE };
}

/** Whether the user has accepted a pulse of unknown direction, or can see the door. */
function isToggleAllowed(
  dependencies: RequestDependencies,
  attempt: AttemptMachine
): boolean {
  const { isConfirmed = false, isVoice } = attempt.options;
  return (
    !isVoice &&
    (isConfirmed || attempt.state.wasInRange) &&
    mayCloseDoor(dependencies, attempt)
  );
}

/** Posts one open request that expires at `deadline`, and records its result. */
export async function sendInternetRequest(
  dependencies: RequestDependencies,
  attempt: AttemptMachine,
  deadline: Deadline
): Promise<InternetAnswer> {
  const { options, requests, state } = attempt;
  const gate = attempt.getGate();
  const signer = dependencies.getDeviceSigner();
  const serverTimeMs = dependencies.serverClock.getLowerBoundMs();
  const remainingMs = state.deadline.getRemainingMs();
  const lifetimeMs = Math.min(deadline.getRemainingMs(), remainingMs);
  let answer: InternetAnswer = { result: SERVER_UNREACHABLE };
  if (serverTimeMs === null || lifetimeMs === 0 || !attempt.isRunning()) {
    attempt.recordResult(answer.result);
    return answer;
  }

  const expiresAtMs = serverTimeMs + lifetimeMs;
  const request = requests.addRequest('internet', lifetimeMs);
  try {
    const parameters = restrictOpen(
      {
        requestId: requests.requestId,
        method: options.isVoice ? 'voice' : 'internet',
        userVerified: state.verification === 'passed',
        requestAgeMs: request.requestAgeMs,
        allowsToggle: isToggleAllowed(dependencies, attempt),
      } as const,
      gate.capabilities
    );
    const signature = signInternetRequest(
      { ...parameters, gateId: gate.id, expiresAtMs },
      signer
    );
    const body = {
      ...parameters,
      expiresAt: new Date(expiresAtMs).toISOString(),
      signature: encodeBase64Url(signature),
    };
    const pendingResponse = dependencies.sendRequest(
      'openGate',
      { params: { id: gate.id }, body },
      { timeoutMs: Math.min(lifetimeMs + RESPONSE_TIMEOUT_MS, remainingMs) }
    );
    attempt.showStage('sent', 'internet');
    answer = { result: parseResponse(await pendingResponse, request) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    answer = parseError(error, request);
  } finally {
    if (request.status === 'pending') request.status = 'unanswered';
    attempt.recordResult(answer.result);
  }
  return answer;
}
