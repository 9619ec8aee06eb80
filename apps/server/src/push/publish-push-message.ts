import type { PushMessage } from '@gatepost/api-schema';
import {
  controllers,
  gates,
  isAnyOf,
  shares,
  type Executor,
} from '@gatepost/db';
import { and, eq, isNull, not, sql, type SQL } from 'drizzle-orm';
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

/**
 * Sends each message to the owner and the active members of its gate.
 * `memberCondition`, on the gate's controller, limits which gates' members get it.
 */
export async function publishGateMessages(
  executor: Executor,
  messages: Extract<PushMessage, { gateId: string }>[],
  now: Date,
  memberCondition?: SQL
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
        .innerJoin(gates, eq(gates.id, shares.gateId))
        .innerJoin(controllers, eq(controllers.id, gates.controllerId))
        .where(
          and(isAnyOf(gates.id, gateIds), isShareActiveAt(now), memberCondition)
        )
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

/** A member's phone needs a new policy only to deliver it to an offline controller. */
export function publishPolicyChanges(
  executor: Executor,
  policies: { gateId: string; seq: number }[],
  now: Date
): Promise<void> {
  return publishGateMessages(
    executor,
    policies.map(({ gateId, seq }) => ({
      type: 'policy_changed',
      gateId,
      seq,
    })),
    now,
    not(controllers.online)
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
