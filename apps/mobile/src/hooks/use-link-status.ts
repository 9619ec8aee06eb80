import type { Gate } from '@gatepost/api-schema';
import {
  getExpectedAccess,
  getLinkStatus,
  type LinkStatus,
} from '@gatepost/client';
import { useTimedClientState } from './use-timed-client-state.ts';

/** Like `getLinkStatus`, without the internet for an "Only when nearby" share. */
export function useLinkStatus(gate: Gate): LinkStatus {
  return useTimedClientState((state, timeMs) => {
    const linkStatus = getLinkStatus(state, gate.id);
    if (linkStatus !== 'online' || gate.role === 'owner') return linkStatus;
    const access = getExpectedAccess(state, gate, timeMs);
    const isBluetoothOnly =
      access.status === 'allowed'
        ? access.isBluetoothOnly
        : gate.shares.every((share) => share.isBluetoothOnly);
    return isBluetoothOnly ? 'unreachable' : linkStatus;
  });
}
