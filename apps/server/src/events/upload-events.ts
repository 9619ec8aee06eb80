import {
  idParamsSchema,
  phoneEventSchema,
  type EventUploadResult,
} from '@gatepost/api-schema';
import type { ServerContext } from '../core/server-context.ts';
import { describeIssue } from '../http/parse-request.ts';
import type { HandlerRequest, HandlerResult } from '../http/route-handler.ts';
import { storePhoneReports } from './store-phone-reports.ts';

/** Gives every item a result, so that an invalid one never blocks the queue. */
export async function uploadEvents(
  context: Pick<ServerContext, 'clock' | 'database'>,
  {
    session: { userId },
    body: { events: items },
  }: HandlerRequest<'uploadEvents'>
): HandlerResult<'uploadEvents'> {
  const parsedItems = items.map((item) => phoneEventSchema.safeParse(item));
  const statuses = await storePhoneReports(
    context,
    userId,
    parsedItems.flatMap(({ data }) => data ?? [])
  );
  const results = parsedItems.map(
    ({ data, error }, index): EventUploadResult => {
      if (data)
        return { id: data.id, status: 'rejected', ...statuses.get(data) };
      const id = idParamsSchema.safeParse(items[index]).data?.id ?? null;
      return { id, status: 'rejected', reason: describeIssue(error, 'event') };
    }
  );
  return { results };
}
