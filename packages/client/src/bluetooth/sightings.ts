import { MIN_RSSI_DBM, NEARBY_WINDOW_MS } from '@gatepost/protocol';
import type { SessionContext } from '../session/session-context.ts';
import type { ScanResult } from '../ports/bluetooth-central.ts';

/** Consecutive readings of a stationary controller differ by 10 dB or more. */
const RSSI_SMOOTHING_FACTOR = 0.2;
const SIGNAL_LEVEL_THRESHOLDS_DBM = [-85, -75, -65];
const SIGNAL_LEVEL_HYSTERESIS_DB = 2;

/** A peripheral that advertised in the last 3 s. `rssiDbm` is smoothed. */
export interface Sighting extends ScanResult {
  signalLevel: number;
  lastSeenAtMs: number;
  /** Null unless a reading in the last 3 s was above `MIN_RSSI_DBM`. */
  lastNearbyAtMs: number | null;
}

export interface Sightings {
  recordScanResult: (result: ScanResult) => void;
  listSightings: () => Sighting[];
  clearSightings: () => void;
}

function computeSignalLevel(rssiDbm: number): number {
  return 1 + SIGNAL_LEVEL_THRESHOLDS_DBM.filter((dbm) => rssiDbm > dbm).length;
}

function updateSighting(
  previous: Sighting | undefined,
  result: ScanResult,
  monotonicMs: number
): Sighting {
  const previousRssiDbm = previous?.rssiDbm ?? result.rssiDbm;
  const rssiDbm =
    previousRssiDbm +
    RSSI_SMOOTHING_FACTOR * (result.rssiDbm - previousRssiDbm);
  const isLevelKept =
    previous !== undefined &&
    previous.signalLevel >=
      computeSignalLevel(rssiDbm - SIGNAL_LEVEL_HYSTERESIS_DB) &&
    previous.signalLevel <=
      computeSignalLevel(rssiDbm + SIGNAL_LEVEL_HYSTERESIS_DB);
  return {
    ...result,
    rssiDbm,
    signalLevel: isLevelKept
      ? previous.signalLevel
      : computeSignalLevel(rssiDbm),
    lastSeenAtMs: monotonicMs,
    lastNearbyAtMs:
      result.rssiDbm > MIN_RSSI_DBM
        ? monotonicMs
        : (previous?.lastNearbyAtMs ?? null),
  };
}

/** Calls `onChange` for a visible change, not for each advertisement. */
export function createSightings(
  context: Pick<SessionContext, 'clock' | 'createSessionTimer'>,
  onChange: () => void
): Sightings {
  const { clock } = context;
  const sightings = new Map<string, Sighting>();
  const expiryTimer = context.createSessionTimer(expireSightings);

  function expireSightings(): void {
    const cutoffMs = clock.getMonotonicMs() - NEARBY_WINDOW_MS;
    let oldestMs = Infinity;
    let isChanged = false;
    for (const sighting of sightings.values()) {
      if (sighting.lastSeenAtMs <= cutoffMs) {
        isChanged = sightings.delete(sighting.peripheralId);
        continue;
      }
      if (
        sighting.lastNearbyAtMs !== null &&
        sighting.lastNearbyAtMs <= cutoffMs
      ) {
        sighting.lastNearbyAtMs = null;
        isChanged = true;
      }
      oldestMs = Math.min(
        oldestMs,
        sighting.lastNearbyAtMs ?? sighting.lastSeenAtMs
      );
    }
    if (sightings.size > 0) {
      expiryTimer.restartTimer(Math.ceil(oldestMs - cutoffMs));
    }
    if (isChanged) onChange();
  }

  return {
    recordScanResult(result) {
      if (sightings.size === 0) expiryTimer.restartTimer(NEARBY_WINDOW_MS);
      const previous = sightings.get(result.peripheralId);
      const sighting = updateSighting(previous, result, clock.getMonotonicMs());
      sightings.set(result.peripheralId, sighting);
      if (
        previous?.shortId !== sighting.shortId ||
        previous.isClaimed !== sighting.isClaimed ||
        previous.signalLevel !== sighting.signalLevel ||
        (previous.lastNearbyAtMs === null && sighting.lastNearbyAtMs !== null)
      ) {
        onChange();
      }
    },
    listSightings: () => [...sightings.values()],
    clearSightings() {
      expiryTimer.cancelTimer();
      sightings.clear();
      onChange();
    },
  };
}
