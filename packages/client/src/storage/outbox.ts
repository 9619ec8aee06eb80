import { phoneEventSchema } from '@gatepost/api-schema';
import { z } from 'zod';
import type {
  ClientDependencies,
  SqlDatabase,
} from '../ports/client-dependencies.ts';
import { waitForStorage } from '../scheduling/storage-timeouts.ts';
import { parseStoredJson } from './parse-stored-json.ts';

/** A document that a controller signed, in base64url. */
const relayedDocumentSchema = z.object({
  controllerId: z.string(),
  gateId: z.string(),
  document: z.string(),
});

const payloadsSchema = z.object({
  event: phoneEventSchema,
  claim_receipt: relayedDocumentSchema,
  policy_acknowledgement: relayedDocumentSchema,
  event_batch: relayedDocumentSchema.extend({
    lastSequence: z.int(),
    entryCount: z.int(),
  }),
});

export type OutboxPayloads = z.infer<typeof payloadsSchema>;
export type OutboxKind = keyof OutboxPayloads;

const PAYLOAD_SCHEMAS: {
  [Kind in OutboxKind]: z.ZodType<OutboxPayloads[Kind]>;
} = payloadsSchema.shape;

export interface OutboxItem<Kind extends OutboxKind> {
  /** Never reused, so an upload cannot delete an item's later replacement. */
  id: number;
  payload: OutboxPayloads[Kind];
}

/** The durable queue of reports that await upload. It never holds an open. */
export interface Outbox {
  /**
   * Replaces the item that has the same `kind` and `key`. Like `saveState`, it
   * never rejects, and it resolves within a second.
   */
  enqueueItem<Kind extends OutboxKind>(
    kind: Kind,
    key: string,
    payload: OutboxPayloads[Kind]
  ): Promise<void>;
  /** Oldest first. A damaged item is deleted. */
  listItems<Kind extends OutboxKind>(kind: Kind): Promise<OutboxItem<Kind>[]>;
  deleteItems(items: readonly { id: number }[]): Promise<void>;
  /** Counts a failed upload for every item, and returns the highest count. */
  incrementAttempts(): Promise<number>;
}

/** Once `isActive` returns false, the outbox is empty and ignores new items. */
export function createOutbox(
  { clock, reportError }: Pick<ClientDependencies, 'clock' | 'reportError'>,
  database: SqlDatabase,
  isActive: () => boolean
): Outbox {
  async function deleteItems(items: readonly { id: number }[]): Promise<void> {
    if (!isActive()) return;
    await database.runAsync(
      `DELETE FROM outbox WHERE id IN (${items.map(() => '?').join(', ')})`,
      items.map(({ id }) => id)
    );
  }

  return {
    async enqueueItem(kind, key, payload) {
      if (!isActive()) return;
      const insertion = database.runAsync(
        'INSERT OR REPLACE INTO outbox (kind, key, json) VALUES (?, ?, ?)',
        [kind, key, JSON.stringify(payload)]
      );
      await waitForStorage(clock, insertion.catch(reportError));
    },
    async listItems(kind) {
      if (!isActive()) return [];
      const rows = await database.getAllAsync<{ id: number; json: string }>(
        'SELECT id, json FROM outbox WHERE kind = ? ORDER BY id',
        [kind]
      );
      const items = [];
      for (const { id, json } of rows) {
        const payload = parseStoredJson(PAYLOAD_SCHEMAS[kind], json);
        if (payload) items.push({ id, payload });
        else await deleteItems([{ id }]);
      }
      return items;
    },
    deleteItems,
    async incrementAttempts() {
      if (!isActive()) return 0;
      const rows = await database.getAllAsync<{ attempts: number }>(
        'UPDATE outbox SET attempts = attempts + 1 RETURNING attempts',
        []
      );
      return rows.reduce((max, { attempts }) => Math.max(max, attempts), 0);
    },
  };
}
