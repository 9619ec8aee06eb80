import {
  createRefusal,
  isOpenRateLimited,
  PULSE_COALESCING_MS,
  type AccessCredential,
  type ControllerPolicy,
  type OpenParameters,
  type OpenResponse,
  type RefusalReason,
} from '@gatepost/protocol';
import type { ControllerContext } from '../context/controller-context.ts';
import type { Attempt } from '../events/event-log.ts';
import type { Claim } from '../storage/claim-store.ts';
import type { StoredAttempt } from '../storage/entry-table.ts';
import type { StoredRequest } from '../storage/request-table.ts';
import { checkAccess } from './check-access.ts';

/** An open whose sender is authenticated, from either transport. */
export interface AuthenticatedOpen extends OpenParameters {
  credential: AccessCredential & { userId: string };
  /** Monotonic time from which the relay must not be energised. */
  deadlineMs: number;
}

export type HandleOpen = (
  claim: Claim,
  open: AuthenticatedOpen
) => OpenResponse;

type PendingAttempt = Omit<Attempt, 'result' | 'reason'>;

const OPENED = { result: 'opened', reason: null } as const;
const UNCONFIRMED = { result: 'error', reason: 'outcome_unknown' } as const;

function createStoredRequest(attempt: Attempt): StoredRequest {
  const { gateId, userId, requestId, occurredAtMs, result } = attempt;
  const isComplete = result === 'opened';
  return { gateId, userId, requestId, occurredAtMs, isComplete };
}

/**
 * The only code that energises the relay. It is synchronous, so opens from all
 * connections are serialised.
 */
export function createOpenHandler(context: ControllerContext): HandleOpen {
  const { clock, wallClock, journal, eventLog, relay, logger } = context;
  const { requestTable, counters } = journal;
  // Monotonic, so that a clock correction cannot permit a second pulse.
  let pulseStartedAtMs =
    clock.getMonotonicMs() - estimateTimeSinceStoredPulseMs();

  function estimateTimeSinceStoredPulseMs(): number {
    const { timeMs, isClockSet } = wallClock.readTime();
    return isClockSet ? Math.abs(timeMs - counters.lastPulseAtMs) : Infinity;
  }

  function refuseAttempt(
    attempt: PendingAttempt,
    reason: RefusalReason
  ): OpenResponse {
    const result = reason === 'deadline_exceeded' ? 'timeout' : 'denied';
    try {
      eventLog.recordDenial({ ...attempt, result, reason });
    } catch (error) {
      logger.error({ err: error, reason }, 'denial could not be stored');
    }
    return createRefusal(reason);
  }

  /** The only durable write of an open. Returns null if it failed. */
  function commitAttempt(attempt: Attempt): StoredAttempt | null {
    const { entry, change } = eventLog.prepareInsertion(attempt);
    const timeBoundMs = Math.max(counters.timeBoundMs, attempt.occurredAtMs);
    try {
      journal.commitChange({
        ...change,
        request: createStoredRequest(attempt),
        counters: { timeBoundMs },
      });
      return entry;
    } catch (error) {
      logger.error({ err: error }, 'open could not be stored');
      return null;
    }
  }

  // If a power cut loses this mark, a repeat answers `outcome_unknown`, which
  // is safe. The result therefore does not wait for an fsync.
  function markComplete(unconfirmedEntry: StoredAttempt): void {
    const entry = { ...unconfirmedEntry, ...OPENED };
    journal.appendChange({
      entries: [entry],
      request: createStoredRequest(entry),
      counters: { lastPulseAtMs: entry.occurredAtMs },
    });
    journal.scheduleFlush();
  }

  function isCoveredByPulse({ gateType }: ControllerPolicy): boolean {
    if (gateType === 'door') return false;
    const elapsedMs = clock.getMonotonicMs() - pulseStartedAtMs;
    return elapsedMs < PULSE_COALESCING_MS || relay.isEnergised();
  }

  function executeOpen(
    attempt: PendingAttempt,
    policy: ControllerPolicy,
    deadlineMs: number
  ): OpenResponse {
    const { requestId, occurredAtMs } = attempt;
    const needsPulse = !isCoveredByPulse(policy);
    const outcome = needsPulse ? UNCONFIRMED : OPENED;
    const entry = commitAttempt({ ...attempt, ...outcome });
    if (entry === null) return createRefusal('storage_failure');
    if (!needsPulse) return { type: 'opened', occurredAtMs };

    // An fsync on flash storage can stall for seconds.
    if (clock.getMonotonicMs() >= deadlineMs) {
      journal.appendChange({
        deletedSequences: [entry.sequence],
        deletedRequest: createStoredRequest(entry),
      });
      return refuseAttempt(attempt, 'deadline_exceeded');
    }
    try {
      relay.startPulse(policy.relayMs, requestId);
    } catch (error) {
      logger.error({ err: error, requestId }, 'relay write failed');
      return createRefusal('outcome_unknown');
    }
    pulseStartedAtMs = clock.getMonotonicMs();
    markComplete(entry);
    return { type: 'opened', occurredAtMs };
  }

  return (claim, open) => {
    const time = wallClock.readTime();
    const attempt: PendingAttempt = {
      gateId: claim.ticket.gateId,
      userId: open.credential.userId,
      shareId: open.credential.shareId,
      requestId: open.requestId,
      method: open.method,
      userVerified: open.userVerified,
      occurredAtMs: time.timeMs,
    };

    const storedRequest = requestTable.findRequest(attempt);
    if (storedRequest) {
      return storedRequest.isComplete
        ? { type: 'opened', occurredAtMs: storedRequest.occurredAtMs }
        : createRefusal('outcome_unknown');
    }
    if (clock.getMonotonicMs() >= open.deadlineMs) {
      return refuseAttempt(attempt, 'deadline_exceeded');
    }
    const decision = checkAccess(claim, open, time);
    if (!decision.isAllowed) return refuseAttempt(attempt, decision.reason);

    // A faster open is ignored, so it is not logged.
    const latestOpen = requestTable.findLatestOfUser(attempt);
    if (isOpenRateLimited(latestOpen?.occurredAtMs ?? null, time.timeMs)) {
      return createRefusal('rate_limited');
    }
    return executeOpen(attempt, claim.policy, open.deadlineMs);
  };
}
