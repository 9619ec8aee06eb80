import type { OpenResponse } from '@gatepost/api-schema';
import {
  INTERNET_OPEN_TIMEOUT_MS,
  OPEN_RATE_LIMIT_MS,
  type OpenResult,
  type RefusalReason,
} from '@gatepost/protocol';
import type { UnboundCommand } from '../cluster/open-commands.ts';
import { recordServerFailure } from '../events/store-phone-reports.ts';
import { createApiError, HttpError } from '../core/errors.ts';
import type { ServerContext } from '../core/server-context.ts';
import type { InternetDenialReason } from './authorize-open.ts';

type FailureDependencies = Pick<ServerContext, 'clock' | 'database' | 'logger'>;
type FailureReason = RefusalReason | InternetDenialReason;

/** A toggle motor's state made a pulse unnecessary or unsafe. Nothing failed. */
const MOTOR_STATE_REASONS: readonly FailureReason[] = [
  'already_open',
  'already_moving',
  'confirmation_required',
];

/** Users see these. Any other refusal is a fault, not a denial of access. */
export const DENIAL_MESSAGES: Partial<Record<FailureReason, string>> = {
  gate_removed: 'This gate has been removed.',
  revoked: 'Your access to this gate has been removed.',
  not_started: "Your access to this gate hasn't started yet.",
  expired: 'Your access to this gate has ended.',
  outside_window: "You can't open this gate at this time.",
  biometric_required: 'Confirm with face recognition to open this gate.',
  bluetooth_only: 'You can open this gate only when you are nearby.',
};

interface ReceivedOpen {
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
  context: FailureDependencies,
  { command, timeMs }: ReceivedOpen,
  result: OpenResult,
  reason: string
): Promise<void> {
  const { userId, requestId, gateId, shareId, method, userVerified } = command;
  const event = { id: requestId, gateId, shareId, method, userVerified };
  const occurredAt = new Date(timeMs).toISOString();
  await recordServerFailure(
    context,
    userId,
    { ...event, result, reason, occurredAt },
    command.expiresAtMs
  ).catch((err: unknown) => {
    context.logger.warn({ err }, 'event could not be stored');
  });
}

/** Throws for a denial of access and for the rate limit. */
export async function answerRefusal(
  context: FailureDependencies,
  open: ReceivedOpen,
  reason: FailureReason
): Promise<OpenResponse> {
  if (reason === 'rate_limited') {
    throw createApiError(reason, { retryAfterMs: OPEN_RATE_LIMIT_MS });
  }
  if (reason === 'deadline_exceeded') {
    return answerTimeout(context, open, { mayHaveOpened: false });
  }
  if (MOTOR_STATE_REASONS.includes(reason)) {
    return { result: 'error', reason, mayHaveOpened: false };
  }
  const message = DENIAL_MESSAGES[reason];
  await recordFailure(context, open, message ? 'denied' : 'error', reason);
  if (message) throw new HttpError(403, { code: reason, message });
  const mayHaveOpened = reason === 'outcome_unknown';
  return { result: 'error', reason, mayHaveOpened };
}

export async function answerTimeout(
  context: FailureDependencies,
  open: ReceivedOpen,
  { mayHaveOpened }: { mayHaveOpened: boolean }
): Promise<OpenResponse> {
  const reason = 'controller_not_responding';
  await recordFailure(context, open, 'timeout', reason);
  return { result: 'timeout', reason, mayHaveOpened };
}
