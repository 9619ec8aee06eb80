import type { OpenResponse } from '@gatepost/api-schema';
import {
  INTERNET_OPEN_TIMEOUT_MS,
  OPEN_RATE_LIMIT_MS,
  type OpenResult,
  type RefusalReason,
} from '@gatepost/protocol';
import type { UnboundCommand } from '../cluster/open-commands.ts';
import { storePhoneReports } from '../events/store-phone-reports.ts';
import { createApiError, HttpError } from '../core/errors.ts';
import type { ServerContext } from '../core/server-context.ts';

/** Users see these. Any other refusal is a fault, not a denial of access. */
export const DENIAL_MESSAGES: Partial<Record<RefusalReason, string>> = {
  gate_removed: 'This gate has been removed.',
  revoked: 'Your access to this gate has been removed.',
  not_started: "Your access to this gate hasn't started yet.",
  expired: 'Your access to this gate has ended.',
  outside_window: "You can't open this gate at this time.",
  biometric_required: 'Confirm with face recognition to open this gate.',
};

interface Attempt {
  command: UnboundCommand;
  timeMs: number;
}

export function checkDeadline(expiresAtMs: number, timeMs: number): void {
  const remainingMs = expiresAtMs - timeMs;
  if (remainingMs > 0 && remainingMs <= INTERNET_OPEN_TIMEOUT_MS) return;
  const serverTime = new Date(timeMs).toISOString();
  throw createApiError('invalid_deadline', { serverTime });
}

/**
 * Stores it as the phone's report, so that the controller's takes precedence.
 * Never rejects: a database fault must not hide the open's result.
 */
async function recordFailure(
  context: ServerContext,
  { command, timeMs }: Attempt,
  result: OpenResult,
  reason: string
): Promise<void> {
  const { userId, requestId, gateId, shareId, method, userVerified } = command;
  const event = { id: requestId, gateId, shareId, method, userVerified };
  const occurredAt = new Date(timeMs).toISOString();
  await storePhoneReports(context, userId, [
    { ...event, result, reason, occurredAt },
  ]).catch((err: unknown) => {
    context.logger.warn({ err }, 'event could not be stored');
  });
}

/** Throws for a denial of access and for the rate limit. */
export async function answerRefusal(
  context: ServerContext,
  attempt: Attempt,
  reason: RefusalReason
): Promise<OpenResponse> {
  if (reason === 'rate_limited') {
    throw createApiError(reason, { retryAfterMs: OPEN_RATE_LIMIT_MS });
  }
  if (reason === 'deadline_exceeded') {
    return answerTimeout(context, attempt, { mayHaveOpened: false });
  }
  const message = DENIAL_MESSAGES[reason];
  await recordFailure(context, attempt, message ? 'denied' : 'error', reason);
  if (message) throw new HttpError(403, { code: reason, message });
  const mayHaveOpened = reason === 'outcome_unknown';
  return { result: 'error', reason, mayHaveOpened };
}

export async function answerTimeout(
  context: ServerContext,
  attempt: Attempt,
  { mayHaveOpened }: { mayHaveOpened: boolean }
): Promise<OpenResponse> {
  const reason = 'controller_not_responding';
  await recordFailure(context, attempt, 'timeout', reason);
  return { result: 'timeout', reason, mayHaveOpened };
}
