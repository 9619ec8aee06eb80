import type { Gate, GatePolicy } from '@gatepost/api-schema';
import {
  decodeBase64Url,
  decodeDocument,
  encodeBase64Url,
  POLICY_ACKNOWLEDGEMENT_FORMAT,
  type BluetoothResponse,
} from '@gatepost/protocol';
import {
  sendCommand,
  type ExchangeDependencies,
  type Peer,
} from '../bluetooth/exchange.ts';
import type { LinkLease } from '../bluetooth/link-pool.ts';
import {
  recordObservation,
  type ObservationDependencies,
} from '../cache/observations.ts';
import type { ClientState } from '../state/client-state.ts';
import type { Outbox } from '../storage/outbox.ts';
import type { Synchronizer } from '../sync/synchronizer.ts';

export interface DeliveryDependencies
  extends ExchangeDependencies, ObservationDependencies {
  outbox: Outbox;
  synchronizer: Pick<Synchronizer, 'uploadOutbox'>;
}

/** Applies the signed acknowledgement in `response`, if any, and queues it. */
export async function enqueueAcknowledgement(
  context: DeliveryDependencies,
  response: BluetoothResponse
): Promise<void> {
  if (!('acknowledgement' in response)) return;
  const acknowledgement = decodeDocument(
    POLICY_ACKNOWLEDGEMENT_FORMAT,
    response.acknowledgement
  );
  if (!acknowledgement) return;
  const { gateId, controllerId } = acknowledgement;
  await Promise.all([
    recordObservation(context, gateId, { acknowledgement }),
    context.outbox.enqueueItem('policy_acknowledgement', gateId, {
      gateId,
      controllerId,
      document: encodeBase64Url(response.acknowledgement),
    }),
  ]);
  void context.synchronizer.uploadOutbox();
}

export async function deliverPolicy(
  context: DeliveryDependencies,
  peer: Peer,
  gatePolicy: GatePolicy
): Promise<BluetoothResponse> {
  const response = await sendCommand(context, peer, {
    type: 'deliver_policy',
    policy: decodeBase64Url(gatePolicy.policy),
  });
  await enqueueAcknowledgement(context, response);
  return response;
}

/** Resets a removed gate's controller. The server's signature authorises it. */
export async function deliverRemoval(
  context: DeliveryDependencies,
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

/** The shares that only a `revoke_shares` command can revoke at `gate` now. */
export function listUndeliveredShareIds(
  { offlineRevocations }: Pick<ClientState, 'offlineRevocations'>,
  gate: Gate
): string[] {
  if (!gate.capabilities.includes('owner_revocation')) return [];
  return offlineRevocations
    .filter(
      ({ gateId, isReceivedByGate }) => gateId === gate.id && !isReceivedByGate
    )
    .map(({ shareId }) => shareId);
}

export async function deliverOfflineRevocations(
  context: DeliveryDependencies,
  peer: Peer,
  gate: Gate
): Promise<void> {
  const shareIds = listUndeliveredShareIds(context.getState(), gate);
  if (shareIds.length === 0) return;
  const response = await sendCommand(context, peer, {
    type: 'revoke_shares',
    shareIds,
  });
  if (response.type !== 'policy_acknowledged') return;
  await context.saveState({
    offlineRevocations: context
      .getState()
      .offlineRevocations.map((revocation) =>
        shareIds.includes(revocation.shareId)
          ? { ...revocation, isReceivedByGate: true }
          : revocation
      ),
  });
  await enqueueAcknowledgement(context, response);
}

/** Queues the controller's policy, which a restored server may have lost. */
export async function collectPolicy(
  context: DeliveryDependencies,
  peer: Peer,
  gate: Gate
): Promise<void> {
  if (!gate.capabilities.includes('policy_return')) return;
  const response = await sendCommand(context, peer, { type: 'get_policy' });
  if (response.type !== 'policy') return;
  const policies = new Set(context.getState().policiesToReturn);
  await context.saveState({
    policiesToReturn: [...policies.add(encodeBase64Url(response.policy))],
  });
}
