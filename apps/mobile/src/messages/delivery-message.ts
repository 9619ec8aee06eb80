import type { Gate } from '@gatepost/api-schema';
import {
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

/** Names the changes that the owner's gate has not received. Null if there are none. */
export function getUndeliveredMessage(
  state: ClientState,
  gate: Gate
): string | null {
  const changes = listUndeliveredChanges(state, gate.id)
    .filter((kind) => !listUnsupportedChanges(gate).includes(kind))
    .map((kind) => i18n.t(`delivery.changes.${kind}`))
    .join(i18n.t('delivery.separator'));
  if (changes === '') return null;
  // A controller with a failing card applies a change, but cannot acknowledge it.
  if (gate.faults.includes('storage'))
    return i18n.t('delivery.unsaved', { changes });
  return i18n.t('delivery.undelivered', {
    changes,
    advice:
      state.nearbyGateIds.includes(gate.id) ||
      isReachableOverInternet(state, gate.id)
        ? i18n.t('delivery.inProgress')
        : getDeliveryAdvice(state),
  });
}

/** The kinds of change that no policy can carry until the controller is updated. */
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
