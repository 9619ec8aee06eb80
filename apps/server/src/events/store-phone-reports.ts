import type { EventUploadResult, PhoneEvent } from '@gatepost/api-schema';
import {
  gates,
  isAnyOf,
  shares,
  type Executor,
  type ShareRow,
} from '@gatepost/db';
import { DAY_MS, type Clock, type Role } from '@gatepost/protocol';
import { and, desc, eq } from 'drizzle-orm';
import { resolveGateRole } from '../access/gate-role.ts';
import { createApiError } from '../core/errors.ts';
import type { ServerContext } from '../core/server-context.ts';
import { consumeRateLimits } from '../limits/rate-limits.ts';
import type { EventReport } from './event-report.ts';
import { couldHaveOpened } from './possible-access.ts';
import { limitToPresent, lockGates, storeReports } from './store-reports.ts';

/** Above one open every 3 s. It bounds what one account can make the server store. */
export const MAX_EVENTS_PER_ACCOUNT_PER_DAY = 30_000;

type ReportDependencies = Pick<ServerContext, 'clock' | 'database'>;
type UploadStatus = Omit<EventUploadResult, 'id'>;

/** A gate that the user owns, or holds or held a share of. */
interface KnownGate {
  role: Role;
  timeZone: string;
  /** Newest first. */
  heldShares: ShareRow[];
}

export function convertPhoneEvent(
  clock: Clock,
  userId: string,
  event: PhoneEvent
): EventReport {
  return {
    ...event,
    userId,
    source: 'phone',
    action: event.action ?? null,
    count: 1,
    occurredAt: limitToPresent(clock, Date.parse(event.occurredAt)),
    loggedAt: null,
    isTimeUncertain: false,
    serverDeadline: null,
    didNotMove: false,
  };
}

async function findKnownGates(
  executor: Executor,
  userId: string,
  gateIds: string[]
): Promise<Map<string, KnownGate>> {
  const gateRows = await executor
    .select()
    .from(gates)
    .where(isAnyOf(gates.id, gateIds));
  const shareRows = await executor
    .select()
    .from(shares)
    .where(and(eq(shares.recipientId, userId), isAnyOf(shares.gateId, gateIds)))
    .orderBy(desc(shares.createdAt));
  const sharesByGateId = Map.groupBy(shareRows, ({ gateId }) => gateId);
  return new Map(
    gateRows.flatMap((gate) => {
      const heldShares = sharesByGateId.get(gate.id) ?? [];
      const role = resolveGateRole(gate, userId, heldShares);
      return role === null
        ? []
        : [[gate.id, { role, timeZone: gate.timeZone, heldShares }]];
    })
  );
}

/**
 * Labels `report` with one of the user's own shares, so that nobody can report
 * under another's name. Returns null for an opening that none of them allowed.
 */
function attributeReport(
  report: EventReport,
  { role, timeZone, heldShares }: KnownGate
): EventReport | null {
  if (role === 'owner') return { ...report, shareId: null };
  const isPossible = (share: ShareRow): boolean =>
    report.result !== 'opened' ||
    couldHaveOpened(share, timeZone, report.occurredAt.getTime());
  const share =
    heldShares.find((held) => held.id === report.shareId && isPossible(held)) ??
    heldShares.find(isPossible);
  return share ? { ...report, shareId: share.id } : null;
}

async function consumeEventLimit(
  context: ReportDependencies,
  userId: string,
  eventCount: number
): Promise<void> {
  const limit = {
    key: `events:${userId}`,
    maxCount: MAX_EVENTS_PER_ACCOUNT_PER_DAY,
    windowMs: DAY_MS,
  };
  const retryAfterMs = await consumeRateLimits(context, [limit], eventCount);
  if (retryAfterMs > 0)
    throw createApiError('too_many_requests', { retryAfterMs });
}

/** Returns the reports that were not duplicates. */
async function storeAuthorizedReports(
  { database }: ReportDependencies,
  reports: EventReport[]
): Promise<EventReport[]> {
  if (reports.length === 0) return [];
  const reportsByGateId = Map.groupBy(reports, ({ gateId }) => gateId);
  return database.transaction(async (transaction) => {
    const lockedGates = await lockGates(transaction, [
      ...reportsByGateId.keys(),
    ]);
    return storeReports(
      transaction,
      lockedGates.map((gate) => ({
        gate,
        reports: reportsByGateId.get(gate.id) ?? [],
      }))
    );
  });
}

/**
 * Returns one status per event. Rejects, and stores nothing, if `events`
 * exceeds the account's daily limit.
 */
export async function storePhoneReports(
  context: ReportDependencies,
  userId: string,
  events: PhoneEvent[]
): Promise<Map<PhoneEvent, UploadStatus>> {
  await consumeEventLimit(context, userId, events.length);
  const gateIds = [...new Set(events.map(({ gateId }) => gateId))];
  const knownGates = await findKnownGates(context.database, userId, gateIds);
  const statuses = new Map<PhoneEvent, UploadStatus>();
  const eventByReport = new Map<EventReport, PhoneEvent>();
  for (const event of events) {
    const gate = knownGates.get(event.gateId);
    const report =
      gate &&
      attributeReport(convertPhoneEvent(context.clock, userId, event), gate);
    if (report) {
      eventByReport.set(report, event);
    } else {
      const reason = gate
        ? 'occurredAt: outside every grant of this user'
        : 'gateId: no access';
      statuses.set(event, { status: 'rejected', reason });
    }
  }

  const newReports = new Set(
    await storeAuthorizedReports(context, [...eventByReport.keys()])
  );
  for (const [report, event] of eventByReport) {
    statuses.set(event, {
      status: newReports.has(report) ? 'accepted' : 'duplicate',
    });
  }
  return statuses;
}

/**
 * Stores the failure of an internet open whose caller the server has already
 * authorised for the gate. It ranks as the phone's report, so the controller's
 * takes precedence.
 */
export async function recordServerFailure(
  context: ReportDependencies,
  userId: string,
  event: PhoneEvent,
  expiresAtMs: number
): Promise<void> {
  await consumeEventLimit(context, userId, 1);
  const report = convertPhoneEvent(context.clock, userId, event);
  await storeAuthorizedReports(context, [
    { ...report, serverDeadline: new Date(expiresAtMs) },
  ]);
}
