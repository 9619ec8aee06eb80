import type { Gate } from '@gatepost/api-schema';
import {
  getExpectedAccess,
  getGatePosition,
  getOfflineAccessWarning,
  type ExpectedAccess,
  type ClientState,
} from '@gatepost/client';
import { DAY_MS, isBiometricRequiredForRole } from '@gatepost/protocol';
import { i18n } from '../i18n/i18n.ts';
import { formatRelativeGateTime } from '../time/gate-time.ts';
import {
  getUndeliveredMessage,
  listUnsupportedChanges,
} from './delivery-message.ts';
import { getOpenFailureMessage } from './open-outcome-message.ts';

export type GateNoticeName =
  | 'position'
  | 'access'
  | 'lastDay'
  | 'nearbyOnly'
  | 'face'
  | 'offlineAccess'
  | 'undelivered'
  | 'needsUpdate';

function getStalePositionMessage(
  state: ClientState,
  gate: Gate,
  timeMs: number
): string | null {
  const reading = getGatePosition(state, gate.id, timeMs);
  if (!reading || reading.isLive || reading.position === 'unknown') return null;
  return i18n.t(`stalePositions.${reading.position}`, {
    time: formatRelativeGateTime(reading.observedAtMs, gate.timeZone, timeMs),
  });
}

function getAccessMessage(
  access: ExpectedAccess,
  timeMs: number
): string | null {
  if (access.status === 'allowed') return null;
  const { denial } = access;
  return denial.reason === 'not_started' || denial.reason === 'outside_window'
    ? getOpenFailureMessage(denial, timeMs)
    : i18n.t(`open:failures.${denial.reason}.title`);
}

/** When the shares that cover `timeMs` without a gap end; `timeMs` if none does. */
function getAccessEndMs({ shares }: Gate, timeMs: number): number {
  const periods = shares
    .map(({ startsAt, endsAt }) => ({
      startMs: startsAt === null ? 0 : Date.parse(startsAt),
      endMs: endsAt === null ? Infinity : Date.parse(endsAt),
    }))
    .sort((first, second) => first.startMs - second.startMs);
  return periods.reduce(
    (accessEndMs, { startMs, endMs }) =>
      startMs <= accessEndMs ? Math.max(accessEndMs, endMs) : accessEndMs,
    timeMs
  );
}

function getLastDayMessage(gate: Gate, timeMs: number): string | null {
  const endMs = getAccessEndMs(gate, timeMs);
  if (endMs === timeMs || endMs - timeMs > DAY_MS) return null;
  return i18n.t('notices.lastDay', {
    time: formatRelativeGateTime(endMs, gate.timeZone, timeMs),
  });
}

/** The client renews through the server, or through a controller that is online. */
export function canRenewGrants(state: ClientState, gate: Gate): boolean {
  return (
    (state.isOnline && state.isServerReachable) ||
    (gate.online && gate.capabilities.includes('renewal'))
  );
}

function getOfflineAccessMessage(
  state: ClientState,
  gate: Gate,
  timeMs: number
): string | null {
  const credentials = state.credentials[gate.id];
  const formatTime = (endMs: number): string =>
    formatRelativeGateTime(endMs, gate.timeZone, timeMs);
  if (credentials?.grantRefusal) {
    return i18n.t('notices.grantRefused', {
      time: formatTime(Date.parse(credentials.grantRefusal.until)),
    });
  }

  const warning = getOfflineAccessWarning(gate, credentials, timeMs);
  if (!warning || canRenewGrants(state, gate)) return null;
  return warning.type === 'expiring'
    ? i18n.t('notices.offlineAccess.expiring', {
        time: formatTime(warning.endsAtMs),
      })
    : i18n.t(`notices.offlineAccess.${warning.type}`);
}

function getUpdateMessage(gate: Gate): string | null {
  if (listUnsupportedChanges(gate).includes('narrowing'))
    return i18n.t('notices.narrowingUnsupported');
  const isMotorUnsupported =
    gate.motorInput === 'toggle' && !gate.capabilities.includes('toggle_motor');
  return gate.role === 'owner' && isMotorUnsupported
    ? i18n.t('notices.motorUnsupported')
    : null;
}

/** What the user should know before arriving at the gate. A null value is omitted. */
export function getGateNoticeMessages(
  state: ClientState,
  gate: Gate,
  timeMs: number
): Record<GateNoticeName, string | null> {
  const access = getExpectedAccess(state, gate, timeMs);
  const { needsBiometric, isBluetoothOnly } =
    access.status === 'allowed'
      ? access
      : {
          needsBiometric: isBiometricRequiredForRole(
            gate.role,
            gate.guestBiometric
          ),
          isBluetoothOnly: gate.shares[0]?.isBluetoothOnly,
        };
  const hasEnded =
    access.status === 'denied' &&
    access.denial.reason !== 'not_started' &&
    access.denial.reason !== 'outside_window';
  return {
    position: getStalePositionMessage(state, gate, timeMs),
    access: getAccessMessage(access, timeMs),
    lastDay: hasEnded ? null : getLastDayMessage(gate, timeMs),
    nearbyOnly:
      isBluetoothOnly && !hasEnded ? i18n.t('notices.nearbyOnly') : null,
    face: needsBiometric && !hasEnded ? i18n.t('notices.faceRequired') : null,
    offlineAccess: hasEnded
      ? null
      : getOfflineAccessMessage(state, gate, timeMs),
    undelivered: getUndeliveredMessage(state, gate, timeMs),
    needsUpdate: getUpdateMessage(gate),
  };
}

/** Whether any of `gates` may be opened now, and each of those has a valid grant. */
export function canOpenOffline(
  state: ClientState,
  gates: readonly Gate[],
  timeMs: number
): boolean {
  const grants = gates.flatMap((gate) => {
    const access = getExpectedAccess(state, gate, timeMs);
    return access.status === 'allowed' ? [access.grant] : [];
  });
  return grants.length > 0 && !grants.includes(null);
}
