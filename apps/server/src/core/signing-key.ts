import { gatePolicies, type Executor } from '@gatepost/db';
import {
  decodeDocument,
  POLICY_FORMAT,
  signDocument,
  verifyDocument,
} from '@gatepost/protocol';
import { nodePrimitives } from '@gatepost/protocol/node-primitives';
import { eq } from 'drizzle-orm';

/**
 * Throws unless `signingKey` signed the stored policies. With another key, each
 * phone would replace its grants with ones that its controllers refuse.
 */
export async function checkSigningKey(
  executor: Executor,
  signingKey: Uint8Array
): Promise<void> {
  const [row] = await executor.select().from(gatePolicies).limit(1);
  const { publicKey } = nodePrimitives.createSigner(signingKey);
  const verifier = nodePrimitives.createVerifier(publicKey);
  if (row && !verifyDocument(POLICY_FORMAT, row.signedPolicy, verifier)) {
    throw new Error(
      'Its gates were added under another SIGNING_KEY. Restore that key, or run `npm run operator -- adopt-signing-key` and reset every controller'
    );
  }
}

/** Signs every stored policy with `signingKey`. */
export function adoptSigningKey(
  executor: Executor,
  signingKey: Uint8Array
): Promise<void> {
  const signer = nodePrimitives.createSigner(signingKey);
  return executor.transaction(async (transaction) => {
    const rows = await transaction.select().from(gatePolicies).for('update');
    for (const { gateId, signedPolicy } of rows) {
      const policy = decodeDocument(POLICY_FORMAT, signedPolicy);
      if (!policy)
        throw new Error(
          `policy of gate ${gateId} failed to decode (${signedPolicy.length} bytes)`
        );
      await transaction
        .update(gatePolicies)
        .set({ signedPolicy: signDocument(POLICY_FORMAT, policy, signer) })
        .where(eq(gatePolicies.gateId, gateId));
    }
  });
}
