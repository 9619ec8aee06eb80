import { INTERNET_OPEN_TIMEOUT_MS } from '@gatepost/protocol';
import { deriveUuid } from '../core/derive-uuid.ts';
import {
  getReportKey,
  groupByRequestId,
  type EventReport,
  type MergedReport,
  type RequestReports,
} from './event-report.ts';
import { PAIRING_WINDOW_MS, updateMatches } from './match-reports.ts';

function getLoggedTimeMs({ loggedAt, occurredAt }: EventReport): number {
  return (loggedAt ?? occurredAt).getTime();
}

/**
 * A controller pulses again for a `requestId` that it no longer stores. That
 * pulse gets its own id, or a modified app could hide it as a duplicate.
 */
function separateReusedId(
  report: EventReport,
  stored: EventReport | undefined
): EventReport {
  const timeMs = getLoggedTimeMs(report);
  const isAnotherPulse =
    stored?.source === 'controller' &&
    stored.result === 'opened' &&
    getLoggedTimeMs(stored) !== timeMs;
  if (!isAnotherPulse) return report;
  return { ...report, id: deriveUuid(report.id, String(timeMs)) };
}

/** Whether `report` adds a confirmation, a corrected time or a sensor reading. */
function isAmendment(report: EventReport, stored: EventReport): boolean {
  const isRedated =
    Boolean(report.loggedAt) &&
    !report.isTimeUncertain &&
    report.occurredAt.getTime() !== stored.occurredAt.getTime();
  return (
    isRedated ||
    (report.didNotMove && !stored.didNotMove) ||
    (Boolean(report.serverDeadline) && !stored.serverDeadline)
  );
}

/**
 * Dates a controller's uncertain report by the phone's. The uncertain time is a
 * lower bound or, if the controller's clock was ahead, an upper bound.
 */
function adoptPhoneTime(request: RequestReports): void {
  const phoneTime = request.find(
    ({ source }) => source === 'phone'
  )?.occurredAt;
  if (phoneTime === undefined) return;
  for (const report of request.filter(
    ({ isTimeUncertain }) => isTimeUncertain
  )) {
    const boundMs = report.occurredAt.getTime();
    const direction = getLoggedTimeMs(report) > boundMs ? -1 : 1;
    if ((phoneTime.getTime() - boundMs) * direction < -PAIRING_WINDOW_MS)
      continue;
    report.loggedAt ??= report.occurredAt;
    report.occurredAt = phoneTime;
    report.isTimeUncertain = false;
  }
}

/** No pulse is late, so a result after the deadline belongs to a retry. */
function hasExpiredBefore(
  timeout: EventReport,
  { occurredAt }: EventReport
): boolean {
  const deadlineMs =
    timeout.serverDeadline?.getTime() ??
    timeout.occurredAt.getTime() + INTERNET_OPEN_TIMEOUT_MS;
  return deadlineMs <= occurredAt.getTime();
}

function selectVisibleReports(request: RequestReports): MergedReport[] {
  const [preferred] = request;
  const isReplaced =
    preferred.source === 'phone' && preferred.pairedId !== null;
  const visibleReports = isReplaced ? [] : [preferred];
  const timeout = request.find(({ result }) => result === 'timeout');
  // Each source must agree, because a controller's clock can be ahead.
  const isRetried =
    timeout !== undefined &&
    timeout !== preferred &&
    request.every(
      (report) =>
        report.result !== preferred.result || hasExpiredBefore(timeout, report)
    );
  return isRetried ? [...visibleReports, timeout] : visibleReports;
}

function wasEverVisible({ visibleUntil }: MergedReport): boolean {
  return visibleUntil !== 0;
}

/**
 * A report that replaces another starts at `revision`, where the other ends, so
 * a reader at any revision sees only one of them. A request's first visible
 * report starts at 0, so a reader who is already paging finds a late arrival.
 */
function updateVisibility(
  request: RequestReports,
  matches: RequestReports[],
  revision: number
): void {
  const isReplacement = [request, ...matches].flat().some(wasEverVisible);
  for (const report of request) report.visibleUntil ??= revision;
  for (const report of selectVisibleReports(request)) {
    if (!wasEverVisible(report))
      report.visibleFrom = isReplacement ? revision : 0;
    report.visibleUntil = null;
  }
}

/**
 * Decides which reports of one gate Activity shows from `revision` on.
 *
 * @param storedReports At least those that `findRelatedReports` returns.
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
    const report = separateReusedId(
      incoming,
      reportByKey.get(getReportKey(incoming))
    );
    const key = getReportKey(report);
    const stored = reportByKey.get(key);
    if (stored && !isAmendment(report, stored)) return [];
    const hidden = { visibleFrom: 0, visibleUntil: 0, pairedId: null };
    reportByKey.set(key, { ...hidden, ...stored, ...report });
    return report;
  });

  const reportsByUser = Map.groupBy(reportByKey.values(), (row) => row.userId);
  const changedReports: MergedReport[] = [];
  for (const [userId, reports] of Map.groupBy(
    newReports,
    (row) => row.userId
  )) {
    const requestById = groupByRequestId(reportsByUser.get(userId) ?? []);
    const affected = new Set(
      reports.map(({ id }) => requestById.get(id) as RequestReports)
    );
    for (const request of affected) adoptPhoneTime(request);
    updateMatches(requestById, affected);
    const matchesById = Map.groupBy(
      requestById.values(),
      ([{ pairedId }]) => pairedId
    );
    for (const request of affected) {
      updateVisibility(request, matchesById.get(request[0].id) ?? [], revision);
      changedReports.push(...request);
    }
  }
  return { newReports, changedReports };
}
