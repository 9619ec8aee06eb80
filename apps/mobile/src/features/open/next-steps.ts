import type { OpenFailureReason } from '@gatepost/client';

/** Another attempt would fail in the same way. */
const FINAL_REASONS: readonly OpenFailureReason[] = [
  'outside_window',
  'not_started',
  'share_ended',
  'access_revoked',
  'gate_removed',
  'unknown_gate',
  'grant_withheld',
  'controller_reset',
  'controller_outdated',
  'biometric_no_hardware',
  'signed_out',
  'device_revoked',
];

/** The gate was not in Bluetooth range, and the internet did not reach it. */
const RANGE_REASONS: readonly OpenFailureReason[] = [
  'out_of_range',
  'out_of_range_and_offline',
  'bluetooth_off',
  'bluetooth_denied',
  'controller_not_responding',
  'server_unreachable',
];

export function canRetryHelp(reason: OpenFailureReason): boolean {
  return !FINAL_REASONS.includes(reason);
}

export function canBluetoothHelp(reason: OpenFailureReason): boolean {
  return RANGE_REASONS.includes(reason);
}
