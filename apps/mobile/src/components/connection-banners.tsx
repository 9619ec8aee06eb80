import { Banner, SPACING } from '@gatepost/ui';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useBluetoothNotice } from '../hooks/use-bluetooth-notice.ts';
import { useClientState } from '../hooks/use-client-state.ts';
import { useClient } from '../hooks/use-client.ts';

/** Says which of the two transports is unavailable, if either is. */
export function ConnectionBanners({
  style,
}: Pick<ViewProps, 'style'>): ReactElement | null {
  const { t } = useTranslation();
  const client = useClient();
  const bluetoothNotice = useBluetoothNotice();
  const isOnline = useClientState((state) => state.isOnline);
  const canUseInternet = useClientState(
    (state) => state.isOnline && state.isServerReachable
  );
  if (canUseInternet && !bluetoothNotice) return null;

  const title = t(isOnline ? 'errors.serverUnreachable' : 'connection.offline');
  const text = bluetoothNotice
    ? { message: title }
    : { title, message: t('connection.bluetoothAvailable') };
  return (
    <View style={[styles.banners, style]}>
      {!canUseInternet && (
        <Banner
          {...text}
          icon={isOnline ? CloudOff : WifiOff}
          action={
            isOnline
              ? {
                  label: t('retry'),
                  onPress: () => void client.synchronizeState(),
                }
              : undefined
          }
        />
      )}
      {bluetoothNotice && <Banner {...bluetoothNotice} />}
    </View>
  );
}

const styles = StyleSheet.create({ banners: { gap: SPACING[2] } });
