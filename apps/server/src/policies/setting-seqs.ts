import { isDeepStrictEqual } from 'node:util';
import { gatePolicies, gates, isAnyOf, type Transaction } from '@gatepost/db';
import {
  decodeDocument,
  POLICY_FORMAT,
  type ControllerPolicy,
} from '@gatepost/protocol';
import { eq } from 'drizzle-orm';

const OPEN_SETTINGS = [
  'gateType',
  'relayMs',
  'guestBiometric',
  'toggleMotor',
] as const;

/**
 * Records the `seq` of each of `policies` that changes a setting which affects
 * an open. Call it before they replace the stored policies.
 */
export async function recordSettingSeqs(
  transaction: Transaction,
  policies: ControllerPolicy[]
): Promise<void> {
  const policyByGateId = new Map(policies.map((item) => [item.gateId, item]));
  const rows = await transaction
    .select()
    .from(gatePolicies)
    .where(isAnyOf(gatePolicies.gateId, [...policyByGateId.keys()]));
  for (const { gateId, signedPolicy } of rows) {
    const previous = decodeDocument(POLICY_FORMAT, signedPolicy);
    const next = policyByGateId.get(gateId);
    const changedKeys = OPEN_SETTINGS.filter(
      (key) => !isDeepStrictEqual(previous?.[key], next?.[key])
    );
    if (!next || changedKeys.length === 0) continue;
    await transaction
      .update(gates)
      .set({
        openSettingsSeq: next.seq,
        ...(changedKeys.includes('guestBiometric') && {
          guestBiometricSeq: next.seq,
        }),
      })
      .where(eq(gates.id, gateId));
  }
}
