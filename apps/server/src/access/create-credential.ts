import type { GateRow, ShareRow } from '@gatepost/db';
import {
  computeGrantValidity,
  createAccessWindow,
  isBiometricRequiredForRole,
  isWithinAccessWindow,
  type AccessCredential,
  type AccessWindow,
} from '@gatepost/protocol';
import { resolveGateRole } from './gate-role.ts';

export type CredentialShare = Pick<
  ShareRow,
  'id' | 'role' | 'startsAt' | 'endsAt' | 'weekdays' | 'dayStart' | 'dayEnd'
>;

export interface CredentialSource<Share extends CredentialShare> {
  session: { userId: string; deviceId: string };
  gate: Pick<
    GateRow,
    'ownerId' | 'controllerId' | 'timeZone' | 'guestBiometric'
  >;
  /** The user's shares of the gate. */
  shares: Share[];
  /** Of the gate's current policy. */
  seq: number;
}

export interface Credential extends AccessCredential {
  controllerId: string;
  userId: string;
  accessWindow: AccessWindow;
}

/** A share that has ended gets an empty window. `share` is null for an owner. */
function createGrantWindow(
  timeZone: string,
  share: CredentialShare | null,
  timeMs: number
): AccessWindow {
  const validity = computeGrantValidity({
    issuedAtMs: timeMs,
    startsAtMs: share?.startsAt?.getTime() ?? null,
    endsAtMs: share?.endsAt?.getTime() ?? null,
  }) ?? { notBeforeMs: timeMs, notAfterMs: timeMs };
  return createAccessWindow({
    ...validity,
    timeZone,
    weekdays: share?.weekdays ?? null,
    dayStart: share?.dayStart ?? null,
    dayEnd: share?.dayEnd ?? null,
  });
}

/** Whether `timeMs` is inside the share's dates and weekly schedule. */
export function isWithinShareLimits(
  timeZone: string,
  share: CredentialShare,
  timeMs: number
): boolean {
  const accessWindow = createGrantWindow(timeZone, share, timeMs);
  return isWithinAccessWindow(accessWindow, timeMs);
}

/**
 * Returns what the grants issued at `timeMs` allow: one credential for the
 * owner, and otherwise one per share, whatever its status.
 */
export function createCredentials<Share extends CredentialShare>(
  { session, gate, shares, seq }: CredentialSource<Share>,
  timeMs: number
): Credential[] {
  const { userId, deviceId } = session;
  const gateRole = resolveGateRole(gate, userId, shares);
  const entitlements =
    gateRole === 'owner'
      ? [{ role: gateRole, share: null }]
      : shares.map((share) => ({ role: share.role, share }));
  return entitlements.map(({ role, share }) => ({
    controllerId: gate.controllerId,
    userId,
    deviceId,
    role,
    shareId: share?.id ?? null,
    requireBiometric: isBiometricRequiredForRole(role, gate.guestBiometric),
    seq,
    accessWindow: createGrantWindow(gate.timeZone, share, timeMs),
  }));
}
