import type { Gate } from '@gatepost/api-schema';
import { encodeBase64Url } from '@gatepost/protocol';
import { findOwnerGrant } from '../access/decode-credentials.ts';
import { ApiError, isPermanentRefusal } from '../api/api-error.ts';
import { LinkError } from '../bluetooth/controller-link.ts';
import type { Peer } from '../bluetooth/exchange.ts';
import type { LinkLease } from '../bluetooth/link-pool.ts';
import {
  deliverPolicy,
  type DeliveryDependencies,
} from '../maintenance/policy-delivery.ts';
import {
  relayTimeToken,
  type TimeDependencies,
} from '../maintenance/time-delivery.ts';
import type { ClaimRequest, ClaimResult } from '../outcomes/setup-result.ts';
import type { SessionContext } from '../session/session-context.ts';
import { replaceEntry } from '../state/by-gate-id.ts';
import type { OutboxPayloads } from '../storage/outbox.ts';
import type { Synchronizer } from '../sync/synchronizer.ts';
import { sendClaim } from './identify-controller.ts';
import { describeSetupRefusal } from './setup-step.ts';
import { waitForWifiStatus, type WifiDependencies } from './wifi-update.ts';

export type ClaimDependencies = DeliveryDependencies &
  TimeDependencies &
  WifiDependencies &
  Pick<SessionContext, 'getState' | 'outbox' | 'saveState' | 'sendRequest'> & {
    synchronizer: Pick<Synchronizer, 'uploadOutbox'>;
  };

/** Resolves with null if the receipt stays queued, and completes the claim later. */
async function uploadReceipt(
  context: ClaimDependencies,
  receipt: OutboxPayloads['claim_receipt'],
  { name: gateName, type: gateType }: ClaimRequest['gate']
): Promise<Gate | null> {
  const { controllerId, gateId, document } = receipt;
  await context.outbox.enqueueItem('claim_receipt', controllerId, receipt);
  try {
    const { gate } = await context.sendRequest('completeClaim', {
      params: { id: controllerId },
      body: { receipt: document },
    });
    return gate;
  } catch (error) {
    if (!(error instanceof ApiError) || isPermanentRefusal(error)) throw error;
    const { pendingClaims } = context.getState();
    await context.saveState({
      pendingClaims: replaceEntry(pendingClaims, gateId, {
        gateName,
        gateType,
      }),
    });
    return null;
  } finally {
    void context.synchronizer.uploadOutbox();
  }
}

async function initializeController(
  context: ClaimDependencies,
  peer: Peer,
  gateId: string
): Promise<void> {
  // A new controller's clock can be unset, or too far off to accept a grant.
  await relayTimeToken(context, peer);
  // The ticket's policy was signed before the server knew the capabilities.
  const credentials = context.getState().credentials[gateId];
  if (credentials) await deliverPolicy(context, peer, credentials);
}

export async function claimGate(
  context: ClaimDependencies,
  lease: LinkLease,
  { target, setupCode, gate: newGate, wifi }: ClaimRequest
): Promise<ClaimResult> {
  const { controllerId } = target;
  const peer = { lease, controller: target, grant: null };
  const { gateId, ...documents } = await context.sendRequest(
    'createClaimTicket',
    { params: { id: controllerId }, body: newGate }
  );
  const response = await sendClaim(
    context,
    peer,
    documents,
    setupCode,
    wifi
  ).catch((error: unknown) => {
    if (
      error instanceof LinkError &&
      context.getState().bluetoothState === 'on'
    )
      return null;
    throw error;
  });
  if (!response) return { status: 'failed', reason: 'claim_unconfirmed' };
  if (response.type !== 'claimed') return describeSetupRefusal(response);

  const document = encodeBase64Url(response.receipt);
  const gate = await uploadReceipt(
    context,
    { controllerId, gateId, document },
    newGate
  );
  if (!gate) return { status: 'failed', reason: 'completion_pending' };

  // The gate exists now; maintenance repeats whatever fails here.
  await Promise.allSettled([initializeController(context, peer, gateId)]);
  const grant = findOwnerGrant(context.getState().credentials[gateId]);
  const wifiStatus =
    wifi && (await waitForWifiStatus(context, { ...peer, grant }, wifi.ssid));
  return { status: 'claimed', gate, wifiStatus };
}
