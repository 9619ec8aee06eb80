import type { WifiCredentials } from '@gatepost/protocol';
import { Variant } from 'dbus-native';

// The controller's profiles share a UUID prefix. The remainder is a counter, so
// that their order is known after a restart.
export const PROFILE_UUID_PREFIX = '6f0c7a52-3b1e-4d89-a7c4-';
const FIRST_PROFILE_NUMBER = 0x91e25d0b8f36;

export function createProfileUuid(latestUuid: string | undefined): string {
  const profileNumber = latestUuid
    ? parseInt(latestUuid.slice(PROFILE_UUID_PREFIX.length), 16) + 1
    : FIRST_PROFILE_NUMBER;
  return PROFILE_UUID_PREFIX + profileNumber.toString(16);
}

/** Returns the `a{sa{sv}}` settings that nm-settings-dbus(5) describes. */
export function createProfileSettings(
  uuid: string,
  { ssid, password }: WifiCredentials
): Record<string, Record<string, Variant>> {
  const security = {
    // Covers WPA2 and WPA3 Personal.
    'key-mgmt': new Variant('s', 'wpa-psk'),
    psk: new Variant('s', password),
  };
  return {
    connection: {
      id: new Variant('s', 'Gatepost'),
      uuid: new Variant('s', uuid),
      type: new Variant('s', '802-11-wireless'),
    },
    '802-11-wireless': {
      ssid: new Variant('ay', Buffer.from(ssid)),
      mode: new Variant('s', 'infrastructure'),
    },
    ...(password !== '' && { '802-11-wireless-security': security }),
    ipv4: { method: new Variant('s', 'auto') },
    ipv6: { method: new Variant('s', 'auto') },
  };
}
