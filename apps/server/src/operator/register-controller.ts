import { controllers, type Executor } from '@gatepost/db';
import { and, eq } from 'drizzle-orm';
import { publishNotifications } from '../cluster/notifications.ts';

export interface ControllerRegistration {
  /** The hardware serial. */
  id: string;
  publicKey: Uint8Array;
  encryptionPublicKey: Uint8Array;
}

/**
 * Idempotent for the same keys. Other keys for a known serial are refused
 * unless `shouldReplace` is set, as for a board whose storage was replaced.
 */
export async function registerController(
  executor: Executor,
  { id, publicKey, encryptionPublicKey }: ControllerRegistration,
  { shouldReplace = false } = {}
): Promise<void> {
  const keys = { publicKey, encryptionPublicKey };
  await executor
    .insert(controllers)
    .values({ id, ...keys })
    .onConflictDoNothing();
  const matchCount = await executor.$count(
    controllers,
    and(
      eq(controllers.id, id),
      eq(controllers.publicKey, publicKey),
      eq(controllers.encryptionPublicKey, encryptionPublicKey)
    )
  );
  if (matchCount > 0) return;
  if (!shouldReplace) {
    throw new Error(
      `Controller ${id} is registered with other keys; pass --replace to overwrite them`
    );
  }
  // New storage also restarts the controller's claim epoch.
  await executor
    .update(controllers)
    .set({ ...keys, claimEpoch: null, connectedClaimEpoch: null })
    .where(eq(controllers.id, id));
  // Closes any socket that authenticated with the previous key.
  const connectionSeq = Number.MAX_SAFE_INTEGER;
  await publishNotifications(executor, [
    {
      message: { type: 'connection_replaced', controllerId: id, connectionSeq },
    },
  ]);
}
