import type { OpenFailureReason } from '@gatepost/client';
import type { Action } from '@gatepost/ui';
import { useTranslation } from 'react-i18next';
import { useBluetoothNotice } from '../../../hooks/use-bluetooth-notice.ts';
import { useClient } from '../../../hooks/use-client.ts';
import { useOpenSettings } from '../../../hooks/use-open-settings.ts';
import { useOpenGate } from './use-open-gate.ts';

/** Returns a function that lists a failure's buttons, most useful first. */
export function useFailureActions(): (
  gateId: string,
  reason: OpenFailureReason
) => Action[] {
  const { t } = useTranslation();
  const client = useClient();
  const openGate = useOpenGate();
  const openSettings = useOpenSettings();
  const bluetoothAction = useBluetoothNotice()?.action;

  return (gateId, reason) => {
    const retry: Action = {
      label: t('retry'),
      onPress: () => openGate(gateId),
    };
    const close: Action = {
      label: t('close'),
      onPress: () => client.dismissOpenAttempt(gateId),
    };

    switch (reason) {
      case 'biometric_not_enrolled':
      case 'biometric_permission_denied': {
        const page = reason === 'biometric_not_enrolled' ? 'biometrics' : 'app';
        return [
          { label: t('openSettings'), onPress: () => openSettings(page) },
          retry,
          close,
        ];
      }
      case 'bluetooth_off':
      case 'bluetooth_denied':
      case 'out_of_range_and_offline':
        return bluetoothAction
          ? [bluetoothAction, retry, close]
          : [retry, close];
      case 'controller_not_responding':
      case 'server_unreachable':
        return bluetoothAction
          ? [retry, bluetoothAction, close]
          : [retry, close];
      case 'outside_window':
      case 'not_started':
      case 'share_ended':
      case 'access_revoked':
      case 'unknown_gate':
      case 'controller_reset':
      case 'biometric_no_hardware':
        return [close, retry];
      default:
        return [retry, close];
    }
  };
}
