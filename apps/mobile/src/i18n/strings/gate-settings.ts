export const gateSettingsStrings = {
  title: 'Gate settings',
  nameLabel: 'Gate name',
  saved: 'Settings saved',
  controller: 'Controller',
  undelivered:
    "The gate hasn't received your latest changes. It will when it reconnects, or when you open Gatepost beside it.",
  timeZone: {
    label: 'Time zone',
    hint: 'The days and hours of shares follow this time zone.',
    search: 'Search',
    searchPlaceholder: 'City',
    phoneZone: "This phone's time zone",
    noMatches:
      'No match. Try the capital, or the largest city in your time zone.',
  },
  wifi: {
    title: 'Wi-Fi',
    description: 'Set or change its network',
    introduction:
      'With Wi-Fi, the gate opens from anywhere. Stand next to the controller to change its network.',
    notNearby: "The controller isn't in Bluetooth range. Move closer.",
    submit: 'Update Wi-Fi',
    joining: 'Waiting for the controller to join the network…',
    updated: 'Wi-Fi updated',
  },
  remove: {
    action: 'Remove gate',
    description: 'Ends all access and resets the controller',
    title: 'Remove {{gateName}}?',
    message:
      "Every share is revoked, and its Activity is deleted after 30 days. This can't be undone.",
    reachable: 'The controller resets now, ready to be added again.',
    unreachable:
      "The controller can't be reached. It resets when it reconnects, or when you open Gatepost beside it. Until then, people with a share may still open it over Bluetooth, for up to 7 days.",
    done: 'Gate removed',
  },
} as const;
