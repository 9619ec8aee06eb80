export const OWNER_ACCOUNT = {
  email: 'olivia@example.com',
  displayName: 'Olivia Hart',
};

export const EMPTY_ACCOUNT = {
  email: 'sam@example.com',
  displayName: 'Sam Rivera',
};

/** The one access point that simulated controllers can see. */
export const WIFI_NETWORK = { ssid: 'Home', password: 'opensesame' };

export const OWNER_GATES = [
  { name: 'Front gate', placeName: 'Home', type: 'gate', hasWifi: true },
  {
    name: 'Garage',
    placeName: 'Home',
    type: 'garage',
    hasWifi: true,
    motorInput: 'toggle',
    travelTimeMs: 10_000,
    hasSensor: true,
  },
  { name: 'Barn door', placeName: 'Farm', type: 'door', hasWifi: false },
] as const;
