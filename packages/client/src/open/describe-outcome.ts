import { MAX_CLOCK_DRIFT_MS, type PulseAction } from '@gatepost/protocol';
import { describeTimeDenial } from '../access/access-status.ts';
import { getOfflineAccessWarning } from '../access/offline-access.ts';
import { findRadioFailure } from '../bluetooth/radio-failure.ts';
import { canRenewGrants } from '../maintenance/grant-renewal.ts';
import {
  createOpenFailure,
  type BluetoothRestriction,
  type OpenFailure,
  type OpenFailureCause,
  type OpenOutcome,
  type OpenSuccess,
} from '../outcomes/open-outcome.ts';
import type { Session } from '../state/client-state.ts';
import type { AttemptMachine } from './attempt-machine.ts';
import { checkAccess } from './check-access.ts';
import { findBluetoothRestriction } from './internet-availability.ts';
import type { OpenDependencies } from './open-dependencies.ts';
import type { PulseResult, Refusal, RouteResult } from './route-result.ts';

type OutcomeDependencies = Pick<
  OpenDependencies,
  'clock' | 'getState' | 'serverClock'
>;

const EFFECT_BY_ACTION = {
  toggle: 'toggled',
  stop: 'stopped',
  close: 'closing',
} as const satisfies Record<PulseAction, OpenSuccess['effect']>;

const CAUSE_BY_REFUSAL: Partial<Record<Refusal['reason'], OpenFailureCause>> = {
  revoked: { reason: 'access_revoked' },
  gate_removed: { reason: 'gate_removed' },
  signed_out: { reason: 'device_revoked' },
  superseded: { reason: 'grant_outdated' },
  clock_unset: { reason: 'controller_clock_unset' },
  invalid_grant: { reason: 'grant_rejected' },
  invalid_signature: { reason: 'grant_rejected' },
  wrong_gate: { reason: 'controller_reset' },
  not_claimed: { reason: 'controller_reset' },
  deadline_exceeded: { reason: 'controller_not_responding' },
  outcome_unknown: { reason: 'outcome_unknown' },
  action_not_allowed: { reason: 'controller_outdated' },
};

/** The outcome of an open without a signed-in session. */
export function describeSessionFailure(session: Session): OpenFailure {
  if (session.status === 'loading')
    return createOpenFailure('deadline_exceeded');
  if (session.status === 'locked') return createOpenFailure('phone_locked');
  const isRevoked =
    session.status === 'signed_out' && session.cause === 'session_ended';
  return createOpenFailure(isRevoked ? 'device_revoked' : 'signed_out');
}

function describePulse(
  attempt: AttemptMachine,
  { transport, action, ageMs }: PulseResult
): OpenSuccess {
  const { capabilities, motorInput, relayMs, type } = attempt.getGate();
  const success: OpenSuccess = { status: 'opened', transport };
  if (action) {
    success.effect = EFFECT_BY_ACTION[action];
  } else if (
    motorInput === 'toggle' &&
    !capabilities.includes('toggle_motor')
  ) {
    success.effect = 'toggled';
  }
  const isLockClosed = type === 'door' && ageMs >= relayMs;
  if (isLockClosed || ageMs > attempt.state.deadline.getElapsedMs()) {
    success.ageMs = ageMs;
  }
  return success;
}

/** Explains why the phone holds no valid grant. */
function describeInvalidGrant(
  dependencies: OutcomeDependencies,
  attempt: AttemptMachine
): OpenFailureCause {
  const { denial, grant } = checkAccess(dependencies, attempt);
  const gate = attempt.getGate();
  const credentials = dependencies.getState().credentials[gate.id];
  const timeMs = dependencies.serverClock.estimateTimeMs();
  if (denial) return denial;
  if (credentials?.grantRefusal) return { reason: 'grant_withheld' };
  if (getOfflineAccessWarning(gate, credentials, timeMs)?.type === 'missing') {
    return { reason: 'grant_missing' };
  }
  return { reason: grant ? 'grant_expired' : 'grant_outdated' };
}

function describeNoTransport(
  { getState }: OutcomeDependencies,
  attempt: AttemptMachine,
  restriction: BluetoothRestriction | undefined
): OpenFailureCause {
  const { bluetoothState, isOnline } = getState();
  const radioFailure = findRadioFailure(bluetoothState);
  if (!radioFailure && attempt.state.wasInRange) {
    return { reason: 'bluetooth_failed' };
  }
  const reason =
    radioFailure ?? (isOnline ? 'out_of_range' : 'out_of_range_and_offline');
  return restriction ? { reason, restriction } : { reason };
}

