/** Text that Add gate and Gate settings share. */
export const setupStrings = {
  place: {
    label: 'Place',
    placeholder: 'Choose a place',
    newPlace: 'New place',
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
      'The controller saved the network but has not joined it yet. The gate shows Online once it has.',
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
    wrong_code: "That isn't the code on the controller. Check its display.",
    controller_refused:
      "The controller didn't accept the settings. Turn it off and on, then try again.",
    code_locked_one:
      'Too many wrong codes. Wait {{count}} second, then enter the new code.',
    code_locked_other:
      'Too many wrong codes. Wait {{count}} seconds, then enter the new code.',
  },
} as const;
