import { RENEWAL_TIMEOUT_MS, type RenewalResponse } from '@gatepost/protocol';
import type { SessionContext } from './session-context.ts';

/** The promise stays pending unless the server answers within `RENEWAL_TIMEOUT_MS`. */
export type RelayRenewal = (request: Uint8Array) => Promise<RenewalResponse>;

export interface RenewalRelay {
  relayRenewal: RelayRenewal;
  acceptResult(renewalId: number, response: RenewalResponse): void;
}

export function createRenewalRelay({
  clock,
  sendMessage,
}: Pick<SessionContext, 'clock' | 'sendMessage'>): RenewalRelay {
  const resolvers = new Map<number, (response: RenewalResponse) => void>();
  let lastRenewalId = 0;

  return {
    acceptResult: (renewalId, response) => resolvers.get(renewalId)?.(response),

    relayRenewal: (request) =>
      new Promise((resolve) => {
        const renewalId = ++lastRenewalId;
        resolvers.set(renewalId, resolve);
        clock.setTimer(() => resolvers.delete(renewalId), RENEWAL_TIMEOUT_MS);
        sendMessage({ type: 'renewal_request', renewalId, request });
      }),
  };
}
