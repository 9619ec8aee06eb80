import type { Gate } from '@gatepost/api-schema';
import {
  getAccessStatus,
  getOfflineAccessWarning,
  type ClientState,
} from '@gatepost/client';
import { isBiometricRequiredForRole } from '@gatepost/protocol';
import { i18n } from '../i18n/i18n.ts';
import { formatRelativeTime } from '../time/format-relative-time.ts';
import { getOpenFailureMessage } from './open-outcome-message.ts';

/** What the user should know before arriving at the gate. Null: nothing. */
export interface GateNoticeMessages {
  access: string | null;
  face: string | null;
  offlineAccess: string | null;
}

export function getGateNoticeMessages(
  state: ClientState,
  gate: Gate,
  timeMs: number
): GateNoticeMessages {
  const credentials = state.credentials[gate.id];
  const messages: GateNoticeMessages = {
    access: null,
    face: null,
    offlineAccess: null,
  };

  const access = getAccessStatus(gate, credentials, timeMs);
  if (access.status === 'denied') {
    const { denial } = access;
    messages.access =
      denial.reason === 'not_started' || denial.reason === 'outside_window'
        ? getOpenFailureMessage(denial, timeMs)
        : i18n.t(`open:failures.${denial.reason}.title`);
  }

  const needsBiometric =
    access.status === 'allowed'
      ? access.needsBiometric
      : isBiometricRequiredForRole(gate.role, gate.guestBiometric);
  if (needsBiometric) messages.face = i18n.t('notices.faceRequired');

  const warning = getOfflineAccessWarning(gate, credentials, timeMs);
  // While the server is reachable, the client is already renewing the grants.
  if (warning && !(state.isOnline && state.isServerReachable)) {
    messages.offlineAccess =
      warning.type === 'expired'
        ? i18n.t('notices.offlineAccessExpired')
        : i18n.t('notices.offlineAccessExpiring', {
            time: formatRelativeTime(warning.endsAtMs, timeMs),
          });
  }
  return messages;
}
