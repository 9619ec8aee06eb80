import type { ShareRow, Transaction } from '@gatepost/db';
import { publishPushMessages } from '../push/publish-push-message.ts';

/** Tells the owner's phones, and the phones of each share's recipient, to refresh. */
export function publishShareChanges(
  transaction: Transaction,
  ownerId: string,
  changedShares: Pick<ShareRow, 'gateId' | 'recipientId'>[]
): Promise<void> {
  const recipientIds = new Set(
    changedShares.flatMap(({ recipientId }) => recipientId ?? [])
  );
  return publishPushMessages(transaction, [
    ...[...recipientIds].map((userId) => ({
      userId,
      message: { type: 'gates_changed' as const },
    })),
    ...changedShares.map(({ gateId }) => ({
      userId: ownerId,
      message: { type: 'shares_changed' as const, gateId },
    })),
  ]);
}
