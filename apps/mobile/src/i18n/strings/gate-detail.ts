export const gateDetailStrings = {
  linkStatus: {
    nearby: 'In Bluetooth range',
    online: 'Connected to the internet',
    unreachable: 'Move closer to use Bluetooth',
    withoutBluetooth: "Can't be reached without Bluetooth",
  },
  faults: {
    storage: {
      title: "The controller's memory card is failing",
      message:
        'Replace the card soon. Until then, a power cut can lose recent changes and Activity.',
    },
    clock: {
      title: "The controller's clock isn't set",
      message:
        "Others may be refused until it is. Open Gatepost beside it to set it. If it happens again, replace the clock's battery.",
    },
    wifi: {
      title: "The controller can't join its Wi-Fi",
      message: 'Check the router, or give it another network.',
    },
    wifi_update: {
      title: "The Wi-Fi change didn't work",
      message: 'The controller went back to its previous network.',
    },
    openWifi: 'Wi-Fi settings',
  },
  controller: 'Controller',
  firmware: 'Firmware',
  lastSeen: 'Last seen',
  now: 'Now',
  unknown: 'Unknown',
  recentActivity: 'Recent activity',
  yourAccess: 'Your access',
  links: {
    share: 'Share',
    activity: 'Activity',
    settings: 'Settings',
    voice: 'Add to voice assistant',
    voiceAdded: 'Voice assistant',
    added: 'Added',
  },
  leave: {
    action: 'Leave',
    title: 'Leave {{gateName}}?',
    message:
      "You won't be able to open it again unless {{ownerName}} sends you a new link.",
    confirm: 'Leave gate',
    done: 'You left {{gateName}}',
  },
} as const;
