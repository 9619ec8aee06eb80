import type { GateRow, ShareRow } from '@gatepost/db';
import {
  computeGrantValidity,
  createAccessWindow,
  isBiometricRequiredForRole,
  type AccessCredential,
  type AccessWindow,
} from '@gatepost/protocol';

export type CredentialShare = Pick<
  ShareRow,
  'id' | 'role' | 'startsAt' | 'endsAt' | 'weekdays' | 'dayStart' | 'dayEnd'
>;

export interface CredentialSource {
  gate: Pick<GateRow, 'timeZone' | 'guestBiometric'>;
  /** Null for the gate's owner. */
  share: CredentialShare | null;
  deviceId: string;
  seq: number;
  timeMs: number;
  /** Shortens the window, which costs one time zone look-up per day. */
  maxLifetimeMs?: number;
}

/**
 * Returns what a grant issued at `timeMs` allows. A share that has ended gets
 * an empty window, which `evaluateAccess` denies as expired. The share's
 * status is not considered.
 */
export function createCredential({
  gate,
  share,
  deviceId,
  seq,
  timeMs,
  maxLifetimeMs = Infinity,
}: CredentialSource): AccessCredential & { accessWindow: AccessWindow } {
  const role = share?.role ?? 'owner';
  const { notBeforeMs, notAfterMs } = computeGrantValidity({
    issuedAtMs: timeMs,
    startsAtMs: share?.startsAt?.getTime() ?? null,
    endsAtMs: share?.endsAt?.getTime() ?? null,
  }) ?? { notBeforeMs: timeMs, notAfterMs: timeMs };
  return {
    role,
    shareId: share?.id ?? null,
    deviceId,
    requireBiometric: isBiometricRequiredForRole(role, gate.guestBiometric),
    seq,
    accessWindow: createAccessWindow({
      notBeforeMs,
      notAfterMs: Math.min(
        notAfterMs,
        Math.max(timeMs, notBeforeMs) + maxLifetimeMs
      ),
      timeZone: gate.timeZone,
      weekdays: share?.weekdays ?? null,
      dayStart: share?.dayStart ?? null,
      dayEnd: share?.dayEnd ?? null,
    }),
  };
}
