import type { RemovedGate } from '@gatepost/api-schema';
import { controllers, gatePolicies, gates, type Executor } from '@gatepost/db';
import { encodeBase64Url } from '@gatepost/protocol';
import { eq, sql, type SQL } from 'drizzle-orm';

/**
 * A removed gate whose controller has neither acknowledged the removal nor been
 * claimed again. It needs `gates`, `gatePolicies` and `controllers` in the query.
 */
export const IS_AWAITING_RESET = sql`(${gates.removedAt} is not null
  and ${gatePolicies.acknowledgedSeq} < ${gatePolicies.seq}
  and ${gatePolicies.seq} = ${controllers.revocationSeq})`;

export async function findGatePolicies(
  executor: Executor,
  condition: SQL | undefined
): Promise<RemovedGate[]> {
  const rows = await executor
    .select({
      gateId: gates.id,
      gateName: gates.name,
      gateType: gates.type,
      controllerId: controllers.id,
      encryptionPublicKey: controllers.encryptionPublicKey,
      seq: gatePolicies.seq,
      policy: gatePolicies.signedPolicy,
    })
    .from(gates)
    .innerJoin(controllers, eq(controllers.id, gates.controllerId))
    .innerJoin(gatePolicies, eq(gatePolicies.gateId, gates.id))
    .where(condition)
    .orderBy(gates.createdAt, gates.id);
  return rows.map((row) => ({
    ...row,
    encryptionPublicKey: encodeBase64Url(row.encryptionPublicKey),
    policy: encodeBase64Url(row.policy),
  }));
}
