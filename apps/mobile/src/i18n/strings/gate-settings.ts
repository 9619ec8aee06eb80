export const gateSettingsStrings = {
  title: 'Gate settings',
  nameLabel: 'Gate name',
  saved: 'Settings saved',
  controller: 'Controller',
  alerts: {
    title: 'E-mail alerts',
    recipient: 'Sent to {{email}}, once each time it happens.',
    needsWifi: 'Alerts start once the controller is connected to Wi-Fi.',
    leftOpen: 'Left open',
    leftOpenPicker: 'When left open for',
    needsSensor: 'Needs a position sensor',
    off: 'Off',
    offline: 'Controller offline',
    offlineDelay: 'After 30 minutes',
  },
  wifi: {
    title: 'Wi-Fi',
    description: 'Set or change its network',
    currentNetwork: 'Current network',
    noNetwork: 'No Wi-Fi network',
    unnamedNetwork: 'Saved network',
    unknownNetwork: 'Not known',
    reading: 'Asking the controller…',
    unreadable: "The controller can't be asked right now",
    joiningNetwork: 'Joining {{ssid}}…',
    failedNetwork: "Couldn't change to {{ssid}}",
    states: {
      unconfigured: 'Not connected',
      connecting: 'Connecting',
      connected: 'Connected',
      wrong_password: 'Wrong password',
      network_not_found: 'Network not found',
      failed: "Couldn't connect",
    },
    outdatedFirmware:
      'Until then it lists no networks, and a wrong password takes it offline.',
    notNearby:
      "The controller isn't in Bluetooth range. Move closer to change its network.",
    submit: 'Update Wi-Fi',
    joining: 'Waiting for the controller to join the network…',
    results: { connected: 'Wi-Fi updated', unconfirmed: 'Change unconfirmed' },
    reset: {
      title: 'The controller was reset',
      message:
        'Add it again to give it Wi-Fi. You can keep its settings, shares and Activity.',
      action: 'Add gate',
    },
  },
  remove: {
    action: 'Remove gate',
    description: 'Ends all access and resets the controller',
    title: 'Remove {{gateName}}?',
    message:
      "Every share is revoked, and its Activity is deleted after 30 days. This can't be undone.",
    nearby: 'The controller resets now, ready to be added again.',
    online:
      'The controller resets when it receives this. Your list of gates shows it until then.',
    unreachable:
      "The controller can't be reached. It resets when it reconnects, or when you open Gatepost beside it. Until then, people with a share may still open it over Bluetooth, for up to 7 days from now or from the start of their share.",
    done: 'Gate removed',
  },
} as const;
