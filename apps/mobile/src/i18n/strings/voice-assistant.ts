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
    toggled: 'Signal sent to {{gateName}}.',
    stopped: '{{gateName}} stopped.',
    closing: '{{gateName}} is closing.',
    earlierPulse:
      "Your last request did reach {{gateName}}, so I didn't send another. Ask again if you still need it.",
    already_open: '{{gateName}} is already open.',
    already_moving: '{{gateName}} is already moving.',
    already_closed: '{{gateName}} is already closed.',
    not_moving: "{{gateName}} isn't moving.",
    guestLocked: "You're a guest there now, so unlock your phone to open it.",
    noGates: 'Open Gatepost and add a gate to your voice assistant first.',
    requiresForeground: "Confirm it's you in Gatepost to open {{gateName}}.",
    rateLimited:
      "You asked for {{gateName}} a moment ago, so I didn't send it again.",
    failed: '{{title}}. {{details}}',
  },
  signedOut: {
    default:
      'Sign in to Gatepost and add a gate to your voice assistant first.',
    session_ended: 'This phone was signed out. Open Gatepost to sign in again.',
    credentials_lost:
      "You're signed out, because this phone no longer has its key. Open Gatepost to sign in again.",
    account_deleted: 'Your Gatepost account was deleted.',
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
  spokenName: {
    title: 'Spoken name',
    sheetTitle: 'What do you call this gate?',
    hint: 'It applies only to this phone, and stays if the gate is renamed.',
    replaceHint:
      'It applies only to this phone, and replaces the earlier names.',
    otherNames: 'Also answers to {{names}}',
    quoted: '“{{name}}”',
    unpronounceable: 'Use a name that you can say',
    taken: 'Another gate already answers to that name',
  },
  overview: {
    appClosedTitle: 'Works with Gatepost closed',
    appClosedDescription: 'You hear whether the gate opened.',
    offlineTitle: 'Works near or far',
    offlineDescription:
      'It uses Bluetooth beside the gate, and the internet anywhere else.',
    nearbyTitle: 'Works nearby only',
    nearby: {
      no_wifi: 'This gate has no Wi-Fi, so it opens only over Bluetooth.',
      share: 'The owner allows you to open it only when you are beside it.',
      unknown_direction:
        'The same signal can close this door, so a phrase uses Bluetooth only.',
    },
    privacyDescription: 'Your keys and activity stay in Gatepost.',
  },
  notices: {
    unpronounceable:
      "This gate's name has no words to say, so it needs a spoken name of your own.",
    taken:
      'Another gate already answers to “{{gateName}}”, so this one needs a spoken name of your own.',
    otherGate: 'On this phone, “{{gateName}}” still opens another gate.',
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
    guestShare: 'While only your guest access applies, you unlock it first.',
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
