import { DAY_MS, MINUTE_MS } from '@gatepost/protocol';
import { formatRelativeGateTime } from '../time/gate-time.ts';
import { convertToWallClock } from '../time/wall-clock.ts';
import { useClient } from './use-client.ts';
import { useTimedClientState } from './use-timed-client-state.ts';

/** Every zone's midnight is a multiple of it, so detecting one needs no zone look-up. */
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

function useQuarterHourStartMs(): number {
  return useTimedClientState(
    (_state, timeMs) => timeMs - (timeMs % QUARTER_HOUR_MS)
  );
}

/** Returns the current calendar day in `timeZone`, in days since 1970. */
export function useCurrentDayIndex(timeZone: string): number {
  return Math.floor(
    convertToWallClock(useQuarterHourStartMs(), timeZone) / DAY_MS
  );
}

/** Returns a function that formats an ISO 8601 timestamp in a gate's zone. */
export function useFormatGateTime(
  timeZone: string
): (timestamp: string) => string {
  const client = useClient();
  // Renders the caller again when "today" becomes "yesterday".
  useQuarterHourStartMs();
  return (timestamp) =>
    formatRelativeGateTime(
      Date.parse(timestamp),
      timeZone,
      client.getServerTimeMs()
    );
}
