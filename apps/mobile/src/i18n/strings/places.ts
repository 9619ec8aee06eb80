export const placesStrings = {
  allGates: 'All gates',
  addGate: 'Add gate',
  addSharedGate: 'Add a shared gate',
  drawer: {
    close: 'Close menu',
    places: 'Places',
    managePlaces: 'Manage places',
    voiceAssistant: 'Voice assistant',
    account: 'Account',
  },
  inactiveGate: '{{gateName}}: {{status}}',
  dismiss: 'Dismiss {{gateName}}',
  unfinished: {
    title: 'Not finished yet',
    claim: {
      status: 'Being added',
      message: "Setup will finish by itself once you're online.",
    },
    removal: {
      status: 'Removed',
      message:
        'Not yet received by the gate, so its shares may still open it over Bluetooth. {{advice}}',
    },
  },
  empty: {
    all: {
      title: 'Add your first gate',
      message:
        'Stand next to your controller. Setting it up takes a few minutes.',
    },
    place: {
      title: 'No gates here yet',
      message: "Add one, or move one here from the gate's settings.",
    },
    shared: {
      title: 'Nothing shared yet',
      message: 'When someone sends you a link, their gate appears here.',
    },
  },
} as const;
