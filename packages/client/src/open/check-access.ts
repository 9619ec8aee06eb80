import type { Gate } from '@gatepost/api-schema';
import { isBiometricRequiredForRole } from '@gatepost/protocol';
import { getAccessStatus, type AccessStatus } from '../access/access-status.ts';
import type { CachedGrant } from '../access/decode-credentials.ts';
import { listEntitlements, type Entitlement } from '../access/entitlements.ts';
import type { OpenFailureCause } from '../outcomes/open-outcome.ts';
import { findGate } from '../state/selectors.ts';
import type { AttemptMachine } from './attempt-machine.ts';
import type { OpenDependencies } from './open-dependencies.ts';

type AccessDependencies = Pick<
  OpenDependencies,
  'clock' | 'getState' | 'serverClock'
>;

/** What the cached state says about one attempt. */
export interface CachedAccess {
  denial: OpenFailureCause | null;
  /**
   * The grant for a Bluetooth request. An expired one is used if there is no
   * valid one, because the phone's clock can be wrong.
   */
  grant: CachedGrant | null;
  isGrantValid: boolean;
  needsBiometric: boolean;
  isBluetoothOnly: boolean;
}

const REASON_BY_ENDED_ACCESS = {
  ended: 'share_ended',
  revoked: 'access_revoked',
  gate_removed: 'gate_removed',
} as const;

/**
 * The stored offset is wrong if the phone's clock was corrected since it was
 * measured. Without a recent sample, either time may therefore be the true one.
 */
function listPossibleTimesMs({
  clock,
  serverClock,
}: AccessDependencies): number[] {
  const timeMs = serverClock.estimateTimeMs();
  return serverClock.getLowerBoundMs() === null
    ? [timeMs, clock.getTimeMs()]
    : [timeMs];
}

function rankAccess(access: AccessStatus): number {
  if (access.status === 'denied') return 0;
  return access.grant ? 2 : 1;
}

function findLastExpiredGrant(
  entitlements: Entitlement[],
  timeMs: number
): CachedGrant | null {
  const [grant] = entitlements
    .flatMap((entitlement) => entitlement.grant ?? [])
    .filter(({ accessWindow }) => accessWindow.notAfterMs <= timeMs)
    .sort((a, b) => b.accessWindow.notAfterMs - a.accessWindow.notAfterMs);
  return grant ?? null;
}

function checkShares(
  dependencies: AccessDependencies,
  gate: Gate
): CachedAccess {
  const state = dependencies.getState();
  const deniedAccess = {
    grant: null,
    isGrantValid: false,
    needsBiometric: isBiometricRequiredForRole(gate.role, gate.guestBiometric),
    isBluetoothOnly: false,
  };

  if (!findGate(state, gate.id)) {
    const endedAccess = state.endedAccess[gate.id];
    const denial: OpenFailureCause = {
      reason: endedAccess
        ? REASON_BY_ENDED_ACCESS[endedAccess.reason]
        : 'unknown_gate',
    };
    return { ...deniedAccess, denial };
  }

  // The most permissive result leaves the decision to the controller or server.
  const credentials = state.credentials[gate.id];
  const timesMs = listPossibleTimesMs(dependencies);
  const access = timesMs
    .map((timeMs) => getAccessStatus(gate, credentials, timeMs))
    .reduce((a, b) => (rankAccess(b) > rankAccess(a) ? b : a));
  const expiredGrant = findLastExpiredGrant(
    listEntitlements(gate, credentials),
    Math.max(...timesMs)
  );
  if (access.status === 'denied') {
    const { denial } = access;
    const grant = denial.reason === 'share_ended' ? expiredGrant : null;
    return { ...deniedAccess, denial, grant };
  }
  return {
    ...access,
    denial: null,
    grant: access.grant ?? expiredGrant,
    isGrantValid: access.grant !== null,
  };
}

export function checkAccess(
  dependencies: AccessDependencies,
  attempt: AttemptMachine
): CachedAccess {
  const gate = attempt.getGate();
  const shares = gate.shares.filter(
    ({ id }) => !attempt.state.revokedShareIds.includes(id)
  );
  const access = checkShares(dependencies, { ...gate, shares });
  if (!attempt.options.isPhoneLocked) return access;
  const lockedAccess = checkShares(dependencies, {
    ...gate,
    shares: shares.filter(({ role }) => role !== 'guest'),
  });
  if (!lockedAccess.denial) return lockedAccess;
  const denial = access.denial ?? { reason: 'phone_locked' };
  return { ...lockedAccess, denial, grant: null };
}

/** Whether the owner may have changed the dates behind `denial` since the last refresh. */
export function isDateDenial(denial: OpenFailureCause): boolean {
  return denial.reason === 'share_ended' || denial.reason === 'not_started';
}
