import type { SessionContext } from '../session/session-context.ts';
import { createAttemptDeadline } from './attempt-deadline.ts';
import type { Attempt } from './attempt.ts';
import {
  createOpenFailure,
  type OpenOptions,
  type OpenOutcome,
} from '../outcomes/open-outcome.ts';

export function canShowPrompt(
  context: SessionContext,
  options: OpenOptions
): boolean {
  return options.canPrompt ?? context.appState.isInForeground();
}

/** Shows the face prompt. Resolves with null if it passed. */
export async function confirmUser(
  context: SessionContext,
  attempt: Attempt
): Promise<OpenOutcome | null> {
  if (!canShowPrompt(context, attempt.options)) {
    return { status: 'requires_foreground' };
  }

  attempt.showStage('biometric');
  const outcome = await context.biometrics.verifyUser(attempt.gate.name);
  if (outcome !== 'passed') return createOpenFailure(`biometric_${outcome}`);
  attempt.userVerified = true;
  attempt.deadline = createAttemptDeadline(
    context.clock,
    attempt.options.deadlineMs
  );
  return null;
}
