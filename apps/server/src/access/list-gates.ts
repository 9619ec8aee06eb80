import { getCurrentDate, type ServerContext } from '../core/server-context.ts';
import type { HandlerRequest, HandlerResult } from '../http/route-handler.ts';
import { findPlaces } from '../places/place-queries.ts';
import { findRecentlyEndedAccess } from './ended-access.ts';
import { findGateAccess } from './gate-access.ts';
import { serializeGates } from './serialize-gates.ts';

export function listGates(
  context: Pick<ServerContext, 'clock' | 'database'>,
  { session: { userId } }: HandlerRequest<'listGates'>
): HandlerResult<'listGates'> {
  const now = getCurrentDate(context);
  // One snapshot, so that every gate's place is among `places`.
  return context.database.transaction(
    async (transaction) => {
      const accessList = await findGateAccess(transaction, userId, now);
      return {
        gates: await serializeGates(transaction, accessList, now),
        endedAccess: await findRecentlyEndedAccess(transaction, userId, now),
        places: await findPlaces(transaction, userId),
        serverTime: getCurrentDate(context).toISOString(),
      };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' }
  );
}
