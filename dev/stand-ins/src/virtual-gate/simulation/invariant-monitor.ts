import type { OpenOutcome } from '@gatepost/client';
import {
  MINUTE_MS,
  PULSE_COALESCING_MS,
  REQUEST_ID_REUSE_MS,
} from '@gatepost/protocol';
import type { VirtualGate, VirtualUser } from '../create-virtual-gate.ts';
import { TIME_ZONE, type Account } from '../gate-model.ts';

/** Checks the six invariants of docs/protocol.md against the relay's pulses. */
export interface InvariantMonitor {
  readonly violations: readonly string[];
  /** Calls `openGate` and checks its outcome. */
  tapOpen(user: VirtualUser): Promise<OpenOutcome>;
  /** Declares that the controller has had the chance to learn of a revocation. */
  expectRevocation(account: Account): void;
  /** Call it once the owner's phone has uploaded the controller's log. */
  checkActivity(): void;
}

interface Tap {
  account: Account;
  requestId?: string;
  pulseCount: number;
  /** It repeats a tap that caused a pulse but was reported as failed. */
  isRetryOfPulse: boolean;
  phoneSkewMs: number;
}

/** Every clock stays this close to the true time, unless its user sets it. */
export const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
/** The owner's phone can pass its skew, and a stale offset, to the controller. */
const TIME_TOLERANCE_MS = 2 * MAX_CLOCK_SKEW_MS + MINUTE_MS;

const HOUR_FORMAT = new Intl.DateTimeFormat('en', {
  timeZone: TIME_ZONE,
  hour: 'numeric',
  hourCycle: 'h23',
});

/** An oracle for whole-hour schedules that shares no code with `evaluateAccess`. */
function classifyTime(
  { schedule }: Account,
  timeMs: number
): 'inside' | 'outside' | 'boundary' {
  const [isEarlyInside, isLateInside] = [-1, 1].map((sign) => {
    const minutes =
      60 * Number(HOUR_FORMAT.format(timeMs + sign * TIME_TOLERANCE_MS));
    return (
      minutes >= (schedule.dayStart ?? 0) &&
      minutes < (schedule.dayEnd ?? Infinity)
    );
  });
  if (isEarlyInside !== isLateInside) return 'boundary';
  return isEarlyInside ? 'inside' : 'outside';
}

/** The client stores an attempt's id in its internal state before it sends it. */
function findStoredRequestId(
  state: object,
  gateId: string
): string | undefined {
  const { unresolvedRequests } = state as {
    unresolvedRequests: Record<string, { requestId: string }>;
  };
  return unresolvedRequests[gateId]?.requestId;
}

