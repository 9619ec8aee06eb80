import {
  createRefusal,
  isOpenRateLimited,
  MINUTE_MS,
  type AccessCredential,
  type ControllerPolicy,
  type OpenedResponse,
  type OpenParameters,
  type OpenResponse,
  type RefusalReason,
  type RefusedResponse,
  type RequestAge,
} from '@gatepost/protocol';
import type { ControllerContext } from '../context/controller-context.ts';
import type { AttemptFields } from '../events/event-log.ts';
import type { Claim } from '../storage/claim-store.ts';
import type { StoredAttempt } from '../storage/entry-table.ts';
import type { StoredRequest } from '../storage/request-table.ts';
import { trackAttemptTimes } from './attempt-times.ts';
import { checkAccess } from './check-access.ts';
import type { Motor } from './motor.ts';
import type { MotorRequest } from './toggle-rules.ts';

/** An open whose sender is authenticated, from either transport. */
export interface AuthenticatedOpen
  extends OpenParameters, RequestAge, Omit<MotorRequest, 'userId'> {
  credential: AccessCredential & { userId: string };
  /** Monotonic time before which the phone cannot have sent this message. */
  earliestSentAtMs: number;
  /** Monotonic time from which the relay must not be energized. */
  deadlineMs: number;
}

export type HandleOpen = (
  claim: Claim,
  open: AuthenticatedOpen
) => OpenResponse;

type PendingAttempt = Omit<AttemptFields, 'result' | 'reason'>;

const OPENED = { result: 'opened', reason: null } as const;
const UNCONFIRMED = { result: 'error', reason: 'outcome_unknown' } as const;

/** A phone that sends no `requestAgeMs` repeats a request for less than this. */
export const DEFAULT_REQUEST_AGE_MS = MINUTE_MS;

/** The phone ignores these refusals, or repeats the request after a question. */
const UNLOGGED_REASONS: readonly RefusalReason[] = [
  'rate_limited',
  'not_moving',
  'confirmation_required',
];

function createStoredRequest(attempt: AttemptFields): StoredRequest {
  const { gateId, userId, requestId, occurredAtMs, action, result } = attempt;
  const isComplete = result === 'opened';
  return { gateId, userId, requestId, occurredAtMs, action, isComplete };
}

function createOpenedResponse({
  occurredAtMs,
  action,
}: Pick<StoredRequest, 'occurredAtMs' | 'action'>): OpenedResponse {
  return { type: 'opened', occurredAtMs, action };
}

/**
 * The only code that starts a pulse. It is synchronous, so opens from all
 * connections are serialised.
 */
