import {
  decodeBase64Url,
  encodeBase64Url,
  SECOND_MS,
} from '@gatepost/protocol';
import { ApiError } from '../api/api-error.ts';
import {
  beginExchange,
  sendCommand,
  type ExchangeDependencies,
  type Peer,
} from '../bluetooth/exchange.ts';
import type { SessionContext } from '../session/session-context.ts';

const TIME_TOKEN_TIMEOUT_MS = 4 * SECOND_MS;

export type TimeDependencies = ExchangeDependencies &
  Pick<SessionContext, 'getState' | 'sendRequest' | 'serverClock'>;

/** Resolves with false if the server is unreachable or the token is refused. */
export async function relayTimeToken(
  context: TimeDependencies,
  peer: Peer
): Promise<boolean> {
  if (!context.getState().isOnline) return false;
  const exchange = await beginExchange(context, { ...peer, grant: null });
  try {
    const { timeToken } = await context.sendRequest(
      'createTimeToken',
      {
        params: { id: peer.controller.controllerId },
        body: { nonce: encodeBase64Url(exchange.challenge.nonce) },
      },
      { timeoutMs: TIME_TOKEN_TIMEOUT_MS }
    );
    const response = await exchange.sendCommand({
      type: 'deliver_time',
      timeToken: decodeBase64Url(timeToken),
    });
    return response.type === 'accepted';
  } catch (error) {
    if (error instanceof ApiError) return false;
    throw error;
  }
}

/** Prefers the server's time. The controller trusts only the owner's clock. */
export async function restoreClock(
  context: TimeDependencies,
  peer: Peer
): Promise<void> {
  if (await relayTimeToken(context, peer)) return;
  if (peer.grant?.role !== 'owner') return;
  await sendCommand(context, peer, {
    type: 'set_owner_time',
    timeMs: context.serverClock.estimateTimeMs(),
  });
}
