import { formatRelativeGateTime } from '../time/gate-time.ts';
import { useClient } from './use-client.ts';

/** Returns a function that formats an ISO 8601 timestamp in a gate's zone. */
export function useFormatGateTime(
  timeZone: string
): (timestamp: string) => string {
  const client = useClient();
  return (timestamp) =>
    formatRelativeGateTime(
      Date.parse(timestamp),
      timeZone,
      client.getServerTimeMs()
    );
}
