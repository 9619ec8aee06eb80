import { policyHashes, type Executor } from '@gatepost/db';
import { areBytesEqual } from '@gatepost/protocol';
import { sql } from 'drizzle-orm';

interface PolicyReference {
  gateId: string;
  seq: number;
  policyHash: Uint8Array;
}

/** Returns those of `references` that name a policy which this database issued. */
export async function findRecordedPolicies<Reference extends PolicyReference>(
  executor: Executor,
  references: Reference[]
): Promise<Set<Reference>> {
  const gateIds = sql.param(references.map(({ gateId }) => gateId));
  const seqs = sql.param(references.map(({ seq }) => seq));
  const rows = await executor.select().from(policyHashes)
    .where(sql`(${policyHashes.gateId}, ${policyHashes.seq})
      in (select * from unnest(${gateIds}::uuid[], ${seqs}::bigint[]))`);
  const rowsByGateId = Map.groupBy(rows, ({ gateId }) => gateId);
  return new Set(
    references.filter(({ gateId, seq, policyHash }) =>
      rowsByGateId
        .get(gateId)
        ?.some((row) => row.seq === seq && areBytesEqual(row.hash, policyHash))
    )
  );
}
