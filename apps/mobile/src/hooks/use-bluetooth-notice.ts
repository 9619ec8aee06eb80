import type { ClientState } from '@gatepost/client';
import type { Action, IconComponent, Tone } from '@gatepost/ui';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { useClientState } from './use-client-state.ts';
import { useClient } from './use-client.ts';
import { useOpenSettings } from './use-open-settings.ts';

type BluetoothCondition =
  'undetermined' | 'denied' | 'off' | 'unsupported' | 'location_off';

export interface BluetoothNotice {
  condition: BluetoothCondition;
  icon: IconComponent;
  tone: Tone;
  title: string;
  message: string;
  /** Absent if the user can do nothing about `condition`. */
  action?: Action;
}

const ICONS = {
  undetermined: Bluetooth,
  denied: BluetoothOff,
  off: BluetoothOff,
  unsupported: BluetoothOff,
  location_off: MapPinOff,
};
const SETTINGS_PAGES = {
  denied: 'app',
  off: 'bluetooth',
  location_off: 'location',
} as const;

function selectCondition({
  bluetoothState,
  isLocationOff,
}: ClientState): BluetoothCondition | null {
  if (bluetoothState === 'unknown') return null;
  if (bluetoothState === 'on') return isLocationOff ? 'location_off' : null;
  return bluetoothState;
}

/** Describes why the phone cannot scan, and how to resolve it. Null if it can. */
export function useBluetoothNotice(): BluetoothNotice | null {
  const { t } = useTranslation();
  const client = useClient();
  const openSettings = useOpenSettings();
  const condition = useClientState(selectCondition);
  if (condition === null) return null;

  return {
    condition,
    icon: ICONS[condition],
    tone: condition === 'undetermined' ? 'info' : 'warning',
    title: t(`bluetooth.${condition}.title`),
    message: t(`bluetooth.${condition}.message`),
    action:
      condition === 'unsupported'
        ? undefined
        : {
            label: t(`bluetooth.${condition}.action`),
            onPress: () =>
              condition === 'undetermined'
                ? void client.requestBluetoothPermission()
                : openSettings(SETTINGS_PAGES[condition]),
          },
  };
}
