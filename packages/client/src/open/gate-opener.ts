import type { Gate } from '@gatepost/api-schema';
import { createScopedClock, isOpenRateLimited } from '@gatepost/protocol';
import { updateFinalRefusal } from '../cache/final-refusal.ts';
import {
  createOpenFailure,
  type OpenOptions,
  type OpenOutcome,
} from '../outcomes/open-outcome.ts';
import { findGate } from '../state/selectors.ts';
import { createAttemptDisplay } from './attempt-display.ts';
import {
  ATTEMPT_TIMEOUT_MS,
  createAttemptMachine,
  type AttemptMachine,
} from './attempt-machine.ts';
import { canShowPrompt } from './authorize-request.ts';
import { checkAccess } from './check-access.ts';
import { describeOutcome } from './describe-outcome.ts';
import { createMovementTracker } from './movement-tracker.ts';
import type { OpenDependencies } from './open-dependencies.ts';
import { recordAttempt } from './record-attempt.ts';
import { createRequestStore } from './request-store.ts';
import { createRequestTracker } from './request-tracker.ts';
import { runAttempt } from './run-attempt.ts';

export interface GateOpener {
  /**
   * Pulses a gate's relay at most once, or joins its attempt in flight.
   * Resolves after the event is stored; never rejects.
   */
  openGate: (gateId: string, options?: OpenOptions) => Promise<OpenOutcome>;
  /**
   * Removes a finished attempt from `openAttempts`, or minimizes a pending one.
   * `gateId` defaults to that of the attempt in the overlay.
   */
  dismissOpenAttempt: (gateId?: string) => void;
}

interface PendingOpen {
  attempt: AttemptMachine;
  outcome: Promise<OpenOutcome>;
}

export function startGateOpener(dependencies: OpenDependencies): GateOpener {
  const { addCleanup, appState, clock, getState, nearby } = dependencies;
  const pendingOpens = new Map<string, PendingOpen>();
  const lastPulseTimesMs = new Map<string, number>();
  const sessionClock = createScopedClock(clock);
  const requestStore = createRequestStore(dependencies);
  const display = createAttemptDisplay(
    dependencies,
    sessionClock,
    requestStore
  );
  const trackMovement = createMovementTracker(
    dependencies,
    sessionClock,
    (gate) => {
      if (pendingOpens.has(gate.id) || !appState.isInForeground()) return;
      display.showLateFailure(gate, createOpenFailure('did_not_move'));
    }
  );

  /** The conditions that attempts wait for also read the state, the scan and the wall clock. */
  function notifyAttempts(): void {
    for (const { attempt } of pendingOpens.values()) attempt.updateState({});
  }

  function createAttempt(
    gate: Gate,
    options: AttemptMachine['options']
  ): AttemptMachine {
    let latestGate = gate;
    return createAttemptMachine(dependencies, {
      options,
      requests: createRequestTracker(
        dependencies,
        requestStore,
        gate.id,
        options
      ),
      getGate: () => (latestGate = findGate(getState(), gate.id) ?? latestGate),
      showStage: (stage, transport) =>
        display.showStage(gate.id, { stage, transport: transport ?? null }),
    });
  }

  async function completeAttempt(
    attempt: AttemptMachine
  ): Promise<OpenOutcome> {
    const { requests } = attempt;
    const isStartedInForeground = appState.isInForeground();
    const result = await runAttempt(dependencies, attempt);
    const gate = attempt.getGate();
    pendingOpens.delete(gate.id);
    const storage = recordAttempt(dependencies, attempt, result);

    let outcome = describeOutcome(dependencies, attempt, result);
    if (outcome.status === 'failed' && requests.mayHaveOpened()) {
      outcome = { ...outcome, mayHaveOpened: true };
      if (gate.motorInput === 'toggle') outcome.isToggleMotor = true;
    }
    if (result?.type === 'opened') {
      lastPulseTimesMs.set(gate.id, clock.getTimeMs() - result.ageMs);
      const { grant } = checkAccess(dependencies, attempt);
      trackMovement({ ...result, gate, grant, requestId: requests.requestId });
    }

    // A failure waits for the user who left the app during the attempt. The
    // caller of a background attempt presents its result.
    const isShown =
      appState.isInForeground() ||
      (isStartedInForeground && outcome.status === 'failed');
    if (isShown) display.showOutcome(gate.id, outcome);
    else display.removeAttempt(gate.id);
    await Promise.all([
      storage,
      updateFinalRefusal(dependencies, gate.id, outcome),
    ]);
    return outcome;
  }

  async function joinAttempt(
    gateId: string,
    options: AttemptMachine['options'],
    pendingOpen: PendingOpen
  ): Promise<OpenOutcome> {
    display.restoreAttempt(gateId);
    const outcome = await pendingOpen.outcome;
    // The caller may be able to do what the attempt that it joined could not.
    const canContinue =
      outcome.status === 'requires_foreground'
        ? canShowPrompt(dependencies, options)
        : outcome.status === 'requires_confirmation' && options.isVoice;
    return canContinue ? openGate(gateId, options) : outcome;
  }

  /** The assistant's catalog outlasts a gate list that was lost with a damaged database. */
  async function openAfterRebuild(
    gateId: string,
    options: OpenOptions
  ): Promise<OpenOutcome> {
    const { deadlineMs = clock.getTimeMs() + ATTEMPT_TIMEOUT_MS } = options;
    await dependencies.synchronizer.synchronizeGates();
    return getState().hasGateList
      ? openGate(gateId, { ...options, deadlineMs })
      : createOpenFailure('server_unreachable');
  }

  async function openGate(
    gateId: string,
    { action = 'open', ...otherOptions }: OpenOptions = {}
  ): Promise<OpenOutcome> {
    const options = { action, ...otherOptions };
    const pendingOpen = pendingOpens.get(gateId);
    if (pendingOpen) return joinAttempt(gateId, options, pendingOpen);

    const state = getState();
    const gate = findGate(state, gateId) ?? state.endedAccess[gateId]?.gate;
    if (!gate && !state.hasGateList) return openAfterRebuild(gateId, options);
    if (!gate) return createOpenFailure('unknown_gate');
    const lastPulseMs = lastPulseTimesMs.get(gateId) ?? null;
    if (
      action !== 'stop' &&
      findGate(state, gateId) &&
      isOpenRateLimited(lastPulseMs, clock.getTimeMs())
    ) {
      return { status: 'rate_limited' };
    }

    const { isNewRequest, isVoice } = options;
    display.startAttempt(gate, { action, isNewRequest, isVoice });
    const attempt = createAttempt(gate, options);
    const outcome = completeAttempt(attempt);
    pendingOpens.set(gateId, { attempt, outcome });
    return outcome;
  }

  dependencies.subscribeToState(notifyAttempts);
  addCleanup(nearby.subscribeToPeripherals(notifyAttempts));
  addCleanup(appState.subscribeToForeground(notifyAttempts));
  addCleanup(() => sessionClock.closeScope());
  addCleanup(notifyAttempts);

  return { openGate, dismissOpenAttempt: display.dismissAttempt };
}
