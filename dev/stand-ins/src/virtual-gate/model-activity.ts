import assert from 'node:assert/strict';
import type { PhoneEvent } from '@gatepost/api-schema';
import {
  decodeDocument,
  EVENT_BATCH_FORMAT,
  type Clock,
} from '@gatepost/protocol';
import {
  getReportKey,
  type EventReport,
  type MergedReport,
} from '@gatepost/server/events/event-report';
import { mergeReports } from '@gatepost/server/events/merge-reports';
import { convertLogEntry } from '@gatepost/server/events/store-controller-reports';
import { convertPhoneEvent } from '@gatepost/server/events/store-phone-reports';
import type { DocumentIssuer } from '../controller/testing/document-issuer.ts';

/** One gate's reports in memory, merged by the server's own `mergeReports`. */
export interface ModelActivity {
  /** `serverDeadline` marks the server's own record of a failed internet open. */
  storePhoneEvents(
    userId: string,
    events: PhoneEvent[],
    serverDeadline?: Date
  ): void;
  /** Returns the signed acknowledgement. */
  storeEventBatch(signedBatch: Uint8Array): Uint8Array;
  /** The rows that the owner's Activity shows. */
  listVisibleReports(): MergedReport[];
}

export function createModelActivity(
  clock: Clock,
  issuer: DocumentIssuer
): ModelActivity {
  const reportByKey = new Map<string, MergedReport>();
  let revision = 0;

  function storeReports(reports: EventReport[]): void {
    const userIds = new Set(reports.map(({ userId }) => userId));
    const relatedReports = [...reportByKey.values()].filter(({ userId }) =>
      userIds.has(userId)
    );
    const { changedReports } = mergeReports(
      relatedReports,
      reports,
      ++revision
    );
    for (const report of changedReports) {
      reportByKey.set(getReportKey(report), report);
    }
  }

  return {
    listVisibleReports: () =>
      [...reportByKey.values()].filter(
        ({ visibleUntil }) => visibleUntil === null
      ),

    storePhoneEvents: (userId, events, serverDeadline) =>
      storeReports(
        events.map((event) => ({
          ...convertPhoneEvent(clock, userId, event),
          serverDeadline: serverDeadline ?? null,
        }))
      ),

    storeEventBatch(signedBatch) {
      const batch = decodeDocument(EVENT_BATCH_FORMAT, signedBatch);
      assert(batch, 'signedBatch must be an event batch');
      storeReports(
        batch.entries.map((entry) =>
          convertLogEntry(clock, batch.gateId, entry)
        )
      );
      return issuer.signEventAcknowledgement(batch);
    },
  };
}
