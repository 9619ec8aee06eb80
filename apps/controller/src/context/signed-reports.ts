// The documents that a controller signs, for either transport.
import {
  CAPABILITIES,
  CLAIM_RECEIPT_FORMAT,
  CONTROLLER_FAULTS,
  EVENT_BATCH_FORMAT,
  hashPolicy,
  POLICY_ACKNOWLEDGEMENT_FORMAT,
  signDocument,
  type Capability,
  type ControllerFault,
  type PolicyAcknowledgement,
  type WifiNetworkStatus,
} from '@gatepost/protocol';
import type { Claim } from '../storage/claim-store.ts';
import type { ControllerContext } from './controller-context.ts';

export type ReportContext = Pick<
  ControllerContext,
  | 'controllerId'
  | 'firmware'
  | 'identity'
  | 'claimStore'
  | 'eventLog'
  | 'storageMonitor'
  | 'wallClock'
  | 'wifi'
  | 'display'
  | 'positionSensor'
>;

export type AcknowledgementContent = Omit<PolicyAcknowledgement, 'issuedAtMs'>;

export function listCapabilities({
  display,
  positionSensor,
}: ReportContext): Capability[] {
  const isFitted: Partial<Record<Capability, boolean>> = {
    position_sensor: positionSensor !== null,
    setup_label: display === null,
  };
  return CAPABILITIES.filter((capability) => isFitted[capability] ?? true);
}

function hasJoinFailed(network: WifiNetworkStatus | null): boolean {
  return (
    network !== null &&
    network.state !== 'connecting' &&
    network.state !== 'connected'
  );
}

function listFaults(context: ReportContext): ControllerFault[] {
  const { network, update } = context.wifi.getReport();
  const isPresent: Record<ControllerFault, boolean> = {
    storage: context.storageMonitor.getFault() !== null,
    clock: !context.wallClock.readTime().isClockSet,
    wifi: hasJoinFailed(network),
    wifi_update: hasJoinFailed(update),
  };
  return CONTROLLER_FAULTS.filter((fault) => isPresent[fault]);
}

export function signClaimReceipt(
  context: ReportContext,
  claim: Claim
): Uint8Array {
  const { identity, claimStore, firmware } = context;
  return signDocument(
    CLAIM_RECEIPT_FORMAT,
    {
      ...claim.ticket,
      claimEpoch: claimStore.getClaimEpoch(),
      firmware,
      capabilities: listCapabilities(context),
    },
    identity.signer
  );
}

/** The content that any phone may receive. */
export function describeClaim(
  context: ReportContext,
  { policy, signedPolicy, ownerRevocations }: Claim
): AcknowledgementContent {
  return {
    controllerId: policy.controllerId,
    gateId: policy.gateId,
    claimEpoch: context.claimStore.getClaimEpoch(),
    seq: policy.seq,
    policyHash: hashPolicy(signedPolicy),
    firmware: context.firmware,
    capabilities: listCapabilities(context),
    faults: listFaults(context),
    ownerRevocations,
  };
}

/**
 * The content for the server and the owner. It names the stored policy, which
 * is older than that of `claim` while writes fail.
 */
export function describeStatus(
  context: ReportContext,
  claim: Claim
): AcknowledgementContent {
  return {
    ...describeClaim(context, context.claimStore.getStoredClaim() ?? claim),
    ownerRevocations: claim.ownerRevocations,
    wifi: context.wifi.getReport(),
  };
}

export function signAcknowledgement(
  { identity, wallClock }: ReportContext,
  content: AcknowledgementContent
): Uint8Array {
  return signDocument(
    POLICY_ACKNOWLEDGEMENT_FORMAT,
    { ...content, issuedAtMs: wallClock.readTime().timeMs },
    identity.signer
  );
}

export function signEventBatch(
  { identity, eventLog, wallClock, controllerId }: ReportContext,
  gateId: string,
  afterSequence: number,
  maxEntryCount?: number
): { batch: Uint8Array; hasMore: boolean } {
  const { hasMore, ...page } = eventLog.readPage(
    gateId,
    afterSequence,
    maxEntryCount
  );
  const issuedAtMs = wallClock.readTime().timeMs;
  const batch = signDocument(
    EVENT_BATCH_FORMAT,
    { ...page, controllerId, gateId, afterSequence, issuedAtMs },
    identity.signer
  );
  return { batch, hasMore };
}
