import type { EventReportRow } from '@gatepost/db';
import {
  REQUEST_ID_REUSE_MS,
  SECOND_MS,
  type OpenResult,
} from '@gatepost/protocol';
import { deriveUuid } from '../core/derive-uuid.ts';

/** Unmatched reports from the two sources this close are taken for one attempt. */
export const PAIRING_WINDOW_MS = 5 * SECOND_MS;

/** The `userId` of a report that counts overwritten opens. */
export const GAP_USER_ID = '00000000-0000-0000-0000-000000000000';

const RESULT_RANKS: Record<OpenResult, number> = {
  timeout: 0,
  denied: 1,
  error: 2,
  opened: 3,
};

export type MergedReport = Omit<EventReportRow, 'sequence'>;
export type EventReport = Omit<
  MergedReport,
  'visibleFrom' | 'visibleUntil' | 'pairedId'
>;

/** All reports with one gate, user and id, in order of precedence. */
type Attempt = [best: MergedReport, ...others: MergedReport[]];

export function getReportKey(report: EventReport): string {
  const { gateId, userId, id, source, result, count } = report;
  return [gateId, userId, id, source, result, count].join();
}

/**
 * A controller pulses again for a `requestId` that it no longer stores. That
 * pulse gets its own id, or a modified app could hide it as a duplicate.
 */
function separateReusedId(
  report: EventReport,
  stored: EventReport | undefined
): EventReport {
  const timeMs = report.occurredAt.getTime();
  const isAnotherPulse =
    stored?.source === 'controller' &&
    stored.result === 'opened' &&
    Math.abs(timeMs - stored.occurredAt.getTime()) > REQUEST_ID_REUSE_MS;
  if (!isAnotherPulse) return report;
  return { ...report, id: deriveUuid(report.id, String(timeMs)) };
}

function comparePrecedence(a: EventReport, b: EventReport): number {
  return (
    Number(b.source === 'controller') - Number(a.source === 'controller') ||
    RESULT_RANKS[b.result] - RESULT_RANKS[a.result] ||
    b.count - a.count
  );
}

function isUnmatched([best, ...others]: Attempt): boolean {
  return others.every(({ source }) => source === best.source);
}

function getDistanceMs([a]: Attempt, [b]: Attempt): number {
  return Math.abs(a.occurredAt.getTime() - b.occurredAt.getTime());
}

/** The nearest unpaired attempt that only the other source has reported. */
function findPartner(
  attempt: Attempt,
  otherSourceAttempts: Attempt[]
): Attempt | undefined {
  return otherSourceAttempts
    .filter(
      (other) =>
        other[0].pairedId === null &&
        other[0].result === attempt[0].result &&
        getDistanceMs(attempt, other) <= PAIRING_WINDOW_MS
    )
    .sort((a, b) => getDistanceMs(attempt, a) - getDistanceMs(attempt, b))[0];
}

/**
 * Pairs one to one, so that one report never hides two. Adds each attempt whose
 * pairing may have changed to `affected`.
 */
function updatePairs(
  attemptById: Map<string, Attempt>,
  affected: Set<Attempt>
): void {
  // A set also iterates over what is added meanwhile: the former partners.
  for (const attempt of affected) {
    for (const report of attempt) {
      const partner = report.pairedId && attemptById.get(report.pairedId);
      if (partner) affected.add(partner);
      report.pairedId = null;
    }
  }
  const { phone = [], controller = [] } = Object.groupBy(
    attemptById.values().filter(isUnmatched),
    ([best]) => best.source
  );
  for (const attempt of affected) {
    const [best] = attempt;
    if (best.pairedId !== null || !isUnmatched(attempt)) continue;
    const candidates = best.source === 'phone' ? controller : phone;
    const partner = findPartner(attempt, candidates);
    if (partner === undefined) continue;
    best.pairedId = partner[0].id;
    partner[0].pairedId = best.id;
    affected.add(partner);
  }
}

function wasEverVisible(reports: MergedReport[] = []): boolean {
  return reports.some(({ visibleUntil }) => visibleUntil !== 0);
}

/**
 * A report that replaces another starts at `revision`, where the other ends, so
 * a reader at any revision sees only one of them. An attempt's first visible
 * report starts at 0, so a reader who is already paging finds a late arrival.
 */
function updateVisibility(
  attempt: Attempt,
  partner: Attempt | undefined,
  revision: number
): void {
  const [best] = attempt;
  for (const report of attempt) report.visibleUntil ??= revision;
  if (best.source === 'phone' && partner !== undefined) return;
  if (!wasEverVisible([best])) {
    const isReplacement = wasEverVisible(attempt) || wasEverVisible(partner);
    best.visibleFrom = isReplacement ? revision : 0;
  }
  best.visibleUntil = null;
}

/**
 * Decides which reports of one gate Activity shows from `revision` on.
 *
 * @param storedReports Every report of each attempt that shares an id with an
 *   incoming report or is within `PAIRING_WINDOW_MS` of such an attempt.
 * @returns `newReports` omits duplicates. `changedReports` must be written.
 */
export function mergeReports(
  storedReports: MergedReport[],
  incomingReports: EventReport[],
  revision: number
): { newReports: EventReport[]; changedReports: MergedReport[] } {
  const reportByKey = new Map(
    storedReports.map((report) => [getReportKey(report), { ...report }])
  );
  const newReports = incomingReports.flatMap((incoming) => {
    const stored = reportByKey.get(getReportKey(incoming));
    const report = separateReusedId(incoming, stored);
    const key = getReportKey(report);
    if (reportByKey.has(key)) return [];
    const hidden = { visibleFrom: 0, visibleUntil: 0, pairedId: null };
    reportByKey.set(key, { ...report, ...hidden });
    return report;
  });

  const reportsByUser = Map.groupBy(reportByKey.values(), (row) => row.userId);
  const changedReports: MergedReport[] = [];
  for (const [userId, reports] of Map.groupBy(
    newReports,
    (row) => row.userId
  )) {
    const attemptById = Map.groupBy(
      reportsByUser.get(userId)?.sort(comparePrecedence) ?? [],
      ({ id }) => id
    ) as Map<string, Attempt>;
    const affected = new Set(
      reports.map(({ id }) => attemptById.get(id) as Attempt)
    );
    updatePairs(attemptById, affected);
    for (const attempt of affected) {
      const partner = attemptById.get(attempt[0].pairedId ?? '');
      updateVisibility(attempt, partner, revision);
      changedReports.push(...attempt);
    }
  }
  return { newReports, changedReports };
}
