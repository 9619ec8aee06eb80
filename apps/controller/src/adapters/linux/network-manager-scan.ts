import { isUtf8 } from 'node:buffer';
import { SECOND_MS, type WifiNetwork } from '@gatepost/protocol';
import type { ServiceWatcher } from './service-watcher.ts';

/** NM_802_11_AP_FLAGS_PRIVACY. */
const PRIVACY_FLAG = 1;
/** NetworkManager lists an access point for minutes after its last beacon. */
const MAX_SCAN_DURATION_MS = 10 * SECOND_MS;

interface WirelessProperties {
  AccessPoints: string[];
  /** Milliseconds since boot. */
  LastScan: bigint;
}

interface AccessPointProperties {
  Ssid: Buffer;
  Strength: number;
  Flags: number;
  /** Seconds since boot. */
  LastSeen: number;
}

/** Returns each SSID of the latest scan once, strongest first. */
export function listScannedNetworks(
  watcher: ServiceWatcher,
  devicePath: string
): WifiNetwork[] {
  const { AccessPoints = [], LastScan = 0n } =
    watcher.getProperties<WirelessProperties>(devicePath, 'Device.Wireless');
  const networks = AccessPoints.flatMap((path) => {
    const {
      Ssid,
      Strength = 0,
      Flags = 0,
      LastSeen = 0,
    } = watcher.getProperties<AccessPointProperties>(path, 'AccessPoint');
    const isStale =
      Number(LastScan) - LastSeen * SECOND_MS > MAX_SCAN_DURATION_MS;
    // Credentials carry the SSID as UTF-8, so no other SSID can be joined.
    if (isStale || !Ssid?.length || !isUtf8(Ssid)) return [];
    const isSecured = (Flags & PRIVACY_FLAG) !== 0;
    return { ssid: Ssid.toString(), signalPercent: Strength, isSecured };
  }).sort((first, second) => second.signalPercent - first.signalPercent);
  return networks.filter(
    (network) => networks.find(({ ssid }) => ssid === network.ssid) === network
  );
}
