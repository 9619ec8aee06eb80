import type { SetupFailure, WifiStatus } from '@gatepost/client';
import { SECOND_MS } from '@gatepost/protocol';
import { i18n } from '../i18n/i18n.ts';

export function getSetupFailureMessage(failure: SetupFailure): string {
  switch (failure.reason) {
    case 'server_refused':
      return failure.message;
    case 'code_locked':
      return i18n.t('setup:failures.code_locked', {
        count: Math.ceil(failure.retryAfterMs / SECOND_MS),
      });
    default:
      return i18n.t(`setup:failures.${failure.reason}`);
  }
}

export function getWifiStatusMessage(wifiStatus: WifiStatus): string {
  return i18n.t(`setup:wifiStatus.${wifiStatus}`);
}
