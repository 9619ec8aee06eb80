/** Text that Add gate and Gate settings share. */
export const setupStrings = {
  place: {
    label: 'Place',
    placeholder: 'Choose a place',
    newPlace: 'New place',
    reserved: 'The menu already uses this name. Choose another',
    deleted: 'That place was deleted. Choose another',
  },
  duplicateName: '{{placeName}} already has a gate with this name',
  timeZone: {
    label: 'Time zone',
    hint: 'The days and hours of shares follow this time zone.',
    placeholder: "Choose the gate's time zone",
    search: 'Search',
    searchPlaceholder: 'City or country',
    phoneZone: "This phone's time zone",
    noMatches: 'No match. Try your country, or its largest city.',
  },
  typeLabel: 'Type',
  motor: {
    label: 'What does one press do?',
    hint: 'If the motor has an open-only input, wire to that one.',
    open_only: {
      label: 'Only opens',
      description: 'It closes by itself, or with another button.',
    },
    toggle: {
      label: 'Opens, stops or closes',
      description: 'One button does all three, as on most garages.',
    },
    unsupported:
      'Until then it ignores this setting, so a second tap can stop or close the door.',
  },
  travelTime: {
    label: 'Travel time',
    hint: "How long it takes to open fully. During that time, another person's tap doesn't stop it.",
    decrease: 'Decrease travel time',
    increase: 'Increase travel time',
  },
  minutes_one: '{{count}} minute',
  minutes_other: '{{count}} minutes',
  hours_one: '{{count}} hour',
  hours_other: '{{count}} hours',
  signal: {
    weak: 'Weak signal',
    fair: 'Fair signal',
    good: 'Good signal',
    strong: 'Strong signal',
  },
  networks: {
    title: 'Networks the controller sees',
    open: 'No password · {{signal}}',
    scan: 'Search again',
    scanning: 'Searching',
    empty: 'It sees no network from where it is.',
    failed: "Couldn't get the list from the controller.",
    hidden: 'For a hidden network, type its name.',
  },
  relay: {
    label: 'Relay duration',
    hint: 'How long each opening holds the switch. Most motors need 1 second; a door lock needs about 5.',
    seconds_one: '{{count}} second',
    seconds_other: '{{count}} seconds',
    decrease: 'Shorter',
    increase: 'Longer',
  },
  wifi: {
    ssidLabel: 'Network name',
    ssidHint: 'Exactly as your phone shows it, with capitals and spaces.',
    curlyQuoteHint:
      "This has a curly quote. For a straight one ('), press and hold the key.",
    passwordLabel: 'Wi-Fi password',
    passwordHint: 'Sent only to the controller, over Bluetooth.',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
  },
  wifiStatus: {
    connected: 'The controller is connected to Wi-Fi.',
    wrong_password: "The Wi-Fi password isn't right. Check it and try again.",
    network_not_found:
      "The controller can't see that network. Check its name, and that its signal reaches the controller.",
    failed: "The controller couldn't join that network. Try again.",
    unconfirmed:
      "The controller has the network, but hasn't said whether it could join. If it can't, the gate's page says so once the controller is online or nearby.",
  },
  failures: {
    offline:
      "You're offline. Set the controller up where there is signal, then fit it.",
    server_unreachable: '$t(common:errors.serverUnreachable)',
    bluetooth_off: 'Bluetooth is off. Turn it on and try again.',
    bluetooth_denied:
      "Gatepost isn't allowed to use Bluetooth. Allow it in Settings.",
    bluetooth_failed:
      'The connection to the controller was lost. Move closer and try again.',
    out_of_range:
      'The controller is out of range. Stand next to it and try again.',
    unregistered_controller:
      "This controller isn't registered with Gatepost. Contact its supplier.",
    already_claimed:
      'This controller belongs to another account; reset it with the button on the board.',
    wrong_code:
      "That isn't the code on the controller. Check it and try again.",
    button_press_required:
      "Press the button on the controller's board, then continue within 10 minutes.",
    claim_unconfirmed:
      'The connection was lost before the controller confirmed its setup. Move closer and try again.',
    completion_pending:
      "The controller is ready, but the server hasn't confirmed it. Setup will finish by itself once you're online.",
    controller_reset: 'The controller was reset. Add it again.',
    grant_expired:
      'Your offline access has expired. Go online to renew it, then try again.',
    storage_failure:
      "The controller can't save anything. Replace its memory card.",
    controller_refused:
      "The controller didn't accept the settings. Turn it off and on, then try again.",
    code_locked:
      'Too many wrong codes. Wait {{delay}}, then read the code again.',
  },
} as const;
