import type { PushMessage } from '@gatepost/api-schema';
import { gates, isAnyOf, shares, type Executor } from '@gatepost/db';
import { and, isNull, sql } from 'drizzle-orm';
import { publishNotifications } from '../cluster/notifications.ts';
import { isShareActiveAt } from '../share-state/share-status.ts';

export interface AddressedPushMessage {
  userId: string;
  message: PushMessage;
}

/** Reaches each user's phones on every instance, when `executor` commits. */
export function publishPushMessages(
  executor: Executor,
  messages: AddressedPushMessage[]
): Promise<void> {
  return publishNotifications(
    executor,
    messages.map(({ userId, message }) => ({
      message: { type: 'push', userId, message },
    }))
  );
}

/** Sends each message to the owner and the active members of its gate. */
export async function publishGateMessages(
  executor: Executor,
  messages: Extract<
    PushMessage,
    { type: 'gate_presence' | 'policy_changed' }
  >[],
  now: Date
): Promise<void> {
  if (messages.length === 0) return;
  const gateIds = messages.map(({ gateId }) => gateId);
  const recipients = await executor
    .select({ gateId: gates.id, userId: gates.ownerId })
    .from(gates)
    .where(and(isAnyOf(gates.id, gateIds), isNull(gates.removedAt)))
    .union(
      executor
        .select({
          gateId: shares.gateId,
          userId: sql<string>`${shares.recipientId}`,
        })
        .from(shares)
        .where(and(isAnyOf(shares.gateId, gateIds), isShareActiveAt(now)))
    );
  const recipientsByGate = Map.groupBy(recipients, ({ gateId }) => gateId);
  await publishPushMessages(
    executor,
    messages.flatMap((message) =>
      (recipientsByGate.get(message.gateId) ?? []).map(({ userId }) => ({
        userId,
        message,
      }))
    )
  );
}

/** Closes the push sockets of devices whose sessions end when `executor` commits. */
export function closePushConnections(
  executor: Executor,
  userId: string,
  deviceIds: string[]
): Promise<void> {
  return publishNotifications(
    executor,
    deviceIds.map((deviceId) => ({
      message: { type: 'session_ended', userId, deviceId },
    }))
  );
}
