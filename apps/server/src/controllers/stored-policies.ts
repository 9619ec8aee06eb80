import {
  controllers,
  gatePolicies,
  gates,
  isAnyOf,
  type ControllerRow,
  type Executor,
} from '@gatepost/db';
import type { PolicyAcknowledgement } from '@gatepost/protocol';
import { eq } from 'drizzle-orm';
import { findRecordedPolicies } from '../policies/policy-hashes.ts';

export interface StoredPolicy {
  gateId: string;
  ownerId: string;
  removedAt: Date | null;
  seq: number;
  signedPolicy: Uint8Array;
  acknowledgedSeq: number;
  reconciledSeq: number;
  controller: ControllerRow;
}

export interface MatchedAcknowledgement {
  acknowledgement: PolicyAcknowledgement;
  /** The current policy of the acknowledged gate. */
  policy: StoredPolicy;
  /**
   * Whether this database issued the acknowledged policy. After a restore, the
   * same `seq` can name a policy with other content.
   */
  isRecorded: boolean;
}

export function findStoredPolicies(
  executor: Executor,
  gateIds: string[]
): Promise<StoredPolicy[]> {
  return executor
    .select({
      gateId: gates.id,
      ownerId: gates.ownerId,
      removedAt: gates.removedAt,
      seq: gatePolicies.seq,
      signedPolicy: gatePolicies.signedPolicy,
      acknowledgedSeq: gatePolicies.acknowledgedSeq,
      reconciledSeq: gatePolicies.reconciledSeq,
      controller: controllers,
    })
    .from(gatePolicies)
    .innerJoin(gates, eq(gates.id, gatePolicies.gateId))
    .innerJoin(controllers, eq(controllers.id, gates.controllerId))
    .where(isAnyOf(gatePolicies.gateId, gateIds))
    .execute();
}

/**
 * Pairs each source's acknowledgement with its gate's policy. A controller
 * chooses the `gateId` that it names, so a source is dropped unless the gate is
 * its own.
 */
export async function matchAcknowledgements<
  Source extends { acknowledgement: PolicyAcknowledgement },
>(
  executor: Executor,
  sources: Source[]
): Promise<(MatchedAcknowledgement & { source: Source })[]> {
  // Read before the queries: a later acknowledgement can be ahead of their results.
  const items = sources.map((source) => ({
    source,
    acknowledgement: source.acknowledgement,
  }));
  const acknowledgements = items.map(({ acknowledgement }) => acknowledgement);
  const policies = await findStoredPolicies(
    executor,
    acknowledgements.map(({ gateId }) => gateId)
  );
  const recorded = await findRecordedPolicies(executor, acknowledgements);
  const policyByGateId = new Map(
    policies.map((policy) => [policy.gateId, policy])
  );
  return items.flatMap((item) => {
    const { gateId, controllerId } = item.acknowledgement;
    const policy = policyByGateId.get(gateId);
    return policy?.controller.id === controllerId
      ? { ...item, policy, isRecorded: recorded.has(item.acknowledgement) }
      : [];
  });
}
