export const accountStrings = {
  title: 'Account',
  email: 'E-mail',
  version: 'Gatepost {{version}}',
  privacy: 'No advertising and no tracking.',
  name: {
    label: 'Display name',
    title: 'Your name',
    hint: 'Shown to the people you share gates with.',
  },
  devices: {
    title: 'Signed-in phones',
    footnote: 'Lost a phone? Sign it out so that it stops opening your gates.',
    current: 'This phone',
    signedInAt: 'Signed in {{time}}',
    signOutLabel: 'Sign out {{name}}',
    confirmTitle: 'Sign out {{name}}?',
    confirmMessage:
      'It stops opening your gates over the internet at once, and over Bluetooth as soon as each gate is told.',
    offlineGates_one:
      '{{gateNames}} is offline, so that phone may still open it over Bluetooth. The gate is told when it reconnects, or when you open it from this phone.',
    offlineGates_other:
      'These gates are offline, so that phone may still open them over Bluetooth: {{gateNames}}. Each is told when it reconnects, or when you open it from this phone.',
    undeliveredGates_one:
      "{{gateNames}} hasn't been told of a sign-out yet. Open Gatepost beside it, with Bluetooth on.",
    undeliveredGates_other:
      "These gates haven't been told of a sign-out yet: {{gateNames}}. Open Gatepost beside each, with Bluetooth on.",
    done: 'Phone signed out',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: "This phone won't open your gates until you sign in again.",
    offline:
      "You're offline, and signing in again needs the internet. Openings that this phone hasn't reported yet appear once the gate reports them.",
    unsentRevocations_one:
      "A revocation for {{gateNames}} hasn't been sent yet, and could be lost. Go online before you sign out.",
    unsentRevocations_other:
      "Revocations for {{gateNames}} haven't been sent yet, and could be lost. Go online before you sign out.",
  },
  delete: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      "Your details are erased, and you lose access to every gate shared with you. This can't be undone.",
    ownedGates_one:
      'Your gate is removed too, with all its shares: {{gateNames}}.',
    ownedGates_other:
      'Your {{count}} gates are removed too, with all their shares: {{gateNames}}.',
    unreachableGates_one:
      "{{gateNames}} can't be reset from here, so phones that had access may still open it. Delete your account beside it, or reset its controller with the button on the board.",
    unreachableGates_other:
      "These gates can't be reset from here, so phones that had access may still open them: {{gateNames}}. First remove each one while beside it, or reset its controller with the button on the board.",
    done: 'Account deleted',
  },
  preferences: {
    title: 'Preferences',
    confirmTitle: "Ask before opening a gate that isn't nearby",
    confirmDescription: 'For taps only. A spoken phrase never asks.',
    reminderTitle: 'E-mail me before offline access expires',
    reminderDescription: 'A day ahead, for gates without Wi-Fi.',
  },
  privacyPage: {
    title: 'Privacy',
    description: 'What is stored, and who to contact',
    failed: "Couldn't open your browser.",
  },
  help: {
    title: 'Help',
    notOpening: {
      title: "The gate doesn't open",
      text: 'Check the badge on its card. Nearby opens over Bluetooth, and Online over the internet. If it says Unreachable, turn Bluetooth on and move closer, then check that the controller has power.',
    },
    noSignal: {
      title: 'There is no signal',
      text: 'A nearby gate opens over Bluetooth without the internet. For a gate without Wi-Fi, open Gatepost while online at least every 6 days.',
    },
    sharing: {
      title: 'Letting someone in',
      text: 'On your gate, choose Share, then New share, and send the link. It works once, within 7 days. Share is also where you change or revoke it.',
    },
    voice: {
      title: 'Opening by voice',
      text: "Add the gate under Voice assistant in the menu. If you aren't understood, give it a simpler spoken name there.",
    },
    lostPhone: {
      title: 'You lost a phone',
      text: 'Sign in on another phone, and sign the lost one out under Account. Gatepost names any gate that you then need to visit.',
    },
  },
} as const;
