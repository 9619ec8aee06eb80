import type { Gate } from '@gatepost/api-schema';
import {
  MINUTE_MS,
  REQUEST_ID_REUSE_MS,
  SECOND_MS,
  type Clock,
} from '@gatepost/protocol';
import type {
  OpenAttempt,
  OpenFailure,
  OpenIntent,
  OpenOutcome,
  OpenStage,
} from '../outcomes/open-outcome.ts';
import { replaceEntry } from '../state/by-gate-id.ts';
import type { OpenDependencies } from './open-dependencies.ts';
import type { RequestStore } from './request-store.ts';

const MINIMIZED_RESULT_DURATION_MS = 5 * SECOND_MS;
const MINIMIZED_FAILURE_DURATION_MS = MINUTE_MS;
/** Long enough to enrol a face in Settings and return to Retry. */
const MAX_BACKGROUND_DURATION_MS = 5 * MINUTE_MS;

/** The only writer of `openAttempts`. */
export interface AttemptDisplay {
  /** Takes the overlay from any other gate's attempt. */
  startAttempt: (gate: Gate, intent: OpenIntent) => void;
  showStage: (gateId: string, stage: OpenStage) => void;
  showOutcome: (gateId: string, outcome: OpenOutcome) => void;
  /** Shows a failure that follows a finished attempt, without covering another. */
  showLateFailure: (gate: Gate, failure: OpenFailure) => void;
  restoreAttempt: (gateId: string) => void;
  dismissAttempt: (gateId?: string) => void;
  removeAttempt: (gateId: string) => void;
}

export function createAttemptDisplay(
  dependencies: Pick<
    OpenDependencies,
    'addCleanup' | 'appState' | 'getState' | 'setState'
  >,
  sessionClock: Clock,
  requestStore: RequestStore
): AttemptDisplay {
  const { addCleanup, appState, getState, setState } = dependencies;
  const timerCancellers = new Map<string, () => void>();
  let backgroundedAtMs = sessionClock.getTimeMs();

  const listAttempts = (): OpenAttempt[] =>
    Object.values(getState().openAttempts);
  const findOverlayAttempt = (): OpenAttempt | undefined =>
    listAttempts().find(({ isMinimized }) => !isMinimized);

  function publishAttempt(gateId: string, attempt: OpenAttempt | null): void {
    timerCancellers.get(gateId)?.();
    setState({
      openAttempts: replaceEntry(getState().openAttempts, gateId, attempt),
    });
  }

  function showStage(gateId: string, stage: OpenStage): void {
    const attempt = getState().openAttempts[gateId];
    if (!attempt) return;
    const { gateName, intent, isMinimized } = attempt;
    publishAttempt(gateId, { gateId, gateName, intent, isMinimized, ...stage });
  }

  /** For how long a retry can only complete or repeat the failed request. */
  function getSafeRetryPeriodMs(gateId: string, failure: OpenFailure): number {
    if (failure.reason === 'did_not_move') return 0;
    if (!failure.mayHaveOpened) return Infinity;
    const request = requestStore.findReusableRequest(gateId);
    return request?.status === 'unanswered' && request.elapsedMs !== null
      ? REQUEST_ID_REUSE_MS - request.elapsedMs
      : 0;
  }

  function startTimer(
    gateId: string,
    callback: () => void,
    delayMs: number
  ): void {
    timerCancellers.get(gateId)?.();
    timerCancellers.set(gateId, sessionClock.setTimer(callback, delayMs));
  }

  function showFailure(gateId: string, outcome: OpenFailure): void {
    const periodMs = getSafeRetryPeriodMs(gateId, outcome);
    showStage(gateId, { stage: 'failed', outcome, isRetrySafe: periodMs > 0 });
    if (periodMs > 0 && periodMs < Infinity) {
      startTimer(
        gateId,
        () => showFailure(gateId, outcome),
        Math.ceil(periodMs)
      );
    }
  }

  function showOutcome(gateId: string, outcome: OpenOutcome): void {
    switch (outcome.status) {
      case 'failed':
        showFailure(gateId, outcome);
        break;
      case 'opened':
        showStage(gateId, { stage: 'opened', outcome });
        break;
      case 'unchanged':
        showStage(gateId, { stage: 'unchanged', outcome });
        break;
      case 'requires_confirmation':
        showStage(gateId, { stage: 'requires_confirmation', outcome });
        break;
      default:
        publishAttempt(gateId, null);
    }
    if (!getState().openAttempts[gateId]?.isMinimized) return;
    startTimer(
      gateId,
      () => publishAttempt(gateId, null),
      outcome.status === 'failed'
        ? MINIMIZED_FAILURE_DURATION_MS
        : MINIMIZED_RESULT_DURATION_MS
    );
  }

  function dismissAttempt(gateId?: string): void {
    const attempt = gateId
      ? getState().openAttempts[gateId]
      : findOverlayAttempt();
    if (!attempt) return;
    publishAttempt(
      attempt.gateId,
      'outcome' in attempt ? null : { ...attempt, isMinimized: true }
    );
  }

  function addAttempt(gate: Gate, intent: OpenIntent): void {
    const overlayGateId = findOverlayAttempt()?.gateId ?? gate.id;
    publishAttempt(gate.id, {
      gateId: gate.id,
      gateName: gate.name,
      intent,
      isMinimized: overlayGateId !== gate.id,
      stage: 'checking',
      transport: null,
    });
  }

  /**
   * After a long time in the background the user may be at another gate, where
   * Retry would open the earlier one over the internet.
   */
  function reviewResults(): void {
    const absenceMs = Math.abs(sessionClock.getTimeMs() - backgroundedAtMs);
    for (const attempt of listAttempts()) {
      if (!('outcome' in attempt)) continue;
      if (absenceMs > MAX_BACKGROUND_DURATION_MS)
        dismissAttempt(attempt.gateId);
      else showOutcome(attempt.gateId, attempt.outcome);
    }
  }

  addCleanup(
    appState.subscribeToForeground((isInForeground) => {
      if (isInForeground) reviewResults();
      else backgroundedAtMs = sessionClock.getTimeMs();
    })
  );

  return {
    startAttempt(gate, intent) {
      if (findOverlayAttempt()?.gateId !== gate.id) dismissAttempt();
      addAttempt(gate, intent);
    },
    showStage,
    showOutcome,
    showLateFailure(gate, failure) {
      addAttempt(gate, {});
      showOutcome(gate.id, failure);
    },
    restoreAttempt(gateId) {
      const attempt = getState().openAttempts[gateId];
      if (!attempt?.isMinimized) return;
      dismissAttempt();
      publishAttempt(gateId, { ...attempt, isMinimized: false });
    },
    dismissAttempt,
    removeAttempt: (gateId) => publishAttempt(gateId, null),
  };
}
