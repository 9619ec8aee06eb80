import { DAY_MS } from '@gatepost/protocol';
import { formatRelativeGateTime } from '../time/gate-time.ts';
import { convertToWallClock } from '../time/wall-clock.ts';
import { useClient } from './use-client.ts';
import { useTimedClientState } from './use-timed-client-state.ts';

/** Returns the current calendar day in `timeZone`, in days since 1970. */
export function useCurrentDayIndex(timeZone: string): number {
  return useTimedClientState((_state, timeMs) =>
    Math.floor(convertToWallClock(timeMs, timeZone) / DAY_MS)
  );
}

/** Returns a function that formats an ISO 8601 timestamp in a gate's zone. */
export function useFormatGateTime(
  timeZone: string
): (timestamp: string) => string {
  const client = useClient();
  // Renders the caller again at midnight, when "today" becomes "yesterday".
  useCurrentDayIndex(timeZone);
  return (timestamp) =>
    formatRelativeGateTime(
      Date.parse(timestamp),
      timeZone,
      client.getServerTimeMs()
    );
}
