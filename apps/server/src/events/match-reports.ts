// Matches a phone's report to a controller's report with another `requestId`.
import { HOUR_MS, SECOND_MS } from '@gatepost/protocol';
import type { RequestReports } from './event-report.ts';

/** Unmatched reports from the two sources within this interval are one attempt. */
export const PAIRING_WINDOW_MS = 5 * SECOND_MS;
/** A controller counts repeated refusals for up to an hour under the first id. */
export const REPETITION_WINDOW_MS = HOUR_MS + PAIRING_WINDOW_MS;

function hasSingleSource([preferred, ...others]: RequestReports): boolean {
  return others.every(({ source }) => source === preferred.source);
}

function getDistanceMs([a]: RequestReports, [b]: RequestReports): number {
  return Math.abs(a.occurredAt.getTime() - b.occurredAt.getTime());
}

/** Returns the nearest unpaired candidate with the same result. */
function findMatchingRequest(
  request: RequestReports,
  candidates: RequestReports[]
): RequestReports | undefined {
  return candidates
    .filter(
      (other) =>
        other[0].pairedId === null &&
        other[0].result === request[0].result &&
        getDistanceMs(request, other) <= PAIRING_WINDOW_MS
    )
    .sort((a, b) => getDistanceMs(request, a) - getDistanceMs(request, b))[0];
}

function clearMatches(
  requestById: Map<string, RequestReports>,
  affected: Set<RequestReports>
): void {
  // A set also iterates over the former matches that this loop adds.
  for (const request of affected) {
    for (const report of request) {
      const match = report.pairedId && requestById.get(report.pairedId);
      if (match) affected.add(match);
      report.pairedId = null;
    }
  }
}

/** Pairs one to one, so that one report never hides two. */
function pairByTime(
  requests: RequestReports[],
  affected: Set<RequestReports>
): void {
  const { phone = [], controller = [] } = Object.groupBy(
    requests.filter(hasSingleSource),
    ([preferred]) => preferred.source
  );
  for (const request of affected) {
    const [preferred] = request;
    if (preferred.pairedId !== null || !hasSingleSource(request)) continue;
    const match = findMatchingRequest(
      request,
      preferred.source === 'phone' ? controller : phone
    );
    if (match === undefined) continue;
    preferred.pairedId = match[0].id;
    match[0].pairedId = preferred.id;
    affected.add(match);
  }
}

/** Prefers the phone's time, which is comparable with that of its other reports. */
function getPhoneTimeMs(request: RequestReports): number {
  const report = request.find(({ source }) => source === 'phone') ?? request[0];
  return report.occurredAt.getTime();
}

function canBeRepetition(
  [report]: RequestReports,
  group: RequestReports
): boolean {
  const delayMs = report.occurredAt.getTime() - getPhoneTimeMs(group);
  return (
    report.source === 'phone' &&
    !report.serverDeadline &&
    report.result === group[0].result &&
    report.reason === group[0].reason &&
    delayMs >= -PAIRING_WINDOW_MS &&
    delayMs < REPETITION_WINDOW_MS
  );
}

/** Returns the repetitions that an earlier group took before `group` arrived. */
function findMisassignedRepetitions(
  requestById: Map<string, RequestReports>,
  group: RequestReports
): RequestReports[] {
  if (group[0].count <= 1) return [];
  return [...requestById.values()].filter((request) => {
    const match = requestById.get(request[0].pairedId ?? '');
    return (
      match &&
      getPhoneTimeMs(match) < getPhoneTimeMs(group) &&
      canBeRepetition(request, group)
    );
  });
}

/** Assigns up to `count` - 1 of the phone's refusals to each repeated refusal. */
function matchRepetitions(
  requests: RequestReports[],
  affected: Set<RequestReports>
): void {
  const refusals = requests
    .filter(([{ result }]) => result !== 'opened')
    .sort((a, b) => getPhoneTimeMs(a) - getPhoneTimeMs(b));
  const matchesById = Map.groupBy(refusals, ([{ pairedId }]) => pairedId);
  const groups = refusals
    .filter(([{ count }]) => count > 1)
    .map((request) => {
      const [{ id, count, pairedId }] = request;
      const repetitions = matchesById
        .get(id)
        ?.filter(([other]) => other.id !== pairedId);
      const unmatchedCount = count - 1 - (repetitions?.length ?? 0);
      return { request, unmatchedCount };
    });

  for (const request of refusals) {
    const [report] = request;
    if (report.pairedId !== null) continue;
    const group = groups.findLast(
      ({ request: other, unmatchedCount }) =>
        unmatchedCount > 0 &&
        // For any other pair, the stored reports may lack some repetitions.
        (affected.has(request) || affected.has(other)) &&
        canBeRepetition(request, other)
    );
    if (group === undefined) continue;
    group.unmatchedCount -= 1;
    report.pairedId = group.request[0].id;
    affected.add(request);
  }
}

/**
 * Recomputes `pairedId` for `affected`, and adds to it each request whose
 * match changed as a result.
 */
export function updateMatches(
  requestById: Map<string, RequestReports>,
  affected: Set<RequestReports>
): void {
  const requests = [...requestById.values()];
  for (const group of [...affected]) {
    for (const request of findMisassignedRepetitions(requestById, group))
      affected.add(request);
  }
  clearMatches(requestById, affected);
  pairByTime(requests, affected);
  matchRepetitions(requests, affected);
}
