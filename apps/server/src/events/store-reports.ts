import { gates, isAnyOf, type GateRow, type Transaction } from '@gatepost/db';
import { GRANT_BACKDATE_MS, type Clock } from '@gatepost/protocol';
import { lockControllers } from '../policies/issue-policies.ts';
import { publishPushMessages } from '../push/publish-push-message.ts';
import { mergeReports, type EventReport } from './merge-reports.ts';
import { findRelatedReports, writeReports } from './report-statements.ts';

export type LockedGate = Pick<
  GateRow,
  'id' | 'ownerId' | 'controllerId' | 'eventRevision'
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
  const { id, ownerId, controllerId, eventRevision } = gates;
  return transaction
    .select({ id, ownerId, controllerId, eventRevision })
    .from(gates)
    .where(isAnyOf(gates.id, gateIds));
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
      progress: { id: gate.id, eventRevision, eventsCollectedAt: collectedAt },
      ...mergeReports(storedReports, reports, eventRevision),
    };
  });

  await writeReports(
    transaction,
    merges.flatMap(({ changedReports }) => changedReports),
    merges.map(({ progress }) => progress)
  );
  await publishPushMessages(
    transaction,
    merges
      .filter(({ newReports }) => newReports.length > 0)
      .map(({ gate }) => ({
        userId: gate.ownerId,
        message: { type: 'events_changed', gateId: gate.id },
      }))
  );
  return merges.flatMap(({ newReports }) => newReports);
}
