import type { GatePolicy } from '@gatepost/api-schema';
import {
  decodeBase64Url,
  encodeBase64Url,
  type BluetoothResponse,
} from '@gatepost/protocol';
import { sendCommand, type Peer } from '../bluetooth/exchange.ts';
import type { LinkLease } from '../bluetooth/link-pool.ts';
import type { ServiceContext } from './service-context.ts';

/** Queues the signed acknowledgement that `response` carries, if any. */
export async function carryAcknowledgement(
  context: ServiceContext,
  { gateId, controllerId }: GatePolicy,
  response: BluetoothResponse
): Promise<void> {
  if (!('acknowledgement' in response)) return;
  await context.outbox.enqueueItem('policy_acknowledgement', gateId, {
    gateId,
    controllerId,
    document: encodeBase64Url(response.acknowledgement),
  });
  void context.synchronizer.uploadOutbox();
}

export async function deliverPolicy(
  context: ServiceContext,
  peer: Peer,
  gatePolicy: GatePolicy
): Promise<BluetoothResponse> {
  const response = await sendCommand(context, peer, {
    type: 'deliver_policy',
    policy: decodeBase64Url(gatePolicy.policy),
  });
  await carryAcknowledgement(context, gatePolicy, response);
  return response;
}

/** Resets a removed gate's controller. The server's signature authorises it. */
export async function deliverRemoval(
  context: ServiceContext,
  lease: LinkLease,
  removedGate: GatePolicy
): Promise<void> {
  const peer = { lease, controller: removedGate, grant: null };
  const response = await deliverPolicy(context, peer, removedGate);
  if (response.type === 'refused' && response.reason === 'storage_failure') {
    return;
  }
  // After any other refusal, the controller no longer holds this gate's claim.
  await context.saveState({
    removedGates: context
      .getState()
      .removedGates.filter(({ gateId }) => gateId !== removedGate.gateId),
  });
}
