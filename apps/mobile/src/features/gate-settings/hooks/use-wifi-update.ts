import type { Gate } from '@gatepost/api-schema';
import {
  getWifiUpdateStatus,
  type SetupFailure,
  type WifiStatus,
  type WifiUpdateResult,
} from '@gatepost/client';
import type { WifiCredentials } from '@gatepost/protocol';
import { hashKey, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useClient } from '../../../hooks/use-client.ts';
import { useExclusiveMutation } from '../../../hooks/use-exclusive-mutation.ts';
import type { WifiReportState } from './use-wifi-report.ts';

export interface WifiUpdate {
  mutation: UseMutationResult<WifiUpdateResult, Error, WifiCredentials>;
  /** Null unless the controller has received the update. */
  wifiStatus: WifiStatus | null;
  failure: SetupFailure | null;
}

/** An unconfirmed update takes its result from the first later report. */
export function useWifiUpdate(
  gate: Gate,
  { report, requestedAtMs }: WifiReportState
): WifiUpdate {
  const client = useClient();
  // The server's report has no time, so only a change shows that it is later.
  const serverReportHash = hashKey([gate.wifi]);
  const [outdatedReportHash, setOutdatedReportHash] = useState<string | null>(
    null
  );
  if (outdatedReportHash !== null && outdatedReportHash !== serverReportHash) {
    setOutdatedReportHash(null);
  }
  const mutation = useExclusiveMutation({
    mutationFn: (credentials: WifiCredentials) =>
      client.updateWifi(gate.id, credentials),
    onMutate: () => setOutdatedReportHash(serverReportHash),
  });
  if (!mutation.isSuccess) return { mutation, wifiStatus: null, failure: null };

  const { data: result, variables, submittedAt } = mutation;
  if (result.status === 'failed')
    return { mutation, wifiStatus: null, failure: result };
  const isReportLater =
    requestedAtMs === null
      ? outdatedReportHash === null
      : requestedAtMs > submittedAt;
  const wifiStatus =
    result.wifiStatus === 'unconfirmed' && report && isReportLater
      ? getWifiUpdateStatus(report, variables.ssid)
      : result.wifiStatus;
  return { mutation, wifiStatus, failure: null };
}
