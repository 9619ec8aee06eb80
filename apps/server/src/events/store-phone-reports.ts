import type { PhoneEvent } from '@gatepost/api-schema';
import { isAnyOf, shares, type ShareRow } from '@gatepost/db';
import { DAY_MS, type Clock } from '@gatepost/protocol';
import { and, desc, eq } from 'drizzle-orm';
import { createApiError } from '../core/errors.ts';
import { consumeRateLimits } from '../limits/rate-limits.ts';
import type { ServerContext } from '../core/server-context.ts';
import type { EventReport } from './merge-reports.ts';
import { limitToPresent, lockGates, storeReports } from './store-reports.ts';

/** Above one open every 3 s. It bounds what one account can make the server store. */
export const MAX_EVENTS_PER_ACCOUNT_PER_DAY = 30_000;

/** An event of a gate that the user never had access to has no entry. */
export type UploadStatuses = Map<PhoneEvent, 'accepted' | 'duplicate'>;

/**
 * @param heldShares The user's shares for the gate, newest first. Only one of
 *   them can label the report, so nobody can report under another's name.
 */
export function convertPhoneEvent(
  clock: Clock,
  userId: string,
  event: PhoneEvent,
  heldShares: Pick<ShareRow, 'id'>[]
): EventReport {
  const share = heldShares.find(({ id }) => id === event.shareId);
  return {
    ...event,
    userId,
    shareId: (share ?? heldShares[0])?.id ?? null,
    source: 'phone',
    count: 1,
    occurredAt: limitToPresent(clock, Date.parse(event.occurredAt)),
  };
}

async function consumeEventLimit(
  context: ServerContext,
  userId: string,
  eventCount: number
): Promise<void> {
  const limit = {
    key: `events:${userId}`,
    maxCount: MAX_EVENTS_PER_ACCOUNT_PER_DAY,
    windowMs: DAY_MS,
  };
  const retryAfterMs = await consumeRateLimits(context, [limit], eventCount);
  if (retryAfterMs > 0) {
    throw createApiError('too_many_requests', { retryAfterMs });
  }
}

/** Rejects, and stores nothing, if `events` exceeds the account's daily limit. */
export async function storePhoneReports(
  context: ServerContext,
  userId: string,
  events: PhoneEvent[]
): Promise<UploadStatuses> {
  const { clock, database } = context;
  await consumeEventLimit(context, userId, events.length);
  const eventsByGateId = Map.groupBy(events, ({ gateId }) => gateId);
  const gateIds = [...eventsByGateId.keys()];
  return database.transaction(async (transaction) => {
    const shareRows = await transaction
      .select({ id: shares.id, gateId: shares.gateId })
      .from(shares)
      .where(
        and(eq(shares.recipientId, userId), isAnyOf(shares.gateId, gateIds))
      )
      .orderBy(desc(shares.createdAt));
    const sharesByGateId = Map.groupBy(shareRows, ({ gateId }) => gateId);

    const eventByReport = new Map<EventReport, PhoneEvent>();
    const gateReports = (await lockGates(transaction, gateIds))
      .filter((gate) => gate.ownerId === userId || sharesByGateId.has(gate.id))
      .map((gate) => {
        const heldShares = sharesByGateId.get(gate.id) ?? [];
        const reports = (eventsByGateId.get(gate.id) ?? []).map((event) => {
          const report = convertPhoneEvent(clock, userId, event, heldShares);
          eventByReport.set(report, event);
          return report;
        });
        return { gate, reports };
      });

    const newReports = new Set(await storeReports(transaction, gateReports));
    return new Map(
      [...eventByReport].map(([report, event]) => [
        event,
        newReports.has(report) ? 'accepted' : 'duplicate',
      ])
    );
  });
}
