import {
  idParamsSchema,
  phoneEventSchema,
  type EventUploadResult,
  type PhoneEvent,
} from '@gatepost/api-schema';
import { DAY_MS } from '@gatepost/protocol';
import { createApiError } from '../http/errors.ts';
import { describeIssue } from '../http/parse-request.ts';
import type { HandlerRequest, HandlerResult } from '../http/route-handler.ts';
import { consumeRateLimits } from '../limits/rate-limits.ts';
import type { ServerContext } from '../server-context.ts';
import {
  storePhoneReports,
  type UploadStatuses,
} from './store-phone-reports.ts';

/** Above one open every 3 s. It bounds what one account can make the server store. */
export const MAX_EVENTS_PER_ACCOUNT_PER_DAY = 30_000;

/** Gives every item a result, so that an invalid one never blocks the queue. */
export async function processUpload(
  items: unknown[],
  storeEvents: (
    events: PhoneEvent[]
  ) => UploadStatuses | Promise<UploadStatuses>
): HandlerResult<'uploadEvents'> {
  const parsedItems = items.map((item) => phoneEventSchema.safeParse(item));
  const statuses = await storeEvents(
    parsedItems.flatMap(({ data }) => data ?? [])
  );
  const results = parsedItems.map(
    ({ data, error }, index): EventUploadResult => {
      if (error !== undefined) {
        const id = idParamsSchema.safeParse(items[index]).data?.id ?? null;
        return {
          id,
          status: 'rejected',
          reason: describeIssue(error, 'event'),
        };
      }
      const status = statuses.get(data);
      return status === undefined
        ? { id: data.id, status: 'rejected', reason: 'gateId: no access' }
        : { id: data.id, status };
    }
  );
  return { results };
}

export async function uploadEvents(
  context: ServerContext,
  { session: { userId }, body }: HandlerRequest<'uploadEvents'>
): HandlerResult<'uploadEvents'> {
  const limit = {
    key: `events:${userId}`,
    maxCount: MAX_EVENTS_PER_ACCOUNT_PER_DAY,
    windowMs: DAY_MS,
  };
  const retryAfterMs = await consumeRateLimits(
    context,
    [limit],
    body.events.length
  );
  if (retryAfterMs > 0)
    throw createApiError('too_many_requests', { retryAfterMs });
  return processUpload(body.events, (events) =>
    storePhoneReports(context, userId, events)
  );
}
