import type { EventReportRow } from '@gatepost/db';
import type { OpenResult } from '@gatepost/protocol';

/** The `userId` of a report that stands for events which a controller lost. */
export const GAP_USER_ID = '00000000-0000-0000-0000-000000000000';

export type MergedReport = Omit<EventReportRow, 'sequence'>;
export type EventReport = Omit<
  MergedReport,
  'visibleFrom' | 'visibleUntil' | 'pairedId'
>;

/** All reports with one gate, user and `requestId`, in order of precedence. */
export type RequestReports = [
  preferred: MergedReport,
  ...others: MergedReport[],
];

const RESULT_RANKS: Record<OpenResult, number> = {
  timeout: 0,
  denied: 1,
  error: 2,
  opened: 3,
};

export function getReportKey(report: EventReport): string {
  const { gateId, userId, id, source, result, count } = report;
  return [gateId, userId, id, source, result, count].join();
}

function comparePrecedence(a: EventReport, b: EventReport): number {
  return (
    Number(b.source === 'controller') - Number(a.source === 'controller') ||
    RESULT_RANKS[b.result] - RESULT_RANKS[a.result] ||
    b.count - a.count
  );
}

/** @param reports Of one gate and user. */
export function groupByRequestId(
  reports: MergedReport[]
): Map<string, RequestReports> {
  return Map.groupBy(
    reports.toSorted(comparePrecedence),
    ({ id }) => id
  ) as Map<string, RequestReports>;
}
