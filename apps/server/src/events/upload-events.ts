import {
  idParamsSchema,
  phoneEventSchema,
  type EventUploadResult,
  type PhoneEvent,
} from '@gatepost/api-schema';
import { describeIssue } from '../http/parse-request.ts';
import type { HandlerRequest, HandlerResult } from '../http/route-handler.ts';
import type { ServerContext } from '../core/server-context.ts';
import {
  storePhoneReports,
  type UploadStatuses,
} from './store-phone-reports.ts';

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

export function uploadEvents(
  context: ServerContext,
  { session: { userId }, body }: HandlerRequest<'uploadEvents'>
): HandlerResult<'uploadEvents'> {
  return processUpload(body.events, (events) =>
    storePhoneReports(context, userId, events)
  );
}
