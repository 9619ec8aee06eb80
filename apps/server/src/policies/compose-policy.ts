import {
  gatePolicies,
  isAnyOf,
  revocations,
  settledRevocations,
  shares,
  type Executor,
  type GateRow,
  type RevocationRow,
  type ShareRow,
} from '@gatepost/db';
import {
  restrictPolicy,
  type Capability,
  type ControllerPolicy,
  type PolicyNarrowing,
} from '@gatepost/protocol';
import { and, eq, gt } from 'drizzle-orm';
import {
  MAX_POLICY_LIST_BYTES,
  selectRevocations,
  SETTLEMENT_BYTES,
} from './select-revocations.ts';

export interface PolicySettings
  extends
    Omit<
      ControllerPolicy,
      'revocations' | 'settledRevocations' | 'narrowings' | 'toggleMotor'
    >,
    Pick<GateRow, 'motorInput' | 'travelTimeMs'> {
  capabilities: Capability[];
}

export interface ComposedPolicy {
  policy: ControllerPolicy;
  /** The revocations whose `seq` changes if this policy is issued. */
  changedRevocations: Pick<RevocationRow, 'gateId' | 'subjectId' | 'seq'>[];
}

interface RevocationDetails {
  revocation: RevocationRow;
  narrowedShare: ShareRow | null;
  acknowledgedSeq: number;
}

function createNarrowing(
  share: ShareRow,
  minSeq: number,
  expiresAt: Date
): PolicyNarrowing {
  return {
    shareId: share.id,
    minSeq,
    expiresAtMs: expiresAt.getTime(),
    role: share.role,
    startsAtMs: share.startsAt?.getTime() ?? null,
    endsAtMs: share.endsAt?.getTime() ?? null,
    weekdays: share.weekdays,
    dayStart: share.dayStart,
    dayEnd: share.dayEnd,
    isBluetoothOnly: share.isBluetoothOnly,
  };
}

function composePolicy(
  { motorInput, travelTimeMs, capabilities, ...fields }: PolicySettings,
  details: RevocationDetails[],
  settlements: NonNullable<ControllerPolicy['settledRevocations']>
): ComposedPolicy {
  const acknowledgedSeq = details[0]?.acknowledgedSeq ?? 0;
  const rows = details.map(({ revocation }) => revocation);
  const listedRows = new Set(
    selectRevocations(
      rows.filter(
        ({ kind }) => kind !== 'narrowing' || capabilities.includes(kind)
      ),
      acknowledgedSeq,
      MAX_POLICY_LIST_BYTES - settlements.length * SETTLEMENT_BYTES
    )
  );

  function getNextSeq(row: RevocationRow): number | null {
    if (listedRows.has(row)) return row.seq ?? fields.seq;
    return row.seq !== null && row.seq <= acknowledgedSeq ? row.seq : null;
  }

  const policy: ControllerPolicy = {
    ...fields,
    revocations: [...listedRows]
      .filter(({ kind }) => kind !== 'narrowing')
      .map((row) => ({
        id: row.subjectId,
        expiresAtMs: row.expiresAt.getTime(),
      })),
    narrowings: details.flatMap(({ revocation: row, narrowedShare }) =>
      narrowedShare && row.minGrantSeq !== null && listedRows.has(row)
        ? createNarrowing(narrowedShare, row.minGrantSeq, row.expiresAt)
        : []
    ),
    settledRevocations: settlements,
    toggleMotor: motorInput === 'toggle' ? { travelTimeMs } : undefined,
  };
  return {
    policy: restrictPolicy(policy, capabilities),
    changedRevocations: rows.flatMap((row) => {
      const { gateId, subjectId } = row;
      const seq = getNextSeq(row);
      return seq === row.seq ? [] : { gateId, subjectId, seq };
    }),
  };
}

/** Loads the lists of these gates, and returns a function that composes a policy. */
export async function createPolicyComposer(
  executor: Executor,
  gateIds: string[],
  now: Date
): Promise<(settings: PolicySettings) => ComposedPolicy> {
  const details = await executor
    .select({
      revocation: revocations,
      narrowedShare: shares,
      acknowledgedSeq: gatePolicies.acknowledgedSeq,
    })
    .from(revocations)
    .innerJoin(gatePolicies, eq(gatePolicies.gateId, revocations.gateId))
    .leftJoin(
      shares,
      and(
        eq(revocations.kind, 'narrowing'),
        eq(shares.id, revocations.subjectId)
      )
    )
    .where(
      and(isAnyOf(revocations.gateId, gateIds), gt(revocations.expiresAt, now))
    )
    .orderBy(revocations.subjectId);
  const settlements = await executor
    .select()
    .from(settledRevocations)
    .where(isAnyOf(settledRevocations.gateId, gateIds))
    .orderBy(settledRevocations.shareId, settledRevocations.deviceId);
  const detailsByGateId = Map.groupBy(details, (row) => row.revocation.gateId);
  const settlementsByGateId = Map.groupBy(settlements, (row) => row.gateId);

  return (settings) =>
    composePolicy(
      settings,
      detailsByGateId.get(settings.gateId) ?? [],
      settlementsByGateId.get(settings.gateId) ?? []
    );
}
