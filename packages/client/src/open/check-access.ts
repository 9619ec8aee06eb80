import type { Gate } from '@gatepost/api-schema';
import { getAccessStatus, type AccessStatus } from '../access/access-status.ts';
import type { SessionContext } from '../session/session-context.ts';

/**
 * The stored offset is wrong if the phone's clock was corrected since it was
 * measured. Without a recent sample, either time allows the request, and the
 * controller or the server decides.
 */
export function checkAccess(context: SessionContext, gate: Gate): AccessStatus {
  const { clock, serverClock } = context;
  const credentials = context.getState().credentials[gate.id];
  const access = getAccessStatus(
    gate,
    credentials,
    serverClock.estimateTimeMs()
  );
  const hasGrant = (status: AccessStatus): boolean =>
    status.status === 'allowed' && status.grant !== null;
  if (hasGrant(access) || serverClock.getLowerBoundMs() !== null) return access;
  const phoneTimeAccess = getAccessStatus(gate, credentials, clock.getTimeMs());
  return hasGrant(phoneTimeAccess) ? phoneTimeAccess : access;
}
