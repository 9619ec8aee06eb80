import {
  decodeDocument,
  POLICY_ACKNOWLEDGEMENT_FORMAT,
  SECOND_MS,
  waitForDelay,
  type WifiCredentials,
  type WifiReport,
} from '@gatepost/protocol';
import { LinkError } from '../bluetooth/controller-link.ts';
import type { ExchangeDependencies, Peer } from '../bluetooth/exchange.ts';
import {
  enqueueAcknowledgement,
  type DeliveryDependencies,
} from '../maintenance/policy-delivery.ts';
import type {
  WifiReportResult,
  WifiScanResult,
  WifiStatus,
  WifiUpdateResult,
} from '../outcomes/setup-result.ts';
import type { SessionContext } from '../session/session-context.ts';
import { findGate } from '../state/selectors.ts';
import { describeSetupRefusal, sendSetupCommand } from './setup-step.ts';

export type WifiDependencies = DeliveryDependencies &
  Pick<SessionContext, 'clock'>;

const JOIN_TIMEOUT_MS = 60 * SECOND_MS;
const STATUS_POLL_INTERVAL_MS = SECOND_MS / 2;

/** The result of an update to `ssid`, from a report that is newer than the update. */
export function getWifiUpdateStatus(
  report: WifiReport,
  ssid: string
): WifiStatus {
  const latest = report.update ?? report.network;
  if (!latest || latest.state === 'unconfigured') return 'failed';
  // A restart during the update restores the previous network.
  if (latest.ssid !== '' && latest.ssid !== ssid) return 'failed';
  return latest.state === 'connecting' ? 'unconfirmed' : latest.state;
}

export async function readWifiReport(
  context: DeliveryDependencies,
  peer: Peer
): Promise<WifiReportResult> {
  const response = await sendSetupCommand(context, peer, {
    type: 'get_status',
  });
  if (response.type !== 'status') return describeSetupRefusal(response);
  const { acknowledgement, wifiState: state } = response;
  const {
    gateId = '',
    faults = [],
    wifi,
  } = decodeDocument(POLICY_ACKNOWLEDGEMENT_FORMAT, acknowledgement) ?? {};
  // Each queued acknowledgement is uploaded, and this function is polled.
  if (faults.join() !== findGate(context.getState(), gateId)?.faults.join()) {
    await enqueueAcknowledgement(context, response);
  }
  const report = wifi ?? {
    network: state === 'unconfigured' ? null : { ssid: '', state },
    update: null,
  };
  return { status: 'read', report };
}

/** Polls the controller until it has joined `ssid` or failed to. */
export async function waitForWifiStatus(
  context: WifiDependencies,
  peer: Peer,
  ssid: string
): Promise<WifiStatus> {
  const { clock } = context;
  const deadlineMs = clock.getMonotonicMs() + JOIN_TIMEOUT_MS;
  try {
    while (clock.getMonotonicMs() < deadlineMs) {
      const result = await readWifiReport(context, peer);
      if (result.status === 'failed') break;
      const wifiStatus = getWifiUpdateStatus(result.report, ssid);
      if (wifiStatus !== 'unconfirmed') return wifiStatus;
      await waitForDelay(clock, STATUS_POLL_INTERVAL_MS);
    }
  } catch (error) {
    if (!(error instanceof LinkError)) throw error;
  }
  return 'unconfirmed';
}

export async function scanWifiNetworks(
  context: ExchangeDependencies,
  peer: Peer,
  setupCode: string | null
): Promise<WifiScanResult> {
  const response = await sendSetupCommand(context, peer, {
    type: 'scan_wifi',
    setupCode,
  });
  return response.type === 'wifi_networks'
    ? { status: 'scanned', networks: response.networks }
    : describeSetupRefusal(response);
}

export async function updateWifi(
  context: WifiDependencies,
  peer: Peer,
  wifi: WifiCredentials
): Promise<WifiUpdateResult> {
  const response = await sendSetupCommand(context, peer, {
    type: 'update_wifi',
    wifi,
  });
  if (response.type !== 'accepted') return describeSetupRefusal(response);
  return {
    status: 'delivered',
    wifiStatus: await waitForWifiStatus(context, peer, wifi.ssid),
  };
}
