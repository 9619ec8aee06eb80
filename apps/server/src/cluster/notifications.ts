import type { PushMessage } from '@gatepost/api-schema';
import type { Executor } from '@gatepost/db';
import { sql } from 'drizzle-orm';
import type { CommandOutcome, UnboundCommand } from './open-commands.ts';

export const BROADCAST_CHANNEL = 'gatepost';

/** PostgreSQL refuses a payload of 8,000 bytes or more. */
const MAX_PAYLOAD_BYTES = 7999;

/**
 * A message between server instances. Delivery is at most once, so it is
 * either a pointer to durable state or part of an open, which has a deadline.
 */
export type ClusterMessage =
  | { type: 'policy_issued'; controllerId: string }
  | { type: 'connection_replaced'; controllerId: string; connectionSeq: number }
  | { type: 'push'; userId: string; message: PushMessage }
  | { type: 'session_ended'; userId: string; deviceId: string }
  | {
      type: 'open_command';
      replyInstanceId: string;
      correlationId: number;
      command: UnboundCommand;
    }
  | { type: 'open_outcome'; correlationId: number; outcome: CommandOutcome };

export interface Notification {
  /** The only recipient. Without it, every instance receives the message. */
  instanceId?: string;
  message: ClusterMessage;
}

export function getInstanceChannel(instanceId: string): string {
  return `${BROADCAST_CHANNEL}:${instanceId}`;
}

/** Encodes `messages`, in order, as JSON arrays that each fit one payload. */
export function encodePayloads(messages: ClusterMessage[]): string[] {
  const payloads: string[] = [];
  let items: string[] = [];
  let byteCount = '['.length;
  for (const message of messages) {
    const item = JSON.stringify(message);
    const itemByteCount = Buffer.byteLength(item) + ','.length;
    if (byteCount + itemByteCount > MAX_PAYLOAD_BYTES) {
      payloads.push(`[${items.join()}]`);
      items = [];
      byteCount = '['.length;
    }
    items.push(item);
    byteCount += itemByteCount;
  }
  return [...payloads, `[${items.join()}]`];
}

/** One statement. Inside a transaction, PostgreSQL delivers them on commit. */
export async function publishNotifications(
  executor: Executor,
  notifications: Notification[]
): Promise<void> {
  if (notifications.length === 0) return;
  const channels: string[] = [];
  const payloads: string[] = [];
  const groups = Map.groupBy(notifications, ({ instanceId }) =>
    instanceId ? getInstanceChannel(instanceId) : BROADCAST_CHANNEL
  );
  for (const [channel, group] of groups) {
    for (const payload of encodePayloads(group.map(({ message }) => message))) {
      channels.push(channel);
      payloads.push(payload);
    }
  }
  await executor.execute(sql`
    select pg_notify(channel, payload)
    from unnest(${sql.param(channels)}::text[], ${sql.param(payloads)}::text[])
      as notification(channel, payload)`);
}
