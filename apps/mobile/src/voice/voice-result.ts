import type {
  OpenFailure,
  OpenOutcome,
  OpenSuccess,
  Session,
} from '@gatepost/client';
import { i18n } from '../i18n/i18n.ts';
import { getOpenFailureText } from '../messages/open-outcome-message.ts';
import type { VoiceResult } from '../ports/voice-module.ts';

export interface VoiceResultContext {
  gateName: string;
  session: Session;
  /** Server time. */
  timeMs: number;
}

/** What the assistant says to any phrase while the catalog has no gate. */
export function getEmptyCatalogMessage(session: Session): string {
  return session.status === 'signed_out'
    ? i18n.t(`voice:signedOut.${session.cause ?? 'default'}`)
    : i18n.t('voice:results.noGates');
}

function describePulse(
  { effect, ageMs }: OpenSuccess,
  gateName: string
): string {
  return ageMs === undefined
    ? i18n.t(`voice:results.${effect ?? 'opened'}`, { gateName })
    : i18n.t('voice:results.earlierPulse', { gateName });
}

function describeFailure(
  failure: OpenFailure,
  { session, timeMs }: VoiceResultContext
): string {
  const hasSignOutCause = session.status === 'signed_out' && session.cause;
  if (hasSignOutCause && !failure.mayHaveOpened) {
    return getEmptyCatalogMessage(session);
  }
  // With readable storage, only a guest share needs the phone unlocked.
  if (failure.reason === 'phone_locked' && session.status === 'signed_in') {
    return i18n.t('voice:results.guestLocked');
  }
  const { title, message, warning } = getOpenFailureText(failure, timeMs);
  // If the gate may be moving, the warning replaces any advice to retry.
  return i18n.t('voice:results.failed', { title, details: warning ?? message });
}

/** Returns what the assistant says about `outcome`. */
export function createVoiceResult(
  outcome: OpenOutcome,
  context: VoiceResultContext
): VoiceResult {
  const { gateName } = context;
  switch (outcome.status) {
    case 'opened':
      return { status: 'opened', message: describePulse(outcome, gateName) };
    case 'requires_foreground':
    case 'requires_confirmation':
      return {
        status: 'requiresForeground',
        message: i18n.t('voice:results.requiresForeground', { gateName }),
      };
    case 'unchanged':
      return {
        status: 'failed',
        message: i18n.t(`voice:results.${outcome.reason}`, { gateName }),
      };
    case 'rate_limited':
      return {
        status: 'failed',
        message: i18n.t('voice:results.rateLimited', { gateName }),
      };
    case 'failed':
      return { status: 'failed', message: describeFailure(outcome, context) };
  }
}
