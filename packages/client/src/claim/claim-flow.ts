import { sixDigitCodeSchema } from '@gatepost/api-schema';
import { decodeBase64Url, encodeBase64Url } from '@gatepost/protocol';
import { findOwnerGrant } from '../access/decode-credentials.ts';
import { assertOnline } from '../api/session-requests.ts';
import type { ReceivedChallenge } from '../bluetooth/controller-link.ts';
import { sendCommand } from '../bluetooth/exchange.ts';
import type { LinkLease } from '../bluetooth/link-pool.ts';
import type { Client } from '../client.ts';
import { deliverRemoval } from '../maintenance/policy-delivery.ts';
import { relayTimeToken } from '../maintenance/time-delivery.ts';
import type { ServiceContext } from '../maintenance/service-context.ts';
import { findGate } from '../state/selectors.ts';
import { fetchGateList } from '../sync/gate-cache.ts';
import type {
  ClaimRequest,
  ClaimResult,
  ClaimTarget,
  IdentifyResult,
  SetupCodeResult,
} from '../outcomes/setup-result.ts';
import {
  describeSetupRefusal,
  retryOnLinkError,
  runSetupStep,
} from './setup-step.ts';
import { waitForWifiStatus } from './wifi-update.ts';

/** Text that is not a code becomes empty, which the controller refuses. */
function normalizeSetupCode(setupCode: string): string {
  return sixDigitCodeSchema.safeParse(setupCode).data ?? '';
}

/** First resets a controller whose gate this user has removed. */
async function readClaimState(
  context: ServiceContext,
  lease: LinkLease
): Promise<ReceivedChallenge> {
  const challenge = await lease.getLink().getChallenge();
  const removedGate = context
    .getState()
    .removedGates.find(
      ({ controllerId }) => controllerId === challenge.controllerId
    );
  if (!removedGate || !challenge.isClaimed) return challenge;
  await deliverRemoval(context, lease, removedGate);
  return lease.getLink().getChallenge();
}

async function identifyController(
  context: ServiceContext,
  lease: LinkLease
): Promise<IdentifyResult> {
  assertOnline(context);
  const { controllerId, isClaimed } = await retryOnLinkError(() =>
    readClaimState(context, lease)
  );
  const { controller, gateId, hasPendingClaim } = await context.sendRequest(
    'getController',
    {
      params: { id: controllerId },
    }
  );
  if (!isClaimed || hasPendingClaim) {
    const target = {
      peripheralId: lease.peripheralId,
      controllerId,
      encryptionPublicKey: controller.encryptionPublicKey,
      needsSetupCode: !isClaimed,
    };
    return { status: 'identified', target };
  }
  // A controller with Wi-Fi completes an interrupted claim by itself.
  if (gateId !== null) await fetchGateList(context);
  const gate = gateId && findGate(context.getState(), gateId);
  if (!gate) return { status: 'failed', reason: 'already_claimed' };
  await context.synchronizer.synchronizeGates();
  return { status: 'claimed', gate, wifiStatus: null };
}

async function verifySetupCode(
  context: ServiceContext,
  lease: LinkLease,
  target: ClaimTarget,
  setupCode: string
): Promise<SetupCodeResult> {
  if (!target.needsSetupCode) return { status: 'verified' };
  const peer = { lease, controller: target, grant: null };
  const response = await retryOnLinkError(() =>
    sendCommand(context, peer, {
      type: 'check_setup_code',
      setupCode: normalizeSetupCode(setupCode),
    })
  );
  return response.type === 'accepted'
    ? { status: 'verified' }
    : describeSetupRefusal(response);
}

async function claimGate(
  context: ServiceContext,
  lease: LinkLease,
  { target, setupCode, gate: newGate, wifi }: ClaimRequest
): Promise<ClaimResult> {
  const { controllerId } = target;
  const params = { id: controllerId };
  const peer = { lease, controller: target, grant: null };
  const { gateId, ticket, policy } = await context.sendRequest(
    'createClaimTicket',
    { params, body: newGate }
  );
  const response = await retryOnLinkError(() =>
    sendCommand(context, peer, {
      type: 'claim',
      setupCode: normalizeSetupCode(setupCode),
      ticket: decodeBase64Url(ticket),
      policy: decodeBase64Url(policy),
      wifi,
    })
  );
  if (response.type !== 'claimed') return describeSetupRefusal(response);

  // The queued receipt completes the claim even if the user gives up here.
  const receipt = encodeBase64Url(response.receipt);
  await context.outbox.enqueueItem('claim_receipt', controllerId, {
    controllerId,
    gateId,
    document: receipt,
  });
  const { gate } = await context
    .sendRequest('completeClaim', { params, body: { receipt } })
    .finally(() => void context.synchronizer.uploadOutbox());

  // A new controller's clock can be unset, or too far off to accept a grant.
  await Promise.allSettled([relayTimeToken(context, peer)]);
  const grant = findOwnerGrant(context.getState().credentials[gate.id]);
  const wifiStatus =
    wifi && (await waitForWifiStatus(context, { ...peer, grant }));
  return { status: 'claimed', gate, wifiStatus };
}

/** `context.sendRequest` must apply its responses to the cache. */
export function createClaimFlow(
  context: ServiceContext
): Pick<Client, 'identifyController' | 'verifySetupCode' | 'claimGate'> {
  return {
    identifyController: (peripheralId) =>
      runSetupStep(context, peripheralId, (lease) =>
        identifyController(context, lease)
      ),
    verifySetupCode: (target, setupCode) =>
      runSetupStep(context, target.peripheralId, (lease) =>
        verifySetupCode(context, lease, target, setupCode)
      ),
    claimGate: (request) =>
      runSetupStep(context, request.target.peripheralId, (lease) =>
        claimGate(context, lease, request)
      ),
  };
}
