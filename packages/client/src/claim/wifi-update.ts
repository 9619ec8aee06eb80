import {
  NEARBY_WINDOW_MS,
  SECOND_MS,
  waitForDelay,
  type WifiCredentials,
} from '@gatepost/protocol';
import { findOwnerGrant } from '../access/decode-credentials.ts';
import { LinkError } from '../bluetooth/controller-link.ts';
import { sendCommand, type Peer } from '../bluetooth/exchange.ts';
import { findRadioFailure } from '../bluetooth/radio-failure.ts';
import type { ServiceContext } from '../maintenance/service-context.ts';
import { findGate } from '../state/selectors.ts';
import type { WifiStatus, WifiUpdateResult } from '../outcomes/setup-result.ts';
import {
  describeSetupRefusal,
  retryOnLinkError,
  runSetupStep,
} from './setup-step.ts';

const JOIN_TIMEOUT_MS = 60 * SECOND_MS;
const STATUS_POLL_INTERVAL_MS = SECOND_MS / 2;

/** Polls the controller until it has joined the network or failed to. */
export async function waitForWifiStatus(
  context: ServiceContext,
  peer: Peer
): Promise<WifiStatus> {
  const { clock } = context;
  const deadlineMs = clock.getMonotonicMs() + JOIN_TIMEOUT_MS;
  try {
    while (clock.getMonotonicMs() < deadlineMs) {
      const response = await retryOnLinkError(() =>
        sendCommand(context, peer, { type: 'get_status' })
      );
      if (response.type !== 'status') break;
      if (response.wifiState === 'unconfigured') return 'failed';
      if (response.wifiState !== 'connecting') return response.wifiState;
      await waitForDelay(clock, STATUS_POLL_INTERVAL_MS);
    }
  } catch (error) {
    if (!(error instanceof LinkError)) throw error;
  }
  return 'unconfirmed';
}

export async function updateWifi(
  context: ServiceContext,
  gateId: string,
  wifi: WifiCredentials
): Promise<WifiUpdateResult> {
  const radioFailure = findRadioFailure(await context.bluetooth.getState());
  if (radioFailure) return { status: 'failed', reason: radioFailure };
  const gate = findGate(context.getState(), gateId);
  const peripheralId =
    gate &&
    (await context.nearby.waitForPeripheralId(
      gate.controllerId,
      NEARBY_WINDOW_MS
    ));
  if (!peripheralId) return { status: 'failed', reason: 'out_of_range' };

  return runSetupStep(
    context,
    peripheralId,
    async (lease): Promise<WifiUpdateResult> => {
      const grant = findOwnerGrant(context.getState().credentials[gateId]);
      const peer = { lease, controller: gate, grant };
      const response = await retryOnLinkError(() =>
        sendCommand(context, peer, { type: 'update_wifi', wifi })
      );
      if (response.type !== 'accepted') return describeSetupRefusal(response);
      return {
        status: 'delivered',
        wifiStatus: await waitForWifiStatus(context, peer),
      };
    }
  );
}
