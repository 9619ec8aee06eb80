import { gates, isAnyOf, type GateRow, type Transaction } from '@gatepost/db';
import { GRANT_BACKDATE_MS, type Clock } from '@gatepost/protocol';
import { recordLastSeen } from '../access/controller-state.ts';
import { lockControllers } from '../policies/issue-policies.ts';
import { publishPushMessages } from '../push/publish-push-message.ts';
import type { EventReport } from './event-report.ts';
import { mergeReports } from './merge-reports.ts';
import { findRelatedReports, writeReports } from './report-statements.ts';

export type LockedGate = Pick<
  GateRow,
  'id' | 'ownerId' | 'controllerId' | 'eventRevision' | 'eventsCollectedAt'
>;

export interface GateReports {
  gate: LockedGate;
  reports: EventReport[];
  /** Set when the reports are from the controller's log. */
  collectedAt?: Date;
}

/** A time further ahead than clock drift explains would stay on top of Activity. */
export function limitToPresent(clock: Clock, reportedMs: number): Date {
  const timeMs = clock.getTimeMs();
  return new Date(
    reportedMs > timeMs + GRANT_BACKDATE_MS ? timeMs : reportedMs
  );
}

/** Unknown ids are left out. */
export async function lockGates(
  transaction: Transaction,
  gateIds: string[]
): Promise<LockedGate[]> {
  await lockControllers(transaction, gateIds);
  const { id, ownerId, controllerId, eventRevision, eventsCollectedAt } = gates;
  return transaction
    .select({ id, ownerId, controllerId, eventRevision, eventsCollectedAt })
    .from(gates)
    .where(isAnyOf(gates.id, gateIds));
}

/** Returns the times at which the controller is known to have been running. */
function listContactTimes(reports: EventReport[], collectedAt?: Date): Date[] {
  return collectedAt
    ? [collectedAt]
    : reports
        .filter(({ result }) => result === 'opened')
        .map(({ occurredAt }) => occurredAt);
}

/** Merges reports into Activity, and returns those that were not duplicates. */
export async function storeReports(
  transaction: Transaction,
  gateReports: GateReports[]
): Promise<EventReport[]> {
  const relatedReports = await findRelatedReports(
    transaction,
    gateReports.flatMap(({ reports }) => reports)
  );
  const relatedByGateId = Map.groupBy(relatedReports, ({ gateId }) => gateId);
  const merges = gateReports.map(({ gate, reports, collectedAt }) => {
    const eventRevision = gate.eventRevision + 1;
    const storedReports = relatedByGateId.get(gate.id) ?? [];
    return {
      gate,
      collectedAt,
      progress: { id: gate.id, eventRevision, eventsCollectedAt: collectedAt },
      ...mergeReports(storedReports, reports, eventRevision),
    };
  });

  await writeReports(
    transaction,
    merges.flatMap(({ changedReports }) => changedReports),
    merges.map(({ progress }) => progress)
  );
  await recordLastSeen(
    transaction,
    merges.flatMap(({ gate: { controllerId }, newReports, collectedAt }) =>
      listContactTimes(newReports, collectedAt).map((seenAt) => ({
        controllerId,
        seenAt,
      }))
    )
  );
  await publishPushMessages(
    transaction,
    merges
      .filter(
        ({ gate, newReports, collectedAt }) =>
          newReports.length > 0 ||
          Number(collectedAt) > Number(gate.eventsCollectedAt)
      )
      .map(({ gate }) => ({
        userId: gate.ownerId,
        message: { type: 'events_changed', gateId: gate.id },
      }))
  );
  return merges.flatMap(({ newReports }) => newReports);
}
