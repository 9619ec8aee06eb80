import type { RefusalReason, Role } from '../enums.ts';
import { OPEN_RATE_LIMIT_MS } from '../limits.ts';
import { isWithinAccessWindow, type AccessWindow } from './access-window.ts';

export const ACCESS_DENIAL_REASONS = [
  'gate_removed',
  'revoked',
  'superseded',
  'clock_unset',
  'not_started',
  'expired',
  'outside_window',
  'biometric_required',
] as const satisfies readonly RefusalReason[];
export type AccessDenialReason = (typeof ACCESS_DENIAL_REASONS)[number];

/** Who asks, as the server knew them at `seq`. A `Grant` is one. */
export interface AccessCredential {
  role: Role;
  /** Null for the owner. */
  shareId: string | null;
  deviceId: string;
  requireBiometric: boolean;
  seq: number;
  /** Null only for an open command, whose window the server has checked. */
  accessWindow: AccessWindow | null;
}

/** The part of a `ControllerPolicy` that decides access. */
export interface AccessPolicy {
  seq: number;
  guestBiometric: boolean;
  isRemoved: boolean;
  revocations: readonly { id: string }[];
  narrowings?: readonly { shareId: string; minSeq: number }[];
}

export interface AccessRequest {
  credential: AccessCredential;
  policy: AccessPolicy | null;
  /** While `isClockSet` is false, a lower bound of the time. */
  timeMs: number;
  /** False only on a controller whose RTC lost the time. */
  isClockSet: boolean;
  userVerified: boolean;
}

export type AccessDecision =
  { isAllowed: true } | { isAllowed: false; reason: AccessDenialReason };

export function isBiometricRequiredForRole(
  role: Role,
  guestBiometric: boolean
): boolean {
  return role === 'guest' && guestBiometric;
}

/** The newer of the credential and the policy decides. */
function isBiometricRequired(
  credential: Pick<AccessCredential, 'role' | 'requireBiometric' | 'seq'>,
  policy: Pick<AccessPolicy, 'seq' | 'guestBiometric'> | null
): boolean {
  if (policy === null || policy.seq < credential.seq) {
    return credential.requireBiometric;
  }
  // Equal `seq` values disagree only after a database restore: fail closed.
  return (
    isBiometricRequiredForRole(credential.role, policy.guestBiometric) ||
    (policy.seq === credential.seq && credential.requireBiometric)
  );
}

function findTimeDenial({
  credential: { accessWindow, role },
  timeMs,
  isClockSet,
}: AccessRequest): AccessDenialReason | null {
  if (accessWindow === null) return null;
  if (timeMs >= accessWindow.notAfterMs) return 'expired';
  if (!isClockSet) return role === 'owner' ? null : 'clock_unset';
  if (timeMs < accessWindow.notBeforeMs) return 'not_started';
  return isWithinAccessWindow(accessWindow, timeMs) ? null : 'outside_window';
}

function findDenial(request: AccessRequest): AccessDenialReason | null {
  const { credential, policy, userVerified } = request;
  if (policy?.isRemoved) return 'gate_removed';
  const isRevoked = policy?.revocations.some(
    ({ id }) => id === credential.shareId || id === credential.deviceId
  );
  if (isRevoked) return 'revoked';
  const isSuperseded = policy?.narrowings?.some(
    ({ shareId, minSeq }) =>
      shareId === credential.shareId && credential.seq < minSeq
  );
  if (isSuperseded) return 'superseded';
  const timeDenial = findTimeDenial(request);
  if (timeDenial !== null) return timeDenial;
  return !userVerified && isBiometricRequired(credential, policy)
    ? 'biometric_required'
    : null;
}

/**
 * The access rule of the app, the server and the controller.
 * `biometric_required` is checked last, so it means that a passed prompt is
 * all that the request lacks.
 */
export function evaluateAccess(request: AccessRequest): AccessDecision {
  const reason = findDenial(request);
  return reason === null ? { isAllowed: true } : { isAllowed: false, reason };
}

/**
 * Both arguments come from one clock. The absolute difference keeps a clock
 * that was set back from blocking opens until it catches up.
 */
export function isOpenRateLimited(
  lastOpenMs: number | null,
  timeMs: number
): boolean {
  return (
    lastOpenMs !== null && Math.abs(timeMs - lastOpenMs) < OPEN_RATE_LIMIT_MS
  );
}
