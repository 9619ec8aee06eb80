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
      'It stops opening online gates within 10 seconds. An offline gate finds out when it reconnects, or when its owner opens Gatepost beside it. Until then, that phone may open it for up to 7 days.',
    done: 'Phone signed out',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: "This phone won't open your gates until you sign in again.",
    offline:
      "You're offline, and signing in again needs the internet. Openings that this phone hasn't reported yet appear once the gate reports them.",
  },
  delete: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      "Your details are erased, and you lose access to every gate shared with you. This can't be undone.",
    ownedGates_one:
      "Your gate is removed too, with all its shares. If it's offline, reset its controller with the button on the board, or Bluetooth access can last up to 7 days.",
    ownedGates_other:
      'Your {{count}} gates are removed too, with all their shares. If one is offline, reset its controller with the button on the board, or Bluetooth access can last up to 7 days.',
    done: 'Account deleted',
  },
} as const;
