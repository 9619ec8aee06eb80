import type { Share } from '@gatepost/api-schema';
import { SECOND_MS } from '@gatepost/protocol';
import { ApiError, isPermanentRefusal } from '../api/api-error.ts';
import type { SessionContext } from '../session/session-context.ts';

/** After this time the revocation stays queued, so the owner need not wait. */
const REVOCATION_TIMEOUT_MS = 5 * SECOND_MS;

export type ShareReference = Pick<Share, 'id' | 'gateId'>;
export type RevocationResult = 'sent' | 'queued';

/** Leaves a revocation that the server has received. */
export function deleteOfflineRevocation(
  { getState, saveState }: Pick<SessionContext, 'getState' | 'saveState'>,
  shareId: string
): Promise<void> {
  return saveState({
    offlineRevocations: getState().offlineRevocations.filter(
      (item) => item.shareId !== shareId || item.isReceivedByServer
    ),
  });
}

/**
 * Stores the revocations before it sends them. What the server has not received
 * is uploaded with the outbox, and meanwhile delivered to a gate in range.
 */
export async function revokeShares(
  context: Pick<
    SessionContext,
    'getState' | 'saveState' | 'sendRequest' | 'serverClock'
  >,
  shares: readonly ShareReference[]
): Promise<RevocationResult> {
  const stored = context.getState().offlineRevocations;
  const added = shares
    .filter(({ id }) => !stored.some(({ shareId }) => shareId === id))
    .map(({ id, gateId }) => ({
      gateId,
      shareId: id,
      revokedAtMs: context.serverClock.estimateTimeMs(),
      isReceivedByServer: false,
      isReceivedByGate: false,
    }));
  await context.saveState({ offlineRevocations: [...stored, ...added] });

  for (const { id } of shares) {
    try {
      await context.sendRequest(
        'revokeShare',
        { params: { id } },
        { timeoutMs: REVOCATION_TIMEOUT_MS }
      );
    } catch (error) {
      if (error instanceof ApiError && !isPermanentRefusal(error)) {
        return 'queued';
      }
      await deleteOfflineRevocation(context, id);
      throw error;
    }
  }
  return 'sent';
}
