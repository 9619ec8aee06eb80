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
