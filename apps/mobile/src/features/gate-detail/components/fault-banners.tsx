import type { ControllerFault } from '@gatepost/protocol';
import { Banner, type BannerProps } from '@gatepost/ui';
import { router } from 'expo-router';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GateProps } from '../../../components/gate-route.tsx';

const APPEARANCES: Record<
  ControllerFault,
  Pick<BannerProps, 'icon' | 'tone'>
> = {
  storage: { icon: HardDrive, tone: 'danger' },
  clock: { icon: ClockAlert },
  wifi: { icon: WifiOff },
  wifi_update: { icon: WifiOff },
};

/** One banner for each fault that the controller has reported. */
export function FaultBanners({ gate }: GateProps): ReactElement[] {
  const { t } = useTranslation('gateDetail', { keyPrefix: 'faults' });
  const wifiAction = {
    label: t('openWifi'),
    onPress: () => router.navigate(`/gates/${gate.id}/wifi`),
  };
  return gate.faults.map((fault) => (
    <Banner
      key={fault}
      {...APPEARANCES[fault]}
      title={t(`${fault}.title`)}
      message={t(`${fault}.message`)}
      action={
        fault === 'wifi' || fault === 'wifi_update' ? wifiAction : undefined
      }
    />
  ));
}
