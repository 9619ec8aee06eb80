import type { Clock, EventBatch, LogEntry } from '@gatepost/protocol';
import type { ServerContext } from '../core/server-context.ts';
import { GAP_USER_ID, type EventReport } from './event-report.ts';
import { limitToPresent, lockGates, storeReports } from './store-reports.ts';

const MAX_STORED_COUNT = 2 ** 31 - 1;
const MAX_STORED_TIME_MS = Date.UTC(2099, 11, 31);

function resolveEntryTime(
  clock: Clock,
  entry: LogEntry
): Pick<EventReport, 'occurredAt' | 'loggedAt' | 'isTimeUncertain'> {
  const { occurredAtMs, correctedAtMs } = entry;
  // A controller that lost both its journal and its clock has no lower bound.
  const isUndatedGap = entry.type === 'gap' && entry.isTimeUncertain;
  const timeMs =
    correctedAtMs ?? (isUndatedGap ? clock.getTimeMs() : occurredAtMs);
  const occurredAt = limitToPresent(clock, timeMs);
  // A controller without the `isTimeUncertain` extension reports only the reason.
  const isClockUnset =
    entry.isTimeUncertain === true ||
    (entry.type === 'attempt' && entry.reason === 'clock_unset');
  return {
    occurredAt,
    loggedAt:
      occurredAt.getTime() === occurredAtMs
        ? null
        : new Date(Math.min(occurredAtMs, MAX_STORED_TIME_MS)),
    isTimeUncertain:
      occurredAt.getTime() !== timeMs ||
      (isClockUnset && correctedAtMs === undefined),
  };
}

export function convertLogEntry(
  clock: Clock,
  gateId: string,
  entry: LogEntry
): EventReport {
  const attempt = entry.type === 'attempt' ? entry : undefined;
  return {
    gateId,
    userId: attempt?.userId ?? GAP_USER_ID,
    id: entry.type === 'attempt' ? entry.requestId : entry.gapId,
    source: 'controller',
    result: attempt?.result ?? 'opened',
    // One controller's faulty value must not fail a transaction that others share.
    count: Math.min(Math.max(entry.count, attempt ? 1 : 0), MAX_STORED_COUNT),
    ...resolveEntryTime(clock, entry),
    serverDeadline: null,
    shareId: attempt?.shareId ?? null,
    method: attempt?.method ?? null,
    action: attempt?.action ?? null,
    didNotMove: attempt?.didNotMove ?? false,
    userVerified: attempt?.userVerified ?? false,
    reason: attempt?.reason ?? null,
  };
}

/**
 * Stores verified batches of any controllers in one transaction. A batch whose
 * gate is unknown, or belongs to another controller, is dropped.
 */
export function storeControllerReports(
  { clock, database }: Pick<ServerContext, 'clock' | 'database'>,
  batches: EventBatch[]
): Promise<void> {
  const batchesByGateId = Map.groupBy(batches, ({ gateId }) => gateId);
  return database.transaction(async (transaction) => {
    const gates = await lockGates(transaction, [...batchesByGateId.keys()]);
    const gateReports = gates.flatMap((gate) => {
      const ownBatches = (batchesByGateId.get(gate.id) ?? []).filter(
        ({ controllerId }) => controllerId === gate.controllerId
      );
      if (ownBatches.length === 0) return [];
      const reports = ownBatches
        .flatMap(({ entries }) => entries)
        .map((entry) => convertLogEntry(clock, gate.id, entry));
      const issuedAtMs = Math.max(
        ...ownBatches.map((batch) => batch.issuedAtMs)
      );
      return { gate, reports, collectedAt: limitToPresent(clock, issuedAtMs) };
    });
    await storeReports(transaction, gateReports);
  });
}
