import { sixDigitCodeSchema } from '@gatepost/api-schema';
import {
  decodeBase64Url,
  type BluetoothResponse,
  type Capability,
  type WifiCredentials,
} from '@gatepost/protocol';
import { assertOnline } from '../api/session-requests.ts';
import {
  LinkError,
  type ReceivedChallenge,
} from '../bluetooth/controller-link.ts';
import type { ExchangeDependencies, Peer } from '../bluetooth/exchange.ts';
import type { LinkLease } from '../bluetooth/link-pool.ts';
import {
  deliverRemoval,
  type DeliveryDependencies,
} from '../maintenance/policy-delivery.ts';
import type {
  ClaimTarget,
  IdentifyResult,
  SetupCodeResult,
} from '../outcomes/setup-result.ts';
import type { SessionContext } from '../session/session-context.ts';
import { findGate } from '../state/selectors.ts';
import {
  describeSetupRefusal,
  retryOnLinkError,
  sendSetupCommand,
} from './setup-step.ts';

export type IdentifyDependencies = DeliveryDependencies &
  Pick<SessionContext, 'getState' | 'sendRequest'>;

/** Text that is not a code becomes empty, which the controller refuses. */
export function normalizeSetupCode(setupCode: string): string {
  return sixDigitCodeSchema.safeParse(setupCode).data ?? '';
}

export function sendClaim(
  context: ExchangeDependencies,
  peer: Peer,
  { ticket, policy }: { ticket: string; policy: string },
  setupCode = '',
  wifi: WifiCredentials | null = null
): Promise<BluetoothResponse> {
  return sendSetupCommand(context, peer, {
    type: 'claim',
    setupCode: normalizeSetupCode(setupCode),
    ticket: decodeBase64Url(ticket),
    policy: decodeBase64Url(policy),
    wifi,
  });
}

/** First resets a controller whose gate this user has removed. */
async function readClaimState(
  context: IdentifyDependencies,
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

async function readCapabilities(
  context: ExchangeDependencies,
  peer: Peer
): Promise<Capability[]> {
  try {
    const response = await sendSetupCommand(context, peer, {
      type: 'get_capabilities',
    });
    return response.type === 'capabilities' ? response.capabilities : [];
  } catch (error) {
    if (!(error instanceof LinkError)) throw error;
    // A controller without capabilities answers without authentication. The
    // challenge distinguishes that from a failed link.
    await peer.lease.getLink().getChallenge();
    return [];
  }
}

export async function identifyController(
  context: IdentifyDependencies,
  lease: LinkLease
): Promise<IdentifyResult> {
  assertOnline(context);
  const { controllerId, isClaimed } = await retryOnLinkError(() =>
    readClaimState(context, lease)
  );
  const { controller, gateId, shareCount, pendingClaim } =
    await context.sendRequest('getController', {
      params: { id: controllerId },
    });
  if (gateId !== null) {
    await context.sendRequest('refreshGrants', { body: { gateIds: [gateId] } });
  }
  const existingGate =
    gateId === null ? null : (findGate(context.getState(), gateId) ?? null);
  const identity = {
    controllerId,
    encryptionPublicKey: controller.encryptionPublicKey,
  };
  const peer = { lease, controller: identity, grant: null };

  // Only the controller knows whose claim it holds. It accepts a repeat of that one.
  const isClaimable =
    !isClaimed ||
    (pendingClaim !== null &&
      (await sendClaim(context, peer, pendingClaim)).type === 'claimed');
  if (!isClaimable) {
    // A controller with Wi-Fi completes an interrupted claim by itself.
    return existingGate && !pendingClaim
      ? { status: 'claimed', gate: existingGate, wifiStatus: null }
      : { status: 'failed', reason: 'already_claimed' };
  }
  const target = {
    ...identity,
    peripheralId: lease.peripheralId,
    needsSetupCode: !isClaimed,
    capabilities: await readCapabilities(context, peer),
    existingGate,
    shareCount,
  };
  return { status: 'identified', target };
}

export async function verifySetupCode(
  context: IdentifyDependencies,
  lease: LinkLease,
  target: ClaimTarget,
  setupCode: string
): Promise<SetupCodeResult> {
  if (!target.needsSetupCode) return { status: 'verified' };
  const response = await sendSetupCommand(
    context,
    { lease, controller: target, grant: null },
    { type: 'check_setup_code', setupCode: normalizeSetupCode(setupCode) }
  );
  if (response.type === 'accepted') return { status: 'verified' };
  const failure = describeSetupRefusal(response);
  if (failure.reason !== 'already_claimed') return failure;
  // The claim can be this user's own, if its response was lost.
  const result = await identifyController(context, lease);
  return result.status === 'failed' ? result : { status: 'verified' };
}
