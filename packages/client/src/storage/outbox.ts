import type { PhoneEvent } from '@gatepost/api-schema';
import type { SqlDatabase } from '../ports/client-dependencies.ts';

/** A document that a controller signed, in base64url. */
interface CarriedDocument {
  controllerId: string;
  gateId: string;
  document: string;
}

export interface OutboxPayloads {
  event: PhoneEvent;
  claim_receipt: CarriedDocument;
  policy_acknowledgement: CarriedDocument;
  event_batch: CarriedDocument & { lastSequence: number; entryCount: number };
}

export type OutboxKind = keyof OutboxPayloads;

export interface OutboxItem<Kind extends OutboxKind> {
  /** Never reused, so an upload cannot delete an item's later replacement. */
  id: number;
  payload: OutboxPayloads[Kind];
}

/** The durable queue of everything that awaits upload. It never holds an open. */
export interface Outbox {
  /**
   * Replaces the item that has the same `kind` and `key`. A storage error is
   * reported instead of thrown, so that a full disk stops no open or claim.
   */
  enqueueItem<Kind extends OutboxKind>(
    kind: Kind,
    key: string,
    payload: OutboxPayloads[Kind]
  ): Promise<void>;
  /** Oldest first. */
  listItems<Kind extends OutboxKind>(kind: Kind): Promise<OutboxItem<Kind>[]>;
  deleteItems(items: readonly { id: number }[]): Promise<void>;
  /** Counts a failed upload for every item, and returns the highest count. */
  incrementAttempts(): Promise<number>;
}

/** Once `isActive` returns false, the outbox is empty and ignores new items. */
export function createOutbox(
  database: SqlDatabase,
  isActive: () => boolean,
  reportError: (error: unknown) => void
): Outbox {
  return {
    async enqueueItem(kind, key, payload) {
      if (!isActive()) return;
      await database
        .runAsync(
          'INSERT OR REPLACE INTO outbox (kind, key, json) VALUES (?, ?, ?)',
          [kind, key, JSON.stringify(payload)]
        )
        .catch(reportError);
    },
    async listItems(kind) {
      if (!isActive()) return [];
      const rows = await database.getAllAsync<{ id: number; json: string }>(
        'SELECT id, json FROM outbox WHERE kind = ? ORDER BY id',
        [kind]
      );
      return rows.map(({ id, json }) => ({
        id,
        payload: JSON.parse(json) as OutboxPayloads[typeof kind],
      }));
    },
    async deleteItems(items) {
      if (!isActive()) return;
      await database.runAsync(
        `DELETE FROM outbox WHERE id IN (${items.map(() => '?').join(', ')})`,
        items.map(({ id }) => id)
      );
    },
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
