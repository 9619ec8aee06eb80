import type { PhoneEvent } from '@gatepost/api-schema';
import { isAnyOf, shares, type ShareRow } from '@gatepost/db';
import type { Clock } from '@gatepost/protocol';
import { and, desc, eq } from 'drizzle-orm';
import type { ServerContext } from '../server-context.ts';
import type { EventReport } from './merge-reports.ts';
import { limitToPresent, lockGates, storeReports } from './store-reports.ts';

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

export function storePhoneReports(
  { clock, database }: ServerContext,
  userId: string,
  events: PhoneEvent[]
): Promise<UploadStatuses> {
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