/** The server checks a share by the true time; a controller, a grant by its own clock. */
function describeTimeRefusal(
  dependencies: OutcomeDependencies,
  attempt: AttemptMachine,
  { reason, transport }: Refusal
): OpenFailureCause {
  const gate = attempt.getGate();
  const { denial, isGrantValid } = checkAccess(dependencies, attempt);
  if (transport === 'internet' && reason === 'expired') {
    return { reason: 'share_ended' };
  }
  if (denial) return denial;
  if (transport === 'bluetooth') {
    if (!isGrantValid) return describeInvalidGrant(dependencies, attempt);
    const offsetMs = attempt.state.answeredExchange?.clockOffsetMs ?? 0;
    if (
      reason !== 'outside_window' ||
      Math.abs(offsetMs) > MAX_CLOCK_DRIFT_MS
    ) {
      return { reason: 'controller_clock_wrong' };
    }
    const credentials = dependencies.getState().credentials[gate.id];
    const timeMs = dependencies.serverClock.estimateTimeMs();
    return describeTimeDenial(gate, credentials, timeMs);
  }
  // The cached share allows what the server refuses, and its refresh failed.
  return { reason: 'grant_outdated' };
}

function describeRefusal(
  dependencies: OutcomeDependencies,
  attempt: AttemptMachine,
  refusal: Refusal
): OpenFailureCause {
  const { reason, retryAfterMs = 0 } = refusal;
  switch (reason) {
    case 'not_started':
    case 'expired':
    case 'outside_window':
      return describeTimeRefusal(dependencies, attempt, refusal);
    case 'bluetooth_only':
      return describeNoTransport(dependencies, attempt, 'share');
    case 'controller_never_connected':
      return describeNoTransport(dependencies, attempt, 'no_wifi');
    case 'confirmation_required':
      return describeNoTransport(dependencies, attempt, 'unknown_direction');
    case 'storage_failure':
      return { reason, retryAfterMs };
    default:
      // An owner has no share that could be revoked.
      return reason === 'revoked' &&
        attempt.getGate().role === 'owner' &&
        refusal.transport === 'bluetooth'
        ? { reason: 'device_revoked' }
        : (CAUSE_BY_REFUSAL[reason] ?? { reason: 'controller_error' });
  }
}

/** Explains an attempt to which neither the controller nor the server gave an answer. */
function describeNoAnswer(
  dependencies: OutcomeDependencies,
  attempt: AttemptMachine,
  result: RouteResult | undefined
): OpenFailureCause {
  const { deadline, results, wasInRange } = attempt.state;
  const gate = attempt.getGate();
  const { denial, isGrantValid } = checkAccess(dependencies, attempt);
  if (denial) return denial;
  // In range or not, only the server can replace this grant.
  const needsServer = wasInRange
    ? !results.bluetooth
    : !(gate.hasConnected && canRenewGrants(gate)) && !results.internet;
  if (!isGrantValid && needsServer) {
    return describeInvalidGrant(dependencies, attempt);
  }
  if (result?.type === 'undelivered' && result.transport === 'internet') {
    return { reason: result.reason };
  }
  if (!result && deadline.getRemainingMs() === 0) {
    return { reason: 'deadline_exceeded' };
  }
  const restriction = findBluetoothRestriction(dependencies, attempt);
  return describeNoTransport(dependencies, attempt, restriction);
}

function describeNoPulse(
  dependencies: OutcomeDependencies,
  attempt: AttemptMachine,
  result: RouteResult | undefined
): OpenOutcome {
  if (attempt.state.localOutcome) return attempt.state.localOutcome;
  if (result?.type !== 'refused') {
    return createOpenFailure(describeNoAnswer(dependencies, attempt, result));
  }
  const { reason } = result;
  switch (reason) {
    case 'rate_limited':
      return { status: reason };
    case 'already_open':
    case 'already_closed':
    case 'already_moving':
    case 'not_moving':
      return { status: 'unchanged', reason };
    default:
      return createOpenFailure(describeRefusal(dependencies, attempt, result));
  }
}

/** Turns the selected `result` of a stopped attempt into what the user is told. */
export function describeOutcome(
  dependencies: OutcomeDependencies & Pick<OpenDependencies, 'isActive'>,
  attempt: AttemptMachine,
  result: RouteResult | undefined
): OpenOutcome {
  if (result?.type === 'opened') return describePulse(attempt, result);
  if (!dependencies.isActive()) {
    return describeSessionFailure(dependencies.getState().session);
  }
  const outcome = describeNoPulse(dependencies, attempt, result);
  const unresolvedRequest = attempt.requests
    .listRequests()
    .find(({ status }) => status !== 'answered');
  if (!unresolvedRequest || outcome.status === 'failed') return outcome;
  // Only a failure can warn that another request may have fired the relay.
  return createOpenFailure(
    unresolvedRequest.transport === 'internet'
      ? 'server_unreachable'
      : 'bluetooth_failed'
  );
}
