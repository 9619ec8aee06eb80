import type { OpenOutcome } from '@gatepost/client';
import { i18n } from '../i18n/i18n.ts';
import { getOpenFailureText } from '../messages/open-outcome-message.ts';
import type { VoiceResult } from '../ports/voice-module.ts';

/** Returns what the assistant says about `outcome`. */
export function createVoiceResult(
  outcome: OpenOutcome,
  gateName: string,
  timeMs: number
): VoiceResult {
  switch (outcome.status) {
    case 'opened':
      return {
        status: 'opened',
        message: i18n.t('voice:results.opened', { gateName }),
      };
    case 'requires_foreground':
      return {
        status: 'requiresForeground',
        message: i18n.t('voice:results.requiresForeground', { gateName }),
      };
    case 'rate_limited':
      return {
        status: 'failed',
        message: i18n.t('voice:results.rateLimited', { gateName }),
      };
    case 'failed': {
      const { title, message, warning } = getOpenFailureText(outcome, timeMs);
      // If the gate may be moving, the warning replaces any advice to retry.
      const details = warning ?? message;
      return {
        status: 'failed',
        message: i18n.t('voice:results.failed', { title, details }),
      };
    }
  }
}
