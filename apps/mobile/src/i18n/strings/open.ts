import type { OpenFailureReason } from '@gatepost/client';

const failures = {
  outside_window: {
    title: 'Outside your hours',
    message: 'Access allowed {{schedule}}',
  },
  not_started: {
    title: 'Too early',
    message: 'Access starts {{time}}',
  },
  share_ended: {
    title: 'Your access has ended',
    message: 'Ask the owner for a new link.',
  },
  access_revoked: {
    title: 'Your access was removed',
    message: 'Ask the owner if you still need to get in.',
  },
  grant_expired: {
    title: 'Offline access has expired',
    message:
      'It lasts up to 7 days without the internet. Go online once to renew it.',
  },
  grant_rejected: {
    title: "The gate doesn't recognise this phone",
    message: 'Go online and try again.',
  },
  controller_reset: {
    title: 'The controller was reset',
    message: 'Its owner must add it again.',
  },
  controller_clock_unset: {
    title: "The gate's clock isn't set",
    message:
      'Go online and try again, or ask the owner to open Gatepost beside the gate.',
  },
  controller_clock_wrong: {
    title: 'The gate has a different time',
    message:
      "Check your phone's date and time. If they're right, go online and try again.",
  },

  biometric_cancelled: {
    title: 'Confirmation cancelled',
    message: "This gate opens only after you confirm it's you.",
  },
  biometric_not_recognized: {
    title: 'Not recognised',
    message: 'Look straight at your phone, or wipe its sensor, and try again.',
  },
  biometric_locked_out: {
    title: 'Face recognition is locked',
    message:
      'There were too many tries. Lock your phone, unlock it with your passcode, then try again.',
  },
  biometric_not_enrolled: {
    title: 'Set up face recognition to open this gate',
    message:
      "Add your face or fingerprint in your phone's Settings, then try again.",
  },
  biometric_no_hardware: {
    title: "This phone can't confirm it's you",
    message:
      'It has no face or fingerprint sensor. Use another phone, or ask the owner to let you in.',
  },
  biometric_permission_denied: {
    title: 'Face ID is off for Gatepost',
    message: 'Allow Face ID in Settings, then try again.',
  },
  biometric_interrupted: {
    title: 'Confirmation interrupted',
    message: 'Keep Gatepost on screen and try again.',
  },
  biometric_unknown_error: {
    title: "Face recognition didn't work",
    message: 'Try again. If it keeps happening, restart your phone.',
  },

  out_of_range_and_offline: {
    title: 'Out of range and offline',
    message: 'Move closer to the gate, or connect to the internet.',
  },
  bluetooth_off: {
    title: 'Bluetooth is off',
    message:
      'Out of range and offline. Turn Bluetooth on to open without the internet.',
  },
  bluetooth_denied: {
    title: "Bluetooth isn't allowed",
    message:
      'Out of range and offline. Allow Gatepost to use Bluetooth to open without the internet.',
  },
  bluetooth_failed: {
    title: "Couldn't connect to the gate",
    message: 'Move closer and try again.',
  },
  controller_not_responding: {
    title: 'Controller not responding',
    message: 'Check its power and Wi-Fi, or move closer to use Bluetooth.',
  },
  controller_error: {
    title: 'The controller has a fault',
    message: 'Try again. If it keeps happening, turn it off and on.',
  },
  server_unreachable: {
    title: '$t(common:errors.serverUnreachable)',
    message: 'Check your connection, or move closer to use Bluetooth.',
  },
  deadline_exceeded: {
    title: 'That took too long',
    message: 'Try again.',
  },
  outcome_unknown: {
    title: 'The controller restarted',
    message: 'It lost power while opening.',
  },

  phone_locked: {
    title: 'Your phone is locked',
    message: 'Unlock it and try again.',
  },
  signed_out: {
    title: "You're signed out",
    message: 'Open Gatepost and sign in.',
  },
  unknown_gate: {
    title: '$t(common:gateUnavailable.title)',
    message: '$t(common:gateUnavailable.message)',
  },
  internal_error: {
    title: 'Something went wrong',
    message: 'Try again. If it keeps happening, restart Gatepost.',
  },
} as const satisfies Record<
  OpenFailureReason,
  { title: string; message: string }
>;

export const openStrings = {
  open: 'Open',
  openGate: 'Open {{gateName}}',
  prompt: "Confirm it's you to open {{gateName}}",
  stages: {
    checking: 'Checking access',
    biometric: "Confirm it's you",
    connecting: 'Connecting',
    sent: 'Request sent',
    opened: 'Opened',
  },
  transports: { bluetooth: 'Over Bluetooth', internet: 'Over the internet' },
  scheduleSeparator: ' and ',
  mayHaveOpened: 'The gate may have opened. Check before you try again.',
  failures,
} as const;
