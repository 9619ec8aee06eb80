export const commonStrings = {
  appName: 'Gatepost',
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
  errors: {
    serverUnreachable: "Can't reach the server",
    unexpected: 'Something went wrong. Try again.',
    settingsUnavailable:
      "Couldn't open Settings. Open it from your home screen.",
  },
  notFound: {
    title: 'Nothing to show here',
    message: 'The link may be incomplete. Ask for it to be sent again.',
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
  },
  updateRequired: {
    title: 'Update Gatepost',
    message: 'A newer version saved your gates. Install it to use them.',
  },
  time: {
    range: '{{start}}–{{end}}',
    schedule: '{{days}} {{hours}}',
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
      weekdayDateTime: 'EEE d MMM, HH:mm',
      fullDateTime: 'd MMM yyyy, HH:mm',
    },
  },
} as const;
