import type { PhoneEvent } from '@gatepost/api-schema';
import type { EventReportRow, ShareRow, UserRow } from '@gatepost/db';
import {
  decodeBase64Url,
  isOpenRateLimited,
  verifyInternetRequest,
} from '@gatepost/protocol';
import { nodePrimitives } from '@gatepost/protocol/node-primitives';
import {
  createActivityPage,
  resolveActivityQuery,
  type ActivityCursor,
  type ActivityQuery,
} from '@gatepost/server/events/activity-page';
import {
  getReportKey,
  mergeReports,
  type EventReport,
} from '@gatepost/server/events/merge-reports';
import {
  convertPhoneEvent,
  type UploadStatuses,
} from '@gatepost/server/events/store-phone-reports';
import { processUpload } from '@gatepost/server/events/upload-events';
import { createApiError, HttpError } from '@gatepost/server/core/errors';
import { authorizeOpen } from '@gatepost/server/opens/authorize-open';
import {
  checkDeadline,
  DENIAL_MESSAGES,
} from '@gatepost/server/opens/open-refusals';
import { getCurrentDate } from '@gatepost/server/core/server-context';
import {
  getOwnedGate,
  type MemoryHandlers,
  type MemoryStore,
  type StoredGate,
} from './memory-store.ts';

type Position = Omit<ActivityCursor, 'revision'>;

/** The gate with the user's past and present shares, if the user ever had access. */
function findKnownGate(
  store: MemoryStore,
  user: UserRow,
  gateId: string
): { stored: StoredGate; shares: ShareRow[] } | undefined {
  const stored = store.gateById.get(gateId);
  if (!stored) return undefined;
  const shares = stored.shares.filter((share) => share.recipientId === user.id);
  return stored.owner === user || shares.length > 0
    ? { stored, shares }
    : undefined;
}

/** Returns false for a duplicate. */
function storeReport(
  { gate, reports }: StoredGate,
  report: EventReport
): boolean {
  gate.eventRevision += 1;
  const merge = mergeReports(
    [...reports.values()],
    [report],
    gate.eventRevision
  );
  for (const changed of merge.changedReports) {
    reports.set(getReportKey(changed), { sequence: reports.size, ...changed });
  }
  return merge.newReports.length > 0;
}

function storeEvents(
  store: MemoryStore,
  user: UserRow,
  events: PhoneEvent[]
): UploadStatuses {
  const statuses: UploadStatuses = new Map();
  for (const event of events) {
    const known = findKnownGate(store, user, event.gateId);
    if (!known) continue;
    const report = convertPhoneEvent(store.clock, user.id, event, known.shares);
    statuses.set(
      event,
      storeReport(known.stored, report) ? 'accepted' : 'duplicate'
    );
  }
  return statuses;
}

function compareNewestFirst(a: Position, b: Position): number {
  return (
    b.occurredAt.getTime() - a.occurredAt.getTime() || b.sequence - a.sequence
  );
}

function matchesQuery(
  report: EventReportRow,
  { revision, cursor, userId, from, to }: ActivityQuery
): boolean {
  return (
    report.visibleFrom <= revision &&
    revision < (report.visibleUntil ?? Infinity) &&
    (!cursor || compareNewestFirst(report, cursor) > 0) &&
    (!userId || report.userId === userId) &&
    (!from || report.occurredAt >= from) &&
    (!to || report.occurredAt < to)
  );
}

export const eventHandlers: MemoryHandlers = {
  /** Stands for a controller that is online and opens on every command. */
  openGate(store, { user, session, params, body }) {
    const known = findKnownGate(store, user, params.id);
    const request = {
      ...body,
      gateId: params.id,
      expiresAtMs: Date.parse(body.expiresAt),
    };
    const publicKey = session.devicePublicKey;
    const verifier = nodePrimitives.createVerifier(publicKey);
    if (
      !verifyInternetRequest(request, decodeBase64Url(body.signature), verifier)
    ) {
      throw createApiError('invalid_signature');
    }
    if (!known) throw createApiError('forbidden');

    const { stored, shares } = known;
    const opens = [...stored.reports.values()].filter(
      ({ userId, source }) => userId === user.id && source === 'controller'
    );
    if (opens.some(({ id }) => id === body.requestId))
      return { result: 'opened' };

    const now = getCurrentDate(store);
    checkDeadline(request.expiresAtMs, now.getTime());
    const device = { id: session.deviceId, userId: user.id, publicKey };
    const state = { ...stored, device, shares };
    const { command, denialReason: code } = authorizeOpen(
      state,
      request,
      now.getTime()
    );
    if (code)
      throw new HttpError(403, {
        code,
        message: DENIAL_MESSAGES[code] ?? code,
      });
    const lastOpenMs = opens.at(-1)?.occurredAt.getTime() ?? null;
    if (isOpenRateLimited(lastOpenMs, now.getTime()))
      throw createApiError('rate_limited');

    storeReport(stored, {
      ...command,
      id: body.requestId,
      source: 'controller',
      result: 'opened',
      reason: null,
      count: 1,
      occurredAt: now,
    });
    return { result: 'opened' };
  },

  uploadEvents: (store, { user, body }) =>
    processUpload(body.events, (events) => storeEvents(store, user, events)),

  listEvents(store, { user, params, query }) {
    const { gate, reports, shares } = getOwnedGate(store, user, params.id);
    const activityQuery = resolveActivityQuery(query, gate);
    const rows = [...reports.values()]
      .filter((report) => matchesQuery(report, activityQuery))
      .sort(compareNewestFirst)
      .map((report) => {
        const share = shares.find(({ id }) => id === report.shareId);
        return { report, label: share?.label ?? user.displayName };
      });
    return createActivityPage(rows, activityQuery, gate);
  },

  listPeople(store, { user, params }) {
    const labelByUserId = new Map([[user.id, user.displayName]]);
    for (const share of getOwnedGate(
      store,
      user,
      params.id
    ).shares.toReversed()) {
      if (share.recipientId) labelByUserId.set(share.recipientId, share.label);
    }
    return {
      people: [...labelByUserId].map(([userId, label]) => ({
        userId,
        label,
        isOwner: userId === user.id,
      })),
    };
  },
};
