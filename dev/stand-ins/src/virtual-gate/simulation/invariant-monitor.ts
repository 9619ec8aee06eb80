import type { OpenOptions } from '@gatepost/client';
import { REQUEST_ID_REUSE_MS, SECOND_MS } from '@gatepost/protocol';
import type { VirtualGate, VirtualUser } from '../create-virtual-gate.ts';
import type { Account } from '../gate-model.ts';
import {
  coalescesPulses,
  listOutcomeChecks,
  type RequestHistory,
} from './outcome-checks.ts';
import { listPulseChecks } from './pulse-checks.ts';
import type { Check, FinishedTap, Tap } from './tap.ts';

/** Checks the invariants of docs/protocol.md against the relay's pulses. */
export interface InvariantMonitor {
  readonly violations: readonly string[];
  getPulseCount(): number;
  /** Calls `openGate` and checks its outcome. */
  runTap(user: VirtualUser, options?: OpenOptions): Promise<FinishedTap>;
  /** `isEnforced`: the controller has had the chance to learn of it. */
  recordRevocation(account: Account, isEnforced: boolean): void;
  /** Call it once the controller's log has been uploaded. */
  checkActivity(): void;
}

/** After `outcome_unknown`, the controller answers nothing else for that id. */
const UNKNOWN_OUTCOME_REUSE_MS = 30 * SECOND_MS;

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

/** The reuse period runs on the phone's wall clock, to persist across a restart. */
function isRetry(tap: Tap, earlierTap: FinishedTap): boolean {
  const { options, outcome, endedAtMs, phoneSkewMs } = earlierTap;
  const isUnknown =
    outcome.status === 'failed' && outcome.reason === 'outcome_unknown';
  const elapsedMs =
    tap.startedAtMs - endedAtMs + Math.max(0, tap.phoneSkewMs - phoneSkewMs);
  return (
    !tap.options.isNewRequest &&
    tap.options.action === options.action &&
    elapsedMs < (isUnknown ? UNKNOWN_OUTCOME_REUSE_MS : REQUEST_ID_REUSE_MS)
  );
}

