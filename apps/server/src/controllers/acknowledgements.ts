import {
  gatePolicies,
  revocations,
  settledRevocations,
  type Transaction,
} from '@gatepost/db';
import {
  areBytesEqual,
  hashPolicy,
  type PolicyAcknowledgement,
} from '@gatepost/protocol';
import { and, eq, gt, isNull, lte, ne } from 'drizzle-orm';
import { getCurrentDate, type ServerContext } from '../core/server-context.ts';
import {
  advancePolicySeq,
  isPolicyOutdated,
  issuePolicies,
  lockControllers,
} from '../policies/issue-policies.ts';
import { publishPushMessages } from '../push/publish-push-message.ts';
import {
  hasStatusChanged,
  readStatus,
  storeRelayedStatus,
  storeStatus,
} from './controller-status.ts';
import { applyOwnerRevocations } from './owner-revocations.ts';
import {
  findStoredPolicies,
  type MatchedAcknowledgement,
  type StoredPolicy,
} from './stored-policies.ts';

/**
 * Half the column's range. A compromised controller could otherwise exhaust it,
 * and every transaction that issues this gate's policy, such as a member's
 * sign-out, would fail.
 */
const MAX_REISSUE_SEQ = 2 ** 30;

export type AcknowledgementDependencies = Pick<
  ServerContext,
  'clock' | 'database' | 'logger' | 'signer'
>;

/** Whether the controller holds an unknown policy that makes it refuse `policy`. */
function needsReissue(
  policy: StoredPolicy,
  { seq, policyHash }: PolicyAcknowledgement
): boolean {
  if (seq > MAX_REISSUE_SEQ) return false;
  return seq === policy.seq
    ? !areBytesEqual(policyHash, hashPolicy(policy.signedPolicy))
    : seq > policy.seq;
}

function isNewDelivery({
  acknowledgement,
  policy,
  isRecorded,
}: MatchedAcknowledgement): boolean {
  return isRecorded && acknowledgement.seq > policy.acknowledgedSeq;
}

/** Resolves with whether revocations that did not fit in the policy remain. */
async function recordDelivery(
  transaction: Transaction,
  match: MatchedAcknowledgement,
  now: Date
): Promise<boolean> {
  if (!isNewDelivery(match)) return false;
  const { gateId, seq } = match.acknowledgement;
  await transaction
    .update(gatePolicies)
    .set({ acknowledgedSeq: seq })
    .where(eq(gatePolicies.gateId, gateId));
  await transaction
    .delete(settledRevocations)
    .where(
      and(
        eq(settledRevocations.gateId, gateId),
        lte(settledRevocations.seq, seq)
      )
    );
  await publishPushMessages(transaction, [
    {
      userId: match.policy.ownerId,
      message: { type: 'shares_changed', gateId },
    },
  ]);

  const unlistedCount = await transaction.$count(
    revocations,
    and(
      eq(revocations.gateId, gateId),
      isNull(revocations.seq),
      gt(revocations.expiresAt, now),
      match.policy.controller.capabilities.includes('narrowing')
        ? undefined
        : ne(revocations.kind, 'narrowing')
    )
  );
  return unlistedCount > 0 && match.policy.removedAt === null;
}

async function storeAcknowledgement(
  context: AcknowledgementDependencies,
  transaction: Transaction,
  match: MatchedAcknowledgement,
  route: 'socket' | 'phone'
): Promise<void> {
  const { acknowledgement } = match;
  const { controllerId, gateId, seq, ownerRevocations = [] } = acknowledgement;
  await lockControllers(transaction, [gateId]);
  const [policy] = await findStoredPolicies(transaction, [gateId]);
  // A reset has erased all that an earlier claim acknowledged.
  if (
    !policy ||
    acknowledgement.claimEpoch < (policy.controller.claimEpoch ?? 0)
  ) {
    return;
  }

  const now = getCurrentDate(context);
  const isUnrecognized = needsReissue(policy, acknowledgement);
  if (isUnrecognized) {
    await advancePolicySeq(transaction, acknowledgement);
    context.logger.warn(
      { controllerId, storedSeq: policy.seq, acknowledgedSeq: seq },
      'policy reissued above an unrecognised acknowledgement'
    );
  }
  const haveCapabilitiesChanged = await (route === 'socket'
    ? storeStatus(transaction, policy, readStatus(acknowledgement), now)
    : storeRelayedStatus(transaction, policy, acknowledgement, now));
  const issueConditions = [
    isUnrecognized,
    haveCapabilitiesChanged &&
      (await isPolicyOutdated(context, transaction, policy)),
    await recordDelivery(transaction, { ...match, policy }, now),
    // A later acknowledgement has repeated those that the controller still held.
    seq >= policy.acknowledgedSeq &&
      (await applyOwnerRevocations(transaction, policy, ownerRevocations, now)),
  ];
  if (issueConditions.includes(true)) {
    await issuePolicies(context, transaction, [gateId]);
  }
}

/**
 * Stores what a controller's acknowledgement reports, and issues the policy that
 * this calls for. It is idempotent.
 */
export async function applyAcknowledgement(
  context: AcknowledgementDependencies,
  match: MatchedAcknowledgement,
  route: 'socket' | 'phone'
): Promise<void> {
  const { acknowledgement, policy } = match;
  // A fleet that reconnects with nothing new costs no transaction.
  const isAlreadyStored =
    route === 'socket' &&
    acknowledgement.ownerRevocations === undefined &&
    !isNewDelivery(match) &&
    !needsReissue(policy, acknowledgement) &&
    !hasStatusChanged(policy, readStatus(acknowledgement));
  if (isAlreadyStored) return;
  await context.database.transaction((transaction) =>
    storeAcknowledgement(context, transaction, match, route)
  );
}
