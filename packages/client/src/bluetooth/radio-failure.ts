import type { BluetoothState } from '../ports/bluetooth-central.ts';

/** The reason code for a state that the user can change in Settings. */
export function findRadioFailure(
  state: BluetoothState
): 'bluetooth_off' | 'bluetooth_denied' | null {
  if (state === 'off') return 'bluetooth_off';
  return state === 'denied' || state === 'undetermined'
    ? 'bluetooth_denied'
    : null;
}
