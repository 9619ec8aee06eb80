import type { Gate } from '@gatepost/api-schema';
import {
  DAY_MS,
  GRANT_BACKDATE_MS,
  GRANT_REFRESH_AGE_MS,
} from '@gatepost/protocol';
import type { GateCredentials } from '../state/client-state.ts';
import { listEntitlements } from './entitlements.ts';

const EXPIRY_WARNING_PERIOD_MS = 2 * DAY_MS;

export type OfflineAccessWarning =
  { type: 'expiring'; endsAtMs: number } | { type: 'expired' | 'missing' };

/**
 * Warns when no grant is cached, or when the cached grants end, or have ended,
 * before the access itself does, so that going online would extend them.
 */
export function getOfflineAccessWarning(
  gate: Gate,
  credentials: GateCredentials | undefined,
  timeMs: number
): OfflineAccessWarning | null {
  const entitlements = listEntitlements(gate, credentials).filter(
    ({ endsAtMs }) => timeMs < endsAtMs
  );
  if (entitlements.length === 0) return null;
  if (entitlements.every(({ grant }) => !grant)) return { type: 'missing' };
  const grantEndTimesMs = entitlements.flatMap(({ grant, endsAtMs }) =>
    grant && grant.accessWindow.notAfterMs < endsAtMs
      ? [grant.accessWindow.notAfterMs]
      : []
  );
  const endsAtMs = Math.min(...grantEndTimesMs);
  if (endsAtMs <= timeMs) return { type: 'expired' };
  return endsAtMs - timeMs <= EXPIRY_WARNING_PERIOD_MS
    ? { type: 'expiring', endsAtMs }
    : null;
}

export function needsGrantRefresh(
  gate: Gate,
  credentials: GateCredentials | undefined,
  timeMs: number
): boolean {
  return (
    !credentials ||
    // A database restore can lower `seq`.
    credentials.seq !== gate.seq ||
    // The server's clock was set back, so the grants have not started.
    timeMs < credentials.refreshedAtMs - GRANT_BACKDATE_MS ||
    timeMs - credentials.refreshedAtMs >= GRANT_REFRESH_AGE_MS ||
    listEntitlements(gate, credentials).some(({ grant }) => !grant)
  );
}
