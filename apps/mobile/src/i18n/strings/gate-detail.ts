export const gateDetailStrings = {
  linkStatus: {
    nearby: 'Opens over Bluetooth',
    online: 'Opens over the internet',
    unreachable: 'Move closer to use Bluetooth',
    withoutBluetooth: "Can't be reached without Bluetooth",
  },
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