export function createInvariantMonitor({
  clock,
  controller,
  model,
}: VirtualGate): InvariantMonitor {
  const { gateId } = model.issuer;
  const violations: string[] = [];
  const activeTaps = new Set<Tap>();
  const enforcedRevocations = new Set<Account>();
  const accountByPulseId = new Map<string, Account>();
  const firstTapMsById = new Map<string | undefined, number>();
  const unreportedPulses = new Map<
    Account,
    { endedAtMs: number; phoneSkewMs: number }
  >();
  let previousPulseAtMs = -Infinity;

  function checkCondition(condition: boolean, violation: string): void {
    if (!condition)
      violations.push(
        `at ${clock.getMonotonicMs()} ms, invariant ${violation}`
      );
  }

  // A simulated restart takes no time; a real one outlasts the coalescing period.
  controller.subscribeToChanges(() => {
    if (!controller.getSnapshot().isPowered) previousPulseAtMs = -Infinity;
  });

  controller.subscribeToPulses(({ requestId, startedAtMs }) => {
    checkCondition(
      startedAtMs - previousPulseAtMs >= PULSE_COALESCING_MS,
      '1: a pulse followed another within the coalescing period'
    );
    previousPulseAtMs = startedAtMs;
    const tap = [...activeTaps].find(
      (candidate) => candidate.requestId === requestId
    );
    checkCondition(
      tap !== undefined,
      '2: a pulse followed its reported outcome'
    );
    if (!tap) return;
    const { account } = tap;
    checkCondition(
      ++tap.pulseCount === 1 && !accountByPulseId.has(requestId),
      '1: a request caused a second pulse'
    );
    checkCondition(!tap.isRetryOfPulse, '1: a retry caused a second pulse');
    checkCondition(
      !account.isRevoked ||
        (!enforcedRevocations.has(account) &&
          startedAtMs < account.grantsExpireAtMs + TIME_TOLERANCE_MS),
      '4: a revoked share caused a pulse'
    );
    accountByPulseId.set(requestId, account);
  });

  function checkOutcome(
    { account, requestId, pulseCount, phoneSkewMs }: Tap,
    outcome: OpenOutcome
  ): void {
    const timeClass = classifyTime(account, clock.getTimeMs());
    if (outcome.status === 'opened') {
      const lastPulseMs = controller.pulses.at(-1)?.startedAtMs ?? 0;
      const firstTapMs = firstTapMsById.get(requestId) ?? Infinity;
      checkCondition(
        lastPulseMs > firstTapMs - PULSE_COALESCING_MS,
        '3: "opened" was reported without a pulse'
      );
      // The model server checks no window, so only Bluetooth is covered.
      checkCondition(
        timeClass !== 'outside' || outcome.transport === 'internet',
        '6: an open succeeded outside its window'
      );
      return;
    }
    const isFailure = outcome.status === 'failed';
    checkCondition(
      pulseCount === 0 || (isFailure && outcome.mayHaveOpened),
      '3: a pulse was reported as a certain failure'
    );
    if (!isFailure) return;
    checkCondition(
      outcome.reason !== 'outside_window' ||
        timeClass !== 'inside' ||
        Math.abs(phoneSkewMs) > MAX_CLOCK_SKEW_MS,
      '6: an open was refused inside its window'
    );
    checkCondition(
      outcome.reason !== 'access_revoked' || account.isRevoked,
      '6: an active share was reported as revoked'
    );
  }

  return {
    violations,
    expectRevocation: (account) => void enforcedRevocations.add(account),
    async tapOpen({ account, phone: { client }, phoneClock }) {
      const phoneSkewMs = phoneClock.skewMs;
      const unreportedPulse = unreportedPulses.get(account);
      // The reuse period runs on the phone's wall clock, to survive a restart.
      const isRetryOfPulse =
        unreportedPulse?.phoneSkewMs === phoneSkewMs &&
        clock.getTimeMs() - unreportedPulse.endedAtMs < REQUEST_ID_REUSE_MS;
      const tap: Tap = { account, pulseCount: 0, isRetryOfPulse, phoneSkewMs };
      const unsubscribeFromState = client.store.subscribe((state) => {
        tap.requestId = findStoredRequestId(state, gateId) ?? tap.requestId;
        if (tap.requestId && !firstTapMsById.has(tap.requestId))
          firstTapMsById.set(tap.requestId, clock.getTimeMs());
      });
      activeTaps.add(tap);
      const outcome = await client.openGate(gateId);
      activeTaps.delete(tap);
      unsubscribeFromState();
      checkOutcome(tap, outcome);
      if (outcome.status === 'opened' || !isRetryOfPulse)
        unreportedPulses.delete(account);
      if (outcome.status !== 'opened' && tap.pulseCount > 0) {
        unreportedPulses.set(account, {
          endedAtMs: clock.getTimeMs(),
          phoneSkewMs,
        });
      }
      return outcome;
    },
    checkActivity() {
      // A power cut during a pulse leaves its entry as `outcome_unknown`.
      const entriesById = Map.groupBy(
        model.logEntries
          .values()
          .filter(
            ({ result, reason }) =>
              result === 'opened' || reason === 'outcome_unknown'
          ),
        ({ requestId }) => requestId
      );
      for (const [requestId, { userId }] of accountByPulseId) {
        const entries = entriesById.get(requestId) ?? [];
        checkCondition(
          entries.length === 1 && entries[0]?.userId === userId,
          `5: a pulse has ${entries.length} log entries, or another user's`
        );
      }
    },
  };
}
