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
    message: 'Ask the owner if you still need to get in.',
  },
  access_revoked: {
    title: 'Your access was removed',
    message: 'Ask the owner if you still need to get in.',
  },
  gate_removed: {
    title: 'This gate was removed',
    message: 'Its owner removed it from Gatepost.',
  },
  grant_expired: {
    title: 'Offline access has expired',
    message:
      'It lasts up to 7 days without the internet. Go online once to renew it.',
  },
  grant_missing: {
    title: "Offline access isn't ready",
    message: "This phone hasn't downloaded it yet. Go online once to get it.",
  },
  grant_outdated: {
    title: 'Your access has changed',
    message: 'Go online once to get the new details.',
  },
  grant_withheld: {
    title: 'No Bluetooth access on this phone',
    message:
      'Too many phones of your account have used this gate in the last 7 days. Use one of those for now.',
  },
  grant_rejected: {
    title: "The gate doesn't recognise this phone",
    message: 'Go online and try again.',
  },
  controller_reset: {
    title: 'The controller was reset',
    message: 'Its owner has removed the gate, or must add it again.',
  },
  controller_clock_unset: {
    title: "The gate's clock isn't set",
    message:
      'Try again beside the gate while this phone has internet, or ask the owner to open Gatepost there.',
  },
  controller_clock_wrong: {
    title: "The gate's clock looks wrong",
    message:
      "Check your phone's date and time. If they're right, try again beside the gate while this phone has internet. That sets the gate's clock.",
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
  request_expired: {
    title: 'The request expired',
    message: "Confirm it's you within a minute of asking.",
  },

  out_of_range: {
    title: 'Out of range',
    message: 'Move closer to the gate.',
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
  controller_outdated: {
    title: 'The controller needs an update',
    message: "It can't do this until its software is updated.",
  },
  storage_failure: {
    title: "The controller's memory card has a fault",
    message: 'Try again. If it keeps happening, the card must be replaced.',
  },
  did_not_move: {
    title: 'It did not move',
    message:
      "The controller sent the signal, but its sensor still reads closed. Check the motor's power.",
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
  device_revoked: {
    title: 'This phone was signed out',
    message: 'Go online, open Gatepost and sign in again.',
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
  prompt: "Confirm it's you to open {{gateName}}",
  stages: {
    checking: 'Checking access',
    biometric: "Confirm it's you",
    connecting: 'Connecting',
    sent: 'Request sent',
  },
  effects: {
    opened: 'Opened',
    toggled: 'Signal sent',
    stopped: 'Stopped',
    closing: 'Closing',
  },
  earlierEffects: {
    opened: 'Opened {{age}}',
    toggled: 'Signal sent {{age}}',
    stopped: 'Stopped {{age}}',
    closing: 'Started closing {{age}}',
  },
  ages: {
    moment: 'a moment ago',
    seconds: '{{seconds}} seconds ago',
    minutes: '{{minutes}} minutes ago',
  },
  earlierEffectMessage: 'An earlier try worked, so it was not repeated.',
  unchanged: {
    already_open: {
      title: 'Already open',
      message: "Its sensor says that it isn't closed.",
    },
    already_moving: {
      title: 'Already moving',
      message: 'Another signal would stop it half-way.',
    },
    already_closed: {
      title: 'Already closed',
      message: 'Its sensor says that it is closed.',
    },
    not_moving: {
      title: 'Already stopped',
      message: 'Another signal would start it again.',
    },
  },
  confirmations: {
    not_nearby: {
      title: 'Open from a distance?',
      message: "It isn't nearby, so it would open over the internet.",
      action: 'Open',
    },
    unknown_direction: {
      title: 'Open or close from a distance?',
      message:
        "It isn't nearby, and this could close it. Make sure that nobody and nothing is in the way.",
      action: 'Open / close',
    },
  },
  restrictions: {
    no_wifi: 'This gate has no Wi-Fi, so it opens only over Bluetooth.',
    share: 'Your access works only when nearby, over Bluetooth.',
    unknown_direction:
      'This could close it, so a phrase works only nearby, over Bluetooth.',
    action: 'Closing and stopping work only nearby, over Bluetooth.',
  },
  restrictionRemedies: {
    out_of_range: 'Move closer.',
    out_of_range_and_offline: 'Move closer.',
    bluetooth_off: 'Turn Bluetooth on.',
    bluetooth_denied: 'Allow Gatepost to use Bluetooth.',
  },
  inRange: 'Now nearby',
  followUpActions: {
    open: 'Open again',
    toggle: 'Open / close again',
    stop: 'Stop',
    close: 'Close it',
  },
  dismissals: { hide: 'Hide', done: 'Done', dismiss: 'Dismiss' },
  storageDelay: 'Try again in {{minutes}} min. The card must be replaced.',
  transports: { bluetooth: 'Over Bluetooth', internet: 'Over the internet' },
  scheduleSeparator: ' and ',
  mayHaveOpened: 'The gate may have opened. Check before you try again.',
  mayHaveMoved: 'It may have moved. Check before you try again.',
  failures,
} as const;
