import {
  activityPageSchema,
  phoneEventSchema,
  type EventUploadResult,
  type PhoneEvent,
  type User,
} from '@gatepost/api-schema';
import { isOpenRateLimited } from '@gatepost/protocol';
import { createApiError, HttpError } from '@gatepost/server/core/errors';
import { authorizeOpen } from '@gatepost/server/opens/authorize-open';
import { getAccessState, listGates } from './gate-handlers.ts';
import {
  formatCurrentTime,
  getOwnedGate,
  type MemoryHandlers,
  type MemoryStore,
} from './memory-store.ts';

function storeEvent(
  store: MemoryStore,
  user: User,
  event: PhoneEvent
): EventUploadResult['status'] {
  const stored = store.gateById.get(event.gateId);
  const share = stored?.shares.find(
    ({ recipientId }) => recipientId === user.id
  );
  if (!stored || (!share && stored.ownerId !== user.id)) return 'rejected';
  if (stored.events.some(({ id }) => id === event.id)) return 'duplicate';
  const label = share?.label ?? user.displayName;
  const row = {
    ...event,
    kind: 'attempt',
    userId: user.id,
    label,
    count: 1,
    source: 'phone',
  };
  stored.events = activityPageSchema
    .parse({
      events: [row, ...stored.events],
      nextCursor: null,
      collectedAt: null,
    })
    .events.sort((a, b) => b.occurredAt.localeCompare(a.occurredAt));
  return 'accepted';
}

export const eventHandlers: MemoryHandlers = {
  /** Checks neither the signature nor the deadline. */
  openGate(store, request) {
    const { user, params, body } = request;
    const timeMs = store.clock.getTimeMs();
    const gate = listGates(store, user).find(({ id }) => id === params.id);
    if (!gate) throw createApiError('forbidden');
    const code = authorizeOpen(
      getAccessState(store, request, gate),
      { ...body, gateId: gate.id, expiresAtMs: Date.parse(body.expiresAt) },
      timeMs
    )?.denialReason;
    if (code) throw new HttpError(403, { code, message: code });

    const lastEvent = store.gateById
      .get(gate.id)
      ?.events.find(({ userId }) => userId === user.id);
    if (
      lastEvent &&
      lastEvent.id !== body.requestId &&
      isOpenRateLimited(Date.parse(lastEvent.occurredAt), timeMs)
    ) {
      throw createApiError('rate_limited');
    }
    const event = phoneEventSchema.parse({
      ...body,
      id: body.requestId,
      gateId: gate.id,
      result: 'opened',
      occurredAt: formatCurrentTime(store),
    });
    storeEvent(store, user, event);
    return { result: 'opened' };
  },

  uploadEvents: (store, { user, body }) => ({
    results: body.events.map((item) => {
      const event = phoneEventSchema.safeParse(item).data;
      return event
        ? { id: event.id, status: storeEvent(store, user, event) }
        : { id: null, status: 'rejected' };
    }),
  }),

  listEvents(store, { user, params, query }) {
    const { events } = getOwnedGate(store, user, params.id);
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + query.limit;
    return {
      events: events.slice(startIndex, endIndex),
      nextCursor: endIndex < events.length ? String(endIndex) : null,
      collectedAt: formatCurrentTime(store),
    };
  },
};
