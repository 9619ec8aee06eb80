export const voiceStrings = {
  title: 'Voice assistant',
  added: 'Added',
  notAdded: 'Not added',
  names: {
    fallback: 'The gate',
    withPlace: '{{name}} at {{placeName}}',
    withOwner: '{{name}} from {{ownerName}}',
  },
  /** Spoken by the assistant. */
  results: {
    opened: '{{gateName}} opened.',
    requiresForeground: "Confirm it's you in Gatepost to open {{gateName}}.",
    rateLimited:
      "You asked for {{gateName}} a moment ago, so I didn't send it again.",
    failed: '{{title}}. {{details}}',
  },
  /** The iOS phrase must match app-intents/GatepostShortcuts.swift. */
  ios: {
    phrase: '“Siri, open {{spokenName}} with Gatepost”',
    introduction:
      'Choose the gates that Siri can open, even while Gatepost is closed.',
    privacyTitle: "Siri receives the gate's name",
    settingsTitle: 'Open Shortcuts',
    settingsDescription:
      'Record your own phrase, or put this gate on the Action button.',
  },
  android: {
    phrase: '“Hey Google, open {{spokenName}} on Gatepost”',
    introduction:
      'Choose the gates to open by voice or with a shortcut, even while Gatepost is closed.',
    privacyTitle: "Google receives the gate's name",
    settingsTitle: 'Open assistant settings',
    settingsDescription: 'Choose your assistant and manage its shortcuts.',
  },
  list: {
    setUp: 'Set up',
    emptyTitle: 'No gates to add yet',
    emptyMessage:
      'Add a gate or accept a shared one, then open it with your voice.',
  },
  phraseCaption: { added: 'Say', notAdded: 'Once it is added, say' },
  add: 'Add to voice assistant',
  remove: 'Remove from voice assistant',
  saveFailed: "Couldn't save that change. Try again.",
  overview: {
    appClosedTitle: 'Works with Gatepost closed',
    appClosedDescription: 'You hear whether the gate opened.',
    offlineTitle: 'Works near or far',
    offlineDescription:
      'It uses Bluetooth beside the gate, and the internet anywhere else.',
    privacyDescription: 'Your keys and activity stay in Gatepost.',
  },
  notices: {
    unpronounceable:
      "This gate's name has no words to say. Its owner can rename it in Gate settings.",
    ambiguous:
      'Another added gate has the same phrase, so you will be asked which one you mean. Rename or remove one of them.',
    notSeenTitle: 'Open Gatepost once beside this gate',
    notSeen:
      "Until this phone has seen the gate, voice may not find it over Bluetooth when you're offline.",
    faceConfirmation:
      "The owner asks you to confirm it's you. Gatepost appears for that, then opens the gate with no further tap.",
    gemini:
      'Gemini may ignore this phrase. A Quick Settings tile or home screen shortcut works without it.',
  },
  locked: {
    section: 'Hands-free',
    title: 'Open while locked',
    offDescription: 'Off: you unlock your phone first.',
    onDescription: 'On: anyone near this phone can open this gate.',
    guestDescription: 'Not available to guests.',
    confirmTitle: 'Open while locked?',
    confirmMessage:
      'Anyone near this phone could then open {{gateName}} without unlocking it. This applies only to this gate, on this phone.',
    confirm: 'Allow while locked',
  },
  shortcuts: {
    section: 'Shortcuts',
    tileTitle: 'Add Quick Settings tile',
    tileDescription: 'One tap from any screen. The tile holds one gate.',
    tileAdded: 'The tile now opens {{gateName}}.',
    tileNotAdded:
      'To add the tile, edit Quick Settings and drag in “Open gate”.',
    pinTitle: 'Add to home screen',
    pinDescription: 'An icon that opens this gate.',
    pinUnsupported: 'Touch and hold the Gatepost icon to find this shortcut.',
  },
} as const;
