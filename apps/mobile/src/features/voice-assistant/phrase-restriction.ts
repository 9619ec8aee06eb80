import type { Gate } from '@gatepost/api-schema';
import type { BluetoothRestriction } from '@gatepost/client';

/** Why the gate's phrase can never use the internet; null if it can. */
export function findPhraseRestriction(
  gate: Gate
): Exclude<BluetoothRestriction, 'action'> | null {
  if (!gate.hasConnected) return 'no_wifi';
  const isMember = gate.role !== 'owner';
  if (isMember && gate.shares.every((share) => share.isBluetoothOnly)) {
    return 'share';
  }
  const mayClose = gate.motorInput === 'toggle' && !gate.hasSensor;
  return mayClose ? 'unknown_direction' : null;
}