export function createOpenHandler(
  context: Pick<
    ControllerContext,
    'clock' | 'wallClock' | 'journal' | 'eventLog' | 'logger'
  > & { motor: Motor }
): HandleOpen {
  const { clock, wallClock, journal, eventLog, motor, logger } = context;
  const { requestTable, counters } = journal;
  const attemptTimes = trackAttemptTimes(context);

  function refuseAttempt(
    attempt: PendingAttempt,
    reason: RefusalReason,
    retryAfterMs?: number
  ): RefusedResponse {
    if (!UNLOGGED_REASONS.includes(reason)) {
      const result = reason === 'deadline_exceeded' ? 'timeout' : 'denied';
      attemptTimes.recordAttempt(attempt);
      eventLog.recordDenial({ ...attempt, result, reason });
    }
    return createRefusal(reason, retryAfterMs);
  }

  function repeatResult(request: StoredRequest): OpenResponse {
    const ageMs = attemptTimes.getAgeMs(request);
    return request.isComplete
      ? { ...createOpenedResponse(request), ageMs }
      : createRefusal('outcome_unknown');
  }

  /** Refuses a request that may have pulsed during a period whose records are lost. */
  function checkRequestHistory({
    requestAgeMs,
    earliestSentAtMs,
  }: AuthenticatedOpen): RefusedResponse | null {
    const transitMs = clock.getMonotonicMs() - earliestSentAtMs;
    const maxAgeMs = (requestAgeMs ?? DEFAULT_REQUEST_AGE_MS) + transitMs;
    const missingMs = maxAgeMs - journal.getRequestHistoryMs();
    if (missingMs <= 0) return null;
    return requestAgeMs
      ? createRefusal('outcome_unknown')
      : createRefusal('storage_failure', Math.ceil(missingMs));
  }

  /** The only durable write of an open. */
  function commitAttempt(
    attempt: AttemptFields,
    travelEndsAtMs: number
  ): StoredAttempt {
    const { entry, change } = eventLog.prepareInsertion(attempt);
    const timeBoundMs = Math.max(counters.timeBoundMs, attempt.occurredAtMs);
    attemptTimes.recordAttempt(attempt);
    journal.commitChange({
      ...change,
      request: createStoredRequest(attempt),
      counters: { timeBoundMs, travelEndsAtMs },
    });
    return entry;
  }

  function executePulse(
    attempt: PendingAttempt,
    policy: ControllerPolicy,
    open: AuthenticatedOpen
  ): OpenResponse {
    const { requestId, occurredAtMs, action } = attempt;
    const { travelEndsAtMs } = counters;
    const unconfirmedEntry = commitAttempt(
      { ...attempt, ...UNCONFIRMED },
      policy.toggleMotor && action !== 'stop'
        ? occurredAtMs + policy.toggleMotor.travelTimeMs
        : 0
    );
    const entry = { ...unconfirmedEntry, ...OPENED };
    const request = createStoredRequest(entry);

    // An fsync on flash storage can stall for seconds, and a failed one shows
    // that the previous run's requests may not have been stored either.
    const historyRefusal = checkRequestHistory(open);
    if (historyRefusal || clock.getMonotonicMs() >= open.deadlineMs) {
      journal.appendChange({
        deletedSequences: [entry.sequence],
        deletedRequest: request,
        counters: { travelEndsAtMs },
      });
      return historyRefusal ?? refuseAttempt(attempt, 'deadline_exceeded');
    }
    try {
      motor.startPulse(policy, entry);
    } catch (error) {
      logger.error({ err: error, requestId }, 'relay write failed');
      return createRefusal('outcome_unknown');
    }
    // If a power cut loses this mark, a repeat answers `outcome_unknown`, which
    // is safe. The result therefore does not wait for an fsync.
    journal.appendChange({ entries: [entry], request });
    journal.scheduleFlush();
    return createOpenedResponse(entry);
  }

  return (claim, open) => {
    const time = wallClock.readTime();
    const { userId, shareId } = open.credential;
    const attempt: PendingAttempt = {
      gateId: claim.ticket.gateId,
      userId,
      shareId,
      requestId: open.requestId,
      method: open.method,
      userVerified: open.userVerified,
      action: open.action,
      occurredAtMs: time.timeMs,
      ...(!time.isClockSet && { isTimeUncertain: true }),
    };

    const storedRequest = requestTable.findRequest(attempt);
    if (storedRequest) return repeatResult(storedRequest);
    if (clock.getMonotonicMs() >= open.deadlineMs) {
      return refuseAttempt(attempt, 'deadline_exceeded');
    }
    const decision = checkAccess(claim, open, time);
    if (!decision.isAllowed) return refuseAttempt(attempt, decision.reason);
    if (open.action && open.method !== 'ble') {
      return refuseAttempt(attempt, 'action_not_allowed');
    }
    const historyRefusal = checkRequestHistory(open);
    if (historyRefusal) return historyRefusal;

    const lastOpenMs = requestTable.findLatestOfUser(attempt)?.occurredAtMs;
    const isTooFast = isOpenRateLimited(lastOpenMs ?? null, time.timeMs);
    if (isTooFast && open.action !== 'stop') {
      return refuseAttempt(attempt, 'rate_limited');
    }

    const plan = motor.planPulse(claim.policy, { ...open, userId });
    switch (plan.type) {
      case 'refused':
        return refuseAttempt(attempt, plan.reason, plan.retryAfterMs);
      case 'coalesced':
        return createOpenedResponse(
          commitAttempt({ ...attempt, ...OPENED }, 0)
        );
      case 'pulse':
        return executePulse(
          { ...attempt, action: plan.action },
          claim.policy,
          open
        );
    }
  };
}
