import { INTERNET_OPEN_TIMEOUT_MS, SECOND_MS } from '@gatepost/protocol';
import { createDeadline, type Deadline } from './attempt-deadline.ts';
import type { AttemptMachine } from './attempt-machine.ts';
import {
  authorizeRequest,
  enforceCachedAccess,
  isPromptDue,
} from './authorize-request.ts';
import { isInternetAvailable } from './internet-availability.ts';
import { sendInternetRequest, SERVER_UNREACHABLE } from './internet-request.ts';
import type { OpenDependencies } from './open-dependencies.ts';
import { waitBrieflyForRefresh } from './state-refresh.ts';

const RESEND_DELAY_MS = SECOND_MS;

/** Beside the gate, an offline controller is not worth the server's timeout. */
function isRouteNeeded(
  dependencies: OpenDependencies,
  attempt: AttemptMachine
): boolean {
  const { bluetoothStatus, phase } = attempt.state;
  return (
    phase === 'running' &&
    (bluetoothStatus === 'absent' ||
      (bluetoothStatus === 'stalled' && attempt.getGate().online)) &&
    isInternetAvailable(dependencies, attempt)
  );
}

/** Resolves with false once the route can no longer become necessary and available. */
async function waitUntilNeeded(
  dependencies: OpenDependencies,
  attempt: AttemptMachine
): Promise<boolean> {
  await attempt.waitWhileRunning(
    ({ phase, activeRoutes }) =>
      isRouteNeeded(dependencies, attempt) ||
      (phase === 'running' && activeRoutes.length === 0)
  );
  // The cached reason against the internet may no longer hold.
  if (!isRouteNeeded(dependencies, attempt)) {
    await waitBrieflyForRefresh(dependencies, attempt);
  }
  return isRouteNeeded(dependencies, attempt);
}

/**
 * An `expiresAt` from a phone clock that runs ahead would let a delayed request
 * fire the relay late. Unlike a failed open request, a failure to sample the
 * server's time proves that nothing opened.
 */
async function waitForTimeSample(
  dependencies: OpenDependencies,
  attempt: AttemptMachine,
  deadline: Deadline
): Promise<boolean> {
  const hasSample = (): boolean =>
    dependencies.serverClock.getLowerBoundMs() !== null &&
    dependencies.getState().isServerReachable;
  await attempt.waitWhileRunning(
    ({ refreshStatus }) => hasSample() || refreshStatus !== 'pending',
    deadline.getRemainingMs()
  );
  const timeoutMs = deadline.getRemainingMs();
  if (!hasSample() && timeoutMs > 0 && attempt.isRunning()) {
    await Promise.allSettled([
      dependencies.sendRequest('listGates', {}, { timeoutMs }),
    ]);
  }
  return hasSample();
}

/**
 * A request without an answer stays valid until its deadline, so no failure can
 * be reported earlier. That time is used to resend it with the same `requestId`.
 */
async function deliverRequest(
  dependencies: OpenDependencies,
  attempt: AttemptMachine
): Promise<void> {
  const deadline = createDeadline(dependencies.clock, INTERNET_OPEN_TIMEOUT_MS);
  attempt.showStage('connecting', 'internet');
  if (!(await waitForTimeSample(dependencies, attempt, deadline))) {
    return attempt.recordResult(SERVER_UNREACHABLE);
  }

  let canResendImmediately = true;
  while (deadline.getRemainingMs() > 0) {
    await attempt.requests.saveRequestId();
    if (
      !(await enforceCachedAccess(dependencies, attempt)) ||
      !isInternetAvailable(dependencies, attempt) ||
      isPromptDue(dependencies, attempt)
    ) {
      return;
    }
    const { resend } = await sendInternetRequest(
      dependencies,
      attempt,
      deadline
    );
    if (resend === 'after_delay') {
      const delayMs = Math.min(RESEND_DELAY_MS, deadline.getRemainingMs());
      await attempt.waitWhileRunning(() => delayMs === 0, delayMs);
    } else if (resend === 'immediately' && canResendImmediately) {
      canResendImmediately = false;
    } else {
      return;
    }
  }
}

export async function runInternetRoute(
  dependencies: OpenDependencies,
  attempt: AttemptMachine
): Promise<void> {
  const { options, state } = attempt;
  if (!(await waitUntilNeeded(dependencies, attempt))) return;
  attempt.updateState({ activeRoutes: [...state.activeRoutes, 'internet'] });

  while (await authorizeRequest(dependencies, attempt)) {
    const { verification } = state;
    await deliverRequest(dependencies, attempt);
    const result = state.results.internet;
    const reason = result?.type === 'refused' ? result.reason : null;
    if (
      reason === 'confirmation_required' &&
      !options.isVoice &&
      !state.wasInRange
    ) {
      attempt.stopAttempt({
        status: 'requires_confirmation',
        reason: 'unknown_direction',
      });
    }
    if (reason === 'biometric_required' && state.verification === 'none') {
      attempt.updateState({ verification: 'demanded' });
    }
    // Only the face prompt makes another delivery worthwhile.
    if (
      state.verification === verification &&
      !isPromptDue(dependencies, attempt)
    )
      return;
  }
}