export function createInvariantMonitor(gate: VirtualGate): InvariantMonitor {
  const { clock, controller, model, activity } = gate;
  const { gateId } = model.issuer;
  const violations: string[] = [];
  const activeTaps = new Set<Tap>();
  const revocations = new Map<Account, { isEnforced: boolean }>();
  const requests = new Map<
    string | undefined,
    RequestHistory & Pick<Account, 'userId'>
  >();
  const unreportedPulses = new Map<VirtualUser, FinishedTap>();
  let previousPulseAtMs = -Infinity;
  let hadMotorFault = false;
  let pulseCount = 0;

  function applyChecks(checks: Check[]): void {
    for (const [holds, violation] of checks) {
      if (holds) continue;
      violations.push(
        `at ${clock.getMonotonicMs()} ms, invariant ${violation}`
      );
    }
  }

  function hasMotorFault(): boolean {
    const { isJammed, isSensorStuck } = controller.motor.getSnapshot();
    return isJammed || isSensorStuck;
  }

  function checkPulse(requestId: string): void {
    const tap = activeTaps
      .values()
      .find((item) => item.requestId === requestId);
    const request = requests.get(requestId);
    pulseCount += 1;
    applyChecks([
      [tap !== undefined, '2: a pulse followed its reported outcome'],
      [!request?.hasPulse, '1: a request caused a second pulse'],
    ]);
    if (!tap || !request) return;
    const isRevocationEnforced =
      revocations.get(tap.user.account)?.isEnforced ?? false;
    applyChecks(
      listPulseChecks(gate, tap, {
        previousPulseAtMs,
        hadMotorFault,
        isRevocationEnforced,
      })
    );
    tap.pulseCount += 1;
    request.hasPulse = true;
    previousPulseAtMs =
      tap.options.action === 'stop' ? -Infinity : clock.getTimeMs();
    hadMotorFault = hasMotorFault();
  }

  /** Returns the function that stops the observation. */
  function observePhone(tap: Tap): () => void {
    const { account, phone } = tap.user;
    const unsubscribeFromState = phone.client.store.subscribe((state) => {
      tap.requestId = findStoredRequestId(state, gateId) ?? tap.requestId;
      if (!tap.requestId || requests.has(tap.requestId)) return;
      requests.set(tap.requestId, {
        userId: account.userId,
        firstTapAtMs: tap.startedAtMs,
        hasPulse: false,
      });
    });
    const unsubscribeFromInput = phone.device.subscribeToInput((input) => {
      tap.isFaceConfirmed ||=
        input.type === 'biometric_answer' && input.result === 'pass';
    });
    return () => {
      unsubscribeFromState();
      unsubscribeFromInput();
    };
  }

  function trackUnreportedPulse(tap: FinishedTap): void {
    const { user, outcome } = tap;
    const earlierTap = unreportedPulses.get(user);
    const isUnknown =
      outcome.status === 'failed' && outcome.reason === 'outcome_unknown';
    if (outcome.status !== 'opened' && tap.pulseCount > 0) {
      unreportedPulses.set(user, tap);
    } else if (
      outcome.status === 'opened' ||
      isUnknown ||
      !tap.isRetryOfPulse
    ) {
      unreportedPulses.delete(user);
    } else if (earlierTap && tap.phoneSkewMs < earlierTap.phoneSkewMs) {
      // Each retry stores the time again, so a later clock step counts from it.
      const { phoneSkewMs } = tap;
      unreportedPulses.set(user, { ...earlierTap, phoneSkewMs });
    }
  }

  controller.subscribeToRelayWrites(checkPulse);
  controller.subscribeToChanges(() => {
    hadMotorFault ||= hasMotorFault();
    // A simulated restart takes no time; a real one outlasts the coalescing period.
    if (!controller.getSnapshot().isPowered) previousPulseAtMs = -Infinity;
  });

  return {
    violations,
    getPulseCount: () => pulseCount,
    recordRevocation: (account, isEnforced) =>
      void revocations.set(account, { isEnforced }),

    async runTap(user, options = {}) {
      const tap: Tap = {
        user,
        options,
        startedAtMs: clock.getTimeMs(),
        phoneSkewMs: user.phoneClock.skewMs,
        pulseCount: 0,
        isFaceConfirmed: false,
        isRetryOfPulse: false,
      };
      const earlierTap = unreportedPulses.get(user);
      tap.isRetryOfPulse = earlierTap !== undefined && isRetry(tap, earlierTap);
      const stopObserving = observePhone(tap);
      activeTaps.add(tap);
      const outcome = await user.phone.client.openGate(gateId, options);
      activeTaps.delete(tap);
      stopObserving();

      const finishedTap = { ...tap, outcome, endedAtMs: clock.getTimeMs() };
      applyChecks(
        listOutcomeChecks(gate, finishedTap, {
          request: requests.get(tap.requestId),
          isRevoked: revocations.has(user.account),
        })
      );
      trackUnreportedPulse(finishedTap);
      return finishedTap;
    },

    checkActivity() {
      // A power cut during a pulse leaves its entry as `outcome_unknown`.
      const rowsById = Map.groupBy(
        activity
          .listVisibleReports()
          .filter(
            ({ result, reason }) =>
              result === 'opened' || reason === 'outcome_unknown'
          ),
        ({ id }): string | undefined => id
      );
      for (const [requestId, { userId, hasPulse }] of requests) {
        const [row, ...extraRows] = rowsById.get(requestId) ?? [];
        rowsById.delete(requestId);
        applyChecks([
          [
            !hasPulse || row?.userId === userId,
            "5: a pulse is missing from Activity, or is another user's",
          ],
          [extraRows.length === 0, '5: a request has several rows in Activity'],
          [
            hasPulse ||
              row?.result !== 'opened' ||
              coalescesPulses(model.settings),
            '5: Activity shows an opening without a pulse',
          ],
        ]);
      }
      applyChecks([
        [
          rowsById.size === 0,
          '5: Activity shows a gap, or an opening that nobody requested',
        ],
      ]);
    },
  };
}
