export const addGateStrings = {
  title: 'Add gate',
  step: 'Step {{stepNumber}} of {{stepCount}}',
  added: '{{gateName}} is ready',
  bluetooth: {
    title: 'Connect over Bluetooth',
    message: 'Gatepost needs Bluetooth to find your controller and set it up.',
  },
  controller: {
    title: 'Choose your controller',
    message:
      'Turn it on and stand next to it. The nearest one has the strongest signal.',
    searching: 'Looking for controllers',
    help: "Not listed? Check its power and move closer. Gates that you already have aren't shown.",
    resumeHelp:
      'Was your setup interrupted? Choose the same controller to finish it.',
    unclaimed: 'New controller',
    claimed: 'Already set up',
    description: 'Serial ends {{suffix}} · {{signal}}',
  },
  code: {
    title: 'Enter the code',
    message: "Type the 6 digits on the controller's display.",
    labelMessage:
      "Press the button on the controller's board, then type the 6 digits on the label inside its box.",
    label: 'Setup code',
  },
  details: {
    title: 'Name your gate',
    message:
      'People you share it with see this name, and you say it to your voice assistant.',
    nameLabel: 'Gate name',
    namePlaceholder: 'Such as Front gate',
    firstPlaceLabel: 'Place',
    newPlaceLabel: 'New place name',
    placePlaceholder: 'Such as Home',
  },
  existingGate: {
    title: 'Add it again',
    message:
      'This controller was reset. Check its saved settings; its Activity stays.',
    shares_one: 'Keep its share?',
    shares_other: 'Keep its {{count}} shares?',
    keep: { label: 'Keep', description: 'Everyone opens it as before.' },
    revoke: {
      label: 'Revoke',
      description: 'Only you can open it, until you share it again.',
    },
  },
  discardUnconfirmed:
    'The controller may already be set up. If so, the gate appears once it is online, or when you choose it here again.',
  pending: 'Almost done',
  wifi: {
    title: 'Connect to Wi-Fi',
    message:
      'Optional. With Wi-Fi, the gate opens from anywhere, not only nearby.',
    submit: 'Finish',
    skip: 'Finish without Wi-Fi',
    progress: 'Setting up. Stay next to the controller.',
    goToGate: 'Go to the gate',
    unconfirmed: 'Gate added; Wi-Fi unconfirmed',
    gateAdded: 'Gate added, but not on Wi-Fi yet',
  },
} as const;
