import type { Gate } from '@gatepost/api-schema';
import {
  getLinkStatus,
  isReachableOverInternet,
  type SetupFailure,
} from '@gatepost/client';
import { SECOND_MS, type WifiReport } from '@gatepost/protocol';
import { useQuery } from '@tanstack/react-query';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { useClient } from '../../../hooks/use-client.ts';

const POLL_INTERVAL_MS = 2 * SECOND_MS;

export interface WifiReportState {
  isNearby: boolean;
  /** Null while neither Bluetooth nor the server has a current report. */
  report: WifiReport | null;
  /** When `report` was requested over Bluetooth; null if it is from the server. */
  requestedAtMs: number | null;
  failure: SetupFailure | null;
}

/** Polls a Nearby controller, and otherwise uses the report of an online one. */
export function useWifiReport(gate: Gate): WifiReportState {
  const client = useClient();
  const isNearby = useClientState(
    (state) => getLinkStatus(state, gate.id) === 'nearby'
  );
  const isOnline = useClientState((state) =>
    isReachableOverInternet(state, gate.id)
  );
  const { data } = useQuery({
    queryKey: ['wifiReport', gate.id],
    queryFn: async () => ({
      requestedAtMs: Date.now(),
      ...(await client.readWifiReport(gate.id)),
    }),
    enabled: isNearby,
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });
  const result = isNearby ? data : undefined;
  if (result?.status === 'read') {
    return {
      isNearby,
      report: result.report,
      requestedAtMs: result.requestedAtMs,
      failure: null,
    };
  }
  return {
    isNearby,
    report: isOnline ? gate.wifi : null,
    requestedAtMs: null,
    failure: result ?? null,
  };
}
