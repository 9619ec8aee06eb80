import {
  FINAL_REFUSALS,
  type OpenFailure,
  type OpenFailureReason,
} from '@gatepost/client';

/** These end with time, or when the owner edits the share. */
const TIME_REASONS: readonly OpenFailureReason[] = [
  'outside_window',
  'not_started',
  'share_ended',
];

/** Another attempt would fail in the same way. */
const FINAL_REASONS: readonly OpenFailureReason[] = [
  ...FINAL_REFUSALS,
  'unknown_gate',
  'grant_withheld',
  'controller_outdated',
  'biometric_no_hardware',
  'signed_out',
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

export function canRetryHelp(
  failure: OpenFailure,
  {
    isAccessAllowed,
    isBluetoothOn,
  }: { isAccessAllowed: boolean; isBluetoothOn: boolean }
): boolean {
  if (TIME_REASONS.includes(failure.reason)) return isAccessAllowed;
  if ('restriction' in failure) return isBluetoothOn;
  return !FINAL_REASONS.includes(failure.reason);
}

export function canBluetoothHelp(reason: OpenFailureReason): boolean {
  return RANGE_REASONS.includes(reason);
}
