export const commonStrings = {
  appName: 'Gatepost',
  unknownPhone: 'Phone',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  continue: 'Continue',
  done: 'Done',
  loading: 'Loading',
  menu: 'Menu',
  openSettings: 'Settings',
  retry: 'Retry',
  save: 'Save',
  goToGates: 'Go to your gates',
  sharedWithMe: 'Shared with me',
  sharedBy: 'Shared by {{ownerName}}',
  gateTypes: { gate: 'Gate', garage: 'Garage', door: 'Door' },
  linkStatus: {
    nearby: 'Nearby',
    online: 'Online',
    unreachable: 'Unreachable',
  },
  controls: {
    open: 'Open',
    toggle: 'Open / close',
    close: 'Close',
    stop: 'Stop',
  },
  controlName: '{{label}} {{gateName}}',
  positions: {
    closed: 'Closed',
    not_closed: 'Not closed',
    unknown: 'Position unknown',
  },
  stalePositions: {
    closed: 'Last known: closed ({{time}})',
    not_closed: 'Last known: not closed ({{time}})',
  },
  endedAccess: {
    ended: {
      title: 'Your access has ended',
      message: 'It ended {{time}}. Ask {{ownerName}} if you need more time.',
    },
    revoked: {
      title: 'Your access was removed',
      message: 'Ask {{ownerName}} if you still need to get in.',
    },
    gate_removed: {
      title: 'This gate was removed',
      message: 'It no longer belongs to {{ownerName}} on Gatepost.',
    },
  },
  delivery: {
    undelivered: 'Not yet received by the gate: {{changes}}. {{advice}}',
    unsaved: 'Not yet saved by the gate: {{changes}}.',
    separator: ', ',
    changes: {
      revocation: 'a revoked share',
      narrowing: 'an edited share',
      sign_out: "a phone's sign-out",
      setting: 'a setting',
    },
    nearby: 'Stay beside it.',
    needsServer: 'Go online to send it.',
    advice: {
      on: 'Open Gatepost beside it.',
      off: 'Bluetooth is off; turn it on beside the gate.',
      denied: 'Allow Bluetooth, then go to the gate.',
      undetermined: 'Allow Bluetooth, then go to the gate.',
      location_off: 'Location is off; turn it on beside the gate.',
      unsupported: 'Take a phone with Bluetooth to the gate.',
    },
  },
  connection: {
    offline: "You're offline",
    loadsWhenOnline: "This loads as soon as you're back online.",
    checkConnection: 'Check your connection and try again.',
    loadFailed: "Couldn't load this",
    offlineStale: "You're offline. This may be out of date.",
    offlineEdit: "You're offline. Changes need the internet.",
    refreshFailed: "Couldn't refresh. This may be out of date.",
    bluetoothRequired: 'A gate without Wi-Fi opens only over Bluetooth.',
    noTransport: '{{cause}}, so nothing opens without Bluetooth.',
    bluetoothAvailable: 'Nearby gates still open over Bluetooth.',
  },
  bluetooth: {
    undetermined: {
      title: 'Open gates with no signal',
      message: 'With Bluetooth, a nearby gate opens without the internet.',
      action: 'Allow Bluetooth',
    },
    denied: {
      title: "Bluetooth isn't allowed",
      message: 'Gates open only over the internet until you allow it.',
      action: 'Allow in Settings',
    },
    off: {
      title: 'Bluetooth is off',
      message: 'Without it, gates open only over the internet.',
      action: 'Bluetooth settings',
    },
    location_off: {
      title: 'Turn on Location to find nearby gates',
      message:
        'This phone needs it for Bluetooth. Gatepost never reads where you are.',
      action: 'Location settings',
    },
    unsupported: {
      title: 'This phone has no Bluetooth',
      message: 'Gates open only over the internet.',
    },
  },
  notices: {
    faceRequired: 'Confirm with face recognition',
    lastDay: 'Your access ends {{time}}',
    nearbyOnly: 'Only when nearby',
    grantRefused:
      'Your account has used too many phones this week, so this one gets no new Bluetooth access until {{time}}.',
    needsUpdate: 'The controller needs an update',
    motorUnsupported:
      '$t(common:notices.needsUpdate). Until then, a second tap can stop or close it.',
    narrowingUnsupported:
      '$t(common:notices.needsUpdate). Until then, an edited share can keep its old limits over Bluetooth for up to 7 days.',
    offlineAccess: {
      expiring: 'Offline access ends {{time}}. Go online to renew it.',
      expired: 'Offline access has expired. Go online to renew it.',
      missing: "Offline access isn't ready. Go online once to get it.",
    },
  },
  errors: {
    serverUnreachable: "Can't reach the server",
    outcomeUnknown: "Can't reach the server. This may have gone through.",
    unexpected: 'Something went wrong. Try again.',
    settingsUnavailable:
      "Couldn't open Settings. Open it from your home screen.",
  },
  discard: {
    title: 'Discard changes?',
    message: "What you entered hasn't been saved.",
    unconfirmed: 'What you entered may not have been saved.',
    keepEditing: 'Keep editing',
    confirm: 'Discard',
  },
  notFound: {
    title: "This link doesn't work",
    message: 'It may be incomplete. Ask for it to be sent again.',
  },
  gateListError: {
    title: "Couldn't load your gates",
    message: 'Your gates need to load once. After that, they work offline.',
  },
  gateUnavailable: {
    title: "This gate isn't available",
    message: "It was removed, or it's no longer shared with you.",
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your gates and settings are safe.',
  },
  storageLocked: {
    title: "Can't read your gates",
    message: 'Unlock your phone and check that it has free storage.',
    signInAgain: 'Sign in again',
  },
  updateRequired: {
    title: 'Update Gatepost',
    message: 'A newer version saved your gates. Install it to use them.',
  },
  time: {
    range: '{{start}}–{{end}}',
    schedule: '{{days}} {{hours}}',
    overnight: '{{hours}} the next day',
    inZone: '{{time}} ({{zoneName}} time)',
    yesterday: 'yesterday, {{time}}',
    today: 'today, {{time}}',
    tomorrow: 'tomorrow, {{time}}',
    weekdays: {
      mon: 'Mon',
      tue: 'Tue',
      wed: 'Wed',
      thu: 'Thu',
      fri: 'Fri',
      sat: 'Sat',
      sun: 'Sun',
    },
    /** date-fns format patterns. */
    patterns: {
      time: 'HH:mm',
      weekdayDate: 'EEE d MMM',
      fullDate: 'd MMM yyyy',
      weekdayDateTime: 'EEE d MMM, HH:mm',
      fullDateTime: 'd MMM yyyy, HH:mm',
    },
  },
} as const;
