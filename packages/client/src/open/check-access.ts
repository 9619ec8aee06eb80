import type { Gate } from '@gatepost/api-schema';
import { getAccessStatus, type AccessStatus } from '../access/access-status.ts';
import type { SessionContext } from '../session/session-context.ts';
import { createAttemptDeadline } from './attempt-deadline.ts';
import type { Attempt } from './attempt.ts';
import { createOpenFailure, type OpenOutcome } from './open-outcome.ts';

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

/** Shows the face prompt. Resolves with null if it passed. */
export async function confirmUser(
  context: SessionContext,
  attempt: Attempt
): Promise<OpenOutcome | null> {
  const { canPrompt = context.appState.isInForeground(), deadlineMs } =
    attempt.options;
  if (!canPrompt) return { status: 'requires_foreground' };

  attempt.showStage('biometric');
  const outcome = await context.biometrics.verifyUser(attempt.gate.name);
  if (outcome !== 'passed') return createOpenFailure(`biometric_${outcome}`);
  attempt.userVerified = true;
  attempt.deadline = createAttemptDeadline(context.clock, deadlineMs);
  return null;
}
