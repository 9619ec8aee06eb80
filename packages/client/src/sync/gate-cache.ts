import { MAX_GATES_PER_REFRESH } from '@gatepost/api-schema';
import type { RequestOptions } from '../ports/api-client.ts';
import type { SessionContext } from '../session/session-context.ts';

/** Also fetches `removedGates`. A failure leaves every cached grant in place. */
export async function refreshGrants(
  context: Pick<SessionContext, 'sendRequest'>,
  allGateIds: readonly string[],
  options?: RequestOptions
): Promise<void> {
  const remainingIds = [...allGateIds];
  do {
    const gateIds = remainingIds.splice(0, MAX_GATES_PER_REFRESH);
    await context.sendRequest('refreshGrants', { body: { gateIds } }, options);
  } while (remainingIds.length > 0);
}
