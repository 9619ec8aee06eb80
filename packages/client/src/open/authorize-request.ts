import { MINUTE_MS } from '@gatepost/protocol';
import {
  createOpenFailure,
  type ConfirmationRequest,
  type OpenOptions,
} from '../outcomes/open-outcome.ts';
import { createDeadline } from './attempt-deadline.ts';
import { ATTEMPT_TIMEOUT_MS, type AttemptMachine } from './attempt-machine.ts';
import {
  checkAccess,
  isDateDenial,
  type CachedAccess,
} from './check-access.ts';
import { isInternetAvailable, mayCloseDoor } from './internet-availability.ts';
import type { OpenDependencies } from './open-dependencies.ts';

type AuthorizationDependencies = Pick<
  OpenDependencies,
  'appState' | 'biometrics' | 'clock' | 'getState' | 'serverClock'
>;

const PROMPT_TIMEOUT_MS = MINUTE_MS;

export function canShowPrompt(
  { appState }: Pick<OpenDependencies, 'appState'>,
  options: OpenOptions
): boolean {
  return options.canPrompt ?? appState.isInForeground();
}

/** A refresh or the other route can make this true after `authorizeRequest`. */
export function isPromptDue(
  dependencies: Pick<OpenDependencies, 'clock' | 'getState' | 'serverClock'>,
  attempt: AttemptMachine
): boolean {
  const { phase, verification } = attempt.state;
  return (
    phase === 'prompting' ||
    verification === 'demanded' ||
    (verification === 'none' &&
      checkAccess(dependencies, attempt).needsBiometric)
  );
}

/** Shows the face prompt, and stops the attempt unless it passes in time. */
async function verifyUser(
  dependencies: AuthorizationDependencies,
  attempt: AttemptMachine
): Promise<void> {
  const { biometrics, clock } = dependencies;
  const { deadlineMs } = attempt.options;
  if (!canShowPrompt(dependencies, attempt.options)) {
    return attempt.stopAttempt({ status: 'requires_foreground' });
  }

  attempt.showStage('biometric');
  attempt.updateState({
    phase: 'prompting',
    deadline: createDeadline(clock, PROMPT_TIMEOUT_MS, deadlineMs),
  });
  const outcome = await biometrics.verifyUser(attempt.getGate().name);
  if (!attempt.isRunning()) {
    return attempt.stopAttempt(createOpenFailure('request_expired'));
  }
  if (outcome !== 'passed') {
    return attempt.stopAttempt(createOpenFailure(`biometric_${outcome}`));
  }
  attempt.updateState({
    phase: 'running',
    verification: 'passed',
    deadline: createDeadline(clock, ATTEMPT_TIMEOUT_MS, deadlineMs),
  });
  attempt.showStage('connecting', 'bluetooth');
}

/** Why a tap must be confirmed if the gate turns out not to be in range. */
function findConfirmationReason(
  dependencies: AuthorizationDependencies,
  attempt: AttemptMachine
): ConfirmationRequest['reason'] | null {
  const { isConfirmed, isVoice } = attempt.options;
  if (isConfirmed || isVoice || attempt.state.wasInRange) return null;
  if (!isInternetAvailable(dependencies, attempt)) return null;
  if (mayCloseDoor(dependencies, attempt)) return 'unknown_direction';
  const { confirmsRemoteOpen } = dependencies.getState().preferences;
  return confirmsRemoteOpen ? 'not_nearby' : null;
}

/**
 * Stops the attempt on a denial that neither the pending refresh nor the
 * controller can overrule. Resolves with null if the attempt has stopped.
 */
export async function enforceCachedAccess(
  dependencies: AuthorizationDependencies,
  attempt: AttemptMachine
): Promise<CachedAccess | null> {
  let access = checkAccess(dependencies, attempt);
  if (
    access.denial &&
    isDateDenial(access.denial) &&
    attempt.state.refreshStatus === 'pending'
  ) {
    await attempt.waitWhileRunning(
      ({ refreshStatus }) => refreshStatus !== 'pending'
    );
    access = checkAccess(dependencies, attempt);
  }
  const isRefreshed = attempt.state.refreshStatus === 'succeeded';
  if (access.denial && (isRefreshed || !access.grant)) {
    attempt.stopAttempt(createOpenFailure(access.denial));
  }
  return attempt.isRunning() ? access : null;
}

/**
 * The checks before each open request on either route: access, the user's
 * confirmation and the face prompt. A check that takes time restarts all three.
 * Resolves with null if the attempt has stopped.
 */
export async function authorizeRequest(
  dependencies: AuthorizationDependencies,
  attempt: AttemptMachine
): Promise<CachedAccess | null> {
  const { state } = attempt;
  for (;;) {
    const access = await enforceCachedAccess(dependencies, attempt);
    if (!access || !attempt.isRunning()) return null;
    const reason = findConfirmationReason(dependencies, attempt);

    if (state.phase === 'prompting') {
      await attempt.waitWhileRunning(({ phase }) => phase !== 'prompting');
    } else if (reason && state.bluetoothStatus === 'searching') {
      await attempt.waitWhileRunning(
        ({ bluetoothStatus }) => bluetoothStatus !== 'searching'
      );
    } else if (reason) {
      attempt.stopAttempt({ status: 'requires_confirmation', reason });
    } else if (isPromptDue(dependencies, attempt)) {
      await verifyUser(dependencies, attempt);
    } else {
      return access;
    }
  }
}
