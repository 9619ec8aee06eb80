import { CLOSE_CODES } from '../cluster/socket-monitor.ts';
import {
  applyReturnedPolicy,
  type PolicyReturnDependencies,
} from '../restore/return-policy.ts';
import {
  sendMessage,
  type ControllerConnection,
} from './controller-connection.ts';
import type { MatchedAcknowledgement } from './stored-policies.ts';

/**
 * Asks the controller for its policy if a restore has lost that policy. Returns
 * true until the answer has been applied: a newer policy would overwrite it.
 */
export function requestLostPolicy(
  connection: ControllerConnection,
  { acknowledgement, policy, isRecorded }: MatchedAcknowledgement
): boolean {
  const { seq, capabilities } = acknowledgement;
  const isLost = !isRecorded && seq > policy.reconciledSeq;
  if (!isLost || !capabilities?.includes('policy_return')) return false;
  if (connection.policyReturn?.seq !== seq) {
    connection.policyReturn = { seq, status: 'requested' };
    sendMessage(connection.socket, { type: 'policy_request' });
  }
  return connection.policyReturn.status !== 'applied';
}

/** Resolves with false for a policy that was not requested. */
export async function receiveHeldPolicy(
  context: PolicyReturnDependencies,
  { policyReturn, socket }: ControllerConnection,
  document: Uint8Array
): Promise<boolean> {
  if (policyReturn?.status !== 'requested') return false;
  policyReturn.status = 'received';
  try {
    await applyReturnedPolicy(context, document);
  } catch (error) {
    // The next connection requests the policy again.
    socket.close(CLOSE_CODES.tryAgainLater, 'service unavailable');
    throw error;
  }
  policyReturn.status = 'applied';
  return true;
}
