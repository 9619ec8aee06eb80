import { MIN_RSSI_DBM, NEARBY_WINDOW_MS } from '@gatepost/protocol';
import type { SessionContext } from '../session/session-context.ts';
import type { ScanResult } from '../ports/bluetooth-central.ts';

/** Consecutive readings of a stationary controller differ by 10 dB or more. */
const RSSI_SMOOTHING_FACTOR = 0.2;
const SIGNAL_LEVEL_THRESHOLDS_DBM = [-85, -75, -65];
const SIGNAL_LEVEL_HYSTERESIS_DB = 2;

/** A peripheral that advertised in the last 3 s. `rssiDbm` is smoothed. */
export interface RecentScanResult extends ScanResult {
  signalLevel: number;
  lastSeenAtMs: number;
  /** Null unless a reading in the last 3 s was above `MIN_RSSI_DBM`. */
  lastNearbyAtMs: number | null;
}

export interface ScanResultCache {
  recordScanResult: (result: ScanResult) => void;
  listResults: () => RecentScanResult[];
  clearResults: () => void;
}

function computeSignalLevel(rssiDbm: number): number {
  return 1 + SIGNAL_LEVEL_THRESHOLDS_DBM.filter((dbm) => rssiDbm > dbm).length;
}

function mergeResult(
  previous: RecentScanResult | undefined,
  result: ScanResult,
  monotonicMs: number
): RecentScanResult {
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
export function createScanResultCache(
  context: Pick<SessionContext, 'clock' | 'createSessionTimer'>,
  onChange: () => void
): ScanResultCache {
  const { clock } = context;
  const recentResults = new Map<string, RecentScanResult>();
  const expiryTimer = context.createSessionTimer(expireResults);

  function expireResults(): void {
    const cutoffMs = clock.getMonotonicMs() - NEARBY_WINDOW_MS;
    let oldestMs = Infinity;
    let isChanged = false;
    for (const recentResult of recentResults.values()) {
      if (recentResult.lastSeenAtMs <= cutoffMs) {
        isChanged = recentResults.delete(recentResult.peripheralId);
        continue;
      }
      if (
        recentResult.lastNearbyAtMs !== null &&
        recentResult.lastNearbyAtMs <= cutoffMs
      ) {
        recentResult.lastNearbyAtMs = null;
        isChanged = true;
      }
      oldestMs = Math.min(
        oldestMs,
        recentResult.lastNearbyAtMs ?? recentResult.lastSeenAtMs
      );
    }
    if (recentResults.size > 0) {
      expiryTimer.restartTimer(Math.ceil(oldestMs - cutoffMs));
    }
    if (isChanged) onChange();
  }

  return {
    recordScanResult(result) {
      if (recentResults.size === 0) expiryTimer.restartTimer(NEARBY_WINDOW_MS);
      const previous = recentResults.get(result.peripheralId);
      const recentResult = mergeResult(
        previous,
        result,
        clock.getMonotonicMs()
      );
      recentResults.set(result.peripheralId, recentResult);
      if (
        previous?.shortId !== recentResult.shortId ||
        previous.isClaimed !== recentResult.isClaimed ||
        previous.signalLevel !== recentResult.signalLevel ||
        (previous.lastNearbyAtMs === null &&
          recentResult.lastNearbyAtMs !== null)
      ) {
        onChange();
      }
    },
    listResults: () => [...recentResults.values()],
    clearResults() {
      expiryTimer.cancelTimer();
      recentResults.clear();
      onChange();
    },
  };
}
