import { Banner } from '@gatepost/ui';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBluetoothNotice } from '../hooks/use-bluetooth-notice.ts';
import { useClientState } from '../hooks/use-client-state.ts';
import { useClient } from '../hooks/use-client.ts';

/** Returns one banner for each of the two transports that is unavailable. */
export function useConnectionBanners(): ReactElement[] {
  const { t } = useTranslation();
  const client = useClient();
  const bluetoothNotice = useBluetoothNotice();
  const isOnline = useClientState((state) => state.isOnline);
  const isServerReachable = useClientState((state) => state.isServerReachable);
  const banners: ReactElement[] = [];

  if (!isOnline || !isServerReachable) {
    const cause = t(
      isOnline ? 'errors.serverUnreachable' : 'connection.offline'
    );
    const retryAction = {
      label: t('retry'),
      onPress: () => void client.synchronizeState(),
    };
    banners.push(
      <Banner
        key="internet"
        icon={isOnline ? CloudOff : WifiOff}
        title={bluetoothNotice ? undefined : cause}
        message={bluetoothNotice ? cause : t('connection.bluetoothAvailable')}
        action={isOnline ? retryAction : undefined}
      />
    );
  }
  if (bluetoothNotice)
    banners.push(<Banner key="bluetooth" {...bluetoothNotice} />);
  return banners;
}

export function ConnectionBanners(): ReactElement {
  return <>{useConnectionBanners()}</>;
}
