import type { Gate } from '@gatepost/api-schema';
import {
  getOfflineAccessWarning,
  isReachableOverInternet,
  listUndeliveredChanges,
  type ClientState,
} from '@gatepost/client';
import { i18n } from '../i18n/i18n.ts';

/** How the owner's phone can deliver a change to a controller. */
export function getDeliveryAdvice({
  bluetoothState,
  isLocationOff,
}: ClientState): string {
  const condition =
    bluetoothState === 'on' && isLocationOff ? 'location_off' : bluetoothState;
  return i18n.t(
    `delivery.advice.${condition === 'unknown' ? 'on' : condition}`
  );
}

function getGateAdvice(state: ClientState, gate: Gate, timeMs: number): string {
  if (isReachableOverInternet(state, gate.id)) return '';
  const hasUnsentRevocation = state.offlineRevocations.some(
    ({ gateId, isReceivedByServer, isReceivedByGate }) =>
      gateId === gate.id && !isReceivedByServer && !isReceivedByGate
  );
  const warning = getOfflineAccessWarning(
    gate,
    state.credentials[gate.id],
    timeMs
  );
  const canRevokeOffline =
    gate.capabilities.includes('owner_revocation') &&
    (!warning || warning.type === 'expiring');
  if (hasUnsentRevocation && !canRevokeOffline)
    return i18n.t('delivery.needsServer');
  return state.nearbyGateIds.includes(gate.id)
    ? i18n.t('delivery.nearby')
    : getDeliveryAdvice(state);
}

/** Names the changes that the owner's gate has not received. Null if there are none. */
export function getUndeliveredMessage(
  state: ClientState,
  gate: Gate,
  timeMs: number
): string | null {
  const changes = listUndeliveredChanges(state, gate.id)
    .filter((kind) => !listUnsupportedChanges(gate).includes(kind))
    .map((kind) => i18n.t(`delivery.changes.${kind}`))
    .join(i18n.t('delivery.separator'));
  if (changes === '') return null;
  // A controller with a failing card applies a change, but cannot acknowledge it.
  if (gate.faults.includes('storage'))
    return i18n.t('delivery.unsaved', { changes });
  const advice = getGateAdvice(state, gate, timeMs);
  return i18n.t('delivery.undelivered', { changes, advice }).trim();
}

/** The kinds of change that no policy can encode until the controller is updated. */
export function listUnsupportedChanges(gate: Gate): string[] {
  const { capabilities, undeliveredChanges } = gate;
  return undeliveredChanges
    .filter(
      ({ kind, seq }) =>
        seq === null &&
        (kind === 'setting' ||
          (kind === 'narrowing' && !capabilities.includes(kind)))
    )
    .map(({ kind }) => kind);
}
