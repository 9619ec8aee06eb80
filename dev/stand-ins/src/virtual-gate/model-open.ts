import assert from 'node:assert/strict';
import type { OpenResponse, RouteInput } from '@gatepost/api-schema';
import { ApiError } from '@gatepost/client';
import { applyTimeout, type OpenResult } from '@gatepost/protocol';
import { authorizeOpen } from '@gatepost/server/opens/authorize-open';
import { DENIAL_MESSAGES } from '@gatepost/server/opens/open-refusals';
import type { Account } from './gate-model.ts';
import { formatTime, type ModelServer } from './model-server.ts';

function createRefusalError(status: number, code: string): ApiError {
  return new ApiError({ kind: 'refused', status, code, message: code });
}

/** It relays an expired request too, so that only the controller prevents a late pulse. */
export async function relayOpen(
  { clock, model, activity, endpoint }: ModelServer,
  account: Account,
  { params: { id: gateId }, body }: RouteInput<'openGate'>
): Promise<OpenResponse> {
  const timeMs = clock.getTimeMs();
  const expiresAtMs = Date.parse(body.expiresAt);
  const authorization = authorizeOpen(
    model.getAccessState(account),
    { ...body, gateId, expiresAtMs },
    timeMs
  );
  assert(authorization, `user ${account.userId} has no role`);
  const { command, denialReason } = authorization;

  function recordFailure(result: OpenResult, reason: string): void {
    const { requestId: id, shareId, method, userVerified } = command;
    const event = { id, gateId, shareId, method, userVerified, result, reason };
    activity.storePhoneEvents(
      account.userId,
      [{ ...event, occurredAt: formatTime(timeMs) }],
      new Date(expiresAtMs)
    );
  }

  const response = denialReason
    ? ({ type: 'refused', reason: denialReason } as const)
    : await applyTimeout(
        clock,
        endpoint.sendOpen(command),
        expiresAtMs - timeMs,
        'sendOpen'
      ).catch(() => null);
  if (response?.type === 'opened') {
    return { result: 'opened', ageMs: response.ageMs, action: response.action };
  }
  if (response === null || response.reason === 'deadline_exceeded') {
    const reason = 'controller_not_responding';
    recordFailure('timeout', reason);
    return { result: 'timeout', reason, mayHaveOpened: response === null };
  }

  const { reason } = response;
  if (reason === 'rate_limited') throw createRefusalError(429, reason);
  if (reason in DENIAL_MESSAGES) {
    recordFailure('denied', reason);
    throw createRefusalError(403, reason);
  }
  return {
    result: 'error',
    reason,
    mayHaveOpened: reason === 'outcome_unknown',
  };
}
