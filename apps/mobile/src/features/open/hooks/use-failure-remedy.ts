import type { OpenFailureReason } from '@gatepost/client';
import type { Action } from '@gatepost/ui';
import { useTranslation } from 'react-i18next';
import { useBluetoothNotice } from '../../../hooks/use-bluetooth-notice.ts';
import { useOpenSettings } from '../../../hooks/use-open-settings.ts';
import { canBluetoothHelp } from '../failure-kinds.ts';

/** The button that leads to the phone setting behind a failure, if there is one. */
export function useFailureRemedy(
  reason: OpenFailureReason | null
): Action | undefined {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  const bluetoothAction = useBluetoothNotice()?.action;
  const label = t('openSettings');

  if (reason === 'biometric_not_enrolled') {
    return { label, onPress: () => openSettings('biometrics') };
  }
  if (reason === 'biometric_permission_denied') {
    return { label, onPress: () => openSettings('app') };
  }
  return reason && canBluetoothHelp(reason) ? bluetoothAction : undefined;
}
