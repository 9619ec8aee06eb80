import type { Gate } from '@gatepost/api-schema';
import {
  evaluateAccess,
  getUtcOffsetMinutes,
  isBiometricRequiredForRole,
  type AccessDenialReason,
  type AccessPolicy,
} from '@gatepost/protocol';
import type { AccessDenial } from '../outcomes/open-outcome.ts';
import type { GateCredentials } from '../state/client-state.ts';
import { decodeCredentials, type CachedGrant } from './decode-credentials.ts';
import { listEntitlements, type Entitlement } from './entitlements.ts';

export interface AllowedAccess {
  status: 'allowed';
  needsBiometric: boolean;
  /** True if every usable share has `isBluetoothOnly`. */
  isBluetoothOnly: boolean;
  /** Null if no cached grant is valid: only the server can then decide. */
  grant: CachedGrant | null;
}

export type AccessStatus =
  AllowedAccess | { status: 'denied'; denial: AccessDenial };

/** A share that had started at the last refresh has started, whatever `timeMs` is. */
function listCurrentEntitlements(
  gate: Gate,
  credentials: GateCredentials | undefined,
  timeMs: number
): Entitlement[] {
  const latestTimeMs = Math.max(timeMs, credentials?.refreshedAtMs ?? timeMs);
  return listEntitlements(gate, credentials).filter(
    ({ startsAtMs, endsAtMs }) =>
      startsAtMs <= latestTimeMs && timeMs < endsAtMs
  );
}

/** The gate list can be newer than the signed policy, or older. */
function getNewestPolicy(
  gate: Gate,
  credentials: GateCredentials | undefined
): AccessPolicy {
  const { policy } = decodeCredentials(credentials);
  if (policy && policy.seq >= gate.seq) return policy;
  return {
    seq: gate.seq,
    guestBiometric: gate.guestBiometric,
    isRemoved: false,
    revocations: policy?.revocations ?? [],
    narrowings: policy?.narrowings,
  };
}

function findGrantDenial(
  grant: CachedGrant,
  policy: AccessPolicy,
  timeMs: number
): AccessDenialReason | null {
  // The grant of a started share begins before its issue. An earlier `timeMs`
  // proves the phone's clock wrong, so the controller checks the window.
  const isClockBehind = timeMs < grant.accessWindow.notBeforeMs;
  const decision = evaluateAccess({
    credential: isClockBehind ? { ...grant, accessWindow: null } : grant,
    policy,
    timeMs,
    isClockSet: true,
    userVerified: false,
  });
  return decision.isAllowed ? null : decision.reason;
}

/** Prefers access without a prompt, after access that works offline. */
function rankAccess({ grant, needsBiometric }: AllowedAccess): number {
  return (grant ? 0 : 2) + (needsBiometric ? 1 : 0);
}

/** Explains why the user's shares do not allow an open at `timeMs`. */
export function describeTimeDenial(
  gate: Gate,
  credentials: GateCredentials | undefined,
  timeMs: number
): AccessDenial {
  const current = listCurrentEntitlements(gate, credentials, timeMs);
  if (current.length > 0) {
    const accessWindow = current.find(({ grant }) => grant)?.grant
      ?.accessWindow;
    return {
      reason: 'outside_window',
      schedules: current.map(({ schedule }) => schedule),
      timeZone: gate.timeZone,
      utcOffsetMinutes: accessWindow
        ? getUtcOffsetMinutes(accessWindow, timeMs)
        : null,
    };
  }
  const startTimesMs = listEntitlements(gate, credentials)
    .map(({ startsAtMs }) => startsAtMs)
    .filter((startsAtMs) => startsAtMs > timeMs);
  return startTimesMs.length > 0
    ? {
        reason: 'not_started',
        startsAtMs: Math.min(...startTimesMs),
        timeZone: gate.timeZone,
      }
    : { reason: 'share_ended' };
}

/** Whether the cached state allows an open at the server time `timeMs`. */
export function getAccessStatus(
  gate: Gate,
  credentials: GateCredentials | undefined,
  timeMs: number
): AccessStatus {
  const policy = getNewestPolicy(gate, credentials);
  const current = listCurrentEntitlements(gate, credentials, timeMs);
  const candidates: AllowedAccess[] = [];
  let revokedCount = 0;

  for (const { role, grant, isBluetoothOnly } of current) {
    const reason = grant ? findGrantDenial(grant, policy, timeMs) : 'expired';
    if (reason === 'expired' || reason === 'superseded') {
      candidates.push({
        status: 'allowed',
        needsBiometric: isBiometricRequiredForRole(role, policy.guestBiometric),
        isBluetoothOnly,
        grant: null,
      });
    } else if (reason === null || reason === 'biometric_required') {
      candidates.push({
        status: 'allowed',
        needsBiometric: reason !== null,
        isBluetoothOnly,
        grant: grant ?? null,
      });
    } else if (reason !== 'outside_window') {
      revokedCount += 1;
    }
  }

  const [preferredAccess] = candidates.sort(
    (a, b) => rankAccess(a) - rankAccess(b)
  );
  if (preferredAccess) {
    const isBluetoothOnly = candidates.every((item) => item.isBluetoothOnly);
    return { ...preferredAccess, isBluetoothOnly };
  }
  return {
    status: 'denied',
    denial:
      revokedCount > 0 && revokedCount === current.length
        ? { reason: 'access_revoked' }
        : describeTimeDenial(gate, credentials, timeMs),
  };
}
