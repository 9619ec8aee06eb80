import type { Gate } from '@gatepost/api-schema';
import { Banner } from '@gatepost/ui';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBluetoothNotice } from '../hooks/use-bluetooth-notice.ts';
import { useClientState } from '../hooks/use-client-state.ts';
import { useClient } from '../hooks/use-client.ts';
import { useTimedClientState } from '../hooks/use-timed-client-state.ts';
import { canOpenOffline } from '../messages/gate-notice-messages.ts';

/** Returns one banner on the unavailable transports, which is true of `gates`. */
export function useConnectionBanner(
  gates: readonly Gate[]
): ReactElement | null {
  const { t } = useTranslation();
  const client = useClient();
  const bluetoothNotice = useBluetoothNotice();
  const isOnline = useClientState((state) => state.isOnline);
  const hasInternet = useClientState(
    (state) => state.isOnline && state.isServerReachable
  );
  const hasOfflineAccess = useTimedClientState(
    (state, timeMs) => !hasInternet && canOpenOffline(state, gates, timeMs)
  );
  if (hasInternet) {
    if (!bluetoothNotice) return null;
    const { condition, message } = bluetoothNotice;
    const isBluetoothRequired =
      condition !== 'location_off' &&
      gates.some(({ hasConnected }) => !hasConnected);
    return (
      <Banner
        {...bluetoothNotice}
        message={
          isBluetoothRequired ? t('connection.bluetoothRequired') : message
        }
      />
    );
  }

  const cause = t(isOnline ? 'errors.serverUnreachable' : 'connection.offline');
  if (bluetoothNotice) {
    return (
      <Banner
        {...bluetoothNotice}
        tone="warning"
        message={t('connection.noTransport', { cause })}
      />
    );
  }
  const retryAction = {
    label: t('retry'),
    onPress: () => void client.synchronizeState(),
  };
  return (
    <Banner
      icon={isOnline ? CloudOff : WifiOff}
      title={hasOfflineAccess ? cause : undefined}
      message={hasOfflineAccess ? t('connection.bluetoothAvailable') : cause}
      action={isOnline ? retryAction : undefined}
    />
  );
}

export function ConnectionBanner({
  gate,
}: {
  gate: Gate;
}): ReactElement | null {
  return useConnectionBanner([gate]);
}
