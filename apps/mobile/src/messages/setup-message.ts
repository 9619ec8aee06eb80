import type { SetupFailure, WifiStatus } from '@gatepost/client';
import { MINUTE_MS, SECOND_MS } from '@gatepost/protocol';
import { i18n } from '../i18n/i18n.ts';

/** Indexed by the signal level minus 1. */
const SIGNAL_NAMES = ['weak', 'fair', 'good', 'strong'] as const;

function formatDelay(delayMs: number): string {
  return delayMs > 2 * MINUTE_MS
    ? i18n.t('setup:minutes', { count: Math.ceil(delayMs / MINUTE_MS) })
    : i18n.t('setup:relay.seconds', { count: Math.ceil(delayMs / SECOND_MS) });
}

export function getSetupFailureMessage(failure: SetupFailure): string {
  switch (failure.reason) {
    case 'server_refused':
      return failure.message;
    case 'code_locked':
      return i18n.t('setup:failures.code_locked', {
        delay: formatDelay(failure.retryAfterMs),
      });
    default:
      return i18n.t(`setup:failures.${failure.reason}`);
  }
}

export function getWifiStatusMessage(wifiStatus: WifiStatus): string {
  return i18n.t(`setup:wifiStatus.${wifiStatus}`);
}

export function getSignalLabel(signalLevel: number): string {
  return i18n.t(`setup:signal.${SIGNAL_NAMES[signalLevel - 1] ?? 'weak'}`);
}
