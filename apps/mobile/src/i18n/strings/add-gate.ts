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
    signal: {
      weak: 'Weak signal',
      fair: 'Fair signal',
      good: 'Good signal',
      strong: 'Strong signal',
    },
  },
  code: {
    title: 'Enter the code',
    message: "Type the 6 digits on the controller's display.",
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
    typeLabel: 'Type',
    wiringAdvice:
      "Wire the controller to the motor's open-only input if it has one. On a push-button input, a second Open stops or closes the gate.",
  },
  wifi: {
    title: 'Connect to Wi-Fi',
    message:
      'Optional. With Wi-Fi, the gate opens from anywhere, not only nearby.',
    submit: 'Finish',
    skip: 'Finish without Wi-Fi',
    progress: 'Setting up. Stay next to the controller.',
    gateAdded: 'Gate added, but not on Wi-Fi yet',
  },
} as const;
