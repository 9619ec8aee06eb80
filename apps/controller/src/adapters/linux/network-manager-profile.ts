import type { WifiCredentials } from '@gatepost/protocol';
import { Variant } from 'dbus-native';

/** Identifies the one connection profile that the controller manages. */
export const PROFILE_UUID = '6f0c7a52-3b1e-4d89-a7c4-91e25d0b8f36';

/** Returns the `a{sa{sv}}` settings that nm-settings-dbus(5) describes. */
export function createProfileSettings({
  ssid,
  password,
}: WifiCredentials): Record<string, Record<string, Variant>> {
  const security = {
    // Covers WPA2 and WPA3 Personal.
    'key-mgmt': new Variant('s', 'wpa-psk'),
    psk: new Variant('s', password),
  };
  return {
    connection: {
      id: new Variant('s', 'Gatepost'),
      uuid: new Variant('s', PROFILE_UUID),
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
